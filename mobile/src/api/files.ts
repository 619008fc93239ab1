import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosResponseHeaders } from 'axios';
import { useDevice } from '../lib/device';
import type { SharedFile } from '../lib/sharedFile';
import { showErrorToast } from '../lib/toasts';
import { sendRequest } from './httpClient';

export interface RemoteFile extends Omit<SharedFile, 'content'> {
  url: string;
  params?: object;
}

/** An error body also arrives as bytes, and sendRequest needs its code to refresh a token. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders, status = 0): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return status >= 400 && isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Downloads a file as the current user and opens the share sheet for it. */
export function useShareFileMutation(): UseMutationResult<void, Error, RemoteFile> {
  const { shareFile } = useDevice();

  return useMutation({
    async mutationFn({ url, params, name, mimeType }) {
      const body = await sendRequest<ArrayBuffer>('GET', url, {
        params,
        responseType: 'arraybuffer',
        transformResponse: parseErrorBody,
      });
      await shareFile({ name, mimeType, content: new Uint8Array(body) });
    },
    onError: (error) => showErrorToast(error),
  });
}
