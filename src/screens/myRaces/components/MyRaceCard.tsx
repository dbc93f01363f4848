import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {ClaimAllBanner} from '../../../components/myRaces/ClaimAllBanner';
import {PendingPigeonsText} from '../../../components/myRaces/PendingPigeonsText';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import type {FollowedRace} from '../../../hooks/myRaces/useMyRaces';
import {formatDistance} from '../../../services/distanceFormat';
import {formatDayAndTime} from '../../../services/timeFormat';
import {ArrivalSlots} from './ArrivalSlots';
import {MyRaceStats} from './MyRaceStats';

interface MyRaceCardProps {
  myRace: FollowedRace;
  isDisabled: boolean;
  /** The accessibility action that replaces the swipe. */
  onUnfollow: () => void;
}

export function MyRaceCard({
  myRace,
  isDisabled,
  onUnfollow,
}: MyRaceCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {race, entryCount, arrivalCount, claimableCount, isQueued} = myRace;
  const hasLivePigeons = race.status === 'live' && entryCount > 0;
  const hasMissingPigeons =
    race.status === 'finished' &&
    race.arrivalCount > 0 &&
    arrivalCount < entryCount;
  return (
    <Card>
      <Touchable
        className="gap-2.5 px-4 py-3.5"
        disabled={isDisabled}
        accessibilityActions={[{name: 'unfollow', label: t('follow.unfollow')}]}
        onAccessibilityAction={onUnfollow}
        onPress={() => navigation.navigate('RaceDetail', {raceId: race.id})}>
        <View>
          <View className="flex-row items-start gap-2">
            <AppText
              variant="headline"
              numberOfLines={3}
              className="flex-1 pt-0.5">
              {race.name}
            </AppText>
            <RaceStatusBadge status={race.status} />
          </View>
          <AppText variant="label" color="textSecondary">
            {formatDayAndTime(race.releaseAt, race.utcOffset)} ·{' '}
            {formatDistance(race.distanceM)}
          </AppText>
        </View>
        {hasLivePigeons ? <ArrivalSlots myRace={myRace} /> : <Divider />}
        {isQueued ? (
          <QueuedLabel label={t('myRaces.followQueued')} />
        ) : (
          <MyRaceStats myRace={myRace} />
        )}
        {(hasLivePigeons || hasMissingPigeons) && (
          <PendingPigeonsText myRace={myRace} />
        )}
      </Touchable>
      {claimableCount > 0 && (
        <ClaimAllBanner
          race={race}
          claimableCount={claimableCount}
          className="mx-1.5 mb-1.5 rounded-[18px] p-1.5 pl-3"
        />
      )}
    </Card>
  );
}

export function MyRaceCardSkeleton(): ReactNode {
  return (
    <Skeleton count={4}>
      <Card className="gap-2.5 p-4">
        <View className="flex-row items-center justify-between">
          <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          <SkeletonBlock className="h-[26px] w-20 rounded-full" />
        </View>
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        <Divider />
        <View className="flex-row gap-4">
          <SkeletonBlock className="h-10 flex-1 rounded-small" />
          <SkeletonBlock className="h-10 flex-1 rounded-small" />
          <SkeletonBlock className="h-10 flex-1 rounded-small" />
        </View>
      </Card>
    </Skeleton>
  );
}
