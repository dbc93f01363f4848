import {z} from 'zod';
import {raceStatusSchema} from '../modules/races/schemas.js';
import {resultEntrySchema} from '../modules/results/schemas.js';

/** Payloads of the events that the server emits, by OpenAPI component name. */
export const eventSchemas = {
  RaceStatusEvent: z.object({id: z.uuid(), status: raceStatusSchema}),
  ResultAddedEvent: z.object({
    raceId: z.uuid(),
    resultsVersion: z.int(),
    entry: resultEntrySchema,
  }),
  ResultsChangedEvent: z.object({raceId: z.uuid(), resultsVersion: z.int()}),
};

type EventListener<Name extends keyof typeof eventSchemas> = (
  event: z.infer<(typeof eventSchemas)[Name]>,
) => void;

export interface ServerEvents {
  'race:status': EventListener<'RaceStatusEvent'>;
  'result:added': EventListener<'ResultAddedEvent'>;
  'results:changed': EventListener<'ResultsChangedEvent'>;
  /** Has no payload, so one broadcast serves every recipient; each app then reads its own inbox. */
  'notifications:changed': () => void;
}

/** Arguments are unknown because a client can send anything. */
export interface ClientEvents {
  'race:join': (raceId: unknown, acknowledge: unknown) => void;
  'race:leave': (raceId: unknown, acknowledge: unknown) => void;
}
