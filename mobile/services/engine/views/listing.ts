import { merge, type Client, type FindTemplate, type JobCard, type MergeContext } from '@jobcard/domain';
import { lruMemoize, weakMapMemoize } from 'reselect';
import type { JobView } from '../../../types/phone';
import type { CachedJob } from '../storage/cache';
import type { OpEntry } from '../storage/entries';
import type { Outbox } from '../storage/outbox';
import { digestOf, type Delivery, type Digest } from './digest';
import { jobViewOf } from './jobView';

export interface Listing {
  jobs: JobView[];
  waiting: number;
  failed: number;
}

type ListingSelector = (
  outboxVersion: number,
  cachedJobs: ReadonlyMap<string, CachedJob>,
  clients: ReadonlyMap<string, Client>,
  findTemplate: FindTemplate,
  delivery: Delivery,
) => Listing;

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const inScheduledOrder = (...jobs: JobView[]): JobView[] =>
  jobs.sort(
    ({ card: a }, { card: b }) =>
      compareText(a.scheduledAt, b.scheduledAt) || compareText(a.number, b.number),
  );

/** Several jobs can share a client, and an edit made on one of them shows on all. */
function contactOpsByClient(digests: Digest[]): Map<string, OpEntry[]> {
  const byClient = new Map<string, OpEntry[]>();
  for (const entry of digests.flatMap((digest) => digest.contactOps).sort((a, b) => a.seq - b.seq))
    byClient.set(entry.op.entityId, [...(byClient.get(entry.op.entityId) ?? []), entry]);
  return byClient;
}

const withContactEdits = (
  pulled: Client,
  card: JobCard,
  context: MergeContext,
  ...edits: OpEntry[]
): Client => edits.reduce((client, { op }) => merge({ card, client }, op, context).client, pulled);

/** Each job is memoised by itself, so a save replays one card however many wait. */
export function createListingSelector(userId: string, outbox: Outbox): ListingSelector {
  const selectDigest = weakMapMemoize(digestOf);
  const selectClient = weakMapMemoize(withContactEdits);
  const selectJob = weakMapMemoize(jobViewOf);
  const selectContext = lruMemoize((findTemplate: FindTemplate) => ({ userId, findTemplate }));
  const selectOrdered = lruMemoize(inScheduledOrder);

  return lruMemoize<ListingSelector>((_outboxVersion, cachedJobs, clients, findTemplate, delivery) => {
    const ids = new Set([...cachedJobs.keys(), ...outbox.jobs.keys(), ...outbox.unreadable.keys()]);
    const digests = [...ids].map((id) => selectDigest(outbox.of(id), delivery, id, userId));
    const contactOps = contactOpsByClient(digests);
    const context = selectContext(findTemplate);
    const jobs = digests.flatMap((digest) => {
      const { opened } = digest;
      const cached = cachedJobs.get(digest.jobId) ?? opened;
      const pulled = cached && (clients.get(cached.card.clientId) ?? opened?.client);
      const edits = pulled && contactOps.get(pulled.id);
      const client = edits ? selectClient(pulled, cached.card, context, ...edits) : pulled;
      return selectJob(digest, cached, client, outbox.unreadable.get(digest.jobId) ?? null, context) ?? [];
    });
    return {
      jobs: selectOrdered(...jobs),
      waiting: digests.reduce((sum, digest) => sum + digest.waiting, 0),
      failed: digests.reduce((sum, digest) => sum + digest.failed, 0),
    };
  });
}
