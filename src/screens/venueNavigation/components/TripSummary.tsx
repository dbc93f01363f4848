import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {StopGlyph} from '../../../components/venueNavigation/navigationGlyphs';
import {stopNavigation} from '../../../store/venueNavigation/navigationController';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {describeRemainingTrip} from '../../../store/venueNavigation/navigationText';
import {formatVenueAddress} from '../mapApp';

export function TripSummary({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const trip = describeRemainingTrip(session);

  function stopAndGoBack(): void {
    void stopNavigation();
    navigation.goBack();
  }

  return (
    <View className="pl-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {t('navigation.destination', {name: session.venue.name})}
          </AppText>
          <AppText variant={trip ? 'display' : 'headline'} numberOfLines={2}>
            {trip ? trip.duration : formatVenueAddress(session.venue)}
          </AppText>
        </View>
        <Button
          label={t('navigation.stop')}
          icon={StopGlyph}
          variant="danger"
          onPress={stopAndGoBack}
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
