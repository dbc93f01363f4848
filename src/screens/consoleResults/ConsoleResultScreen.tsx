import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useManagedResult} from '../../hooks/arrivals/useManagedResults';
import {useRace} from '../../hooks/races/useRace';
import type {ScreenProps} from '../screenProps';
import {ResultForm} from './components/ResultForm';

export function ConsoleResultScreen({
  route,
}: ScreenProps<'ConsoleResult'>): ReactNode {
  const {t} = useTranslation();
  const raceQuery = useRace(route.params.raceId);
  const resultQuery = useManagedResult(route.params.resultId);
  const race = raceQuery.data;
  return (
    <Screen
      header={
        <StackHeader
          title={t('consoleResults.editTitle')}
          subtitle={race?.name}
        />
      }>
      {race && resultQuery.data ? (
        <ResultForm race={race} result={resultQuery.data} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={race ? resultQuery : raceQuery}
            skeleton={<RowSkeleton count={3} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
