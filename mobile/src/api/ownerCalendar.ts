import {
  useMutation,
  useMutationState,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  availabilityInputSchema,
  type AvailabilityInput,
  type OwnerCalendar,
} from '@zaure/domain/availability';
import type { DateRange } from '@zaure/domain/calendarDates';
import { applyAvailabilityChange } from '@zaure/domain/ownerCalendar';
import { showErrorToast } from '../lib/toasts';
import { AVAILABILITY_REFETCH_INTERVAL_MS } from './availability';
import { sendRequest } from './httpClient';
import { invalidateResources, queryClient } from './queryClient';

function getCalendarQueryKey(listingId: string): QueryKey {
  return ['availability', listingId, 'ownerCalendar'];
}

/** The data includes unsaved changes, so a change shows at once and disappears if it fails. */
export function useOwnerCalendarQuery(
  listingId: string,
  range: DateRange
): UseQueryResult<OwnerCalendar> {
  const pendingChanges = useMutationState({
    filters: { mutationKey: getCalendarQueryKey(listingId), status: 'pending' },
    select: (mutation) => availabilityInputSchema.cast(mutation.state.variables),
  });

  return useQuery({
    queryKey: [...getCalendarQueryKey(listingId), range],
    queryFn: ({ signal }) =>
      sendRequest<OwnerCalendar>('GET', `/listings/${listingId}/calendar`, {
        params: range,
        signal,
      }),
    select: (calendar) => pendingChanges.reduce(applyAvailabilityChange, calendar),
    refetchInterval: AVAILABILITY_REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

export function useAvailabilityMutation(
  listingId: string
): UseMutationResult<void, Error, AvailabilityInput> {
  const calendarKey = getCalendarQueryKey(listingId);

  return useMutation({
    mutationKey: calendarKey,
    // Mutations with one scope run in order, so the last of two taps on a day wins.
    scope: { id: listingId },
    mutationFn: (change) =>
      sendRequest('PUT', `/listings/${listingId}/availability`, { data: change }),
    onSuccess(_body, change) {
      queryClient.setQueriesData<OwnerCalendar>(
        { queryKey: calendarKey },
        (calendar) => calendar && applyAvailabilityChange(calendar, change)
      );
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => void invalidateResources('availability', 'search'),
  });
}
