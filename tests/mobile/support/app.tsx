// Importing this file gives the test file its own server, and resets the app between tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@zaure/mobile/src/api/queryClient';
import { App } from '@zaure/mobile/src/App';
import { synchronizeClock } from '@zaure/mobile/src/lib/clock';
import { nativeDevice } from '@zaure/mobile/src/native/nativeDevice';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { getServerUrl } from '../../support/apiClient';
import { createStoredState, type LaunchOptions } from '../../support/appState';
import { setClock, TEST_START_TIME } from '../../support/control';
import { closeSockets } from '../../support/sockets';
import { startServerProcess, stopServerProcess } from './server';
import { resetStores } from './storeRegistry';

beforeAll(startServerProcess);

beforeEach(async () => {
  // Responses and socket events update the app at times that act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await setClock(TEST_START_TIME);
  synchronizeClock(TEST_START_TIME);
  resetStores();
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  closeSockets();
  focusManager.setFocused(undefined);
  // A pending response would otherwise write to the cache of the next test.
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  queryClient.clear();
});

afterAll(stopServerProcess);

/** Renders the whole app with the phone's adapters against the test file's server. */
export async function renderApp(options: LaunchOptions = {}) {
  const { session, preferences } = createStoredState(options);
  await SecureStore.setItemAsync('session', session);
  await AsyncStorage.setItem('preferences', preferences);
  // The write of the previous test's cache is throttled, and can follow AsyncStorage.clear().
  await AsyncStorage.removeItem('queryCache');
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(options.path ? `zaure://${options.path}` : null);

  render(<App device={nativeDevice} serverUrl={getServerUrl()} />);
  await screen.findAllByRole(/button|tab/);
}

/** Presses the last enabled match, which is the one in an open sheet. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function emitNetworkState(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected });
}

export async function setNetworkConnected(isConnected: boolean) {
  await act(async () => emitNetworkState(isConnected));
}

export async function emitForegroundEvent() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}

export async function emitLinkEvent(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `zaure://${path}` }));
}

/** Jest computes no layout, and a sheet animates open or closed only once it has one. */
export async function emitLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
  const hostViews = screen.root.findAll(({ type }) => typeof type === 'string');
  await act(async () => {
    for (const { props } of hostViews) {
      props.onLayout?.(event);
      props.onContentSizeChange?.(390, 844);
    }
  });
}
