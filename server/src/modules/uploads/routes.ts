import {z} from 'zod';
import {createNotFoundError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {readUploadedFile} from '../../http/uploadedFile.js';
import {getStoredFileName, storeImage} from './imageFiles.js';
import {imageSizeSchema, uploadParamsSchema} from './schemas.js';

const MAX_IMAGE_SIZE_BYTES = 10 * 1024 * 1024;

const uploadImageRoute = defineRoute({
  method: 'post',
  path: '/uploads',
  operationId: 'uploadImage',
  summary: 'Upload an image',
  access: 'user',
  acceptsFile: true,
  status: 201,
  response: z.object({url: z.string()}),
  problems: {
    413: 'The file is over 10 MiB or 64 megapixels.',
    415: 'The file is not a supported image.',
  },
  async handler(
    {caller, request, response},
    {database, imageStorage, consumeRateLimit},
  ) {
    await consumeRateLimit('upload', caller.id);
    const bytes = await readUploadedFile(
      request,
      response,
      MAX_IMAGE_SIZE_BYTES,
    );
    return {url: await storeImage(database, imageStorage, caller.id, bytes)};
  },
});

const getImageRoute = defineRoute({
  method: 'get',
  path: '/uploads/:fileName',
  operationId: 'getImage',
  summary: 'Download an image',
  access: 'public',
  params: uploadParamsSchema,
  query: z.object({size: imageSizeSchema.default('full')}),
  contentType: 'image/jpeg',
  response: z.string().meta({format: 'binary'}),
  problems: {404: 'The image does not exist.'},
  async handler({params, query, response}, {imageStorage}) {
    const bytes = await imageStorage.readImage(
      getStoredFileName(params.fileName, query.size),
    );
    if (!bytes) {
      throw createNotFoundError('upload', params.fileName);
    }
    // `private` keeps a proxy from serving a photo after its owner deletes it.
    response.setHeader('Cache-Control', 'private, max-age=31536000, immutable');
    return bytes;
  },
});

export const uploadRoutes = [uploadImageRoute, getImageRoute];
