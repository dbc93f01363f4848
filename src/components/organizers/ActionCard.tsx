import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Card} from '../base/Card';
import type {Tone} from '../base/tones';
import {Button, type ButtonProps} from '../buttons/Button';
import type {IconComponent} from '../icons/Icon';
import {IconCircle} from '../icons/IconCircle';

interface ActionCardProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  description: string;
  action: ButtonProps;
}

/** One task of the Organizer Console, with the button that starts it. */
export function ActionCard({
  icon,
  tone,
  title,
  description,
  action,
}: ActionCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      {!isNarrowScreen && <IconCircle icon={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <AppText variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {description}
        </AppText>
      </View>
      <Button {...action} variant="outline" size="small" />
    </Card>
  );
}
