import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {RaceStatusBadge} from '../../components/races/RaceStatusBadge';
import {ResultTableSkeleton} from '../../components/results/ResultTableSkeleton';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {ScreenProps} from '../screenProps';
import {ResultList} from './components/ResultList';

export function ResultsScreen({route}: ScreenProps<'Results'>): ReactNode {
  const {t} = useTranslation();
  const {raceId, filter, search} = route.params;
  const raceQuery = useLiveRace(raceId);
  const race = raceQuery.data;
  return (
    <Screen
      header={
        <StackHeader
          title={t('results.title')}
          subtitle={race?.name}
          action={race && <RaceStatusBadge status={race.status} />}
        />
      }>
      {race ? (
        <ResultList
          key={[raceId, filter, search].join()}
          race={race}
          initialFilter={filter === 'mine' ? 'mine' : 'all'}
          initialSearch={search}
          refetchRace={raceQuery.refetch}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={raceQuery} skeleton={<ResultTableSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
