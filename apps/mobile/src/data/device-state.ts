import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const OFFLINE_POLL_INTERVAL_MS = 5000;

// `isInternetReachable` is not used: it is false on a local network whose API is reachable.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Network events are not delivered to a suspended app, so the state is read again when it resumes. */
export async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await getNetworkStateAsync());
}

/** Feeds `onlineManager` and `focusManager`, which trigger refetches and upload retries. */
export function observeDeviceState(): void {
  onlineManager.setEventListener(() => {
    void refreshNetworkState();
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshNetworkState();
      // iOS reports `inactive` under a system alert or the control center, which must not stop a recording.
      setFocused(appState !== 'background');
    });
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** After a suspension, Android can deliver a stale `isConnected: false` and no later event to correct it. */
export function useOfflineStatePolling(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(refreshNetworkState, OFFLINE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
