import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/buttons/IconButton';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {ResultTableSkeleton} from '../../components/results/ResultTableSkeleton';
import {useExportResults} from '../../hooks/arrivals/useExportResults';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {ScreenProps} from '../screenProps';
import {ManagedResultList} from './components/ManagedResultList';

export function ConsoleResultsScreen({
  route,
}: ScreenProps<'ConsoleResults'>): ReactNode {
  const {t} = useTranslation();
  const query = useLiveRace(route.params.raceId);
  const exportMutation = useExportResults();
  const race = query.data;
  const exportButton = race && race.arrivalCount > 0 && (
    <IconButton
      icon={DocumentDownload}
      label={t('consoleResults.export')}
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate(race)}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('consoleResults.title')}
          subtitle={race?.name}
          action={exportButton}
        />
      }>
      {race ? (
        <ManagedResultList race={race} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<ResultTableSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
