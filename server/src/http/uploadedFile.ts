import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {createFieldError, ProblemError} from './problem.js';

/** Reads the multipart part named `file` into memory. A file over `maxSizeBytes` gives a 413 problem. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  maxSizeBytes: number,
): Promise<Buffer> {
  const parseMultipart = multer({
    limits: {fileSize: maxSizeBytes, files: 1, fields: 10},
  }).single('file');
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw new ProblemError(
        413,
        'fileTooLarge',
        `file must be at most ${maxSizeBytes} bytes`,
      );
    }
    throw new ProblemError(
      400,
      'malformedRequest',
      'body must be multipart/form-data with one part named file',
    );
  }
  if (!request.file) {
    throw createFieldError({
      field: 'file',
      code: 'required',
      detail: 'multipart part file is required',
    });
  }
  return request.file.buffer;
}
