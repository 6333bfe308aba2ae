import type { StoredAccount } from './accountStore';

/** Takes a value from one format to the next. It is given the whole storage key, and every value passes through it. */
type Migration = (key: string, value: unknown) => unknown;

/** The first takes format 1 to 2. A release that changes what is stored adds one, and never edits another. */
const MIGRATIONS: Migration[] = [
  // Format 1 filed work under the server's address, and did not know its installation.
  (key, value) => {
    if (key !== 'jobcard/account') return value;
    const stored = value as StoredAccount;
    return {
      ...stored,
      account: { ...stored.account, home: stored.account.serverUrl, installationId: null },
    };
  },
];

export const FORMAT = MIGRATIONS.length + 1;

export type Unreadable = 'for_now' | 'damaged' | 'newer';
export type Reading<T> = { value: T; unreadable?: undefined } | { unreadable: Unreadable };
export type Guard<T> = (value: T) => boolean;

export class NewerFormatError extends Error {
  constructor() {
    super('A newer version of the app has stored data on this phone. Update the app.');
    this.name = 'NewerFormatError';
  }
}

export const encode = (value: unknown): string => JSON.stringify({ format: FORMAT, value });

/** An older value is converted in memory, and is stored in the new format when it next changes. */
export function decode<T>(key: string, text: string | null, isWhole: Guard<T>): Reading<T> {
  try {
    const { format, value: stored } = JSON.parse(text ?? '') as { format: number; value: unknown };
    if (!Number.isInteger(format) || format < 1) return { unreadable: 'damaged' };
    if (format > FORMAT) return { unreadable: 'newer' };
    const value = MIGRATIONS.slice(format - 1).reduce((older, migrate) => migrate(key, older), stored) as T;
    return isWhole(value) ? { value } : { unreadable: 'damaged' };
  } catch {
    return { unreadable: 'damaged' };
  }
}
