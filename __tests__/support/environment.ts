import {setupServer} from 'msw/node';
import {createUser} from '../../dev/api/accountApi';
import {createFakeApi, type FakeApi} from '../../dev/api/fakeApi';
import {FAKE_API_URL} from '../../dev/api/handler';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import type {User} from '../../src/services/api/generated';
import {queryClient} from '../../src/services/queryClient';

/** `api`, `platform` and `requestLog` are new for each test. `apiServer.use` overrides one route. */
export const apiServer = setupServer();
export let api: FakeApi;
export let platform: FakePlatform;
/** Entries such as "GET /races?status=live", oldest first. */
export let requestLog: string[];

beforeAll(() => {
  apiServer.listen({onUnhandledRequest: 'error'});
  apiServer.events.on('request:start', ({request}) => {
    requestLog.push(
      `${request.method} ${request.url.slice(FAKE_API_URL.length)}`,
    );
  });
});

beforeEach(() => {
  api = createFakeApi();
  platform = createFakePlatform({apiUrl: FAKE_API_URL});
  requestLog = [];
  apiServer.resetHandlers(...Object.values(api).flatMap(area => area.handlers));
  queryClient.clear();
});

afterAll(() => apiServer.close());

/** Stores a session on the fake phone, as an earlier sign-in would have. */
export async function storeSession(fields: Partial<User> = {}) {
  const user = createUser(fields);
  api.account.records.user = user;
  await platform.tokenStorage.writeToken(`token-${user.id}`);
  await platform.keyValueStorage.setItem(
    'session',
    JSON.stringify({version: 1, state: {user}}),
  );
}

export function setClock(isoTime: string) {
  platform.device.setState({clockOffsetMs: Date.parse(isoTime) - Date.now()});
}

export function createPickedFile(fields = {}) {
  return {
    uri: 'data:image/jpeg;base64,AAAA',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 3,
    ...fields,
  };
}

/** Completes the pending write of the query cache, whose throttle reads both the timers and Date.now. */
export async function flushQueryCache() {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await jest.advanceTimersByTimeAsync(2000);
  dateSpy.mockReturnValue(Date.now() + 1000);
  await jest.advanceTimersByTimeAsync(2000);
  dateSpy.mockRestore();
}
