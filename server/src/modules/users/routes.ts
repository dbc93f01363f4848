import {defineRoute} from '../../http/route.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {getUser, updateProfile} from './queries.js';
import {profileUpdateSchema, userSchema} from './schemas.js';

const getMeRoute = defineRoute({
  method: 'get',
  path: '/me',
  operationId: 'getMe',
  summary: "Get the caller's account",
  access: 'account',
  response: userSchema,
  handler: ({caller}, {database}) => getUser(database, caller.id),
});

const updateMeRoute = defineRoute({
  method: 'patch',
  path: '/me',
  operationId: 'updateMe',
  summary: "Update the caller's profile",
  access: 'user',
  body: profileUpdateSchema,
  response: userSchema,
  async handler({caller, body}, {database}) {
    await assertOwnUploads(database, caller.id, 'avatarUrl', [body.avatarUrl]);
    return updateProfile(database, caller.id, body);
  },
});

export const userRoutes = [getMeRoute, updateMeRoute];
