import { LIMITS, MINUTE, type OutboxOp } from '@jobcard/domain';
import type { EditClock } from '../editClock';
import { isConfirmed, type OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

// A clock that jumps moves the edit clock's offset: at once if it goes back, and otherwise when the
// server's time is next read. So a timer notes the offset at its start, to compare with later ones.

/** How far the clock has jumped since it had this offset, if that is far enough to tell the office. */
export function jumpSince(offset: number, clock: Pick<EditClock, 'offset'>): number | undefined {
  const minutes = Math.round((offset - clock.offset) / MINUTE);
  return Math.abs(minutes) > LIMITS.clockToleranceMinutes ? minutes : undefined;
}

/** A start on an unchecked clock carries any jump itself, since another phone may stop the timer. */
export const clockAtStart = (clock: EditClock): NonNullable<OpEntry['timer']> =>
  clock.hasGapSince() ? { offset: clock.offset, unchecked: true } : { offset: clock.offset };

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

/** Once this phone has stopped a timer, the stop speaks for its start too. */
const isUnchecked = (entry: OpEntry, ops: OpEntry[]): boolean =>
  entry.timer?.unchecked === true &&
  !ops.some(({ op, timer, seq }) => timer && seq > entry.seq && op.entityId === entry.op.entityId);

/** Whether a timer's start or stop must wait for a reading of the server's time before it is sent. */
export function needsClockCheck({ outbox, cache }: Workspace): boolean {
  const { epoch, clock: mark } = cache.cursor;
  const waits = (entry: OpEntry, ops: OpEntry[]): boolean =>
    isUnchecked(entry, ops) && entry.seq > (mark?.seq ?? 0) && !isConfirmed(entry, epoch);
  return [...outbox.jobs.values()].some(({ ops }) => ops.some((entry) => waits(entry, ops)));
}

/** Writes into waiting timers any jump that came to light only after they were saved. */
export function recordClockJumps({ outbox, cache, clock }: Workspace): Promise<void> {
  const { epoch, clock: mark } = cache.cursor;
  const checked = (entry: OpEntry, ops: OpEntry[]): OpEntry => {
    const { op, timer, seq } = entry;
    if (!timer || !isUnchecked(entry, ops) || seq > (mark?.seq ?? 0) || isConfirmed(entry, epoch))
      return entry;
    const clockJumpMinutes = jumpSince(timer.offset, clock);
    const payload = { ...op.payload, ...(clockJumpMinutes && { clockJumpMinutes }) };
    return { ...entry, op: { ...op, payload } as OutboxOp, timer: { offset: timer.offset } };
  };
  return outbox.mutex.runExclusive(() => {
    for (const [jobId, stored] of outbox.jobs) {
      const ops = stored.ops.map((entry) => checked(entry, stored.ops));
      if (ops.some((entry, at) => entry !== stored.ops[at])) outbox.amend(jobId, { ...stored, ops });
    }
  });
}
