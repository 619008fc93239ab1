import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createDraftListing, uploadListingPhoto } from '../../support/listings';
import { createImage, downloadFile } from '../support/images';

const SAMPLE_PHOTO_URL = new URL('../../../dev/seed/images/exterior-07.jpg', import.meta.url);

async function uploadToNewDraft(content: Buffer) {
  const response = await uploadListingPhoto(await createDraftListing(), content);
  return response.body;
}

async function readMetadata(url: string) {
  return sharp(await downloadFile(url)).metadata();
}

/** Returns the red, green and blue of one pixel, each rounded to 0 or 1. */
async function readPixel(url: string, left: number, top: number) {
  const pixel = sharp(await downloadFile(url)).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())].map((value) => Math.round(value / 255));
}

describe('a 4000 × 3000 JPEG with EXIF orientation 6 and GPS tags', async () => {
  const redSquare = await createImage(400, 400, '#ff0000').png().toBuffer();
  const cameraPhoto = await createImage(4000, 3000)
    .composite([{ input: redSquare, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 26/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  test('is served at 1500 × 2000', async () => {
    const photo = await uploadToNewDraft(cameraPhoto);

    expect(await readMetadata(photo.url)).toMatchObject({
      format: 'jpeg',
      width: 1500,
      height: 2000,
    });
  });

  test('is rotated clockwise, which moves its top-left corner to the top right', async () => {
    const photo = await uploadToNewDraft(cameraPhoto);

    expect(await readPixel(photo.url, 1450, 50)).toEqual([1, 0, 0]);
  });

  test.each(['url', 'cardUrl', 'thumbnailUrl'])('has no metadata at its %s', async (urlField) => {
    const photo = await uploadToNewDraft(cameraPhoto);

    const { exif, xmp, iptc, icc, orientation } = await readMetadata(photo[urlField]);

    expect({ exif, xmp, iptc, icc, orientation }).toEqual({});
  });
});

test('does not enlarge a small photo', async () => {
  const photo = await uploadToNewDraft(await createImage(640, 480).jpeg().toBuffer());

  expect(await readMetadata(photo.url)).toMatchObject({ width: 640, height: 480 });
});

test('flattens a transparent PNG onto a white background', async () => {
  const photo = await uploadToNewDraft(await createImage(40, 30, '#00000000').png().toBuffer());

  expect(await readPixel(photo.url, 0, 0)).toEqual([1, 1, 1]);
});

test.each([
  ['a greyscale JPEG', createImage(40, 30).toColourspace('b-w').jpeg()],
  ['a CMYK JPEG', createImage(40, 30).toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG', createImage(40, 30).toColourspace('rgb16').png()],
  ['a 1 × 1 PNG', createImage(1, 1).png()],
  ['a 9000 × 2 PNG', createImage(9000, 2).png()],
])('accepts %s', async (_description, image) => {
  const draft = await createDraftListing();

  const response = await uploadListingPhoto(draft, await image.toBuffer());

  expect(response.status).toBe(201);
});

test.each([
  ['cardUrl', 1080],
  ['thumbnailUrl', 480],
])('serves %s as a WebP of %i px', async (urlField, width) => {
  const photo = await uploadToNewDraft(await createImage(1600, 1200).jpeg().toBuffer());

  expect(await readMetadata(photo[urlField])).toMatchObject({ format: 'webp', width });
});

test('keeps the thumbnail of a detailed photo under 30 kB', async () => {
  const photo = await uploadToNewDraft(await readFile(SAMPLE_PHOTO_URL));

  const thumbnail = await downloadFile(photo.thumbnailUrl);

  expect(thumbnail.length).toBeLessThan(30_000);
});

test('serves a photo as immutable for a year', async () => {
  const photo = await uploadToNewDraft(await createImage(40, 30).jpeg().toBuffer());

  const { headers } = await fetch(photo.thumbnailUrl, { method: 'HEAD' });

  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});
