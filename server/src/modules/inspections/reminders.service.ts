import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { processRecords } from '../../lib/processRecords';
import { getUser } from '../accounts/users.repository';
import type { SubmittedListingRow } from '../listings/listings.repository';
import { notifyParty } from './inspectionNotifications';
import { getSubmittedListing } from './proposals.service';
import { listDueReminders, markReminderSent } from './reminders.repository';

export async function sendDueReminders(context: ServerContext): Promise<void> {
  const rows = await listDueReminders(context.database, context.clock.getCurrentTime());
  await processRecords(context, rows, remindParties);
}

/** A listing can be taken down, or its owner suspended, after the inspection was accepted. */
function formatTenantReminder({ status, title, address }: SubmittedListingRow): string {
  return status === 'verified'
    ? `${title}, ${address}. It is free, so pay nobody.`
    : `${title} is not listed now. Check with the owner before you go, and pay nobody.`;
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
      body: formatTenantReminder(listing),
    });
    await notifyParty(context, transaction, inspection, 'owner', {
      kind: 'inspection_reminder',
      title,
      body: `${tenant.displayName} is coming to see ${listing.title}.`,
    });
  });
}
