import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import type {Race} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';

export function RaceHeading({race}: {race: Race}): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="px-1">
      {/* A long name takes the full width, and the badge moves above it. */}
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
        <AppText role="heading" variant="titleMedium" className="shrink">
          {race.name}
        </AppText>
        <RaceStatusBadge status={race.status} />
      </View>
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('OrganizerDetail', {
            organizerId: race.organizerId,
          })
        }
        className="-mt-2 min-h-11 flex-row flex-wrap items-center gap-x-2 py-[11px]">
        <View className="shrink flex-row items-center gap-0.5">
          <AppText variant="bodyMedium" color="textAccent" className="shrink">
            {race.organizerName}
          </AppText>
          <Icon icon={ChevronRightGlyph} size={14} color="textAccent" />
        </View>
        <AppText variant="bodyMedium" color="textSecondary">
          {formatCityAndProvince(race.organizerCity, race.organizerProvince)}
        </AppText>
      </Touchable>
    </View>
  );
}
