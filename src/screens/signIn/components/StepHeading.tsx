import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppIcon} from '../../../components/artwork/AppIcon';
import {AppText} from '../../../components/base/AppText';

export function StepHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <View className="items-center">
      <AppIcon size={84} />
      <AppText role="heading" variant="titleLarge" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-1.5 px-2 text-center">
        {message}
      </AppText>
    </View>
  );
}
