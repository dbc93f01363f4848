import {runTransaction} from '../../database/transaction.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {getVisibleRace} from '../races/queries.js';
import {limitRaceConnections} from '../races/raceTransaction.js';
import {claimRaceResults, claimResult, releaseClaim} from './queries.js';

const claimResultRoute = defineRoute({
  method: 'put',
  path: '/results/:id/claim',
  operationId: 'claimResult',
  summary: "Claim a result of one of the caller's pigeons, and follow its race",
  access: 'user',
  params: idParamsSchema,
  problems: {
    403: "The ring is not one of the caller's pigeons, or the account is suspended.",
    404: 'The result does not exist.',
    409: 'Another user has claimed the result.',
  },
  handler: ({caller, params}, {database}) =>
    runTransaction(database, transaction =>
      claimResult(transaction, caller.id, params.id),
    ),
});

const claimRaceResultsRoute = defineRoute({
  method: 'put',
  path: '/me/races/:id/claims',
  operationId: 'claimRaceResults',
  summary: "Claim every unclaimed result of the caller's pigeons in a race",
  access: 'user',
  params: idParamsSchema,
  problems: {404: 'The race does not exist or is a draft.'},
  async handler({caller, params}, {database}) {
    const race = await getVisibleRace(database, params.id);
    await limitRaceConnections(race.id, () =>
      runTransaction(database, transaction =>
        claimRaceResults(transaction, caller.id, race.id),
      ),
    );
  },
});

const releaseClaimRoute = defineRoute({
  method: 'delete',
  path: '/results/:id/claim',
  operationId: 'releaseClaim',
  summary: "Release a claim, as its user or as the race's organizer",
  access: 'user',
  params: idParamsSchema,
  problems: {
    403: "The caller is neither the claim's user nor the race's organizer, or is suspended.",
  },
  handler: ({caller, params}, {database}) =>
    releaseClaim(database, caller, params.id),
});

export const claimRoutes = [
  claimResultRoute,
  claimRaceResultsRoute,
  releaseClaimRoute,
];
