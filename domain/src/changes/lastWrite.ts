import type { JobCard } from '../card/types';
import type { Answer, Timestamp } from '../records';

export interface Stamped<T extends Answer> {
  value: T;
  at: Timestamp | null;
}

/** A value that lost to another edit, kept for the job's history. */
export interface LostValue {
  /** `Notes`, `Phone`, a form field's label. */
  field: string;
  value: string;
  /** The image of a signature that was replaced. */
  fileId?: string;
}

/** Collects what a merge did beyond the record that it returns. */
export interface MergeLog {
  /** False when nothing that a person can see has changed. */
  changed: boolean;
  lost: LostValue[];
  /** Why a row did not take the change's values: it had been removed, or its first values stand. */
  ignored?: 'voided' | 'overruled';
}

export function edited(card: JobCard, log: MergeLog, fields: Partial<JobCard>): { card: JobCard } {
  log.changed = true;
  return { card: { ...card, ...fields } };
}

/** A time in the future counts as the time of arrival. */
export const editTime = (claimed: Timestamp, { arrivedAt }: { arrivedAt?: Timestamp }): Timestamp =>
  arrivedAt !== undefined && claimed > arrivedAt ? arrivedAt : claimed;

function isLost(loser: Answer, winner: Answer): boolean {
  if (loser === null || loser === '' || loser === winner) return false;
  // Text that was only added to, as it is while someone types, has not been lost.
  return !(typeof loser === 'string' && typeof winner === 'string' && winner.includes(loser));
}

/** The later write wins, and on a tie the one that arrives now. */
export function lastWrite<T extends Answer>(
  field: string,
  standing: Stamped<T>,
  incoming: { value: T; at: Timestamp },
  log: MergeLog,
): { value: T; at: Timestamp } {
  const kept =
    standing.at !== null && standing.at > incoming.at
      ? { value: standing.value, at: standing.at }
      : undefined;
  const winner = kept ?? incoming;
  const loser = kept ? incoming : standing;
  if (winner.value !== standing.value) log.changed = true;
  if (isLost(loser.value, winner.value)) log.lost.push({ field, value: String(loser.value) });
  return winner;
}
