import { type Client, type HistoryEntry, type Page, type JobDetail, type OutboxOp } from '@jobcard/domain';
import type { OutboxItem } from '../../../mobile/types/phone';
import { itemCarries } from '../actions/save';
import { listJobIds, openPage } from '../office/desk';
import { sameAuthor, type Arrival, type Author, type Entry, type RunRecord } from '../record';
import { carries, completes, describeWork, type Field } from '../work';
import type { World } from '../world';

export interface Outbox extends Author {
  items: OutboxItem[];
}

/** How things stand at the end: what the office shows, and what each outbox screen shows. */
export interface Evidence {
  world: World;
  jobs: Map<string, JobDetail>;
  /** Those whose contact details anyone edited. */
  clients: Map<string, Client>;
  outboxes: Outbox[];
}

async function withWholeHistory(world: World, jobId: string): Promise<JobDetail> {
  const job = await openPage(world, jobId);
  for (let after = job.earlierHistory; after;) {
    const page = await world.office.must<Page<HistoryEntry>>('GET', `/jobs/${jobId}/history?after=${after}`);
    job.history.unshift(...page.items);
    after = page.next;
  }
  return job;
}

/** A contact edit that arrives after its call-out's client was matched goes to the client that was picked. */
export function fieldReached(record: RunRecord, entry: Entry, field: Field): Field {
  if (field.of !== 'contact') return field;
  const arrivedAt = arrivalsOf(record, entry).find(({ undone }) => !undone)?.order ?? 0;
  const match = record.officeActs
    .filter((act) => act.kind === 'match')
    .find(
      ({ jobId, typedId, order }) => jobId === entry.jobId && typedId === field.clientId && order < arrivedAt,
    );
  return match ? { ...field, clientId: match.clientId } : field;
}

export async function gatherEvidence(world: World, outboxes: Outbox[]): Promise<Evidence> {
  const [jobs, clients] = [new Map<string, JobDetail>(), new Map<string, Client>()];
  for (const id of await listJobIds(world)) jobs.set(id, await withWholeHistory(world, id));
  for (const entry of world.record.entries) {
    const field = entry.work.kind === 'edit' && fieldReached(world.record, entry, entry.work.field);
    if (!field || field.of !== 'contact' || clients.has(field.clientId)) continue;
    const response = await world.office.send('GET', `/clients/${field.clientId}`);
    if (response.statusCode === 200) clients.set(field.clientId, response.json<Client>());
  }
  return { world, jobs, clients, outboxes };
}

export const rowsOn = (job: JobDetail): { id: string }[] => [
  ...job.timeEntries,
  ...job.jobProducts,
  ...job.photos,
];

export const describeEntry = ({ world }: Evidence, entry: Entry): string =>
  `${describeWork(entry.work)} from ${entry.phone} on ${world.jobName(entry.jobId)}`;

/** A completion may wait, in view, behind a failure on its job, and so may what was saved after it. A file waits for its op. */
export const waitsBehindFailure = (item: OutboxItem, items: OutboxItem[]): boolean => {
  const ops = items.filter((other) => other.kind === 'op').filter(({ jobId }) => jobId === item.jobId);
  if (item.kind === 'file')
    return ops.some(
      (own) => own.op.entityId === item.id && (own.state === 'failed' || waitsBehindFailure(own, items)),
    );
  const failure = ops.findIndex(({ state }) => state === 'failed');
  const completion = ops.findIndex(({ op, state }, at) => at > failure && state !== 'held' && completes(op));
  return failure >= 0 && completion >= 0 && ops.findIndex(({ id }) => id === item.id) >= completion;
};

export function isShownAsFailed({ outboxes }: Evidence, entry: Entry): boolean {
  const { items = [] } = outboxes.find((outbox) => sameAuthor(outbox, entry)) ?? {};
  return items.some(
    (item) => itemCarries(item, entry) && (item.state === 'failed' || waitsBehindFailure(item, items)),
  );
}

/** The op that would have made this job on the server was damaged on the way, or discarded. */
export const lostItsOpening = ({ arrivals, discarded }: RunRecord, of: Author & { jobId: string }): boolean =>
  [...arrivals.filter(({ damaged }) => damaged), ...discarded].some(
    (lost) => sameAuthor(lost, of) && lost.op.entity === 'callOut' && lost.op.entityId === of.jobId,
  );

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
