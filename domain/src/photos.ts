import { array, object } from 'yup';
import { MAX_PHOTO_COUNT } from './listingDrafts';
import { createUuidSchema } from './validation';

/** A repeated upload with the same clientId returns the photo that the first one added. */
export const photoUploadQuerySchema = object({ clientId: createUuidSchema('the upload id') });

/** Every photo of the listing, cover first. */
export const photoOrderInputSchema = object({
  photoIds: array(createUuidSchema('that photo').required())
    .label('the photos')
    .max(MAX_PHOTO_COUNT)
    .required(),
});
