import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {Race} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';

function OrganizerLink({race}: {race: Race}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.navigate('OrganizerDetail', {organizerId: race.organizerId})
      }
      className="min-h-11 shrink flex-row items-center gap-0.5 py-2">
      <AppText
        variant="bodyMedium"
        color="textAccent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink">
        {race.organizerName}
      </AppText>
      <Icon icon={ChevronRightGlyph} size={14} color="textAccent" />
    </Touchable>
  );
}

/** On a narrow screen the status replaces the organizer's city, which leaves the name a full line. */
export function RaceHeading({race}: {race: Race}): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const statusBadge = <RaceStatusBadge status={race.status} />;
  return (
    <View className="px-1">
      <View className="flex-row items-start gap-2">
        <AppText role="heading" variant="titleMedium" className="flex-1">
          {race.name}
        </AppText>
        {!isNarrowScreen && statusBadge}
      </View>
      <View className="-mt-2 flex-row items-center justify-between gap-2">
        <OrganizerLink race={race} />
        {isNarrowScreen ? (
          statusBadge
        ) : (
          <AppText
            variant="bodyMedium"
            color="textSecondary"
            numberOfLines={1}
            className="flex-1">
            {formatCityAndProvince(race.organizerCity, race.organizerProvince)}
          </AppText>
        )}
      </View>
    </View>
  );
}
