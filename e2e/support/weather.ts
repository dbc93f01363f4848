import type {Page} from '@playwright/test';
import {pressButton} from './screenshots';

export function waitForChips(page: Page) {
  return page
    .getByTestId(/weather-chip/)
    .filter({visible: true})
    .first()
    .waitFor();
}

export async function openWeatherTable(page: Page) {
  await pressButton(page, 'weather.open');
  await page.getByRole('row').first().waitFor();
}
