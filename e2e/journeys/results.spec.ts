import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createNewUserSession, createSession} from '../support/api';
import {getButton, getVisibleText, openApp, test} from '../support/app';
import {createPublishedRace, importCsv} from '../support/races';
import {SEEDED_RACE_IDS} from '../support/seededRaces';

const CSV_HEADER = 'rank,ring,owner,arrival';

/** The race is live, 500,000 m long and released at 06:00. */
async function createLiveRace() {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer);
  return {
    resultsPath: `races/${race.id}/results`,
    importResults: (...lines: string[]) =>
      importCsv(
        organizer,
        race.id,
        'results',
        [CSV_HEADER, ...lines].join('\n'),
      ),
    /** The pigeon with serial N arrives N seconds after 13:00. */
    addArrivals: (serials: number[]) =>
      organizer.api.post(`/races/${race.id}/results`, {
        data: {
          rows: serials.map(serial => ({
            ringNumber: `2024-10-${String(serial).padStart(7, '0')}`,
            ownerName: 'Wang Fang',
            arrivalAt: new Date(
              Date.parse('2025-11-15T13:00:00+08:00') + serial * 1000,
            ),
          })),
        },
      }),
  };
}

function recordPageRequests(page: Page) {
  const cursors: (string | null)[] = [];
  page.on('request', request => {
    if (
      request.resourceType() === 'xhr' &&
      request.url().includes('/results?')
    ) {
      cursors.push(new URL(request.url()).searchParams.get('cursor'));
    }
  });
  return cursors;
}

/** Scrolls down until the row of `rank` is mounted, and returns the largest number of mounted rows on the way. */
async function scrollToRank(page: Page, rank: number) {
  const rows = page.getByTestId('result-row');
  const targetRow = page.getByRole('button', {
    name: new RegExp(`rank ${rank},`, 'i'),
  });
  let maxRowCount = 0;
  await rows.first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 500);
        maxRowCount = Math.max(maxRowCount, await rows.count());
        return targetRow.count();
      },
      {intervals: [50], timeout: 60_000},
    )
    .toBe(1);
  return maxRowCount;
}

test('acceptance check 7: 500,000 m from 06:00 to 14:20 is shown as 1000.000 m/min', async ({
  page,
}) => {
  const {resultsPath, importResults} = await createLiveRace();
  await importResults('1,2024-10-0700001,Wang Fang,14:20');

  await openApp(page, resultsPath);

  await expect(getVisibleText(page, '1000.000')).toBeVisible();
});

test('acceptance check 8: a claimed row is highlighted and is the best rank in My Races', async ({
  page,
}) => {
  const {resultsPath, importResults} = await createLiveRace();
  await importResults(
    '1,2024-10-0700001,Wang Fang,14:00',
    '7,2024-10-0123456,Ma Jun,14:20',
  );
  const fancier = await createNewUserSession();
  await fancier.api.put(`/me/pigeons/${randomUUID()}`, {
    data: {ringNumber: '2024-10-0123456'},
  });
  await openApp(page, resultsPath, fancier);

  await getButton(page, 'Claim 2024-10-0123456').click();

  const row = page
    .getByTestId('result-row')
    .filter({hasText: '2024-10-0123456'});
  await expect(row).toContainText('You');
  await expect(row).toHaveCSS('background-color', 'rgb(234, 244, 207)');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'My Races'}).click();
  await expect(page.getByLabel(/Best rank: 7\b/)).toBeVisible();
});

test('an open app receives an imported result without a refresh', async ({
  page,
}) => {
  const {resultsPath, importResults} = await createLiveRace();
  await openApp(page, resultsPath);
  await getVisibleText(page, 'No birds home yet').waitFor();
  // The first import can be picked up by the refetch that follows joining the room; the second cannot.
  await importResults('1,2024-10-0700001,Wang Fang,14:00');
  await getVisibleText(page, '2024-10-0700001').waitFor();

  await importResults('2,2024-10-0700002,Chen Lei,14:20');

  await expect(getVisibleText(page, '2024-10-0700002')).toBeVisible();
});

test('Results with 20,000 rows loads by pages and mounts at most 40 rows', async ({
  page,
}) => {
  const cursors = recordPageRequests(page);
  await openApp(page, `races/${SEEDED_RACE_IDS.grandNational}/results`);
  await getVisibleText(page, '20,000 of 20,000 home').waitFor();

  const maxRowCount = await scrollToRank(page, 110);

  expect(maxRowCount).toBeLessThanOrEqual(40);
  expect(new Set(cursors).size).toBe(3);
});

test('a burst of faster arrivals updates the visible ranks without moving the rows', async ({
  page,
}) => {
  const {resultsPath, addArrivals} = await createLiveRace();
  await addArrivals(Array.from({length: 150}, (_, index) => 101 + index));
  await openApp(page, resultsPath);
  await scrollToRank(page, 80);
  const row = page.getByRole('button', {name: '2024-10-0000180'});
  await row.evaluate(element => element.scrollIntoView({block: 'center'}));
  await addArrivals([6]);
  await expect(row).toHaveAccessibleName(/rank 81,/);
  const initialBox = await row.boundingBox();
  const cursors = recordPageRequests(page);

  for (const serial of [5, 4, 3, 2, 1]) {
    await addArrivals([serial]);
  }

  await expect(row).toHaveAccessibleName(/rank 86,/);
  expect(await row.boundingBox()).toEqual(initialBox);
  expect(cursors).not.toContain('');
});
