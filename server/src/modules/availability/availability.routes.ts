import {
  availabilityInputSchema,
  availabilityQuerySchema,
  calendarQuerySchema,
  type Availability,
  type OwnerCalendar,
} from '@zaure/domain/availability';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest, findRequestUser } from '../accounts/authentication.service';
import { getAvailability } from './availability.service';
import { getOwnerCalendar, setOwnerBlocks } from './ownerCalendar.service';

export function createAvailabilityRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/listings/:id/availability', async (request, response: Response<Availability>) => {
    const viewer = await findRequestUser(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const range = await validateInput(availabilityQuerySchema, request.query);
    response.json(await getAvailability(context, viewer, listingId, range));
  });

  router.put('/listings/:id/availability', async (request, response) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const input = await validateInput(availabilityInputSchema, request.body);
    await setOwnerBlocks(context, owner.id, listingId, input);
    response.sendStatus(204);
  });

  router.get('/listings/:id/calendar', async (request, response: Response<OwnerCalendar>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const range = await validateInput(calendarQuerySchema, request.query);
    response.json(await getOwnerCalendar(context, owner.id, listingId, range));
  });

  return router;
}
