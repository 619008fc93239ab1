import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CalendarMonth } from '@zaure/domain/earnings';
import type { Page } from '@zaure/domain/pagination';
import type { Payout } from '@zaure/domain/payouts';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

const TRANSFER_POLL_INTERVAL_MS = 5_000;

/** Refetches everything that shows a payout or the payout account. */
export function invalidatePayouts(): Promise<void> {
  return invalidateResources('payouts', 'earnings', 'transactions', 'dashboard');
}

export function usePayoutsQuery(month: CalendarMonth): PagedQuery<Page<Payout>> {
  return usePagedQuery({
    queryKey: ['payouts', 'list', month],
    url: '/payouts',
    params: { month },
    meta: { persist: true },
  });
}

export function usePayoutQuery(payoutId: string): UseQueryResult<Payout> {
  return useQuery({
    queryKey: ['payouts', 'detail', payoutId],
    queryFn: ({ signal }) => sendRequest<Payout>('GET', `/payouts/${payoutId}`, { signal }),
    refetchInterval: ({ state }) => state.data?.isTransferInProgress && TRANSFER_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useRetryPayoutMutation(payoutId: string): UseMutationResult<Payout, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest<Payout>('POST', `/payouts/${payoutId}/retry`),
    onSuccess: invalidatePayouts,
  });
}
