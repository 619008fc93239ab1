import type { InferType } from 'yup';
import type { PublicUser } from './accounts';
import type { SuspensionReason } from './admin';
import { pageQuerySchema } from './pagination';
import { createUuidSchema } from './validation';

/** The kind of record that an entry's recordId refers to. */
export const RECORD_KIND_BY_AUDIT_ACTION = {
  listing_verified: 'listing',
  listing_rejected: 'listing',
  ticket_answered: 'ticket',
  ticket_resolved: 'ticket',
  payout_released: 'booking',
  booking_refunded: 'booking',
  refund_retried: 'refund',
  payout_retried: 'payout',
  account_suspended: 'user',
  account_restored: 'user',
  reset_code_issued: 'user',
  account_erased: 'user',
  report_dismissed: 'report',
  report_resolved: 'report',
  review_hidden: 'review',
  review_restored: 'review',
  listing_taken_down: 'listing',
  rental_request_taken_down: 'rental_request',
} as const;
export type AuditAction = keyof typeof RECORD_KIND_BY_AUDIT_ACTION;

/** Amounts and codes only. A name or free text would have to be erased with its author. */
export interface AuditDetails {
  amountKobo?: number;
  suspensionReason?: SuspensionReason;
}

export interface AuditEntry {
  id: string;
  action: AuditAction;
  admin: PublicUser;
  /** The account that the action affected. */
  user: PublicUser;
  recordId: string;
  details: AuditDetails;
  createdAt: string;
}

export const auditQuerySchema = pageQuerySchema.shape({
  /** Selects the entries that affected this account. */
  userId: createUuidSchema('that account'),
});
export type AuditQuery = InferType<typeof auditQuerySchema>;
