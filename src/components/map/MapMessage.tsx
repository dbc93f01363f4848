import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';

/** A sentence centred over a map, `top` points below its top edge. Touches pass through it. */
export function MapMessage({
  text,
  top,
}: {
  text: string;
  top: number;
}): ReactNode {
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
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
