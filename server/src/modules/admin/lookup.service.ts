import type { AdminAccount, AdminBooking, LookupResult } from '@zaure/domain/admin';
import { parseIdentifier } from '@zaure/domain/identifiers';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import { parseBookingReference } from '../bookings/bookingReference';
import { findAccount, listAccountsByName, type AccountRow } from './accounts.repository';
import { toAdminAccount, toAdminBooking } from './admin.mapper';
import { findAdminBooking } from './bookings.repository';

/** `queryText` is a name, an email address, a phone number or a booking reference, as typed. */
export async function lookUpRecords(
  context: ServerContext,
  queryText: string
): Promise<LookupResult> {
  const accountRows = await listMatchingAccounts(context.database, queryText);
  const reference = parseBookingReference(queryText);
  const bookingRow =
    reference && (await findAdminBooking(context.database, 'reference', reference));

  return {
    accounts: accountRows.map((row) => toAdminAccount(context, row)),
    booking: bookingRow ? toAdminBooking(context, bookingRow) : null,
  };
}

export async function getAdminAccount(
  context: ServerContext,
  userId: string
): Promise<AdminAccount> {
  const row = await findAccount(context.database, 'id', userId);
  if (!row) throw createNotFoundError('account');
  return toAdminAccount(context, row);
}

export async function getAdminBooking(
  context: ServerContext,
  bookingId: string
): Promise<AdminBooking> {
  const row = await findAdminBooking(context.database, 'id', bookingId);
  if (!row) throw createNotFoundError('booking');
  return toAdminBooking(context, row);
}

async function listMatchingAccounts(database: Database, queryText: string): Promise<AccountRow[]> {
  const identifier = parseIdentifier(queryText);
  if (!identifier) return listAccountsByName(database, queryText);
  const row = await findAccount(database, identifier.kind, identifier.value);
  return row ? [row] : [];
}
