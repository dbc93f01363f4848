import {t} from 'i18next';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deleteLine,
  deleteTrainingRelease,
  saveLine,
  saveTrainingRelease,
  type SavedLine,
  type SavedLineInput,
  type TrainingRelease,
} from '../../services/api/generated';
import {
  listMyLinesOptions,
  listMyTrainingReleasesOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems} from '../../services/queryClient';
import {formatDayAndTime} from '../../services/timeFormat';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

export type LinePayload = SavedLineInput & Pick<SavedLine, 'id'>;
export type TrainingReleasePayload = Omit<
  TrainingRelease,
  'userId' | 'distanceM' | 'speedMpm'
>;

export const lineActions = {
  saveLine: defineAction({
    sendRequest: ({id, ...body}: LinePayload) => saveLine({path: {id}, body}),
    updateCache(_payload, line) {
      updateCachedItems(listMyLinesOptions().queryKey, lines =>
        upsertById(lines, line),
      );
    },
    affectedOperations: ['listMyLines'],
    describeAction: ({name}) => ({
      icon: Routing,
      title: t('lines.save'),
      subject: name,
    }),
    getEditPath: actionId => `lines/draw?actionId=${actionId}`,
  }),

  deleteLine: defineAction({
    sendRequest: ({id}: Pick<SavedLine, 'id' | 'name'>) =>
      deleteLine({path: {id}}),
    updateCache({id}) {
      updateCachedItems(listMyLinesOptions().queryKey, lines =>
        removeById(lines, id),
      );
    },
    affectedOperations: ['listMyLines'],
    describeAction: ({name}) => ({
      icon: Trash,
      title: t('lines.delete'),
      subject: name,
    }),
  }),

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
