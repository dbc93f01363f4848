import {expect} from '@playwright/test';
import {createNewUserSession} from '../support/api';
import {getButton, getVisibleText, openApp, test} from '../support/app';

test('a fancier finds an organizer by province and one Chinese character, then follows it', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await openApp(page, 'organizers', session);

  await getButton(page, 'Provinces: All provinces').click();
  await page.getByRole('checkbox', {name: 'Shandong'}).click();
  await page.getByRole('checkbox', {name: 'Henan'}).click();
  await getButton(page, 'Show organizers').click();
  await expect(getVisibleText(page, '2 organizers')).toBeVisible();

  await page.getByRole('searchbox').fill('翔');
  await expect(getVisibleText(page, '1 organizer')).toBeVisible();
  await getButton(page, /^齐鲁翔宇公棚.*4,388/).click();
  const followResponse = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await getButton(page, 'Follow').click();
  await followResponse;
  await page.reload();

  await expect(getButton(page, 'Following')).toBeVisible();
  await expect(
    getVisibleText(page, 'One-loft · 4,389 followers'),
  ).toBeVisible();
});
