import {
  isCompletion,
  isPartOfSignOff,
  PROTOCOL,
  protocolOf,
  type Decision,
  type OutboxOp,
  type Timestamp,
} from '@jobcard/domain';

/** The server's word that it has an op or a file. */
export interface Receipt {
  /** It holds only in this epoch. So one change of the cursor's epoch makes everything wait again. */
  epoch: string;
  held?: true;
  /** What a manager has since done with a held op. */
  decision?: Decision;
  /** The server's time at the end of the first pull begun after the receipt. */
  settledAt?: Timestamp;
}

export interface Failure {
  message: string;
  /** The server gave no verdict, so it is tried again without being asked. */
  stalled?: true;
}

export interface Entry {
  /** The order of saving, across jobs. */
  seq: number;
  savedAt: Timestamp;
  /** In plain words, written at capture, when the names are at hand. */
  summary: string;
  receipt?: Receipt;
  failure?: Failure;
}

export interface OpEntry extends Entry {
  op: OutboxOp;
  /** On a timer's start and stop: the clock's offset when it started, and whether the server has yet to check it. */
  timer?: { offset: number; unchecked?: true };
}

export interface FileEntry extends Entry {
  /** The photo's or signature's. */
  id: string;
  kind: 'photo' | 'signature';
  path: string;
  /** The file's size and checksum at capture. Release 0.1.0 recorded neither. */
  bytes?: number;
  checksum?: string;
  /** A small signature as a `data:` URI, in case a flat battery cuts its file short. */
  copy?: string;
}

/** One storage value, so that a save is a single atomic write. */
export interface JobOutbox {
  ops: OpEntry[];
  files: FileEntry[];
}

export const EMPTY_OUTBOX: JobOutbox = { ops: [], files: [] };

export const entriesOf = ({ ops, files }: JobOutbox): (OpEntry | FileEntry)[] => [...ops, ...files];
export const entryId = (entry: OpEntry | FileEntry): string => ('op' in entry ? entry.op.id : entry.id);

export type EntryTest = (entry: OpEntry | FileEntry) => boolean;

export const keeping = (outbox: JobOutbox, keep: EntryTest): JobOutbox => ({
  ops: outbox.ops.filter(keep),
  files: outbox.files.filter(keep),
});

export type Outcome = Pick<Entry, 'receipt' | 'failure'>;

export function withOutcomes(
  outbox: JobOutbox,
  outcomeOf: (entry: OpEntry | FileEntry) => Outcome | undefined,
): JobOutbox {
  const revise = <T extends OpEntry | FileEntry>(entry: T): T => {
    const outcome = outcomeOf(entry);
    // An earlier epoch's receipt outlasts a failure, since it marks the op as recovered when it is sent again.
    return outcome
      ? { ...entry, receipt: outcome.receipt ?? entry.receipt, failure: outcome.failure }
      : entry;
  };
  return { ops: outbox.ops.map(revise), files: outbox.files.map(revise) };
}

/** While the epoch is unknown, a receipt is taken at its word. */
export const isConfirmed = ({ receipt }: Entry, epoch: string | null): boolean =>
  receipt !== undefined && (epoch === null || receipt.epoch === epoch);

/** Confirmed, and already part of the cached card. */
export const isSettled = (entry: Entry, epoch: string | null): boolean =>
  isConfirmed(entry, epoch) && entry.receipt?.settledAt !== undefined;

export const isRefused = ({ failure }: Entry): boolean => failure !== undefined && !failure.stalled;

/** What the last pull said of the server. */
export interface KnownServer {
  epoch: string | null;
  protocol: number;
}

export const WAITS_FOR_SERVER =
  "The office's server is too old to keep all of this. It goes once that is updated.";

/** The ids of a job's first op that the server would not keep whole, and of those behind it. */
export function waitsForServer({ ops }: JobOutbox, { epoch, protocol }: KnownServer): Set<string> {
  const waiting = ops.filter((entry) => !isConfirmed(entry, epoch) && !isRefused(entry));
  const first =
    epoch === null || protocol >= PROTOCOL ? -1 : waiting.findIndex(({ op }) => protocolOf(op) > protocol);
  return new Set(first < 0 ? [] : waiting.slice(first).map(entryId));
}

/**
 * A job's ops that may go now, in order. They stop at one that waits for a newer server, at a stalled op,
 * and at a completion behind a refused one.
 */
export function sendableOps(outbox: JobOutbox, server: KnownServer): OpEntry[] {
  const tooNew = waitsForServer(outbox, server);
  const sendable: OpEntry[] = [];
  let refusedAny = false;
  for (const entry of outbox.ops) {
    if (isConfirmed(entry, server.epoch)) continue;
    if (tooNew.has(entry.op.id) || (refusedAny && isCompletion(entry.op))) break;
    if (entry.failure?.stalled) return sendable.length > 0 ? sendable : [entry];
    if (entry.failure) refusedAny = true;
    else sendable.push(entry);
  }
  return sendable;
}

/** Takes back a completion that the server has not confirmed, with its GPS stamp, and so reopens sign-off. */
export function withoutCompletion(outbox: JobOutbox, epoch: string | null): JobOutbox {
  if (outbox.ops.every((entry) => isConfirmed(entry, epoch) || !isCompletion(entry.op))) return outbox;
  return {
    ...outbox,
    ops: outbox.ops.filter((entry) => isConfirmed(entry, epoch) || !isPartOfSignOff(entry.op)),
  };
}
