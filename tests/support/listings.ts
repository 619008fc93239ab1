import { signUpOwner, type TestUser } from './accounts';
import { postAsAdmin } from './admin';
import { getSuccessBody, signedOutClient } from './apiClient';

/** An 8 × 6 px PNG. */
export const SMALL_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAMAAADJ2y/JAAAAA1BMVEV6p9Zw6o2TAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgIAcAAAA2AAHjaZSbAAAAAElFTkSuQmCC',
  'base64'
);

const IKEJA_LOCATION_ID = 553;

const DEFAULT_INPUT = {
  title: 'Bright 2-bed with a balcony',
  type: 'shortlet',
  description: 'A quiet flat with steady power and fast Wi-Fi.',
  address: '14 Unity Close',
  locationId: IKEJA_LOCATION_ID,
  latitude: 6.5965,
  longitude: 3.342,
  priceKobo: 20_000_00,
  priceUnit: 'night',
  amenities: ['wifi', 'parking'],
  isFurnished: true,
  maxGuests: 4,
  bedroomCount: 2,
  bathroomCount: 2,
};

/** Returns the id of the first autocomplete suggestion for `name`. */
export async function getLocationId(name: string) {
  const { items } = await getSuccessBody(signedOutClient.get('/locations', { query: name }));
  return items[0].id;
}

/** Creates a draft that has every field and no photos. Its `owner` is a TestUser. */
export async function createDraftListing(overrides = {}, existingOwner?: TestUser) {
  const owner = existingOwner ?? (await signUpOwner());
  const draft = await getSuccessBody(owner.post('/listings', { ...DEFAULT_INPUT, ...overrides }));
  return { ...draft, owner };
}

export function uploadListingPhoto(listing, content: Buffer = SMALL_PHOTO) {
  return listing.owner.uploadPhoto(`/listings/${listing.id}/photos`, content);
}

export async function addPhotos(listing, photoCount: number) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await getSuccessBody(uploadListingPhoto(listing)));
  return photos;
}

export function submitListing(listing) {
  return listing.owner.post(`/listings/${listing.id}/submit`, { hasNoExtraFees: true });
}

export async function createPendingListing(overrides = {}, owner?: TestUser) {
  const draft = await createDraftListing(overrides, owner);
  await addPhotos(draft, 3);
  return { ...(await getSuccessBody(submitListing(draft))), owner: draft.owner };
}

/** Returns the owner's current view of `listing`. */
export function reloadListing(listing) {
  return getSuccessBody(listing.owner.get(`/owner/listings/${listing.id}`));
}

/** Returns a signed-out user's current view of `listing`. */
export function getPublicListing(listing) {
  return getSuccessBody(signedOutClient.get(`/listings/${listing.id}`));
}

async function decideListing(listing, decision: 'verify' | 'reject', reason?: string) {
  const { revision } = await reloadListing(listing);
  const request = postAsAdmin(`/listings/${listing.id}/${decision}`, { revision, reason });
  return { ...(await getSuccessBody(request)), owner: listing.owner };
}

/** Verifies the current revision of a pending listing. */
export function verifyListing(listing) {
  return decideListing(listing, 'verify');
}

export function rejectListing(listing, reason = 'The photos show another property.') {
  return decideListing(listing, 'reject', reason);
}

/** By default, a ₦20,000 a night short-let in Ikeja for up to 4 guests. */
export async function createVerifiedListing(overrides = {}, owner?: TestUser) {
  return verifyListing(await createPendingListing(overrides, owner));
}

export function pauseListing(listing) {
  return getSuccessBody(listing.owner.post(`/listings/${listing.id}/pause`));
}

export async function createPausedListing(overrides = {}, owner?: TestUser) {
  const listing = await createVerifiedListing(overrides, owner);
  return { ...(await pauseListing(listing)), owner: listing.owner };
}

export function editListing(listing, changes: object) {
  return listing.owner.patch(`/listings/${listing.id}`, changes);
}

export function duplicateListing(listing, input = {}) {
  return listing.owner.post(`/listings/${listing.id}/duplicate`, input);
}
