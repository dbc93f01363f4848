import {screen, waitFor} from '@testing-library/react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createNewsItem} from '../../dev/api/organizerApi';
import {
  api,
  apiServer,
  createPickedFile,
  platform,
  requestLog,
} from '../support/environment';
import {storeOrganizerSession} from '../support/organizerSession';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../support/renderApp';

async function openEditor(query = '') {
  await storeOrganizerSession();
  await renderApp(`console/news/edit${query}`);
}

it('stops showing a cached article that the server has removed', async () => {
  const item = createNewsItem({body: 'Five races.'});
  api.organizers.records.news = [item];
  await renderApp(`news/${item.id}`);
  await screen.findByText('Five races.');
  api.organizers.records.news = [];

  await restartApp(`news/${item.id}`);

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('disables publishing offline', async () => {
  await openEditor();

  await setDeviceState({isOnline: false});

  expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
});

it('returns from the preview to a field that is missing', async () => {
  await openEditor();
  await fillField('Title', 'Spring program');
  await pressControl('Preview', 'tab');

  await pressControl('Publish');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('refuses a tenth image', async () => {
  await openEditor();
  platform.pickers.setNextSelection(Array(10).fill(createPickedFile()));

  await pressControl('Add photos');

  await screen.findByText('An article can have up to 9 photos.');
  expect(screen.getByText('Photos (9 of 9)')).toBeOnTheScreen();
});

it('does not upload the cover again when a failed save is repeated', async () => {
  apiServer.use(
    handleOperation('put', '/news/{id}', () =>
      createProblemResponse(503, 'serviceUnavailable'),
    ),
  );
  await openEditor();
  await fillField('Title', 'Spring program');
  await fillField('Text', 'Six races.');
  platform.pickers.setNextSelection([createPickedFile()]);
  await pressControl('Add photo');
  await pressControl('Publish');
  await screen.findByText(/^Loftline is busy/);

  await pressControl('Publish');

  await waitFor(() =>
    expect(
      requestLog.filter(line => line.startsWith('PUT /news')),
    ).toHaveLength(2),
  );
  await screen.findByText(/^Loftline is busy/);
  expect(api.account.records.uploadUrls).toHaveLength(1);
});

it('asks before discarding the removal of an image', async () => {
  const item = createNewsItem({imageUrls: ['/uploads/trophy.jpg']});
  api.organizers.records.news = [item];
  await openEditor(`?newsId=${item.id}`);
  await pressControl('Remove photo 1');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('replaces the cached text in the editor with a newer version', async () => {
  const item = createNewsItem({body: 'Five races.'});
  api.organizers.records.news = [item];
  await openEditor(`?newsId=${item.id}`);
  await screen.findByDisplayValue('Five races.');
  api.organizers.records.news = [{...item, body: 'Six races.'}];

  await restartApp(`console/news/edit?newsId=${item.id}`);

  expect(await screen.findByDisplayValue('Six races.')).toBeOnTheScreen();
});
