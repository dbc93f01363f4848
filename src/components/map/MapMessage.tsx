import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';

interface MapMessageProps {
  text: string;
  /** The distance from the map's top edge. */
  top: number;
  /** Omits the vertical padding, for a notice that must not cover a pin. */
  isCompact?: boolean;
}

/** A sentence centred over a map. Touches pass through it. */
export function MapMessage({
  text,
  top,
  isCompact = false,
}: MapMessageProps): ReactNode {
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{top}}>
      <View
        className={clsx(
          'rounded-medium border border-overlayBorder bg-overlayTranslucent px-3',
          !isCompact && 'py-1.5',
        )}>
        <AppText
          aria-live="polite"
          variant="labelSmall"
          color="onOverlay"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="text-center">
          {text}
        </AppText>
      </View>
    </View>
  );
}
