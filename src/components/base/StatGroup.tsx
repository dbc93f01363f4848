import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatGroup({stats}: {stats: Stat[]}): ReactNode {
  return (
    <View className="flex-row gap-2">
      {stats.map(({label, value, unit}, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          className={clsx(
            'shrink grow',
            index > 0 && 'border-l border-divider pl-3',
          )}>
          <AppText variant="labelSmall" color="textSecondary">
            {label}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <AppText variant="titleSmall" maxFontSizeMultiplier={1.3}>
              {value}
            </AppText>
            {unit !== undefined && (
              <AppText variant="label" color="textSecondary">
                {unit}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
