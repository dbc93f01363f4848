import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../base/Card';

/** `className` must give the block its size and radius. */
export function SkeletonBlock({className}: {className: string}): ReactNode {
  return <View className={clsx('bg-divider', className)} />;
}

/** Repeats `children` and announces them once as loading. */
export function Skeleton({
  count = 1,
  children,
}: {
  count?: number;
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-2.5">
      {Array.from({length: count}, (_, index) => (
        <View key={index} className="gap-2.5">
          {children}
        </View>
      ))}
    </View>
  );
}

/** Cards with a small image beside two lines of text. */
export function RowSkeleton({count = 6}: {count?: number}): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="flex-row items-center gap-3 p-2">
        <SkeletonBlock className="h-16 w-16 rounded-medium" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        </View>
      </Card>
    </Skeleton>
  );
}
