import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import { FIRST_INSPECTION_HOUR, LAST_INSPECTION_HOUR } from './inspectionSlots';
import type { ListingSummary } from './listings';
import type { Coordinates } from './locations';
import { pageQuerySchema } from './pagination';
import type { PriceUnit } from './pricing';
import {
  createCalendarDateSchema,
  createEnumSchema,
  createIntegerSchema,
  createTextSchema,
  createUuidSchema,
} from './validation';

const INSPECTION_ROLES = ['tenant', 'owner'] as const;
export type InspectionRole = (typeof INSPECTION_ROLES)[number];

export type InspectionStatus =
  | 'awaiting_owner'
  | 'awaiting_tenant'
  | 'accepted'
  | 'declined'
  | 'cancelled'
  | 'expired'
  | 'completed';

/** 'unanswered' is the subset of 'upcoming' that awaits the viewer. */
const INSPECTION_SEGMENTS = ['upcoming', 'unanswered', 'past'] as const;
export type InspectionSegment = (typeof INSPECTION_SEGMENTS)[number];

export interface Inspection {
  id: string;
  status: InspectionStatus;
  startsAt: string;
  /** The role that declined or cancelled. Also null when a block or an erasure cancelled it. */
  closedBy: InspectionRole | null;
  tenant: PublicUser;
  owner: PublicUser;
  listing: ListingSummary;
  /** Null unless status is accepted or completed. So is exactCoordinates. */
  address: string | null;
  exactCoordinates: Coordinates | null;
  conversationId: string;
  /** The message that records the latest action. The chat shows the inspection in its position. */
  messageId: string;
}

export interface LatestInspection {
  inspection: Inspection | null;
}

export function isInspectable(listing: { priceUnit: PriceUnit | null }): boolean {
  return listing.priceUnit === 'month' || listing.priceUnit === 'year';
}

export function getOtherRole(role: InspectionRole): InspectionRole {
  return role === 'tenant' ? 'owner' : 'tenant';
}

export const inspectionSlotSchema = object({
  date: createCalendarDateSchema('the day').required(),
  hour: createIntegerSchema('the hour', FIRST_INSPECTION_HOUR, LAST_INSPECTION_HOUR).required(),
});

export const inspectionInputSchema = inspectionSlotSchema.shape({
  listingId: createUuidSchema('the listing').required(),
});
export type InspectionInput = InferType<typeof inspectionInputSchema>;

/** expectedStartsAt is the startsAt that the app displayed, so a stale answer is detected. */
export const inspectionAnswerSchema = object({
  expectedStartsAt: createTextSchema('the inspection time', 40)
    .required()
    .test({ name: 'instant', skipAbsent: true, test: (text) => !Number.isNaN(Date.parse(text)) }),
});

export const inspectionsQuerySchema = pageQuerySchema.shape({
  role: createEnumSchema('the role', INSPECTION_ROLES).default('tenant'),
  segment: createEnumSchema('the inspections to show', INSPECTION_SEGMENTS).default('upcoming'),
});
export type InspectionsQuery = InferType<typeof inspectionsQuerySchema>;

/** At most one inspection is open for each pair of listingId and tenantId. */
export const inspectionKeySchema = object({
  listingId: createUuidSchema('the listing').required(),
  tenantId: createUuidSchema('the tenant').required(),
});
export type InspectionKey = InferType<typeof inspectionKeySchema>;
