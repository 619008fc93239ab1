import supertest from 'supertest';
import { getSuccessBody } from './apiClient';
import { startFeedServer } from './feedServer';

export const AUGUST_2027 = { startDate: '2027-08-01', endDate: '2027-09-01' };

export function formatEvent(...lines: string[]) {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** Both dates are YYYYMMDD. */
export function formatStay(startDate: string, endDate: string, ...lines: string[]) {
  return formatEvent(`DTSTART;VALUE=DATE:${startDate}`, `DTEND;VALUE=DATE:${endDate}`, ...lines);
}

export function formatCalendar(...components: string[]) {
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Other site//EN'];
  return [...header, ...components, 'END:VCALENDAR', ''].join('\r\n');
}

export function requestFeed(listing, url: string, name = 'Airbnb calendar') {
  return listing.owner.post(`/listings/${listing.id}/calendar-feeds`, { url, name });
}

/** Returns the CalendarFeed with its `listing`, its API `path` and the `server` that holds `body`. */
export async function addFeed(listing, body: string, name?: string) {
  const server = await startFeedServer(body);
  const feed = await getSuccessBody(requestFeed(listing, server.url, name));
  return { ...feed, listing, server, path: `/listings/${listing.id}/calendar-feeds/${feed.id}` };
}

/** Changes the `status` or `body` of the feed's server, then syncs on demand. */
export function syncFeed(feed, responseChanges = {}) {
  Object.assign(feed.server, responseChanges);
  return getSuccessBody(feed.listing.owner.post(`${feed.path}/sync`));
}

export async function listFeeds(listing) {
  const { items } = await getSuccessBody(
    listing.owner.get(`/listings/${listing.id}/calendar-feeds`)
  );
  return items;
}

export function getCalendarExport(listing) {
  return getSuccessBody(listing.owner.get(`/listings/${listing.id}/calendar-export`));
}

/** Requests `url` as another site does, with no access token. */
export function requestExport(url: string) {
  return supertest(url).get('');
}

export async function readExport(listing) {
  const { url } = await getCalendarExport(listing);
  const { text } = await requestExport(url).expect(200);
  return text;
}
