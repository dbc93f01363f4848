import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {RaceDetailLayout} from './RaceDetailLayout';

export function RaceDetailSkeleton(): ReactNode {
  return (
    <RaceDetailLayout>
      <View className="px-4 pt-6">
        <Skeleton>
          <SkeletonBlock className="ml-1 h-5 w-3/5 rounded-full" />
          <SkeletonBlock className="mb-1 ml-1 h-3.5 w-4/5 rounded-full" />
          <Card className="gap-5 p-4">
            <SkeletonBlock className="h-10 rounded-medium" />
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
          </Card>
          <SkeletonBlock className="h-12 rounded-full" />
        </Skeleton>
      </View>
    </RaceDetailLayout>
  );
}
