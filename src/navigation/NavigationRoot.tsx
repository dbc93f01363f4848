import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTheme} from '../hooks/theme/useTheme';
import {LINKING} from './linking';

export function NavigationRoot({children}: {children: ReactNode}): ReactNode {
  const {colorScheme, colors} = useTheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colorScheme, colors]);
  return (
    <NavigationContainer linking={LINKING} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
