import type {ReactNode} from 'react';
import {View} from 'react-native';

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-divider">
      <View className="rounded-full bg-secondary" style={{flex: fraction}} />
    </View>
  );
}
