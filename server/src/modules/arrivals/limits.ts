import {millisecondsInDay} from 'date-fns/constants';

export const MAX_RANK = 1_000_000;
export const MAX_FLIGHT_DAY_COUNT = 14;
export const MAX_PLAUSIBLE_SPEED_MPM = 3000;
export const MAX_DISTANCE_RATIO = 3;

export function findArrivalError(
  arrivalMs: number,
  releaseMs: number,
): 'arrivalBeforeRelease' | 'arrivalOutOfRange' | undefined {
  if (arrivalMs <= releaseMs) {
    return 'arrivalBeforeRelease';
  }
  return arrivalMs - releaseMs > MAX_FLIGHT_DAY_COUNT * millisecondsInDay
    ? 'arrivalOutOfRange'
    : undefined;
}

export function isPlausibleDistance(
  loftDistanceM: number,
  raceDistanceM: number,
): boolean {
  return (
    loftDistanceM >= raceDistanceM / MAX_DISTANCE_RATIO &&
    loftDistanceM <= raceDistanceM * MAX_DISTANCE_RATIO
  );
}
