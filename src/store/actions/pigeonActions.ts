import {t} from 'i18next';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deletePigeon,
  savePigeon,
  type Pigeon,
} from '../../services/api/generated';
import {listMyPigeonsOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems, type OperationId} from '../../services/queryClient';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

const AFFECTED_OPERATIONS: OperationId[] = ['listMyPigeons'];

export const pigeonActions = {
  savePigeon: defineAction({
    sendRequest: (
      {id, ...fields}: Omit<Pigeon, 'userId' | 'photoUrl'>,
      [photoUrl]: string[],
    ) => savePigeon({path: {id}, body: {...fields, photoUrl}}),
    updateCache(_payload, pigeon) {
      updateCachedItems(listMyPigeonsOptions().queryKey, pigeons =>
        upsertById(pigeons, pigeon),
      );
    },
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({ringNumber}) => ({
      icon: Edit2,
      title: t('pigeons.save'),
      subject: ringNumber,
    }),
    getEditPath: actionId => `pigeons/edit?actionId=${actionId}`,
  }),

  deletePigeon: defineAction({
    sendRequest: ({id}: Pick<Pigeon, 'id' | 'ringNumber'>) =>
      deletePigeon({path: {id}}),
    updateCache({id}) {
      updateCachedItems(listMyPigeonsOptions().queryKey, pigeons =>
        removeById(pigeons, id),
      );
    },
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({ringNumber}) => ({
      icon: Trash,
      title: t('pigeons.delete'),
      subject: ringNumber,
    }),
  }),
};
