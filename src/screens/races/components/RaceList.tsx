import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {CardSeparator, QueryList} from '../../../components/layout/QueryList';
import {GroupLabel} from '../../../components/layout/SectionHeader';
import {RaceCard, RaceCardSkeleton} from '../../../components/races/RaceCard';
import type {Race} from '../../../services/api/generated';
import {formatGroupLabel} from '../raceGroups';

function GroupedRaceCard({
  race,
  previousRace,
}: {
  race: Race;
  previousRace: Race | undefined;
}): ReactNode {
  const label = formatGroupLabel(race);
  return (
    <>
      {(!previousRace || formatGroupLabel(previousRace) !== label) && (
        <GroupLabel label={label} />
      )}
      <RaceCard race={race} />
    </>
  );
}

export function RaceList({
  query,
  emptyState,
}: {
  query: UseInfiniteQueryResult<Race[]>;
  emptyState: ReactElement;
}): ReactNode {
  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={race => race.id}
      renderItem={({item, index}) => (
        <GroupedRaceCard race={item} previousRace={query.data?.[index - 1]} />
      )}
      ItemSeparatorComponent={CardSeparator}
      skeleton={
        <>
          <SkeletonBlock className="mb-3 ml-1 mt-2 h-3.5 w-20 rounded-full" />
          <RaceCardSkeleton />
        </>
      }
      emptyState={emptyState}
    />
  );
}
