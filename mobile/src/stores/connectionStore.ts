import { create } from 'zustand';

interface ConnectionState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isNetworkConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isNetworkConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
