import { API_BASE_PATH } from '@zaure/domain/http';
import { createApp } from '@zaure/server/app';
import { createLogger } from '@zaure/server/lib/logger';
import { createSmtpMailer } from '@zaure/server/lib/mailer';
import { Router } from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { signUpTenant } from '../support/accounts';
import { getCalendarExport } from '../support/calendarSync';
import { createVerifiedListing } from '../support/listings';
import { startSmtpServer } from './support/smtpServer';
import { testServer } from './support/testServer';

function createLoggedApp(additionalRouter?: Router) {
  const entries = [];
  const logger = createLogger('info', { write: (line) => entries.push(JSON.parse(line)) });
  return {
    entries,
    agent: supertest(createApp({ ...testServer.context, logger }, additionalRouter)),
  };
}

/** The row that violates the constraint is in the `detail` of PostgreSQL's error. */
function createFailingRouter() {
  return Router().get('/failure', () =>
    testServer.context.database.updateTable('users').set({ displayName: null }).execute()
  );
}

test('logs only the id, method and path of a request', async () => {
  const { identifier, password, session } = await signUpTenant();
  const { agent, entries } = createLoggedApp();

  const response = await agent
    .post(`${API_BASE_PATH}/auth/sign-in?latitude=6.5965`)
    .auth(session.accessToken, { type: 'bearer' })
    .send({ identifier, password });

  expect(entries.map(({ req, res }) => ({ req, res }))).toEqual([
    {
      req: { id: response.get('X-Request-Id'), method: 'POST', path: '/api/v1/auth/sign-in' },
      res: { statusCode: 200 },
    },
  ]);
});

test('omits the token of a calendar link', async () => {
  const { url } = await getCalendarExport(await createVerifiedListing());
  const { pathname, search, searchParams } = new URL(url);
  const { agent, entries } = createLoggedApp();

  await agent.get(pathname + search);

  expect(entries).toMatchObject([{ res: { statusCode: 200 } }]);
  expect(JSON.stringify(entries)).not.toContain(searchParams.get('token'));
});

test('logs an unhandled error with the id of its request', async () => {
  const { agent, entries } = createLoggedApp(createFailingRouter());

  const response = await agent.get('/failure');

  expect(entries[0]).toMatchObject({
    req: { id: response.get('X-Request-Id') },
    err: { code: '23502', table: 'users' },
  });
});

test('omits the row that a database error quotes', async () => {
  const { agent, entries } = createLoggedApp(createFailingRouter());

  await agent.get('/failure');

  expect(JSON.stringify(entries)).not.toContain('$argon2');
});

test('omits the recipient that an SMTP refusal quotes', async () => {
  const { url } = await startSmtpServer({
    onRcptTo: ({ address }, _session, respond) => respond(new Error(`<${address}> is unknown`)),
  });
  const mailer = createSmtpMailer(url, 'hello@zaure.example');

  const delivery = mailer.send({ to: 'amaka@example.com', subject: 'Hello', text: 'Hello' });

  await expect(delivery).rejects.toThrow('550 [redacted] is unknown');
});
