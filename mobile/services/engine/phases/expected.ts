import {
  merge,
  recordChecksum,
  withFileKeys,
  withKeptRecords,
  type Product,
  type Client,
  type JobCard,
} from '@jobcard/domain';
import { entriesOf, isConfirmed, isSettled, type Entry, type OpEntry } from '../storage/entries';
import type { SyncContext } from './context';

/**
 * The cards and clients that this phone's work has changed since its last pull, as the server should now have them.
 * A wrong guess costs only data: its checksum differs, so the server sends the real record.
 */
export function expectedRecords(
  { workspace, company }: SyncContext,
  sending: OpEntry[],
): (JobCard | Client)[] {
  const { cache, outbox, userId, views } = workspace;
  const { epoch } = cache.cursor;
  const travelling = new Set<Entry>(sending);
  const isNew = (entry: Entry): boolean =>
    travelling.has(entry) || (isConfirmed(entry, epoch) && !isSettled(entry, epoch) && !entry.receipt?.held);
  const findProduct = (id: string): Product | undefined => cache.products.get(id);

  const cards: JobCard[] = [];
  const clients = new Map<string, Client>();
  for (const [jobId, jobOutbox] of outbox.jobs) {
    const cached = cache.jobs.get(jobId);
    const client = cached && (clients.get(cached.card.clientId) ?? cache.clients.get(cached.card.clientId));
    if (!client || cached.removed || !entriesOf(jobOutbox).some(isNew)) continue;
    const state = jobOutbox.ops
      .filter(isNew)
      .reduce((before, { op }) => merge(before, op, { userId, findTemplate: views.findTemplate }), {
        card: cached.card,
        client,
      });
    const arrivedIds = jobOutbox.files.filter((file) => isConfirmed(file, epoch)).map(({ id }) => id);
    cards.push(withFileKeys(withKeptRecords(state, company(), { findProduct }), new Set(arrivedIds)));
    clients.set(client.id, state.client);
  }

  const differs = (record: JobCard | Client, stored: JobCard | Client | undefined): boolean =>
    stored !== record && recordChecksum(stored ?? record) !== recordChecksum(record);
  return [
    ...cards.filter((card) => differs(card, cache.jobs.get(card.id)?.card)),
    ...[...clients.values()].filter((client) => differs(client, cache.clients.get(client.id))),
  ];
}
