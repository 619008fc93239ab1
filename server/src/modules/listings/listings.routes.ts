import {
  duplicationInputSchema,
  listingInputSchema,
  ownerListingsQuerySchema,
  submissionInputSchema,
  type OwnerListing,
  type OwnerListingSummary,
} from '@zaure/domain/listingDrafts';
import type { Listing } from '@zaure/domain/listings';
import type { Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest, findRequestUser } from '../accounts/authentication.service';
import { createDraft, deleteDraft, duplicateListing } from './drafts.service';
import { editListing } from './editing.service';
import { pauseListing, resumeListing, submitListing } from './status.service';
import { getListingForViewer, getOwnerListing, listOwnerListings } from './viewing.service';

export function createListingsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/listings/:id', async (request, response: Response<Listing | OwnerListing>) => {
    const viewer = await findRequestUser(context, request);
    const listingId = validateId(request.params.id, 'listing');
    response.json(await getListingForViewer(context, viewer, listingId));
  });

  router.get('/owner/listings', async (request, response: Response<Page<OwnerListingSummary>>) => {
    const owner = await authenticateRequest(context, request);
    const query = await validateInput(ownerListingsQuerySchema, request.query);
    response.json(await listOwnerListings(context, owner.id, query));
  });

  router.get('/owner/listings/:id', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    response.json(await getOwnerListing(context, owner.id, listingId));
  });

  router.post('/listings', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    const input = await validateInput(listingInputSchema, request.body);
    response.status(201).json(await createDraft(context, owner.id, input));
  });

  router.patch('/listings/:id', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const input = await validateInput(listingInputSchema, request.body);
    response.json(await editListing(context, owner.id, listingId, input));
  });

  router.delete('/listings/:id', async (request, response) => {
    const owner = await authenticateRequest(context, request);
    await deleteDraft(context, owner.id, validateId(request.params.id, 'listing'));
    response.sendStatus(204);
  });

  router.post('/listings/:id/submit', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    await validateInput(submissionInputSchema, request.body);
    response.json(await submitListing(context, owner.id, listingId));
  });

  router.post('/listings/:id/pause', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await pauseListing(context, owner.id, validateId(request.params.id, 'listing')));
  });

  router.post('/listings/:id/resume', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await resumeListing(context, owner.id, validateId(request.params.id, 'listing')));
  });

  router.post('/listings/:id/duplicate', async (request, response: Response<OwnerListing>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const input = await validateInput(duplicationInputSchema, request.body);
    response.status(201).json(await duplicateListing(context, owner.id, listingId, input));
  });

  return router;
}
