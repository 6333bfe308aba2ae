import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

const BROWSER_EVENTS = Platform.OS === 'web' ? ['online', 'offline'] : [];

// Sync finds out for itself whether the server answers. NetInfo's own requests, to a third party, would only
// spend data. Android still says when a connection starts to work, from the system's own check.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False when the system cannot say, as in Safari, so that no data is spent on a guess. */
export const isOnWifi = (): Promise<boolean> =>
  // Not `fetch`, whose answer can date from before iOS suspended the app.
  NetInfo.refresh().then(
    ({ type }) => type === 'wifi' || type === 'ethernet',
    () => false,
  );

export const isOnMobileData = (): Promise<boolean> =>
  NetInfo.fetch().then(
    ({ type }) => type === 'cellular',
    () => false,
  );

/** Losing the connection counts too: only a failed attempt makes the app say "Offline". */
export function watchConnection(onChange: () => void): () => void {
  let before: NetInfoState | undefined;
  const stopNetInfo = NetInfo.addEventListener((state) => {
    const reconnected = before?.isInternetReachable === false && state.isInternetReachable === true;
    const moved = before && (before.isConnected !== state.isConnected || before.type !== state.type);
    before = state;
    if (reconnected || moved) onChange();
  });
  // In Chromium NetInfo listens only to `navigator.connection`, which misses some of these.
  for (const event of BROWSER_EVENTS) window.addEventListener(event, onChange);

  return () => {
    stopNetInfo();
    for (const event of BROWSER_EVENTS) window.removeEventListener(event, onChange);
  };
}
