import { describe, expect, test } from 'vitest';
import { getAdmin, signUpOwner } from '../../support/accounts';
import { getSuccessBody } from '../../support/apiClient';
import {
  createRentalRequest,
  createRentalResponse,
  getResponsePage,
  LEKKI_LOCATION_ID,
  listOpenRequestIds,
  postRentalRequest,
  postRentalResponse,
  reloadRentalRequest,
} from '../../support/rentalRequests';

async function suspendUser(user) {
  const admin = await getAdmin();
  await getSuccessBody(admin.post(`/admin/users/${user.id}/suspend`, { reason: 'fraud' }));
}

function requestDeletion(user) {
  return getSuccessBody(user.post('/me/deletion-request'));
}

async function takeDownRequest({ id }) {
  const admin = await getAdmin();
  await getSuccessBody(admin.post(`/admin/rental-requests/${id}/take-down`, { reason: 'Spam.' }));
}

describe.each([
  ['its tenant is suspended', ({ tenant }) => suspendUser(tenant)],
  ['its tenant asked for deletion', ({ tenant }) => requestDeletion(tenant)],
  ['its tenant blocked the owner', ({ tenant }, owner) => tenant.put(`/blocked-users/${owner.id}`)],
  ['an admin removed it', takeDownRequest],
])('a request, after %s,', (_cause, hideRequest) => {
  async function createHiddenRequest() {
    const rentalRequest = await createRentalRequest();
    const owner = await signUpOwner();
    await hideRequest(rentalRequest, owner);
    return { rentalRequest, owner };
  }

  test.each([undefined, LEKKI_LOCATION_ID])(
    'is not listed for locationId %s',
    async (locationId) => {
      const { rentalRequest, owner } = await createHiddenRequest();

      const ids = await listOpenRequestIds(owner, { locationId });

      expect(ids).not.toContain(rentalRequest.id);
    }
  );

  test('cannot be read by the owner', async () => {
    const { rentalRequest, owner } = await createHiddenRequest();

    const response = await reloadRentalRequest(rentalRequest, owner);

    expect(response.status).toBe(404);
  });

  test('takes no response from the owner', async () => {
    const { rentalRequest, owner } = await createHiddenRequest();

    const response = await postRentalResponse(owner, rentalRequest);

    expect(response.status).toBe(404);
  });
});

test('lists a request again when its tenant withdraws the deletion', async () => {
  const { id, tenant } = await createRentalRequest();
  await requestDeletion(tenant);

  await tenant.delete('/me/deletion-request');

  expect(await listOpenRequestIds(await signUpOwner())).toContain(id);
});

test('refuses a new request from a tenant who asked for deletion', async () => {
  const { tenant } = await createRentalRequest();
  await requestDeletion(tenant);

  const response = await postRentalRequest(tenant);

  expect(response).toMatchObject({ status: 409, body: { code: 'deletion_requested' } });
});

test('shows the tenant why an admin removed the request', async () => {
  const rentalRequest = await createRentalRequest();
  await takeDownRequest(rentalRequest);

  const { body } = await reloadRentalRequest(rentalRequest);

  expect(body).toMatchObject({ status: 'closed', takedownReason: 'Spam.' });
});

test('hides the response of a suspended owner', async () => {
  const rentalRequest = await createRentalRequest();
  const { owner } = await createRentalResponse(rentalRequest);

  await suspendUser(owner);

  expect((await getResponsePage(rentalRequest)).items).toEqual([]);
  expect((await reloadRentalRequest(rentalRequest)).body.responseCount).toBe(0);
});

test('gives neither party the contact details of the other', async () => {
  const rentalRequest = await createRentalRequest();
  const { owner } = await createRentalResponse(rentalRequest);

  const ownerView = await reloadRentalRequest(rentalRequest, owner);
  const tenantView = await getResponsePage(rentalRequest);

  const expectedKeys = ['id', 'displayName', 'avatarUrl', 'createdAt'];
  expect(Object.keys(ownerView.body.tenant)).toEqual(expectedKeys);
  expect(Object.keys(tenantView.items[0].owner)).toEqual(expectedKeys);
});
