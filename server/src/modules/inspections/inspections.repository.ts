import type { InspectionKey } from '@zaure/domain/inspections';
import { ADDRESS_VISIBLE_STATUSES } from '@zaure/domain/inspectionTransitions';
import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type Updateable,
} from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { Inspections } from '../../lib/database.generated';
import { createNotFoundError } from '../../lib/httpError';

export type InspectionRow = Selectable<Inspections>;

export function isInspectionParty(userId: string): RawBuilder<boolean> {
  return sql`${userId} IN (inspections.tenant_id, inspections.owner_id)`;
}

export function hasAcceptedInspection({
  listingId,
  tenantId,
}: Record<keyof InspectionKey, Expression<string | null>>): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM inspections
    WHERE listing_id = ${listingId} AND tenant_id = ${tenantId}
      AND inspections.status IN (${sql.join(ADDRESS_VISIBLE_STATUSES)})
  )`;
}

export function insertInspection(
  transaction: Transaction,
  fields: Insertable<Inspections>
): Promise<InspectionRow> {
  return transaction
    .insertInto('inspections')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateInspection(
  transaction: Transaction,
  inspectionId: string,
  changes: Updateable<Inspections>
): Promise<InspectionRow> {
  return transaction
    .updateTable('inspections')
    .set(changes)
    .where('id', '=', inspectionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Throws a 404 unless participantId is the inspection's tenant or owner. */
export async function getInspectionConversationId(
  database: Database,
  participantId: string,
  inspectionId: string
): Promise<string> {
  const { conversationId } = await database
    .selectFrom('inspections')
    .select('conversationId')
    .where('id', '=', inspectionId)
    .where(isInspectionParty(participantId))
    .executeTakeFirstOrThrow(() => createNotFoundError('inspection'));
  return conversationId;
}

/** A transaction that also adds a message locks the conversation first. */
export function lockInspection(
  transaction: Transaction,
  inspectionId: string
): Promise<InspectionRow> {
  return transaction
    .selectFrom('inspections')
    .selectAll()
    .where('id', '=', inspectionId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export function lockOpenInspection(
  transaction: Transaction,
  { listingId, tenantId }: InspectionKey
): Promise<InspectionRow | undefined> {
  return transaction
    .selectFrom('inspections')
    .selectAll()
    .where((builder) => builder.and({ listingId, tenantId, isOpen: true }))
    .forUpdate()
    .executeTakeFirst();
}

/** Cancels each open inspection that has all of participantIds as parties. */
export function markInspectionsCancelled(
  transaction: Transaction,
  participantIds: [string, ...string[]]
): Promise<InspectionRow[]> {
  return transaction
    .updateTable('inspections')
    .set({ status: 'cancelled' })
    .where('isOpen', '=', true)
    .where((builder) => builder.and(participantIds.map(isInspectionParty)))
    .returningAll()
    .execute();
}

export function listOverdueInspections(database: Database, now: Date): Promise<{ id: string }[]> {
  return database
    .selectFrom('inspections')
    .select('id')
    .where('isOpen', '=', true)
    .where('closesAt', '<=', now)
    .execute();
}
