import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {t} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {CardSeparator, QueryList} from '../../../components/layout/QueryList';
import {GroupLabel} from '../../../components/layout/SectionHeader';
import {RaceCard, RaceCardSkeleton} from '../../../components/races/RaceCard';
import {useConsoleRaces} from '../../../hooks/console/useConsoleRaces';
import type {Race, RaceStatus} from '../../../services/api/generated';
import {invalidateOperations} from '../../../services/queryClient';
import {formatCount} from '../../../utils/numberFormat';

function getGroup({status}: Race): Exclude<RaceStatus, 'cancelled'> {
  return status === 'cancelled' ? 'finished' : status;
}

function describeCounts({entryCount, arrivalCount}: Race): string {
  const total = formatCount(entryCount);
  if (arrivalCount === 0) {
    return entryCount > 0
      ? t('console.entryCount', {total})
      : t('console.noEntries');
  }
  const arrivals = formatCount(arrivalCount);
  return entryCount >= arrivalCount
    ? t('console.arrivalProgress', {arrivals, total})
    : t('console.arrivalCount', {total: arrivals});
}

interface ConsoleRaceListProps {
  organizerId: string;
  header: ReactElement;
}

export function ConsoleRaceList({
  organizerId,
  header,
}: ConsoleRaceListProps): ReactNode {
  const navigation = useNavigation();
  const {races, query} = useConsoleRaces(organizerId);

  function renderRace(
    race: Race,
    previousRace: Race | undefined,
  ): ReactElement {
    const group = getGroup(race);
    return (
      <>
        {(!previousRace || getGroup(previousRace) !== group) && (
          <GroupLabel label={t(`console.groups.${group}`)} />
        )}
        <RaceCard
          race={race}
          subtitle={describeCounts(race)}
          onPress={() => navigation.navigate('ConsoleRace', {raceId: race.id})}
        />
      </>
    );
  }

  return (
    <QueryList
      query={query}
      items={races}
      // A race is in two groups until both have refetched after its status changed.
      keyExtractor={race => `${race.status}:${race.id}`}
      renderItem={({item, index}) => renderRace(item, races?.[index - 1])}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header}
      onRefresh={() => invalidateOperations(['listRaces', 'getOrganizer'])}
      skeleton={<RaceCardSkeleton count={3} />}
      emptyState={
        <EmptyState
          icon={Flag}
          title={t('console.emptyTitle')}
          message={t('console.emptyMessage')}
        />
      }
    />
  );
}
