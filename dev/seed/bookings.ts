import { addToDate, addToInstant, countNights, getLagosDate } from '@zaure/domain/calendarDates';
import { getUser } from '@zaure/server/modules/accounts/users.repository';
import { setOwnerBlocks } from '@zaure/server/modules/availability/ownerCalendar.service';
import { markAllNotificationsRead } from '@zaure/server/modules/notifications/notifications.repository';
import { savePayoutAccount } from '@zaure/server/modules/payouts/payoutAccounts.service';
import type { NotNull } from 'kysely';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { listBookingEvents, type SeedEvent } from './bookingEvents';
import { getSeedListing } from './listings';
import {
  createPastStays,
  SAMPLE_BANK_ACCOUNTS,
  SAMPLE_BOOKINGS,
  SAMPLE_OWNER_BLOCKS,
  type SampleBooking,
} from './sampleBookings';
import { TEST_PASSWORD } from './testLogins';

const OTHER_OWNERS_START_DAYS = [-104, -47, -18];
const MIN_DAYS_FROM_VERIFICATION_TO_STAY = 7;

/** Up to three stays on each nightly listing of the other owners. New listings get none. */
async function listOtherOwnersStays(
  { context }: DevServer,
  userIds: SeedUserIds,
  now: Date
): Promise<SampleBooking[]> {
  const listings = await context.database
    .selectFrom('listings')
    .select(['title', 'verifiedAt'])
    .where('status', '=', 'verified')
    .where('priceUnit', '=', 'night')
    .where('ownerId', '<>', userIds.tunde)
    .orderBy('sequenceNumber')
    .$narrowType<{ title: NotNull; verifiedAt: NotNull }>()
    .execute();

  return listings.flatMap(({ title, verifiedAt }, index) => {
    const ageDays = countNights({
      startDate: getLagosDate(verifiedAt),
      endDate: getLagosDate(now),
    });
    // Subtracting index gives each listing its own dates and stay lengths.
    const startDays = OTHER_OWNERS_START_DAYS.map((startDay) => startDay - index).filter(
      (startDay) => ageDays + startDay >= MIN_DAYS_FROM_VERIFICATION_TO_STAY
    );
    return createPastStays(title, startDays);
  });
}

async function seedBankAccounts({ context }: DevServer, userIds: SeedUserIds): Promise<void> {
  for (const { owner, ...account } of SAMPLE_BANK_ACCOUNTS) {
    const user = await getUser(context.database, userIds[owner]);
    await savePayoutAccount(context, user, { ...account, password: TEST_PASSWORD });
  }
}

async function seedOwnerBlocks(server: DevServer, now: Date): Promise<void> {
  for (const [title, days] of Object.entries(SAMPLE_OWNER_BLOCKS)) {
    const listing = await getSeedListing(server, title);
    const dates = days.map((day) => addToDate(getLagosDate(now), day, 'day'));
    await setOwnerBlocks(server.context, listing.ownerId, listing.id, { dates, isBlocked: true });
  }
}

async function markNotificationsRead({ context }: DevServer, userIds: SeedUserIds): Promise<void> {
  for (const userId of Object.values(userIds)) {
    await markAllNotificationsRead(context.database, userId, context.clock.getCurrentTime());
  }
}

/** Runs six months of events in time order, so that sequence numbers follow timestamps. */
export async function seedBookings(server: DevServer, userIds: SeedUserIds): Promise<void> {
  const now = new Date();
  const events: SeedEvent[] = [
    { time: addToInstant(now, -200, 'day'), run: () => seedBankAccounts(server, userIds) },
    { time: addToInstant(now, -2, 'day'), run: () => markNotificationsRead(server, userIds) },
    { time: now, run: () => seedOwnerBlocks(server, now) },
  ];
  for (const sample of [
    ...SAMPLE_BOOKINGS,
    ...(await listOtherOwnersStays(server, userIds, now)),
  ]) {
    events.push(...(await listBookingEvents(server, userIds, sample, now)));
  }

  const pastEvents = events
    .filter(({ time }) => time <= now)
    .sort((first, second) => first.time.getTime() - second.time.getTime());
  for (const event of pastEvents) {
    server.fakes.clock.setTime(event.time);
    await event.run();
  }
}
