import type { JobCard, JobProduct } from '../card/types';
import type { JobState } from './kind';
import { edited, type MergeLog } from './lastWrite';

// Rows are append-only by id: the first values stand, and a removal is for good.

export const replacing = <T>(rows: T[], old: T | undefined, row: T): T[] =>
  old ? rows.map((other) => (other === old ? row : other)) : [...rows, row];

export function isVoided(card: JobCard, rowId: string, log: MergeLog): boolean {
  const voided = card.voidedIds.includes(rowId);
  if (voided) log.ignored = 'voided';
  return voided;
}

export function noteOverruled<Row extends object>(standing: Row, sent: Partial<Row>, log: MergeLog): void {
  const differs = (field: keyof Row): boolean => sent[field] != null && sent[field] !== standing[field];
  if ((Object.keys(sent) as (keyof Row)[]).some(differs)) log.ignored = 'overruled';
}

export function addLine(card: JobCard, line: JobProduct, log: MergeLog): Partial<JobState> {
  if (isVoided(card, line.id, log)) return {};
  const standing = card.jobProducts.find(({ id }) => id === line.id);
  if (!standing) return edited(card, log, { jobProducts: [...card.jobProducts, line] });
  noteOverruled(standing, line, log);
  return {};
}
