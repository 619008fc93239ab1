import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CalendarExport, CalendarFeed, CalendarFeedInput } from '@zaure/domain/calendarSync';
import type { Page } from '@zaure/domain/pagination';
import { showErrorToast } from '../lib/toasts';
import { AVAILABILITY_REFETCH_INTERVAL_MS } from './availability';
import { sendRequest } from './httpClient';
import { invalidateResources, queryClient } from './queryClient';

// The server downloads and parses the feed before it responds.
const SYNC_TIMEOUT_MS = 30_000;

function getFeedsUrl(listingId: string): string {
  return `/listings/${listingId}/calendar-feeds`;
}

function invalidateAvailability(): Promise<void> {
  return invalidateResources('availability', 'search');
}

/** The query key makes useAvailabilitySubscription refetch the feeds with the calendar. */
export function useCalendarFeedsQuery(listingId: string): UseQueryResult<CalendarFeed[]> {
  return useQuery({
    queryKey: ['availability', listingId, 'calendarFeeds'],
    queryFn: ({ signal }) =>
      sendRequest<Page<CalendarFeed>>('GET', getFeedsUrl(listingId), { signal }),
    select: (page) => page.items,
    refetchInterval: AVAILABILITY_REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

export function useAddFeedMutation(
  listingId: string
): UseMutationResult<CalendarFeed, Error, CalendarFeedInput> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<CalendarFeed>('POST', getFeedsUrl(listingId), { data, timeout: SYNC_TIMEOUT_MS }),
    onSuccess: invalidateAvailability,
  });
}

/** Takes the id of the feed. */
export function useSyncFeedMutation(
  listingId: string
): UseMutationResult<CalendarFeed, Error, string> {
  return useMutation({
    mutationFn: (feedId) =>
      sendRequest<CalendarFeed>('POST', `${getFeedsUrl(listingId)}/${feedId}/sync`, {
        timeout: SYNC_TIMEOUT_MS,
      }),
    onSuccess: invalidateAvailability,
    onError: (error) => showErrorToast(error),
  });
}

/** Takes the id of the feed. */
export function useRemoveFeedMutation(listingId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (feedId) => sendRequest('DELETE', `${getFeedsUrl(listingId)}/${feedId}`),
    onSuccess: invalidateAvailability,
  });
}

export function useCalendarExportQuery(listingId: string): UseQueryResult<CalendarExport> {
  return useQuery({
    queryKey: ['calendarExport', listingId],
    queryFn: ({ signal }) =>
      sendRequest<CalendarExport>('GET', `/listings/${listingId}/calendar-export`, { signal }),
    meta: { persist: true },
  });
}

export function useResetExportMutation(
  listingId: string
): UseMutationResult<CalendarExport, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest<CalendarExport>('POST', `/listings/${listingId}/calendar-export/reset`),
    onSuccess: (calendarExport) =>
      queryClient.setQueryData(['calendarExport', listingId], calendarExport),
  });
}
