import { queryOptions, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { ListingSummary } from '@zaure/domain/listings';
import type { Page } from '@zaure/domain/pagination';
import type { WishlistIds } from '@zaure/domain/wishlist';
import { showErrorToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

interface WishlistChange {
  listingId: string;
  isSaved: boolean;
}

const WISHLIST_MUTATION_KEY = ['wishlist'];

const wishlistIdsOptions = queryOptions({
  queryKey: ['wishlist', 'ids'],
  queryFn: ({ signal }) => sendRequest<WishlistIds>('GET', '/wishlist/ids', { signal }),
  // Every card subscribes, so a shorter time would refetch while a list scrolls.
  staleTime: 60_000,
  meta: { persist: true, isSilent: true },
});

export function useWishlistQuery(): PagedQuery<Page<ListingSummary>> {
  return usePagedQuery({
    queryKey: ['wishlist', 'listings'],
    url: '/wishlist',
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

/** Re-renders its caller only when the result for listingId changes. */
export function useIsInWishlist(listingId: string): boolean {
  const { data: isSaved = false } = useQuery({
    ...wishlistIdsOptions,
    enabled: useIsSignedIn(),
    // Without it, every unsaved card would re-render when its data changes from undefined to false.
    placeholderData: { listingIds: [] },
    select: ({ listingIds }) => listingIds.includes(listingId),
  });
  return isSaved;
}

function updateCachedIds({ listingId, isSaved }: WishlistChange): void {
  queryClient.setQueryData(wishlistIdsOptions.queryKey, (wishlist) => {
    const otherIds = wishlist?.listingIds.filter((id) => id !== listingId) ?? [];
    return { listingIds: isSaved ? [listingId, ...otherIds] : otherIds };
  });
}

/** Updates the cache before the request, and rolls it back when the request fails. */
export function useWishlistMutation(): UseMutationResult<void, Error, WishlistChange> {
  return useMutation({
    mutationKey: WISHLIST_MUTATION_KEY,
    // A shared scope sends the requests in order, so the server ends on the last press.
    scope: { id: 'wishlist' },
    mutationFn: ({ listingId, isSaved }) =>
      sendRequest(isSaved ? 'PUT' : 'DELETE', `/wishlist/${listingId}`),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: wishlistIdsOptions.queryKey });
      updateCachedIds(change);
    },
    onError(error, change) {
      updateCachedIds({ ...change, isSaved: !change.isSaved });
      showErrorToast(error);
    },
    onSettled() {
      // A refetch while other changes are queued would overwrite their optimistic state.
      const isLastChange = queryClient.isMutating({ mutationKey: WISHLIST_MUTATION_KEY }) === 1;
      if (isLastChange) void invalidateResources('wishlist');
    },
  });
}
