import type { OwnerListing } from '@zaure/domain/listingDrafts';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import {
  rejectionInputSchema,
  verificationInputSchema,
  type ListingVerification,
  type VerificationQueueItem,
} from '@zaure/domain/verification';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateAdmin } from '../accounts/authentication.service';
import { rejectListing, verifyListing } from './decisions.service';
import { getListingVerification, listVerificationQueue } from './queue.service';

export function createVerificationRouter(context: ServerContext): Router {
  const router = Router();

  router.get(
    '/admin/listings',
    async (request, response: Response<Page<VerificationQueueItem>>) => {
      await authenticateAdmin(context, request);
      const query = await validateInput(pageQuerySchema, request.query);
      response.json(await listVerificationQueue(context, query));
    }
  );

  router.get('/admin/listings/:id', async (request, response: Response<ListingVerification>) => {
    await authenticateAdmin(context, request);
    response.json(await getListingVerification(context, validateId(request.params.id, 'listing')));
  });

  router.post('/admin/listings/:id/verify', async (request, response: Response<OwnerListing>) => {
    const admin = await authenticateAdmin(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const { revision } = await validateInput(verificationInputSchema, request.body);
    response.json(await verifyListing(context, admin.id, listingId, revision));
  });

  router.post('/admin/listings/:id/reject', async (request, response: Response<OwnerListing>) => {
    const admin = await authenticateAdmin(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const input = await validateInput(rejectionInputSchema, request.body);
    response.json(await rejectListing(context, admin.id, listingId, input));
  });

  return router;
}
