import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {BUTTON_VARIANTS} from './buttonVariants';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
}: FilterChipProps): ReactNode {
  const {className, color, style} =
    BUTTON_VARIANTS[isSelected ? 'action' : 'raised'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={style}
      className={clsx(
        'min-h-11 min-w-14 items-center justify-center rounded-full px-3.5',
        className,
      )}>
      <AppText
        variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}
