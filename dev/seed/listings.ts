import { createDraft } from '@zaure/server/modules/listings/drafts.service';
import { editListing } from '@zaure/server/modules/listings/editing.service';
import {
  isSubmittedListing,
  type SubmittedListingRow,
} from '@zaure/server/modules/listings/listings.repository';
import { pauseListing, submitListing } from '@zaure/server/modules/listings/status.service';
import {
  processListingPhoto,
  type ProcessedPhoto,
} from '@zaure/server/modules/photos/imagePipeline';
import { addPhoto } from '@zaure/server/modules/photos/photos.service';
import { rejectListing, verifyListing } from '@zaure/server/modules/verification/decisions.service';
import path from 'node:path';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { setClockToPast } from './clock';
import { ABUJA_LISTINGS } from './sampleListings/abuja';
import { IBADAN_LISTINGS } from './sampleListings/ibadan';
import { LAGOS_ISLAND_LISTINGS } from './sampleListings/lagosIsland';
import { LAGOS_MAINLAND_LISTINGS } from './sampleListings/lagosMainland';
import { PORT_HARCOURT_LISTINGS } from './sampleListings/portHarcourt';
import type { SampleListing } from './sampleListings/sampleListing';
import { REPRICED_LISTING, UNLISTED_LISTINGS } from './sampleListings/unlisted';

const SAMPLE_LISTINGS = [
  ...LAGOS_ISLAND_LISTINGS,
  ...LAGOS_MAINLAND_LISTINGS,
  ...ABUJA_LISTINGS,
  ...PORT_HARCOURT_LISTINGS,
  ...IBADAN_LISTINGS,
  ...UNLISTED_LISTINGS,
].sort((first, second) => second.ageDays - first.ageDays);

const REJECTION_REASON =
  'The photos do not show the bedrooms or the outside. Add them and submit again.';

const processedImages = new Map<string, Promise<ProcessedPhoto>>();

/** Several listings share each image, so the pipeline's result is cached. */
function processImage(imageName: string): Promise<ProcessedPhoto> {
  const filePath = path.join(import.meta.dirname, 'images', `${imageName}.jpg`);
  const processedImage = processedImages.get(imageName) ?? processListingPhoto(filePath);
  processedImages.set(imageName, processedImage);
  return processedImage;
}

/** Takes a listing from draft to its status, and returns its id. */
async function seedListing(
  server: DevServer,
  userIds: SeedUserIds,
  { owner, ageDays, images, status = 'verified', ...input }: SampleListing
): Promise<string> {
  const { context } = server;
  const ownerId = userIds[owner];
  // dayjs rounds a count of days, and ageDays can be a fraction.
  setClockToPast(server, ageDays * 24, 'hour');

  const { id } = await createDraft(context, ownerId, input);
  for (const photo of await Promise.all(images.map(processImage))) {
    await addPhoto(context, ownerId, id, photo);
  }
  if (status === 'draft') return id;

  const { revision } = await submitListing(context, ownerId, id);
  if (status === 'rejected') {
    await rejectListing(context, userIds.admin, id, { reason: REJECTION_REASON });
  }
  if (status === 'verified' || status === 'paused') {
    await verifyListing(context, userIds.admin, id, revision);
  }
  if (status === 'paused') await pauseListing(context, ownerId, id);
  return id;
}

async function seedRepricedListing(server: DevServer, userIds: SeedUserIds): Promise<void> {
  const listingId = await seedListing(server, userIds, REPRICED_LISTING);
  setClockToPast(server, 2, 'day');
  await editListing(server.context, userIds[REPRICED_LISTING.owner], listingId, {
    priceKobo: 5_200_000_00,
    waterSource: 'treated_borehole',
  });
}

export async function seedListings(server: DevServer, userIds: SeedUserIds): Promise<void> {
  for (const sample of SAMPLE_LISTINGS) await seedListing(server, userIds, sample);
  await seedRepricedListing(server, userIds);
  processedImages.clear();
}

export async function getSeedListing(
  { context }: DevServer,
  title: string
): Promise<SubmittedListingRow> {
  const listing = await context.database
    .selectFrom('listings')
    .selectAll()
    .where('title', '=', title)
    .executeTakeFirst();
  if (!listing || !isSubmittedListing(listing)) {
    throw new Error(`No submitted sample listing has title "${title}"`);
  }
  return listing;
}
