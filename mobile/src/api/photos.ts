import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { Photo } from '@zaure/domain/listings';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../lib/device';
import { RequestError } from '../lib/errors';
import { showErrorToast } from '../lib/toasts';
import {
  addUpload,
  removeUpload,
  setUploadProgress,
  setUploadStatus,
  type PhotoUpload,
} from '../stores/photoUploadsStore';
import { sendRequest } from './httpClient';
import { getOwnerListingKey, invalidateListings } from './ownerListings';
import { uploadPhoto } from './photoUpload';
import { queryClient } from './queryClient';

const REFUSED_FILE_STATUSES: unknown[] = [400, 413, 415];
const REORDER_MUTATION_KEY = ['photoOrder'];

// Uploads run one at a time, so photos keep the order in which they were picked.
let uploadQueue = Promise.resolve();

function updateCachedPhotos(listingId: string, updatePhotos: (photos: Photo[]) => Photo[]): void {
  queryClient.setQueryData<OwnerListing>(
    getOwnerListingKey(listingId),
    (listing) => listing && { ...listing, photos: updatePhotos(listing.photos) }
  );
}

function omitPhoto(photos: Photo[], photoId: string): Photo[] {
  return photos.filter(({ id }) => id !== photoId);
}

async function sendUpload(device: Device, upload: PhotoUpload): Promise<void> {
  const { signal } = upload.abortController;
  if (signal.aborted) return;
  try {
    const photo = await uploadPhoto<Photo>(device, {
      method: 'POST',
      url: `/listings/${upload.listingId}/photos`,
      params: { clientId: upload.id },
      photoUri: upload.photoUri,
      signal,
      onProgress: (progress) => setUploadProgress(upload.id, progress),
    });
    // A refetch can deliver the photo before this response does.
    updateCachedPhotos(upload.listingId, (photos) => [...omitPhoto(photos, photo.id), photo]);
    removeUpload(upload);
  } catch (error) {
    if (signal.aborted) return;
    const isRefused = error instanceof RequestError && REFUSED_FILE_STATUSES.includes(error.status);
    setUploadStatus(upload.id, isRefused ? 'refused' : 'failed');
    setUploadProgress(upload.id, 0);
    showErrorToast(error);
  } finally {
    void invalidateListings();
  }
}

/** Queues a new or failed upload. It continues after the editor closes. */
export function enqueueUpload(device: Device, upload: PhotoUpload): void {
  setUploadStatus(upload.id, 'pending');
  uploadQueue = uploadQueue.then(() => sendUpload(device, upload));
}

export function startUpload(device: Device, listingId: string, photoUri: string): void {
  const upload: PhotoUpload = {
    id: randomUUID(),
    listingId,
    photoUri,
    status: 'pending',
    abortController: new AbortController(),
  };
  addUpload(upload);
  enqueueUpload(device, upload);
}

/** The mutation's variable is every photo in the new order, which is shown at once. */
export function useReorderPhotosMutation(
  listingId: string
): UseMutationResult<void, Error, Photo[]> {
  return useMutation({
    mutationKey: REORDER_MUTATION_KEY,
    scope: { id: 'photoOrder' },
    mutationFn: (photos) =>
      sendRequest('PUT', `/listings/${listingId}/photos/order`, {
        data: { photoIds: photos.map(({ id }) => id) },
      }),
    async onMutate(photos) {
      await queryClient.cancelQueries({ queryKey: getOwnerListingKey(listingId) });
      updateCachedPhotos(listingId, () => photos);
    },
    onError: (error) => showErrorToast(error),
    onSettled() {
      // A refetch between two queued moves would briefly show the earlier order.
      const isLastMove = queryClient.isMutating({ mutationKey: REORDER_MUTATION_KEY }) === 1;
      if (isLastMove) void invalidateListings();
    },
  });
}

/** The mutation's variable is the photo id. */
export function useDeletePhotoMutation(listingId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (photoId) => sendRequest('DELETE', `/listings/${listingId}/photos/${photoId}`),
    onSuccess(_body, photoId) {
      updateCachedPhotos(listingId, (photos) => omitPhoto(photos, photoId));
      void invalidateListings();
    },
  });
}
