import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {StatGroup} from '../../../components/base/StatGroup';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {CareerRace} from '../../../services/api/generated';
import {formatCount, formatSpeed} from '../../../utils/numberFormat';
import {PercentileCard} from './PercentileCard';

/** The totals, the chart and the heading above the race history. */
export function CareerSummary({races}: {races: CareerRace[]}): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const releasedRaces = races.filter(({status}) => status !== 'upcoming');
  const completedRaces = races.flatMap(({speedMpm, ...race}) =>
    speedMpm === null ? [] : {...race, speedMpm},
  );
  const distanceM = completedRaces.reduce(
    (total, race) => total + race.distanceM,
    0,
  );
  const [fastestRace] = [...completedRaces].sort(
    (first, second) => second.speedMpm - first.speedMpm,
  );
  const stats = [
    {
      label: t('career.raceCount'),
      value: formatCount(releasedRaces.length),
    },
    {
      label: t('career.distance'),
      value: formatCount(Math.round(distanceM / 1000)),
      unit: t('units.km'),
    },
    {
      label: t('career.bestSpeed'),
      value: fastestRace
        ? formatSpeed(fastestRace.speedMpm, fastestRace.speedDecimalCount)
        : '–',
      unit: fastestRace && t('units.mpm'),
    },
  ];
  return (
    <View className="gap-2.5">
      <Card className="px-4 py-3">
        {/* A narrow screen fits two columns, and the history below lists the races. */}
        <StatGroup stats={isNarrowScreen ? stats.slice(-2) : stats} />
      </Card>
      <PercentileCard races={races} />
      <SectionHeader title={t('career.history')} />
    </View>
  );
}
