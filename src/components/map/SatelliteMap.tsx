import {clsx} from 'clsx';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import {getPlatform} from '../../platform/appPlatform';
import type {MapViewProps} from '../../platform/views';
import type {GeoPoint} from '../../utils/greatCircle';
import {
  fitCamera,
  MAP_SIZE_BEFORE_LAYOUT,
  type MapCamera,
  type Padding,
} from '../../utils/mapProjection';
import {MapMessage} from './MapMessage';
import {MapScrim} from './MapScrim';

/** The map library reports no tile errors, so tiles that take this long count as failed. */
const TILE_TIMEOUT_MS = 8000;

export type MapViewport = MapCamera | {fitPoints: GeoPoint[]; padding: Padding};

interface SatelliteMapProps extends Partial<
  Omit<MapViewProps, 'camera' | 'onTilesLoaded'>
> {
  /** Memoize it: the map moves whenever its identity changes. */
  viewport: MapViewport;
  /** Where the notice about failed tiles appears. Without it a map, such as a thumbnail, shows none. */
  noticeTop?: number;
  /** Set it on a map that extends under the status bar. */
  hasScrim?: boolean;
  className: string;
}

export function SatelliteMap({
  viewport,
  noticeTop,
  hasScrim = false,
  className,
  polylines = [],
  markers = [],
  isInteractive = true,
  attributionInset = 0,
  ...mapProps
}: SatelliteMapProps): ReactNode {
  const {t} = useTranslation();
  const {MapView} = getPlatform();
  const isOnline = useIsOnline();
  const [size = MAP_SIZE_BEFORE_LAYOUT, handleLayout] = useLayoutSize();
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const camera = useMemo(
    () =>
      'fitPoints' in viewport
        ? fitCamera(viewport.fitPoints, size, viewport.padding)
        : viewport,
    [viewport, size],
  );

  useEffect(() => {
    if (tileStatus !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setTileStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus]);

  // iOS reports the map as loaded even when every tile failed, so being offline also shows the notice.
  const hasNotice =
    noticeTop !== undefined && (tileStatus === 'failed' || !isOnline);
  return (
    <View
      onLayout={handleLayout}
      className={clsx(
        'overflow-hidden bg-overlay',
        !isInteractive && 'pointer-events-none',
        className,
      )}>
      <MapView
        camera={camera}
        polylines={polylines}
        markers={markers}
        isInteractive={isInteractive}
        attributionInset={attributionInset}
        onTilesLoaded={() => setTileStatus('loaded')}
        {...mapProps}
      />
      {hasScrim && <MapScrim />}
      {hasNotice && (
        <MapMessage
          text={t('map.tilesUnavailable')}
          top={noticeTop}
          isCompact
        />
      )}
    </View>
  );
}
