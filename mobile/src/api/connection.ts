import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create as createAxios } from 'axios';
import { AppState } from 'react-native';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';

const RETRY_INTERVAL_MS = 3_000;
const healthClient = createAxios({ timeout: 6_000 });
let isCheckInProgress = false;

/** Sets isServerReachable from /health, since one failed request alone does not mean offline. */
export async function checkServerHealth(): Promise<void> {
  if (isCheckInProgress) return;
  isCheckInProgress = true;
  const isServerReachable = await healthClient.get('/health').then(
    () => true,
    () => false
  );
  isCheckInProgress = false;
  useConnectionStore.setState({ isServerReachable });
}

/** Keeps the connection store and TanStack Query current. Returns the function that stops it. */
export function startConnectionMonitor(serverUrl: string): () => void {
  healthClient.defaults.baseURL = serverUrl;
  // NetInfo's own reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setOnline(selectIsOnline(useConnectionStore.getState()));
  const unsubscribeFromStore = useConnectionStore.subscribe((state) => {
    onlineManager.setOnline(selectIsOnline(state));
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ isNetworkConnected: isConnected !== false });
    if (isConnected) void checkServerHealth();
  });
  // NetInfo gets no event for a network change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  const retryTimer = setInterval(() => {
    if (!useConnectionStore.getState().isServerReachable) void checkServerHealth();
  }, RETRY_INTERVAL_MS);

  return () => {
    clearInterval(retryTimer);
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
  };
}
