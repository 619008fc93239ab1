import { signUpTenant, type TestUser } from './accounts';
import { getSuccessBody } from './apiClient';
import { createApartmentListing } from './bookings';

/** The default slot is Wednesday 3 February 2027, 10:00 in Lagos. */
export function requestInspection(tenant: TestUser, listing, slot = {}) {
  return tenant.post('/inspections', {
    listingId: listing.id,
    date: '2027-02-03',
    hour: 10,
    ...slot,
  });
}

/** Returns an inspection that awaits the owner. Its `tenant` and `owner` are test users. */
export async function createInspection({ listing, tenant, ...slot } = {}) {
  listing ??= await createApartmentListing({ title: 'Studio in Ikeja' });
  tenant ??= await signUpTenant();
  const inspection = await getSuccessBody(requestInspection(tenant, listing, slot));
  return { ...inspection, tenant, owner: listing.owner };
}

/** Sends inspection.startsAt as expectedStartsAt, as the app does. */
export function respondToInspection(user: TestUser, inspection, action: 'accept' | 'decline') {
  return user.post(`/inspections/${inspection.id}/${action}`, {
    expectedStartsAt: inspection.startsAt,
  });
}

/** The default slot is Thursday 4 February 2027, 16:00 in Lagos. */
export function rescheduleInspection(user: TestUser, inspection, slot = {}) {
  return user.post(`/inspections/${inspection.id}/reschedule`, {
    date: '2027-02-04',
    hour: 16,
    ...slot,
  });
}

export function cancelInspection(user: TestUser, inspection) {
  return user.post(`/inspections/${inspection.id}/cancel`);
}

export async function createAcceptedInspection(options = {}) {
  const { tenant, owner, ...inspection } = await createInspection(options);
  return {
    ...(await getSuccessBody(respondToInspection(owner, inspection, 'accept'))),
    tenant,
    owner,
  };
}

export function reloadInspection(inspection) {
  return getSuccessBody(inspection.tenant.get(`/inspections/${inspection.id}`));
}
