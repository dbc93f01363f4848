import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useRace} from '../../hooks/races/useRace';
import type {ScreenProps} from '../screenProps';
import {ImportSteps} from './components/ImportSteps';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactNode {
  const {t} = useTranslation();
  const {raceId, target} = route.params;
  const query = useRace(raceId);
  const race = query.data;
  return (
    <Screen
      header={
        <StackHeader
          title={t(`imports.${target}.title`)}
          subtitle={race?.name}
        />
      }>
      {race ? (
        <ImportSteps race={race} target={target} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
