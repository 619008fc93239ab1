// Every route needs a row here. A path parameter is filled from createRecords, by the segment before it.

/**
 * - `public`: anyone, signed out too.
 * - `secret`: only a caller who has the signature or the token of the link.
 * - `user`: any signed-in user, on their own data or on public records.
 * - `tenant`, `owner`: a private record that this party can access and an unrelated user cannot.
 * - `admin`: only admins.
 */
type Access = 'public' | 'secret' | 'user' | 'tenant' | 'owner' | 'admin';

/** The routes outside the API base path. */
export const SITE_ROUTES: Record<string, Access> = {
  'GET /health': 'public',
  'GET /ready': 'public',
  'GET /listings/:id': 'public',
  'GET /delete-my-data': 'public',
  'POST /delete-my-data': 'public',
  'GET /calendars/:id.ics': 'secret',
  'POST /webhooks/payments': 'secret',
};

export const API_ROUTES: Record<string, Access> = {
  // Accounts
  'POST /auth/sign-up': 'public',
  'POST /auth/sign-in': 'public',
  'POST /auth/refresh': 'public',
  'POST /auth/sign-out': 'public',
  'POST /auth/reset-code': 'public',
  'POST /auth/reset-password': 'public',
  'GET /me': 'user',
  'PATCH /me': 'user',
  'PUT /me/email': 'user',
  'PUT /me/phone': 'user',
  'PUT /me/password': 'user',
  'PUT /me/avatar': 'user',
  'DELETE /me/avatar': 'user',

  // Notifications
  'GET /notifications': 'user',
  'GET /notifications/unread-count': 'user',
  'POST /notifications/read': 'user',
  'POST /notifications/:id/read': 'tenant',
  'GET /me/push-preferences': 'user',
  'PATCH /me/push-preferences': 'user',
  'POST /me/push-tokens': 'user',

  // Search and saved items
  'GET /locations': 'public',
  'GET /listings': 'public',
  'GET /search/count': 'public',
  'GET /search/map': 'public',
  'GET /home': 'public',
  'GET /wishlist': 'user',
  'GET /wishlist/ids': 'user',
  'PUT /wishlist/:listingId': 'user',
  'DELETE /wishlist/:listingId': 'user',
  'GET /saved-searches': 'user',
  'POST /saved-searches': 'user',
  'PATCH /saved-searches/:id': 'tenant',
  'DELETE /saved-searches/:id': 'tenant',

  // Listings
  'GET /listings/:id': 'public',
  'POST /listings': 'user',
  'GET /owner/listings': 'user',
  'GET /owner/listings/:id': 'owner',
  'PATCH /listings/:id': 'owner',
  'DELETE /listings/:id': 'owner',
  'POST /listings/:id/submit': 'owner',
  'POST /listings/:id/pause': 'owner',
  'POST /listings/:id/resume': 'owner',
  'POST /listings/:id/duplicate': 'owner',
  'POST /listings/:id/photos': 'owner',
  'PUT /listings/:id/photos/order': 'owner',
  'DELETE /listings/:id/photos/:photoId': 'owner',

  // Availability
  'GET /listings/:id/availability': 'public',
  'PUT /listings/:id/availability': 'owner',
  'GET /listings/:id/calendar': 'owner',
  'GET /listings/:id/calendar-export': 'owner',
  'POST /listings/:id/calendar-export/reset': 'owner',
  'GET /listings/:id/calendar-feeds': 'owner',
  'POST /listings/:id/calendar-feeds': 'owner',
  'POST /listings/:id/calendar-feeds/:feedId/sync': 'owner',
  'DELETE /listings/:id/calendar-feeds/:feedId': 'owner',

  // Bookings and payments
  'GET /listings/:id/quote': 'public',
  'POST /bookings': 'user',
  'GET /bookings': 'user',
  'GET /bookings/:id': 'tenant',
  'POST /bookings/:id/accept': 'owner',
  'POST /bookings/:id/decline': 'owner',
  'POST /bookings/:id/cancel': 'tenant',
  'POST /bookings/:id/payments': 'tenant',
  'GET /bookings/:id/receipt': 'tenant',
  'GET /bookings/:id/receipt.pdf': 'tenant',
  'GET /payments/:id': 'tenant',
  'POST /payments/:id/abandon': 'tenant',
  'GET /transactions': 'user',

  // Earnings and payouts
  'GET /dashboard': 'user',
  'GET /earnings': 'user',
  'GET /earnings/export': 'user',
  'GET /banks': 'user',
  'GET /payout-account': 'user',
  'PUT /payout-account': 'user',
  'POST /payout-account/resolve': 'user',
  'GET /payouts': 'user',
  'GET /payouts/:id': 'owner',
  'POST /payouts/:id/retry': 'owner',

  // Reviews
  'GET /listings/:id/reviews': 'public',
  'GET /owner/reviews': 'user',
  'POST /bookings/:id/review': 'tenant',

  // Conversations and inspections
  'POST /conversations': 'user',
  'GET /conversations': 'user',
  'GET /conversations/unread-count': 'user',
  'GET /conversations/:id': 'tenant',
  'GET /conversations/:id/messages': 'tenant',
  'POST /conversations/:id/read': 'tenant',
  'POST /inspections': 'user',
  'GET /inspections': 'user',
  'GET /inspections/latest': 'user',
  'GET /inspections/:id': 'tenant',
  'POST /inspections/:id/accept': 'owner',
  'POST /inspections/:id/decline': 'owner',
  'POST /inspections/:id/reschedule': 'owner',
  'POST /inspections/:id/cancel': 'tenant',

  // Rental requests
  'POST /rental-requests': 'user',
  'GET /rental-requests': 'user',
  'GET /rental-requests/:id': 'user',
  'POST /rental-requests/:id/responses': 'user',
  'GET /rental-requests/:id/responses': 'tenant',
  'POST /rental-requests/:id/close': 'tenant',
  'GET /me/rental-requests': 'user',
  'GET /owner/rental-demand': 'user',

  // Support
  'GET /support-contact': 'public',
  'POST /tickets': 'user',
  'GET /tickets': 'user',
  'GET /tickets/:id': 'tenant',
  'GET /tickets/:id/messages': 'tenant',
  'POST /tickets/:id/messages': 'tenant',
  'POST /tickets/:id/read': 'tenant',
  'POST /bookings/:id/problem': 'tenant',

  // Moderation and privacy
  'POST /reports': 'user',
  'GET /blocked-users': 'user',
  'PUT /blocked-users/:id': 'user',
  'DELETE /blocked-users/:id': 'user',
  'GET /me/data-export': 'user',
  'GET /me/erasure-impact': 'user',
  'POST /me/deletion-request': 'user',
  'DELETE /me/deletion-request': 'user',

  // Admin
  'GET /admin/listings': 'admin',
  'GET /admin/listings/:id': 'admin',
  'POST /admin/listings/:id/verify': 'admin',
  'POST /admin/listings/:id/reject': 'admin',
  'POST /admin/listings/:id/take-down': 'admin',
  'GET /admin/tickets': 'admin',
  'POST /admin/tickets/:id/messages': 'admin',
  'POST /admin/tickets/:id/resolve': 'admin',
  'POST /admin/lookup': 'admin',
  'GET /admin/users/:id': 'admin',
  'GET /admin/users/:id/bookings': 'admin',
  'GET /admin/users/:id/listings': 'admin',
  'GET /admin/users/:id/tickets': 'admin',
  'POST /admin/users/:id/suspend': 'admin',
  'POST /admin/users/:id/restore': 'admin',
  'POST /admin/users/:id/reset-code': 'admin',
  'GET /admin/bookings/:id': 'admin',
  'POST /admin/bookings/:id/release': 'admin',
  'POST /admin/bookings/:id/refund': 'admin',
  'GET /admin/failed-refunds': 'admin',
  'GET /admin/failed-payouts': 'admin',
  'POST /admin/refunds/:id/retry': 'admin',
  'POST /admin/payouts/:id/retry': 'admin',
  'GET /admin/reports': 'admin',
  'POST /admin/reports/:id/resolve': 'admin',
  'POST /admin/reports/:id/dismiss': 'admin',
  'GET /admin/reviews': 'admin',
  'POST /admin/reviews/:id/hide': 'admin',
  'POST /admin/reviews/:id/restore': 'admin',
  'POST /admin/rental-requests/:id/take-down': 'admin',
  'GET /admin/deletion-requests': 'admin',
  'POST /admin/deletion-requests/:userId/erase': 'admin',
  'GET /admin/audit-entries': 'admin',
};
