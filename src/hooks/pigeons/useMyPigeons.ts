import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {listMyPigeons, type Pigeon} from '../../services/api/generated';
import {listMyPigeonsQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {fetchAllPages} from '../../services/api/paging';
import {createUploadedPhoto, type Photo} from '../../services/photos';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {removeById, upsertById} from '../../utils/collections';
import {useIsSignedIn} from '../account/useUserId';
import {usePendingActions} from '../actionQueue/useQueuedActions';

export interface MyPigeon extends Omit<Pigeon, 'userId' | 'photoUrl'> {
  photo: Photo | null;
  isQueued: boolean;
}

function convertStoredPigeon({userId, photoUrl, ...fields}: Pigeon): MyPigeon {
  return {...fields, photo: createUploadedPhoto(photoUrl), isQueued: false};
}

export function convertQueuedPigeon({
  payload,
  photos,
}: QueuedAction<'savePigeon'>): MyPigeon {
  return {...payload, photo: photos[0] ?? null, isQueued: true};
}

function applyAction(
  pigeons: MyPigeon[],
  action: QueuedAction<'savePigeon' | 'deletePigeon'>,
): MyPigeon[] {
  return action.type === 'savePigeon'
    ? upsertById(pigeons, convertQueuedPigeon(action))
    : removeById(pigeons, action.payload.id);
}

/** Returns the user's pigeons with their queued changes applied. */
export function useMyPigeons(): {pigeons: MyPigeon[]; query: UseQueryResult} {
  const query = useQuery({
    queryKey: listMyPigeonsQueryKey(),
    queryFn: ({signal}) =>
      fetchAllPages(pageQuery => listMyPigeons({query: pageQuery, signal})),
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
  const actions = usePendingActions('savePigeon', 'deletePigeon');
  const pigeons = useMemo(
    () =>
      actions.reduce(
        applyAction,
        query.data?.items.map(convertStoredPigeon) ?? [],
      ),
    [query.data, actions],
  );
  return {pigeons, query};
}
