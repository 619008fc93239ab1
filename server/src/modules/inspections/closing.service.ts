import { formatInspectionTime } from '@zaure/domain/inspectionSlots';
import { getCurrentStatus } from '@zaure/domain/inspectionTransitions';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { processRecords } from '../../lib/processRecords';
import { notifyUser } from '../notifications/delivery.service';
import { notifyParty, publishInspectionChange } from './inspectionNotifications';
import {
  listOverdueInspections,
  lockInspection,
  markInspectionsCancelled,
  updateInspection,
  type InspectionRow,
} from './inspections.repository';

/** Stores the status that `inspection` has at `now`. The caller holds its row lock. */
export async function closeIfOverdue(
  transaction: Transaction,
  inspection: InspectionRow,
  now: Date
): Promise<InspectionRow> {
  const status = getCurrentStatus(inspection, now);
  if (status === inspection.status) return inspection;
  return updateInspection(transaction, inspection.id, { status });
}

export async function closeOverdueInspections(context: ServerContext): Promise<void> {
  const rows = await listOverdueInspections(context.database, context.clock.getCurrentTime());
  await processRecords(context, rows, closeOverdueInspection);
}

function closeOverdueInspection(context: ServerContext, inspectionId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const previousInspection = await lockInspection(transaction, inspectionId);
    const inspection = await closeIfOverdue(
      transaction,
      previousInspection,
      context.clock.getCurrentTime()
    );
    if (!previousInspection.isOpen || inspection.status !== 'expired') return;

    await notifyParty(context, transaction, inspection, 'tenant', {
      kind: 'inspection_updated',
      title: 'Your inspection was not confirmed in time',
      body: `${formatInspectionTime(inspection.startsAt)} has passed. You can ask for another time.`,
    });
  });
}

/**
 * Cancels the open inspections of userId for an erasure, or only those with otherUserId for a
 * block. The notification has no name and no conversationId, so an erasure does not delete it.
 */
export async function cancelOpenInspections(
  context: ServerContext,
  userId: string,
  otherUserId?: string
): Promise<void> {
  const inspections = await context.database.transaction().execute(async (transaction) => {
    const rows = await markInspectionsCancelled(
      transaction,
      otherUserId ? [userId, otherUserId] : [userId]
    );
    for (const row of rows) {
      const otherRole = row.tenantId === userId ? 'owner' : 'tenant';
      await notifyUser(context, transaction, row[`${otherRole}Id`], 'inspection_updated', {
        title: 'Inspection cancelled',
        body: `The inspection on ${formatInspectionTime(row.startsAt)} will not take place.`,
        path: `inspections/${row.id}`,
        mode: otherRole,
      });
    }
    return rows;
  });

  for (const inspection of inspections) publishInspectionChange(context, inspection);
}
