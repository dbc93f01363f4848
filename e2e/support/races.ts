import {randomUUID} from 'node:crypto';
import type {
  Race,
  RaceInput,
  RaceStatus,
} from '../../src/services/api/generated';
import type {TestSession} from './api';

/** Creates a 500 km draft with a unique name, released on 2025-11-15 at 06:00 in Asia/Shanghai. */
async function createDraftRace(
  organizer: TestSession,
  fields: Partial<RaceInput> = {},
): Promise<Race> {
  const response = await organizer.api.post('/races', {
    data: {
      name: `Hebi Open ${randomUUID().slice(0, 6)}`,
      releaseSiteName: 'Hebi',
      releaseLat: 35.75,
      releaseLng: 114.3,
      endLat: 39.8,
      endLng: 116.8,
      releaseAt: '2025-11-15T06:00:00+08:00',
      officialDistanceM: 500_000,
      ...fields,
    },
  });
  return response.json();
}

export async function setRaceStatus(
  organizer: TestSession,
  raceId: string,
  status: RaceStatus,
): Promise<Race> {
  const response = await organizer.api.put(`/races/${raceId}/status`, {
    data: {status},
  });
  return response.json();
}

/** Publishes a race from `createDraftRace`. It is live unless `fields.releaseAt` is in the future. */
export async function createPublishedRace(
  organizer: TestSession,
  fields: Partial<RaceInput> = {},
): Promise<Race> {
  const draft = await createDraftRace(organizer, fields);
  return setRaceStatus(organizer, draft.id, 'upcoming');
}

/** Imports `csvText` as the race's results or as its basketing list. */
export async function importCsv(
  organizer: TestSession,
  raceId: string,
  target: 'results' | 'entries',
  csvText: string,
) {
  await organizer.api.post(`/races/${raceId}/${target}/import`, {
    multipart: {
      file: {
        name: `${target}.csv`,
        mimeType: 'text/csv',
        buffer: Buffer.from(csvText),
      },
    },
  });
}
