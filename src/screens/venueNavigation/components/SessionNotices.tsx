import BatteryCharging from 'iconsax-react-nativejs/dist/esm/BatteryCharging';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import PauseCircle from 'iconsax-react-nativejs/dist/esm/PauseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {OfflineGlyph} from '../../../components/icons/glyphs';
import {createLocationSettingsLink} from '../../../components/map/locationSettingsLink';
import {LocationNeededBanner} from '../../../components/venueNavigation/LocationNeededBanner';
import {continueNavigation} from '../../../store/venueNavigation/navigationController';
import {
  getStatus,
  isStationary,
} from '../../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {openVenueInMapApp} from '../mapApp';

/** The answer "Stop" is the panel's own button, directly above. */
function StationaryPrompt(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-2 py-3 pl-4 pr-3">
      <View accessible role="alert" className="grow basis-36">
        <AppText variant="headline">{t('navigation.stationary.title')}</AppText>
        <AppText variant="label" color="textSecondary">
          {t('navigation.stationary.message')}
        </AppText>
      </View>
      <Button
        label={t('navigation.stationary.continue')}
        size="small"
        onPress={continueNavigation}
      />
    </Card>
  );
}

export function SessionNotices({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const {locationFailure, guidance, isOnline, isBackgroundAllowed} = session;
  return (
    <>
      {isStationary(session) && <StationaryPrompt />}
      {locationFailure && locationFailure !== 'unavailable' && (
        <LocationNeededBanner failure={locationFailure} />
      )}
      {getStatus(session) === 'routeUnavailable' && (
        <Button
          label={t('navigation.openMapApp')}
          icon={Map1}
          size="medium"
          onPress={() => void openVenueInMapApp(session.venue)}
        />
      )}
      {guidance && !isOnline && (
        <Banner
          icon={OfflineGlyph}
          tone="neutral"
          message={t('navigation.offline')}
        />
      )}
      {!isBackgroundAllowed && (
        <Banner
          icon={PauseCircle}
          tone="accent"
          message={t('navigation.foregroundOnly')}
          link={createLocationSettingsLink('permissionDenied')}
        />
      )}
      <Banner icon={BatteryCharging} message={t('navigation.batteryWarning')} />
    </>
  );
}
