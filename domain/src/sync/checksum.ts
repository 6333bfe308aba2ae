import { isRecord } from '../isRecord';

const withSortedKeys = (_key: string, value: unknown): unknown =>
  isRecord(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;

/**
 * 48 bits of a JSON value, whatever the order of its keys: FNV-1a, run with two multipliers.
 * It guards against chance only, which is enough, since a phone that lies with it misleads only itself.
 */
export function checksumOfJson(value: object): string {
  const text = JSON.stringify(value, withSortedKeys);
  let [high, low] = [0x811c9dc5, 0x811c9dc5];
  for (let at = 0; at < text.length; at++) {
    high = Math.imul(high ^ text.charCodeAt(at), 0x01000193);
    low = Math.imul(low ^ text.charCodeAt(at), 0x9e3779b1);
  }
  return ((high >>> 8) * 2 ** 24 + (low >>> 8)).toString(36);
}
