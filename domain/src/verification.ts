import { object, type InferType } from 'yup';
import type { PublicUser, User } from './accounts';
import type { ListingFields } from './listingDrafts';
import type { Listing, ListingSummary } from './listings';
import type { Location } from './locations';
import { createIntegerSchema, createTextSchema } from './validation';

export const MAX_VERIFIED_LISTING_COUNT = 100;

export interface VerificationQueueItem extends ListingSummary {
  owner: PublicUser;
  submittedAt: string;
  /** True when an edit sent a verified listing back to the queue. */
  wasVerified: boolean;
}

/** A listing's content when an admin last verified it. */
export interface ListingApproval {
  approvedAt: string;
  fields: ListingFields;
  location: Location | null;
  photoIds: string[];
}

export interface ListingVerification {
  /** Has the address and the exact pin. */
  listing: Listing;
  /** Has the contact details that an admin needs to confirm the owner's identity. */
  owner: User;
  /** The owner's verified listings, counted up to MAX_VERIFIED_LISTING_COUNT. */
  verifiedListingCount: number;
  /** The reports against the owner that were not dismissed. */
  reportCount: number;
  lastApproval: ListingApproval | null;
  /** The reason for the last rejection, unless the listing was verified after it. */
  lastRejectionReason: string | null;
}

const revisionSchema = createIntegerSchema('the revision', 0, Number.MAX_SAFE_INTEGER);

export const verificationInputSchema = object({ revision: revisionSchema.required() });

export const rejectionInputSchema = object({
  revision: revisionSchema,
  reason: createTextSchema('the reason', 1000).required(),
});
export type RejectionInput = InferType<typeof rejectionInputSchema>;
