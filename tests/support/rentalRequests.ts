import { signUpOwner, signUpTenant, type TestUser } from './accounts';
import { getSuccessBody } from './apiClient';

export const LEKKI_LOCATION_ID = 1924;

const DEFAULT_INPUT = {
  type: 'apartment',
  budgetKobo: 500_000_00,
  budgetUnit: 'month',
  locationId: LEKKI_LOCATION_ID,
  locationText: 'Near Admiralty Way',
  furnishing: 'furnished',
  note: 'Moving for work.',
};

export function postRentalRequest(tenant: TestUser, overrides = {}) {
  return tenant.post('/rental-requests', { ...DEFAULT_INPUT, ...overrides });
}

/** By default, an apartment in Lekki at ₦500,000 a month. Its `tenant` is a TestUser. */
export async function createRentalRequest(overrides = {}, existingTenant?: TestUser) {
  const tenant = existingTenant ?? (await signUpTenant());
  return { ...(await getSuccessBody(postRentalRequest(tenant, overrides))), tenant };
}

export function reloadRentalRequest(rentalRequest, viewer: TestUser = rentalRequest.tenant) {
  return viewer.get(`/rental-requests/${rentalRequest.id}`);
}

export function closeRentalRequest(rentalRequest, user: TestUser = rentalRequest.tenant) {
  return user.post(`/rental-requests/${rentalRequest.id}/close`);
}

export async function listOpenRequestIds(viewer: TestUser, query = {}) {
  const { items } = await getSuccessBody(viewer.get('/rental-requests', query));
  return items.map(({ id }) => id);
}

export function postRentalResponse(owner: TestUser, rentalRequest, overrides = {}) {
  const input = { message: 'I have a flat for you.', ...overrides };
  return owner.post(`/rental-requests/${rentalRequest.id}/responses`, input);
}

/** The owner of `listing` responds with it. Without one, a new owner responds. */
export async function createRentalResponse(rentalRequest, listing?) {
  const owner = listing?.owner ?? (await signUpOwner());
  const request = postRentalResponse(owner, rentalRequest, { listingId: listing?.id });
  return { ...(await getSuccessBody(request)), owner };
}

export function getResponsePage(rentalRequest, query = {}) {
  const path = `/rental-requests/${rentalRequest.id}/responses`;
  return getSuccessBody(rentalRequest.tenant.get(path, query));
}
