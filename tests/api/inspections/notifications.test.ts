import { expect, test } from 'vitest';
import { runJobs, runJobsAt } from '../../support/control';
import {
  respondToInspection,
  cancelInspection,
  createAcceptedInspection,
  createInspection,
  rescheduleInspection,
} from '../../support/inspections';
import { pauseListing } from '../../support/listings';
import { createConversation, listMessageBodies, sendMessage } from '../../support/messages';
import { connectSocket, waitForEvent } from '../../support/sockets';
import { listNotifications } from '../support/notifications';

async function listReminders(user) {
  const notifications = await listNotifications(user);
  return notifications
    .filter(({ kind }) => kind === 'inspection_reminder')
    .map(({ payload }) => payload);
}

test('notifies the owner once of a request', async () => {
  const { id, owner } = await createInspection();

  await runJobs();

  expect(await listNotifications(owner)).toMatchObject([
    {
      payload: {
        title: 'Amaka asked for an inspection',
        body: 'Studio in Ikeja, Wed 3 Feb, 10:00 am.',
        path: `inspections/${id}`,
        mode: 'owner',
      },
    },
    { kind: 'listing_verified' },
  ]);
});

test('notifies the tenant of an acceptance', async () => {
  const { tenant } = await createAcceptedInspection();

  const notifications = await listNotifications(tenant);

  expect(notifications).toMatchObject([{ payload: { title: 'Tunde confirmed the inspection' } }]);
});

test('records each step in the conversation', async () => {
  const inspection = await createInspection();
  const { tenant, owner, conversationId } = inspection;

  await rescheduleInspection(owner, inspection);
  await cancelInspection(owner, inspection);

  expect(await listMessageBodies({ id: conversationId, tenant })).toEqual([
    'Inspection requested for Wed 3 Feb, 10:00 am',
    'New inspection time offered: Thu 4 Feb, 4:00 pm',
    'Inspection cancelled for Thu 4 Feb, 4:00 pm',
  ]);
});

test('moves the conversation to the top of the inbox', async () => {
  const inspection = await createInspection();
  const { tenant, owner } = inspection;
  await sendMessage(tenant, await createConversation(undefined, tenant));

  await respondToInspection(owner, inspection, 'accept');

  const { body } = await tenant.get('/conversations');
  expect(body.items[0]).toMatchObject({ id: inspection.conversationId, unreadCount: 1 });
});

test('publishes a change to the other party', async () => {
  const inspection = await createInspection();
  const event = waitForEvent(await connectSocket(inspection.tenant), 'inspection:changed');

  await respondToInspection(inspection.owner, inspection, 'accept');

  expect(await event).toEqual({ listingId: inspection.listing.id });
});

test('sends no reminder more than two hours ahead', async () => {
  const { tenant } = await createAcceptedInspection();

  await runJobsAt('2027-02-03T06:59:00Z');

  expect(await listReminders(tenant)).toEqual([]);
});

test('reminds each party once', async () => {
  const { tenant, owner } = await createAcceptedInspection();

  await runJobsAt('2027-02-03T07:00:00Z');
  await runJobsAt('2027-02-03T07:01:00Z');

  const title = 'Inspection today at 10:00 am';
  expect(await listReminders(tenant)).toMatchObject([
    { title, body: 'Studio in Ikeja, 14 Unity Close. It is free, so pay nobody.' },
  ]);
  expect(await listReminders(owner)).toMatchObject([
    { title, body: 'Amaka Obi is coming to see Studio in Ikeja.' },
  ]);
});

test('warns the tenant in the reminder when the listing is no longer verified', async () => {
  const { tenant, owner, listing } = await createAcceptedInspection();
  await pauseListing({ ...listing, owner });

  await runJobsAt('2027-02-03T07:00:00Z');

  expect(await listReminders(tenant)).toMatchObject([
    {
      body: 'Studio in Ikeja is not listed now. Check with the owner before you go, and pay nobody.',
    },
  ]);
});

test('sends no reminder for a cancelled inspection', async () => {
  const inspection = await createAcceptedInspection();
  await cancelInspection(inspection.owner, inspection);

  await runJobsAt('2027-02-03T07:00:00Z');

  expect(await listReminders(inspection.tenant)).toEqual([]);
});

test('reminds again for a new time that is agreed after the reminder', async () => {
  const inspection = await createAcceptedInspection();
  await runJobsAt('2027-02-03T07:00:00Z');
  const { body: counterOffer } = await rescheduleInspection(inspection.owner, inspection);
  await respondToInspection(inspection.tenant, counterOffer, 'accept');

  await runJobsAt('2027-02-04T13:00:00Z');

  expect(await listReminders(inspection.tenant)).toMatchObject([
    { title: 'Inspection today at 4:00 pm' },
    { title: 'Inspection today at 10:00 am' },
  ]);
});

test('notifies the tenant once that a proposal expired', async () => {
  const { tenant } = await createInspection();

  await runJobsAt('2027-02-03T09:00:00Z');
  await runJobsAt('2027-02-03T09:01:00Z');

  expect(await listNotifications(tenant)).toMatchObject([
    { payload: { title: 'Your inspection was not confirmed in time' } },
  ]);
});
