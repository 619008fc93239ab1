// Runs in a child process, because the server's modules cannot load under the phone presets.
import { seedAdmin } from '@zaure/dev/seed/accounts';
import {
  createTemplateDatabase,
  deleteTemporaryData,
  startTemporaryServer,
} from '@zaure/dev/server/temporaryServer';
import { once } from 'node:events';

const templateUrl = await createTemplateDatabase(seedAdmin);
let server = await startTemporaryServer(templateUrl);
process.send(server.url);

process.on('message', async () => {
  await server.close();
  server = await startTemporaryServer(templateUrl);
  process.send(server.url);
});

await once(process, 'disconnect');
await server.close();
await deleteTemporaryData(templateUrl);
process.exit(0);
