import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {createPage, handleOperation} from './handler';
import {createRace} from './raceApi';

export interface NotificationRecords {
  notifications: Api.InboxNotification[];
}

export function createNotification(
  fields: Partial<Api.InboxNotification> = {},
): Api.InboxNotification {
  const race = createRace();
  return {
    id: createUuid(),
    kind: 'arrived',
    raceId: race.id,
    raceName: race.name,
    releaseAt: race.releaseAt,
    utcOffset: race.utcOffset,
    pigeonCount: 1,
    pigeonLabels: ['Silver Arrow'],
    bestRank: 4,
    isRead: false,
    createdAt: '2026-11-14T06:20:00.000Z',
    ...fields,
  };
}

export function createNotificationApi(): {
  records: NotificationRecords;
  handlers: HttpHandler[];
} {
  const records: NotificationRecords = {notifications: []};
  const handlers = [
    handleOperation<
      Api.ListMyNotificationsData,
      Api.ListMyNotificationsResponse
    >('get', '/me/notifications', ({query}) =>
      createPage(records.notifications, query),
    ),
    handleOperation<Api.MarkNotificationsReadData>(
      'put',
      '/me/notifications/read-marker',
      () => {
        records.notifications = records.notifications.map(notification => ({
          ...notification,
          isRead: true,
        }));
      },
    ),
    handleOperation<Api.SaveDeviceTokenData>(
      'put',
      '/me/device-token',
      () => undefined,
    ),
  ];
  return {records, handlers};
}
