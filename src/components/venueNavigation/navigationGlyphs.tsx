import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {Maneuver} from '../../services/api/generated';
import {createStrokeGlyph} from '../icons/glyphs';
import type {GlyphProps, IconComponent} from '../icons/Icon';

function createFilledGlyph(path: string): IconComponent {
  return function FilledGlyph({size, color}: GlyphProps): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

function createManeuverGlyph(path: string): IconComponent {
  return createStrokeGlyph(path, 2.75);
}

export const NavigateGlyph = createFilledGlyph('M19 5L5 11l6 2 2 6Z');
export const HeadingGlyph = createFilledGlyph('M12 3l7 17-7-4-7 4Z');
export const StopGlyph = createFilledGlyph(
  'M8 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2Z',
);

const StraightGlyph = createManeuverGlyph('M12 21V4M6 10l6-6 6 6');

export const MANEUVER_GLYPHS: Record<Maneuver, IconComponent> = {
  depart: StraightGlyph,
  straight: StraightGlyph,
  slightLeft: createManeuverGlyph(
    'M16 21v-6a4 4 0 0 0-1.2-2.8L6.5 4M14 4H6.5v7.5',
  ),
  left: createManeuverGlyph('M18 21v-8a4 4 0 0 0-4-4H5M10 4L5 9l5 5'),
  sharpLeft: createManeuverGlyph('M18 21V4L6 16M6 9v7h7'),
  slightRight: createManeuverGlyph(
    'M8 21v-6a4 4 0 0 1 1.2-2.8L17.5 4M10 4h7.5v7.5',
  ),
  right: createManeuverGlyph('M6 21v-8a4 4 0 0 1 4-4h9M14 4l5 5-5 5'),
  sharpRight: createManeuverGlyph('M6 21V4l12 12M18 9v7h-7'),
  uTurn: createManeuverGlyph('M19 21V9a5 5 0 0 0-10 0v8M4.5 13L9 17.5l4.5-4.5'),
  roundabout: createManeuverGlyph(
    'M10 22v-5a4.5 4.5 0 0 1 0-9 4.5 4.5 0 0 1 0 9M13.2 9.3L20 3M15 3h5v5',
  ),
  arrive: createManeuverGlyph('M6 21V4h13l-3 4.5 3 4.5H6'),
};
