import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import {
  bankAccountInputSchema,
  type Bank,
  type BankAccountInput,
  type PayoutAccountInput,
  type PayoutAccountResponse,
  type ResolvedAccountName,
} from '@zaure/domain/payouts';
import { sendRequest } from './httpClient';
import { invalidatePayouts } from './payouts';

export function useBanksQuery(): UseQueryResult<Page<Bank>> {
  return useQuery({
    queryKey: ['banks'],
    queryFn: ({ signal }) => sendRequest<Page<Bank>>('GET', '/banks', { signal }),
  });
}

export function usePayoutAccountQuery(): UseQueryResult<PayoutAccountResponse> {
  return useQuery({
    queryKey: ['payouts', 'account'],
    queryFn: ({ signal }) =>
      sendRequest<PayoutAccountResponse>('GET', '/payout-account', { signal }),
    meta: { persist: true },
  });
}

/** The query is disabled until `input` has a bank and a complete account number. */
export function useAccountNameQuery(input: BankAccountInput): UseQueryResult<ResolvedAccountName> {
  return useQuery({
    queryKey: ['banks', 'accountName', input],
    queryFn: ({ signal }) =>
      sendRequest<ResolvedAccountName>('POST', '/payout-account/resolve', { data: input, signal }),
    enabled: bankAccountInputSchema.isValidSync(input),
    staleTime: Infinity,
  });
}

export function useSavePayoutAccountMutation(): UseMutationResult<
  PayoutAccountResponse,
  Error,
  PayoutAccountInput
> {
  return useMutation({
    mutationFn: (input) =>
      sendRequest<PayoutAccountResponse>('PUT', '/payout-account', { data: input }),
    onSuccess: () => void invalidatePayouts(),
  });
}
