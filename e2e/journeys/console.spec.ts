import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
  typePoint,
} from '../support/app';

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
    await getButton(page, 'New race').click();
    await getField(page, 'Race name').fill('Hebi Centenary Race');
    await getButton(page, /^Release point/).click();
    await typePoint(page, '35.75', '114.3');
    await getButton(page, /^Release time, Date/).click();
    await getField(page, 'date picker').fill('2099-11-14');
    await getButton(page, 'Done').click();
    await getButton(page, 'Use our venue').click();
    await getButton(page, 'Save draft').click();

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
