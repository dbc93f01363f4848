import {HttpResponse} from 'msw';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {listStoredFileNames} from '../../src/services/photos';
import {
  enqueueAction,
  listActions,
} from '../../src/store/actionQueue/actionQueueStore';
import {replayActions} from '../../src/store/actionQueue/replayActions';
import {getUserId} from '../../src/store/sessionStore';
import {api, apiServer, platform, requestLog} from '../support/environment';
import {
  createSavePigeonAction,
  launchStores,
  signInUser,
} from '../support/queueHarness';

beforeEach(async () => {
  await launchStores();
  await signInUser('first');
});

afterEach(() => jest.clearAllTimers());

function overrideSave(id: string, createResponse: () => Response) {
  apiServer.use(handleOperation('put', `/me/pigeons/${id}`, createResponse));
}

it.each([
  ['no connection', () => HttpResponse.error()],
  ['a 429', () => createProblemResponse(429, 'rateLimited')],
  ['a 503', () => createProblemResponse(503, 'serviceUnavailable')],
  ["a proxy's 403 page", () => HttpResponse.html('Forbidden', {status: 403})],
])(
  'keeps an action and those after it waiting after %s',
  async (_name, createResponse) => {
    overrideSave('a', createResponse);
    await enqueueAction(createSavePigeonAction('a'));
    await enqueueAction(createSavePigeonAction('b'));

    await replayActions();

    expect(listActions().map(action => action.failure)).toEqual([
      undefined,
      undefined,
    ]);
  },
);

it('marks a refused action as failed and sends the next one', async () => {
  overrideSave('a', () => createProblemResponse(409, 'duplicatePigeon'));
  await enqueueAction(createSavePigeonAction('a'));
  await enqueueAction(createSavePigeonAction('b'));

  await replayActions();

  expect(listActions()).toMatchObject([
    {payload: {id: 'a'}, failure: {code: 'duplicatePigeon'}},
  ]);
});

it("marks an action as failed after a proxy's 413 page", async () => {
  overrideSave('a', () => HttpResponse.html('Too large', {status: 413}));
  await enqueueAction(createSavePigeonAction('a'));

  await replayActions();

  expect(listActions()).toMatchObject([{failure: {code: 'fileTooLarge'}}]);
});

it('keeps the action when a 401 signs the user out', async () => {
  overrideSave('a', () => createProblemResponse(401, 'unauthorized'));
  await enqueueAction(createSavePigeonAction('a'));

  await replayActions();

  expect({userId: getUserId(), actionCount: listActions().length}).toEqual({
    userId: undefined,
    actionCount: 1,
  });
});

it('sends an action once when two replays overlap', async () => {
  await enqueueAction(createSavePigeonAction('a'));

  await Promise.all([replayActions(), replayActions()]);

  expect(requestLog).toEqual(['PUT /me/pigeons/a']);
});

it('uploads a photo once when the request after it is retried', async () => {
  overrideSave('a', () => HttpResponse.error());
  await enqueueAction(createSavePigeonAction('a', 1));

  await replayActions();
  await replayActions();

  expect(api.account.records.uploadUrls).toHaveLength(1);
});

it('deletes the photo file of a sent action', async () => {
  await enqueueAction(createSavePigeonAction('a', 1));
  const [fileName] = listStoredFileNames(listActions()[0].photos);

  await replayActions();

  expect(await platform.fileStorage.hasFile(fileName)).toBe(false);
});

it('fails an action whose photo file is missing', async () => {
  await enqueueAction(createSavePigeonAction('a', 1));
  await platform.fileStorage.deleteFile(
    listStoredFileNames(listActions()[0].photos)[0],
  );

  await replayActions();

  expect(listActions()).toMatchObject([{failure: {code: 'photoMissing'}}]);
});

it('keeps the queue when the stored query cache is corrupt', async () => {
  // The persistence library logs the parse error.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await enqueueAction(createSavePigeonAction('a'));
  await platform.keyValueStorage.setItem('queryCache', '{"timestamp":');

  await launchStores();
  await replayActions();

  expect(requestLog).toEqual(['PUT /me/pigeons/a']);
});

it('sends an action that is stored in format version 1', async () => {
  await platform.keyValueStorage.setItem(
    'actionQueue',
    '{"version":1,"state":{"actions":[{"id":"1","userId":"first","createdAt":"2027-01-08T00:00:00.000Z","type":"saveLoft","payload":{"lat":39.5,"lng":116.25},"photos":[]}]}}',
  );

  await launchStores();
  await replayActions();

  expect(api.account.records.user).toMatchObject({
    loftLat: 39.5,
    loftLng: 116.25,
  });
});
