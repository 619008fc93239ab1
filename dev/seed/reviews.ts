import { addToInstant } from '@zaure/domain/calendarDates';
import { findStatedPower } from '@zaure/domain/livingConditions';
import type { Database } from '@zaure/server/lib/database';
import { getUser } from '@zaure/server/modules/accounts/users.repository';
import { findListing } from '@zaure/server/modules/listings/listings.repository';
import { createBookingReview } from '@zaure/server/modules/reviews/reviews.service';
import type { NotNull } from 'kysely';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { SAMPLE_REVIEWS } from './sampleReviews';

const REVIEW_DELAY_HOURS = 9;
const UNREAD_NOTIFICATION_DAYS = 2;
/** How far each report is below the stated hours, in rotation. Null skips the question. */
const POWER_SHORTFALL_HOURS = [0, 2, 4, 0, null, 2, 2, null];

interface CompletedBooking {
  id: string;
  listingId: string;
  tenantId: string;
  closedAt: Date;
}

/** Oldest first. */
function listCompletedBookings(
  database: Database,
  closedBefore: Date
): Promise<CompletedBooking[]> {
  return database
    .selectFrom('bookings')
    .select(['id', 'listingId', 'tenantId', 'closedAt'])
    .where('status', '=', 'completed')
    .where('closedAt', '<', closedBefore)
    .orderBy('closedAt')
    .orderBy('sequenceNumber')
    .$narrowType<{ closedAt: NotNull }>()
    .execute();
}

function groupByListing(bookings: CompletedBooking[]): CompletedBooking[] {
  const listingIds = [...new Set(bookings.map((booking) => booking.listingId))];
  return listingIds.flatMap((id) => bookings.filter((booking) => booking.listingId === id));
}

async function findReportedPowerHours(
  database: Database,
  listingId: string,
  sampleIndex: number
): Promise<number | undefined> {
  const listing = await findListing(database, listingId);
  const statedPower = listing && findStatedPower(listing);
  const shortfallHours = POWER_SHORTFALL_HOURS[sampleIndex % POWER_SHORTFALL_HOURS.length] ?? null;
  return statedPower && shortfallHours !== null ? statedPower.hours - shortfallHours : undefined;
}

async function markReviewNotificationsRead(database: Database, createdBefore: Date): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: createdBefore })
    .where('kind', '=', 'review_received')
    .where('createdAt', '<', createdBefore)
    .execute();
}

/** Reviews every completed booking except Amaka's latest, which is left for trying the form. */
export async function seedReviews(
  { context, fakes }: DevServer,
  userIds: SeedUserIds
): Promise<void> {
  const now = new Date();
  const bookings = await listCompletedBookings(
    context.database,
    addToInstant(now, -REVIEW_DELAY_HOURS, 'hour')
  );
  const unreviewedBooking = bookings.findLast((booking) => booking.tenantId === userIds.amaka);
  // The bookings of one listing take consecutive samples, so no listing repeats a text.
  const groupedBookings = groupByListing(bookings);

  for (const booking of bookings) {
    const sampleIndex = groupedBookings.indexOf(booking);
    const input = SAMPLE_REVIEWS[sampleIndex % SAMPLE_REVIEWS.length];
    if (!input || booking === unreviewedBooking) continue;
    fakes.clock.setTime(addToInstant(booking.closedAt, REVIEW_DELAY_HOURS, 'hour'));
    const author = await getUser(context.database, booking.tenantId);
    const powerHours = await findReportedPowerHours(
      context.database,
      booking.listingId,
      sampleIndex
    );
    await createBookingReview(context, author, booking.id, { ...input, powerHours });
  }
  await markReviewNotificationsRead(
    context.database,
    addToInstant(now, -UNREAD_NOTIFICATION_DAYS, 'day')
  );
}
