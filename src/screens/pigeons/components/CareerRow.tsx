import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import type {CareerRace} from '../../../services/api/generated';
import {formatDay} from '../../../services/timeFormat';
import {
  formatCount,
  formatKilometers,
  formatSpeed,
} from '../../../utils/numberFormat';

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
  switch (status) {
    case 'upcoming':
      return <Badge label={t('career.noRank.upcoming')} tone="accent" />;
    case 'live':
      return <Badge label={t('career.noRank.live')} tone="primary" hasDot />;
    default:
      return <Badge label={t('career.noRank.finished')} tone="neutral" />;
  }
}

interface CareerRowProps {
  race: CareerRace;
  isFirst: boolean;
  isLast: boolean;
}

export function CareerRow({race, isFirst, isLast}: CareerRowProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const details = [
    formatDay(race.releaseAt, race.utcOffset),
    `${formatKilometers(race.distanceM)} ${t('units.km')}`,
    race.speedMpm !== null &&
      `${formatSpeed(race.speedMpm, race.speedDecimalCount)} ${t('units.mpm')}`,
  ];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} className="px-4">
      {!isFirst && <Divider />}
      <Touchable
        className="py-2.5"
        onPress={() => navigation.navigate('RaceDetail', {raceId: race.id})}>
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
