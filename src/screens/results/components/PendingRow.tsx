import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {RingText} from '../../../components/pigeons/RingText';
import {RankBadge} from '../../../components/results/RankBadge';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {PendingEntry, Race} from '../../../services/api/generated';
import {formatPendingStatus} from '../../../services/arrivalFormat';

export function PendingRow({
  entry,
  raceStatus,
}: {
  entry: PendingEntry;
  raceStatus: Race['status'];
}): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessible
      className="min-h-14 flex-row items-center gap-2 py-1.5 pl-2 pr-2.5">
      <RankBadge rank={null} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <RingText variant={isNarrowScreen ? 'labelStrong' : 'bodyStrong'}>
            {entry.ringNumber}
          </RingText>
          <AppText variant="label" color="textAccent">
            {formatPendingStatus(raceStatus)}
          </AppText>
        </View>
        {entry.pigeonName !== null && (
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {entry.pigeonName}
          </AppText>
        )}
      </View>
    </View>
  );
}
