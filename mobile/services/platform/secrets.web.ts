import type { SecretStorage } from '../engine/ports';
import { browserDatabase, writeDurably } from './browserDatabase';

const KEY = 'tokens';

/** A browser has no keychain, so the tokens are as private as the site's other data. */
export const secrets: SecretStorage = {
  read: async () => (await (await browserDatabase()).get('secrets', KEY)) ?? null,
  write: (value) => writeDurably('secrets', KEY, value),
  clear: () => writeDurably('secrets', KEY, null),
};
