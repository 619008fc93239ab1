import type { TicketBooking, TicketMessage, TicketQueue } from '@zaure/domain/support';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import type { TimeSequenceKeyset } from '../../lib/pagination';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { COLUMNS_BY_QUEUE } from './ticketQueues';
import type { TicketRow } from './tickets.repository';

export interface TicketDetailRow extends TicketRow {
  user: PublicUserRow;
  booking: (Omit<TicketBooking, 'listing'> & { listing: ListingSummaryRow }) | null;
  lastMessage: TicketMessage;
}

function selectTicketDetails(
  database: Database
): SelectQueryBuilder<DB, 'tickets', TicketDetailRow> {
  return database
    .selectFrom('tickets')
    .selectAll('tickets')
    .select((builder) => [
      selectPublicUser('tickets.userId').as('user'),
      jsonObjectFrom(
        builder
          .selectFrom('bookings')
          .select([
            'bookings.id',
            'reference',
            'startDate',
            'endDate',
            sql<boolean>`payout_frozen_at IS NOT NULL`.as('isPayoutFrozen'),
            selectListingSummary('bookings.listingId').as('listing'),
          ])
          .whereRef('bookings.id', '=', 'tickets.bookingId')
      ).as('booking'),
      jsonObjectFrom(
        builder
          .selectFrom('ticketMessages')
          .select(['ticketMessages.id', 'sender', 'body', 'sentAt'])
          .whereRef('ticketId', '=', 'tickets.id')
          .orderBy(sql`sender = 'system'`)
          .orderBy('ticketMessages.sequenceNumber', 'desc')
          .limit(1)
      )
        .$notNull()
        .as('lastMessage'),
    ]);
}

export function findTicketDetail(
  database: Database,
  ticketId: string
): Promise<TicketDetailRow | undefined> {
  return selectTicketDetails(database).where('id', '=', ticketId).executeTakeFirst();
}

/** The ticket with the latest message comes first. */
export function listUserTicketDetails(
  database: Database,
  userId: string,
  before: TimeSequenceKeyset | undefined,
  rowCount: number
): Promise<TicketDetailRow[]> {
  let query = selectTicketDetails(database).where('userId', '=', userId);
  if (before) {
    query = query.where(
      sql<boolean>`(last_message_at, sequence_number) < (${before.time}, ${before.sequenceNumber})`
    );
  }
  return query
    .orderBy('lastMessageAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}

/** Open tickets come oldest first, and resolved ones newest first. */
export function listQueuedTicketDetails(
  database: Database,
  queue: TicketQueue,
  after: TimeSequenceKeyset | undefined,
  rowCount: number
): Promise<TicketDetailRow[]> {
  const direction = queue === 'resolved' ? 'desc' : 'asc';
  let query = selectTicketDetails(database).where((builder) =>
    builder.and(COLUMNS_BY_QUEUE[queue])
  );
  if (after) {
    query = query.where(
      sql`(queued_at, sequence_number)`,
      direction === 'asc' ? '>' : '<',
      sql`(${after.time}, ${after.sequenceNumber})`
    );
  }
  return query
    .orderBy('queuedAt', direction)
    .orderBy('sequenceNumber', direction)
    .limit(rowCount)
    .execute();
}
