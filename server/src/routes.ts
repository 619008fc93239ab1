import { Router } from 'express';
import type { ServerContext } from './lib/context';
import { createAccountsRouter } from './modules/accounts/accounts.routes';
import { createAdminAccountsRouter } from './modules/admin/accounts.routes';
import { createAdminPaymentsRouter } from './modules/admin/payments.routes';
import { createAuditRouter } from './modules/audit/audit.routes';
import { createAvailabilityRouter } from './modules/availability/availability.routes';
import { createBookingsRouter } from './modules/bookings/bookings.routes';
import {
  createCalendarFileRouter,
  createCalendarSyncRouter,
} from './modules/calendarSync/calendarSync.routes';
import { createDashboardRouter } from './modules/dashboard/dashboard.routes';
import { createEarningsRouter } from './modules/earnings/earnings.routes';
import { createInspectionsRouter } from './modules/inspections/inspections.routes';
import { createListingsRouter } from './modules/listings/listings.routes';
import { createSharePageRouter } from './modules/listings/sharePage.routes';
import { createLocationsRouter } from './modules/locations/locations.routes';
import { createMessagesRouter } from './modules/messages/messages.routes';
import { createModerationRouter } from './modules/moderation/moderation.routes';
import { createNotificationsRouter } from './modules/notifications/notifications.routes';
import { createPaymentsRouter } from './modules/payments/payments.routes';
import { createPaymentWebhookRouter } from './modules/payments/webhook.routes';
import { createPayoutsRouter } from './modules/payouts/payouts.routes';
import { createPhotosRouter } from './modules/photos/photos.routes';
import { createDeletionPageRouter } from './modules/privacy/deletionPage.routes';
import { createPrivacyRouter } from './modules/privacy/privacy.routes';
import { createRentalRequestsRouter } from './modules/rentalRequests/rentalRequests.routes';
import { createReviewsRouter } from './modules/reviews/reviews.routes';
import { createSavedSearchesRouter } from './modules/savedSearches/savedSearches.routes';
import { createSearchRouter } from './modules/search/search.routes';
import { createSupportRouter } from './modules/support/support.routes';
import { createTransactionsRouter } from './modules/transactions/transactions.routes';
import { createVerificationRouter } from './modules/verification/verification.routes';
import { createWishlistRouter } from './modules/wishlist/wishlist.routes';

/** The JSON routes under the API base path. */
export function createApiRouter(context: ServerContext): Router {
  return Router().use(
    createAccountsRouter(context),
    createLocationsRouter(context),
    createSearchRouter(context),
    createListingsRouter(context),
    createPhotosRouter(context),
    createVerificationRouter(context),
    createWishlistRouter(context),
    createSavedSearchesRouter(context),
    createAvailabilityRouter(context),
    createCalendarSyncRouter(context),
    createBookingsRouter(context),
    createPaymentsRouter(context),
    createPayoutsRouter(context),
    createDashboardRouter(context),
    createEarningsRouter(context),
    createTransactionsRouter(context),
    createReviewsRouter(context),
    createMessagesRouter(context),
    createModerationRouter(context),
    createPrivacyRouter(context),
    createInspectionsRouter(context),
    createRentalRequestsRouter(context),
    createSupportRouter(context),
    createAdminAccountsRouter(context),
    createAdminPaymentsRouter(context),
    createAuditRouter(context),
    createNotificationsRouter(context)
  );
}

/** Web pages and webhooks, which stand outside the base path and parse their own bodies. */
export function createSiteRouter(context: ServerContext): Router {
  return Router().use(
    createPaymentWebhookRouter(context),
    createSharePageRouter(context),
    createDeletionPageRouter(context),
    createCalendarFileRouter(context)
  );
}
