import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { getSuccessBody, signedOutClient } from '../../support/apiClient';
import { createCompletedBooking } from '../../support/bookings';
import {
  addPhotos,
  createDraftListing,
  getLocationId,
  submitListing,
  uploadListingPhoto,
  verifyListing,
} from '../../support/listings';
import { postReview } from '../../support/reviews';
import { downloadFile } from '../support/images';

const IMAGE_DIRECTORY_URL = new URL('../../../dev/seed/images/', import.meta.url);
const COVER_FILE_NAMES_BY_AREA = {
  Ajah: 'living-room-01.jpg',
  Yaba: 'living-room-02.jpg',
  Ikoyi: 'bedroom-01.jpg',
  Lekki: 'bedroom-02.jpg',
  Maitama: 'exterior-01.jpg',
  Wuse: 'exterior-07.jpg',
};

/** The default pin is in Ikeja, so the listing is in every carousel of a Home that is loaded there. */
async function createFeaturedListing(areaName: string, coverFileName: string) {
  const draft = await createDraftListing({ locationId: await getLocationId(areaName) });
  const cover = await readFile(new URL(coverFileName, IMAGE_DIRECTORY_URL));
  await getSuccessBody(uploadListingPhoto(draft, cover));
  await addPhotos(draft, 2);
  await getSuccessBody(submitListing(draft));
  const booking = await createCompletedBooking(await verifyListing(draft));
  await getSuccessBody(postReview(booking, { starCount: 5 }));
}

test('keeps a full Home within 500 kB when no thumbnail is cached', async () => {
  for (const [areaName, coverFileName] of Object.entries(COVER_FILE_NAMES_BY_AREA)) {
    await createFeaturedListing(areaName, coverFileName);
  }

  const feed = await getSuccessBody(
    signedOutClient.get('/home', { latitude: 6.5965, longitude: 3.342 })
  );
  const photos = [
    ...[...feed.nearby, ...feed.topRated, ...feed.newest].map(({ coverPhoto }) => coverPhoto),
    ...feed.popularAreas.map(({ photo }) => photo),
  ];
  const thumbnails = await Promise.all(
    photos.map(({ thumbnailUrl }) => downloadFile(thumbnailUrl))
  );

  const byteCount = gzipSync(JSON.stringify(feed)).length + Buffer.concat(thumbnails).length;
  expect(thumbnails).toHaveLength(24);
  expect(byteCount).toBeLessThanOrEqual(500_000);
});
