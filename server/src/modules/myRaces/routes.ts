import {pageQuerySchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {countUnreadNotifications} from '../notifications/queries.js';
import {getVisibleRace, listRaces} from '../races/queries.js';
import {getMyRaceDetail, listMyRaces} from './queries.js';
import {myRaceDetailSchema, myRacePageSchema} from './schemas.js';

const listMyRacesRoute = defineRoute({
  method: 'get',
  path: '/me/races',
  operationId: 'listMyRaces',
  summary: 'List the followed races: live, then upcoming, then earlier',
  access: 'user',
  query: pageQuerySchema,
  response: myRacePageSchema,
  async handler({caller, query}, {database}) {
    const page = await listMyRaces(database, caller.id, query);
    const liveRaces = await listRaces(database, null, {
      status: 'live',
      limit: 1,
    });
    return {
      ...page,
      unreadNotificationCount: await countUnreadNotifications(
        database,
        caller.id,
      ),
      latestLiveRace: liveRaces.items[0] ?? null,
    };
  },
});

const getMyRaceRoute = defineRoute({
  method: 'get',
  path: '/me/races/:id',
  operationId: 'getMyRace',
  summary: "Get the caller's pigeons in a race, followed or not",
  access: 'user',
  params: idParamsSchema,
  response: myRaceDetailSchema,
  problems: {404: "The race does not exist or is another organizer's draft."},
  async handler({caller, params}, {database}) {
    const race = await getVisibleRace(database, params.id, caller.organizerId);
    return getMyRaceDetail(database, caller.id, race.id);
  },
});

export const myRaceRoutes = [listMyRacesRoute, getMyRaceRoute];
