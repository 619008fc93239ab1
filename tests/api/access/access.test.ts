import { listRoutes } from '@zaure/dev/server/listRoutes';
import { createApp } from '@zaure/server/app';
import supertest from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';
import { signUpTenant, type TestUser } from '../../support/accounts';
import { getServerUrl } from '../../support/apiClient';
import { createDraftListing, SMALL_PHOTO } from '../../support/listings';
import { testServer } from '../support/testServer';
import { createRecords } from './records';
import { fillPathParameters, ROUTES } from './routes';

let records;
let unrelatedUser: TestUser;

beforeAll(async () => {
  records = await createRecords();
  unrelatedUser = await signUpTenant();
  // A listing adds the owner role, so the user has every role but admin.
  await createDraftListing({ address: '1 Other Street' }, unrelatedUser);
});

function listRoutesByAccess(...accessLevels: string[]) {
  return ROUTES.filter(({ access }) => accessLevels.includes(access));
}

function callRoute({ name, method, path }, user?: TestUser, targetRecords = records) {
  const request = supertest(getServerUrl())[method](
    fillPathParameters(path, targetRecords.idsBySegment)
  );
  if (user) request.auth(user.session.accessToken, { type: 'bearer' });
  if (name === 'POST /listings/:id/photos')
    return request.attach('photo', SMALL_PHOTO, 'photo.png');
  const input = targetRecords.inputsByRoute[name] ?? {};
  return method === 'get' ? request.query(input) : request.send(input);
}

test('routeTable.ts has a row for every route that Express has', () => {
  const registeredNames = listRoutes(createApp(testServer.context).router);

  expect(ROUTES.map(({ name }) => name).sort()).toEqual(registeredNames.sort());
});

test('exactly the routes under /admin are for admins', () => {
  const adminPathRoutes = ROUTES.filter(({ path }) => path.includes('/admin/'));

  expect(listRoutesByAccess('admin')).toEqual(adminPathRoutes);
});

describe('a signed-out caller', () => {
  test.each(listRoutesByAccess('user', 'tenant', 'owner', 'admin'))(
    'receives 401 from $name',
    async (route) => {
      const response = await callRoute(route);

      expect(response.status).toBe(401);
    }
  );

  test.each(listRoutesByAccess('public'))('can access $name', async (route) => {
    const response = await callRoute(route);

    // A route with required input responds to the empty input with 400.
    expect(response.status).toBeOneOf([200, 400]);
  });

  test.each(listRoutesByAccess('secret'))('is refused by $name', async (route) => {
    const response = await callRoute(route);

    expect(response.status).toBeOneOf([401, 404]);
  });
});

describe('an unrelated user', () => {
  test.each(listRoutesByAccess('tenant', 'owner'))('receives 404 from $name', async (route) => {
    const response = await callRoute(route, unrelatedUser);

    expect(response.status).toBe(404);
  });

  test.each(listRoutesByAccess('admin'))('receives 403 from $name', async (route) => {
    const response = await callRoute(route, unrelatedUser);

    expect(response.status).toBe(403);
  });

  test.each(listRoutesByAccess('public', 'secret', 'user'))(
    'receives no private value from $name',
    async (route) => {
      const { status, text } = await callRoute(route, unrelatedUser);

      expect(status).toBeLessThan(500);
      expect(records.privateValues.filter((value) => text.includes(value))).toEqual([]);
    }
  );
});

// Shows that each 404 above comes from the access check, and not from a wrong path or id.
describe("a record's own tenant or owner", () => {
  const privateRoutes = listRoutesByAccess('tenant', 'owner');
  const routesWithDeletionsLast = [
    ...privateRoutes.filter(({ method }) => method !== 'delete'),
    ...privateRoutes.filter(({ method }) => method === 'delete'),
  ];
  let ownRecords;

  beforeAll(async () => {
    ownRecords = await createRecords();
  });

  test.each(routesWithDeletionsLast)('can access $name', async (route) => {
    const response = await callRoute(route, ownRecords[route.access], ownRecords);

    // A 409 means that the record was found in a state that refuses the action.
    expect(response.status).toBeOneOf([200, 201, 204, 409]);
  });
});
