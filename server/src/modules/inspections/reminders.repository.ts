import { addToInstant } from '@zaure/domain/calendarDates';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../lib/database';
import type { InspectionRow } from './inspections.repository';

const REMINDER_LEAD_HOURS = 2;

function isReminderDue(now: Date): RawBuilder<boolean> {
  return sql`status = 'accepted' AND reminded_at IS NULL
    AND starts_at > ${now} AND starts_at <= ${addToInstant(now, REMINDER_LEAD_HOURS, 'hour')}`;
}

export function listDueReminders(database: Database, now: Date): Promise<{ id: string }[]> {
  return database.selectFrom('inspections').select('id').where(isReminderDue(now)).execute();
}

/** Returns undefined when the reminder is no longer due. */
export function markReminderSent(
  transaction: Transaction,
  inspectionId: string,
  now: Date
): Promise<InspectionRow | undefined> {
  return transaction
    .updateTable('inspections')
    .set({ remindedAt: now })
    .where('id', '=', inspectionId)
    .where(isReminderDue(now))
    .returningAll()
    .executeTakeFirst();
}
