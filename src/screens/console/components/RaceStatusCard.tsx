import {t} from 'i18next';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {StatGroup, type Stat} from '../../../components/base/StatGroup';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import type {Race} from '../../../services/api/generated';
import {isRaceReleased} from '../../../services/raceState';
import {formatDuration} from '../../../services/timeFormat';
import {formatCount, formatKilometers} from '../../../utils/numberFormat';
import {StatusStepper} from './StatusStepper';

const UNKNOWN_VALUE = '–';

function listArrivalStats({status, entryCount, arrivalCount}: Race): Stat[] {
  // Without a basketing list, entryCount is typed and can be missing or too low.
  const isPendingCountKnown = entryCount > 0 && entryCount >= arrivalCount;
  return [
    {label: t('console.stats.arrivals'), value: formatCount(arrivalCount)},
    {
      label: t(
        status === 'live' ? 'console.stats.pending' : 'console.stats.missing',
      ),
      value: isPendingCountKnown
        ? formatCount(entryCount - arrivalCount)
        : UNKNOWN_VALUE,
    },
  ];
}

function listPlanStats(
  {status, distanceM, releaseAt}: Race,
  nowMs: number,
): Stat[] {
  const distance = {
    label: t('console.stats.distance'),
    value: formatKilometers(distanceM),
    unit: t('units.km'),
  };
  const remainingMs = Date.parse(releaseAt) - nowMs;
  return status === 'cancelled' || remainingMs <= 0
    ? [distance]
    : [
        distance,
        {
          label: t('console.stats.countdown'),
          value: formatDuration(remainingMs),
        },
      ];
}

export function RaceStatusCard({race}: {race: Race}): ReactNode {
  const nowMs = useCurrentTimeMs();
  return (
    <Card className="gap-3 px-4 pb-3.5 pt-2.5">
      <StatusStepper status={race.status} />
      <Divider />
      <StatGroup
        stats={[
          {
            label: t('console.stats.entries'),
            value: formatCount(race.entryCount),
          },
          ...(isRaceReleased(race)
            ? listArrivalStats(race)
            : listPlanStats(race, nowMs)),
        ]}
      />
    </Card>
  );
}

export function RaceStatusSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="gap-6 p-4">
        <View className="flex-row justify-around">
          {[0, 1, 2, 3].map(index => (
            <View key={index} className="items-center gap-2.5">
              <SkeletonBlock className="h-8 w-8 rounded-full" />
              <SkeletonBlock className="h-3 w-12 rounded-full" />
            </View>
          ))}
        </View>
        <SkeletonBlock className="h-11 rounded-medium" />
      </Card>
      <Card className="flex-row items-center gap-3 p-4">
        <SkeletonBlock className="h-11 w-11 rounded-full" />
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
      </Card>
    </Skeleton>
  );
}
