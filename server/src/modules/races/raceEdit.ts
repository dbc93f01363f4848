import {isDeepStrictEqual} from 'node:util';
import {isEqual, isFuture} from 'date-fns';
import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';
import {findArrivalError, MAX_FLIGHT_DAY_COUNT} from '../arrivals/limits.js';
import {recomputeRaceResults} from '../arrivals/recomputeRaceResults.js';
import type {RaceTiming} from '../arrivals/speed.js';
import {assertRaceStatus, getScheduledStatus} from './lifecycle.js';
import {resolveRaceFields} from './raceFields.js';
import type {Race, RaceInput} from './schemas.js';
import {updateRace, updateRaceStatus} from './writeQueries.js';

function assertReleaseTime(race: Race, releaseAt: string): void {
  const {firstArrivalAt} = race;
  const arrivalError =
    firstArrivalAt &&
    findArrivalError(Date.parse(firstArrivalAt), Date.parse(releaseAt));
  if (arrivalError) {
    throw createFieldError({
      field: 'releaseAt',
      code:
        arrivalError === 'arrivalBeforeRelease'
          ? 'releaseAfterArrival'
          : 'releaseTooEarly',
      detail: `releaseAt must be within ${MAX_FLIGHT_DAY_COUNT} days before the first arrival at ${firstArrivalAt}, received ${releaseAt}`,
    });
  }
  if (race.status === 'finished' && isFuture(releaseAt)) {
    throw createFieldError({
      field: 'releaseAt',
      code: 'releaseInFuture',
      detail: `releaseAt of a finished race must be in the past, received ${releaseAt}`,
    });
  }
}

function getTiming({
  releaseAt,
  timeZone,
  neutralization,
  distanceM,
}: Race): RaceTiming {
  return {releaseAt, timeZone, neutralization, distanceM};
}

/** Replaces the race's fields. Until the first result, a published race's status follows its release time. */
export async function editRace(
  transaction: Database,
  previousRace: Race,
  input: RaceInput,
): Promise<Race> {
  assertRaceStatus(previousRace, ['draft', 'upcoming', 'live', 'finished']);
  if (!isEqual(input.releaseAt, previousRace.releaseAt)) {
    assertReleaseTime(previousRace, input.releaseAt);
  }
  const race = await updateRace(
    transaction,
    previousRace.id,
    await resolveRaceFields(transaction, input),
  );
  if (race.arrivalCount > 0) {
    return isDeepStrictEqual(getTiming(race), getTiming(previousRace))
      ? race
      : {
          ...race,
          resultsVersion: await recomputeRaceResults(transaction, race),
        };
  }
  return race.status === 'upcoming' || race.status === 'live'
    ? updateRaceStatus(transaction, race, getScheduledStatus(race.releaseAt))
    : race;
}
