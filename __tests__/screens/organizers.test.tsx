import {screen, waitFor} from '@testing-library/react-native';
import {createFollow} from '../../dev/api/accountApi';
import {createOrganizer} from '../../dev/api/organizerApi';
import {createRace, FAKE_ORGANIZER_ID} from '../../dev/api/raceApi';
import {
  api,
  createPickedFile,
  platform,
  requestLog,
  storeSession,
} from '../support/environment';
import {storeOrganizerSession} from '../support/organizerSession';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

const DETAIL_PATH = `organizers/${FAKE_ORGANIZER_ID}`;

async function openRejectedApplication() {
  await storeSession({
    organizerId: FAKE_ORGANIZER_ID,
    organizerStatus: 'rejected',
  });
  api.organizers.records.ownOrganizer = createOrganizer({
    status: 'rejected',
    statusReason: 'The address is incomplete.',
  });
  await renderApp('me/organizer-application');
}

it('requests the directory for every checked province', async () => {
  api.organizers.records.provinceCounts = [
    {province: 'Hebei', organizerCount: 2},
    {province: 'Limburg', organizerCount: 1},
  ];
  await renderApp('organizers');
  await pressControl('Provinces: All provinces');

  await pressControl(/Hebei/, 'checkbox');
  await pressControl(/Limburg/, 'checkbox');

  await waitFor(() =>
    expect(requestLog).toContainEqual(
      expect.stringContaining('province=Hebei&province=Limburg'),
    ),
  );
});

it('adds a queued follow to the follower count', async () => {
  await storeSession();
  api.organizers.records.organizers = [createOrganizer({followerCount: 999})];
  await renderApp(DETAIL_PATH);
  await screen.findByText('999');
  await setDeviceState({isOnline: false});

  await pressControl('Follow');

  expect(await screen.findByText('1,000')).toBeOnTheScreen();
});

it('subtracts a queued unfollow from the follower count', async () => {
  await storeSession();
  api.account.records.follows = [
    createFollow({targetType: 'organizer', targetId: FAKE_ORGANIZER_ID}),
  ];
  api.organizers.records.organizers = [
    createOrganizer({followerCount: 40, isFollowed: true}),
  ];
  await renderApp(DETAIL_PATH);
  await screen.findByRole('button', {name: 'Following'});
  await setDeviceState({isOnline: false});

  await pressControl('Following');

  expect(await screen.findByText('39')).toBeOnTheScreen();
});

it("shows the distance from the user's loft", async () => {
  await storeSession({loftLat: 39.68, loftLng: 116.4});

  await renderApp(DETAIL_PATH);

  expect(await screen.findByText('37 km from your loft')).toBeOnTheScreen();
});

it('shares an organizer as text with its link', async () => {
  await renderApp(DETAIL_PATH);

  await pressControl('Share');

  expect(platform.device.getState().sharedTexts).toEqual([
    `Jingyun One-Loft\nOne-loft · Tongzhou, Beijing\n18 Chaobai Road, Xiji\nloftline://${DETAIL_PATH}`,
  ]);
});

it("lists a suspended organizer's races without a Follow button", async () => {
  api.organizers.records.organizers = [createOrganizer({status: 'suspended'})];
  api.races.records.races = [
    createRace({name: 'Spring Final', status: 'finished'}),
  ];

  await renderApp(DETAIL_PATH);

  await screen.findByText('Spring Final');
  expect(screen.queryByRole('button', {name: 'Follow'})).toBeNull();
});

it('lists a live race before a later one', async () => {
  api.races.records.races = [
    createRace({name: 'Winter Open', status: 'upcoming'}),
    createRace({name: 'Autumn Open', status: 'live'}),
  ];

  await renderApp(DETAIL_PATH);

  const [firstName] = await screen.findAllByText(/ Open$/);
  expect(firstName).toHaveTextContent('Autumn Open');
});

it('marks the five required fields of an empty application', async () => {
  await storeSession();
  await renderApp('me/organizer-application');

  await pressControl('Send application');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(5);
});

it('shows the reason for a rejection', async () => {
  await openRejectedApplication();

  expect(
    await screen.findByText('The address is incomplete.'),
  ).toBeOnTheScreen();
});

it('sends a corrected application with a region outside China', async () => {
  await openRejectedApplication();
  await pressControl('Correct and send again');
  await pressControl('Province: Beijing');
  await pressControl('Another region');
  await fillField('Region or country', 'Limburg');

  await pressControl('Send application');

  await screen.findByText('Application in review');
  expect(api.organizers.records.ownOrganizer?.province).toBe('Limburg');
});

it('uploads the logo before it saves the profile', async () => {
  await storeOrganizerSession();
  api.organizers.records.ownOrganizer = createOrganizer();
  await renderApp('console/profile');
  platform.pickers.setNextSelection([createPickedFile()]);
  await pressControl('Add photo');

  await pressControl('Save profile');

  await screen.findByText('Profile saved');
  expect(api.account.records.uploadUrls).toEqual([
    api.organizers.records.ownOrganizer.logoUrl,
  ]);
});
