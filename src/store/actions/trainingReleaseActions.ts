import {t} from 'i18next';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deleteTrainingRelease,
  saveTrainingRelease,
  type TrainingRelease,
} from '../../services/api/generated';
import {listMyTrainingReleasesOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems} from '../../services/queryClient';
import {formatDayAndTime} from '../../services/timeFormat';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

export type TrainingReleasePayload = Omit<
  TrainingRelease,
  'userId' | 'distanceM' | 'speedMpm'
>;

export const trainingReleaseActions = {
  saveTrainingRelease: defineAction({
    sendRequest: ({id, ...body}: TrainingReleasePayload) =>
      saveTrainingRelease({path: {id}, body}),
    updateCache(_payload, release) {
      updateCachedItems(listMyTrainingReleasesOptions().queryKey, releases =>
        upsertById(releases, release),
      );
    },
    affectedOperations: ['listMyTrainingReleases'],
    describeAction: ({releasedAt}) => ({
      icon: Timer1,
      title: t('trainingReleases.save'),
      subject: formatDayAndTime(releasedAt),
    }),
    getEditPath: actionId => `training-releases/edit?actionId=${actionId}`,
  }),

  deleteTrainingRelease: defineAction({
    sendRequest: ({id}: Pick<TrainingRelease, 'id' | 'releasedAt'>) =>
      deleteTrainingRelease({path: {id}}),
    updateCache({id}) {
      updateCachedItems(listMyTrainingReleasesOptions().queryKey, releases =>
        removeById(releases, id),
      );
    },
    affectedOperations: ['listMyTrainingReleases'],
    describeAction: ({releasedAt}) => ({
      icon: Trash,
      title: t('trainingReleases.delete'),
      subject: formatDayAndTime(releasedAt),
    }),
  }),
};
