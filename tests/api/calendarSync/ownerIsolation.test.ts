import { parseOwnerFeed } from '@zaure/server/modules/calendarSync/parser/ownerQueues';
import { EventEmitter, once } from 'node:events';
import { expect, test } from 'vitest';
import { getSuccessBody } from '../../support/apiClient';
import { listUnavailableDates } from '../../support/availability';
import {
  addFeed,
  AUGUST_2027,
  formatCalendar,
  formatEvent,
  formatStay,
  requestFeed,
} from '../../support/calendarSync';
import { runJobs, setClock } from '../../support/control';
import { startHttpsServer } from '../../support/feedServer';
import { createVerifiedListing } from '../../support/listings';

const ONE_NIGHT = formatCalendar(formatStay('20270302', '20270303'));
const INFINITE_RULE = formatCalendar(
  formatEvent('DTSTART:20270801T000000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')
);

/** Resolves once the feed is downloaded. apiResponse stays pending until its parsing times out. */
async function submitInfiniteRule(listing) {
  const downloads = new EventEmitter();
  const { url } = await startHttpsServer((_request, response) =>
    response.end(INFINITE_RULE, () => downloads.emit('finished'))
  );
  const apiResponse = requestFeed(listing, url);
  await once(downloads, 'finished');
  return { apiResponse };
}

/** Gives one owner 20 feeds whose later downloads wait until the returned function is called. */
async function addUnresponsiveFeeds() {
  const responses = new EventEmitter();
  let resumeEvent;
  const { url } = await startHttpsServer(async (_request, response) => {
    await resumeEvent;
    response.end(formatCalendar());
  });
  const { owner } = await createVerifiedListing();
  for (let listingIndex = 0; listingIndex < 4; listingIndex++) {
    const listing = await createVerifiedListing({}, owner);
    for (let feedIndex = 0; feedIndex < 5; feedIndex++) {
      await getSuccessBody(requestFeed(listing, `${url}?index=${feedIndex}`));
    }
  }
  resumeEvent = once(responses, 'resume');
  return () => responses.emit('resume');
}

test("parses a feed before another owner's infinite rules time out", async () => {
  const [listing, slowListing] = [await createVerifiedListing(), await createVerifiedListing()];
  const submissions = [
    await submitInfiniteRule(slowListing),
    await submitInfiniteRule(slowListing),
  ];
  const completionOrder = [];

  await Promise.all([
    ...submissions.map(({ apiResponse }) => apiResponse.then(() => completionOrder.push('slow'))),
    addFeed(listing, ONE_NIGHT).then(() => completionOrder.push('normal')),
  ]);

  expect(completionOrder).toEqual(['normal', 'slow', 'slow']);
});

test('refuses to parse a feed when 20 of the same owner are queued', async () => {
  const request = { text: ONE_NIGHT, range: AUGUST_2027, ignoredUidText: '@zaure' };

  const results = await Promise.allSettled(
    Array.from({ length: 21 }, () => parseOwnerFeed('owner-id', request))
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 429 } },
  ]);
});

test('syncs a due feed while 20 earlier feeds of another owner get no response', async () => {
  const resumeResponses = await addUnresponsiveFeeds();
  await setClock('2027-02-01T08:01:00Z');
  const feed = await addFeed(await createVerifiedListing(), formatCalendar());
  feed.server.body = ONE_NIGHT;
  await setClock('2027-02-01T08:16:00Z');

  const jobRun = runJobs();

  // The poll timeout is shorter than the download timeout of 10 seconds.
  await expect
    .poll(() => listUnavailableDates(feed.listing), { timeout: 8_000 })
    .toEqual(['2027-03-02']);
  resumeResponses();
  await jobRun;
});
