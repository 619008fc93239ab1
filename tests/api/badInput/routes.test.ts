import supertest from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';
import { getAdmin } from '../../support/accounts';
import { getServerUrl } from '../../support/apiClient';
import { formatCalendar } from '../../support/calendarSync';
import { createRecords } from '../access/records';
import { fillPathParameters, ROUTES } from '../access/routes';
import { testServer } from '../support/testServer';
import { generateInputs, UNKNOWN_ID } from './badValues';
import { PROBE_INPUT } from './fields';
import { createRouteRecords } from './routeRecords';
import { createValidInputs } from './validInputs';

/** No rate limit is lower than this. */
const BATCH_SIZE = 5;
const BAD_IDS = [UNKNOWN_ID, '1', '%00', '%E0%A4%A'];
const BAD_BODIES = ['', '[]', '{"a":"\\ud800"}'];
/** After these routes the callers or their records are unusable for the next route. */
const DESTRUCTIVE_ROUTE_PATTERN =
  /^DELETE \/listings\/:id$|^PATCH \/listings|^PUT \/me\/password|\/(cancel|review|suspend|erase)$/;
/** Any user may call these routes, but only an owner reaches all of their code. */
const OWNER_ROUTE_PATTERN =
  /\/(owner|dashboard|earnings|payouts|blocked-users)\b|^POST .*\/responses$/;
/** These routes need a file or an emailed code. */
const ROUTES_WITHOUT_VALID_JSON = [
  'PUT /me/avatar',
  'POST /listings/:id/photos',
  'POST /auth/reset-password',
];

let records;
let validInputs;
let admin;

async function replaceRecords() {
  await resetRateLimits();
  records = await createRecords();
  validInputs = createValidInputs(records);
}

beforeAll(async () => {
  // A generated URL must not be downloaded.
  testServer.context.calendarFetcher = { fetchText: async () => ({ text: formatCalendar() }) };
  admin = await getAdmin();
  await replaceRecords();
});

function resetRateLimits() {
  return testServer.context.database.deleteFrom('rateLimits').execute();
}

function getCaller({ name, access }) {
  if (access === 'admin') return admin;
  return access === 'owner' || OWNER_ROUTE_PATTERN.test(name) ? records.owner : records.tenant;
}

function sendRequest(route, { path, input }) {
  const request = supertest(getServerUrl())[route.method](path);
  request.auth(getCaller(route).session.accessToken, { type: 'bearer' });
  if (route.method === 'get') return request.query(input);
  return request.type(route.path === '/delete-my-data' ? 'form' : 'json').send(input);
}

/** Replaces one path parameter at a time. */
function listBadPaths(path: string, idsBySegment) {
  return (path.match(/:\w+/g) ?? []).flatMap((parameter) =>
    BAD_IDS.map((id) => fillPathParameters(path.replace(parameter, id), idsBySegment))
  );
}

async function sendRequests(route, requests) {
  const results = [];
  for (let startIndex = 0; startIndex < requests.length; startIndex += BATCH_SIZE) {
    await resetRateLimits();
    const batch = requests.slice(startIndex, startIndex + BATCH_SIZE).map(async (request) => {
      const { status, body } = await sendRequest(route, request);
      return { request, status, body };
    });
    results.push(...(await Promise.all(batch)));
  }
  return results;
}

async function sendGeneratedInputs(route, path: string, validInput) {
  const [probeResult] = await sendRequests(route, [{ path, input: PROBE_INPUT }]);
  const fieldPaths = Object.keys({ ...validInput, ...probeResult.body.fieldErrors });
  const fieldNames = new Set(fieldPaths.map((fieldPath) => fieldPath.replace(/\W.*/, '')));
  const inputs = [
    ...generateInputs(route.name, validInput, [...fieldNames]),
    ...(route.method === 'get' ? [] : BAD_BODIES),
    validInput,
  ];
  const requests = inputs.map((input) => ({ path, input }));
  return [probeResult, ...(await sendRequests(route, requests))];
}

describe.each(ROUTES)('$name', (route) => {
  let inputResults;
  let pathResults;

  beforeAll(async () => {
    const ids = { ...records.idsBySegment, ...(await createRouteRecords(route.name, records)) };
    const path = fillPathParameters(route.path, ids);
    const input = validInputs[route.name] ?? {};
    const pathRequests = listBadPaths(route.path, ids).map((badPath) => ({ path: badPath, input }));
    pathResults = await sendRequests(route, pathRequests);
    inputResults = await sendGeneratedInputs(route, path, input);
    if (DESTRUCTIVE_ROUTE_PATTERN.test(route.name)) await replaceRecords();
  });

  test('responds to generated input without a 5xx', () => {
    expect([...pathResults, ...inputResults].filter(({ status }) => status >= 500)).toEqual([]);
  });

  // A failure here means that the route needs an entry in validInputs.ts.
  if (!ROUTES_WITHOUT_VALID_JSON.includes(route.name)) {
    test('gets some input that passes validation', () => {
      expect(inputResults.filter(({ body }) => body.code !== 'invalid_input')).not.toEqual([]);
    });
  }
});
