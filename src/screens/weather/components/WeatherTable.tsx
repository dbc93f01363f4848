import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText, type AppTextProps} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {TONES} from '../../../components/base/tones';
import {SkyIcon} from '../../../components/weather/SkyIcon';
import {WindArrow} from '../../../components/weather/weatherGlyphs';
import {getTailwindTone} from '../../../components/weather/windColors';
import {
  formatCompassPoint,
  formatLineKilometers,
} from '../../../services/lineFormat';
import {
  describeSample,
  formatSignedNumber,
  formatTemperature,
  getSkyKind,
} from '../../../services/weatherFormat';
import type {PointSample} from '../../../services/weatherHours';

/** Below this window width, divided by the system text scale, the sky is shown by its icon only. */
const MIN_WIDTH_FOR_SKY_NAME = 375;
const CELL_FONT_SCALE = 1.25;
/** Widths are proportional, so the space that the sky's name leaves goes to larger text. */
const COLUMN_CLASS_NAMES = {
  distance: 'flex-[40] text-right',
  skyIcon: 'ml-2.5 flex-[28]',
  skyWithName: 'ml-2.5 flex-[92]',
  temperature: 'flex-[38] text-right',
  wind: 'mx-1 flex-[92]',
  tailwind: 'flex-[48]',
};

function getSkyClassName(hasSkyName: boolean): string {
  return COLUMN_CLASS_NAMES[hasSkyName ? 'skyWithName' : 'skyIcon'];
}

function CellText(textProps: AppTextProps): ReactNode {
  return (
    <AppText
      variant="bodyMedium"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={CELL_FONT_SCALE}
      {...textProps}
    />
  );
}

function HeaderRow({hasSkyName}: {hasSkyName: boolean}): ReactNode {
  const {t} = useTranslation();
  const columns = [
    {label: t('units.km'), className: COLUMN_CLASS_NAMES.distance},
    {label: t('weather.columns.sky'), className: getSkyClassName(hasSkyName)},
    {
      label: t('weather.columns.temperature'),
      className: COLUMN_CLASS_NAMES.temperature,
    },
    {
      label: t('weather.columns.wind'),
      className: clsx(COLUMN_CLASS_NAMES.wind, 'text-center'),
    },
    {
      label: t('weather.columns.tailwind'),
      className: clsx(COLUMN_CLASS_NAMES.tailwind, 'text-center'),
    },
  ];
  return (
    <View aria-hidden className="min-h-9 flex-row items-center">
      {columns.map(({label, className}) => (
        <CellText
          key={label}
          variant="labelSmall"
          color="textSecondary"
          className={className}>
          {label}
        </CellText>
      ))}
    </View>
  );
}

interface SampleRowProps {
  sample: PointSample;
  isGreyed: boolean;
  hasSkyName: boolean;
}

function SampleRow({sample, isGreyed, hasSkyName}: SampleRowProps): ReactNode {
  const {t} = useTranslation();
  const color = isGreyed ? 'iconInactive' : 'textPrimary';
  const tone = TONES[getTailwindTone(sample.tailwindMps, isGreyed)];
  const kilometers = formatLineKilometers(sample.distanceM);
  return (
    <View
      accessible
      role="row"
      aria-label={`${kilometers} ${t('units.km')}: ${describeSample(sample)}`}
      className="min-h-[37px] flex-row items-center border-t border-divider">
      <CellText
        variant="bodyStrong"
        color={color}
        className={COLUMN_CLASS_NAMES.distance}>
        {kilometers}
      </CellText>
      <View
        className={clsx(
          getSkyClassName(hasSkyName),
          'flex-row items-center gap-1.5',
        )}>
        <SkyIcon symbol={sample.symbol} size={21} isGreyed={isGreyed} />
        {hasSkyName && (
          <CellText color={color} className="shrink">
            {t(`weather.sky.${getSkyKind(sample.symbol)}`)}
          </CellText>
        )}
      </View>
      <CellText color={color} className={COLUMN_CLASS_NAMES.temperature}>
        {formatTemperature(sample.tempC)}
      </CellText>
      <View
        className={clsx(
          COLUMN_CLASS_NAMES.wind,
          'flex-row items-center gap-0.5',
        )}>
        <CellText color={color} className="flex-1 text-right">
          {sample.windMs.toFixed(1)}
        </CellText>
        <WindArrow windFromDeg={sample.windFromDeg} color="textSecondary" />
        <CellText
          variant="labelSmall"
          color="textSecondary"
          className="flex-[1.2]">
          {formatCompassPoint(sample.windFromDeg)}
        </CellText>
      </View>
      <View
        className={clsx(
          COLUMN_CLASS_NAMES.tailwind,
          'min-h-[26px] items-center justify-center rounded-small',
          tone.className,
        )}>
        <CellText variant="bodyStrong" color={tone.color}>
          {formatSignedNumber(sample.tailwindMps)}
        </CellText>
      </View>
    </View>
  );
}

export function WeatherTable({
  samples,
  isGreyed,
}: {
  samples: PointSample[];
  isGreyed: boolean;
}): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const hasSkyName = width / fontScale >= MIN_WIDTH_FOR_SKY_NAME;
  return (
    <Card role="table" className="px-3 py-1">
      <HeaderRow hasSkyName={hasSkyName} />
      {samples.map((sample, index) => (
        <SampleRow
          key={index}
          sample={sample}
          isGreyed={isGreyed}
          hasSkyName={hasSkyName}
        />
      ))}
    </Card>
  );
}
