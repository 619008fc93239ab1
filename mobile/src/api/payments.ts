import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Booking } from '@zaure/domain/bookings';
import type { Payment, PaymentMethod } from '@zaure/domain/payments';
import { getBookingQueryKey, invalidateBookingResources } from './bookings';
import { sendRequest } from './httpClient';
import { queryClient } from './queryClient';

const POLL_INTERVAL_MS = 2_000;

async function fetchPayment(paymentId: string): Promise<Payment> {
  const payment = await sendRequest<Payment>('GET', `/payments/${paymentId}`);
  if (payment.status !== 'pending') void invalidateBookingResources();
  return payment;
}

/** The booking's latest payment. While it is pending, each poll makes the server ask the provider. */
export function usePolledPayment({ payment }: Booking): Payment | null {
  const pendingPaymentId = payment?.status === 'pending' ? payment.id : undefined;
  const paymentQuery = useQuery({
    queryKey: ['payments', pendingPaymentId],
    queryFn: pendingPaymentId ? () => fetchPayment(pendingPaymentId) : skipToken,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data && state.data.status !== 'pending' ? false : POLL_INTERVAL_MS,
    meta: { isSilent: true },
  });
  return paymentQuery.data ?? payment;
}

function usePaymentMutation<Input>(
  bookingId: string,
  mutationFn: (input: Input) => Promise<Payment>
): UseMutationResult<Payment, Error, Input> {
  const queryKey = getBookingQueryKey(bookingId);

  return useMutation({
    mutationFn,
    onSuccess: (payment) => {
      queryClient.setQueryData<Booking>(queryKey, (booking) => booking && { ...booking, payment });
      void invalidateBookingResources();
    },
    // A failed request may have started an attempt. The mutation stays pending until that is known.
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useStartPaymentMutation(
  bookingId: string
): UseMutationResult<Payment, Error, PaymentMethod> {
  return usePaymentMutation(bookingId, (method: PaymentMethod) =>
    sendRequest<Payment>('POST', `/bookings/${bookingId}/payments`, { data: { method } })
  );
}

/** Ends a pending attempt so that another can start. The server refuses while its outcome is unknown. */
export function useAbandonPaymentMutation({
  id,
  bookingId,
}: Payment): UseMutationResult<Payment, Error, void> {
  return usePaymentMutation<void>(bookingId, () =>
    sendRequest<Payment>('POST', `/payments/${id}/abandon`)
  );
}
