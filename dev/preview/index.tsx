import './preview.css';
import { App } from '@zaure/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { previewDevice } from './previewDevice';

// @gorhom/bottom-sheet calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// End-to-end tests and screenshots store the address of their own server.
const serverUrl = localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function PreviewApp(): ReactElement {
  return <App device={previewDevice} serverUrl={serverUrl} />;
}

registerRootComponent(PreviewApp);
