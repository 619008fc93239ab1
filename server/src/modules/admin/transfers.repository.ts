import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { TimeKeyset } from '../../lib/pagination';
import type { BankAccount } from '../../lib/payoutProvider';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';

export interface FailedTransferRow {
  id: string;
  amountKobo: number;
  dueAt: Date;
  recipient: PublicUserRow;
  booking?: { id: string; reference: string };
  destination?: BankAccount | null;
}

/** Oldest first. */
export function listFailedRefundRows(
  database: Database,
  after: TimeKeyset | undefined,
  rowCount: number
): Promise<FailedTransferRow[]> {
  let query = database
    .selectFrom('refunds')
    .innerJoin('bookings', 'bookings.id', 'refunds.bookingId')
    .select(({ ref }) => [
      'refunds.id',
      'refunds.amountKobo',
      'refunds.createdAt as dueAt',
      selectPublicUser('bookings.tenantId').as('recipient'),
      jsonBuildObject({ id: ref('bookings.id'), reference: ref('reference') }).as('booking'),
    ])
    .where('refunds.status', '=', 'failed');
  if (after) {
    query = query.where(
      sql<boolean>`(refunds.created_at, refunds.id) > (${after.time}, ${after.id})`
    );
  }
  return query.orderBy('refunds.createdAt').orderBy('refunds.id').limit(rowCount).execute();
}

/** Oldest first. */
export function listFailedPayoutRows(
  database: Database,
  after: TimeKeyset | undefined,
  rowCount: number
): Promise<FailedTransferRow[]> {
  let query = database
    .selectFrom('payouts')
    .select(['id', 'amountKobo', 'dueAt', 'destination'])
    .select(selectPublicUser('payouts.ownerId').as('recipient'))
    .where('status', '=', 'failed');
  if (after) query = query.where(sql<boolean>`(due_at, id) > (${after.time}, ${after.id})`);
  return query.orderBy('dueAt').orderBy('id').limit(rowCount).execute();
}
