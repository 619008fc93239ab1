import {
  lookupQuerySchema,
  suspensionInputSchema,
  type AdminAccount,
  type IssuedResetCode,
  type LookupResult,
} from '@zaure/domain/admin';
import { bookingListQuerySchema, type Booking } from '@zaure/domain/bookings';
import { ownerListingsQuerySchema, type OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import type { Ticket } from '@zaure/domain/support';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateAdmin } from '../accounts/authentication.service';
import { listBookings } from '../bookings/viewing.service';
import { listOwnerListings } from '../listings/viewing.service';
import { listUserTickets } from '../support/viewing.service';
import { issueSupportResetCode, restoreAccount, suspendAccount } from './accounts.service';
import { getAdminAccount, lookUpRecords } from './lookup.service';

export function createAdminAccountsRouter(context: ServerContext): Router {
  const router = Router();

  // The query is in the body so that names and contact details stay out of a proxy's logs.
  router.post('/admin/lookup', async (request, response: Response<LookupResult>) => {
    await authenticateAdmin(context, request);
    const { query } = await validateInput(lookupQuerySchema, request.body);
    response.json(await lookUpRecords(context, query));
  });

  router.get('/admin/users/:id', async (request, response: Response<AdminAccount>) => {
    await authenticateAdmin(context, request);
    response.json(await getAdminAccount(context, validateId(request.params.id, 'account')));
  });

  router.get('/admin/users/:id/bookings', async (request, response: Response<Page<Booking>>) => {
    await authenticateAdmin(context, request);
    const userId = validateId(request.params.id, 'account');
    const query = await validateInput(bookingListQuerySchema, request.query);
    response.json(await listBookings(context, userId, query));
  });

  router.get(
    '/admin/users/:id/listings',
    async (request, response: Response<Page<OwnerListingSummary>>) => {
      await authenticateAdmin(context, request);
      const userId = validateId(request.params.id, 'account');
      const query = await validateInput(ownerListingsQuerySchema, request.query);
      response.json(await listOwnerListings(context, userId, query));
    }
  );

  router.get('/admin/users/:id/tickets', async (request, response: Response<Page<Ticket>>) => {
    await authenticateAdmin(context, request);
    const userId = validateId(request.params.id, 'account');
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listUserTickets(context, userId, query));
  });

  router.post('/admin/users/:id/suspend', async (request, response: Response<AdminAccount>) => {
    const admin = await authenticateAdmin(context, request);
    const userId = validateId(request.params.id, 'account');
    const { reason } = await validateInput(suspensionInputSchema, request.body);
    response.json(await suspendAccount(context, admin.id, userId, reason));
  });

  router.post('/admin/users/:id/restore', async (request, response: Response<AdminAccount>) => {
    const admin = await authenticateAdmin(context, request);
    const userId = validateId(request.params.id, 'account');
    response.json(await restoreAccount(context, admin.id, userId));
  });

  router.post(
    '/admin/users/:id/reset-code',
    async (request, response: Response<IssuedResetCode>) => {
      const admin = await authenticateAdmin(context, request);
      const userId = validateId(request.params.id, 'account');
      response.status(201).json(await issueSupportResetCode(context, admin.id, userId));
    }
  );

  return router;
}
