import type {Locator} from '@playwright/test';

/** Presses `button` and answers the document picker that it opens. */
export async function chooseFile(
  button: Locator,
  content: string | Buffer,
  name = 'autumn-final.csv',
) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
