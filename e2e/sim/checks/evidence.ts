import { isCompletion, type JobDetail, type OutboxOp } from '@jobcard/domain';
import type { OutboxItem } from '../../../mobile/types/phone';
import { itemCarries } from '../actions/save';
import { sameAuthor, type Arrival, type Author, type Entry, type RunRecord } from '../record';
import { carries, describeWork } from '../work';
import type { World } from '../world';

export interface Outbox extends Author {
  items: OutboxItem[];
}

/** How things stand at the end: what the office shows, and what each outbox screen shows. */
export interface Evidence {
  world: World;
  jobs: Map<string, JobDetail>;
  outboxes: Outbox[];
}

export const describeEntry = ({ world }: Evidence, entry: Entry): string =>
  `${describeWork(entry.work)} from ${entry.phone} on ${world.jobName(entry.jobId)}`;

/** A completion may wait, in view, behind a failure on its job, and so may what was saved after it. */
export const waitsBehindFailure = (item: OutboxItem, items: OutboxItem[]): boolean => {
  const ops = items.filter((other) => other.kind === 'op').filter(({ jobId }) => jobId === item.jobId);
  const failure = ops.findIndex(({ state }) => state === 'failed');
  const completion = ops.findIndex(
    ({ op, state }, at) => at > failure && state !== 'held' && isCompletion(op),
  );
  return failure >= 0 && completion >= 0 && ops.findIndex(({ id }) => id === item.id) >= completion;
};

export function isShownAsFailed({ outboxes }: Evidence, entry: Entry): boolean {
  const { items = [] } = outboxes.find((outbox) => sameAuthor(outbox, entry)) ?? {};
  return items.some(
    (item) => itemCarries(item, entry) && (item.state === 'failed' || waitsBehindFailure(item, items)),
  );
}

type Review = { op: OutboxOp; userId: string; state: 'held' | 'accepted' | 'dismissed' };

/** Every op that was ever held on a job, with what became of it. */
export const reviewsOn = ({ heldOps, history }: JobDetail): Review[] => [
  ...heldOps.map((op): Review => ({ op, userId: op.userId, state: 'held' })),
  ...history.flatMap(({ kind, op, userId }): Review[] =>
    op && (kind === 'accepted' || kind === 'dismissed') ? [{ op, userId, state: kind }] : [],
  ),
];

export function reviewsOf({ jobs, world }: Evidence, entry: Entry): Review[] {
  const job = jobs.get(entry.jobId);
  const sentIds = arrivalsOf(world.record, entry).map(({ op }) => op.id);
  return job ? reviewsOn(job).filter(({ op }) => sentIds.includes(op.id)) : [];
}

/** Each time that the server took this work, whole and from its author. */
export const arrivalsOf = ({ arrivals }: RunRecord, entry: Entry): Arrival[] =>
  arrivals.filter(
    (arrival) =>
      (arrival.status === 'applied' || arrival.status === 'held') &&
      sameAuthor(arrival, entry) &&
      carries(arrival.op, entry.jobId, entry.work),
  );

/**
 * Confirmed work is kept only until space runs short. So work is beyond the promise if the server
 * had it, the phone then ran out of room, and a restore took it off the server.
 */
export function wasEvictedThenUndone({ world: { record } }: Pick<Evidence, 'world'>, entry: Entry): boolean {
  const { work } = entry;
  // A card can be signed off twice, and only an op's id tells the two apart.
  const opId = work.kind === 'completion' ? work.opId : undefined;
  const arrivals =
    work.kind === 'file'
      ? record.uploads.filter(({ id }) => id === work.id)
      : arrivalsOf(record, entry).filter(({ op }) => !opId || op.id === opId);
  const ranShortAt = record.ranShortAt.get(entry.phone) ?? -Infinity;
  return arrivals.every(({ undone }) => undone) && arrivals.some(({ at }) => at <= ranShortAt);
}
