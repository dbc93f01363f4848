import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';

interface MapMessageProps {
  text: string;
  /** The distance from the map's top edge. */
  top: number;
  /** Sets the horizontal insets. */
  className: string;
}

/** A sentence centred over a map. Touches pass through it. */
export function MapMessage({text, top, className}: MapMessageProps): ReactNode {
  return (
    <View
      className={clsx('pointer-events-none absolute items-center', className)}
      style={{top}}>
      <View className="rounded-medium border border-overlayBorder bg-overlayTranslucent px-3 py-1.5">
        <AppText
          aria-live="polite"
          variant="labelSmall"
          color="onOverlay"
          maxFontSizeMultiplier={1.3}
          className="text-center">
          {text}
        </AppText>
      </View>
    </View>
  );
}
