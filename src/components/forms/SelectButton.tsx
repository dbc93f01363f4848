import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {ChevronDownGlyph} from '../icons/glyphs';
import {Icon, type IconComponent} from '../icons/Icon';

interface SelectButtonProps {
  /** Read by screen readers before the value. */
  label: string;
  value: string | undefined;
  placeholder: string;
  /** Null shows no icon. */
  icon?: IconComponent | null;
  hasError?: boolean;
  onPress: () => void;
  className?: string;
}

/** Looks like a text field and opens a picker. Place it in a FieldFrame. */
export function SelectButton({
  label,
  value,
  placeholder,
  icon = ChevronDownGlyph,
  hasError,
  onPress,
  className,
}: SelectButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-medium border bg-surfaceRaised px-3.5 py-1',
        hasError ? 'border-textDanger' : 'border-borderControl',
        className,
      )}>
      <AppText
        variant="bodyLarge"
        color={value === undefined ? 'iconInactive' : 'textPrimary'}
        className="shrink grow">
        {value ?? placeholder}
      </AppText>
      {icon && <Icon icon={icon} size={20} color="textSecondary" />}
    </Touchable>
  );
}
