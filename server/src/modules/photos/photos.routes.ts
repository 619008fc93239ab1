import type { Photo } from '@zaure/domain/listings';
import { photoOrderInputSchema, photoUploadQuerySchema } from '@zaure/domain/photos';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { processListingPhoto } from './imagePipeline';
import { addPhoto, assertUploadAllowed, removePhoto, reorderPhotos } from './photos.service';
import { receivePhoto } from './photoUpload';

export function createPhotosRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/listings/:id/photos', async (request, response: Response<Photo>) => {
    const owner = await authenticateRequest(context, request);
    const listingId = validateId(request.params.id, 'listing');
    const { clientId } = await validateInput(photoUploadQuerySchema, request.query);
    await assertUploadAllowed(context, owner.id, listingId, clientId);

    const processedPhoto = await receivePhoto(request, response, processListingPhoto);
    response
      .status(201)
      .json(await addPhoto(context, owner.id, listingId, processedPhoto, clientId));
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
