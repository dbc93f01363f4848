import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../hooks/theme/useTheme';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {Icon, type IconComponent} from '../icons/Icon';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';

const SIZE_CLASS_NAMES = {
  large: 'min-h-[52px]',
  medium: 'min-h-12',
  small: 'min-h-11',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'action',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const appearance = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={appearance.style}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-1',
        SIZE_CLASS_NAMES[size],
        appearance.className,
        className,
      )}>
      {isLoading && <ActivityIndicator color={colors[appearance.color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={20} color={appearance.color} />
      )}
      <AppText
        variant={size === 'large' ? 'headline' : 'bodyStrong'}
        color={appearance.color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
