import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../base/Card';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';

const ROW_COUNT = 8;

export function ResultTableSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="px-3.5 py-2">
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} className="h-14 flex-row items-center gap-3">
            <SkeletonBlock className="h-8 w-8 rounded-full" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
              <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            </View>
            <View className="items-end gap-2">
              <SkeletonBlock className="h-3.5 w-[72px] rounded-full" />
              <SkeletonBlock className="h-3 w-14 rounded-full" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
