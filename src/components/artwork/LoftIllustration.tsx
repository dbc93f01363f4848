import {useId, type ReactNode} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../hooks/theme/useTheme';

/** The dark theme shows the same scene at dusk. */
const SCENE_COLORS = {
  light: {
    zenith: '#c3cdfb',
    horizon: '#f6f2ea',
    cloud: '#ffffffcc',
    mountains: '#b4b5ea',
    farField: '#b3d168',
    nearField: '#8fb250',
    tree: '#5c8a4a',
    bird: '#3d4166',
  },
  dark: {
    zenith: '#22244a',
    horizon: '#a783a6',
    cloud: '#ffffff33',
    mountains: '#5a5b9c',
    farField: '#5d7a3c',
    nearField: '#47612f',
    tree: '#2f4f35',
    bird: '#e5e5fc',
  },
};
const LOFT_COLORS = {
  wall: '#fffaf0',
  eaves: '#e2dccd',
  roof: '#3d4166',
  vent: '#7676ee',
  window: '#4b5080',
  bars: '#c9cbf3',
  board: '#e59a5c',
};
const TRUNK_COLOR = '#35502f';
const SUN_COLOR = '#fee2a3';

const WINDOW_OFFSETS = Array.from({length: 9}, (_, index) => 8 + 26 * index);
const TREE_TRANSFORMS = [
  'translate(8 166) scale(0.9)',
  'translate(-10 166) scale(0.66)',
  'translate(240 166) scale(0.9)',
];
const BIRD_TRANSFORMS = [
  'translate(40 74) rotate(-14) scale(0.2)',
  'translate(68 58) rotate(-8) scale(0.24)',
  'translate(92 78) rotate(-2) scale(0.17)',
  'translate(118 56) rotate(-14) scale(0.2)',
  'translate(146 72) rotate(-8) scale(0.15)',
  'translate(164 54) rotate(-2) scale(0.13)',
];
const BIRD_BODY_PATH =
  'M4 56 34 50Q52 46 64 42Q70 34 78 38L88 44 79 47Q72 62 50 63L32 61 10 68Z';
const SPREAD_WINGS_PATH =
  'M64 46Q58 22 14 16Q26 40 40 54ZM64 54Q60 78 28 90Q34 70 42 58Z';
const RAISED_WINGS_PATH =
  'M62 48Q60 20 20 4Q24 34 40 54ZM66 44Q72 22 54 4Q48 20 52 40Z';

function LoftBuilding(): ReactNode {
  return (
    <G transform="translate(26 120) scale(0.82)">
      <Rect width={242} height={46} fill={LOFT_COLORS.wall} />
      <Rect width={242} height={5} fill={LOFT_COLORS.eaves} />
      <Path d="M-8 0 6-18H236L250 0Z" fill={LOFT_COLORS.roof} />
      <Path
        d="M99 0 121-28 143 0Z"
        fill={LOFT_COLORS.wall}
        stroke={LOFT_COLORS.roof}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Circle cx={121} cy={-10} r={4.5} fill={LOFT_COLORS.vent} />
      {WINDOW_OFFSETS.map(offset => (
        <G key={offset} transform={`translate(${offset} 11)`}>
          <Rect width={18} height={19} rx={2} fill={LOFT_COLORS.window} />
          <Path d="M6 0v19m6 0V0" stroke={LOFT_COLORS.bars} />
          <Rect x={7} y={35} width={4} height={9} fill={LOFT_COLORS.roof} />
        </G>
      ))}
      <Rect
        x={-4}
        y={32}
        width={250}
        height={4}
        rx={2}
        fill={LOFT_COLORS.board}
      />
    </G>
  );
}

/** A race loft under a flock. It covers its parent and is cropped at the sides. */
export function LoftIllustration(): ReactNode {
  const skyId = useId();
  const colors = SCENE_COLORS[useTheme().colorScheme];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-170 -10 570 210"
      preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.zenith} />
          <Stop offset={1} stopColor={colors.horizon} />
        </LinearGradient>
      </Defs>
      <Rect x={-200} y={-10} width={600} height={210} fill={`url(#${skyId})`} />
      <Circle cx={196} cy={104} r={24} fill={SUN_COLOR} />
      <Path
        transform="translate(-34 86) scale(0.7)"
        d="M0 20a10 10 0 0 1 12-10 16 16 0 0 1 30-2 12 12 0 0 1 18 12Z"
        fill={colors.cloud}
      />
      <Path
        d="M-200 150-120 112-70 130-20 104 30 128 80 108 140 132 200 102 260 126 310 110 400 146V200H-200Z"
        fill={colors.mountains}
      />
      <Path
        d="M-200 160Q-60 132 60 152T400 146V200H-200Z"
        fill={colors.farField}
      />
      <Path
        d="M-200 184Q20 164 160 178T400 172V200H-200Z"
        fill={colors.nearField}
      />
      {TREE_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Rect
            x={-8}
            y={-50}
            width={16}
            height={44}
            rx={8}
            fill={colors.tree}
          />
          <Path
            d="M0 0V-28"
            stroke={TRUNK_COLOR}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ))}
      <LoftBuilding />
      {BIRD_TRANSFORMS.map((transform, index) => (
        <G
          key={transform}
          transform={`${transform} translate(-48 -48)`}
          fill={colors.bird}>
          <Path d={BIRD_BODY_PATH} />
          <Path d={index % 2 === 0 ? SPREAD_WINGS_PATH : RAISED_WINGS_PATH} />
        </G>
      ))}
    </Svg>
  );
}
