import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {getButton, getVisibleText, openApp, test} from '../support/app';
import {saveDraftRace} from '../support/raceForm';

function getStepper(page: Page, status: string) {
  return page.getByRole('img', {name: `Race status: ${status}`});
}

// The phone is abroad, so a time that was read in the phone's zone would show.
test.use({timezoneId: 'Europe/Brussels'});

test('an organizer creates, publishes, postpones and cancels a race', async ({
  page,
}) => {
  await openApp(page, 'console', await createSession(TEST_EMAILS.organizer));

  await test.step('create a draft', async () => {
    await saveDraftRace(page, 'Hebi Centenary Race', '2099-11-14');

    await expect(getStepper(page, 'Draft')).toBeVisible();
    await expect(
      getVisibleText(page, '14 Nov 2099 · 07:00 UTC+8'),
    ).toBeVisible();
  });

  await test.step('publish', async () => {
    await getButton(page, 'Publish').click();
    await getButton(page, 'Yes, publish').click();

    await expect(getStepper(page, 'Upcoming')).toBeVisible();
  });

  await test.step('postpone', async () => {
    await getButton(page, 'Postpone').click();
    await page.getByRole('radio', {name: '+24 h'}).click();
    await getButton(page, 'Postpone release').click();

    await expect(
      getVisibleText(page, '15 Nov 2099 · 07:00 UTC+8'),
    ).toBeVisible();
  });

  await test.step('cancel', async () => {
    await getButton(page, 'Cancel race').click();
    await getButton(page, 'Yes, cancel it').click();

    await expect(getStepper(page, 'Cancelled')).toBeVisible();
  });

  await getButton(page, 'Back').click();
  await expect(
    getButton(page, /^Hebi Centenary Race.*Cancelled/),
  ).toBeVisible();
});
