import {isAfter, isBefore} from 'date-fns';
import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';
import {computeDistanceM} from '../geometry/greatCircle.js';
import {MIN_RACE_DISTANCE_M, type RaceInput} from './schemas.js';
import {assertDatabaseTimeZone, getDefaultTimeZone} from './timeZones.js';

export interface RaceFields extends RaceInput {
  timeZone: string;
  distanceM: number;
}

function assertScheduleOrder({
  basketingAt,
  releaseAt,
  closingAt,
}: RaceInput): void {
  if (basketingAt && !isBefore(basketingAt, releaseAt)) {
    throw createFieldError({
      field: 'basketingAt',
      code: 'basketingAfterRelease',
      detail: `basketingAt must be before releaseAt ${releaseAt}, received ${basketingAt}`,
    });
  }
  if (closingAt && !isAfter(closingAt, releaseAt)) {
    throw createFieldError({
      field: 'closingAt',
      code: 'closingBeforeRelease',
      detail: `closingAt must be after releaseAt ${releaseAt}, received ${closingAt}`,
    });
  }
}

/** Checks the rules that span several fields of `input` and adds the derived fields. */
export async function resolveRaceFields(
  database: Database,
  input: RaceInput,
): Promise<RaceFields> {
  const haversineDistanceM = computeDistanceM(
    {lat: input.releaseLat, lng: input.releaseLng},
    {lat: input.endLat, lng: input.endLng},
  );
  if (haversineDistanceM < MIN_RACE_DISTANCE_M) {
    throw createFieldError({
      field: 'endLat',
      code: 'raceTooShort',
      detail: `the release and end points must be at least ${MIN_RACE_DISTANCE_M} m apart, received ${haversineDistanceM} m`,
    });
  }
  assertScheduleOrder(input);
  const timeZone =
    input.timeZone ?? getDefaultTimeZone(input.endLat, input.endLng);
  await assertDatabaseTimeZone(database, timeZone);
  return {
    ...input,
    timeZone,
    distanceM: input.officialDistanceM ?? haversineDistanceM,
  };
}
