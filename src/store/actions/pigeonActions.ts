import {t} from 'i18next';
import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  addOwnerPigeons,
  deletePigeon,
  savePigeon,
  type Pigeon,
} from '../../services/api/generated';
import {listMyPigeonsOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems, type OperationId} from '../../services/queryClient';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

// A ring decides which entries, claims, follows and notifications are the user's, and posts show a tagged pigeon.
const AFFECTED_OPERATIONS: OperationId[] = [
  'listMyPigeons',
  'listMyRaces',
  'getMyRace',
  'listMyFollows',
  'listMyNotifications',
  'listPosts',
  'getPost',
];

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

  addOwnerPigeons: defineAction({
    sendRequest: ({raceId, ownerName}: {raceId: string; ownerName: string}) =>
      addOwnerPigeons({path: {id: raceId}, body: {ownerName}}),
    updateCache(_payload, {addedPigeons}) {
      updateCachedItems(listMyPigeonsOptions().queryKey, pigeons =>
        addedPigeons.reduce(upsertById, pigeons),
      );
    },
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({ownerName}) => ({
      icon: AddCircle,
      title: t('ownerPigeons.action'),
      subject: ownerName,
    }),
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
