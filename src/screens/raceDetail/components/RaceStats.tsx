import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {StatGroup, type Stat} from '../../../components/base/StatGroup';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {Race} from '../../../services/api/generated';
import {isRaceReleased} from '../../../services/raceState';
import {formatDuration} from '../../../services/timeFormat';
import {formatCount, formatKilometers} from '../../../utils/numberFormat';

/** The screen width, divided by the font scale, that fits the countdown as a third column. */
const MIN_COUNTDOWN_WIDTH = 390;

export function RaceStats({
  race,
  nowMs,
}: {
  race: Race;
  nowMs: number;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const {width, fontScale} = useWindowDimensions();
  const hasArrivalCount = isRaceReleased(race) || race.arrivalCount > 0;
  const stats: Stat[] = [
    {
      label: t('raceDetail.distance'),
      value: formatKilometers(
        race.distanceM,
        isNarrowScreen && hasArrivalCount ? 0 : 3,
      ),
      unit: t('units.km'),
    },
    {
      label: t('raceDetail.entries'),
      value: race.entryCount > 0 ? formatCount(race.entryCount) : '–',
      onPress: race.hasEntryList
        ? () => navigation.navigate('RaceEntries', {raceId: race.id})
        : undefined,
    },
  ];
  if (hasArrivalCount) {
    stats.push({
      label: t('raceDetail.birdsHome'),
      value: formatCount(race.arrivalCount),
    });
  } else if (
    race.status === 'upcoming' &&
    width / fontScale >= MIN_COUNTDOWN_WIDTH
  ) {
    stats.push({
      label: t('myRaces.releaseIn'),
      value: formatDuration(Date.parse(race.releaseAt) - nowMs),
    });
  }
  return <StatGroup stats={stats} />;
}
