import { describe, expect, test } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { listPushes, runJobs, runJobsAt, setClock } from '../../support/control';
import {
  closeRentalRequest,
  createRentalRequest,
  createRentalResponse,
  getResponsePage,
  listOpenRequestIds,
  postRentalResponse,
  reloadRentalRequest,
} from '../../support/rentalRequests';

const EXPIRY_TIME = '2027-03-03T08:00:00.000Z';

describe('closing by the tenant', () => {
  test('removes the request from the open list', async () => {
    const rentalRequest = await createRentalRequest();

    await closeRentalRequest(rentalRequest);

    expect(await listOpenRequestIds(await signUpOwner())).not.toContain(rentalRequest.id);
  });

  test('keeps the first closing time when repeated', async () => {
    const rentalRequest = await createRentalRequest();
    await closeRentalRequest(rentalRequest);
    await setClock('2027-02-05T08:00:00Z');

    const response = await closeRentalRequest(rentalRequest);

    expect(response.body).toMatchObject({ status: 'closed', closesAt: '2027-02-01T08:00:00.000Z' });
  });

  test('keeps the responses', async () => {
    const rentalRequest = await createRentalRequest();
    const { id } = await createRentalResponse(rentalRequest);

    await closeRentalRequest(rentalRequest);

    expect((await getResponsePage(rentalRequest)).items).toMatchObject([{ id }]);
  });

  test('refuses a later response', async () => {
    const rentalRequest = await createRentalRequest();
    await closeRentalRequest(rentalRequest);

    const response = await postRentalResponse(await signUpOwner(), rentalRequest);

    expect(response).toMatchObject({ status: 409, body: { code: 'request_closed' } });
  });
});

describe('closing after 30 days', () => {
  test.each([
    ['open', '2027-03-03T07:59:59.999Z'],
    ['closed', EXPIRY_TIME],
  ])('leaves the request %s at %s', async (expectedStatus, now) => {
    const rentalRequest = await createRentalRequest();

    await runJobsAt(now);

    expect((await reloadRentalRequest(rentalRequest)).body.status).toBe(expectedStatus);
  });

  test('removes the request from the open list before the periodic task runs', async () => {
    const rentalRequest = await createRentalRequest();

    await setClock(EXPIRY_TIME);

    expect(await listOpenRequestIds(await signUpOwner())).not.toContain(rentalRequest.id);
  });

  test('notifies the tenant once', async () => {
    const { tenant } = await createRentalRequest();

    await runJobsAt(EXPIRY_TIME);
    await runJobs();

    expect(await listPushes(tenant)).toMatchObject([
      { title: 'Your request for Lekki has closed' },
    ]);
  });

  test('does not notify a tenant who closed the request earlier', async () => {
    const rentalRequest = await createRentalRequest();
    await closeRentalRequest(rentalRequest);

    await runJobsAt(EXPIRY_TIME);

    expect(await listPushes(rentalRequest.tenant)).toEqual([]);
  });
});
