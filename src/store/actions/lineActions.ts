import {t} from 'i18next';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deleteLine,
  saveLine,
  type SavedLine,
  type SavedLineInput,
} from '../../services/api/generated';
import {listMyLinesOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems} from '../../services/queryClient';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

export type LinePayload = SavedLineInput & Pick<SavedLine, 'id'>;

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
};
