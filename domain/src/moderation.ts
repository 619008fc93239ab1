import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import type { ListingSummary } from './listings';
import type { Location } from './locations';
import type { Review } from './reviews';
import { createEnumSchema, createTextSchema, createUuidSchema } from './validation';

const REPORT_TARGET_TYPES = ['listing', 'review', 'rental_request', 'message', 'user'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

/** The target types that an admin can hide or take down. */
export type RemovableContentType = Exclude<ReportTargetType, 'message' | 'user'>;

const REPORT_REASONS = [
  'scam',
  'extra_fees',
  'inaccurate',
  'abusive',
  'private_details',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_DECISIONS = ['dismiss', 'resolve'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

export type ReportedContent =
  | { type: 'listing'; listing: ListingSummary }
  | { type: 'review'; starCount: number; text: string }
  | { type: 'rental_request'; location: Location; locationText: string; note: string }
  | { type: 'message'; body: string; sentAt: string }
  | { type: 'user' };

/** The admin view of an open report. */
export interface Report {
  id: string;
  targetId: string;
  content: ReportedContent;
  reason: ReportReason;
  /** Empty when the reporter added none. */
  note: string;
  reporter: PublicUser;
  reportedUser: PublicUser;
  /** The reports against reportedUser that were not dismissed, including this one. */
  reportCount: number;
  createdAt: string;
}

export interface ModeratedReview extends Review {
  /** Null while the review is public. */
  hiddenReason: string | null;
}

export interface BlockedUser extends PublicUser {
  blockedAt: string;
}

/** Why the viewer cannot send messages to another user. */
export type ContactRestriction = 'erased' | 'blocked_by_viewer' | 'blocked_by_recipient';

export const reportInputSchema = object({
  targetType: createEnumSchema('what you are reporting', REPORT_TARGET_TYPES).required(),
  targetId: createUuidSchema('what you are reporting').required(),
  reason: createEnumSchema('a reason', REPORT_REASONS).required('Choose a reason.'),
  note: createTextSchema('the details', 1_000)
    .default('')
    .when('reason', { is: 'other', then: (schema) => schema.required('Tell us what is wrong.') }),
});
export type ReportInput = InferType<typeof reportInputSchema>;

export const removalInputSchema = object({
  reason: createTextSchema('the reason', 500).required(),
});
export type RemovalInput = InferType<typeof removalInputSchema>;
