import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import type {CareerRace} from '../../../services/api/generated';
import {formatPendingStatus} from '../../../services/arrivalFormat';
import {formatDistance} from '../../../services/distanceFormat';
import {formatDay} from '../../../services/timeFormat';
import {formatCount, formatSpeed} from '../../../utils/numberFormat';

const MAX_HIGHLIGHTED_RANK = 10;

function CareerRank({
  race: {status, rank, competitorCount},
}: {
  race: CareerRace;
}): ReactNode {
  const {t} = useTranslation();
  if (rank !== null) {
    return (
      <View className="items-end">
        <AppText
          variant="titleSmall"
          color={rank <= MAX_HIGHLIGHTED_RANK ? 'textPositive' : 'textPrimary'}>
          #{rank}
        </AppText>
        <AppText variant="labelSmall" color="textSecondary">
          {t('myRaces.ofTotal', {total: formatCount(competitorCount)})}
        </AppText>
      </View>
    );
  }
  return (
    <RaceStatusBadge status={status} label={formatPendingStatus(status)} />
  );
}

interface CareerRowProps {
  race: CareerRace;
  ringNumber: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Opens the result, where it can be claimed, or the race when there is no result. */
export function CareerRow({
  race,
  ringNumber,
  isFirst,
  isLast,
}: CareerRowProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const details = [
    formatDay(race.releaseAt, race.utcOffset),
    formatDistance(race.distanceM),
    race.speedMpm !== null &&
      `${formatSpeed(race.speedMpm, race.speedDecimalCount)}\u00a0${t('units.mpm')}`,
  ];

  function openRace(): void {
    if (race.rank === null) {
      navigation.navigate('RaceDetail', {raceId: race.id});
    } else {
      navigation.navigate('Results', {raceId: race.id, search: ringNumber});
    }
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} className="px-4">
      {!isFirst && <Divider />}
      <Touchable className="py-2.5" onPress={openRace}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="bodyStrong" numberOfLines={2}>
              {race.name}
            </AppText>
            <AppText variant="label" color="textAccent" numberOfLines={1}>
              {race.organizerName}
            </AppText>
          </View>
          <CareerRank race={race} />
        </View>
        <AppText variant="label" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
    </CardSegment>
  );
}
