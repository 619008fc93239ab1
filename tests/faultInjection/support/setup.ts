import { afterAll, beforeAll } from 'vitest';
import { closeSockets } from '../../support/sockets';
import { killProcesses } from './processes';
import { createStorage, deleteStorage } from './storage';

beforeAll(createStorage);

afterAll(async () => {
  closeSockets();
  await killProcesses();
  await deleteStorage();
});
