import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { Photo } from '@zaure/domain/listings';
import { showErrorToast } from '../lib/toasts';
import { sendRequest } from './httpClient';
import { getOwnerListingQueryKey, invalidateListings } from './ownerListings';
import { queryClient } from './queryClient';

const REORDER_MUTATION_KEY = ['photoOrder'];

function updateCachedPhotos(listingId: string, updatePhotos: (photos: Photo[]) => Photo[]): void {
  queryClient.setQueryData<OwnerListing>(
    getOwnerListingQueryKey(listingId),
    (listing) => listing && { ...listing, photos: updatePhotos(listing.photos) }
  );
}

function omitPhoto(photos: Photo[], photoId: string): Photo[] {
  return photos.filter(({ id }) => id !== photoId);
}

export function appendCachedPhoto(listingId: string, photo: Photo): void {
  // A refetch can deliver the photo before the response to its upload does.
  updateCachedPhotos(listingId, (photos) => [...omitPhoto(photos, photo.id), photo]);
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
      await queryClient.cancelQueries({ queryKey: getOwnerListingQueryKey(listingId) });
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
