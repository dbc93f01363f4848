import {isAfter, isFuture} from 'date-fns';
import type {Database} from '../../database/pool.js';
import {createFieldError, ProblemError} from '../../http/problem.js';
import type {Race, RaceStatus} from './schemas.js';
import {delayRelease, deleteRace, updateRaceStatus} from './writeQueries.js';

/** The transitions that an organizer can request. Only the release time makes a race live. */
const NEXT_STATUSES: Record<RaceStatus, RaceStatus[]> = {
  draft: ['upcoming'],
  upcoming: ['cancelled'],
  live: ['finished', 'cancelled'],
  finished: [],
  cancelled: [],
};

/** Throws a 409 problem unless the race has one of `allowedStatuses`. */
export function assertRaceStatus(
  race: Race,
  allowedStatuses: RaceStatus[],
): void {
  if (!allowedStatuses.includes(race.status)) {
    throw new ProblemError(
      409,
      'raceStatusConflict',
      `race ${race.id} must have status ${allowedStatuses.join(' or ')}, but has ${race.status}`,
    );
  }
}

/** Returns the status of a published race that is neither finished nor cancelled. */
export function getScheduledStatus(releaseAt: string): RaceStatus {
  return isFuture(releaseAt) ? 'upcoming' : 'live';
}

/** Requesting the current status changes nothing, so a request can be repeated. */
export async function transitionRace(
  transaction: Database,
  race: Race,
  status: RaceStatus,
): Promise<Race> {
  if (status === race.status) {
    return race;
  }
  if (!NEXT_STATUSES[race.status].includes(status)) {
    throw new ProblemError(
      409,
      'raceStatusConflict',
      `status cannot change from ${race.status} to ${status}`,
    );
  }
  return updateRaceStatus(
    transaction,
    race,
    status === 'upcoming' ? getScheduledStatus(race.releaseAt) : status,
  );
}

export async function postponeRace(
  transaction: Database,
  race: Race,
  releaseAt: string,
): Promise<Race> {
  assertRaceStatus(race, ['upcoming', 'live']);
  if (race.arrivalCount > 0) {
    throw new ProblemError(
      409,
      'raceHasResults',
      `race ${race.id} has ${race.arrivalCount} results and cannot be postponed`,
    );
  }
  if (!isAfter(releaseAt, race.releaseAt) || !isFuture(releaseAt)) {
    throw createFieldError({
      field: 'releaseAt',
      code: 'releaseNotLater',
      detail: `releaseAt must be in the future and after ${race.releaseAt}, received ${releaseAt}`,
    });
  }
  return delayRelease(transaction, race.id, releaseAt);
}

export async function deleteDraft(
  transaction: Database,
  race: Race,
): Promise<void> {
  assertRaceStatus(race, ['draft']);
  await deleteRace(transaction, race.id);
}
