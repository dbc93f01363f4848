import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useFailedAction} from '../../hooks/actionQueue/useQueuedActions';
import {
  convertQueuedPigeon,
  useMyPigeons,
} from '../../hooks/pigeons/useMyPigeons';
import type {ScreenProps} from '../screenProps';
import {PigeonForm} from './components/PigeonForm';

export function PigeonFormScreen({
  route,
}: ScreenProps<'PigeonForm'>): ReactNode {
  const {t} = useTranslation();
  const {pigeonId, actionId, ringNumber = ''} = route.params ?? {};
  const {pigeons, query} = useMyPigeons();
  const failedAction = useFailedAction('savePigeon', actionId);
  const pigeon = failedAction
    ? convertQueuedPigeon(failedAction)
    : pigeons.find(({id}) => id === pigeonId);
  const isLoading =
    pigeonId !== undefined && !pigeon && query.data === undefined;
  return (
    <Screen
      header={
        <StackHeader
          title={t(pigeon || isLoading ? 'pigeons.edit' : 'pigeons.add')}
        />
      }>
      {isLoading ? (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
        </ScrollContent>
      ) : (
        <PigeonForm
          pigeon={pigeon}
          initialRingNumber={ringNumber}
          failedActionId={actionId}
        />
      )}
    </Screen>
  );
}
