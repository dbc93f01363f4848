import type {Race, ResultAddedEvent} from './api/generated';

export function isRaceActive({status}: Pick<Race, 'status'>): boolean {
  return status === 'live' || status === 'upcoming';
}

export function isRaceReleased({status}: Pick<Race, 'status'>): boolean {
  return status === 'live' || status === 'finished';
}

export function isAwaitingFirstArrival(race: Race): boolean {
  return isRaceActive(race) && race.arrivalCount === 0;
}

/** Returns whether the results changed between the cached `race` and `event`, so that only a refetch can update it. */
export function hasVersionGap(race: Race, event: ResultAddedEvent): boolean {
  return (
    race.id === event.raceId && race.resultsVersion < event.resultsVersion - 1
  );
}

/** Counts the arrival when `event` is the next version of `race`, and otherwise returns `race` unchanged. */
export function applyArrivalToRace(
  race: Race,
  {raceId, resultsVersion, entry: {arrivalAt}}: ResultAddedEvent,
): Race {
  if (race.id !== raceId || race.resultsVersion !== resultsVersion - 1) {
    return race;
  }
  const {arrivalCount, firstArrivalAt} = race;
  return {
    ...race,
    resultsVersion,
    arrivalCount: arrivalCount + 1,
    firstArrivalAt:
      firstArrivalAt && firstArrivalAt < arrivalAt ? firstArrivalAt : arrivalAt,
  };
}
