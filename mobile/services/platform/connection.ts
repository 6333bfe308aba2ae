import NetInfo from '@react-native-community/netinfo';

// Sync finds out for itself whether the server answers. NetInfo's own requests would only spend data.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** False when the system cannot say, as in Safari, so that no data is spent on a guess. */
export async function isOnWifi(): Promise<boolean> {
  const { type } = await NetInfo.refresh();
  return type === 'wifi' || type === 'ethernet';
}
