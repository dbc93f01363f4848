import {randomInt} from 'node:crypto';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createNewUserSession, createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {createPublishedRace, importCsv, setRaceStatus} from '../support/races';
import {saveScreenshot, translateKey} from '../support/screenshots';
import {startTouchDrag} from '../support/touchDrag';

test('my races', async ({page}) => {
  await openApp(page, 'my-races', await createSession(TEST_EMAILS.fancier));
  await getVisibleText(page, 'Daxing Club Classic').waitFor();
  await saveScreenshot(page, 'my-races');
  await startTouchDrag(getButton(page, /^Daxing Club Classic/), {deltaX: -128});
  await saveScreenshot(page, 'my-races-swipe');
});

test('my races of a visitor', async ({page}) => {
  await openApp(page, 'my-races');
  await saveScreenshot(page, 'my-races-empty');
});

test('queued follow', async ({page}) => {
  await openApp(page, 'my-races', await createSession(TEST_EMAILS.fancier));
  await getButton(page, translateKey('myRaces.add')).click();
  await getButton(page, /Haihe Gold Cup/).click();
  await getButton(page, translateKey('follow.follow')).waitFor();
  await setDeviceState(page, {isOnline: false});
  await getButton(page, translateKey('follow.follow')).click();
  await getButton(page, translateKey('common.back')).click();
  await page.getByRole('tab', {name: translateKey('tabs.MyRaces')}).click();
  await getVisibleText(page, translateKey('myRaces.followQueued')).waitFor();
  await saveScreenshot(page, 'my-races-offline');
});

test('300 pigeons', async ({page}) => {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const session = await createNewUserSession();
  const race = await createPublishedRace(organizer, {
    name: 'Jingyun International Team Championship Final',
  });
  const firstSerial = randomInt(1_000_000, 9_000_000);
  const rows = Array.from(
    {length: 300},
    (_, index) => `2023-32-${firstSerial + index},Ma Jun`,
  );
  await importCsv(
    organizer,
    race.id,
    'entries',
    ['ring,owner', ...rows].join('\n'),
  );
  await session.api.put(`/me/races/${race.id}/pigeons`, {
    data: {ownerName: 'Ma Jun'},
  });
  const resultRows = rows
    .slice(0, 187)
    .map((row, index) => `${row},${index + 1},14:20`);
  await importCsv(
    organizer,
    race.id,
    'results',
    ['ring,owner,rank,arrival', ...resultRows].join('\n'),
  );
  await openApp(page, '', session);
  await saveScreenshot(page, 'home-large-loft');
  await page.getByRole('tab', {name: translateKey('tabs.MyRaces')}).click();
  await saveScreenshot(page, 'my-races-large-loft');
  await setRaceStatus(organizer, race.id, 'finished');
});

test('inbox', async ({page}) => {
  await openApp(page, '', await createSession(TEST_EMAILS.fancier));
  await page.getByRole('button', {name: translateKey('inbox.title')}).click();
  await getVisibleText(page, translateKey('inbox.deliveryNote')).waitFor();
  await saveScreenshot(page, 'inbox');
});

test('inbox without permission', async ({page}) => {
  await openApp(page, '', await createSession(TEST_EMAILS.newcomer));
  await page.evaluate(() =>
    window.fakePlatform.notifications.store.setState({isAllowed: false}),
  );
  await getButton(page, translateKey('inbox.title')).click();
  await getVisibleText(page, translateKey('inbox.permissionDenied')).waitFor();
  await saveScreenshot(page, 'inbox-empty');
});

test('pigeons', async ({page}) => {
  await openApp(page, 'pigeons', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'pigeons');
  await getButton(page, /^Silver Arrow/).click();
  await getVisibleText(page, translateKey('career.history')).waitFor();
  await saveScreenshot(page, 'pigeon-detail');
  await getButton(page, translateKey('career.post')).click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'pigeon-post');
});

test('ring search', async ({page}) => {
  async function searchRing(text: string) {
    await getField(page, translateKey('pigeons.ringNumber')).fill(text);
    await getButton(page, translateKey('ringSearch.submit')).click();
  }
  await openApp(page, 'rings', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'ring-search');
  await searchRing('25.01.0871204');
  await getVisibleText(page, translateKey('career.history')).waitFor();
  await saveScreenshot(page, 'pigeon-detail-photo');
  await getButton(page, translateKey('common.back')).click();
  await searchRing('BE19-7654321');
  await getVisibleText(page, translateKey('career.emptyMessage')).waitFor();
  await saveScreenshot(page, 'pigeon-detail-empty');
  await getButton(page, translateKey('common.back')).click();
  await searchRing('0123456');
  await getVisibleText(
    page,
    translateKey('errors.invalidRingNumber'),
  ).waitFor();
  await saveScreenshot(page, 'ring-search-refused');
});
