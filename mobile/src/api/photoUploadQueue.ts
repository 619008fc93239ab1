import type { Photo } from '@zaure/domain/listings';
import { useEffect } from 'react';
import { useDevice, type Device } from '../lib/device';
import { hasErrorCode, RequestError } from '../lib/errors';
import { showErrorToast } from '../lib/toasts';
import { useIsOnline } from '../stores/connectionStore';
import {
  removeUploads,
  retryFailedUploads,
  setUploadProgress,
  setUploadStatus,
  subscribeToUploadRemoval,
  useNextPendingUpload,
  type PhotoUpload,
} from '../stores/photoUploadsStore';
import { invalidateListings } from './ownerListings';
import { appendCachedPhoto } from './photos';
import { uploadPhoto } from './photoUpload';

const INVALID_FILE_STATUSES: unknown[] = [400, 413, 415];

function handleUploadError(upload: PhotoUpload, error: unknown): void {
  // The draft was deleted on another phone.
  if (hasErrorCode(error, 'not_found')) {
    return removeUploads(({ listingId }) => listingId === upload.listingId);
  }
  const isInvalid = error instanceof RequestError && INVALID_FILE_STATUSES.includes(error.status);
  setUploadStatus(upload.id, isInvalid ? 'invalid' : 'failed');
  showErrorToast(error);
}

async function sendUpload(device: Device, upload: PhotoUpload, signal: AbortSignal): Promise<void> {
  setUploadProgress(upload.id, 0);
  try {
    const photo = await uploadPhoto<Photo>(device, {
      method: 'POST',
      url: `/listings/${upload.listingId}/photos`,
      params: { clientId: upload.id },
      photoUri: upload.fileUri,
      signal,
      onProgress: (progress) => setUploadProgress(upload.id, progress),
    });
    appendCachedPhoto(upload.listingId, photo);
    removeUploads(({ id }) => id === upload.id);
  } catch (error) {
    if (!signal.aborted) handleUploadError(upload, error);
  }
  void invalidateListings();
}

/**
 * Sends the queued listing photos while online, on every screen. One is sent at a time, so photos
 * keep the order of selection. Failed uploads are retried on launch and on reconnection.
 */
export function usePhotoUploadQueue(): void {
  const device = useDevice();
  const isOnline = useIsOnline();
  const nextUpload = useNextPendingUpload();

  useEffect(() => {
    if (!isOnline || !nextUpload) return;
    const abortController = new AbortController();
    void sendUpload(device, nextUpload, abortController.signal);
    return () => abortController.abort();
  }, [device, isOnline, nextUpload]);

  useEffect(() => {
    if (isOnline) retryFailedUploads();
  }, [isOnline]);

  useEffect(
    () => subscribeToUploadRemoval(({ fileName }) => void device.fileStorage.deleteFile(fileName)),
    [device]
  );
}
