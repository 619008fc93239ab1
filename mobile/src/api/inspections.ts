import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Inspection,
  InspectionInput,
  InspectionKey,
  InspectionRole,
  InspectionSegment,
  LatestInspection,
} from '@zaure/domain/inspections';
import type { InspectionSlot } from '@zaure/domain/inspectionSlots';
import type { InspectionAction } from '@zaure/domain/inspectionTransitions';
import type { Page } from '@zaure/domain/pagination';
import type { ListingEvent } from '@zaure/domain/socketEvents';
import { useEffect } from 'react';
import { showErrorToast, showToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { CHAT_REFETCH_INTERVAL_MS } from './conversations';
import { sendRequest } from './httpClient';
import { listLoadedItems, usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';
import { useConnectedSocket } from './socket';

interface ActionInput {
  action: InspectionAction;
  /** The new time, for reschedule. */
  slot?: InspectionSlot;
}

const SUCCESS_MESSAGES: Record<InspectionAction, string> = {
  accept: 'Inspection confirmed.',
  decline: 'Inspection declined.',
  reschedule: 'New time sent.',
  cancel: 'Inspection cancelled.',
};

function getInspectionQueryKey(inspectionId: string): QueryKey {
  return ['inspections', 'detail', inspectionId];
}

function getLatestInspectionQueryKey(key: Partial<InspectionKey>): QueryKey {
  return ['inspections', 'latest', key];
}

function findCachedInspection(inspectionId: string): Inspection | undefined {
  const latestInspections = queryClient
    .getQueriesData<LatestInspection>({ queryKey: ['inspections', 'latest'] })
    .flatMap(([, data]) => data?.inspection ?? []);
  const listedInspections = queryClient
    .getQueriesData<InfiniteData<Page<Inspection>>>({ queryKey: ['inspections', 'list'] })
    .flatMap(([, data]) => listLoadedItems(data));
  return [...latestInspections, ...listedInspections].find(({ id }) => id === inspectionId);
}

export function useInspectionQuery(inspectionId: string): UseQueryResult<Inspection> {
  return useQuery({
    queryKey: getInspectionQueryKey(inspectionId),
    queryFn: ({ signal }) =>
      sendRequest<Inspection>('GET', `/inspections/${inspectionId}`, { signal }),
    // initialData makes the address readable offline when this query was never fetched.
    initialData: () => findCachedInspection(inspectionId),
    initialDataUpdatedAt: 0,
    meta: { persist: true },
  });
}

/** Disabled unless `key` has both ids. */
export function useLatestInspectionQuery(
  key: Partial<InspectionKey>
): UseQueryResult<LatestInspection> {
  return useQuery({
    queryKey: getLatestInspectionQueryKey(key),
    queryFn: ({ signal }) =>
      sendRequest<LatestInspection>('GET', '/inspections/latest', { params: key, signal }),
    enabled: Boolean(key.listingId && key.tenantId),
    refetchInterval: CHAT_REFETCH_INTERVAL_MS,
    meta: { persist: true, isSilent: true },
  });
}

export function useInspectionsQuery(
  role: InspectionRole,
  segment: InspectionSegment
): PagedQuery<Page<Inspection>> {
  return usePagedQuery({
    queryKey: ['inspections', 'list', role, segment],
    url: '/inspections',
    params: { role, segment },
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

function invalidateInspections({ listingId }: ListingEvent): void {
  void invalidateResources('inspections');
  // The listing has its address only while an inspection is accepted.
  void queryClient.invalidateQueries({ queryKey: ['listings', listingId] });
}

function cacheInspection(inspection: Inspection): void {
  const key: InspectionKey = { listingId: inspection.listing.id, tenantId: inspection.tenant.id };
  queryClient.setQueryData(getInspectionQueryKey(inspection.id), inspection);
  queryClient.setQueryData<LatestInspection>(getLatestInspectionQueryKey(key), { inspection });
  invalidateInspections(key);
}

export function useRequestInspectionMutation(): UseMutationResult<
  Inspection,
  Error,
  InspectionInput
> {
  return useMutation({
    mutationFn: (input) => sendRequest<Inspection>('POST', '/inspections', { data: input }),
    onSuccess: cacheInspection,
  });
}

/** Reports its outcome in a toast, since either outcome can unmount the card that started it. */
export function useInspectionActionMutation({
  id,
  startsAt,
  listing,
}: Inspection): UseMutationResult<Inspection, Error, ActionInput> {
  return useMutation({
    mutationFn: ({ action, slot }) =>
      sendRequest<Inspection>('POST', `/inspections/${id}/${action}`, {
        data: slot ?? { expectedStartsAt: startsAt },
      }),
    onSuccess: (inspection, { action }) => {
      cacheInspection(inspection);
      showToast('success', SUCCESS_MESSAGES[action]);
    },
    onError: (error) => {
      showErrorToast(error);
      invalidateInspections({ listingId: listing.id });
    },
  });
}

/** Keeps every cached inspection current. */
export function useInspectionSubscription(): void {
  const socket = useConnectedSocket();

  useEffect(() => {
    if (!socket) return;
    socket.on('inspection:changed', invalidateInspections);
    // The refetch covers the events between the last response and this connection.
    void invalidateResources('inspections');
    return () => void socket.off('inspection:changed', invalidateInspections);
  }, [socket]);
}
