import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AdminBooking,
  FailedTransfer,
  SupportRefundInput,
  TransferKind,
} from '@zaure/domain/admin';
import type { Page } from '@zaure/domain/pagination';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

// These queries hold other users' addresses and payments, so they are not persisted.

// A refund or a transfer gets its outcome from a job, after the request that started it.
const REFETCH_INTERVAL_MS = 15_000;

export function useAdminBookingQuery(bookingId: string): UseQueryResult<AdminBooking> {
  return useQuery({
    queryKey: ['admin', 'booking', bookingId],
    queryFn: ({ signal }) =>
      sendRequest<AdminBooking>('GET', `/admin/bookings/${bookingId}`, { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isSilent: true },
  });
}

function useDisputeMutation<Input>(url: string): UseMutationResult<AdminBooking, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => sendRequest<AdminBooking>('POST', url, { data: input ?? {} }),
    onSuccess: (booking) => queryClient.setQueryData(['admin', 'booking', booking.id], booking),
    // A 409 means that another admin or a transfer came first, so a failure also refetches.
    onSettled: () => void invalidateResources('admin', 'tickets', 'notifications'),
  });
}

export function useReleasePayoutMutation(
  bookingId: string
): UseMutationResult<AdminBooking, Error, void> {
  return useDisputeMutation(`/admin/bookings/${bookingId}/release`);
}

export function useRefundBookingMutation(
  bookingId: string
): UseMutationResult<AdminBooking, Error, SupportRefundInput> {
  return useDisputeMutation(`/admin/bookings/${bookingId}/refund`);
}

export function useFailedTransfersQuery(kind: TransferKind): PagedQuery<Page<FailedTransfer>> {
  return usePagedQuery({
    queryKey: ['admin', 'failedTransfers', kind],
    url: `/admin/failed-${kind}s`,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isSilent: true },
  });
}

export function useRetryTransferMutation(
  kind: TransferKind,
  transferId: string
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST', `/admin/${kind}s/${transferId}/retry`),
    onSettled: () => void invalidateResources('admin'),
  });
}
