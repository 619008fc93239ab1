import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../lib/database';
import type { DB, RentalResponses } from '../../lib/database.generated';
import { isUserActive, selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';

export interface ResponseDetailRow extends Pick<
  Selectable<RentalResponses>,
  'id' | 'sequenceNumber' | 'message'
> {
  owner: PublicUserRow;
  listing: ListingSummaryRow | null;
  conversationId: string;
  /** A string when the row is nested in another as JSON. */
  createdAt: Date | string;
}

/** Looks up the unique key of conversations, so a response needs no column for it. */
function selectConversationId(): RawBuilder<string> {
  return sql`(
    SELECT conversations.id
    FROM rental_requests JOIN conversations USING (tenant_id)
    WHERE rental_requests.id = rental_responses.rental_request_id
      AND coalesce(conversations.listing_id, conversations.owner_id)
        = coalesce(rental_responses.listing_id, rental_responses.owner_id)
  )`;
}

function selectDetails(
  database: Database
): SelectQueryBuilder<DB, 'rentalResponses', ResponseDetailRow> {
  return database
    .selectFrom('rentalResponses')
    .select([
      'id',
      'sequenceNumber',
      'message',
      'createdAt',
      selectPublicUser('rentalResponses.ownerId').as('owner'),
      selectListingSummary('rentalResponses.listingId').as('listing'),
      selectConversationId().as('conversationId'),
    ]);
}

/** Nests the response of ownerId in a row of rental_requests. */
export function selectOwnerResponse(
  database: Database,
  ownerId: string
): RawBuilder<ResponseDetailRow | null> {
  return jsonObjectFrom(
    selectDetails(database)
      .where('rentalRequestId', '=', sql.ref<string>('rentalRequests.id'))
      .where('ownerId', '=', ownerId)
  );
}

/** For a row of rental_requests, the number of responses that listResponseDetails returns. */
export function selectResponseCount(): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM rental_responses
    WHERE rental_request_id = rental_requests.id AND ${isUserActive('rentalResponses.ownerId')}
  )`;
}

/** Returns undefined when the owner has already responded to the request. */
export function insertResponse(
  transaction: Transaction,
  rentalResponse: Insertable<RentalResponses>
): Promise<{ id: string } | undefined> {
  return transaction
    .insertInto('rentalResponses')
    .values(rentalResponse)
    .onConflict((conflict) => conflict.columns(['ownerId', 'rentalRequestId']).doNothing())
    .returning('id')
    .executeTakeFirst();
}

export function getResponseDetail(
  database: Database,
  responseId: string
): Promise<ResponseDetailRow> {
  return selectDetails(database).where('id', '=', responseId).executeTakeFirstOrThrow();
}

/** Newest first. */
export function listResponseDetails(
  database: Database,
  rentalRequestId: string,
  rowCount: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER
): Promise<ResponseDetailRow[]> {
  return selectDetails(database)
    .where('rentalRequestId', '=', rentalRequestId)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .where(isUserActive('rentalResponses.ownerId'))
    .orderBy('sequenceNumber', 'desc')
    .limit(rowCount)
    .execute();
}
