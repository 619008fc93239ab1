import { expect, test } from 'vitest';
import { createApartmentListing } from '../../support/bookings';
import { setClock } from '../../support/control';
import {
  respondToInspection,
  cancelInspection,
  createAcceptedInspection,
  createInspection,
  reloadInspection,
  rescheduleInspection,
} from '../../support/inspections';
import { pauseListing } from '../../support/listings';
import { blockUser } from '../../support/moderation';

test('allows the owner to accept', async () => {
  const inspection = await createInspection();

  const { body } = await respondToInspection(inspection.owner, inspection, 'accept');

  expect(body.status).toBe('accepted');
});

test('allows the owner to decline', async () => {
  const inspection = await createInspection();

  const { body } = await respondToInspection(inspection.owner, inspection, 'decline');

  expect(body).toMatchObject({ status: 'declined', closedBy: 'owner' });
});

test('allows the tenant to accept a counter-offer', async () => {
  const inspection = await createInspection();
  const { body: counterOffer } = await rescheduleInspection(inspection.owner, inspection);

  const { body } = await respondToInspection(inspection.tenant, counterOffer, 'accept');

  expect(body).toMatchObject({ status: 'accepted', startsAt: '2027-02-04T15:00:00.000Z' });
});

test.each(['tenant', 'owner'])('refuses an acceptance by the proposing %s', async (role) => {
  const inspection = await createInspection();
  const { body: proposal } = await rescheduleInspection(inspection[role], inspection);

  const response = await respondToInspection(inspection[role], proposal, 'accept');

  expect(response).toMatchObject({ status: 409, body: { code: 'invalid_transition' } });
});

test.each(['accept', 'decline'])('refuses to %s a time that has been replaced', async (action) => {
  const inspection = await createInspection();
  await rescheduleInspection(inspection.tenant, inspection);

  const response = await respondToInspection(inspection.owner, inspection, action);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe(
    'The time has changed to Thu 4 Feb, 4:00 pm. Check it and answer again.'
  );
});

test('leaves a new time unaccepted when it races an acceptance of the old one', async () => {
  const inspection = await createInspection();

  await Promise.all([
    respondToInspection(inspection.owner, inspection, 'accept'),
    rescheduleInspection(inspection.tenant, inspection),
  ]);

  expect(await reloadInspection(inspection)).toMatchObject({
    status: 'awaiting_owner',
    startsAt: '2027-02-04T15:00:00.000Z',
  });
});

test.each([undefined, '', 'tomorrow'])('rejects expectedStartsAt %j', async (startsAt) => {
  const inspection = await createInspection();

  const response = await respondToInspection(
    inspection.owner,
    { ...inspection, startsAt },
    'accept'
  );

  expect(response.status).toBe(400);
});

test('refuses to accept a proposal whose time has passed', async () => {
  const inspection = await createInspection();
  await setClock('2027-02-03T09:00:00Z');

  const response = await respondToInspection(inspection.owner, inspection, 'accept');

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('The time of this inspection has passed.');
});

test('refuses to accept for a listing that is no longer listed', async () => {
  const inspection = await createInspection();
  await pauseListing({ ...inspection.listing, owner: inspection.owner });

  const response = await respondToInspection(inspection.owner, inspection, 'accept');

  expect(response).toMatchObject({ status: 409, body: { code: 'listing_unavailable' } });
});

test('requires a new acceptance after an accepted inspection is rescheduled', async () => {
  const inspection = await createAcceptedInspection();

  const { body } = await rescheduleInspection(inspection.owner, inspection);

  expect(body.status).toBe('awaiting_tenant');
});

test('refuses to reschedule an inspection to its current time', async () => {
  const inspection = await createAcceptedInspection();

  const response = await rescheduleInspection(inspection.owner, inspection, {
    date: '2027-02-03',
    hour: 10,
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'inspection_time_unchanged' } });
});

test('rejects a counter-offer in the past', async () => {
  const inspection = await createInspection();

  const response = await rescheduleInspection(inspection.owner, inspection, { date: '2027-01-31' });

  expect(response.status).toBe(400);
});

test.each(['tenant', 'owner'])('allows the %s to cancel an accepted inspection', async (role) => {
  const inspection = await createAcceptedInspection();

  const { body } = await cancelInspection(inspection[role], inspection);

  expect(body).toMatchObject({ status: 'cancelled', closedBy: role });
});

test('refuses to accept a cancelled inspection', async () => {
  const inspection = await createInspection();
  await cancelInspection(inspection.tenant, inspection);

  const response = await respondToInspection(inspection.owner, inspection, 'accept');

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('This inspection was cancelled.');
});

test('cancels only the inspection of the tenant whom the owner blocks', async () => {
  const listing = await createApartmentListing();
  const blockedInspection = await createAcceptedInspection({ listing });
  const otherInspection = await createAcceptedInspection({ listing });

  await blockUser(listing.owner, blockedInspection.tenant);

  expect((await reloadInspection(blockedInspection)).status).toBe('cancelled');
  expect((await reloadInspection(otherInspection)).status).toBe('accepted');
});
