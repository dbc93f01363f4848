import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import {formatBearing, formatCompassPoint} from '../../../services/lineFormat';
import {
  computeBearingDeg,
  computeDistanceM,
  type GeoLine,
} from '../../../utils/greatCircle';
import {formatKilometers} from '../../../utils/numberFormat';

interface MeasurementProps {
  label: string;
  value: string | undefined;
  unit: string;
  className?: string;
}

function Measurement({
  label,
  value,
  unit,
  className,
}: MeasurementProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <View accessible className={className}>
      <AppText
        variant="labelSmall"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <View className="flex-row items-baseline gap-1.5">
        <AppText
          variant={isNarrow ? 'titleLarge' : 'display'}
          color={value === undefined ? 'iconInactive' : 'textPrimary'}>
          {value ?? '–'}
        </AppText>
        {value !== undefined && (
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function LineMeasurements({
  line,
}: {
  line: GeoLine | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const bearingDeg = line ? computeBearingDeg(line.start, line.end) : 0;
  return (
    <View className="flex-row flex-wrap justify-between px-1">
      <Measurement
        label={t('lines.distance')}
        value={
          line && formatKilometers(computeDistanceM(line.start, line.end), 3)
        }
        unit={t('units.km')}
      />
      <Measurement
        label={t('lines.bearing')}
        value={line && formatBearing(bearingDeg)}
        unit={formatCompassPoint(bearingDeg)}
        className="grow items-end"
      />
    </View>
  );
}
