import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {ColorName} from '../../constants/colors';
import {useTheme} from '../../hooks/theme/useTheme';
import {getSkyKind, type SkyKind} from '../../services/weatherFormat';

const CLOUD_PATH =
  'M6.6 19h11a4.2 4.2 0 0 0 .6-8.35 6.3 6.3 0 0 0-12.2-.8A4.6 4.6 0 0 0 6.6 19Z';
const MOON_PATH = 'M19.5 14.6A8 8 0 0 1 9.4 4.5a8 8 0 1 0 10.1 10.1Z';
const SUN_RAYS_PATH =
  'M12 2v2m0 16v2M2 12h2m16 0h2M4.9 4.9l1.4 1.4m11.4 11.4 1.4 1.4M4.9 19.1l1.4-1.4M17.7 6.3l1.4-1.4';
const RAISED_CLOUD = 'translate(0 -3.5)';
const CORNER_SUN = 'translate(7.5 -0.5) scale(0.72)';
/** A cloud would hide the crescent where it hides part of the sun. */
const CORNER_MOON = 'translate(11 -2) scale(0.66)';

interface SkyArtwork {
  /** SVG transforms; a part without one is not drawn. */
  sunTransform?: string;
  cloudTransform?: string;
  /** Strokes below the cloud. */
  detail?: {path: string; color: ColorName};
}

const ARTWORK: Record<SkyKind, SkyArtwork> = {
  clearsky: {sunTransform: 'scale(1)'},
  fair: {
    sunTransform: 'translate(3 -0.5) scale(0.9)',
    cloudTransform: 'translate(-0.5 8) scale(0.7)',
  },
  partlycloudy: {
    sunTransform: CORNER_SUN,
    cloudTransform: 'translate(-0.5 4) scale(0.88)',
  },
  cloudy: {cloudTransform: 'scale(1)'},
  fog: {
    cloudTransform: RAISED_CLOUD,
    detail: {path: 'M4 18.5h16M7 22h10', color: 'skyCloud'},
  },
  showers: {
    sunTransform: CORNER_SUN,
    cloudTransform: 'translate(0 0.5) scale(0.85)',
    detail: {path: 'M8 19.5l-1 3m6-3-1 3', color: 'skyRain'},
  },
  rain: {
    cloudTransform: RAISED_CLOUD,
    detail: {
      path: 'M8 18.5 7 22m5.5-3.5-1 3.5m5.5-3.5L16 22',
      color: 'skyRain',
    },
  },
  sleet: {
    cloudTransform: RAISED_CLOUD,
    detail: {path: 'M8 18.5 7 22m5-1.8v.1m5-1.8L16 22', color: 'skyRain'},
  },
  snow: {
    cloudTransform: RAISED_CLOUD,
    detail: {
      path: 'M7 18.5v.1m5-.1v.1m5-.1v.1M9.5 22v.1m5-.1v.1',
      color: 'skyRain',
    },
  },
  thunder: {
    cloudTransform: RAISED_CLOUD,
    detail: {path: 'M13 13.5l-3 4.7h4L11 23', color: 'skySun'},
  },
};

interface SkyIconProps {
  /** A MET Norway symbol code. */
  symbol: string;
  size: number;
  isGreyed: boolean;
}

export function SkyIcon({symbol, size, isGreyed}: SkyIconProps): ReactNode {
  const {colors} = useTheme();
  const getColor = (name: ColorName): string =>
    colors[isGreyed ? 'iconInactive' : name];
  const {sunTransform, cloudTransform, detail} = ARTWORK[getSkyKind(symbol)];
  const isNight = symbol.endsWith('_night');
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round">
      {sunTransform !== undefined && (
        <G transform={isNight && cloudTransform ? CORNER_MOON : sunTransform}>
          {isNight ? (
            <Path d={MOON_PATH} fill={getColor('skySun')} />
          ) : (
            <>
              <Circle cx={12} cy={12} r={5.2} fill={getColor('skySun')} />
              <Path d={SUN_RAYS_PATH} stroke={getColor('skySun')} />
            </>
          )}
        </G>
      )}
      {cloudTransform !== undefined && (
        <Path
          d={CLOUD_PATH}
          transform={cloudTransform}
          fill={getColor('skyCloud')}
        />
      )}
      {detail && <Path d={detail.path} stroke={getColor(detail.color)} />}
    </Svg>
  );
}
