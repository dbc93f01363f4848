import {expect, test as baseTest, type Page} from '@playwright/test';
import type {FakeDeviceState} from '../../dev/fakes/fakeDevice';
import {readEmailedCode, type TestSession} from './api';

/** Playwright's `test`, which also fails on an uncaught error or a warning in the page. */
export const test = baseTest.extend({
  async page({page}, runTest) {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium logs every 4xx response and aborted request, which tests cause on purpose.
      const isNetworkLog =
        message.text().startsWith('Failed to load resource') ||
        message.text().startsWith('WebSocket connection');
      if (['warning', 'error'].includes(message.type()) && !isNetworkLog) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

/** Opens the app at `linkPath`, signed in when `session` is given. */
export async function openApp(
  page: Page,
  linkPath: string,
  session?: TestSession,
) {
  if (session) {
    await page.addInitScript(
      ({token, user}) => {
        // The marker keeps a reload from restoring a session that the test has ended.
        if (!localStorage.getItem(token)) {
          localStorage.setItem(token, 'stored');
          localStorage.setItem('keychainToken', token);
          localStorage.setItem(
            'session',
            JSON.stringify({version: 1, state: {user}}),
          );
        }
      },
      {token: session.token, user: session.user},
    );
  }
  await page.goto(`/${linkPath}`);
  await page.getByRole('button').first().waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Matches only on the top screen; the screens beneath it stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', {name: label, exact: true});
}

export function setDeviceState(page: Page, state: Partial<FakeDeviceState>) {
  return page.evaluate(
    update => window.fakePlatform.device.setState(update),
    state,
  );
}

/** Completes the open sign-in screen. */
export async function completeSignIn(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readEmailedCode(email));
}

/** Completes the open point picker with typed coordinates. */
export async function typePoint(
  page: Page,
  latitude: string,
  longitude: string,
) {
  await getField(page, 'Latitude').fill(latitude);
  await getField(page, 'Longitude').fill(longitude);
  await getButton(page, 'Use this point').click();
}
