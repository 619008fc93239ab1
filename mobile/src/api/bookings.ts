import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Booking,
  BookingInput,
  BookingRole,
  BookingSegment,
  CancellationInput,
  DeclineInput,
} from '@zaure/domain/bookings';
import type { Page } from '@zaure/domain/pagination';
import { useLayoutEffect } from 'react';
import { hasErrorCode } from '../lib/errors';
import { showErrorToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { listLoadedItems, usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

const UNPAID_REFETCH_INTERVAL_MS = 10_000;
const REFETCH_INTERVAL_MS = 30_000;

/** Refetches everything that a change to a booking can affect. */
export function invalidateBookingResources(): Promise<void> {
  return invalidateResources(
    'bookings',
    'listings',
    'availability',
    'dashboard',
    'earnings',
    'payouts',
    'transactions'
  );
}

/** Disabled while signed out. */
export function useBookingsQuery(
  role: BookingRole,
  segment: BookingSegment
): PagedQuery<Page<Booking>> {
  return usePagedQuery({
    queryKey: ['bookings', 'list', role, segment],
    url: '/bookings',
    params: { role, segment },
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

export function getBookingQueryKey(bookingId: string): QueryKey {
  return ['bookings', 'detail', bookingId];
}

/** Uses a list's copy of the booking when it is newer, so a booking that was never opened works offline. */
function copyBookingFromLists(bookingId: string): void {
  const queryKey = getBookingQueryKey(bookingId);
  const lists = queryClient.getQueriesData<InfiniteData<Page<Booking>>>({
    queryKey: ['bookings', 'list'],
  });

  for (const [listKey, list] of lists) {
    const booking = listLoadedItems(list).find(({ id }) => id === bookingId);
    const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0;
    const detailUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (booking && updatedAt > detailUpdatedAt) {
      queryClient.setQueryData(queryKey, booking, { updatedAt });
    }
  }
}

export function useBookingQuery(bookingId: string): UseQueryResult<Booking> {
  useLayoutEffect(() => copyBookingFromLists(bookingId), [bookingId]);

  return useQuery({
    queryKey: getBookingQueryKey(bookingId),
    queryFn: ({ signal }) => sendRequest<Booking>('GET', `/bookings/${bookingId}`, { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending_payment' ? UNPAID_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

function useBookingMutation<Input>(url: string): UseMutationResult<Booking, Error, Input> {
  const mutation = useMutation({
    mutationFn: (input: Input) => sendRequest<Booking>('POST', url, { data: input ?? {} }),
    onSuccess: (booking) => {
      queryClient.setQueryData(getBookingQueryKey(booking.id), booking);
      void invalidateBookingResources();
    },
    onError: handleError,
  });

  async function handleError(error: Error): Promise<void> {
    if (hasErrorCode(error, 'unreachable')) return;
    // A refusal means that the cached price, dates or status are stale.
    await invalidateBookingResources();
    if (!hasErrorCode(error, 'invalid_transition')) return;
    // The new status can unmount the sheet that shows mutation.error, so a toast replaces it.
    mutation.reset();
    showErrorToast(error);
  }

  return mutation;
}

/** Creates the booking with its hold on the dates. */
export function useCreateBookingMutation(): UseMutationResult<Booking, Error, BookingInput> {
  return useBookingMutation('/bookings');
}

export function useAcceptBookingMutation(
  bookingId: string
): UseMutationResult<Booking, Error, void> {
  return useBookingMutation(`/bookings/${bookingId}/accept`);
}

export function useDeclineBookingMutation(
  bookingId: string
): UseMutationResult<Booking, Error, DeclineInput> {
  return useBookingMutation(`/bookings/${bookingId}/decline`);
}

export function useCancelBookingMutation(
  bookingId: string
): UseMutationResult<Booking, Error, CancellationInput> {
  return useBookingMutation(`/bookings/${bookingId}/cancel`);
}
