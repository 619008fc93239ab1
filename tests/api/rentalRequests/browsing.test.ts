import { beforeEach, describe, expect, test } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { createPendingListing, createVerifiedListing } from '../../support/listings';
import {
  closeRentalRequest,
  createRentalRequest,
  createRentalResponse,
  LEKKI_LOCATION_ID,
  listOpenRequestIds,
} from '../../support/rentalRequests';
import { testServer } from '../support/testServer';

const LOCATION_IDS = {
  'Lagos State': 25,
  'Eti-Osa': 550,
  Ikeja: 553,
  'Surulere, Lagos': 562,
  'Surulere, Oyo': 701,
  Lagos: 844,
  Ikoyi: 1907,
  Lekki: LEKKI_LOCATION_ID,
  'Lekki Phase 1': 1925,
};

// Every user sees the open requests, so those of an earlier test would be counted.
beforeEach(async () => {
  await testServer.context.database.deleteFrom('rentalRequests').execute();
});

describe('open requests', () => {
  test.each([
    ['Lekki', 'Lekki'],
    ['Lekki', 'Eti-Osa'],
    ['Lekki', 'Lagos State'],
    ['Lekki Phase 1', 'Lekki'],
    ['Lagos', 'Ikeja'],
  ])('include a request for %s under %s', async (requestedName, areaName) => {
    const { id } = await createRentalRequest({ locationId: LOCATION_IDS[requestedName] });

    const ids = await listOpenRequestIds(await signUpOwner(), {
      locationId: LOCATION_IDS[areaName],
    });

    expect(ids).toEqual([id]);
  });

  test.each([
    ['Lekki', 'Ikeja'],
    ['Lekki', 'Ikoyi'],
    ['Surulere, Oyo', 'Surulere, Lagos'],
  ])('omit a request for %s under %s', async (requestedName, areaName) => {
    await createRentalRequest({ locationId: LOCATION_IDS[requestedName] });

    const ids = await listOpenRequestIds(await signUpOwner(), {
      locationId: LOCATION_IDS[areaName],
    });

    expect(ids).toEqual([]);
  });

  test.each([undefined, LOCATION_IDS['Eti-Osa']])(
    'page newest first for locationId %s',
    async (locationId) => {
      const owner = await signUpOwner();
      await createRentalRequest({ note: 'First' });
      await createRentalRequest({ note: 'Second', locationId: LOCATION_IDS.Ikoyi });
      await createRentalRequest({ note: 'Third' });

      const { body: firstPage } = await owner.get('/rental-requests', { locationId, limit: 2 });
      const { body: lastPage } = await owner.get('/rental-requests', {
        locationId,
        cursor: firstPage.nextCursor,
      });

      expect(firstPage.items).toMatchObject([{ note: 'Third' }, { note: 'Second' }]);
      expect(lastPage).toMatchObject({ items: [{ note: 'First' }], nextCursor: null });
    }
  );

  test.each([{ locationId: 'Lekki' }, { locationId: 2 ** 31 }, { cursor: 'abc' }])(
    'refuse the query %j',
    async (query) => {
      const owner = await signUpOwner();

      const response = await owner.get('/rental-requests', query);

      expect(response.status).toBe(400);
    }
  );
});

describe('rental demand', () => {
  test('lists the LGAs of verified listings, the one with the most listings first', async () => {
    const { owner } = await createVerifiedListing({ locationId: LOCATION_IDS['Lekki Phase 1'] });
    await createVerifiedListing({}, owner);
    await createVerifiedListing({}, owner);
    await createPendingListing({ locationId: LOCATION_IDS['Surulere, Lagos'] }, owner);

    const { body } = await owner.get('/owner/rental-demand');

    expect(body.lgas.map(({ location }) => location.name)).toEqual(['Ikeja', 'Eti-Osa']);
  });

  test('counts a request for a whole city once in the total', async () => {
    const { owner } = await createVerifiedListing({ locationId: LOCATION_IDS.Ikoyi });
    await createVerifiedListing({}, owner);
    await createRentalRequest({ locationId: LOCATION_IDS.Lekki });
    await createRentalRequest({ locationId: LOCATION_IDS.Lagos });

    const { body } = await owner.get('/owner/rental-demand');

    expect(body).toMatchObject({
      unansweredCount: 2,
      lgas: [
        { location: { name: 'Eti-Osa' }, unansweredCount: 2 },
        { location: { name: 'Ikeja' }, unansweredCount: 1 },
      ],
    });
  });

  test('counts only the requests that the owner can still respond to', async () => {
    const listing = await createVerifiedListing({ locationId: LOCATION_IDS.Ikoyi });
    await createRentalRequest();
    await createRentalRequest({}, listing.owner);
    await closeRentalRequest(await createRentalRequest());
    await createRentalResponse(await createRentalRequest(), listing);

    const { body } = await listing.owner.get('/owner/rental-demand');

    expect(body.unansweredCount).toBe(1);
  });
});
