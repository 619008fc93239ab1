import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { TEST_START_TIME } from '../../support/control';
import { closeSockets } from '../../support/sockets';
import { startTestServer, testServer } from './testServer';

beforeAll(async () => {
  await startTestServer();
  testServer.fakes.clock.setTime(new Date(TEST_START_TIME));
});

beforeEach(() => {
  testServer.fakes.clock.setTime(new Date(TEST_START_TIME));
  testServer.fakes.mailer.isFailing = false;
  testServer.fakes.pushSender.isFailing = false;
});

afterEach(closeSockets);

afterAll(() => testServer.close());
