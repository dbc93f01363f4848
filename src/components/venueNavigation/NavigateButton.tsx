import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStartNavigation} from '../../hooks/venueNavigation/useStartNavigation';
import type {Venue} from '../../store/venueNavigation/navigationSession';
import {Button} from '../buttons/Button';
import {LocationNeededBanner} from './LocationNeededBanner';
import {NavigateGlyph} from './navigationGlyphs';

interface NavigateButtonProps {
  venue: Venue;
  /** Shares the button's row, so that the permission message spans both. */
  leading?: ReactNode;
}

export function NavigateButton({
  venue,
  leading,
}: NavigateButtonProps): ReactNode {
  const {t} = useTranslation();
  const {openNavigation, isStarting, isNavigating, failure} =
    useStartNavigation(venue);
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2">
        {leading}
        <Button
          label={t(isNavigating ? 'navigation.resume' : 'navigation.navigate')}
          icon={NavigateGlyph}
          isLoading={isStarting}
          onPress={openNavigation}
          className="flex-1"
        />
      </View>
      {failure && <LocationNeededBanner failure={failure} />}
    </View>
  );
}
