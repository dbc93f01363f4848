import {expect, test, type Page} from '@playwright/test';
import {createInstance} from 'i18next';
import en from '../../translations/en.json';
import zhHans from '../../translations/zh-Hans.json';
import {getButton} from './app';

const translator = createInstance();
void translator.init({
  resources: {en: {translation: en}, 'zh-Hans': {translation: zhHans}},
  interpolation: {escapeValue: false},
});

/** Returns the text of `key` in the language of the running screenshot project. */
export function translateKey(key: string, values = {}) {
  return translator.t(key, {
    ...values,
    lng: test.info().project.use.locale === 'zh-CN' ? 'zh-Hans' : 'en',
  });
}

/** Presses the button whose label is the translation of `key`. */
export function pressButton(page: Page, key: string, values = {}) {
  return getButton(page, translateKey(key, values)).click();
}

/** Saves build/screenshots/<variant>/<name>.png once loading has ended and two frames in a row are equal. */
export async function saveScreenshot(
  page: Page,
  name: string,
  {isLoading = false} = {},
) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  // Playwright can scroll a clipped container, such as that of an opening sheet, which no user can.
  await page.locator('#phone div').evaluateAll(elements => {
    elements
      .filter(
        element =>
          element.scrollTop > 0 &&
          getComputedStyle(element).overflowY === 'hidden',
      )
      .forEach(element => (element.scrollTop = 0));
  });
  const path = `build/screenshots/${test.info().project.name.replace('screenshots-', '')}/${name}.png`;
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({path});
        const isStable = frame.equals(previousFrame) || isLoading;
        previousFrame = frame;
        return isStable;
      },
      {intervals: [250]},
    )
    .toBe(true);
}
