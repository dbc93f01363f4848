import {millisecondsInDay} from 'date-fns/constants';
import type {MyTrainingRelease} from '../../hooks/trainingReleases/useTrainingReleases';

/** After this long, a missing arrival means that it was not recorded. */
const MAX_FLIGHT_TIME_MS = 2 * millisecondsInDay;

type FlightStatus = 'planned' | 'flying' | 'arrived' | 'unrecorded';

export function getFlightStatus(
  release: MyTrainingRelease,
  nowMs: number,
): FlightStatus {
  if (release.firstArrivalAt !== null) {
    return 'arrived';
  }
  const flightTimeMs = nowMs - Date.parse(release.releasedAt);
  if (flightTimeMs <= 0) {
    return 'planned';
  }
  return flightTimeMs < MAX_FLIGHT_TIME_MS ? 'flying' : 'unrecorded';
}
