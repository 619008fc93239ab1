import { canSubmitListing, MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '@zaure/domain/listingDrafts';
import type { Photo } from '@zaure/domain/listings';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { updateListing, type ListingRow } from '../listings/listings.repository';
import { getOwnListing, runWithOwnListing } from '../listings/ownership.service';
import type { ProcessedPhoto } from './imagePipeline';
import { deletePhotoFiles, savePhotoFiles } from './photoFiles';
import { toPhoto } from './photos.mapper';
import {
  deletePhoto,
  findPhotoByClientId,
  insertPhotos,
  listPhotos,
  updatePhotoPositions,
  type NewPhoto,
  type PhotoRow,
} from './photos.repository';

function assertBelowPhotoLimit(photoCount: number): void {
  if (photoCount >= MAX_PHOTO_COUNT) {
    const message = `A listing can have up to ${MAX_PHOTO_COUNT} photos. Delete one to add another.`;
    throw new HttpError(409, 'photo_limit_reached', message);
  }
}

/** Refuses an upload before it is decoded. addPhoto repeats the checks under the row lock. */
export async function assertUploadAllowed(
  { database }: ServerContext,
  ownerId: string,
  listingId: string,
  clientId: string | undefined
): Promise<void> {
  await getOwnListing(database, ownerId, listingId);
  if (clientId && (await findPhotoByClientId(database, listingId, clientId))) return;
  assertBelowPhotoLimit((await listPhotos(database, listingId)).length);
}

export async function addPhoto(
  context: ServerContext,
  ownerId: string,
  listingId: string,
  { files, placeholderHash }: ProcessedPhoto,
  clientId?: string
): Promise<Photo> {
  const newPhoto = { id: randomUUID(), placeholderHash, clientId };
  let storedPhoto: PhotoRow | undefined;
  try {
    // The files are written first, so that a committed row always has them.
    await savePhotoFiles(context.photoStorage, newPhoto.id, files);
    storedPhoto = await runWithOwnListing(context, ownerId, listingId, (transaction, listing) =>
      appendPhoto(transaction, listing, newPhoto)
    );
    return toPhoto(context, storedPhoto);
  } finally {
    if (storedPhoto?.id !== newPhoto.id) await deletePhotoFiles(context.photoStorage, [newPhoto]);
  }
}

async function appendPhoto(
  transaction: Transaction,
  listing: ListingRow,
  photo: NewPhoto
): Promise<PhotoRow> {
  // A retry after a lost response must not add the photo that it already added.
  const existingPhoto =
    photo.clientId && (await findPhotoByClientId(transaction, listing.id, photo.clientId));
  if (existingPhoto) return existingPhoto;

  const photos = await listPhotos(transaction, listing.id);
  assertBelowPhotoLimit(photos.length);
  await insertPhotos(transaction, listing.id, [photo], photos.length);
  await updateListing(transaction, listing.id, { revision: listing.revision + 1 });
  return photo;
}

/** The first of `photoIds` becomes the cover. */
export function reorderPhotos(
  context: ServerContext,
  ownerId: string,
  listingId: string,
  photoIds: string[]
): Promise<void> {
  return runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    const photos = await listPhotos(transaction, listingId);
    const isPermutation =
      photos.length === photoIds.length && photos.every(({ id }) => photoIds.includes(id));
    if (!isPermutation) {
      throw new HttpError(409, 'photos_changed', 'The photos have changed. Arrange them again.');
    }
    if (photos.every(({ id }, index) => id === photoIds[index])) return;

    await updatePhotoPositions(transaction, listingId, photoIds);
    await updateListing(transaction, listingId, { revision: listing.revision + 1 });
  });
}

export async function removePhoto(
  context: ServerContext,
  ownerId: string,
  listingId: string,
  photoId: string
): Promise<void> {
  await runWithOwnListing(context, ownerId, listingId, async (transaction, listing) => {
    const photoIds = (await listPhotos(transaction, listingId)).map(({ id }) => id);
    if (!photoIds.includes(photoId)) throw createNotFoundError('photo');

    const remainingIds = photoIds.filter((id) => id !== photoId);
    if (!canSubmitListing(listing.status) && remainingIds.length < MIN_PHOTO_COUNT) {
      const message = `A listing needs at least ${MIN_PHOTO_COUNT} photos. Add another before you delete this one.`;
      throw new HttpError(409, 'too_few_photos', message);
    }
    await deletePhoto(transaction, photoId);
    await updatePhotoPositions(transaction, listingId, remainingIds);
    await updateListing(transaction, listingId, { revision: listing.revision + 1 });
  });
  await deletePhotoFiles(context.photoStorage, [{ id: photoId }]);
}
