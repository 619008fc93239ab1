import {
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import type {
  ProblemInput,
  SupportContact,
  Ticket,
  TicketInput,
  TicketMessage,
  TicketQueue,
} from '@zaure/domain/support';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

/** Who reads a ticket: the user that it belongs to, or an admin. */
export type TicketViewer = 'user' | 'support';

const REFETCH_INTERVAL_MS = 15_000;
const CONTACT_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** The support viewer reads other users' messages, which are not persisted. */
function getTicketQueryOptions(viewer: TicketViewer): { refetchInterval: number; meta: QueryMeta } {
  return {
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persist: viewer === 'user', isSilent: true },
  };
}

/** Also runs at launch, so the address is stored by the time the server cannot be reached. */
export function useSupportContactQuery(): UseQueryResult<SupportContact> {
  return useQuery({
    queryKey: ['supportContact'],
    queryFn: () => sendRequest<SupportContact>('GET', '/support-contact'),
    staleTime: CONTACT_STALE_TIME_MS,
    meta: { persist: true, isSilent: true },
  });
}

/** Disabled while signed out. */
export function useTicketsQuery(): PagedQuery<Page<Ticket>> {
  return usePagedQuery({
    queryKey: ['tickets', 'list'],
    url: '/tickets',
    enabled: useIsSignedIn(),
    meta: { persist: true },
  });
}

export function useTicketQueueQuery(queue: TicketQueue): PagedQuery<Page<Ticket>> {
  return usePagedQuery({
    ...getTicketQueryOptions('support'),
    queryKey: ['tickets', 'queue', queue],
    url: '/admin/tickets',
    params: { queue },
  });
}

export function useTicketQuery(ticketId: string, viewer: TicketViewer): UseQueryResult<Ticket> {
  return useQuery({
    ...getTicketQueryOptions(viewer),
    queryKey: ['tickets', 'detail', ticketId],
    queryFn: ({ signal }) => sendRequest<Ticket>('GET', `/tickets/${ticketId}`, { signal }),
  });
}

export function useTicketMessagesQuery(
  ticketId: string,
  viewer: TicketViewer
): PagedQuery<Page<TicketMessage>> {
  return usePagedQuery({
    ...getTicketQueryOptions(viewer),
    queryKey: ['tickets', 'messages', ticketId],
    url: `/tickets/${ticketId}/messages`,
  });
}

function useTicketMutation<Input>(url: string): UseMutationResult<Ticket, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => sendRequest<Ticket>('POST', url, { data: input ?? {} }),
    // The mutation stays pending until the new message is on screen.
    onSuccess: () => invalidateResources('tickets', 'bookings', 'admin', 'notifications'),
  });
}

export function useOpenTicketMutation(): UseMutationResult<Ticket, Error, TicketInput> {
  return useTicketMutation('/tickets');
}

export function useReportProblemMutation(
  bookingId: string
): UseMutationResult<Ticket, Error, ProblemInput> {
  return useTicketMutation(`/bookings/${bookingId}/problem`);
}

export function useTicketReplyMutation(
  ticketId: string,
  viewer: TicketViewer
): UseMutationResult<Ticket, Error, { body: string }> {
  const url = `/tickets/${ticketId}/messages`;
  return useTicketMutation(viewer === 'support' ? `/admin${url}` : url);
}

export function useResolveTicketMutation(ticketId: string): UseMutationResult<Ticket, Error, void> {
  return useTicketMutation(`/admin/tickets/${ticketId}/resolve`);
}

export async function markTicketRead(ticketId: string): Promise<void> {
  await sendRequest('POST', `/tickets/${ticketId}/read`);
  await invalidateResources('tickets', 'notifications');
}
