import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { subscribeToSignOut } from './sessionStore';

/** A listing photo that the server does not have yet. */
export interface PhotoUpload {
  /** Sent as clientId, so that a retry cannot add the photo twice. */
  id: string;
  listingId: string;
  photoUri: string;
  /** A failed upload can be retried. A refused one has a file that would be refused again. */
  status: 'pending' | 'failed' | 'refused';
  abortController: AbortController;
}

interface PhotoUploadsState {
  uploads: PhotoUpload[];
  /** The upload being sent. It is separate so that progress re-renders only one tile. */
  transfer?: { uploadId: string; progress: number };
}

const usePhotoUploadsStore = create<PhotoUploadsState>(() => ({ uploads: [] }));

export function usePhotoUploads(listingId: string): PhotoUpload[] {
  return usePhotoUploadsStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.listingId === listingId))
  );
}

/** The sent fraction, from 0 to 1. */
export function useUploadProgress(uploadId: string): number {
  return usePhotoUploadsStore(({ transfer }) =>
    transfer?.uploadId === uploadId ? transfer.progress : 0
  );
}

export function addUpload(upload: PhotoUpload): void {
  usePhotoUploadsStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function setUploadStatus(uploadId: string, status: PhotoUpload['status']): void {
  usePhotoUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, status } : upload)),
  }));
}

export function setUploadProgress(uploadId: string, progress: number): void {
  usePhotoUploadsStore.setState({ transfer: { uploadId, progress } });
}

/** Also cancels the upload if it is queued or being sent. */
export function removeUpload({ id, abortController }: PhotoUpload): void {
  abortController.abort();
  usePhotoUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

subscribeToSignOut(() => usePhotoUploadsStore.getState().uploads.forEach(removeUpload));
