import type {ReactNode} from 'react';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';

export function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-[8/5] w-full rounded-large" />
      <SkeletonBlock className="mt-2 h-7 w-full rounded-full" />
      <SkeletonBlock className="h-7 w-1/2 rounded-full" />
      <SkeletonBlock className="my-2 h-16 w-full rounded-large" />
      <SkeletonBlock className="h-4 w-full rounded-full" />
      <SkeletonBlock className="h-4 w-full rounded-full" />
      <SkeletonBlock className="h-4 w-3/5 rounded-full" />
    </Skeleton>
  );
}
