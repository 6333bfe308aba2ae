import {
  LIMITS,
  HOUR,
  isOpen,
  MINUTE,
  toTimestamp,
  type JobCard,
  type Span,
  type TimeEntry,
} from '@jobcard/domain';
import type { JobView } from '../../../types/phone';
import { wasDismissed } from '../views/jobView';

// The rules that the screens and the engine share, so that the time shown is the time stored.

/** One user's jobs. */
export interface Timesheet {
  jobs: JobView[];
  userId: string;
}

export interface OwnSpan extends Span {
  jobNumber: string;
}

/** The minute that a clock shows. */
export const floorToMinute = (time: number): number => Math.floor(time / MINUTE) * MINUTE;

/** Whether to ask "When did you stop?". */
export const needsStopTime = (timer: Span, now: number): boolean =>
  floorToMinute(now) - Date.parse(timer.start) > LIMITS.longTimerHours * HOUR;

/** Oldest first. There are several only when the user started one on each of two phones. */
export const runningTimers = ({ card }: JobView, userId: string): TimeEntry[] =>
  card.timeEntries
    .filter((entry) => entry.userId === userId && entry.end === null)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

export const runningTimer = (job: JobView, userId: string): TimeEntry | undefined =>
  runningTimers(job, userId)[0];

/** The user's time on all their jobs. A timer left running on a closed or removed job is in nothing's way. */
export function ownSpans({ jobs, userId }: Timesheet, matches: (entry: TimeEntry) => boolean): OwnSpan[] {
  const found: OwnSpan[] = [];
  for (const job of jobs) {
    const { timeEntries, status, number } = job.cardWithAdditions;
    for (const entry of timeEntries) {
      const counts = entry.end === null ? job.editable && !job.removed && isOpen(status) : !wasDismissed(job);
      if (counts && entry.userId === userId && matches(entry))
        found.push({ start: entry.start, end: entry.end, jobNumber: number });
    }
  }
  return found;
}

/** The user's timers on a job, ended at `now`: at least a minute long, and never inside a later entry. */
export function stoppedTimers(timesheet: Timesheet, job: JobView, now: number): TimeEntry[] {
  return runningTimers(job, timesheet.userId).map((timer) => {
    const later = ownSpans(timesheet, (entry) => entry.start > timer.start);
    const end = later.reduce(
      (earliest, { start }) => (start < earliest ? start : earliest),
      toTimestamp(floorToMinute(Math.max(now, Date.parse(timer.start) + MINUTE))),
    );
    return { ...timer, end };
  });
}

export function withTimersStopped(timesheet: Timesheet, job: JobView, now: number): JobCard {
  const stopped = stoppedTimers(timesheet, job, now);
  const timeEntries = job.card.timeEntries.map((entry) => stopped.find(({ id }) => id === entry.id) ?? entry);
  return { ...job.card, timeEntries };
}
