import type { Conversation } from '@zaure/domain/messages';
import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { selectContactRestriction } from '../moderation/blocks.repository';
import type { NestedMessageRow } from './messages.repository';

export interface ConversationDetailRow extends Pick<
  Conversation,
  'id' | 'rentalRequestId' | 'booking' | 'unreadCount' | 'restriction'
> {
  lastSequenceNumber: number | null;
  tenant: PublicUserRow;
  owner: PublicUserRow;
  listing: ListingSummaryRow | null;
  lastMessage: NestedMessageRow | null;
}

function selectBooking(): RawBuilder<Conversation['booking']> {
  return jsonObjectFrom(
    expressionBuilder<DB, 'conversations'>()
      .selectFrom('bookings')
      .select(['bookings.id', 'status', 'startDate', 'endDate'])
      .whereRef('bookings.tenantId', '=', 'conversations.tenantId')
      .whereRef('bookings.listingId', '=', 'conversations.listingId')
      .where('paidAt', 'is not', null)
      .orderBy('closedAt', (order) => order.desc().nullsFirst())
      .orderBy('sequenceNumber', 'desc')
      .limit(1)
  );
}

function selectLastMessage(): RawBuilder<NestedMessageRow | null> {
  return jsonObjectFrom(
    expressionBuilder<DB, 'conversations'>()
      .selectFrom('messages')
      .selectAll('messages')
      .whereRef('conversationId', '=', 'conversations.id')
      .whereRef('sequenceNumber', '=', 'conversations.lastSequenceNumber')
  );
}

function selectUnreadCount(viewerId: string): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM messages
    WHERE recipient_id = ${viewerId} AND conversation_id = conversations.id AND read_at IS NULL
  )`;
}

function selectDetails(
  database: Database,
  viewerId: string
): SelectQueryBuilder<DB, 'conversations', ConversationDetailRow> {
  const otherParticipantId = sql<string>`
    coalesce(nullif(conversations.tenant_id, ${viewerId}), conversations.owner_id)
  `;
  return database
    .selectFrom('conversations')
    .select([
      'id',
      'rentalRequestId',
      'lastSequenceNumber',
      selectPublicUser('conversations.tenantId').as('tenant'),
      selectPublicUser('conversations.ownerId').as('owner'),
      selectListingSummary('conversations.listingId').as('listing'),
      selectBooking().as('booking'),
      selectLastMessage().as('lastMessage'),
      selectUnreadCount(viewerId).as('unreadCount'),
      selectContactRestriction(viewerId, otherParticipantId).as('restriction'),
    ]);
}

/** Returns undefined unless viewerId is a participant. */
export function findConversationDetail(
  database: Database,
  viewerId: string,
  conversationId: string
): Promise<ConversationDetailRow | undefined> {
  return selectDetails(database, viewerId)
    .where('id', '=', conversationId)
    .where((builder) => builder.or({ tenantId: viewerId, ownerId: viewerId }))
    .executeTakeFirst();
}

/** The conversations of viewerId that have a message, latest message first. */
export function listConversationDetails(
  database: Database,
  viewerId: string,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<ConversationDetailRow[]> {
  // Each role reads rowCount index entries. An OR would sort all of the viewer's conversations.
  const selectPageIds = (roleColumn: 'tenantId' | 'ownerId'): Expression<{ id: string }> =>
    database
      .selectFrom('conversations')
      .select('id')
      .where(roleColumn, '=', viewerId)
      .where('lastSequenceNumber', '<', beforeSequenceNumber)
      .orderBy('lastSequenceNumber', 'desc')
      .limit(rowCount);

  return selectDetails(database, viewerId)
    .where(sql<boolean>`id IN (${selectPageIds('tenantId')} UNION ALL ${selectPageIds('ownerId')})`)
    .orderBy('lastSequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}
