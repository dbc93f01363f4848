import type {ViewStyle} from 'react-native';

// NativeWind's shadow classes compile to Android elevation, which shows through translucent surfaces.
export const SHADOWS = {
  card: {boxShadow: '0px 4px 14px rgba(22, 24, 27, 0.05)'},
  control: {boxShadow: '0px 2px 8px rgba(22, 24, 27, 0.07)'},
  tabBar: {boxShadow: '0px 4px 24px rgba(22, 24, 27, 0.19)'},
  sheet: {boxShadow: '0px -6px 24px rgba(22, 24, 27, 0.12)'},
  focus: {
    boxShadow:
      '0px 0px 0px 1px rgb(118, 118, 238), 0px 0px 0px 5px rgba(118, 118, 238, 0.2)',
  },
} satisfies Record<string, ViewStyle>;
