import {vars} from 'nativewind';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {
  getColorVariableName,
  PALETTES,
  type ColorScheme,
  type Palette,
} from '../../constants/colors';
import {ColorSchemeContext} from '../../hooks/theme/useTheme';

function createVariables(palette: Palette): ViewProps['style'] {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [
        getColorVariableName(name),
        color,
      ]),
    ),
  );
}

const VARIABLES = {
  light: createVariables(PALETTES.light),
  dark: createVariables(PALETTES.dark),
};

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** A View that sets the colours of its subtree. Content on a map or an overlay card uses "dark" in both themes. */
export function ThemeScope({
  colorScheme,
  ...viewProps
}: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={VARIABLES[colorScheme]} {...viewProps} />
    </ColorSchemeContext>
  );
}
