import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {PALETTES, type ColorScheme, type Palette} from '../../constants/colors';
import {useSettingsStore} from '../../store/settingsStore';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the scheme of the nearest ThemeScope, and its colours for props that take no class. */
export function useTheme(): {colorScheme: ColorScheme; colors: Palette} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: PALETTES[colorScheme]};
}

export function usePreferredColorScheme(): ColorScheme {
  const appearance = useSettingsStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
