import { beforeEach, describe, expect, test } from 'vitest';
import { blockDates, listUnavailableDates } from '../../support/availability';
import {
  createConfirmedBooking,
  createPendingBooking,
  payBooking,
  reloadBooking,
  requestCancellation,
} from '../../support/bookings';
import {
  addFeed,
  formatCalendar,
  formatStay,
  listFeeds,
  readExport,
  syncFeed,
} from '../../support/calendarSync';
import { setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { setPaymentOutcome, startPayment } from '../../support/payments';
import { listNotifications } from '../support/notifications';

const OVERLAPPING_BODY = formatCalendar(formatStay('20270303', '20270306'));
const CHECK_REQUEST = { payload: { title: 'Check 1 – 4 Mar on your other calendar' } };

let listing;
let booking;

beforeEach(async () => {
  listing = await createVerifiedListing();
  booking = await createConfirmedBooking(listing, { startDate: '2027-03-01', periodCount: 3 });
});

async function listAlerts() {
  const notifications = await listNotifications(listing.owner);
  return notifications.filter(({ kind }) => kind === 'calendar_conflict');
}

describe('an event that shares a night with a booking', () => {
  test('alerts the owner', async () => {
    await addFeed(listing, OVERLAPPING_BODY);

    expect(await listAlerts()).toMatchObject([
      { payload: { title: 'Possible double booking, 1 – 4 Mar', bookingId: booking.id } },
    ]);
  });

  test('cancels nothing', async () => {
    await addFeed(listing, OVERLAPPING_BODY);

    expect(await reloadBooking(booking)).toMatchObject({ status: 'confirmed' });
  });

  test('is listed as a conflict of its feed', async () => {
    const feed = await addFeed(listing, OVERLAPPING_BODY);

    expect(feed.conflictingBookings).toMatchObject([{ id: booking.id }]);
  });

  test('does not alert again on the next sync', async () => {
    const feed = await addFeed(listing, OVERLAPPING_BODY);

    await syncFeed(feed);

    expect(await listAlerts()).toHaveLength(1);
  });

  test('stops being a conflict when it moves to the check-out date', async () => {
    const feed = await addFeed(listing, OVERLAPPING_BODY);

    await syncFeed(feed, { body: formatCalendar(formatStay('20270304', '20270306')) });

    expect(await listFeeds(listing)).toMatchObject([{ conflictingBookings: [] }]);
  });

  test('stops being a conflict when the booking is cancelled', async () => {
    await addFeed(listing, OVERLAPPING_BODY);

    await requestCancellation(booking.tenant, booking);

    expect(await listFeeds(listing)).toMatchObject([{ conflictingBookings: [] }]);
  });

  test('alerts after the payment when it was imported during the hold', async () => {
    const hold = await createPendingBooking(listing, { startDate: '2027-03-10', periodCount: 2 });
    const feed = await addFeed(listing, formatCalendar(formatStay('20270310', '20270312')));
    await payBooking(hold);
    await readExport(listing);

    await syncFeed(feed);

    expect(await listAlerts()).toMatchObject([{ payload: { bookingId: hold.id } }]);
  });

  test('alerts for the same dates when no site has read the export', async () => {
    await addFeed(listing, formatCalendar(formatStay('20270301', '20270304')));

    expect(await listAlerts()).toHaveLength(1);
  });
});

test('refunds a late payment for nights that were imported after the hold expired', async () => {
  const hold = await createPendingBooking(listing, { startDate: '2027-03-10', periodCount: 2 });
  const payment = await startPayment(hold);
  await setClock('2027-02-01T08:16:00Z');
  await addFeed(listing, formatCalendar(formatStay('20270310', '20270312')));

  await setPaymentOutcome(payment, 'succeeded');

  expect(await reloadBooking(hold)).toMatchObject({
    status: 'cancelled',
    refunds: [{ reason: 'late_payment' }],
  });
});

describe('after another site has read the export', () => {
  test('ignores events that have the UIDs of the export', async () => {
    const feed = await addFeed(listing, await readExport(listing));

    expect(feed).toMatchObject({ blockedRanges: [], conflictingBookings: [] });
  });

  test("blocks another listing with this listing's events", async () => {
    const otherListing = await createVerifiedListing({}, listing.owner);

    await addFeed(otherListing, await readExport(listing));

    expect(await listUnavailableDates(otherListing)).toEqual([
      '2027-03-01',
      '2027-03-02',
      '2027-03-03',
    ]);
  });

  test('requests one check for a copy of a booking with another UID', async () => {
    await readExport(listing);
    const feed = await addFeed(
      listing,
      formatCalendar(formatStay('20270301', '20270304', 'UID:1'))
    );

    await syncFeed(feed);

    expect(await listAlerts()).toMatchObject([CHECK_REQUEST]);
  });

  test('requests a check for a copy of a booking that is merged with an owner block', async () => {
    await blockDates(listing, ['2027-03-04']);
    await readExport(listing);

    await addFeed(listing, formatCalendar(formatStay('20270301', '20270305')));

    expect(await listAlerts()).toMatchObject([CHECK_REQUEST]);
  });

  test("requests a check for a copy of a booking that is merged with that site's stay", async () => {
    const feed = await addFeed(listing, formatCalendar(formatStay('20270304', '20270307')));
    await readExport(listing);

    await syncFeed(feed, { body: formatCalendar(formatStay('20270301', '20270307')) });

    expect(await listAlerts()).toMatchObject([CHECK_REQUEST]);
  });

  test('alerts when a second event overlaps the copy of a booking', async () => {
    const bookingCopy = formatStay('20270301', '20270304');
    await readExport(listing);
    const feed = await addFeed(listing, formatCalendar(bookingCopy));

    await syncFeed(feed, { body: formatCalendar(bookingCopy, formatStay('20270303', '20270306')) });

    expect(await listAlerts()).toMatchObject([
      { payload: { title: 'Possible double booking, 1 – 4 Mar' } },
      CHECK_REQUEST,
    ]);
  });

  test.each([
    ['an event inside the booking', [formatStay('20270302', '20270303')]],
    ['an event that extends past the booking', [formatStay('20270301', '20270306')]],
    ['a reservation with the same dates', [formatStay('20270301', '20270304', 'SUMMARY:Reserved')]],
    ['a second event', [formatStay('20270301', '20270304'), formatStay('20270302', '20270303')]],
  ])('still alerts for %s', async (_name, events) => {
    await readExport(listing);

    await addFeed(listing, formatCalendar(...events));

    expect(await listAlerts()).toHaveLength(1);
  });
});
