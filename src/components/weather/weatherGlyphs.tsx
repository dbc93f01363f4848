import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../../constants/colors';
import {useTheme} from '../../hooks/theme/useTheme';
import {createStrokeGlyph} from '../icons/glyphs';

export const WeatherUnavailableGlyph = createStrokeGlyph(
  'M7 19h10.5a4 4 0 0 0 .6-7.95 6.2 6.2 0 0 0-12-.9A4.5 4.5 0 0 0 7 19ZM4 3.5l16 17.5',
  1.75,
);

/** Points the way that the wind blows. */
export function WindArrow({
  windFromDeg,
  color,
}: {
  windFromDeg: number;
  color: ColorName;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width={14} height={14} viewBox="0 0 14 14">
      <Path
        d="M7 13.2 3 1.8l4 2.4 4-2.4Z"
        fill={colors[color]}
        transform={`rotate(${windFromDeg} 7 7)`}
      />
    </Svg>
  );
}
