import { LIMITS, MINUTE, type OutboxOp } from '@jobcard/domain';
import type { EditClock } from '../editClock';
import { isConfirmed, type OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

// A clock that jumps moves the edit clock's offset: at once if it goes back, and otherwise when the
// server's time is next read. So a timer notes the offset at its start, to compare with later ones.

/** How far the clock has jumped since it had this offset, if that is far enough to tell the office. */
export function jumpSince(offset: number, clock: EditClock): number | undefined {
  const minutes = Math.round((offset - clock.offset) / MINUTE);
  return Math.abs(minutes) > LIMITS.clockToleranceMinutes ? minutes : undefined;
}

/** What a timer's stop has to know of the clock. One started on another phone has no start here. */
export function clockDuring(
  { outbox, clock }: Workspace,
  jobId: string,
  timerId: string,
): NonNullable<OpEntry['timer']> {
  const started = outbox.of(jobId).ops.find(({ op, timer }) => timer && op.entityId === timerId);
  const offset = started?.timer?.offset ?? clock.offset;
  return clock.hasGapSince(started?.savedAt) ? { offset, unchecked: true } : { offset };
}

/** Whether a stopped timer must wait for a reading of the server's time before it is sent. */
export function needsClockCheck({ outbox, cache }: Workspace): boolean {
  const { epoch, clock: mark } = cache.cursor;
  const waits = (entry: OpEntry): boolean =>
    entry.timer?.unchecked === true && entry.seq > (mark?.seq ?? 0) && !isConfirmed(entry, epoch);
  return [...outbox.jobs.values()].some(({ ops }) => ops.some(waits));
}

/** Writes into waiting timers any jump that came to light only after they were stopped. */
export function recordClockJumps({ outbox, cache, clock }: Workspace): Promise<void> {
  const { epoch, clock: mark } = cache.cursor;
  const checked = (entry: OpEntry): OpEntry => {
    const { op, timer, seq } = entry;
    if (!timer?.unchecked || seq > (mark?.seq ?? 0) || isConfirmed(entry, epoch)) return entry;
    const clockJumpMinutes = jumpSince(timer.offset, clock);
    const payload = { ...op.payload, ...(clockJumpMinutes && { clockJumpMinutes }) };
    return { ...entry, op: { ...op, payload } as OutboxOp, timer: { offset: timer.offset } };
  };
  return outbox.mutex.runExclusive(() => {
    for (const [jobId, stored] of outbox.jobs) {
      const ops = stored.ops.map(checked);
      if (ops.some((entry, at) => entry !== stored.ops[at])) outbox.amend(jobId, { ...stored, ops });
    }
  });
}
