import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {createNewUserSession} from '../support/api';
import {
  completeSignIn,
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';

test('a new user signs in, chooses a name and stays signed in after a restart', async ({
  page,
}) => {
  await openApp(page, 'me');
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, `${randomUUID()}@example.com`);
  await getField(page, 'Display name').fill('East Ridge Loft');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Edit profile').waitFor();

  await page.reload();

  await expect(getVisibleText(page, 'East Ridge Loft')).toBeVisible();
});

test('a pigeon that is added offline is saved after a restart and a reconnection', async ({
  page,
}) => {
  await openApp(page, 'pigeons', await createNewUserSession());
  await getButton(page, 'Add your first pigeon').click();
  await setDeviceState(page, {isOnline: false});
  await getField(page, 'Ring number').fill('24.10.0000777');
  await getButton(page, 'Save pigeon').click();
  await getVisibleText(page, 'Waiting to send').waitFor();

  await openApp(page, 'pigeons');
  await setDeviceState(page, {isOnline: true});

  await expect(getVisibleText(page, '2024-10-0000777')).toBeVisible();
});

test('a sheet that is opened again while it closes stays usable', async ({
  page,
}) => {
  await openApp(page, 'me');
  await getButton(page, /Appearance/).click();
  await page.getByRole('radio', {name: 'Dark'}).click();

  // click() would wait until the closing sheet's backdrop is gone.
  await getButton(page, /Appearance/).dispatchEvent('click');
  await page.getByRole('radio', {name: 'Light'}).last().click();

  await expect(getButton(page, /Appearance/)).toContainText('Light');
});
