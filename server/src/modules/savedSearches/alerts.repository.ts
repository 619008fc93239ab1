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
  // street_text also matches a street that had no listing, and so no scope, when it was saved.
  const { rows } = await sql<{ userId: string }>`
    WITH scopes AS (
      SELECT scope_id, streets.name AS street_name
      FROM search_entries LEFT JOIN streets ON streets.id = scope_id
      WHERE listing_id = ${listingId}
    )
    INSERT INTO search_alerts (user_id, listing_id)
    SELECT DISTINCT saved.user_id, entry.listing_id
    FROM saved_searches saved
    JOIN users ON users.id = saved.user_id
    JOIN search_entries entry
      ON entry.listing_id = ${listingId} AND entry.scope_id = ${ALL_LISTINGS_SCOPE_ID}
    WHERE saved.is_alert_enabled
      AND users.id <> (SELECT owner_id FROM listings WHERE id = ${listingId})
      AND num_nonnulls(users.suspended_at, users.deletion_requested_at, users.erased_at) = 0
      AND (
        saved.scope_ids && ARRAY(SELECT scope_id FROM scopes)
        OR saved.street_text IS NOT NULL
          AND EXISTS (SELECT FROM scopes WHERE is_similar_street(saved.street_text, street_name))
      )
      AND ${matchesStoredFilters('saved.filters', now)}
    ORDER BY saved.user_id
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(transaction);
  return rows.map(({ userId }) => userId);
}
