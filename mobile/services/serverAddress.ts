import { Platform } from 'react-native';
import { normaliseServerUrl, Refusal } from './engine';

/** The address that this build is tied to. Without one, it is typed at sign-in. */
export function builtInServerUrl(): string | undefined {
  // In development the page comes from Expo's server, not from ours.
  const origin = Platform.OS === 'web' && !__DEV__ ? window.location.origin : undefined;
  return process.env.EXPO_PUBLIC_SERVER_URL || origin;
}

/** The address in its stored form. A release build for a phone talks only over TLS. */
export function checkedServerUrl(typed: string): string {
  const url = normaliseServerUrl(typed);
  if (Platform.OS !== 'web' && !__DEV__ && !url.startsWith('https://')) {
    throw new Refusal('The address must start with https://, so that your work is encrypted.', 'serverUrl');
  }
  return url;
}
