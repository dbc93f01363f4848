import {restorePersistedStores} from '../../src/store/restorePersistedStores';
import {cleanUpInterruptedSession} from '../../src/store/venueNavigation/navigationController';
import {platform} from '../support/environment';
import {getEnding, MINUTE_MS, startSession} from './sessionHarness';
import {
  getResources,
  NO_RESOURCES,
  SESSION_RESOURCES,
} from './sessionResources';
import {VENUE} from './testRoute';

async function storeKilledSession(ageMs: number) {
  const record = {venue: VENUE, startedAtMs: Date.now() - ageMs};
  await platform.keyValueStorage.setItem(
    'navigationSession',
    JSON.stringify({version: 1, state: {record}}),
  );
  await platform.notifications.showOngoingNotification({
    id: 'navigation',
    title: '350 m',
    body: '',
    channel: {id: 'navigation', name: 'Navigation'},
  });
  await restorePersistedStores();
}

it('releases what a killed app left behind', async () => {
  await storeKilledSession(MINUTE_MS);

  await cleanUpInterruptedSession();

  expect(getEnding()).toBe('interrupted');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('cleans up silently when the killed session is over 3 h old', async () => {
  await storeKilledSession(181 * MINUTE_MS);

  await cleanUpInterruptedSession();

  expect(getEnding()).toBeUndefined();
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('keeps a session that outlived the Android activity', async () => {
  await startSession();
  await restorePersistedStores();

  await cleanUpInterruptedSession();

  expect(getResources()).toEqual(SESSION_RESOURCES);
});
