import type { ListingSummary } from '@zaure/domain/listings';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import type { WishlistIds } from '@zaure/domain/wishlist';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { deleteWishlistItem, listWishlistListingIds } from './wishlist.repository';
import { addToWishlist, listWishlistListings } from './wishlist.service';

export function createWishlistRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/wishlist', async (request, response: Response<Page<ListingSummary>>) => {
    const user = await authenticateRequest(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listWishlistListings(context, user.id, query));
  });

  router.get('/wishlist/ids', async (request, response: Response<WishlistIds>) => {
    const user = await authenticateRequest(context, request);
    response.json({ listingIds: await listWishlistListingIds(context.database, user.id) });
  });

  router.put('/wishlist/:listingId', async (request, response) => {
    const user = await authenticateRequest(context, request);
    await addToWishlist(context, user.id, validateId(request.params.listingId, 'listing'));
    response.sendStatus(204);
  });

  router.delete('/wishlist/:listingId', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const listingId = validateId(request.params.listingId, 'listing');
    await deleteWishlistItem(context.database, user.id, listingId);
    response.sendStatus(204);
  });

  return router;
}
