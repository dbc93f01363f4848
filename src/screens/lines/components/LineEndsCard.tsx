import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {LoftPin, ReleaseHandle} from '../../../components/map/mapPins';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import {useLineLabels} from '../../../hooks/lines/useLineLabels';
import {formatPoint} from '../../../utils/coordinates';
import type {GeoPoint} from '../../../utils/greatCircle';
import type {DraftPoints, LineEnd} from '../lineDraft';

const PIN_SIZE = 34;

interface LineEndRowProps {
  pin: ReactNode;
  label: string;
  point: GeoPoint | undefined;
  onPress: () => void;
}

function LineEndRow({pin, label, point, onPress}: LineEndRowProps): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const value = point ? formatPoint(point) : t('lines.typeCoordinates');
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-2 py-1">
      {pin}
      <View
        className={clsx(
          'flex-1',
          !isNarrow &&
            'flex-row flex-wrap items-center justify-between gap-x-2',
        )}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      </View>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </Touchable>
  );
}

export function LineEndsCard({
  points,
  onPick,
}: {
  points: DraftPoints;
  onPick: (lineEnd: LineEnd) => void;
}): ReactNode {
  const {startLabel, endLabel} = useLineLabels(points.end);
  return (
    <Card className="px-3 py-0.5">
      <LineEndRow
        pin={<ReleaseHandle size={PIN_SIZE} />}
        label={startLabel}
        point={points.start}
        onPress={() => onPick('start')}
      />
      <Divider className="mx-1" />
      <LineEndRow
        pin={<LoftPin size={PIN_SIZE} />}
        label={endLabel}
        point={points.end}
        onPress={() => onPick('end')}
      />
    </Card>
  );
}
