import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Race} from '../../services/api/generated';
import {formatDayAndTime} from '../../services/timeFormat';
import {getRaceLine} from '../../utils/greatCircle';
import {formatKilometers} from '../../utils/numberFormat';
import {AppText} from '../base/AppText';
import {Card, TouchableCard} from '../base/Card';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Icon} from '../icons/Icon';
import {LineThumbnail} from './LineThumbnail';
import {RaceStatusBadge} from './RaceStatusBadge';

interface RaceCardProps {
  race: Race;
  /** Defaults to the organizer's name. */
  subtitle?: string;
  /** Defaults to opening Race Detail. */
  onPress?: () => void;
}

export function RaceCard({
  race,
  subtitle = race.organizerName,
  onPress,
}: RaceCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-2 pr-4"
      onPress={
        onPress ?? (() => navigation.navigate('RaceDetail', {raceId: race.id}))
      }>
      <LineThumbnail line={getRaceLine(race)} width={88} height={108} />
      <View className="flex-1 gap-0.5 py-1">
        <AppText variant="headline" numberOfLines={2}>
          {race.name}
        </AppText>
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {race.kind === 'training'
            ? `${t('raceKind.training')} · ${subtitle}`
            : subtitle}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Clock} size={17} color="textSecondary" />
          <AppText variant="label" className="shrink">
            {formatDayAndTime(race.releaseAt, race.utcOffset)}
          </AppText>
        </View>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <RaceStatusBadge status={race.status} />
          <AppText variant="titleSmall">
            {formatKilometers(race.distanceM)}{' '}
            <AppText variant="label" color="textSecondary">
              {t('units.km')}
            </AppText>
          </AppText>
        </View>
      </View>
    </TouchableCard>
  );
}

export function RaceCardSkeleton({count = 4}: {count?: number}): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="flex-row items-center gap-3 p-2 pr-4">
        <SkeletonBlock className="h-[108px] w-[88px] rounded-medium" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-3/4 rounded-full" />
          <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          <View className="flex-row items-center justify-between">
            <SkeletonBlock className="h-[26px] w-[88px] rounded-full" />
            <SkeletonBlock className="h-[18px] w-14 rounded-full" />
          </View>
        </View>
      </Card>
    </Skeleton>
  );
}
