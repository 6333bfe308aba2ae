import { isCompletion, jobOpenedBy, referencesOf, type Client } from '@jobcard/domain';
import type { DecidedItem, ItemState, LocalFile, OutboxItem } from '../../../types/phone';
import { WAITS_FOR_WIFI } from '../files/photoPolicy';
import type { CachedJob } from '../storage/cache';
import {
  entriesOf,
  entryId,
  isConfirmed,
  isSettled,
  WAITS_FOR_SERVER,
  waitsForServer,
  type FileEntry,
  type JobOutbox,
  type OpEntry,
} from '../storage/entries';

/** What decides whether an entry has gone, or can go. */
export interface Delivery {
  epoch: string | null;
  protocol: number;
  waitsForWifi(file: FileEntry): boolean;
}

/** What a job's outbox means for the screen. */
export interface Digest {
  jobId: string;
  ops: OpEntry[];
  /** For a call-out: what stands in for the server's copy until that comes. */
  opened: (CachedJob & { client: Client }) | undefined;
  /** The ops whose effect may not be in the cached card yet. */
  unsettled: OpEntry[];
  /** Those of them that edit the client. */
  contactOps: OpEntry[];
  /** The other ops that the cached card lacks, because they await a manager. */
  inReview: OpEntry[];
  items: OutboxItem[];
  decided: DecidedItem[];
  files: Record<string, LocalFile>;
  waiting: number;
  failed: number;
  /** A completion waits behind a failed op, and an edit will withdraw it. */
  completionBlocked: boolean;
}

function stateOf(entry: OpEntry | FileEntry, epoch: string | null): ItemState | undefined {
  const { receipt, failure } = entry;
  if (isConfirmed(entry, epoch)) return receipt?.held && !receipt.decision ? 'held' : undefined;
  if (!failure) return 'waiting';
  return failure.stalled ? 'stalled' : 'failed';
}

function itemsOf(outbox: JobOutbox, delivery: Delivery, jobId: string): OutboxItem[] {
  const { epoch, waitsForWifi } = delivery;
  const tooNew = waitsForServer(outbox, delivery);
  const waitsFor = (entry: OpEntry | FileEntry): string | null => {
    if ('op' in entry) return tooNew.has(entry.op.id) ? WAITS_FOR_SERVER : null;
    return waitsForWifi(entry) ? WAITS_FOR_WIFI : null;
  };
  return entriesOf(outbox)
    .sort((a, b) => a.seq - b.seq)
    .flatMap((entry): OutboxItem[] => {
      const state = stateOf(entry, epoch);
      if (!state) return [];
      const item = {
        id: entryId(entry),
        jobId,
        summary: entry.summary,
        savedAt: entry.savedAt,
        state,
        lastError: entry.failure?.message ?? null,
        waitsFor: state === 'waiting' ? waitsFor(entry) : null,
      };
      return [
        'op' in entry ? { kind: 'op', op: entry.op, ...item } : { kind: 'file', path: entry.path, ...item },
      ];
    });
}

const decidedOf = (ops: OpEntry[], epoch: string | null): DecidedItem[] =>
  ops.flatMap((entry) => {
    const decision = isConfirmed(entry, epoch) && entry.receipt?.decision;
    return decision ? [{ id: entry.op.id, summary: entry.summary, decision }] : [];
  });

function localFile(file: FileEntry, epoch: string | null): LocalFile {
  const unsent = file.failure ? 'failed' : 'pending';
  return { path: file.path, uploadState: isConfirmed(file, epoch) ? 'done' : unsent };
}

function isCompletionBlocked(unconfirmed: OpEntry[]): boolean {
  const firstFailed = unconfirmed.findIndex(({ op, failure }) => failure && !isCompletion(op));
  return firstFailed >= 0 && unconfirmed.slice(firstFailed).some(({ op }) => isCompletion(op));
}

function openedBy(ops: OpEntry[], epoch: string | null, userId: string): Digest['opened'] {
  for (const entry of ops) {
    const job = jobOpenedBy(entry.op, userId);
    // If a pull has since brought no copy of it, the office has already taken the job away.
    if (job && !job.recovered)
      return { card: job.card, client: job.client, removed: isSettled(entry, epoch) };
  }
  return undefined;
}

export function digestOf(outbox: JobOutbox, delivery: Delivery, jobId: string, userId: string): Digest {
  const [{ ops }, { epoch }] = [outbox, delivery];
  const items = itemsOf(outbox, delivery, jobId);
  const unsettled = ops.filter((entry) => !isSettled(entry, epoch));
  return {
    jobId,
    ops,
    opened: openedBy(ops, epoch, userId),
    unsettled,
    contactOps: unsettled.filter(({ op }) => referencesOf(op).clientId),
    inReview: ops.filter((entry) => isSettled(entry, epoch) && stateOf(entry, epoch) === 'held'),
    items,
    decided: decidedOf(ops, epoch),
    files: Object.fromEntries(outbox.files.map((file) => [file.id, localFile(file, epoch)])),
    waiting: items.filter(({ state }) => state !== 'held').length,
    failed: items.filter(({ state }) => state === 'failed' || state === 'stalled').length,
    completionBlocked: isCompletionBlocked(ops.filter((entry) => !isConfirmed(entry, epoch))),
  };
}
