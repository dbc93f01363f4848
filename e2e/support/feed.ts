import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import type {Locator, Page} from '@playwright/test';
import type {TestSession} from './api';

const IMAGE_DIRECTORY = 'server/dev/seed/images';

/** Presses `pickerButton` and chooses `count` sample images. */
export async function chooseSamplePhotos(pickerButton: Locator, count: number) {
  const fileNames = readdirSync(IMAGE_DIRECTORY);
  const fileChooser = pickerButton.page().waitForEvent('filechooser');
  await pickerButton.click();
  await (
    await fileChooser
  ).setFiles(
    Array.from(
      {length: count},
      (_, index) => `${IMAGE_DIRECTORY}/${fileNames[index % fileNames.length]}`,
    ),
  );
}

/** Publishes a post over HTTP and returns its id. */
export async function publishPost(session: TestSession, text: string) {
  const postId = randomUUID();
  await session.api.put(`/posts/${postId}`, {data: {text}});
  return postId;
}

export function getPostCard(page: Page, text: string) {
  return page.getByRole('article').filter({hasText: text});
}
