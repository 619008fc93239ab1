import type { Location } from '@zaure/domain/locations';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { selectLocation } from '../locations/locations.repository';
import { isRequestOpen, isRequestVisible } from './rentalRequests.repository';

// These bound the work for an owner who has thousands of listings.
const MAX_SCANNED_LISTING_COUNT = 200;
const MAX_LGA_COUNT = 6;

/** Lekki is inside Eti-Osa and Lagos contains it, so requests for both are found under Eti-Osa. */
function selectOverlappingLocations(areaId: number | Expression<number>): RawBuilder<unknown> {
  return sql`(
    SELECT location_id FROM location_areas WHERE area_id = ${areaId}
    UNION
    SELECT area_id FROM location_areas WHERE location_id = ${areaId}
  )`;
}

/** Selects the ids of the newest rowCount requests that meet `condition` and overlap the area. */
export function selectAreaRequestIds(
  areaId: number,
  condition: Expression<boolean>,
  rowCount: number
): RawBuilder<string> {
  // Each location reads rowCount index entries, where an IN list would sort every match.
  return sql`(
    SELECT newest.id
    FROM ${selectOverlappingLocations(areaId)} overlapping, LATERAL (
      SELECT id, sequence_number FROM rental_requests
      WHERE location_id = overlapping.location_id AND ${condition}
      ORDER BY sequence_number DESC LIMIT ${rowCount}
    ) newest
    ORDER BY newest.sequence_number DESC LIMIT ${rowCount}
  )`;
}

interface OwnerLgaRow {
  location: Location;
  unansweredRequestIds: string[];
}

/** The LGAs of the owner's verified listings, each with at most maxIdCount request ids. */
export async function listOwnerLgas(
  database: Database,
  ownerId: string,
  maxIdCount: number,
  now: Date
): Promise<OwnerLgaRow[]> {
  const isUnanswered = sql<boolean>`
    ${isRequestOpen(now)} AND ${isRequestVisible(ownerId)} AND tenant_id <> ${ownerId}
    AND NOT EXISTS (
      SELECT FROM rental_responses
      WHERE owner_id = ${ownerId} AND rental_request_id = rental_requests.id
    )
  `;
  // A count needs no order, so the scan stops at maxIdCount.
  const requestIds = sql`(
    SELECT id FROM ${selectOverlappingLocations(sql.ref('ownerLgas.id'))} overlapping, LATERAL (
      SELECT id FROM rental_requests
      WHERE location_id = overlapping.location_id AND ${isUnanswered} LIMIT ${maxIdCount}
    ) unanswered
    LIMIT ${maxIdCount}
  )`;

  const { rows } = await sql<OwnerLgaRow>`
    WITH newest_listings AS (
      SELECT location_id FROM listings WHERE owner_id = ${ownerId} AND status = 'verified'
      ORDER BY sequence_number DESC LIMIT ${MAX_SCANNED_LISTING_COUNT}
    ), owner_lgas AS (
      SELECT area.id, count(*) AS listing_count
      FROM newest_listings
      JOIN location_areas USING (location_id)
      JOIN locations area ON area.id = area_id AND area.kind = 'lga'
      GROUP BY area.id
      ORDER BY listing_count DESC, area.id LIMIT ${MAX_LGA_COUNT}
    )
    SELECT ${selectLocation('ownerLgas.id')} AS location, ARRAY${requestIds} AS unanswered_request_ids
    FROM owner_lgas
    ORDER BY listing_count DESC, id
  `.execute(database);
  return rows;
}
