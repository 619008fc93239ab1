import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { startCrashReporting } from './src/native/nativeCrashReports';
import { nativeDevice } from './src/native/nativeDevice';

function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is bundled');
  return serverUrl;
}

function PhoneApp(): ReactElement {
  return <App device={nativeDevice} serverUrl={getServerUrl()} />;
}

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(PhoneApp);
