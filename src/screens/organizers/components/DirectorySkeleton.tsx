import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';

const ROW_COUNT = 7;

export function DirectorySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="pl-3.5 pr-4">
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} className="h-[75px] flex-row items-center gap-3">
            <SkeletonBlock className="h-12 w-12 rounded-medium" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-4 w-4/5 rounded-full" />
              <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            </View>
            <SkeletonBlock className="h-4 w-12 rounded-full" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
