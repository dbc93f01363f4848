import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';

export function TabHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-5 pr-4">
      <AppText
        role="heading"
        variant="titleLarge"
        numberOfLines={1}
        className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
