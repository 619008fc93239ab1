import type { Photo } from '@zaure/domain/listings';
import { photoOrderInputSchema } from '@zaure/domain/photos';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { getOwnerListing } from '../listings/viewing.service';
import { processListingPhoto } from './imagePipeline';
import { addPhoto, assertBelowPhotoLimit, removePhoto, reorderPhotos } from './photos.service';
import { receivePhoto } from './photoUpload';

export function createPhotosRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/listings/:id/photos', async (request, response: Response<Photo>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    // addPhoto repeats both checks under the row lock; here they save decoding a refused upload.
    const listing = await getOwnerListing(context, owner.id, listingId);
    assertBelowPhotoLimit(listing.photos.length);

    const processedPhoto = await receivePhoto(request, response, processListingPhoto);
    response.status(201).json(await addPhoto(context, owner.id, listingId, processedPhoto));
  });

  router.put('/listings/:id/photos/order', async (request, response) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const { photoIds } = await validateInput(photoOrderInputSchema, request.body);
    await reorderPhotos(context, owner.id, listingId, photoIds);
    response.sendStatus(204);
  });

  router.delete('/listings/:id/photos/:photoId', async (request, response) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    await removePhoto(context, owner.id, listingId, validateId(request.params.photoId, 'photo'));
    response.sendStatus(204);
  });

  return router;
}
