import {
  endsInFuture,
  formatMoment,
  formatSpan,
  LIMITS,
  MINUTE,
  overlaps,
  overlapsAmong,
  spanProblem,
  toTimestamp,
  type Change,
  type TimeEntry,
  type Timestamp,
} from '@jobcard/domain';
import type { TimeInput } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { clockAtStart, clockDuring, jumpSince } from './clockCheck';
import type { Plan, PlannedChange } from './recorder';
import { addition, wasAdded } from './rows';
import {
  floorToMinute,
  needsStopTime,
  ownSpans,
  runningTimers,
  stoppedTimers,
  type OwnSpan,
  type Timesheet,
} from './timers';

export const timesheetOf = ({ views, userId }: Workspace): Timesheet => ({
  jobs: views.listing().jobs,
  userId,
});

const overlapWith = ({ start, end, jobNumber }: OwnSpan, field: string): Refusal =>
  new Refusal(
    end === null
      ? `The timer is running on ${jobNumber}. Stop it first.`
      : `This overlaps your time on ${jobNumber} (${formatSpan(start, end)}).`,
    field,
  );

const upsert = (
  { id, jobId, start, end, billable }: Omit<TimeEntry, 'userId'>,
  clockJumpMinutes?: number,
): Change => ({
  entity: 'timeEntry',
  entityId: id,
  op: 'upsert',
  payload: { jobId, start, end, billable, ...(clockJumpMinutes && { clockJumpMinutes }) },
});

/** Cut to its minute. A time that a correction leaves as it was keeps its seconds. */
function typedTime(typed: Timestamp, was?: Timestamp | null): Timestamp {
  const time = Date.parse(typed);
  return was && Date.parse(was) === time ? was : toTimestamp(floorToMinute(time));
}

/** Checks a span that was typed, and that it overlaps none of the entries that `count`. */
function checkSpan(
  workspace: Workspace,
  span: { start: Timestamp; end: Timestamp },
  counts: (other: TimeEntry) => boolean,
  overlapField: 'start' | 'end',
): void {
  const problem = spanProblem(span);
  if (problem) throw new Refusal(problem, 'end');
  const now = workspace.clock.now();
  if (endsInFuture(span, now)) {
    const rule = `The end cannot be more than ${LIMITS.clockToleranceMinutes} minutes in the future.`;
    throw new Refusal(`${rule} By this phone it is now ${formatMoment(toTimestamp(now))}.`, 'end');
  }
  const typed = { ...span, jobNumber: '' };
  const clash = overlapsAmong<OwnSpan>([typed, ...ownSpans(timesheetOf(workspace), counts)]).get(typed);
  if (clash) throw overlapWith(clash, overlapField);
}

export function manualEntry(workspace: Workspace, job: JobView, input: TimeInput): Plan | undefined {
  const { id, billable, replaces } = input;
  if (wasAdded(job, id)) return undefined;
  const replaced = job.cardWithAdditions.timeEntries.find((entry) => entry.id === replaces);
  const span = { start: typedTime(input.start, replaced?.start), end: typedTime(input.end, replaced?.end) };
  checkSpan(workspace, span, (other) => other.id !== replaces, 'start');
  return addition(job, upsert({ id, jobId: job.id, billable, ...span }), replaces);
}

export function timerStart(workspace: Workspace, job: JobView, billable: boolean): Plan | undefined {
  if (runningTimers(job, workspace.userId).length > 0) return undefined;
  const now = floorToMinute(workspace.clock.now());
  let start = toTimestamp(now);
  const unfinished = ownSpans(timesheetOf(workspace), ({ end }) => end === null || end > start);
  for (const entry of unfinished.sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    const firstMinute = { start, end: toTimestamp(Date.parse(start) + MINUTE) };
    if (entry.end !== null && !overlaps(entry, firstMinute)) continue;
    // An entry that ends a few minutes from now is simply followed.
    if (entry.end === null || Date.parse(entry.end) >= now + LIMITS.clockToleranceMinutes * MINUTE)
      throw overlapWith(entry, 'start');
    start = toTimestamp(Math.ceil(Date.parse(entry.end) / MINUTE) * MINUTE);
  }
  const started = upsert({ id: workspace.newRowId(), jobId: job.id, start, end: null, billable });
  return { changes: [{ ...started, timer: clockAtStart(workspace.clock) }] };
}

function stopOf(workspace: Workspace, stopped: TimeEntry, offset = workspace.clock.offset): PlannedChange {
  const timer = clockDuring(workspace, stopped.jobId, stopped.id);
  return { ...upsert(stopped, jumpSince(timer.offset, { offset }) ?? stopped.clockJumpMinutes), timer };
}

/** Ends the user's timers on a job as the screens show them at `now`. */
export function timerStops(workspace: Workspace, job: JobView, now: number): PlannedChange[] {
  if (runningTimers(job, workspace.userId).some((timer) => needsStopTime(timer, now)))
    throw new Refusal('The timer has been running for a long time. When did you stop?', 'end');
  return stoppedTimers(timesheetOf(workspace), job, now).map((stopped) =>
    stopOf(workspace, stopped, workspace.clock.offsetAt(now)),
  );
}

/** With `typedEnd`, it ends the user's oldest timer on the job at that time. */
export function timerStop(workspace: Workspace, job: JobView, typedEnd?: Timestamp): Plan | undefined {
  const [timer] = runningTimers(job, workspace.userId);
  if (!timer) return undefined;
  if (typedEnd === undefined) return { changes: timerStops(workspace, job, workspace.clock.now()) };
  const stopped = { ...timer, end: typedTime(typedEnd) };
  checkSpan(workspace, stopped, (other) => other.end !== null, 'end');
  return { changes: [stopOf(workspace, stopped)] };
}
