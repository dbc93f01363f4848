import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportRow, Race} from '../../services/api/generated';
import {formatArrivalTime} from '../../services/arrivalFormat';
import {formatKilometers, formatSpeed} from '../../utils/numberFormat';
import {AppText} from '../base/AppText';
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
  const {t} = useTranslation();
  const distanceText = result?.distanceM
    ? `${formatKilometers(result.distanceM, 3)} ${t('units.km')} · `
    : '';
  return (
    <View className="min-h-14 grow flex-row items-center gap-2 py-2">
      {result && <RankBadge rank={result.rank} isProvisional={isProvisional} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
          <AppText variant="bodyStrong" className="grow">
            {ringNumber}
          </AppText>
          {result && (
            <AppText variant="bodyStrong">
              {formatSpeed(result.speedMpm, race.speedDecimalCount)}
            </AppText>
          )}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <View className="grow basis-24 flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label" color="textSecondary" className="shrink">
              {ownerName}
            </AppText>
            {badge}
          </View>
          {result && (
            <AppText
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
