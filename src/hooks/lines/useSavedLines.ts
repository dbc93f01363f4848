import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {listMyLines} from '../../services/api/generated';
import {listMyLinesQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {fetchAllPages} from '../../services/api/paging';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import type {LinePayload} from '../../store/actions/lineActions';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {removeById, upsertById} from '../../utils/collections';
import type {GeoLine} from '../../utils/greatCircle';
import {convertToGeoLine} from '../../utils/lineGeometry';
import {useIsSignedIn} from '../account/useUserId';
import {usePendingActions} from '../actionQueue/useQueuedActions';

export interface MyLine extends GeoLine {
  id: string;
  name: string;
  isQueued: boolean;
}

export function convertToMyLine(
  fields: LinePayload,
  isQueued: boolean,
): MyLine {
  return {
    id: fields.id,
    name: fields.name,
    ...convertToGeoLine(fields),
    isQueued,
  };
}

function applyAction(
  lines: MyLine[],
  action: QueuedAction<'saveLine' | 'deleteLine'>,
): MyLine[] {
  return action.type === 'saveLine'
    ? upsertById(lines, convertToMyLine(action.payload, true))
    : removeById(lines, action.payload.id);
}

/** Returns the user's lines, newest first, with their queued changes applied. */
export function useSavedLines(): {lines: MyLine[]; query: UseQueryResult} {
  const query = useQuery({
    queryKey: listMyLinesQueryKey(),
    queryFn: ({signal}) =>
      fetchAllPages(pageQuery => listMyLines({query: pageQuery, signal})),
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
  const actions = usePendingActions('saveLine', 'deleteLine');
  const lines = useMemo(
    () =>
      actions.reduce(
        applyAction,
        query.data?.items.map(line => convertToMyLine(line, false)) ?? [],
      ),
    [query.data, actions],
  );
  return {lines, query};
}
