import './polyfills';
import './preview.css';
import { App } from '@zaure/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { previewDevice } from './previewDevice';

// React Navigation writes the route name, such as /Checkout, for a screen that has no link.
// A reload there starts on Home, as a restart on the phone does.
if (/^\/[A-Z]/.test(location.pathname)) history.replaceState(null, '', '/');

// End-to-end tests and screenshots store the address of their own server.
const serverUrl = localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function PreviewApp(): ReactElement {
  return <App device={previewDevice} serverUrl={serverUrl} />;
}

registerRootComponent(PreviewApp);
