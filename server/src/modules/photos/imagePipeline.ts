import { MAX_PHOTO_SIDE_PX } from '@zaure/domain/listingDrafts';
import { createReadStream } from 'node:fs';
import { buffer as readStream } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { HttpError } from '../../lib/httpError';
import type { PhotoFiles } from './photoFiles';

export interface ProcessedPhoto {
  files: PhotoFiles;
  placeholderHash: string;
}

const MAX_MEGAPIXELS = 60;
const CARD_SIDE_PX = 1080;
const THUMBNAIL_SIDE_PX = 480;
const PLACEHOLDER_SIDE_PX = 32;
const AVATAR_SIDE_PX = 320;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a)/;

// A conversion occupies a core, and one of the four libuv threads that password hashing also uses.
const limitConcurrency = pLimit(1);
// Each input is read once, so libvips's cache would only retain memory and deleted files.
sharp.cache(false);

/** Reads the signature itself, so that no other libvips decoder ever parses an upload. */
async function assertJpegOrPng(filePath: string): Promise<void> {
  const header = await readStream(createReadStream(filePath, { end: 7 }));
  if (!JPEG_OR_PNG_SIGNATURE.test(header.toString('hex'))) {
    throw new HttpError(415, 'unsupported_photo', 'That file is not a JPEG or PNG photo.');
  }
}

function throwDamagedPhotoError(): never {
  throw new HttpError(400, 'damaged_photo', 'That photo is damaged or incomplete. Try another.');
}

/** Checks an upload and returns it upright, opaque and without metadata, as `encode` specifies. */
async function convertUpload(filePath: string, encode: (image: Sharp) => Sharp): Promise<Buffer> {
  await assertJpegOrPng(filePath);
  // The default failOn level also rejects the harmless warnings that some phone cameras cause.
  const image = sharp(filePath, { failOn: 'error', limitInputPixels: false });

  const { width, height } = await image.metadata().catch(throwDamagedPhotoError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `That photo is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`;
    throw new HttpError(413, 'photo_too_large', message);
  }
  return encode(image.autoOrient().flatten({ background: 'white' }))
    .toBuffer()
    .catch(throwDamagedPhotoError);
}

function createDownsizeOptions(maxSidePx: number): ResizeOptions {
  return { width: maxSidePx, height: maxSidePx, fit: 'inside', withoutEnlargement: true };
}

function createVariant(source: Buffer, maxSidePx: number, quality: number): Promise<Buffer> {
  return sharp(source).resize(createDownsizeOptions(maxSidePx)).webp({ quality }).toBuffer();
}

async function calculatePlaceholderHash(source: Buffer): Promise<string> {
  const { data, info } = await sharp(source)
    .resize(createDownsizeOptions(PLACEHOLDER_SIDE_PX))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export function processListingPhoto(filePath: string): Promise<ProcessedPhoto> {
  return limitConcurrency(async () => {
    const full = await convertUpload(filePath, (image) =>
      image.resize(createDownsizeOptions(MAX_PHOTO_SIDE_PX)).jpeg({ quality: 82 })
    );
    const card = await createVariant(full, CARD_SIDE_PX, 72);
    const thumbnail = await createVariant(full, THUMBNAIL_SIDE_PX, 66);
    const placeholderHash = await calculatePlaceholderHash(thumbnail);
    return { files: { full, card, thumbnail }, placeholderHash };
  });
}

/** Returns a square WebP. */
export function processAvatar(filePath: string): Promise<Buffer> {
  return limitConcurrency(() =>
    convertUpload(filePath, (image) => image.resize(AVATAR_SIDE_PX, AVATAR_SIDE_PX).webp())
  );
}
