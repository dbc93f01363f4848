import type {ReactNode} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {StopGlyph} from '../../../components/venueNavigation/navigationGlyphs';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {describeRemainingTrip} from '../../../store/venueNavigation/navigationText';
import {formatVenueAddress} from '../mapApp';

export function TripSummary({
  session,
  onStop,
}: {
  session: NavigationSession;
  onStop: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const trip = describeRemainingTrip(session);

  return (
    <View className="pl-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('navigation.destination', {name: session.venue.name})}
          </AppText>
          <AppText
            variant={trip ? 'display' : 'headline'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {trip ? trip.duration : formatVenueAddress(session.venue)}
          </AppText>
        </View>
        <Button
          label={t('navigation.stop')}
          icon={StopGlyph}
          variant="danger"
          onPress={onStop}
          className="min-w-[108px]"
        />
      </View>
      {trip && (
        <AppText color="textSecondary">
          <Trans
            i18nKey="navigation.remainingTrip"
            values={trip}
            components={{strong: <AppText variant="bodyStrong" />}}
          />
        </AppText>
      )}
    </View>
  );
}
