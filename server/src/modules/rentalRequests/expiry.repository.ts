import type { Location } from '@zaure/domain/locations';
import type { Database, Transaction } from '../../lib/database';
import { isUserActive } from '../accounts/users.repository';
import { selectLocation } from '../locations/locations.repository';

export function listExpiredRentalRequests(
  database: Database,
  now: Date
): Promise<{ id: string }[]> {
  return database
    .selectFrom('rentalRequests')
    .select('id')
    .where('closedAt', 'is', null)
    .where('expiresAt', '<=', now)
    .execute();
}

/** Returns undefined when the request is already marked as closed. */
export function markRentalRequestExpired(
  transaction: Transaction,
  rentalRequestId: string
): Promise<{ tenantId: string; location: Location; isTenantActive: boolean } | undefined> {
  return transaction
    .updateTable('rentalRequests')
    .set((builder) => ({ closedAt: builder.ref('expiresAt') }))
    .where('id', '=', rentalRequestId)
    .where('closedAt', 'is', null)
    .returning([
      'tenantId',
      selectLocation('rentalRequests.locationId').$notNull().as('location'),
      isUserActive('rentalRequests.tenantId').as('isTenantActive'),
    ])
    .executeTakeFirst();
}
