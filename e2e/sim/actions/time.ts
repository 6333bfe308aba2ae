import { DAY, HOUR, MINUTE, toTimestamp, type TimeEntry, type Timestamp } from '@jobcard/domain';
import type { JobView } from '../../../mobile/types/phone';
import type { Answer } from '../handset';
import type { Stop } from '../work';
import type { World } from '../world';
import { addRow } from './rows';
import { edit, enter, type Visit } from './save';

const SLOTS_FROM = Date.parse('2025-01-01T00:00:00.000Z');

/** A span on a day of its own, save for a few that share one so that two phones can overlap. */
export function someSpan(world: World): { start: Timestamp; end: Timestamp; billable: boolean } {
  const { random } = world;
  const from = SLOTS_FROM + (random.chance(0.1) ? 0 : world.serial()) * DAY;
  const minutes = random.chance(0.08) ? random.pick([720, 721, 1_440]) : random.int(1, 200);
  return {
    start: toTimestamp(from),
    end: toTimestamp(from + minutes * MINUTE),
    billable: random.chance(0.8),
  };
}

export async function addTime(visit: Visit, replaces?: string): Promise<void> {
  const { world, handset, job } = visit;
  const [id, values] = [world.random.uuid(), someSpan(world)];
  await addRow(visit, 'add time', { kind: 'timeEntry', id, values }, replaces, () =>
    handset.app.capture.addTime(job.id, { id, replaces, ...values }),
  );
}

const ownTime = ({ handset }: Visit, job: JobView | undefined): TimeEntry[] =>
  job?.cardWithAdditions.timeEntries.filter(({ userId }) => userId === handset.user.id) ?? [];

/** Oldest first. */
const runningTimers = (visit: Visit, job: JobView | undefined): TimeEntry[] =>
  ownTime(visit, job)
    .filter(({ end }) => end === null)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

/** The app chooses a timer's id and start, so they are read from the screen. */
export function noteTimerStart(visit: Visit, answer: Answer): void {
  const { world, handset, job } = visit;
  if (answer === 'refused') return;
  const before = runningTimers(visit, job);
  const timer = runningTimers(visit, answer === 'done' ? handset.job(job.id) : undefined).find(
    ({ id }) => !before.some((old) => old.id === id) && !world.record.entryOf('timeEntry', id),
  );
  if (timer)
    enter(
      visit,
      { kind: 'timeEntry', id: timer.id, values: { start: timer.start, billable: true } },
      'shown',
    );
  else world.record.unseenTimers.push({ ...handset.author, jobId: job.id, at: world.clock.now() });
}

/** What stopping the user's timers on this job now would mean, by true time. */
export function timerStops(visit: Visit): Stop[] {
  const { clock, record } = visit.world;
  const others = visit.handset.app.view().jobs.flatMap((job) => ownTime(visit, job));
  return runningTimers(visit, visit.job).map(({ id, jobId, userId, start }) => {
    const seen = record.entryOf('timeEntry', id);
    const starts = seen
      ? [seen]
      : record.unseenTimers.filter((one) => one.jobId === jobId && one.userId === userId);
    const lengths = starts.map(({ at }) => clock.now() - at);
    // One person's entries never overlap, so a timer waits for the one before it and ends at the one after.
    const waited = others.some(({ end }) => end === start) ? 15 * MINUTE : 0;
    const least = others.some((other) => other.start > start) ? 0 : Math.min(...lengths) - waited;
    return { kind: 'stop', id, worked: { least, most: Math.max(...lengths) } };
  });
}

/** Answers "When did you stop?" for a timer that shows over 10 hours. False if there was none to ask about. */
export async function answerWhenStopped(visit: Visit): Promise<boolean> {
  const { world, handset, job } = visit;
  const [timer] = runningTimers(visit, job);
  const shownFor = timer ? handset.app.now() - Date.parse(timer.start) : 0;
  if (!timer || shownFor <= 10 * HOUR) return false;
  const worked = world.random.int(1, Math.min(shownFor, 14 * HOUR) / MINUTE - 1) * MINUTE;
  const stop: Stop = { kind: 'stop', id: timer.id, worked: { least: worked, most: worked } };
  await edit(visit, 'say when a timer stopped', [stop], () =>
    handset.app.capture.stopTimer(job.id, toTimestamp(Date.parse(timer.start) + worked)),
  );
  return true;
}

export async function toggleTimer(visit: Visit): Promise<void> {
  const { handset, job } = visit;
  const { capture } = handset.app;
  if (await answerWhenStopped(visit)) return;
  const stops = timerStops(visit);
  if (stops.length > 0) await edit(visit, 'stop a timer', stops, () => capture.stopTimer(job.id));
  else noteTimerStart(visit, await edit(visit, 'start a timer', [], () => capture.startTimer(job.id, true)));
}

/** The phone goes into a pocket while the work is done. */
export async function workAWhile({ world, handset }: Visit): Promise<void> {
  const minutes = world.random.int(5, 150);
  world.journal.count('action', 'work a while');
  world.journal.note(`${handset.label} works for ${minutes} minutes`);
  world.sleep(minutes * MINUTE);
}
