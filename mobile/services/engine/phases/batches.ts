import { LIMITS } from '@jobcard/domain';
import { sendableOps, type OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

/** In characters of JSON, which zip to about an eighth. */
export const BATCH_SIZES = {
  smallest: 8_000,
  /** A few days' work, and a few seconds of the weakest signal. */
  first: 200_000,
  /** A character is at most three bytes, so this stays under the server's limit. */
  largest: LIMITS.batchBytes / 4,
  strong: 125_000,
};

export interface Batch {
  entries: OpEntry[];
  characters: number;
  /** Other ops are ready to follow it. */
  leavesMore: boolean;
}

export function sendableIn({ outbox, cache }: Workspace, wanted: (jobId: string) => boolean): OpEntry[] {
  return [...outbox.jobs].flatMap(([jobId, jobOutbox]) =>
    wanted(jobId) ? sendableOps(jobOutbox, cache.cursor) : [],
  );
}

/** The oldest of these ops that fit. A stalled op goes last and alone, so that it holds up only its own job. */
export function nextBatch(sendable: OpEntry[], most: { ops: number; characters: number }): Batch | undefined {
  const inOrder = [...sendable].sort((a, b) => a.seq - b.seq);
  const unstalled = inOrder.filter(({ failure }) => !failure);
  const entries: OpEntry[] = [];
  let characters = 0;
  for (const entry of unstalled.length > 0 ? unstalled : inOrder.slice(0, 1)) {
    const { length } = JSON.stringify(entry.op);
    if (entries.length > 0 && (entries.length >= most.ops || characters + length > most.characters)) break;
    entries.push(entry);
    characters += length;
  }
  return entries.length > 0
    ? { entries, characters, leavesMore: entries.length < sendable.length }
    : undefined;
}
