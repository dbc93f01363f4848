import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {createPage, handleOperation} from './handler';

export const FAKE_USER_ID = '00000000-0000-4000-8000-000000000001';

interface AccountRecords {
  user: Api.User;
  follows: Api.Follow[];
  uploadUrls: string[];
}

export function createUser(fields: Partial<Api.User> = {}): Api.User {
  return {
    id: FAKE_USER_ID,
    authSubject: 'li.wei@example.com',
    displayName: 'Li Wei',
    avatarUrl: null,
    loftLat: null,
    loftLng: null,
    role: 'fancier',
    organizerId: null,
    organizerStatus: null,
    createdAt: '2024-03-01T08:00:00.000Z',
    ...fields,
  };
}

export function createFollow(
  target: Pick<Api.Follow, 'targetType' | 'targetId'>,
): Api.Follow {
  return {
    id: createUuid(),
    userId: FAKE_USER_ID,
    createdAt: new Date().toISOString(),
    ...target,
  };
}

export function createAccountApi(): {
  records: AccountRecords;
  handlers: HttpHandler[];
} {
  const records: AccountRecords = {
    user: createUser(),
    follows: [],
    uploadUrls: [],
  };
  const handlers = [
    handleOperation<Api.RequestSignInCodeData>(
      'post',
      '/auth/request',
      () => undefined,
    ),
    handleOperation<Api.VerifySignInCodeData, Api.Session>(
      'post',
      '/auth/verify',
      () => ({token: `token-${records.user.id}`, user: records.user}),
    ),
    handleOperation<Api.RevokeSessionData>(
      'delete',
      '/auth/session',
      () => undefined,
    ),
    handleOperation<Api.GetMeData, Api.User>('get', '/me', () => records.user),
    handleOperation<Api.UpdateMeData, Api.User>('patch', '/me', ({body}) => {
      records.user = {...records.user, ...body};
      return records.user;
    }),
    handleOperation<Api.DeleteMeData>('delete', '/me', () => undefined),
    handleOperation<Api.UploadImageData, Api.UploadImageResponse>(
      'post',
      '/uploads',
      () => {
        const url = `/uploads/${createUuid()}.jpg`;
        records.uploadUrls.push(url);
        return {url};
      },
    ),
    handleOperation<Api.ListMyFollowsData, Api.ListMyFollowsResponse>(
      'get',
      '/me/follows',
      ({query}) => createPage(records.follows, query),
    ),
    handleOperation<Api.SaveFollowData, Api.Follow>(
      'put',
      '/me/follows/{targetType}/{targetId}',
      ({path}) => {
        const follow = createFollow(path);
        records.follows.push(follow);
        return follow;
      },
    ),
    handleOperation<Api.DeleteFollowData>(
      'delete',
      '/me/follows/{targetType}/{targetId}',
      ({path}) => {
        records.follows = records.follows.filter(
          follow => follow.targetId !== path.targetId,
        );
      },
    ),
  ];
  return {records, handlers};
}
