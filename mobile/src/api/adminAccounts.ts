import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AdminAccount,
  IssuedResetCode,
  LookupResult,
  SuspensionReason,
} from '@zaure/domain/admin';
import type { AuditEntry } from '@zaure/domain/audit';
import type { Booking, BookingListQuery } from '@zaure/domain/bookings';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { Page } from '@zaure/domain/pagination';
import type { Ticket } from '@zaure/domain/support';
import { sendRequest } from './httpClient';
import { invalidateListings } from './ownerListings';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

// These queries hold other users' contact details and records, so they are not persisted.

export function useLookupQuery(queryText: string): UseQueryResult<LookupResult> {
  return useQuery({
    queryKey: ['admin', 'lookup', queryText],
    queryFn: ({ signal }) =>
      sendRequest<LookupResult>('POST', '/admin/lookup', { data: { query: queryText }, signal }),
  });
}

export function useAdminAccountQuery(userId: string): UseQueryResult<AdminAccount> {
  return useQuery({
    queryKey: ['admin', 'account', userId],
    queryFn: ({ signal }) => sendRequest<AdminAccount>('GET', `/admin/users/${userId}`, { signal }),
  });
}

export function useAccountBookingsQuery(
  userId: string,
  params: Pick<BookingListQuery, 'role' | 'segment'>
): PagedQuery<Page<Booking>> {
  return usePagedQuery({
    queryKey: ['admin', 'accountBookings', userId, params],
    url: `/admin/users/${userId}/bookings`,
    params,
  });
}

export function useAccountListingsQuery(userId: string): PagedQuery<Page<OwnerListingSummary>> {
  return usePagedQuery({
    queryKey: ['admin', 'accountListings', userId],
    url: `/admin/users/${userId}/listings`,
  });
}

export function useAccountTicketsQuery(userId: string): PagedQuery<Page<Ticket>> {
  return usePagedQuery({
    queryKey: ['admin', 'accountTickets', userId],
    url: `/admin/users/${userId}/tickets`,
  });
}

/** Covers every account unless userId is given. */
export function useAuditEntriesQuery(userId: string | undefined): PagedQuery<Page<AuditEntry>> {
  return usePagedQuery({
    queryKey: ['admin', 'auditEntries', userId],
    url: '/admin/audit-entries',
    params: { userId },
  });
}

function useAccountMutation<Input>(url: string): UseMutationResult<AdminAccount, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => sendRequest<AdminAccount>('POST', url, { data: input ?? {} }),
    onSuccess: (account) => {
      queryClient.setQueryData(['admin', 'account', account.id], account);
      void invalidateResources('admin');
      void invalidateListings();
    },
  });
}

export function useSuspendAccountMutation(
  userId: string
): UseMutationResult<AdminAccount, Error, { reason: SuspensionReason }> {
  return useAccountMutation(`/admin/users/${userId}/suspend`);
}

export function useRestoreAccountMutation(
  userId: string
): UseMutationResult<AdminAccount, Error, void> {
  return useAccountMutation(`/admin/users/${userId}/restore`);
}

export function useIssueResetCodeMutation(
  userId: string
): UseMutationResult<IssuedResetCode, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest<IssuedResetCode>('POST', `/admin/users/${userId}/reset-code`),
    onSuccess: () => void invalidateResources('admin'),
  });
}
