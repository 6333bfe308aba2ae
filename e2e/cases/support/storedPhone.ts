import type { Device } from '../../sim/ports';

/** All that a phone holds between launches, as a fixture records it. */
export interface StoredPhone {
  storage: Record<string, string>;
  secrets: string | null;
  /** Images, in base64. */
  documents: Record<string, string>;
  /** Second copies, which format 1 did not have. */
  copies?: Record<string, string>;
}

export const snapshotOf = ({ storage, secrets, files, documents }: Device): StoredPhone => ({
  storage: Object.fromEntries([...storage.values].sort()),
  secrets: secrets.value,
  documents: Object.fromEntries(
    [...files.documents].map(([path, bytes]) => [path, bytes.toString('base64')]),
  ),
  copies: Object.fromEntries(documents.texts),
});

/** Kills the app, and replaces all that the phone holds. */
export function putOnPhone(device: Device, stored: StoredPhone): void {
  const { storage, secrets, files, documents } = device;
  device.kill();
  for (const held of [storage.values, files.documents, documents.texts]) held.clear();
  for (const [key, value] of Object.entries(stored.storage)) storage.values.set(key, value);
  for (const [name, text] of Object.entries(stored.copies ?? {})) documents.texts.set(name, text);
  for (const [path, bytes] of Object.entries(stored.documents))
    files.documents.set(path, Buffer.from(bytes, 'base64'));
  secrets.value = stored.secrets;
}

export const keyWith = ({ storage }: Device, part: string): string | undefined =>
  [...storage.values.keys()].find((key) => key.includes(part));
