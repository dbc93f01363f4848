import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../constants/colors';
import {useTheme} from '../../hooks/theme/useTheme';

export interface GlyphProps {
  size: number;
  color: string;
  variant?: 'Linear' | 'Bold';
}

/** An Iconsax icon or one of the custom glyphs. */
export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  variant?: GlyphProps['variant'];
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  variant = 'Linear',
}: IconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} variant={variant} />
    </View>
  );
}
