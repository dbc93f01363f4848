import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../constants/colors';
import {useTheme} from '../../hooks/theme/useTheme';

const VARIANT_CLASS_NAMES = {
  display: 'font-poppins-semibold text-display',
  titleLarge: 'font-poppins-semibold text-titleLarge',
  titleMedium: 'font-poppins-semibold text-titleMedium',
  titleSmall: 'font-poppins-semibold text-titleSmall',
  headline: 'font-poppins-semibold text-headline',
  bodyLarge: 'font-poppins-medium text-headline',
  body: 'font-poppins text-body',
  bodyMedium: 'font-poppins-medium text-body',
  bodyStrong: 'font-poppins-semibold text-body',
  label: 'font-poppins-medium text-label',
  labelStrong: 'font-poppins-semibold text-label',
  labelSmall: 'font-poppins-medium text-labelSmall',
  badge: 'font-poppins-semibold text-labelSmall',
};

export type TextVariant = keyof typeof VARIANT_CLASS_NAMES;

/** The `maxFontSizeMultiplier` of text that can wrap. */
export const MAX_FONT_SCALE = 2;
/** The `maxFontSizeMultiplier` of text in a button, a bar or a column, which has no room to wrap. */
export const COMPACT_FONT_SCALE = 1.3;

/** Titles are already large, so they follow the system text size less than body text does. */
const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: COMPACT_FONT_SCALE,
  titleLarge: COMPACT_FONT_SCALE,
  titleMedium: COMPACT_FONT_SCALE,
  titleSmall: 1.5,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  className,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASS_NAMES[variant], className)}
      style={[{color: colors[color]}, style]}
      {...textProps}
    />
  );
}
