import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/buttons/IconButton';
import {BackButton} from '../../../components/layout/BackButton';
import {MapStatusBar} from '../../../components/map/MapHeader';
import {MAP_PANEL_OVERLAP} from '../../../components/map/MapPanel';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {MAP_SIZE_BEFORE_LAYOUT} from '../../../utils/mapProjection';
import {useNavigationViewport} from '../useNavigationViewport';
import {useRouteOverlays} from '../useRouteOverlays';
import {ManeuverCard} from './ManeuverCard';
import {StepListButton} from './StepListButton';

const CARD_GAP = 10;

export function GuidanceMap({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const [{height} = MAP_SIZE_BEFORE_LAYOUT, handleMapLayout] = useLayoutSize();
  const [cardSize, handleCardLayout] = useLayoutSize();
  const cardTop = useSafeAreaInsets().top + 6;
  const contentTop = cardTop + (cardSize?.height ?? 0) + CARD_GAP;
  const layout = useMemo(() => ({height, contentTop}), [height, contentTop]);
  const {viewport, isFollowing, showWholeRoute, startFollowing, stopFollowing} =
    useNavigationViewport(session, layout);
  const overlays = useRouteOverlays(session, isFollowing);

  return (
    <View className="flex-1" onLayout={handleMapLayout}>
      <SatelliteMap
        {...overlays}
        viewport={viewport}
        noticeTop={contentTop}
        hasScrim
        attributionInset={MAP_PANEL_OVERLAP}
        onCameraChange={(_camera, isGesture) => {
          if (isGesture) {
            stopFollowing();
          }
        }}
        className="flex-1"
      />
      <MapStatusBar />
      <View
        className="absolute inset-x-4"
        style={{top: cardTop}}
        onLayout={handleCardLayout}>
        <ManeuverCard session={session} />
      </View>
      <View className="absolute left-4" style={{top: contentTop}}>
        <BackButton variant="overlay" />
      </View>
      <View
        className="absolute right-4 gap-2"
        style={{bottom: MAP_PANEL_OVERLAP + 14}}>
        {session.guidance && (
          <>
            <StepListButton guidance={session.guidance} />
            <IconButton
              icon={Routing}
              label={t('navigation.showWholeRoute')}
              variant="overlay"
              onPress={showWholeRoute}
            />
          </>
        )}
        {session.fix && (
          <IconButton
            icon={Gps}
            label={t('navigation.followPosition')}
            variant={isFollowing ? 'overlay' : 'primary'}
            onPress={startFollowing}
          />
        )}
      </View>
    </View>
  );
}
