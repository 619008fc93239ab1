import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../accounts/users.repository';
import { redactIdentity } from './redaction';
import type { TableName } from './tableName';

const ERASED_NAME = 'Deleted user';
const ERASED_TITLE = 'Deleted listing';
const ERASED_TEXT = 'Removed when the account was deleted.';

/**
 * The statements that erase `user` from each table. They run in this order in one transaction.
 * Every table needs an entry, so a new table does not compile until its erasure is decided.
 */
export function createErasureStatements(
  user: UserRow,
  now: Date
): Record<TableName, RawBuilder<unknown>[]> {
  const userId = user.id;
  const listingIds = sql`(SELECT id FROM listings WHERE owner_id = ${userId})`;
  const bookingIds = sql`(
    SELECT id FROM bookings
    WHERE tenant_id = ${userId} OR owner_id = ${userId} AND paid_at IS NOT NULL
  )`;
  // Matches the text of describeStay.
  const isStayNotification = sql`starts_with(payload ->> 'body', title || ' (')`;

  return {
    // Other users' notifications are found through rows that later statements change.
    notifications: [
      sql`DELETE FROM notifications WHERE user_id = ${userId}`,
      sql`DELETE FROM notifications USING conversations
          WHERE ${userId} IN (tenant_id, owner_id)
            AND user_id = CASE tenant_id WHEN ${userId} THEN owner_id ELSE tenant_id END
            AND payload ->> 'conversationId' = conversations.id::text`,
      sql`DELETE FROM notifications USING reviews
          WHERE author_id = ${userId} AND user_id = owner_id AND kind = 'review_received'
            AND payload ->> 'bookingId' = booking_id::text`,
      sql`DELETE FROM notifications USING tickets
          WHERE tickets.user_id = ${userId} AND payload ->> 'ticketId' = tickets.id::text`,
      sql`DELETE FROM notifications USING tickets
          WHERE booking_id IN ${bookingIds} AND payload ->> 'ticketId' = tickets.id::text`,
      // Keeps notifications of a refund, and those of a stay, whose title is replaced next.
      sql`DELETE FROM notifications USING listings
          WHERE owner_id = ${userId} AND payload ->> 'listingId' = listings.id::text
            AND NOT starts_with(kind, 'refund_') AND NOT ${isStayNotification}`,
      sql`UPDATE notifications
          SET payload = payload || jsonb_build_object(
            'body', ${ERASED_TITLE} || substr(payload ->> 'body', char_length(title) + 1)
          )
          FROM listings
          WHERE owner_id = ${userId} AND payload ->> 'listingId' = listings.id::text
            AND ${isStayNotification}`,
    ],

    hiddenListings: [sql`DELETE FROM hidden_listings WHERE owner_id = ${userId}`],
    listingApprovals: [sql`DELETE FROM listing_approvals WHERE listing_id IN ${listingIds}`],
    calendarFeeds: [sql`DELETE FROM calendar_feeds WHERE listing_id IN ${listingIds}`],
    calendarExports: [sql`DELETE FROM calendar_exports WHERE listing_id IN ${listingIds}`],
    photos: [sql`DELETE FROM photos WHERE listing_id IN ${listingIds}`],
    wishlistItems: [
      sql`DELETE FROM wishlist_items WHERE user_id = ${userId}`,
      sql`DELETE FROM wishlist_items WHERE listing_id IN ${listingIds}`,
    ],
    // Bookings refer to submitted listings, whose text cannot be null.
    // eraseListingAddresses erases the address and the pin.
    listings: [
      sql`DELETE FROM listings WHERE owner_id = ${userId} AND status = 'draft'`,
      sql`UPDATE listings
          SET status = 'rejected', rejection_reason = ${ERASED_TEXT}, title = ${ERASED_TITLE},
            description = ${ERASED_TEXT}, tour_url = NULL
          WHERE owner_id = ${userId}`,
    ],
    // deleteUnusedStreets has left only the streets that other owners' listings are on.
    streets: [sql`UPDATE streets SET owner_id = NULL WHERE owner_id = ${userId}`],

    bookings: [
      sql`UPDATE bookings SET cancellation_note = NULL
          WHERE id IN ${bookingIds} AND cancellation_note IS NOT NULL`,
    ],
    // A provider can put the customer's name in the transfer details.
    payments: [
      sql`UPDATE payments SET instructions = NULL
          WHERE booking_id IN (SELECT id FROM bookings WHERE tenant_id = ${userId})`,
    ],
    // star_count is kept, so no listing's rating changes.
    reviews: [
      sql`UPDATE reviews
          SET text = CASE author_id WHEN ${userId} THEN '' ELSE ${redactIdentity('text', user)} END,
            hidden_reason = CASE WHEN hidden_at IS NOT NULL THEN ${ERASED_TEXT} END
          WHERE ${userId} IN (author_id, owner_id)`,
    ],

    rentalResponses: [sql`DELETE FROM rental_responses WHERE owner_id = ${userId}`],
    rentalRequests: [sql`DELETE FROM rental_requests WHERE tenant_id = ${userId}`],
    messages: [
      sql`UPDATE messages SET body = ${ERASED_TEXT}, read_at = coalesce(read_at, ${now})
          WHERE sender_id = ${userId}`,
      sql`UPDATE messages SET body = ${redactIdentity('body', user)}
          FROM conversations
          WHERE ${userId} IN (tenant_id, owner_id) AND conversation_id = conversations.id
            AND recipient_id = ${userId}`,
    ],

    // The open ticket of a reported problem stays, because an admin ends the payout freeze from it.
    tickets: [
      sql`DELETE FROM tickets
          WHERE user_id = ${userId} AND (problem_kind IS NULL OR status = 'resolved')`,
      sql`UPDATE tickets SET subject = ${redactIdentity('subject', user)}
          WHERE booking_id IN ${bookingIds}`,
    ],
    ticketMessages: [
      sql`UPDATE ticket_messages SET body = ${redactIdentity('body', user)}
          WHERE ticket_id IN (SELECT id FROM tickets WHERE booking_id IN ${bookingIds})`,
      sql`UPDATE ticket_messages SET body = ${ERASED_TEXT}
          WHERE ticket_id IN (SELECT id FROM tickets WHERE user_id = ${userId}) AND sender = 'support'`,
      sql`UPDATE ticket_messages SET body = ${ERASED_TEXT} WHERE author_id = ${userId}`,
    ],
    reports: [
      sql`DELETE FROM reports WHERE reported_user_id = ${userId}`,
      sql`UPDATE reports SET note = '' WHERE reporter_id = ${userId}`,
    ],
    userBlocks: [sql`DELETE FROM user_blocks WHERE ${userId} IN (blocker_id, blocked_id)`],

    savedSearches: [sql`DELETE FROM saved_searches WHERE user_id = ${userId}`],
    searchAlerts: [sql`DELETE FROM search_alerts WHERE user_id = ${userId}`],
    mutedPushCategories: [sql`DELETE FROM muted_push_categories WHERE user_id = ${userId}`],
    outgoingEmails: [sql`DELETE FROM outgoing_emails WHERE user_id = ${userId}`],
    passwordResets: [sql`DELETE FROM password_resets WHERE user_id = ${userId}`],
    sessions: [sql`DELETE FROM sessions WHERE user_id = ${userId}`],
    // A key is "<limit name>:<user id, email or phone>".
    rateLimits: [
      sql`DELETE FROM rate_limits
          WHERE substr(key, strpos(key, ':') + 1) IN (${userId}, ${user.email}, ${user.phone})`,
    ],
    // Last, because a change to a unique column blocks every insert that refers to the user.
    users: [
      sql`UPDATE users
          SET display_name = ${ERASED_NAME}, email = NULL, phone = NULL, password_hash = NULL,
            avatar_key = NULL, roles = array_remove(roles, 'admin'), erased_at = ${now},
            suspended_at = (SELECT suspended_at FROM pending_erasures WHERE user_id = ${userId})
          WHERE id = ${userId}`,
    ],

    // Deleted by the cascade from sessions.
    pushTokens: [],
    refreshTokens: [],

    // Erased by completeErasureIfReady once no money is owed.
    payoutAccounts: [],
    payouts: [],
    pendingErasures: [],

    // The socket adapter deletes each row after 30 seconds.
    socketIoAttachments: [],

    // Only ids, dates, amounts and codes, or the gazetteer.
    auditEntries: [],
    availabilityBlocks: [],
    calendarOverlaps: [],
    conversations: [],
    inspections: [],
    listingBlockedRanges: [],
    localAreas: [],
    locationAreas: [],
    locationListingCounts: [],
    locationNames: [],
    locations: [],
    refunds: [],
    searchEntries: [],
  };
}
