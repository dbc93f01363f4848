import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SHADOWS} from '../../constants/shadows';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {Icon, type IconComponent} from '../icons/Icon';

interface ShortcutButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** A round icon above its label. Shortcuts share the width of their row equally. */
export function ShortcutButton({
  icon,
  label,
  onPress,
}: ShortcutButtonProps): ReactNode {
  return (
    <Touchable className="flex-1 items-center gap-1.5" onPress={onPress}>
      <View
        style={SHADOWS.control}
        className="h-14 w-14 items-center justify-center rounded-full border border-border bg-surfaceRaised">
        <Icon icon={icon} size={26} color="textAccent" />
      </View>
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.1}
        className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
