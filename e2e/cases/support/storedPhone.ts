import type { Device } from '../../sim/ports';
import type { Person } from '../../support/company';
import type { Scene } from './scene';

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

type FixtureIds = Record<
  'user' | 'store' | 'client' | 'product' | 'template' | 'synced' | 'signed' | 'running',
  string
>;

/** Gives a scene's server the records that a fixture's work names. Resolves with its technician. */
export async function addRecordsOf({ office, api, addJob }: Scene, ids: FixtureIds): Promise<Person> {
  const technician = await office.addUser({ id: ids.user });
  await api.post('/stores', { id: ids.store, name: 'Van' });
  await office.addClient({ id: ids.client });
  await office.addProduct({ id: ids.product });
  await office.addTemplate({ id: ids.template });
  for (const id of [ids.synced, ids.signed, ids.running]) {
    const templateIds = id === ids.signed ? [ids.template] : [];
    await addJob({ id, clientId: ids.client, assigneeId: ids.user, templateIds });
  }
  return technician;
}
