import type { Device } from '../lib/device';
import { RequestError } from '../lib/errors';
import { convertToJpeg } from '../lib/photoConversion';
import { sendRequest } from './httpClient';

// A photo of 600 kB takes over a minute on a congested mobile network.
const UPLOAD_TIMEOUT_MS = 120_000;

const UNREADABLE_PHOTO_ERROR = {
  code: 'unreadable_photo',
  message: 'This file is not a photo that we can open. Choose another.',
};

interface PhotoUploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  params?: object;
  /** A local URI from the photo picker. */
  photoUri: string;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(progress: number): void;
}

/** Converts and downsizes a picked photo, then sends it as the multipart field `photo`. */
export async function uploadPhoto<Body>(
  device: Device,
  { method, url, params, photoUri, signal, onProgress }: PhotoUploadRequest
): Promise<Body> {
  const jpegUri = await convertToJpeg(photoUri).catch(() => {
    throw new RequestError(UNREADABLE_PHOTO_ERROR, 415);
  });
  return sendRequest<Body>(method, url, {
    params,
    data: await device.createPhotoForm(jpegUri),
    // Android refuses form parts under axios's default type. The platform appends the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
