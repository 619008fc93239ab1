import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createFieldError, HttpError } from '../../lib/httpError';

const MAX_PHOTO_MEGABYTES = 20;
const INVALID_UPLOAD_MESSAGE = 'We did not receive the photo. Send one photo at a time.';

// Uploads wait for the image pipeline in the system's temporary directory and not in memory.
const parseMultipartBody = promisify(
  multer({
    storage: diskStorage({}),
    limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
  }).single('photo')
);

function convertUploadError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = `That photo is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB.`;
    return new HttpError(413, 'photo_too_large', message);
  }
  // A failed system call, such as a write to a full disk, is not the client's error.
  if (error instanceof Error && 'syscall' in error) return error;
  return createFieldError('photo', INVALID_UPLOAD_MESSAGE);
}

/** Passes the multipart field "photo" to `processFile` as a temporary file, then deletes it. */
export async function receivePhoto<Result>(
  request: Request,
  response: Response,
  processFile: (filePath: string) => Promise<Result>
): Promise<Result> {
  await parseMultipartBody(request, response).catch((error: unknown) => {
    throw convertUploadError(error);
  });
  if (!request.file) throw createFieldError('photo', INVALID_UPLOAD_MESSAGE);

  try {
    return await processFile(request.file.path);
  } finally {
    await rm(request.file.path, { force: true });
  }
}
