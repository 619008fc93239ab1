import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { NativeAppearance } from './src/native/NativeAppearance';
import { startCrashReporting } from './src/native/nativeCrashReports';
import { nativeDevice } from './src/native/nativeDevice';

const { serverUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set. "npm run dev" sets it.');

function PhoneApp(): ReactElement {
  return (
    <>
      <NativeAppearance />
      <App device={nativeDevice} serverUrl={serverUrl} />
    </>
  );
}

startCrashReporting(sentryDsn);
registerRootComponent(PhoneApp);
