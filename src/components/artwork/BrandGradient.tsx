import {useId, type ReactNode} from 'react';
import {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {PALETTES} from '../../constants/colors';

const {primary, secondary, overlay} = PALETTES.light;

interface BrandGradientProps {
  width: number;
  height: number;
  radius: number;
}

/** The app icon's dark lime and periwinkle background, for use inside an Svg. */
export function BrandGradient({
  width,
  height,
  radius,
}: BrandGradientProps): ReactNode {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={`${id}secondary`}
          cx={width}
          cy={0}
          r={height}
          gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={secondary} stopOpacity={0.5} />
          <Stop offset={1} stopColor={secondary} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient
          id={`${id}primary`}
          cx={0}
          cy={height}
          r={height * 0.8}
          gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={primary} stopOpacity={0.26} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {[overlay, `url(#${id}secondary)`, `url(#${id}primary)`].map(fill => (
        <Rect
          key={fill}
          width={width}
          height={height}
          rx={radius}
          fill={fill}
        />
      ))}
    </>
  );
}
