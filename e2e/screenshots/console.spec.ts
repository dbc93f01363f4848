import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {createPublishedRace, setRaceStatus} from '../support/races';
import {saveScreenshot, translateKey} from '../support/screenshots';

async function openConsoleRace(page: Page, status: string) {
  const session = await createSession(TEST_EMAILS.organizer);
  const response = await session.api.get('/races', {
    params: {status, organizerId: session.user.organizerId},
  });
  const {items} = await response.json();
  await openApp(page, `console/races/${items[0].id}`, session);
}

function pressButton(page: Page, labelKey: string) {
  return page
    .getByRole('button', {name: translateKey(labelKey)})
    .first()
    .click();
}

test('console', async ({page}) => {
  await openApp(page, 'console', await createSession(TEST_EMAILS.organizer));
  await saveScreenshot(page, 'console');
});

test('console without races', async ({page}) => {
  await page.route(/\/races\?/, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await openApp(page, 'console', await createSession(TEST_EMAILS.organizer));
  await saveScreenshot(page, 'console-empty');
});

for (const status of ['live', 'finished']) {
  test(`${status} race`, async ({page}) => {
    await openConsoleRace(page, status);
    await saveScreenshot(page, `console-race-${status}`);
  });
}

test('draft race', async ({page}) => {
  await openConsoleRace(page, 'draft');
  await saveScreenshot(page, 'console-race-draft');
  await setDeviceState(page, {isOnline: false});
  await saveScreenshot(page, 'console-race-offline');
});

test('upcoming race', async ({page}) => {
  await openConsoleRace(page, 'upcoming');
  await saveScreenshot(page, 'console-race-upcoming');
  await pressButton(page, 'console.postpone.label');
  await page.getByRole('radio').first().waitFor();
  await saveScreenshot(page, 'console-postpone');
});

test('released, then cancelled race', async ({page}) => {
  const session = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(session, {
    name: 'Hebi Spring Open',
    entryCount: 1240,
    releaseAt: subDays(Date.now(), 1).toISOString(),
  });
  await openApp(page, `console/races/${race.id}`, session);
  await saveScreenshot(page, 'console-race-released');
  await setRaceStatus(session, race.id, 'cancelled');
  await getVisibleText(page, translateKey('raceStatus.cancelled')).waitFor();
  await saveScreenshot(page, 'console-race-cancelled');
});

test('race form', async ({page}) => {
  await openApp(
    page,
    'console/races/edit',
    await createSession(TEST_EMAILS.organizer),
  );
  await pressButton(page, 'raceForm.saveDraft');
  await saveScreenshot(page, 'race-form-errors');
  await getField(page, translateKey('raceForm.name')).fill(
    'Jingyun Winter Open',
  );
  await pressButton(page, 'pointPicker.purpose.release');
  await getField(page, translateKey('pointPicker.axes.lat')).fill('35.75');
  await getField(page, translateKey('pointPicker.axes.lng')).fill('114.3');
  await pressButton(page, 'pointPicker.confirm');
  await pressButton(page, 'raceForm.releaseAt');
  await pressButton(page, 'common.done');
  await pressButton(page, 'raceForm.useVenue');
  await saveScreenshot(page, 'race-form');
  await getButton(page, translateKey('raceForm.more')).click();
  await getVisibleText(page, translateKey('raceForm.basketingAt')).evaluate(
    element => element.scrollIntoView({block: 'center'}),
  );
  await saveScreenshot(page, 'race-form-more');
  await page
    .getByRole('tab', {name: translateKey('raceForm.neutralizationOn')})
    .click();
  await getVisibleText(
    page,
    translateKey('raceForm.proposedNeutralizationHint'),
  ).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'race-form-speed');
  await pressButton(page, 'raceForm.timeZone');
  await page.getByRole('searchbox').waitFor();
  await saveScreenshot(page, 'race-form-time-zone');
});
