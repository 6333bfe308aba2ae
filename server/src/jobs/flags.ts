import { LIMITS, type ReviewFlag } from '@jobcard/domain';
import type { JobDraft } from './unitOfWork';

/** Adds the flags that a job does not have yet. With `userId`, its history says so. */
export function raiseFlags(job: JobDraft, flags: ReviewFlag[], userId?: string): void {
  for (const wanted of flags) {
    const alike = job.flags.filter(({ kind }) => kind === wanted.kind);
    const flag =
      alike.length < LIMITS.flagsOfAKind
        ? wanted
        : { kind: wanted.kind, message: 'There are more like these.' };
    if (alike.some(({ message, rowId }) => message === flag.message && rowId === flag.rowId)) continue;
    job.flags.push(flag);
    if (userId) job.events.push({ kind: 'flagged', userId, summary: flag.message });
  }
}
