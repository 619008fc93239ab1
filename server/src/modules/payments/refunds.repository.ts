import type { RefundStatus } from '@zaure/domain/payments';
import {
  expressionBuilder,
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type ShallowDehydrateObject,
  type Updateable,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB, Refunds } from '../../lib/database.generated';

export type RefundRow = Selectable<Refunds>;
/** A row nested in another as JSON, where instants are strings. */
export type NestedRefundRow = ShallowDehydrateObject<RefundRow>;

/** Nests a booking's refunds, oldest first, in another query's row. */
export function selectRefunds(bookingIdColumn: string): RawBuilder<NestedRefundRow[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('refunds')
      .selectAll('refunds')
      .where('refunds.bookingId', '=', sql.ref<string>(bookingIdColumn))
      .orderBy('refunds.sequenceNumber')
  );
}

export function insertRefund(database: Database, refund: Insertable<Refunds>): Promise<RefundRow> {
  return database.insertInto('refunds').values(refund).returningAll().executeTakeFirstOrThrow();
}

export function findRefund(database: Database, refundId: string): Promise<RefundRow | undefined> {
  return database.selectFrom('refunds').selectAll().where('id', '=', refundId).executeTakeFirst();
}

/** Applies `changes` only to a refund in one of `expectedStatuses`, and returns whether it did. */
export async function updateRefund(
  database: Database,
  refundId: string,
  expectedStatuses: RefundStatus[],
  changes: Updateable<Refunds>
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', refundId)
    .where('status', 'in', expectedStatuses)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function listPendingRefunds(database: Database): Promise<{ id: string }[]> {
  return database
    .selectFrom('refunds')
    .select('id')
    .where('status', '=', 'pending')
    .orderBy('sequenceNumber')
    .execute();
}
