import { MINUTE, SECOND } from '@jobcard/domain';
import NetInfo, { type NetInfoConfiguration, type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

const BROWSER_EVENTS = Platform.OS === 'web' ? ['online', 'offline'] : [];

// Every `configure` falls back to NetInfo's own address, a third party's, for what it is not given.
const reachabilityOf = (serverUrl: string): Partial<NetInfoConfiguration> => ({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityTest: async (response) => response.status === 200,
  reachabilityShortTimeout: 15 * SECOND,
  reachabilityLongTimeout: 5 * MINUTE,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/**
 * Calls `prompt` when the app comes to the front and when the connection changes. Going offline prompts
 * too: only a failed attempt makes the app say "Offline". Returns a function that stops watching.
 */
export function watchForSync(serverUrl: string, prompt: () => void): () => void {
  NetInfo.configure(reachabilityOf(serverUrl));
  let before: NetInfoState | undefined;
  const stopNetInfo = NetInfo.addEventListener((state) => {
    const reconnected = before?.isInternetReachable === false && state.isInternetReachable === true;
    const moved = before && (before.isConnected !== state.isConnected || before.type !== state.type);
    before = state;
    if (reconnected || moved) prompt();
  });
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') prompt();
  });
  // In Chromium NetInfo listens only to `navigator.connection`, which misses some of these.
  for (const event of BROWSER_EVENTS) window.addEventListener(event, prompt);

  return () => {
    stopNetInfo();
    appState.remove();
    for (const event of BROWSER_EVENTS) window.removeEventListener(event, prompt);
    NetInfo.configure({ ...reachabilityOf(serverUrl), reachabilityShouldRun: () => false });
  };
}
