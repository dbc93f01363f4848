const LIGHT_PALETTE = {
  background: '#f4f4f5',
  backgroundClear: '#f4f4f500',
  surface: '#ffffffb8',
  surfaceRaised: '#ffffff',
  surfaceSheet: '#f4f4f5',
  surfaceMuted: '#e8e8ec',
  primarySubtle: '#eaf4cf',
  secondarySubtle: '#e5e5fc',
  warningSubtle: '#ffedd2',
  dangerSubtle: '#fde5e3',

  textPrimary: '#16181b',
  textSecondary: '#4f5157',
  textAccent: '#4846b8',
  textPositive: '#3f5c0b',
  textWarning: '#824000',
  textDanger: '#ad221c',

  action: '#1b1d21',
  onAction: '#ffffff',
  primary: '#bcdc64',
  onPrimary: '#16181b',
  secondary: '#7676ee',
  danger: '#c22f28',
  onDanger: '#ffffff',
  overlay: '#1b1d21',
  overlayTranslucent: '#1b1d21e6',
  overlayBorder: '#ffffff33',
  onOverlay: '#ffffff',
  onOverlaySecondary: '#d4d5d6',
  rankFirst: '#fed376',
  rankSecond: '#d4d5d6',
  rankThird: '#f2bc92',

  border: '#ffffff',
  borderControl: '#7c7e85',
  divider: '#dedee3',
  iconInactive: '#717181',
  chartTailwind: '#66891b',
  chartHeadwind: '#c9640f',
  chartHeadwindFill: '#ffa75d',
  skySun: '#f5a623',
  skyCloud: '#7f889c',
  skyRain: '#3d7fe0',
  loftMarker: '#7676ee',
  lineOutline: '#16181b8c',
  scrim: '#111215a3',
  mapScrim: '#111215c4',
  mapScrimClear: '#11121500',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#1b1d21',
  backgroundClear: '#1b1d2100',
  surface: '#2a2d33b8',
  surfaceRaised: '#2a2d33',
  surfaceSheet: '#202227',
  surfaceMuted: '#363940',
  primarySubtle: '#353f22',
  secondarySubtle: '#33345c',
  warningSubtle: '#46311b',
  dangerSubtle: '#4a2525',

  textPrimary: '#ffffff',
  textSecondary: '#c0c1c5',
  textAccent: '#b9b9f8',
  textPositive: '#c9e483',
  textWarning: '#ffc48f',
  textDanger: '#ffaaa8',

  action: '#f4f4f5',
  onAction: '#16181b',
  secondary: '#9191f1',
  overlay: '#111215',

  border: '#3d4048',
  borderControl: '#8e9097',
  divider: '#3d4048',
  iconInactive: '#a0a2a8',
  chartTailwind: '#bcdc64',
  chartHeadwind: '#ffa75d',
  skySun: '#ffc24b',
  skyCloud: '#dfe3ec',
  skyRain: '#8ab8ff',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** Returns the CSS variable of a palette entry: surfaceRaised gives --color-surface-raised. */
export function getColorVariableName(colorName: string): string {
  return `--color-${colorName.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}
