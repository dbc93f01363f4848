import {z} from 'zod';
import {ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {updateOwnOrganizer, upsertApplication} from './profile.js';
import {
  findOwnOrganizer,
  getPublicOrganizer,
  listOrganizers,
  listProvinceCounts,
} from './queries.js';
import {
  directoryPageSchema,
  directoryQuerySchema,
  organizerInputSchema,
  organizerSchema,
  ownOrganizerSchema,
  provinceCountSchema,
} from './schemas.js';

const listOrganizersRoute = defineRoute({
  method: 'get',
  path: '/organizers',
  operationId: 'listOrganizers',
  summary: 'List approved organizers by follower count',
  access: 'optional',
  query: directoryQuerySchema,
  response: directoryPageSchema,
  handler: ({caller, query}, {database}) =>
    listOrganizers(database, caller?.id, query),
});

const listOrganizerProvincesRoute = defineRoute({
  method: 'get',
  path: '/organizer-provinces',
  operationId: 'listOrganizerProvinces',
  summary: 'List the provinces that have an approved organizer',
  access: 'public',
  response: z.object({items: z.array(provinceCountSchema)}),
  handler: async (_input, {database}) => ({
    items: await listProvinceCounts(database),
  }),
});

const getOrganizerRoute = defineRoute({
  method: 'get',
  path: '/organizers/:id',
  operationId: 'getOrganizer',
  summary: 'Get an organizer',
  access: 'optional',
  params: idParamsSchema,
  response: organizerSchema,
  problems: {404: 'The organizer does not exist or was never approved.'},
  handler: ({caller, params}, {database}) =>
    getPublicOrganizer(database, caller?.id, params.id),
});

const getMyOrganizerRoute = defineRoute({
  method: 'get',
  path: '/me/organizer',
  operationId: 'getMyOrganizer',
  summary:
    "Get the caller's organizer in any status, or null before they apply",
  access: 'user',
  response: z.object({organizer: ownOrganizerSchema.nullable()}),
  handler: async ({caller}, {database}) => ({
    organizer: (await findOwnOrganizer(database, caller.id)) ?? null,
  }),
});

const saveOrganizerApplicationRoute = defineRoute({
  method: 'put',
  path: '/me/organizer-application',
  operationId: 'saveOrganizerApplication',
  summary:
    'Apply to become an organizer, or replace a pending or rejected application',
  access: 'user',
  body: organizerInputSchema,
  response: ownOrganizerSchema,
  problems: {
    409: 'The caller is an administrator, or their organizer is approved or suspended.',
  },
  async handler({caller, body}, {database}) {
    if (caller.role === 'admin') {
      throw new ProblemError(
        409,
        'adminCannotApply',
        `user ${caller.id} has the admin role, and a user has only one role`,
      );
    }
    await assertOwnUploads(database, caller.id, 'logoUrl', [body.logoUrl]);
    return upsertApplication(database, caller.id, body);
  },
});

const updateMyOrganizerRoute = defineRoute({
  method: 'put',
  path: '/me/organizer',
  operationId: 'updateMyOrganizer',
  summary: "Replace the profile of the caller's organizer",
  access: 'organizer',
  body: organizerInputSchema,
  response: ownOrganizerSchema,
  async handler({caller, body}, {database}) {
    await assertOwnUploads(database, caller.id, 'logoUrl', [body.logoUrl]);
    return updateOwnOrganizer(database, caller.id, body);
  },
});

export const organizerRoutes = [
  listOrganizersRoute,
  listOrganizerProvincesRoute,
  getOrganizerRoute,
  getMyOrganizerRoute,
  saveOrganizerApplicationRoute,
  updateMyOrganizerRoute,
];
