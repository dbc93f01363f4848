import {useEffect, useMemo} from 'react';
import type {MyRace, Race} from '../../services/api/generated';
import {listMyRacesInfiniteQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {cacheMyRaceArrival} from '../../services/myRaceCache';
import {
  applyClaimToRace,
  compareMyRaces,
  createEmptyMyRace,
} from '../../services/myRaceChanges';
import {isRaceActive} from '../../services/raceState';
import type {RealtimeEvent} from '../../services/socket';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {cancelOutdatedReminders} from '../../store/arrivalReminderStore';
import {usePendingActions} from '../actionQueue/useQueuedActions';
import {useLiveRefetch} from '../races/useLiveRefetch';
import {usePendingClaimChanges} from './useClaims';
import {useMyRacesQuery, type MyRacesQuery} from './useMyRacesQuery';

/** The server allows a socket 200 rooms, and other screens need some. */
const MAX_ROOM_COUNT = 100;

export interface FollowedRace extends MyRace {
  /** True while the follow is in the action queue. */
  isQueued: boolean;
}

function applyFollowActions(
  myRaces: MyRace[],
  actions: QueuedAction<'saveFollow' | 'deleteFollow'>[],
): FollowedRace[] {
  // A race that is cached twice, as when its status changes between two pages, keeps its later row.
  const racesById = new Map(
    myRaces.map(myRace => [myRace.race.id, {...myRace, isQueued: false}]),
  );
  const lastActionsById = new Map(
    actions.map(action => [action.payload.targetId, action]),
  );
  for (const [raceId, {type, payload}] of lastActionsById) {
    if (type === 'deleteFollow') {
      racesById.delete(raceId);
    } else if (payload.race && !racesById.has(raceId)) {
      racesById.set(raceId, {
        ...createEmptyMyRace(payload.race),
        isQueued: true,
      });
    }
  }
  return [...racesById.values()];
}

/** Prefers a race with the user's pigeons, then any live race, then the next followed race. */
function selectFeaturedRace(
  myRaces: MyRace[],
  latestLiveRace: Race | null | undefined,
): MyRace | undefined {
  const activeRaces = myRaces.filter(({race}) => isRaceActive(race));
  return (
    activeRaces.find(({entryCount}) => entryCount > 0) ??
    activeRaces.find(({race}) => race.status === 'live') ??
    (latestLiveRace ? createEmptyMyRace(latestLiveRace) : activeRaces[0])
  );
}

/** A room is joined right after a fetch or a reconnection, and `useNotificationRefetch` handles the latter. */
function applyRaceEvent(event: RealtimeEvent): boolean {
  return event.type === 'resultAdded'
    ? cacheMyRaceArrival(event)
    : event.type === 'raceJoined';
}

/** Returns the followed races with queued follows and claims applied, and keeps them current over the socket. */
export function useMyRaces(): {
  myRaces: FollowedRace[];
  /** The race of Home's card. */
  featuredRace: MyRace | undefined;
  query: MyRacesQuery;
} {
  const query = useMyRacesQuery();
  const followActions = usePendingActions('saveFollow', 'deleteFollow');
  const claimChanges = usePendingClaimChanges();
  const myRaces = useMemo(() => {
    const storedRaces = query.data?.flatMap(page => page.items) ?? [];
    return applyFollowActions(
      storedRaces.map(myRace => claimChanges.reduce(applyClaimToRace, myRace)),
      followActions,
    ).sort(compareMyRaces);
  }, [query.data, followActions, claimChanges]);
  const featuredRace = selectFeaturedRace(
    myRaces,
    query.data?.[0]?.latestLiveRace,
  );

  const activeRaces = (featuredRace ? [featuredRace, ...myRaces] : myRaces)
    .map(({race}) => race)
    .filter(isRaceActive);
  useLiveRefetch(
    activeRaces.slice(0, MAX_ROOM_COUNT).map(race => race.id),
    listMyRacesInfiniteQueryKey(),
    applyRaceEvent,
  );
  useEffect(
    () => cancelOutdatedReminders(myRaces.map(({race}) => race)),
    [myRaces],
  );

  return {myRaces, featuredRace, query};
}
