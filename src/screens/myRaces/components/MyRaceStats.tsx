import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatGroup, type Stat} from '../../../components/base/StatGroup';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {MyRace} from '../../../services/api/generated';
import {formatDuration} from '../../../services/timeFormat';
import {formatCount, formatKnownTotal} from '../../../utils/numberFormat';

export function MyRaceStats({
  myRace: {race, entryCount, arrivalCount, bestRank},
}: {
  myRace: MyRace;
}): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const isNarrowScreen = useIsNarrowScreen();

  function createShareStat(label: string, part: number, total: number): Stat {
    const totalText = formatKnownTotal(part, total);
    return {
      label,
      value: formatCount(part),
      unit: totalText && t('myRaces.ofTotal', {total: totalText}),
    };
  }

  function listProgressStats(): Stat[] {
    if (race.status === 'cancelled') {
      return [];
    }
    if (race.status === 'upcoming') {
      return [
        {
          label: t('myRaces.releaseIn'),
          value: formatDuration(Date.parse(race.releaseAt) - nowMs),
        },
      ];
    }
    if (entryCount === 0) {
      return [
        createShareStat(
          t('myRaces.allArrivals'),
          race.arrivalCount,
          race.entryCount,
        ),
      ];
    }
    return [
      createShareStat(t('myRaces.arrivals'), arrivalCount, entryCount),
      bestRank === null
        ? {label: t('myRaces.bestRank'), value: '–'}
        : createShareStat(
            t('myRaces.bestRank'),
            bestRank,
            Math.max(race.entryCount, race.arrivalCount),
          ),
    ];
  }

  const stats = [
    {label: t('myRaces.entries'), value: formatCount(entryCount)},
    ...listProgressStats(),
  ];
  // A narrow screen fits two columns. Where there are three, the second includes `entryCount`.
  return <StatGroup stats={isNarrowScreen ? stats.slice(-2) : stats} />;
}
