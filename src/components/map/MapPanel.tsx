import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SHADOWS} from '../../constants/shadows';
import {ScreenBackground} from '../layout/ScreenBackground';

/** The height of the map that the panel covers; pass it as the map's `attributionInset`. */
export const MAP_PANEL_OVERLAP = 32;

/** The rounded panel below a full-bleed map. */
export function MapPanel({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      style={[SHADOWS.sheet, {marginTop: -MAP_PANEL_OVERLAP}]}
      className={clsx(
        'shrink overflow-hidden rounded-t-extraLarge bg-surfaceSheet',
        className,
      )}>
      <View className="pointer-events-none absolute inset-x-0 -top-24 bottom-0 opacity-60">
        <ScreenBackground />
      </View>
      {children}
    </View>
  );
}
