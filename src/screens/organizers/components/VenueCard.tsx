import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Touchable} from '../../../components/base/Touchable';
import {LoftThumbnail} from '../../../components/map/LoftThumbnail';
import {useChooseLoft} from '../../../hooks/account/useChooseLoft';
import {useProfile} from '../../../hooks/account/useProfile';
import type {Organizer} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';
import {computeDistanceM, type GeoPoint} from '../../../utils/greatCircle';
import {formatKilometers} from '../../../utils/numberFormat';

/** Shorter distances are shown with one decimal. */
const WHOLE_KILOMETER_THRESHOLD_M = 10_000;

/** The distance from the user's loft, or a link that sets the loft. A visitor sees neither. */
function LoftDistance({venue}: {venue: GeoPoint}): ReactNode {
  const {t} = useTranslation();
  const profile = useProfile();
  const chooseLoft = useChooseLoft();
  if (!profile) {
    return null;
  }
  if (!profile.loft) {
    return (
      <Touchable
        className="min-h-11 justify-center"
        onPress={() => void chooseLoft()}>
        <AppText variant="label" color="textAccent" className="underline">
          {t('organizers.setLoft')}
        </AppText>
      </Touchable>
    );
  }
  const distanceM = computeDistanceM(profile.loft, venue);
  return (
    <AppText variant="label" color="textAccent">
      {t('organizers.distanceFromLoft', {
        distance: formatKilometers(
          distanceM,
          distanceM < WHOLE_KILOMETER_THRESHOLD_M ? 1 : 0,
        ),
      })}
    </AppText>
  );
}

export function VenueCard({organizer}: {organizer: Organizer}): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-2 pr-4">
      <LoftThumbnail
        point={organizer}
        className="h-[84px] w-[88px] rounded-medium"
      />
      <View className="flex-1 gap-0.5">
        <AppText selectable variant="bodyStrong">
          {organizer.addressText}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {formatCityAndProvince(organizer.city, organizer.province)}
        </AppText>
        <LoftDistance venue={organizer} />
      </View>
    </Card>
  );
}
