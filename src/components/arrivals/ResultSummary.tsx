import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ImportRow, Race} from '../../services/api/generated';
import {formatArrivalTime} from '../../services/arrivalFormat';
import {formatDistance} from '../../services/distanceFormat';
import {formatSpeed} from '../../utils/numberFormat';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {RingText} from '../pigeons/RingText';
import {RankBadge} from '../results/RankBadge';

interface ResultSummaryProps extends ImportRow {
  race: Race;
  isProvisional?: boolean;
  badge?: ReactNode;
}

/** Every field of a result or of a basketing row, for an organizer to check. */
export function ResultSummary({
  race,
  ringNumber,
  ownerName,
  result,
  isProvisional,
  badge,
}: ResultSummaryProps): ReactNode {
  const distanceText = result?.distanceM
    ? `${formatDistance(result.distanceM, 3)} · `
    : '';
  return (
    <View className="min-h-14 grow flex-row items-center gap-2 py-2">
      {result && <RankBadge rank={result.rank} isProvisional={isProvisional} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
          <RingText maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="grow">
            {ringNumber}
          </RingText>
          {result && (
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="bodyStrong">
              {formatSpeed(result.speedMpm, race.speedDecimalCount)}
            </AppText>
          )}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <View className="grow basis-24 flex-row flex-wrap items-center gap-x-2">
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="label"
              color="textSecondary"
              className="shrink">
              {ownerName}
            </AppText>
            {badge}
          </View>
          {result && (
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="labelSmall"
              color="textSecondary"
              className="ml-auto">
              {distanceText + formatArrivalTime(result.arrivalAt, race)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}
