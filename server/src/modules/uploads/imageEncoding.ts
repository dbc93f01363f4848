import sharp from 'sharp';
import {ProblemError} from '../../http/problem.js';
import type {ImageSize} from './schemas.js';

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);
const MAX_PIXEL_COUNT = 64_000_000;
const MAX_SIDE_PX: Record<ImageSize, number> = {full: 2048, thumbnail: 640};

function throwUnsupportedImage(): never {
  throw new ProblemError(
    415,
    'unsupportedImage',
    'file must be a valid JPEG, PNG, WebP or GIF image',
  );
}

/** Returns an upright JPEG without metadata. The input's type is detected from `bytes`. */
export async function encodeImage(
  bytes: Buffer,
  size: ImageSize,
): Promise<Buffer> {
  if (bytes.length === 0) {
    throwUnsupportedImage();
  }
  // sharp's own limit is off so that the check below can give its specific problem.
  const image = sharp(bytes, {limitInputPixels: false});
  const {format, width, height} = await image
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.has(format)) {
    throwUnsupportedImage();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ProblemError(
      413,
      'imageTooLarge',
      `image must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  return image
    .autoOrient()
    .resize(MAX_SIDE_PX[size], MAX_SIDE_PX[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer()
    .catch(throwUnsupportedImage);
}
