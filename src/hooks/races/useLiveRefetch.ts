import type {QueryKey} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {getPlatform} from '../../platform/appPlatform';
import {queryClient} from '../../services/queryClient';
import {
  addRealtimeListener,
  joinRaceRoom,
  type RealtimeEvent,
} from '../../services/socket';
import {scheduleRefetch} from '../../services/throttledRefetch';

/**
 * Joins the rooms of `raceIds` and refetches `queryKey`, at most once a second, after an event of one of
 * those races, a reconnection or a return to the foreground.
 * `applyEvent` can update the cache itself, and returns true when the event needs no refetch.
 */
export function useLiveRefetch(
  raceIds: string[],
  queryKey: QueryKey,
  applyEvent?: (event: RealtimeEvent) => boolean,
): void {
  const handleEvent = useEffectEvent((event: RealtimeEvent) => {
    if (
      'raceId' in event &&
      raceIds.includes(event.raceId) &&
      !applyEvent?.(event)
    ) {
      scheduleRefetch(queryKey);
    }
  });
  const handleAppState = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      scheduleRefetch(queryKey);
    }
  });
  // Another screen can stay in a room, so the next mount gets no `raceJoined` for the events that it has missed.
  const markStale = useEffectEvent(() =>
    queryClient.invalidateQueries({queryKey, refetchType: 'none'}),
  );
  useEffect(() => () => void markStale(), []);
  useEffect(() => addRealtimeListener(event => handleEvent(event)), []);
  useEffect(
    () =>
      getPlatform().appState.subscribe(isForeground =>
        handleAppState(isForeground),
      ),
    [],
  );

  // A string compares by value, so a new array of the same ids does not rejoin the rooms.
  const serializedRaceIds = [...raceIds].sort().join();
  useEffect(() => {
    const leaveFunctions = serializedRaceIds
      .split(',')
      .filter(Boolean)
      .map(joinRaceRoom);
    return () => leaveFunctions.forEach(leaveRoom => leaveRoom());
  }, [serializedRaceIds]);
}
