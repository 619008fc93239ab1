import { sql } from 'kysely';
import type { Transaction } from '../../lib/database';
import { matchesStoredFilters } from '../search/searchPredicate';
import { ALL_LISTINGS_SCOPE_ID } from '../search/searchQuery';

/**
 * Records an alert for each user who has a saved search that returns listingId, and returns the ids
 * of the users who had no alert for it before.
 */
export async function insertSearchAlerts(
  transaction: Transaction,
  listingId: string,
  now: Date
): Promise<string[]> {
  // is_similar_street excludes most saved searches before the slower list_similar_street_ids.
  const { rows } = await sql<{ userId: string }>`
    WITH scopes AS (
      SELECT scope_id, streets.name AS street_name
      FROM search_entries LEFT JOIN streets ON streets.id = scope_id
      WHERE listing_id = ${listingId}
    ), searches_in_scope AS MATERIALIZED (
      SELECT user_id, filters FROM saved_searches
      WHERE is_alert_enabled AND (
        area_scope_ids && ARRAY(SELECT scope_id FROM scopes)
        OR street_text IS NOT NULL AND EXISTS (
          SELECT FROM scopes
          WHERE is_similar_street(street_text, street_name)
            AND scope_id = ANY (list_similar_street_ids(street_text))
        )
      )
    )
    INSERT INTO search_alerts (user_id, listing_id)
    SELECT DISTINCT saved.user_id, entry.listing_id
    FROM searches_in_scope saved
    JOIN users ON users.id = saved.user_id
    JOIN search_entries entry
      ON entry.listing_id = ${listingId} AND entry.scope_id = ${ALL_LISTINGS_SCOPE_ID}
    WHERE users.id <> (SELECT owner_id FROM listings WHERE id = ${listingId})
      AND users.suspended_at IS NULL
      AND users.deletion_requested_at IS NULL
      AND users.erased_at IS NULL
      AND ${matchesStoredFilters('saved.filters', now)}
    ORDER BY saved.user_id
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(transaction);
  return rows.map(({ userId }) => userId);
}
