import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setOffline, useOffline } from '@/stores/offline';
import { api, API_URL } from './client';

const PROBE_EVERY_MS = 3000;

// The client records the outcome of every call, so the answer itself is of no interest.
function probe(): void {
  api.get('/health').catch(() => undefined);
}

/** Keeps the offline store and the query cache in step with the network. Returns the way to stop. */
export function watchConnection(): () => void {
  let probing: ReturnType<typeof setInterval> | undefined;
  const stopStore = useOffline.subscribe((offline) => {
    onlineManager.setOnline(!offline);
    clearInterval(probing);
    if (offline) probing = setInterval(probe, PROBE_EVERY_MS);
  });
  // Left alone, the cache would follow the browser's own idea of being online.
  onlineManager.setEventListener(() => undefined);

  // Left alone, netinfo would ask Google.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOffline(true);
    else if (isInternetReachable === false || useOffline.getState()) probe();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    stopStore();
    stopNetInfo();
    appState.remove();
    clearInterval(probing);
  };
}
