import type { InspectionKey, InspectionsQuery } from '@zaure/domain/inspections';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import type { TimeSequenceKeyset } from '../../lib/pagination';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import type { SubmittedListingRow } from '../listings/listings.repository';
import { selectListingSummary, type ListingSummaryRow } from '../listings/summaries.repository';
import { isInspectionParty, type InspectionRow } from './inspections.repository';

export interface InspectionDetailRow
  extends InspectionRow, Pick<SubmittedListingRow, 'address' | 'latitude' | 'longitude'> {
  tenant: PublicUserRow;
  owner: PublicUserRow;
  listing: ListingSummaryRow;
}

interface InspectionsFilter extends Pick<InspectionsQuery, 'role' | 'segment'> {
  now: Date;
  rowCount: number;
  keyset?: TimeSequenceKeyset;
}

function selectDetails(
  database: Database
): SelectQueryBuilder<DB, 'inspections' | 'listings', InspectionDetailRow> {
  return database
    .selectFrom('inspections')
    .innerJoin('listings', 'listings.id', 'inspections.listingId')
    .selectAll('inspections')
    .select([
      'address',
      'latitude',
      'longitude',
      selectPublicUser('inspections.tenantId').as('tenant'),
      selectPublicUser('inspections.ownerId').as('owner'),
      selectListingSummary('inspections.listingId').as('listing'),
    ])
    .$narrowType<{ address: NotNull; latitude: NotNull; longitude: NotNull }>();
}

/** The newest inspection that matches `key` and has viewerId as a party. */
export function findInspectionDetail(
  database: Database,
  viewerId: string,
  key: InspectionKey | { id: string }
): Promise<InspectionDetailRow | undefined> {
  return selectDetails(database)
    .where((builder) => ('id' in key ? builder('inspections.id', '=', key.id) : builder.and(key)))
    .where(isInspectionParty(viewerId))
    .orderBy('inspections.sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Past inspections are listed latest first, and the others soonest first. */
export function listInspectionDetails(
  database: Database,
  viewerId: string,
  { role, segment, now, rowCount, keyset }: InspectionsFilter
): Promise<InspectionDetailRow[]> {
  const isPast = segment === 'past';
  const direction = isPast ? 'desc' : 'asc';
  const isUpcoming = sql<boolean>`(is_open AND closes_at > ${now})`;

  let query = selectDetails(database)
    .where(`inspections.${role}Id`, '=', viewerId)
    .where(isPast ? sql<boolean>`NOT ${isUpcoming}` : isUpcoming);
  if (segment === 'unanswered') query = query.where('inspections.status', '=', `awaiting_${role}`);
  if (keyset) {
    query = query.where(
      sql`(starts_at, inspections.sequence_number)`,
      isPast ? '<' : '>',
      sql`(${keyset.time}, ${keyset.sequenceNumber})`
    );
  }
  return query
    .orderBy('startsAt', direction)
    .orderBy('inspections.sequenceNumber', direction)
    .limit(rowCount)
    .execute();
}
