import {
  supportRefundInputSchema,
  type AdminBooking,
  type FailedTransfer,
} from '@zaure/domain/admin';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateAdmin } from '../accounts/authentication.service';
import { refundBooking, releasePayout } from './disputes.service';
import { getAdminBooking } from './lookup.service';
import { listFailedTransfers, retryFailedPayout, retryFailedRefund } from './transfers.service';

export function createAdminPaymentsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/admin/bookings/:id', async (request, response: Response<AdminBooking>) => {
    await authenticateAdmin(context, request);
    response.json(await getAdminBooking(context, validateId(request.params.id, 'booking')));
  });

  router.post('/admin/bookings/:id/release', async (request, response: Response<AdminBooking>) => {
    const admin = await authenticateAdmin(context, request);
    const bookingId = validateId(request.params.id, 'booking');
    response.json(await releasePayout(context, admin.id, bookingId));
  });

  router.post('/admin/bookings/:id/refund', async (request, response: Response<AdminBooking>) => {
    const admin = await authenticateAdmin(context, request);
    const bookingId = validateId(request.params.id, 'booking');
    const input = await validateInput(supportRefundInputSchema, request.body);
    response.json(await refundBooking(context, admin.id, bookingId, input));
  });

  router.get('/admin/failed-refunds', async (request, response: Response<Page<FailedTransfer>>) => {
    await authenticateAdmin(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listFailedTransfers(context, 'refund', query));
  });

  router.get('/admin/failed-payouts', async (request, response: Response<Page<FailedTransfer>>) => {
    await authenticateAdmin(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listFailedTransfers(context, 'payout', query));
  });

  router.post('/admin/refunds/:id/retry', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await retryFailedRefund(context, admin.id, validateId(request.params.id, 'refund'));
    response.sendStatus(204);
  });

  router.post('/admin/payouts/:id/retry', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await retryFailedPayout(context, admin.id, validateId(request.params.id, 'payout'));
    response.sendStatus(204);
  });

  return router;
}
