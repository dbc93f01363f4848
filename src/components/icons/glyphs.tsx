import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {GlyphProps, IconComponent} from './Icon';

/** Returns an icon that strokes `path` on the 24-point Iconsax grid. */
export function createStrokeGlyph(
  path: string,
  strokeWidth = 2,
): IconComponent {
  return function StrokeGlyph({size, color}: GlyphProps): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={path}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const CheckGlyph = createStrokeGlyph('M5.5 12.5l4.2 4.2 8.8-9.4', 2.4);
export const CloseGlyph = createStrokeGlyph('M6.5 6.5l11 11m0-11l-11 11');
export const PlusGlyph = createStrokeGlyph('M12 5.5v13M5.5 12h13');
export const ChevronLeftGlyph = createStrokeGlyph('M14.5 5l-7 7 7 7');
export const ChevronRightGlyph = createStrokeGlyph('M9 5l7 7-7 7');
export const ChevronDownGlyph = createStrokeGlyph('M5 9l7 7 7-7');
export const ChevronUpGlyph = createStrokeGlyph('M5 15l7-7 7 7');
export const SearchGlyph = createStrokeGlyph(
  'M11 18a7 7 0 1 0 0-14 7 7 0 0 0 0 14Zm5.2-1.8l4.3 4.3',
  2.4,
);
export const OfflineGlyph = createStrokeGlyph(
  'M2.5 9a14.5 14.5 0 0 1 19 0M5.8 12.6a9.6 9.6 0 0 1 12.4 0M9 16.1a4.8 4.8 0 0 1 6 0M12 19.6v.1M4 3.5l16 17',
  1.75,
);

export function PigeonGlyph({size, color}: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="2 2 92 92">
      <Path
        d="M6 59l34-7C27 46 19 34 18 18c17 0 31 10 38 23l5-6a11 11 0 0 1 19.4 3.3L90 44l-9.2 2.2A29 29 0 0 1 52 72H35l-20 5Z"
        fill={color}
      />
    </Svg>
  );
}
