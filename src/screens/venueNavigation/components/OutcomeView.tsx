import {useNavigation} from '@react-navigation/native';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {IconCircle} from '../../../components/icons/IconCircle';
import {MAP_HEADER_HEIGHT, MapHeader} from '../../../components/map/MapHeader';
import {MAP_PANEL_OVERLAP} from '../../../components/map/MapPanel';
import {LoftPin} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {LocationNeededBanner} from '../../../components/venueNavigation/LocationNeededBanner';
import {NavigateGlyph} from '../../../components/venueNavigation/navigationGlyphs';
import {ENDING_ICONS} from '../../../components/venueNavigation/navigationIcons';
import {useStartNavigation} from '../../../hooks/venueNavigation/useStartNavigation';
import type {NavigationOutcome} from '../../../store/venueNavigation/navigationStore';
import {formatVenueAddress, openVenueInMapApp} from '../mapApp';
import {NavigationPanel} from './NavigationPanel';

const VENUE_ZOOM = 16;

function OutcomeActions({venue, ending}: NavigationOutcome): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openNavigation, isStarting, failure} = useStartNavigation(venue);
  if (ending === 'arrived') {
    return (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  }
  return (
    <>
      {failure && <LocationNeededBanner failure={failure} />}
      {ending === 'noRoute' ? (
        <>
          <Button
            label={t('navigation.openMapApp')}
            icon={Map1}
            onPress={() => void openVenueInMapApp(venue)}
          />
          <Button
            label={t('common.tryAgain')}
            variant="outline"
            size="medium"
            isLoading={isStarting}
            onPress={openNavigation}
          />
        </>
      ) : (
        <>
          <Button
            label={t('navigation.restart')}
            icon={NavigateGlyph}
            isLoading={isStarting}
            onPress={openNavigation}
          />
          <Button
            label={t('common.done')}
            variant="outline"
            size="medium"
            onPress={() => navigation.goBack()}
          />
        </>
      )}
    </>
  );
}

export function OutcomeView({
  outcome,
}: {
  outcome: NavigationOutcome;
}): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {venue, ending} = outcome;
  const viewport = useMemo(() => ({center: venue, zoom: VENUE_ZOOM}), [venue]);
  return (
    <View className="flex-1 bg-overlay">
      <SatelliteMap
        viewport={viewport}
        markers={[{id: 'venue', point: venue, content: <LoftPin size={44} />}]}
        noticeTop={insets.top + MAP_HEADER_HEIGHT}
        hasScrim
        attributionInset={MAP_PANEL_OVERLAP}
        className="flex-1"
      />
      <MapHeader title={t('navigation.title')} />
      <NavigationPanel className="max-h-[70%]">
        <View className="flex-row gap-3 pb-1">
          <IconCircle {...ENDING_ICONS[ending]} size={56} />
          <View className="flex-1 justify-center">
            <AppText role="heading" variant="titleMedium">
              {t(`navigation.endings.${ending}.title`)}
            </AppText>
            <AppText color="textSecondary">
              {t(`navigation.endings.${ending}.message`)}
            </AppText>
          </View>
        </View>
        <Card className="px-4 py-3">
          <AppText variant="headline">{venue.name}</AppText>
          <AppText selectable color="textSecondary">
            {formatVenueAddress(venue)}
          </AppText>
        </Card>
        <OutcomeActions {...outcome} />
      </NavigationPanel>
    </View>
  );
}
