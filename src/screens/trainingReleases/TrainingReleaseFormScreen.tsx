import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useFailedAction} from '../../hooks/actionQueue/useQueuedActions';
import {useTrainingReleases} from '../../hooks/trainingReleases/useTrainingReleases';
import {NotFoundScreen} from '../notFound/NotFoundScreen';
import type {ScreenProps} from '../screenProps';
import {TrainingReleaseForm} from './components/TrainingReleaseForm';

export function TrainingReleaseFormScreen({
  route,
}: ScreenProps<'TrainingReleaseForm'>): ReactNode {
  const {t} = useTranslation();
  const {releaseId, actionId} = route.params ?? {};
  const {releases, query} = useTrainingReleases();
  const failedAction = useFailedAction('saveTrainingRelease', actionId);
  const release =
    failedAction?.payload ?? releases.find(({id}) => id === releaseId);
  const isReleaseMissing = releaseId !== undefined && !release;
  if (isReleaseMissing && query.isSuccess && !query.isFetching) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title={t(
            releaseId ? 'trainingReleases.edit' : 'trainingReleases.add',
          )}
        />
      }>
      {isReleaseMissing ? (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<RowSkeleton count={4} />} />
        </ScrollContent>
      ) : (
        <TrainingReleaseForm release={release} failedActionId={actionId} />
      )}
    </Screen>
  );
}
