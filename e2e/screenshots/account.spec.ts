import {randomUUID} from 'node:crypto';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession, readEmailedCode} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {saveScreenshot, translateKey} from '../support/screenshots';

test('sign-in', async ({page}) => {
  const email = `li.${randomUUID().slice(0, 4)}@example.com`;
  await openApp(page, 'me');
  await saveScreenshot(page, 'me-visitor');
  await getButton(page, translateKey('signIn.title')).click();
  await getField(page, translateKey('signIn.email')).fill(email);
  await saveScreenshot(page, 'sign-in-email');
  await getButton(page, translateKey('signIn.sendCode')).click();
  await getField(page, translateKey('signIn.code')).fill('4827');
  await saveScreenshot(page, 'sign-in-code');
  await getField(page, translateKey('signIn.code')).fill(
    await readEmailedCode(email),
  );
  await getField(page, translateKey('me.displayName')).waitFor();
  await saveScreenshot(page, 'sign-in-name');
});

test('links without a screen to show', async ({page}) => {
  await openApp(page, 'unknown');
  await saveScreenshot(page, 'not-found');
  await openApp(page, 'pigeons');
  await saveScreenshot(page, 'sign-in-required');
});

test('me', async ({page}) => {
  await openApp(page, 'me', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'me');
  await page
    .getByRole('button', {name: translateKey('pointPicker.purpose.myLoft')})
    .click();
  await saveScreenshot(page, 'point-picker');
  await getButton(page, translateKey('common.back')).click();
  await page.getByRole('button', {name: translateKey('me.language')}).click();
  await page.getByRole('radio').first().waitFor();
  await saveScreenshot(page, 'me-language');
});

test('offline queue', async ({page}) => {
  await openApp(page, 'pigeons', await createSession(TEST_EMAILS.newcomer));
  await saveScreenshot(page, 'pigeons-empty');
  await setDeviceState(page, {isOnline: false});
  await getButton(page, translateKey('pigeons.add')).click();
  await getField(page, translateKey('pigeons.ringNumber')).fill('24-000965');
  await saveScreenshot(page, 'pigeon-form-offline');
  await getButton(page, translateKey('pigeons.save')).click();
  await getVisibleText(page, translateKey('offline.waitingToSend')).waitFor();
  await page
    .getByRole('button', {name: translateKey('offline.status.offline')})
    .click();
  await saveScreenshot(page, 'offline-queue');
  await setDeviceState(page, {isOnline: true});
  await getButton(page, translateKey('common.edit')).waitFor();
  await saveScreenshot(page, 'offline-queue-refused');
});
