import type {Page} from '@playwright/test';
import {getButton, getField, typePoint} from './app';

/** Saves a draft from the Organizer Console, released at 07:00 on `releaseDate`. */
export async function saveDraftRace(
  page: Page,
  name: string,
  releaseDate: string,
) {
  await getButton(page, 'New race').click();
  await getField(page, 'Race name').fill(name);
  await getButton(page, /^Release point/).click();
  await typePoint(page, '35.75', '114.3');
  await getButton(page, /^Release time, Date/).click();
  await getField(page, 'date picker').fill(releaseDate);
  await getButton(page, 'Done').click();
  await getButton(page, 'Use our venue').click();
  await getButton(page, 'Save draft').click();
}
