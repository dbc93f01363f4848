import {TEST_EMAILS} from '../../dev/testAccounts';
import {API_URL} from '../support/addresses';
import {createApplicantSession, runAdmin} from '../support/admin';
import {createSession} from '../support/api';
import {
  getButton,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {saveScreenshot, translateKey} from '../support/screenshots';

test('directory', async ({page}) => {
  await openApp(page, 'organizers');
  await saveScreenshot(page, 'directory');
  await page
    .getByRole('button', {name: translateKey('organizers.provinceFilter.all')})
    .click();
  for (const province of ['Beijing', 'Tianjin', 'Hebei']) {
    await page
      .getByRole('checkbox', {name: translateKey(`provinces.${province}`)})
      .click();
  }
  await saveScreenshot(page, 'directory-provinces');
  await getButton(
    page,
    translateKey('organizers.provinceFilter.apply'),
  ).click();
  await page
    .getByRole('radio', {name: translateKey('organizers.types.club')})
    .click();
  await saveScreenshot(page, 'directory-filtered');
  await page.getByRole('searchbox').fill('Antwerp');
  await getVisibleText(page, translateKey('organizers.noMatchTitle')).waitFor();
  await saveScreenshot(page, 'directory-no-match');
});

test('directory while loading', async ({page}) => {
  await page.route(`${API_URL}/organizers?*`, () => undefined);
  await openApp(page, 'organizers');
  await saveScreenshot(page, 'directory-loading', {isLoading: true});
});

test('organizer detail', async ({page}) => {
  await openApp(page, 'organizers', await createSession(TEST_EMAILS.fancier));
  await getButton(page, /^Jingyun One-Loft/).click();
  await getButton(page, translateKey('common.share')).waitFor();
  await saveScreenshot(page, 'organizer-detail');
  await page
    .getByRole('tab', {name: translateKey('organizers.tabs.posts')})
    .click();
  await page.mouse.wheel(0, 420);
  await saveScreenshot(page, 'organizer-detail-posts');
  await page.mouse.wheel(0, -2000);
  await setDeviceState(page, {isOnline: false});
  await saveScreenshot(page, 'organizer-detail-offline');
});

test('organizer with a long name', async ({page}) => {
  await openApp(page, 'organizers', await createSession(TEST_EMAILS.newcomer));
  await page.getByRole('searchbox').fill('Fenhe');
  await getButton(page, /^Fenhe Valley/).click();
  await page
    .getByRole('tab', {name: translateKey('organizers.tabs.news')})
    .click();
  await saveScreenshot(page, 'organizer-detail-empty');
});

test('application form', async ({page}) => {
  await openApp(
    page,
    'me/organizer-application',
    await createSession(TEST_EMAILS.newcomer),
  );
  await saveScreenshot(page, 'application-form');
  await getButton(page, translateKey('organizerApplication.send')).click();
  await page
    .getByRole('button', {name: translateKey('organizerForm.chooseProvince')})
    .click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'application-provinces');
  await getButton(page, translateKey('organizerForm.otherRegion')).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await saveScreenshot(page, 'application-errors');
});

test('application states', async ({page}) => {
  const session = await createApplicantSession('Cangzhou Canal Flyers');
  await openApp(page, 'me/organizer-application', session);
  await saveScreenshot(page, 'application-pending');
  for (const [status, command, ...options] of [
    ['rejected', 'reject', '--reason=The map point is 40 km from the address.'],
    ['approved', 'approve'],
    [
      'suspended',
      'suspend',
      '--reason=Results were published for a race that was not flown.',
    ],
  ] as const) {
    await runAdmin('organizers', command, session.user.organizerId, ...options);
    await page.reload();
    await getVisibleText(
      page,
      translateKey(`organizerApplication.statusTitle.${status}`),
    ).waitFor();
    await saveScreenshot(page, `application-${status}`);
  }
  await openApp(page, `organizers/${session.user.organizerId}`);
  await saveScreenshot(page, 'organizer-detail-suspended');
});

test('organizer profile form', async ({page}) => {
  await openApp(
    page,
    'console/profile',
    await createSession(TEST_EMAILS.organizer),
  );
  await saveScreenshot(page, 'organizer-profile-form');
});
