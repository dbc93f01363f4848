import {expect} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createNewUserSession, createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
} from '../support/app';
import {createPublishedRace, importCsv} from '../support/races';
import {dragTouch} from '../support/touchDrag';

test('acceptance check 1: a visitor sees the empty My Races, and Follow asks them to sign in', async ({
  page,
}) => {
  await openApp(page, 'my-races');
  await expect(
    getVisibleText(page, 'Follow a race to track it here.'),
  ).toBeVisible();

  await getButton(page, 'Browse races').click();
  await getButton(page, /Haihe Gold Cup/).click();
  await getButton(page, 'Follow').click();

  await expect(getVisibleText(page, 'Sign in to Loftline')).toBeVisible();
});

test('acceptance check 2: a followed race appears as Upcoming, and a swipe removes it', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await openApp(page, 'races', session);
  await getButton(page, /Haihe Gold Cup/).click();
  await getButton(page, 'Follow').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'My Races'}).click();
  const raceCard = getButton(page, /Haihe Gold Cup.*Your entries/);
  await expect(raceCard).toContainText('Upcoming');

  await dragTouch(raceCard, {deltaX: -180});

  await expect(
    getVisibleText(page, 'Follow a race to track it here.'),
  ).toBeVisible();
  await expect
    .poll(async () => (await session.api.get('/me/races')).json())
    .toMatchObject({items: []});
});

test('a fancier watches two of three pigeons come home without a refresh', async ({
  page,
}) => {
  const ringNumbers = ['2023-31-7700001', '2023-31-7700002', '2023-31-7700003'];
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer);
  await openApp(page, 'my-races', await createNewUserSession());
  await getButton(page, 'My Pigeons').click();
  for (const ringNumber of ringNumbers) {
    await getButton(page, 'Add pigeon').click();
    await getField(page, 'Ring number').fill(ringNumber);
    await getButton(page, 'Save pigeon').click();
    await getButton(page, ringNumber).waitFor();
  }
  await getButton(page, 'Back').click();
  const raceCard = getButton(page, new RegExp(`^${race.name}`));

  await importCsv(
    organizer,
    race.id,
    'entries',
    [
      'ring,owner',
      ...ringNumbers.map(ringNumber => `${ringNumber},Ma Jun`),
    ].join('\n'),
  );
  await expect(raceCard.getByLabel('Birds home: 0 of 3')).toBeVisible();

  await importCsv(
    organizer,
    race.id,
    'results',
    `rank,ring,owner,arrival\n1,${ringNumbers[0]},Ma Jun,14:20\n2,${ringNumbers[1]},Ma Jun,14:25`,
  );
  await expect(getVisibleText(page, /^2 of your birds are home/)).toBeVisible();
  await expect(raceCard.getByLabel('Birds home: 2 of 3')).toBeVisible();
  await expect(raceCard).toContainText(/Still flying: \S+7700003/);

  await page.getByRole('tab', {name: 'Home'}).click();
  await getButton(page, 'Notifications, 2 unread').click();
  await expect(getButton(page, /^3 of your birds are basketed/)).toBeVisible();
  await getButton(page, /^2 of your birds are home/).click();
  await expect(getVisibleText(page, '1000.000')).toBeVisible();
});

test('a fancier adds all of their pigeons from a basketing list', async ({
  page,
}) => {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer);
  await importCsv(
    organizer,
    race.id,
    'entries',
    'ring,owner\n2023-31-7700011,Ma Jun\n2023-31-7700012,Ma Jun\n2023-31-7700013,He Ping',
  );
  await openApp(
    page,
    `races/${race.id}/entries?search=Ma`,
    await createNewUserSession(),
  );

  await getButton(page, 'Add all birds of Ma Jun').click();
  await getButton(page, 'Add to My Pigeons').click();
  await getVisibleText(page, 'Your birds are in My Pigeons.').waitFor();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '0 of 2')).toBeVisible();
});
