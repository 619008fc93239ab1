import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { processRecords } from '../../lib/processRecords';
import { getUser } from '../accounts/users.repository';
import { notifyParty } from './inspectionNotifications';
import { getSubmittedListing } from './proposals.service';
import { listDueReminders, markReminderSent } from './reminders.repository';

export async function sendDueReminders(context: ServerContext): Promise<void> {
  const rows = await listDueReminders(context.database, context.clock.getCurrentTime());
  await processRecords(context, rows, remindParties);
}

function remindParties(context: ServerContext, inspectionId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const inspection = await markReminderSent(
      transaction,
      inspectionId,
      context.clock.getCurrentTime()
    );
    if (!inspection) return;

    const listing = await getSubmittedListing(transaction, inspection.listingId);
    const tenant = await getUser(transaction, inspection.tenantId);
    const title = `Inspection today at ${formatLagosTime(inspection.startsAt, 'h:mm a')}`;
    await notifyParty(context, transaction, inspection, 'tenant', {
      kind: 'inspection_reminder',
      title,
      body: `${listing.title}, ${listing.address}. It is free, so pay nobody.`,
    });
    await notifyParty(context, transaction, inspection, 'owner', {
      kind: 'inspection_reminder',
      title,
      body: `${tenant.displayName} is coming to see ${listing.title}.`,
    });
  });
}
