import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Review, ReviewInput, ReviewPage } from '@zaure/domain/reviews';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

export function useListingReviewsQuery(listingId: string): PagedQuery<ReviewPage> {
  return usePagedQuery({
    queryKey: ['reviews', 'listing', listingId],
    url: `/listings/${listingId}/reviews`,
    meta: { persist: true },
  });
}

export function useOwnerReviewsQuery(): PagedQuery<ReviewPage> {
  return usePagedQuery({
    queryKey: ['reviews', 'owner'],
    url: '/owner/reviews',
    meta: { persist: true },
  });
}

export function useCreateReviewMutation(
  bookingId: string
): UseMutationResult<Review, Error, ReviewInput> {
  return useMutation({
    mutationFn: (input) =>
      sendRequest<Review>('POST', `/bookings/${bookingId}/review`, { data: input }),
    onSuccess: () =>
      void invalidateResources('reviews', 'bookings', 'listings', 'search', 'home', 'wishlist'),
  });
}
