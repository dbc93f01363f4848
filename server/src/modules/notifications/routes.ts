import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {
  listNotifications,
  markNotificationsRead,
  upsertDeviceToken,
} from './queries.js';
import {
  deviceTokenSchema,
  notificationSchema,
  readMarkerSchema,
} from './schemas.js';

const listMyNotificationsRoute = defineRoute({
  method: 'get',
  path: '/me/notifications',
  operationId: 'listMyNotifications',
  summary: "List the caller's notifications, newest first",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(notificationSchema),
  handler: ({caller, query}, {database}) =>
    listNotifications(database, caller.id, query),
});

const markNotificationsReadRoute = defineRoute({
  method: 'put',
  path: '/me/notifications/read-marker',
  operationId: 'markNotificationsRead',
  summary: "Mark the caller's notifications as read, up to a time",
  access: 'account',
  body: readMarkerSchema,
  handler: ({caller, body}, {database}) =>
    markNotificationsRead(database, caller.id, body.createdAt),
});

const saveDeviceTokenRoute = defineRoute({
  method: 'put',
  path: '/me/device-token',
  operationId: 'saveDeviceToken',
  summary: "Store the device token of the caller's session",
  access: 'account',
  body: deviceTokenSchema,
  handler: ({caller, body}, {database}) =>
    upsertDeviceToken(database, caller.sessionId, body.token),
});

export const notificationRoutes = [
  listMyNotificationsRoute,
  markNotificationsReadRoute,
  saveDeviceTokenRoute,
];
