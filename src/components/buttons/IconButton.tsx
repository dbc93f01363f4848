import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../hooks/theme/useTheme';
import {Touchable} from '../base/Touchable';
import {Icon, type IconComponent} from '../icons/Icon';
import {BUTTON_VARIANTS, type ButtonVariant} from './buttonVariants';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const {colors} = useTheme();
  const {className, color, style} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        className,
        isDisabled && 'opacity-50',
      )}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}
