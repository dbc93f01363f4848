import {createFieldError} from '../../http/problem.js';
import {listRingKeys} from '../rings/compareByRing.js';
import {
  findArrivalError,
  isPlausibleDistance,
  MAX_DISTANCE_RATIO,
  MAX_FLIGHT_DAY_COUNT,
} from './limits.js';
import type {ResultRow} from './resultRows.js';
import type {ResultInput} from './schemas.js';
import type {ComputeFlight, RaceTiming} from './speed.js';

/** Throws a 422 problem whose field name starts with `fieldPrefix`. */
export function assertPossibleFlight(
  race: RaceTiming,
  {arrivalAt, distanceM}: Pick<ResultInput, 'arrivalAt' | 'distanceM'>,
  fieldPrefix = '',
): void {
  const code = findArrivalError(
    Date.parse(arrivalAt),
    Date.parse(race.releaseAt),
  );
  if (code) {
    throw createFieldError({
      field: `${fieldPrefix}arrivalAt`,
      code,
      detail: `arrivalAt must be within ${MAX_FLIGHT_DAY_COUNT} days after releaseAt ${race.releaseAt}, received ${arrivalAt}`,
    });
  }
  if (distanceM && !isPlausibleDistance(distanceM, race.distanceM)) {
    throw createFieldError({
      field: `${fieldPrefix}distanceM`,
      code: 'implausibleDistance',
      detail: `distanceM must be within a factor of ${MAX_DISTANCE_RATIO} of ${race.distanceM}, received ${distanceM}`,
    });
  }
}

export function assertDistinctRings(rows: ResultInput[]): void {
  const ringKeys = listRingKeys(rows);
  for (const [index, ringKey] of ringKeys.entries()) {
    if (ringKeys.indexOf(ringKey) < index) {
      throw createFieldError({
        field: `rows.${index}.ringNumber`,
        code: 'ringHasResult',
        detail: `rows.${index}.ringNumber repeats rows.${ringKeys.indexOf(ringKey)}.ringNumber`,
      });
    }
  }
}

/** A published speed stays until the arrival or the distance changes, so correcting a name never alters it. */
export function createResultRow(
  input: ResultInput,
  storedRow: ResultRow | undefined,
  computeFlight: ComputeFlight,
): ResultRow {
  const arrivalMs = Date.parse(input.arrivalAt);
  const distanceM = input.distanceM ?? null;
  const isSpeedPublished =
    storedRow?.isSpeedPublished === true &&
    storedRow.arrivalMs === arrivalMs &&
    storedRow.distanceM === distanceM;
  return {
    ringNumber: input.ringNumber,
    ownerName: input.ownerName,
    rank: input.rank ?? null,
    arrivalMs,
    distanceM,
    speedMpm: isSpeedPublished
      ? storedRow.speedMpm
      : computeFlight(arrivalMs, distanceM).speedMpm,
    isSpeedPublished,
  };
}
