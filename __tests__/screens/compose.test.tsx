import {screen, waitFor} from '@testing-library/react-native';
import {http, HttpResponse} from 'msw';
import {OTHER_FANCIER} from '../../dev/api/feedApi';
import {
  createProblemResponse,
  FAKE_API_URL,
  handleOperation,
} from '../../dev/api/handler';
import {createOrganizer} from '../../dev/api/organizerApi';
import {createPigeon} from '../../dev/api/pigeonApi';
import {createFakeFileStorage} from '../../dev/fakes/fakeStorage';
import {
  api,
  apiServer,
  createPickedFile,
  platform,
  storeSession,
} from '../support/environment';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../support/renderApp';

let storedFiles: Map<string, string>;

beforeEach(async () => {
  storedFiles = new Map();
  platform.fileStorage = createFakeFileStorage(storedFiles);
  await storeSession();
});

async function addPhoto() {
  platform.pickers.setNextSelection([createPickedFile()]);
  await pressControl('Add photos');
  await screen.findByRole('button', {name: 'Remove photo 1'});
}

async function writePostWithPhoto(text: string) {
  await fillField('Text', text);
  await addPhoto();
}

it('refuses a post with neither text nor a photo', async () => {
  await renderApp('compose');

  await pressControl('Post');

  expect(
    await screen.findByText('Write something or add a photo.'),
  ).toBeOnTheScreen();
});

it("removes an empty post's error when a photo is added", async () => {
  await renderApp('compose');
  await pressControl('Post');
  await screen.findByText('Write something or add a photo.');

  await addPhoto();

  expect(
    screen.queryByText('Write something or add a photo.'),
  ).not.toBeOnTheScreen();
});

it('counts the text in code points', async () => {
  await renderApp('compose');

  await fillField('Text', '归巢🕊');

  expect(screen.getByText('3 / 1000')).toBeOnTheScreen();
});

it('refuses a photo over 10 MB', async () => {
  await renderApp('compose');
  platform.pickers.setNextSelection([
    createPickedFile({sizeBytes: 10 * 1024 * 1024 + 1}),
  ]);

  await pressControl('Add photos');

  expect(
    await screen.findByText('Each photo can be up to 10 MB.'),
  ).toBeOnTheScreen();
});

it('publishes the text and photo of a draft after a restart', async () => {
  await renderApp('compose');
  await writePostWithPhoto('Half written');

  await restartApp('compose');
  await pressControl('Post');

  await waitFor(() =>
    expect(api.feed.records.posts).toMatchObject([
      {text: 'Half written', photoUrls: [expect.any(String)]},
    ]),
  );
});

it('starts empty after the draft is published', async () => {
  await renderApp('compose');
  await writePostWithPhoto('Finished');
  await pressControl('Post');
  await screen.findByRole('button', {name: 'Like, 0 likes'});

  await pressControl('New post');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

it("does not show one account's draft to another", async () => {
  await renderApp('compose');
  await fillField('Text', 'Half written');

  await storeSession({id: OTHER_FANCIER.id});
  await restartApp('compose');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

it("deletes a discarded draft's photo file", async () => {
  await renderApp('compose');
  await writePostWithPhoto('Half written');

  await pressControl('Discard draft');
  await pressControl('Discard');

  await waitFor(() => expect(storedFiles.size).toBe(0));
});

it('publishes the text and pigeon that a result proposes', async () => {
  const pigeon = createPigeon({name: 'Silver Arrow'});
  api.pigeons.records.pigeons = [pigeon];
  await renderApp(`compose?pigeonId=${pigeon.id}&text=Fourth`);
  await screen.findByText('Silver Arrow');

  await pressControl('Post');

  await waitFor(() =>
    expect(api.feed.records.posts).toMatchObject([
      {text: 'Fourth', pigeonId: pigeon.id},
    ]),
  );
});

it("publishes an organizer's post in its name", async () => {
  const organizer = createOrganizer();
  api.organizers.records.organizers = [organizer];
  await storeSession({
    role: 'organizer',
    organizerId: organizer.id,
    organizerStatus: 'approved',
  });
  await renderApp('compose');
  await fillField('Text', 'Basketing opens at two');

  await pressControl('Post');

  await waitFor(() =>
    expect(api.feed.records.posts).toMatchObject([{organizerId: organizer.id}]),
  );
});

it('publishes a refused post with its photo after an edit', async () => {
  await renderApp('compose');
  apiServer.use(
    http.put(
      `${FAKE_API_URL}/posts/:id`,
      () => createProblemResponse(422, 'prohibitedText', 'text'),
      {once: true},
    ),
  );
  await writePostWithPhoto('Rude words');
  await pressControl('Post');

  await pressControl('Not saved');
  await pressControl('Edit');
  await fillField('Text', 'Kind words');
  await pressControl('Post');

  await waitFor(() =>
    expect(api.feed.records.posts).toMatchObject([
      {text: 'Kind words', photoUrls: [expect.any(String)]},
    ]),
  );
});

describe('a queued post and a draft', () => {
  async function readUnsentTexts() {
    const storedValues = await Promise.all(
      ['actionQueue', 'postDrafts'].map(platform.keyValueStorage.getItem),
    );
    return storedValues.join().match(/(Queued|Draft) text/g) ?? [];
  }

  beforeEach(async () => {
    await setDeviceState({isOnline: false});
    await renderApp('compose');
    await writePostWithPhoto('Queued text');
    await pressControl('Post');
    await pressControl('New post');
    await writePostWithPhoto('Draft text');
    apiServer.use(
      handleOperation('post', '/uploads', () =>
        createProblemResponse(503, 'serviceUnavailable'),
      ),
    );
    await restartApp('me/delete');
    await setDeviceState({isOnline: true});
    await pressControl('Delete my account');
  });

  it('are deleted with the account', async () => {
    await pressControl('Delete for good');
    await screen.findByText('Your account has been deleted.');

    expect(await readUnsentTexts()).toEqual([]);
    expect(storedFiles.size).toBe(0);
  });

  it('are kept when deleting the account fails', async () => {
    apiServer.use(handleOperation('delete', '/me', () => HttpResponse.error()));

    await pressControl('Delete for good');
    await screen.findByRole('alert');

    expect(await readUnsentTexts()).toEqual(['Queued text', 'Draft text']);
    expect(storedFiles.size).toBe(2);
  });
});
