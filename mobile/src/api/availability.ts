import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Availability } from '@zaure/domain/availability';
import type { ListingEvent } from '@zaure/domain/socketEvents';
import { getBookableRange } from '@zaure/domain/stays';
import { useEffect } from 'react';
import { getToday } from '../lib/clock';
import { sendRequest } from './httpClient';
import { queryClient } from './queryClient';
import { useConnectedSocket } from './socket';

/** An open calendar refetches at this interval, since a socket event can be lost. */
export const AVAILABILITY_REFETCH_INTERVAL_MS = 30_000;

/** Loads the whole booking window at once, so changing month needs no request. */
export function useAvailabilityQuery(listingId: string): UseQueryResult<Availability> {
  const params = getBookableRange(getToday());

  return useQuery({
    queryKey: ['availability', listingId, 'unavailableDates', params],
    queryFn: ({ signal }) =>
      sendRequest<Availability>('GET', `/listings/${listingId}/availability`, { params, signal }),
    refetchInterval: AVAILABILITY_REFETCH_INTERVAL_MS,
    meta: { isSilent: true },
  });
}

// Stacked screens can show one listing, and the server keeps one subscription per socket.
const subscriberCounts = new Map<string, number>();

function changeSubscriberCount(listingId: string, change: 1 | -1): number {
  const subscriberCount = (subscriberCounts.get(listingId) ?? 0) + change;
  subscriberCounts.set(listingId, subscriberCount);
  return subscriberCount;
}

/** Refetches every query whose key starts with ['availability', listingId] when its dates change. */
export function useAvailabilitySubscription(listingId: string): void {
  const socket = useConnectedSocket();

  useEffect(() => {
    if (!socket) return;

    function refetchAvailability(): void {
      void queryClient.invalidateQueries({ queryKey: ['availability', listingId] });
    }
    function handleChange(event: ListingEvent): void {
      if (event.listingId === listingId) refetchAvailability();
    }

    changeSubscriberCount(listingId, 1);
    socket.on('availability:changed', handleChange);
    // The refetch covers a change between the last response and the start of the subscription.
    socket.emit('listing:subscribe', { listingId }, refetchAvailability);

    return () => {
      socket.off('availability:changed', handleChange);
      if (changeSubscriberCount(listingId, -1) === 0 && socket.connected) {
        socket.emit('listing:unsubscribe', { listingId }, () => undefined);
      }
    };
  }, [socket, listingId]);
}
