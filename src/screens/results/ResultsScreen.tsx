import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {ResultTableSkeleton} from '../../components/results/ResultTableSkeleton';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {ScreenProps} from '../screenProps';
import {ResultsContent} from './components/ResultsContent';

export function ResultsScreen({route}: ScreenProps<'Results'>): ReactNode {
  const {t} = useTranslation();
  const {raceId, filter, search} = route.params;
  const query = useLiveRace(raceId);
  if (query.data) {
    return (
      <ResultsContent
        key={[raceId, filter, search].join()}
        race={query.data}
        initialFilter={filter === 'mine' ? 'mine' : 'all'}
        initialSearch={search}
        refetchRace={query.refetch}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('results.title')} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<ResultTableSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
