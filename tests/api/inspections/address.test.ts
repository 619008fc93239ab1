import { expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { getSuccessBody } from '../../support/apiClient';
import { runJobsAt } from '../../support/control';
import {
  respondToInspection,
  cancelInspection,
  createAcceptedInspection,
  createInspection,
  reloadInspection,
  rescheduleInspection,
} from '../../support/inspections';

function getListingAs(user, inspection) {
  return getSuccessBody(user.get(`/listings/${inspection.listing.id}`));
}

test('omits the address from a proposal', async () => {
  const inspection = await createInspection();

  const { body } = await rescheduleInspection(inspection.owner, inspection);

  expect(body).toMatchObject({ address: null, exactCoordinates: null });
});

test('includes the exact location in an accepted inspection', async () => {
  const inspection = await createInspection();

  await respondToInspection(inspection.owner, inspection, 'accept');

  expect(await reloadInspection(inspection)).toMatchObject({
    address: '14 Unity Close',
    exactCoordinates: { latitude: 6.5965, longitude: 3.342 },
  });
});

test('hides the address of the listing before the owner accepts', async () => {
  const inspection = await createInspection();

  const listing = await getListingAs(inspection.tenant, inspection);

  expect(listing.address).toBeNull();
});

test('shows the exact location of the listing after the owner accepts', async () => {
  const inspection = await createAcceptedInspection();

  const listing = await getListingAs(inspection.tenant, inspection);

  expect(listing).toMatchObject({ address: '14 Unity Close', latitude: 6.5965, longitude: 3.342 });
});

test('keeps showing the address of the listing after the inspection is completed', async () => {
  const inspection = await createAcceptedInspection();
  await runJobsAt('2027-02-04T08:00:00Z');

  const listing = await getListingAs(inspection.tenant, inspection);

  expect(listing.address).toBe('14 Unity Close');
});

test('hides the address of the listing from another tenant', async () => {
  const inspection = await createAcceptedInspection();

  const listing = await getListingAs(await signUpTenant(), inspection);

  expect(listing.address).toBeNull();
});

test('hides the address of the listing again after a cancellation', async () => {
  const inspection = await createAcceptedInspection();
  await cancelInspection(inspection.owner, inspection);

  const listing = await getListingAs(inspection.tenant, inspection);

  expect(listing.address).toBeNull();
});
