import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../engine/ports';

const KEY = 'jobcard.tokens';
// Readable while the phone is locked, so that the background task can sync; never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
