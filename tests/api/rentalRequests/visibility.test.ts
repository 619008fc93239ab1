import { describe, expect, test } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { suspendAccount } from '../../support/admin';
import { blockUser, takeDownRentalRequest } from '../../support/moderation';
import { requestDeletion, withdrawDeletion } from '../../support/privacy';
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

describe.each([
  ['its tenant is suspended', ({ tenant }) => suspendAccount(tenant)],
  ['its tenant requested deletion', ({ tenant }) => requestDeletion(tenant)],
  ['its tenant blocked the owner', ({ tenant }, owner) => blockUser(tenant, owner)],
  ['an admin removed it', (rentalRequest) => takeDownRentalRequest(rentalRequest)],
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

  test('refuses a response from the owner', async () => {
    const { rentalRequest, owner } = await createHiddenRequest();

    const response = await postRentalResponse(owner, rentalRequest);

    expect(response.status).toBe(404);
  });
});

test('lists a request again when its tenant withdraws the deletion', async () => {
  const { id, tenant } = await createRentalRequest();
  await requestDeletion(tenant);

  await withdrawDeletion(tenant);

  expect(await listOpenRequestIds(await signUpOwner())).toContain(id);
});

test('refuses a new request from a tenant who requested deletion', async () => {
  const { tenant } = await createRentalRequest();
  await requestDeletion(tenant);

  const response = await postRentalRequest(tenant);

  expect(response).toMatchObject({ status: 409, body: { code: 'deletion_requested' } });
});

test('refuses a response from an owner who requested deletion', async () => {
  const owner = await signUpOwner();
  await requestDeletion(owner);

  const response = await postRentalResponse(owner, await createRentalRequest());

  expect(response).toMatchObject({ status: 409, body: { code: 'deletion_requested' } });
});

test('shows the tenant why an admin removed the request', async () => {
  const rentalRequest = await createRentalRequest();
  await takeDownRentalRequest(rentalRequest, 'Spam.');

  const { body } = await reloadRentalRequest(rentalRequest);

  expect(body).toMatchObject({ status: 'closed', takedownReason: 'Spam.' });
});

test('hides the response of a suspended owner', async () => {
  const rentalRequest = await createRentalRequest();
  const { owner } = await createRentalResponse(rentalRequest);

  await suspendAccount(owner);

  expect((await getResponsePage(rentalRequest)).items).toEqual([]);
  expect((await reloadRentalRequest(rentalRequest)).body.responseCount).toBe(0);
});

test('omits the contact details of both parties', async () => {
  const rentalRequest = await createRentalRequest();
  const { owner } = await createRentalResponse(rentalRequest);

  const ownerView = await reloadRentalRequest(rentalRequest, owner);
  const tenantView = await getResponsePage(rentalRequest);

  const expectedKeys = ['id', 'displayName', 'avatarUrl', 'createdAt'];
  expect(Object.keys(ownerView.body.tenant)).toEqual(expectedKeys);
  expect(Object.keys(tenantView.items[0].owner)).toEqual(expectedKeys);
});
