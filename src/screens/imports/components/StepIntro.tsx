import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';

interface StepIntroProps {
  icon: ReactNode;
  title: string;
  message: string;
}

export function StepIntro({icon, title, message}: StepIntroProps): ReactNode {
  return (
    <View className="items-center gap-1 px-4 pb-1 pt-2">
      {icon}
      <AppText
        role="heading"
        variant="titleMedium"
        className="mt-1.5 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
