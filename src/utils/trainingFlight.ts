import {millisecondsInMinute} from 'date-fns/constants';

/** Returns null without an arrival after the release. The server computes the same value when it stores a release. */
export function computeTrainingSpeedMpm(
  distanceM: number,
  releasedAt: string,
  firstArrivalAt: string | null,
): number | null {
  const flightTimeMs =
    firstArrivalAt === null
      ? 0
      : Date.parse(firstArrivalAt) - Date.parse(releasedAt);
  return flightTimeMs > 0
    ? distanceM / (flightTimeMs / millisecondsInMinute)
    : null;
}
