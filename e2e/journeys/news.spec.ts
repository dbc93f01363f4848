import {expect} from '@playwright/test';
import {approveApplication, createApplicantSession} from '../support/admin';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
} from '../support/app';
import {chooseSamplePhotos} from '../support/feed';

test('an organizer writes news with images, reads it from Home, edits it and deletes it', async ({
  page,
}) => {
  const session = await approveApplication(
    await createApplicantSession('Canal News Club'),
  );
  await openApp(page, 'console/news', session);

  await getButton(page, 'Write your first article').click();
  await getField(page, 'Title').fill('Spring program');
  await getField(page, 'Text').fill('# Dates\n- 300 km in April');
  await chooseSamplePhotos(getButton(page, 'Add photo'), 1);
  await chooseSamplePhotos(getButton(page, 'Add photos'), 2);
  await getButton(page, 'Remove photo 2').waitFor();
  await getButton(page, 'Publish').click();
  await getButton(page, /^Spring program/).waitFor();

  await getButton(page, 'Back').click();
  await getButton(page, /^Spring program/).click();
  await expect(page.getByRole('heading', {name: 'Dates'})).toBeVisible();
  await expect(getButton(page, /^Open image/)).toHaveCount(3);

  await getButton(page, 'Edit news').click();
  await getField(page, 'Title').fill('Revised program');
  await getButton(page, 'Save changes').click();
  await expect(
    page.getByRole('heading', {name: 'Revised program'}),
  ).toBeVisible();
  await expect(getButton(page, /^Open image/)).toHaveCount(3);

  await getButton(page, 'Edit news').click();
  await getButton(page, 'Delete news').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No news yet')).toBeVisible();
});
