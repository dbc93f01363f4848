import {useId, type ReactNode} from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  Rect,
} from 'react-native-svg';

const BODY_PATH =
  'M158 41C156 30 148 24 139 24C127 24 120 33 118 45C116 58 110 68 98 78C80 92 52 116 32 138L4 158C3 162 7 168 13 167L60 149C76 153 92 157 108 154C140 148 165 123 164 95C163 78 154 66 154 55C154 52 156 50 158 48Z';
const WING_PATH =
  'M130 86C144 98 139 123 117 134C96 144 60 143 16 145C42 126 78 92 101 82C111 78 122 79 130 86Z';

/** The drawing on a 200 x 190 grid, for use inside another Svg. Its colours are the same in both themes. */
export function StandingPigeonShape(): ReactNode {
  const id = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={`${id}body`}>
          <Path d={BODY_PATH} />
        </ClipPath>
        <ClipPath id={`${id}wing`}>
          <Path d={WING_PATH} />
        </ClipPath>
      </Defs>
      <Path
        d="M99 150l-2 14 4 16m-8 1h21M117 148l-1 15 6 17m-6 1h20"
        fill="none"
        stroke="#dd6f6c"
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect
        x={113.5}
        y={165}
        width={10}
        height={8}
        rx={2}
        fill="#bcdc64"
        transform="rotate(-18 118 169)"
      />
      <Path d="M88 148l8 15 10-12 9 9 10-15Z" fill="#8f9bb3" />
      <Path d="M156 40Q166 42 172 48L155 49Z" fill="#3a3540" />
      <Path d={BODY_PATH} fill="#8f9bb3" />
      <G clipPath={`url(#${id}body)`}>
        <Path d="M95 70Q128 108 172 98V0H95Z" fill="#8672cf" />
        <Path d="M100 58Q130 90 172 80V0H95Z" fill="#4f9f8e" />
        <Path d="M100 42Q130 70 172 60V0H95Z" fill="#5d6884" />
        <Path d="M10 146l18 24-30 6Z" fill="#2e3447" />
        <Path
          d="M56 146Q130 156 166 104V170H56Z"
          fill="#5d6884"
          opacity={0.28}
        />
      </G>
      <Path d={WING_PATH} fill="#c9d1e0" />
      <G clipPath={`url(#${id}wing)`} fill="none">
        <Path d="M58 108Q58 130 70 148H0Z" fill="#5d6884" />
        <Path d="M61 126 26 142M64 134 38 143" stroke="#c9d1e0" opacity={0.6} />
        <Path
          d="M72 98Q70 124 86 144M88 88Q85 118 103 142"
          stroke="#2e3447"
          strokeWidth={6.5}
        />
      </G>
      <Ellipse
        cx={158.5}
        cy={41}
        rx={5}
        ry={3.2}
        transform="rotate(28 158 41)"
        fill="#ffffff"
      />
      <Circle cx={143} cy={38} r={5.2} fill="#eef0f5" />
      <Circle cx={143} cy={38} r={3.9} fill="#f08a34" />
      <Circle cx={143} cy={38} r={2} fill="#16181b" />
    </G>
  );
}

export function StandingPigeon({width}: {width: number}): ReactNode {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 12 176 176">
      <StandingPigeonShape />
    </Svg>
  );
}
