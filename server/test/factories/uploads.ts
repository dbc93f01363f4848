import sharp from 'sharp';
import type {TestUser} from './users.js';

export function createImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'green'}});
}

/** Uploads an image as `user` and returns its URL. */
export async function createUpload(user: TestUser): Promise<string> {
  const response = await user.api
    .post('/uploads')
    .attach('file', await createImage().jpeg().toBuffer(), 'photo.jpg')
    .expect(201);
  return response.body.url;
}
