// Starts the dev server, Metro for the phone's development build, and the browser preview.
import { concurrently } from 'concurrently';
import { getPublicUrl, SERVER_PORT } from '../server/addresses';
import { checkDatabaseServer } from '../server/databases';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

await checkDatabaseServer();
const publicUrl = getPublicUrl();
const env = { ...EXPO_ENVIRONMENT, PUBLIC_URL: publicUrl, EXPO_PUBLIC_SERVER_URL: publicUrl };

console.log(`
Zaure is starting. The first run also seeds the database; wait for "Server ready".

  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone             open http://${new URL(publicUrl).hostname}:${METRO_PORT} in the development build
  Server            http://localhost:${SERVER_PORT}
  Test logins       dev/README.md
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false dev/server/main.ts', env },
    { name: 'phone', command: `expo start --dev-client --port ${METRO_PORT}`, cwd: 'mobile', env },
    { name: 'preview', command: `expo start --port ${PREVIEW_PORT}`, cwd: 'dev/preview', env },
  ],
  { killOthersOn: ['failure', 'success'] }
);
// Each process has already printed its own failure.
await result.catch(() => process.exit(1));
