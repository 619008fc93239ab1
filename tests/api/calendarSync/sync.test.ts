import { beforeEach, describe, expect, test } from 'vitest';
import { listUnavailableDates } from '../../support/availability';
import {
  addFeed,
  AUGUST_2027,
  formatCalendar,
  formatStay,
  listFeeds,
  syncFeed,
} from '../../support/calendarSync';
import { runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { connectSocket, waitForEvent } from '../../support/sockets';
import { listNotifications } from '../support/notifications';
import { testServer } from '../support/testServer';

const ORIGINAL_BODY = formatCalendar(formatStay('20270810', '20270813', 'UID:stay'));
const ORIGINAL_DATES = ['2027-08-10', '2027-08-11', '2027-08-12'];
const MOVED_BODY = formatCalendar(formatStay('20270809', '20270812', 'UID:stay'));

let feed;

beforeEach(async () => {
  feed = await addFeed(await createVerifiedListing(), ORIGINAL_BODY);
});

function listBlockedDates() {
  return listUnavailableDates(feed.listing, AUGUST_2027);
}

async function listWarnings() {
  const notifications = await listNotifications(feed.listing.owner);
  return notifications.filter(({ kind }) => kind === 'calendar_sync_failed');
}

describe('a successful sync', () => {
  test('follows an event that moves from 10–13 August to 9–12 August', async () => {
    await syncFeed(feed, { body: MOVED_BODY });

    expect(await listBlockedDates()).toEqual(['2027-08-09', '2027-08-10', '2027-08-11']);
  });

  test('frees the nights of an event that was deleted', async () => {
    await syncFeed(feed, { body: formatCalendar() });

    expect(await listBlockedDates()).toEqual([]);
  });

  test('changes no block when the same feed is imported twice', async () => {
    const blocksQuery = testServer.context.database
      .selectFrom('availabilityBlocks')
      .selectAll()
      .where('listingId', '=', feed.listing.id)
      .orderBy('id');
    const initialBlocks = await blocksQuery.execute();

    await syncFeed(feed);

    expect(await blocksQuery.execute()).toEqual(initialBlocks);
  });

  test("publishes a change to the listing's viewers", async () => {
    const socket = await connectSocket();
    await socket.emitWithAck('listing:subscribe', { listingId: feed.listing.id });
    const event = waitForEvent(socket, 'availability:changed');

    await syncFeed(feed, { body: MOVED_BODY });

    expect(await event).toEqual({ listingId: feed.listing.id });
  });
});

describe('scheduling', () => {
  test('does not sync a feed before 15 minutes have passed', async () => {
    await runJobsAt('2027-02-01T08:14:59Z');

    expect(await listFeeds(feed.listing)).toMatchObject([{ syncedAt: '2027-02-01T08:00:00.000Z' }]);
  });

  test('syncs a feed after 15 minutes', async () => {
    feed.server.body = MOVED_BODY;

    await runJobsAt('2027-02-01T08:15:00Z');

    expect(await listFeeds(feed.listing)).toMatchObject([
      {
        syncedAt: '2027-02-01T08:15:00.000Z',
        blockedRanges: [{ startDate: '2027-08-09', endDate: '2027-08-12' }],
      },
    ]);
  });

  test('limits an owner to 20 downloads a minute', async () => {
    await Promise.all(Array.from({ length: 19 }, () => syncFeed(feed)));

    const response = await feed.listing.owner.post(`${feed.path}/sync`);

    expect(response.status).toBe(429);
  });
});

describe.each([
  ['responds with 503', { status: 503 }, 'We could not reach this calendar.'],
  ['responds with 404', { status: 404 }, 'The other site does not accept this link.'],
  ['returns HTML', { body: '<html><body>Sign in</body></html>' }, 'does not open a calendar'],
  ['is empty', { body: '' }, 'does not open a calendar'],
  ['is truncated', { body: MOVED_BODY.replace('END:VCALENDAR', '') }, 'incomplete or damaged'],
  [
    'has an unreadable date',
    { body: MOVED_BODY.replace('20270809', 'soon') },
    'incomplete or damaged',
  ],
])('a feed that %s', (_name, responseChanges, expectedCause) => {
  test('keeps its blocks', async () => {
    await syncFeed(feed, responseChanges);

    expect(await listBlockedDates()).toEqual(ORIGINAL_DATES);
  });

  test('warns the owner with the cause', async () => {
    await syncFeed(feed, responseChanges);

    const [{ payload }] = await listWarnings();
    expect(payload.title).toBe('Airbnb calendar is not syncing');
    expect(payload.body).toContain(expectedCause);
  });
});

describe('a failing feed', () => {
  test('keeps the time of its last successful sync', async () => {
    await setClock('2027-02-01T08:05:00Z');

    const { syncedAt } = await syncFeed(feed, { status: 503 });

    expect(syncedAt).toBe('2027-02-01T08:00:00.000Z');
  });

  test('warns once for consecutive failures', async () => {
    await syncFeed(feed, { status: 503 });

    await runJobsAt('2027-02-01T08:15:00Z');

    expect(await listWarnings()).toHaveLength(1);
  });

  test('clears its failure when it recovers', async () => {
    await syncFeed(feed, { status: 503 });

    const { failureMessage } = await syncFeed(feed, { status: 200 });

    expect(failureMessage).toBeNull();
  });

  test('warns again when it fails after a recovery', async () => {
    await syncFeed(feed, { status: 503 });
    await syncFeed(feed, { status: 200 });

    await syncFeed(feed, { status: 503 });

    expect(await listWarnings()).toHaveLength(2);
  });
});
