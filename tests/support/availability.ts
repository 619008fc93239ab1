import { getSuccessBody, signedOutClient } from './apiClient';

const MARCH_2027 = { startDate: '2027-03-01', endDate: '2027-04-01' };

export function requestBlock(listing, dates: string[], isBlocked = true) {
  return listing.owner.put(`/listings/${listing.id}/availability`, { dates, isBlocked });
}

export function blockDates(listing, dates: string[]) {
  return getSuccessBody(requestBlock(listing, dates));
}

export async function listUnavailableDates(listing, range = MARCH_2027) {
  const request = signedOutClient.get(`/listings/${listing.id}/availability`, range);
  const { unavailableDates } = await getSuccessBody(request);
  return unavailableDates;
}

export function getOwnerCalendar(listing, range = MARCH_2027) {
  return getSuccessBody(listing.owner.get(`/listings/${listing.id}/calendar`, range));
}
