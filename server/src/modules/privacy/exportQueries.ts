import { sql, type RawBuilder } from 'kysely';
import type { TableName } from './tableName';

/**
 * The query for the rows of each table that belong in the data export of userId, or null for none.
 * Every table needs an entry, so a new table does not compile until its export is decided.
 */
export function createExportQueries(userId: string): Record<TableName, RawBuilder<object> | null> {
  const listingIds = sql`(SELECT id FROM listings WHERE owner_id = ${userId})`;
  const tenantBookingIds = sql`(SELECT id FROM bookings WHERE tenant_id = ${userId})`;
  const conversationIds = sql`(SELECT id FROM conversations WHERE ${userId} IN (tenant_id, owner_id))`;

  return {
    listings: sql`SELECT * FROM listings WHERE owner_id = ${userId} ORDER BY sequence_number`,
    availabilityBlocks: sql`
      SELECT listing_id, date FROM availability_blocks
      WHERE listing_id IN ${listingIds} AND reason = 'owner' ORDER BY date`,
    calendarFeeds: sql`
      SELECT listing_id, name, url, synced_at FROM calendar_feeds WHERE listing_id IN ${listingIds}`,
    // An owner sees a booking only once it is paid for.
    bookings: sql`
      SELECT * FROM bookings
      WHERE tenant_id = ${userId} OR owner_id = ${userId} AND paid_at IS NOT NULL
      ORDER BY sequence_number`,
    payments: sql`
      SELECT booking_id, provider_ref, method, status, amount_kobo, received_kobo, created_at, paid_at
      FROM payments WHERE booking_id IN ${tenantBookingIds} ORDER BY sequence_number`,
    refunds: sql`
      SELECT booking_id, amount_kobo, status, reason, created_at, refunded_at
      FROM refunds WHERE booking_id IN ${tenantBookingIds} ORDER BY sequence_number`,
    payouts: sql`
      SELECT id, status, amount_kobo, destination, due_at, paid_at
      FROM payouts WHERE owner_id = ${userId} ORDER BY due_at`,
    payoutAccounts: sql`
      SELECT bank_name, account_number, account_name FROM payout_accounts WHERE owner_id = ${userId}`,
    reviews: sql`
      SELECT booking_id, listing_id, star_count, power_hours, text, created_at, hidden_at, hidden_reason
      FROM reviews WHERE author_id = ${userId} ORDER BY sequence_number`,
    conversations: sql`
      SELECT id, tenant_id, owner_id, listing_id, created_at FROM conversations
      WHERE id IN ${conversationIds} AND last_sequence_number IS NOT NULL ORDER BY created_at`,
    messages: sql`
      SELECT conversation_id, sender_id, body, sent_at, read_at
      FROM messages WHERE conversation_id IN ${conversationIds} ORDER BY sequence_number`,
    inspections: sql`
      SELECT listing_id, tenant_id, owner_id, status, starts_at, created_at
      FROM inspections WHERE ${userId} IN (tenant_id, owner_id) ORDER BY sequence_number`,
    rentalRequests: sql`
      SELECT * FROM rental_requests WHERE tenant_id = ${userId} ORDER BY sequence_number`,
    rentalResponses: sql`
      SELECT rental_request_id, listing_id, message, created_at
      FROM rental_responses WHERE owner_id = ${userId} ORDER BY sequence_number`,
    wishlistItems: sql`
      SELECT listing_id, created_at FROM wishlist_items WHERE user_id = ${userId} ORDER BY sequence_number`,
    savedSearches: sql`
      SELECT filters, is_alert_enabled, created_at
      FROM saved_searches WHERE user_id = ${userId} ORDER BY sequence_number`,
    searchAlerts: sql`SELECT listing_id FROM search_alerts WHERE user_id = ${userId}`,
    notifications: sql`
      SELECT kind, payload, created_at, read_at
      FROM notifications WHERE user_id = ${userId} ORDER BY sequence_number`,
    mutedPushCategories: sql`SELECT category FROM muted_push_categories WHERE user_id = ${userId}`,
    tickets: sql`
      SELECT id, subject, booking_id, problem_kind, status, created_at
      FROM tickets WHERE user_id = ${userId} ORDER BY sequence_number`,
    ticketMessages: sql`
      SELECT ticket_id, sender, body, sent_at FROM ticket_messages
      WHERE ticket_id IN (SELECT id FROM tickets WHERE user_id = ${userId}) ORDER BY sequence_number`,
    // A report or block by another user is omitted, because it would identify that user.
    reports: sql`
      SELECT target_type, target_id, reason, note, status, created_at
      FROM reports WHERE reporter_id = ${userId} ORDER BY sequence_number`,
    userBlocks: sql`SELECT blocked_id, created_at FROM user_blocks WHERE blocker_id = ${userId}`,
    auditEntries: sql`
      SELECT action, details, created_at FROM audit_entries
      WHERE user_id = ${userId} AND NOT starts_with(action, 'report_') ORDER BY sequence_number`,
    sessions: sql`SELECT created_at, expires_at FROM sessions WHERE user_id = ${userId}`,

    // Added by createDataExport, which converts their file keys to URLs.
    photos: null,
    users: null,

    // Credentials.
    calendarExports: null,
    passwordResets: null,
    pushTokens: null,
    refreshTokens: null,

    // Copied or derived from exported rows.
    calendarOverlaps: null,
    hiddenListings: null,
    listingApprovals: null,
    listingBlockedRanges: null,
    searchEntries: null,
    streets: null,

    // Temporary state of the server, or the gazetteer.
    localAreas: null,
    locationAreas: null,
    locationListingCounts: null,
    locationNames: null,
    locations: null,
    outgoingEmails: null,
    pendingErasures: null,
    rateLimits: null,
    socketIoAttachments: null,
  };
}
