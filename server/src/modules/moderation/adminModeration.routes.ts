import {
  removalInputSchema,
  REPORT_DECISIONS,
  type ModeratedReview,
  type Report,
} from '@zaure/domain/moderation';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateAdmin } from '../accounts/authentication.service';
import { decideReport, listReportQueue } from './reports.service';
import { hideReview, listRecentReviews, restoreReview } from './reviewModeration.service';
import { takeDownListing, takeDownRentalRequest } from './takedown.service';

export function createAdminModerationRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/admin/reports', async (request, response: Response<Page<Report>>) => {
    await authenticateAdmin(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listReportQueue(context, query));
  });

  for (const decision of REPORT_DECISIONS) {
    router.post(`/admin/reports/:id/${decision}`, async (request, response) => {
      const admin = await authenticateAdmin(context, request);
      await decideReport(context, admin.id, validateId(request.params.id, 'report'), decision);
      response.sendStatus(204);
    });
  }

  router.get('/admin/reviews', async (request, response: Response<Page<ModeratedReview>>) => {
    await authenticateAdmin(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listRecentReviews(context, query));
  });

  router.post('/admin/reviews/:id/hide', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { reason } = await validateInput(removalInputSchema, request.body);
    await hideReview(context, admin.id, validateId(request.params.id, 'review'), reason);
    response.sendStatus(204);
  });

  router.post('/admin/reviews/:id/restore', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await restoreReview(context, admin.id, validateId(request.params.id, 'review'));
    response.sendStatus(204);
  });

  router.post('/admin/listings/:id/take-down', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { reason } = await validateInput(removalInputSchema, request.body);
    await takeDownListing(context, admin.id, validateId(request.params.id, 'listing'), reason);
    response.sendStatus(204);
  });

  router.post('/admin/rental-requests/:id/take-down', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const rentalRequestId = validateId(request.params.id, 'request');
    const { reason } = await validateInput(removalInputSchema, request.body);
    await takeDownRentalRequest(context, admin.id, rentalRequestId, reason);
    response.sendStatus(204);
  });

  return router;
}
