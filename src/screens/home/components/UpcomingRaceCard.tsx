import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card, TouchableCard} from '../../../components/base/Card';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {LineThumbnail} from '../../../components/races/LineThumbnail';
import type {Race} from '../../../services/api/generated';
import {formatDistance} from '../../../services/distanceFormat';
import {formatDayAndTime} from '../../../services/timeFormat';
import {getRaceLine} from '../../../utils/greatCircle';

export function UpcomingRaceCard({race}: {race: Race}): ReactNode {
  const navigation = useNavigation();
  return (
    <TouchableCard
      className="flex-1 flex-row items-center gap-3 p-2"
      onPress={() => navigation.navigate('RaceDetail', {raceId: race.id})}>
      <LineThumbnail line={getRaceLine(race)} width={76} height={84} />
      <View className="flex-1">
        <AppText
          variant="label"
          color="textAccent"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatDayAndTime(race.releaseAt, race.utcOffset)}
        </AppText>
        <AppText variant="headline" numberOfLines={2} className="my-0.5">
          {race.name}
        </AppText>
        <View className="flex-row gap-1">
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            className="shrink">
            {race.releaseSiteName ?? race.organizerName}
          </AppText>
          <AppText variant="label" color="textSecondary" className="shrink-0">
            · {formatDistance(race.distanceM)}
          </AppText>
        </View>
      </View>
    </TouchableCard>
  );
}

export function UpcomingRaceSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="flex-row items-center gap-3 p-2">
        <SkeletonBlock className="h-[84px] w-[76px] rounded-medium" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        </View>
      </Card>
    </Skeleton>
  );
}
