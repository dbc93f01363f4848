import {readFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {approveApplication} from '../support/admin';
import {createNewUserSession, createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
  typePoint,
} from '../support/app';
import {chooseFile} from '../support/files';
import {saveDraftRace} from '../support/raceForm';
import {createPublishedRace, importCsv} from '../support/races';

function createResultsCsv(secondArrival: string) {
  return `rank,ring,owner,arrival\n1,2025-31-0400001,东岭鸽舍,14:20:00\n2,2025-31-0400002,Ma Jun,${secondArrival}`;
}

async function sendApplication(page: Page) {
  await getButton(page, 'Become an organizer').click();
  await getField(page, 'Organizer name').fill('Chaobai River Club');
  await getButton(page, /^Province:/).click();
  await page.getByRole('radio', {name: 'Hebei'}).click();
  await getField(page, 'City or district').fill('Langfang');
  await getField(page, 'Street address').fill('18 Chaobai Road');
  await getButton(page, /^Venue on the map:/).click();
  await typePoint(page, '39.8', '116.8');
  await getButton(page, 'Send application').click();
  await expect(getVisibleText(page, 'Application in review')).toBeVisible();
}

async function publishPastRace(page: Page) {
  await saveDraftRace(page, 'Chaobai Autumn Cup', '2025-11-15');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Yes, publish').click();
}

test('acceptance check 6: a CSV with an arrival before the release is refused, naming that line', async ({
  page,
}) => {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer);
  await openApp(page, `console/races/${race.id}`, organizer);

  await getButton(page, 'Import results').click();
  await chooseFile(
    getButton(page, 'Choose a file'),
    createResultsCsv('05:52:10'),
  );

  await expect(page.getByRole('dialog')).toContainText(
    /Import refused.*Line\s*3\s*Arrival is before the release\s*05:52:10/,
  );
  const response = await organizer.api.get(`/races/${race.id}/results/managed`);
  expect((await response.json()).items).toEqual([]);
});

test('a new organizer goes from application to a finished race', async ({
  page,
}) => {
  test.slow();
  const session = await createNewUserSession();
  await openApp(page, 'me', session);
  await sendApplication(page);
  await approveApplication(session);
  await page.reload();
  await getButton(page, 'Open Organizer Console').click();
  await publishPastRace(page);

  await getButton(page, 'Import results').click();
  await chooseFile(
    getButton(page, 'Choose a file'),
    createResultsCsv('05:52:10'),
  );
  await expect(getVisibleText(page, 'Import refused')).toBeVisible();
  await chooseFile(
    getButton(page, 'Choose another file'),
    createResultsCsv('14:52:10'),
  );
  await getButton(page, 'Import 2 rows').click();

  await getField(page, 'Ring number').fill('2025-31-0400003');
  await getField(page, 'Owner').fill('Zhao Guiying');
  await getField(page, 'Arrival time').pressSequentially('152402');
  await getButton(page, 'Add arrival').click();
  await expect(getVisibleText(page, 'Last added · rank 3')).toBeVisible();

  await getButton(page, 'Finish race').click();
  await getButton(page, 'Yes, finish').click();
  await expect(
    page.getByRole('img', {name: 'Race status: Finished'}),
  ).toBeVisible();
});

test('an exported file keeps its byte order mark and Chinese names', async ({
  page,
}) => {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer);
  await importCsv(organizer, race.id, 'results', createResultsCsv('14:52:10'));
  await openApp(page, `console/races/${race.id}/results`, organizer);

  const download = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffRank,.*\r\n1,2025-31-0400001,东岭鸽舍,/,
  );
});
