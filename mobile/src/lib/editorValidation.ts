import {
  LISTING_FIELD_NAMES,
  listingInputSchema,
  listMissingItems,
  MIN_PHOTO_COUNT,
  type ListingFieldName,
  type ListingInput,
  type OwnerListing,
} from '@zaure/domain/listingDrafts';
import { INVALID_AMOUNT_MESSAGE, parseAmount } from '@zaure/domain/money';
import { ValidationError } from 'yup';
import { listStepFields, type EditorStep } from './editorSteps';
import {
  toEditorValues,
  type EditorFieldName,
  type EditorValues,
  type ListingEdits,
} from './editorValues';
import { RequestError } from './errors';

/** An invalid or missing value. */
export interface EditorError {
  field: EditorFieldName | 'photos';
  message: string;
}

interface ParsedEdits {
  /** The valid edits, as the server takes them. */
  input: ListingInput;
  errors: EditorError[];
}

const PENDING_UPLOADS_ERROR: EditorError = {
  field: 'photos',
  message: 'Wait for your photos to upload.',
};

function parsePriceText(text: string): number | null {
  if (text.trim() === '') return null;
  const priceKobo = parseAmount(text);
  if (priceKobo === undefined) throw new ValidationError(INVALID_AMOUNT_MESSAGE);
  return priceKobo;
}

function toUnvalidatedInput(field: EditorFieldName, values: EditorValues): object {
  switch (field) {
    case 'location':
      return { locationId: values.location?.id };
    case 'pin':
      return { ...values.pin };
    case 'priceText':
      return { priceKobo: parsePriceText(values.priceText) };
    case 'roomCountText':
      return { roomCount: values.type === 'hotel' ? Number(values.roomCountText) : 1 };
    default:
      return { [field]: values[field] };
  }
}

function toEditorField(field: ListingFieldName | 'photos'): EditorError['field'] {
  switch (field) {
    case 'locationId':
      return 'location';
    case 'latitude':
    case 'longitude':
      return 'pin';
    case 'priceKobo':
      return 'priceText';
    case 'roomCount':
      return 'roomCountText';
    default:
      return field;
  }
}

/** Validates each edit of `step` separately, so an invalid one does not keep the rest from saving. */
export function parseEdits(
  listing: OwnerListing,
  edits: ListingEdits,
  step: EditorStep = 'review'
): ParsedEdits {
  const values = { ...toEditorValues(listing), ...edits };
  const input: ListingInput = {};
  const errors: EditorError[] = [];

  for (const field of listStepFields(step).filter((name) => name in edits)) {
    try {
      Object.assign(input, listingInputSchema.validateSync(toUnvalidatedInput(field, values)));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      errors.push({ field, message: error.message });
    }
  }
  return { input, errors };
}

/** Returns everything that prevents submitting, with at most one error per field. */
export function listSubmissionErrors(
  listing: OwnerListing,
  edits: ListingEdits,
  pendingUploadCount: number
): EditorError[] {
  const { input, errors } = parseEdits(listing, edits);
  const expectedPhotoCount = listing.photos.length + pendingUploadCount;
  const missingItems = listMissingItems({ ...listing, ...input }, expectedPhotoCount)
    .map(({ field, message }) => ({ field: toEditorField(field), message }))
    .filter(({ field }) => !errors.some((error) => error.field === field));
  const needsUploads =
    listing.photos.length < MIN_PHOTO_COUNT && expectedPhotoCount >= MIN_PHOTO_COUNT;
  return [...(needsUploads ? [PENDING_UPLOADS_ERROR] : []), ...missingItems, ...errors];
}

/** Returns the field errors of a save that the server refused. */
export function listServerErrors(error: unknown): EditorError[] {
  if (!(error instanceof RequestError)) return [];
  return LISTING_FIELD_NAMES.flatMap((field) => {
    const message = error.fieldErrors[field];
    return message ? [{ field: toEditorField(field), message }] : [];
  });
}
