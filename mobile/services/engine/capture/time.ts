import {
  formatSpan,
  isOpen,
  MINUTE,
  normaliseTimestamp,
  overlaps,
  SECOND,
  spanProblem,
  toTimestamp,
  type Change,
  type TimeEntry,
} from '@jobcard/domain';
import type { TimeInput } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import type { Plan } from './recorder';
import { addition, wasAdded } from './rows';

interface OwnEntry extends TimeEntry {
  jobNumber: string;
}

/** The user's time on all their jobs, where it matches. A timer left running on a closed job counts for nothing. */
function ownEntries({ views, userId }: Workspace, matches: (entry: TimeEntry) => boolean): OwnEntry[] {
  const found: OwnEntry[] = [];
  for (const { card, editable } of views.listing().jobs) {
    for (const entry of card.timeEntries) {
      const counts = entry.end !== null || (editable && isOpen(card.status));
      if (counts && entry.userId === userId && matches(entry))
        found.push({ ...entry, jobNumber: card.number });
    }
  }
  return found;
}

const overlapWith = ({ start, end, jobNumber }: OwnEntry): Refusal =>
  new Refusal(
    end === null
      ? `The timer is running on ${jobNumber}. Stop it first.`
      : `This overlaps your time on ${jobNumber} (${formatSpan(start, end)}).`,
    'start',
  );

const upsert = ({ id, jobId, start, end, billable }: Omit<TimeEntry, 'userId'>): Change => ({
  entity: 'timeEntry',
  entityId: id,
  op: 'upsert',
  payload: { jobId, start, end, billable },
});

const runningOn = ({ card }: JobView, userId: string): TimeEntry[] =>
  card.timeEntries.filter((entry) => entry.userId === userId && entry.end === null);

export function manualEntry(workspace: Workspace, job: JobView, input: TimeInput): Plan | undefined {
  const { id, billable, replaces } = input;
  if (wasAdded(job.card, id)) return undefined;
  const span = { start: normaliseTimestamp(input.start), end: normaliseTimestamp(input.end) };
  const problem = spanProblem(span);
  if (problem) throw new Refusal(problem, 'end');
  const [clash] = ownEntries(workspace, (entry) => entry.id !== replaces && overlaps(entry, span));
  if (clash) throw overlapWith(clash);
  return addition(job, upsert({ id, jobId: job.id, billable, ...span }), replaces);
}

export function timerStart(workspace: Workspace, job: JobView, billable: boolean): Plan | undefined {
  if (runningOn(job, workspace.userId).length > 0) return undefined;
  const now = workspace.clock.now();
  let start = toTimestamp(now);
  const unfinished = ownEntries(workspace, ({ end }) => end === null || end > start);
  for (const entry of unfinished.sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    if (entry.end !== null && (entry.start > start || entry.end <= start)) continue;
    // An entry that ends a moment from now, as after a clock correction, is simply followed.
    if (entry.end === null || Date.parse(entry.end) > now + MINUTE) throw overlapWith(entry);
    start = entry.end;
  }
  return { changes: [upsert({ id: workspace.ports.newId(), jobId: job.id, start, end: null, billable })] };
}

/** Ends the user's timers on a job: now, never before their start, and never inside a later entry. */
export function timerStops(workspace: Workspace, job: JobView): Change[] {
  const now = workspace.clock.now();
  return runningOn(job, workspace.userId).map((timer) => {
    const later = ownEntries(workspace, (entry) => entry.end !== null && entry.start > timer.start);
    const end = later.reduce(
      (earliest, { start }) => (start < earliest ? start : earliest),
      toTimestamp(Math.max(now, Date.parse(timer.start) + SECOND)),
    );
    return upsert({ ...timer, end });
  });
}
