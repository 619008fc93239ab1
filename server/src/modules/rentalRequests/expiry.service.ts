import { RENTAL_REQUEST_LIFETIME_DAYS } from '@zaure/domain/rentalRequests';
import type { ServerContext } from '../../lib/context';
import { processRecords } from '../../lib/processRecords';
import { notifyUser } from '../notifications/delivery.service';
import { listExpiredRentalRequests, markRentalRequestExpired } from './expiry.repository';

export async function expireRentalRequests(context: ServerContext): Promise<void> {
  const rows = await listExpiredRentalRequests(context.database, context.clock.getCurrentTime());
  await processRecords(context, rows, expireRentalRequest);
}

function expireRentalRequest(context: ServerContext, rentalRequestId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const row = await markRentalRequestExpired(transaction, rentalRequestId);
    if (!row?.isTenantActive) return;

    await notifyUser(context, transaction, row.tenantId, 'rental_request_expired', {
      title: `Your request for ${row.location.name} has closed`,
      body: `Requests stay open for ${RENTAL_REQUEST_LIFETIME_DAYS} days. Post it again if you are still looking.`,
      path: `rental-requests/${rentalRequestId}`,
      mode: 'tenant',
    });
  });
}
