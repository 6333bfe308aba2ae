import { isCompletion, type OutboxOp } from '@jobcard/domain';
import type { ItemState, LocalFile, OutboxItem } from '../../../types/phone';
import {
  entriesOf,
  entryId,
  isConfirmed,
  isRefused,
  isSettled,
  type FileEntry,
  type JobOutbox,
  type OpEntry,
} from '../storage/entries';
import { lazily } from './memo';

/** What a job's outbox means for the screen. */
export interface Digest {
  /** The ops whose effect may not be in the cached card yet. */
  unsettled: OpEntry[];
  /** Those of them that edit the client. */
  contactOps: OpEntry[];
  items(): OutboxItem[];
  /** How many items there are: those that wait, and those that the office holds. */
  listed: number;
  files: Record<string, LocalFile>;
  waiting: number;
  failed: number;
  /** A completion waits behind a failed op, and an edit will withdraw it. */
  completionBlocked: boolean;
}

/** A refused completion leaves the card in progress. Any other refused change stays in view on it. */
export const showsOnCard = (entry: OpEntry): boolean => !(isRefused(entry) && isCompletion(entry.op));

function stateOf(entry: OpEntry | FileEntry, epoch: string | null): ItemState | undefined {
  if (isConfirmed(entry, epoch)) return entry.receipt?.held && 'held';
  if (!entry.failure) return 'waiting';
  return entry.failure.stalled ? 'stalled' : 'failed';
}

function itemsOf(jobId: string, outbox: JobOutbox, epoch: string | null): OutboxItem[] {
  return entriesOf(outbox)
    .sort((a, b) => a.seq - b.seq)
    .flatMap((entry): OutboxItem[] => {
      const state = stateOf(entry, epoch);
      if (!state) return [];
      const { summary, savedAt, failure } = entry;
      const item = {
        id: entryId(entry),
        jobId,
        summary,
        savedAt,
        state,
        lastError: failure?.message ?? null,
      };
      return [
        'op' in entry ? { ...item, kind: 'op', op: entry.op } : { ...item, kind: 'file', path: entry.path },
      ];
    });
}

function localFile(file: FileEntry, epoch: string | null): LocalFile {
  const unsent = file.failure ? 'failed' : 'pending';
  return { path: file.path, uploadState: isConfirmed(file, epoch) ? 'done' : unsent };
}

export function digestOf(jobId: string, outbox: JobOutbox, epoch: string | null): Digest {
  const states = entriesOf(outbox).map((entry) => stateOf(entry, epoch));
  const count = (...wanted: ItemState[]): number =>
    states.filter((state) => state && wanted.includes(state)).length;
  const failed = count('failed', 'stalled');
  const waiting = failed + count('waiting');
  const unconfirmed = outbox.ops.filter((entry) => !isConfirmed(entry, epoch));
  const has = (matches: (op: OutboxOp, failed: boolean) => boolean): boolean =>
    unconfirmed.some(({ op, failure }) => matches(op, failure !== undefined));
  const unsettled = outbox.ops.filter((entry) => !isSettled(entry, epoch));
  return {
    unsettled,
    contactOps: unsettled.filter(({ op }) => op.entity === 'client'),
    items: lazily(() => itemsOf(jobId, outbox, epoch)),
    listed: waiting + count('held'),
    files: Object.fromEntries(outbox.files.map((file) => [file.id, localFile(file, epoch)])),
    waiting,
    failed,
    completionBlocked:
      has((op) => isCompletion(op)) && has((op, hasFailed) => hasFailed && !isCompletion(op)),
  };
}
