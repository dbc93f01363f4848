import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  listMyTrainingReleases,
  type TrainingRelease,
} from '../../services/api/generated';
import {listMyTrainingReleasesQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {fetchAllPages} from '../../services/api/paging';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import type {QueuedAction} from '../../store/actions/queuedAction';
import type {TrainingReleasePayload} from '../../store/actions/trainingReleaseActions';
import {removeById, upsertById} from '../../utils/collections';
import {computeDistanceM, type GeoLine} from '../../utils/greatCircle';
import {computeTrainingSpeedMpm} from '../../utils/trainingFlight';
import {useIsSignedIn} from '../account/useUserId';
import {usePendingActions} from '../actionQueue/useQueuedActions';

export interface MyTrainingRelease extends Omit<TrainingRelease, 'userId'> {
  isQueued: boolean;
}

export function getTrainingLine(release: TrainingReleasePayload): GeoLine {
  return {
    start: {lat: release.releaseLat, lng: release.releaseLng},
    end: {lat: release.loftLat, lng: release.loftLng},
  };
}

function convertStoredRelease({
  userId,
  ...fields
}: TrainingRelease): MyTrainingRelease {
  return {...fields, isQueued: false};
}

function convertQueuedRelease(
  payload: TrainingReleasePayload,
): MyTrainingRelease {
  const {start, end} = getTrainingLine(payload);
  const distanceM = computeDistanceM(start, end);
  const speedMpm = computeTrainingSpeedMpm(
    distanceM,
    payload.releasedAt,
    payload.firstArrivalAt,
  );
  return {...payload, distanceM, speedMpm, isQueued: true};
}

function applyAction(
  releases: MyTrainingRelease[],
  action: QueuedAction<'saveTrainingRelease' | 'deleteTrainingRelease'>,
): MyTrainingRelease[] {
  return action.type === 'saveTrainingRelease'
    ? upsertById(releases, convertQueuedRelease(action.payload))
    : removeById(releases, action.payload.id);
}

/** Returns the user's training releases, latest first, with their queued changes applied. */
export function useTrainingReleases(): {
  releases: MyTrainingRelease[];
  query: UseQueryResult;
} {
  const query = useQuery({
    queryKey: listMyTrainingReleasesQueryKey(),
    queryFn: ({signal}) =>
      fetchAllPages(pageQuery =>
        listMyTrainingReleases({query: pageQuery, signal}),
      ),
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
  const actions = usePendingActions(
    'saveTrainingRelease',
    'deleteTrainingRelease',
  );
  const releases = useMemo(
    () =>
      actions
        .reduce(applyAction, query.data?.items.map(convertStoredRelease) ?? [])
        .sort(
          (first, second) =>
            Date.parse(second.releasedAt) - Date.parse(first.releasedAt),
        ),
    [query.data, actions],
  );
  return {releases, query};
}
