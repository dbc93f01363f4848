import sharp from 'sharp';
import {expect, it} from 'vitest';
import {createImage} from '../factories/uploads.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const MAX_SIZE_BYTES = 10 * 1024 * 1024;

async function uploadFile(bytes: Buffer) {
  const user = await createUser(server);
  return user.api
    .post('/uploads')
    .attach('file', bytes, {filename: 'photo.heic', contentType: 'image/jpg'});
}

/** Uploads `bytes` and returns the metadata of the image that a visitor then downloads. */
async function readServedMetadata(bytes: Buffer, size = 'full') {
  const upload = await uploadFile(bytes);
  const download = await server.api
    .get(upload.body.url)
    .query({size})
    .expect(200);
  return sharp(download.body).metadata();
}

/** Decoders ignore the padding after the image's end marker. */
async function createPaddedJpeg(sizeBytes: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], sizeBytes);
}

it.each(['jpeg', 'png', 'webp', 'gif'] as const)(
  'detects %s from the bytes and serves a JPEG',
  async format => {
    const metadata = await readServedMetadata(
      await createImage().toFormat(format).toBuffer(),
    );

    expect(metadata.format).toBe('jpeg');
  },
);

it.each(['full', 'thumbnail'])(
  'removes the GPS position from the %s image',
  async size => {
    const photo = await createImage()
      .withExif({
        IFD3: {
          GPSMapDatum: 'WGS-84',
          GPSLatitudeRef: 'N',
          GPSLatitude: '39/1 40/1 48/1',
          GPSLongitudeRef: 'E',
          GPSLongitude: '116/1 24/1 0/1',
        },
      })
      .withXmp(
        '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 39,40.8N</x:xmpmeta>',
      )
      .jpeg()
      .toBuffer();
    expect(photo.includes('WGS-84') && photo.includes('39,40.8N')).toBe(true);

    const {exif, xmp} = await readServedMetadata(photo, size);

    expect([exif, xmp]).toEqual([undefined, undefined]);
  },
);

it('turns a photo upright by its orientation tag', async () => {
  const photo = await createImage(40, 30)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  expect(await readServedMetadata(photo)).toMatchObject({
    width: 30,
    height: 40,
  });
});

it.each([
  {size: 'full', width: 2048, height: 1024},
  {size: 'thumbnail', width: 640, height: 320},
])(
  'scales the $size image down to $width pixels',
  async ({size, width, height}) => {
    const photo = await createImage(3000, 1500).jpeg().toBuffer();

    expect(await readServedMetadata(photo, size)).toMatchObject({
      width,
      height,
    });
  },
);

it('accepts a file of exactly 10 MiB', async () => {
  const response = await uploadFile(await createPaddedJpeg(MAX_SIZE_BYTES));

  expect(response.status).toBe(201);
});

it('refuses a file of one byte over 10 MiB', async () => {
  const response = await uploadFile(await createPaddedJpeg(MAX_SIZE_BYTES + 1));

  expect(response.body).toMatchObject({status: 413, code: 'fileTooLarge'});
});

it('refuses an image of over 64 megapixels', async () => {
  const response = await uploadFile(
    await createImage(8001, 8000).jpeg({optimiseCoding: false}).toBuffer(),
  );

  expect(response.body).toMatchObject({status: 413, code: 'imageTooLarge'});
});

it.each([
  {name: 'an empty file', text: ''},
  {name: 'a text file', text: 'rank,ring,owner'},
  {
    name: 'an SVG image',
    text: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  },
])('refuses $name', async ({text}) => {
  const response = await uploadFile(Buffer.from(text));

  expect(response.body).toMatchObject({status: 415, code: 'unsupportedImage'});
});

it('refuses a truncated JPEG', async () => {
  const photo = await createImage(800, 600).jpeg().toBuffer();

  const response = await uploadFile(photo.subarray(0, 1000));

  expect(response.status).toBe(415);
});

it('refuses a file name that the server did not generate', async () => {
  const response = await server.api.get('/uploads/..%2Fphoto.jpg');

  expect(response.status).toBe(422);
});
