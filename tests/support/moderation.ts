import type { TestUser } from './accounts';
import { getAsAdmin, postAsAdmin } from './admin';
import { getSuccessBody } from './apiClient';

export function postReport(reporter: TestUser, targetType: string, target, overrides = {}) {
  return reporter.post('/reports', {
    targetType,
    targetId: target.id,
    reason: 'scam',
    ...overrides,
  });
}

export function createReport(reporter: TestUser, targetType: string, target, overrides = {}) {
  return getSuccessBody(postReport(reporter, targetType, target, overrides));
}

export async function listOpenReports(target: { id: string }) {
  const { items } = await getAsAdmin('/reports', { limit: 50 });
  return items.filter((report) => report.targetId === target.id);
}

export function hideReview(review, reason = 'It shares a phone number.') {
  return postAsAdmin(`/reviews/${review.id}/hide`, { reason });
}

export function takeDownListing(listing, reason = 'The photos show another house.') {
  return postAsAdmin(`/listings/${listing.id}/take-down`, { reason });
}

export function takeDownRentalRequest(rentalRequest, reason = 'It is spam.') {
  return postAsAdmin(`/rental-requests/${rentalRequest.id}/take-down`, { reason });
}

export function blockUser(blocker: TestUser, blocked: { id: string }) {
  return blocker.put(`/blocked-users/${blocked.id}`);
}

export function unblockUser(blocker: TestUser, blocked: { id: string }) {
  return blocker.delete(`/blocked-users/${blocked.id}`);
}
