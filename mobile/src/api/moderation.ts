import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  ModeratedReview,
  RemovableContentType,
  RemovalInput,
  Report,
  ReportDecision,
  ReportInput,
} from '@zaure/domain/moderation';
import type { Page } from '@zaure/domain/pagination';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources } from './queryClient';

export function useReportMutation(): UseMutationResult<void, Error, ReportInput> {
  return useMutation({ mutationFn: (input) => sendRequest('POST', '/reports', { data: input }) });
}

export function useReportQueueQuery(): PagedQuery<Page<Report>> {
  return usePagedQuery({ queryKey: ['moderation', 'reports'], url: '/admin/reports' });
}

export function useRecentReviewsQuery(): PagedQuery<Page<ModeratedReview>> {
  return usePagedQuery({ queryKey: ['moderation', 'reviews'], url: '/admin/reviews' });
}

function invalidateModeratedContent(): void {
  void invalidateResources(
    'moderation',
    'reviews',
    'listings',
    'rentalRequests',
    'verification',
    'admin'
  );
}

export function useReportDecisionMutation(
  reportId: string,
  decision: ReportDecision
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST', `/admin/reports/${reportId}/${decision}`),
    // A 409 means that another admin closed the report, so a failure also refetches the queue.
    onSettled: invalidateModeratedContent,
  });
}

export function useRemovalMutation(
  contentType: RemovableContentType,
  contentId: string
): UseMutationResult<void, Error, RemovalInput> {
  const urls: Record<RemovableContentType, string> = {
    listing: `/admin/listings/${contentId}/take-down`,
    rental_request: `/admin/rental-requests/${contentId}/take-down`,
    review: `/admin/reviews/${contentId}/hide`,
  };
  return useMutation({
    mutationFn: (input) => sendRequest('POST', urls[contentType], { data: input }),
    onSuccess: invalidateModeratedContent,
  });
}

export function useRestoreReviewMutation(reviewId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST', `/admin/reviews/${reviewId}/restore`),
    onSuccess: invalidateModeratedContent,
  });
}
