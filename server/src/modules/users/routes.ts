import {z} from 'zod';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {getUserRoom} from '../../realtime/rooms.js';
import {assertPermittedText} from '../moderation/prohibitedTerms.js';
import {publishNotifications} from '../notifications/createNotifications.js';
import {emitRaceStatus} from '../races/raceChanges.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {deleteAccount} from './accountDeletion.js';
import {renderDeletionPage} from './deletionPage.js';
import {updateProfile} from './profile.js';
import {getPublicProfile, getUser} from './queries.js';
import {
  profileUpdateSchema,
  publicProfileSchema,
  userSchema,
} from './schemas.js';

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
  async handler({caller, body}, {database, imageStorage}) {
    await assertOwnUploads(database, caller.id, 'avatarUrl', [body.avatarUrl]);
    await assertPermittedText(database, 'displayName', body.displayName ?? '');
    return updateProfile(database, imageStorage, caller.id, body);
  },
});

const deleteMeRoute = defineRoute({
  method: 'delete',
  path: '/me',
  operationId: 'deleteMe',
  summary: "Delete the caller's account with its data and photos",
  access: 'account',
  async handler({caller}, {database, imageStorage, realtime}) {
    const {closedRaces, recipientIds} = await deleteAccount(
      database,
      imageStorage,
      caller.id,
    );
    realtime.in(getUserRoom(caller.id)).disconnectSockets();
    closedRaces.forEach(race => emitRaceStatus(realtime, race));
    publishNotifications(realtime, recipientIds);
  },
});

const getUserProfileRoute = defineRoute({
  method: 'get',
  path: '/users/:id',
  operationId: 'getUserProfile',
  summary: "Get a user's public profile",
  access: 'public',
  params: idParamsSchema,
  response: publicProfileSchema,
  problems: {404: 'The user does not exist.'},
  handler: ({params}, {database}) => getPublicProfile(database, params.id),
});

const getDeletionPageRoute = defineRoute({
  method: 'get',
  path: '/account-deletion',
  operationId: 'getDeletionPage',
  summary: 'Get the web page on account deletion that a store listing links to',
  access: 'public',
  contentType: 'text/html',
  response: z.string(),
  handler({response}, {operatorContact}) {
    // The API's policy would block the page's style element.
    response.setHeader(
      'Content-Security-Policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    );
    return renderDeletionPage(operatorContact);
  },
});

export const userRoutes = [
  getMeRoute,
  updateMeRoute,
  deleteMeRoute,
  getUserProfileRoute,
  getDeletionPageRoute,
];
