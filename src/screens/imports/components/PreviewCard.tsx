import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import type {Tone} from '../../../components/base/tones';
import type {IconComponent} from '../../../components/icons/Icon';
import {IconCircle} from '../../../components/icons/IconCircle';

interface PreviewCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

export function PreviewCard({
  icon,
  tone,
  title,
  message,
  children,
}: PreviewCardProps): ReactNode {
  return (
    <Card className="px-4 py-1">
      <View className="flex-row items-start gap-3 py-3">
        <IconCircle icon={icon} tone={tone} size={42} />
        <View className="flex-1">
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
