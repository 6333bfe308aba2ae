import type { JobView, OutboxItem } from '../../../mobile/types/phone';
import type { Answer, Handset } from '../handset';
import { sameAuthor, type Entry } from '../record';
import { carries, completes, describeWork, fieldKey, type Work } from '../work';
import type { World } from '../world';

/** A technician looking at one job. */
export interface Visit<Job = JobView> {
  world: World;
  handset: Handset;
  job: Job;
}

/** A call-out has only an id until it is saved. */
type AnyVisit = Visit<{ id: string }>;

export const itemCarries = (item: OutboxItem, { jobId, work }: Entry): boolean =>
  item.kind === 'op' ? carries(item.op, jobId, work) : work.kind === 'file' && work.id === item.id;

const ownEntries = ({ world, handset }: AnyVisit): Entry[] =>
  world.record.entries.filter((entry) => sameAuthor(entry, handset.author));

/** Releases the promise on work that the technician has knowingly let go. */
export function giveUp(visit: Visit, isLetGo: (entry: Entry) => boolean): void {
  for (const entry of ownEntries(visit))
    if (entry.jobId === visit.job.id && isLetGo(entry)) entry.state = 'given up';
}

/** Putting right a card that shows a failure withdraws its completion, and reopens sign-off. */
export function withdrawCompletion(visit: Visit, before = Infinity): void {
  const unsent = visit.job.outbox.filter(({ state }) => state !== 'held');
  if (!unsent.some(({ lastError }) => lastError !== null)) return;
  const withdrawn = unsent.filter(
    (item) => item.kind === 'op' && (completes(item.op) || 'completeLat' in item.op.payload),
  );
  // Its location goes with it, even if the server had that already.
  const isItsStamp = ({ work }: Entry): boolean =>
    withdrawn.length > 0 && work.kind === 'stamp' && work.moment === 'complete';
  giveUp(
    visit,
    (entry) =>
      entry.order < before && (isItsStamp(entry) || withdrawn.some((item) => itemCarries(item, entry))),
  );
}

/** An edit is never dated before the one that it replaces, so a wild date is passed on. */
const followsWildEdit = (visit: AnyVisit, work: Work): boolean =>
  work.kind === 'edit' &&
  ownEntries(visit).some(
    ({ work: earlier, clockError }) =>
      clockError === Infinity && earlier.kind === 'edit' && fieldKey(earlier.field) === fieldKey(work.field),
  );

export function enter(visit: AnyVisit, work: Work, state: Entry['state'], clockError = Infinity): void {
  const { world, handset, job } = visit;
  const error = followsWildEdit(visit, work) ? Infinity : clockError;
  world.record.add({
    ...handset.author,
    at: world.clock.now(),
    jobId: job.id,
    work,
    state,
    clockError: error,
  });
}

/** Makes a capture call, sometimes with a double tap, and records `works` unless it is refused. */
export async function save(
  visit: AnyVisit,
  name: string,
  works: Work[],
  call: () => Promise<void>,
): Promise<Answer> {
  const { world, handset, job } = visit;
  const [askedAt, errorBefore] = [world.clock.now(), handset.clockError];
  const doubleTap = world.random.chance(0.05);
  if (doubleTap) world.journal.count('action', 'double tap');
  const answer = await handset.ask(doubleTap ? eitherTap(call(), call()) : call());
  world.journal.count('action', name);
  world.journal.count('outcome', `save ${answer}`);
  const what = works.length > 0 ? works.map(describeWork).join(', ') : name;
  world.journal.note(`${handset.label} on ${world.jobName(job.id)}: ${what}: ${answer}`, [job.id]);
  if (answer === 'refused') return answer;
  const clockError = Math.max(errorBefore, handset.clockError) + world.clock.now() - askedAt;
  for (const work of works) enter(visit, work, answer === 'done' ? 'shown' : 'unsure', clockError);
  return answer;
}

/** A change to the card itself, or an addition to a finished one. */
export async function edit(
  visit: Visit,
  name: string,
  works: Work[],
  call: () => Promise<void>,
): Promise<Answer> {
  const earlier = visit.world.record.next();
  const answer = await save(visit, name, works, call);
  if (answer !== 'refused' && visit.job.editable) withdrawCompletion(visit, earlier);
  return answer;
}

/** Saved if either tap was. */
async function eitherTap(first: Promise<void>, second: Promise<void>): Promise<void> {
  const [one, other] = await Promise.allSettled([first, second]);
  if (one.status === 'rejected' && other.status === 'rejected') throw one.reason;
}
