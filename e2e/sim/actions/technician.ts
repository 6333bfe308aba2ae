import type { OutboxItem } from '../../../mobile/types/phone';
import type { Handset } from '../handset';
import { createJob } from '../office/planning';
import type { World } from '../world';
import * as fields from './fields';
import { openCallOut, signOff, start } from './progress';
import * as rows from './rows';
import { enter, giveUp, itemCarries, save, withdrawCompletion, type Visit } from './save';
import * as time from './time';

const ACTS = { ...fields, ...rows, ...time, signOff };

const ON_A_CARD = {
  writeNotes: 3,
  editContact: 2,
  answerForm: 2,
  addTime: 1,
  toggleTimer: 2,
  addProduct: 3,
  replaceProduct: 1,
  addPhoto: 1.5,
  captionPhoto: 1,
  removeRow: 1,
  typePart: 1,
  signOff: 5,
};

const ON_A_FINISHED_CARD = { addNote: 1, addTime: 1, addProduct: 2, typePart: 1, addPhoto: 1 };

async function discard(visit: Visit, item: OutboxItem): Promise<void> {
  const { handset, job } = visit;
  const answer = await save(visit, `discard`, [], () => handset.app.capture.discard(job.id, item.id));
  if (answer === 'refused') return;
  // A photo or a signature takes its image with it.
  const rowId = item.kind === 'op' && item.op.op === 'upsert' ? item.op.entityId : undefined;
  const isItsImage = (id: string): boolean =>
    id === rowId && (answer === 'killed' || !handset.job(job.id)?.files[id]);
  giveUp(
    visit,
    (entry) => itemCarries(item, entry) || (entry.work.kind === 'file' && isItsImage(entry.work.id)),
  );
  if (item.kind === 'file') return;
  visit.world.record.discarded.push({ ...handset.author, op: item.op });
  // The client did not sign for their contact details.
  if (item.op.entity !== 'client') withdrawCompletion(visit);
  // The server may have a stalled row, so discarding one voids it.
  if (rowId && item.state === 'stalled') enter(visit, { kind: 'void', id: rowId }, 'unsure');
}

/** The outbox screen's three ways out of a failure. */
async function putRight(visit: Visit, item: OutboxItem): Promise<void> {
  const { world, handset, job } = visit;
  const way = world.random.weighted({ retry: 3, correct: 2, discard: 1 });
  const row = item.kind === 'op' && item.op.op === 'upsert' ? item.op : undefined;
  world.journal.note(`${handset.label} will ${way} "${item.summary}" (${item.state})`, [job.id]);
  if (way === 'discard') return discard(visit, item);
  if (way === 'correct' && job.editable && row?.entity === 'jobProduct')
    return rows.addProduct(visit, row.entityId);
  if (way === 'correct' && job.editable && row?.entity === 'timeEntry')
    return time.addTime(visit, row.entityId);
  await save(visit, 'retry', [], () => handset.app.capture.retry(job.id, item.id));
}

export async function addSomething(world: World, handset: Handset): Promise<void> {
  const job = handset.signedIn && world.random.pick(handset.app.view().jobs.filter(({ canAdd }) => canAdd));
  if (job) await ACTS[world.random.weighted(ON_A_FINISHED_CARD)]({ world, handset, job });
}

export async function finishAJob(world: World, handset: Handset): Promise<void> {
  const job =
    (await handset.pickUp()) && handset.app.view().jobs.find(({ group }) => group === 'in_progress');
  if (job) await signOff({ world, handset, job });
}

/** One thing that a technician does with the phone in their hand. */
export async function technicianActs(world: World, handset: Handset): Promise<void> {
  const { random } = world;
  if (!(await handset.pickUp())) return;
  const { jobs } = handset.app.view();
  const damaged = jobs.find(({ unreadable }) => unreadable === 'damaged');
  // That releases no promise: within the rules, only a save that was never answered can end up damaged.
  if (damaged) return void (await handset.ask(handset.app.capture.setAsideDamaged(damaged.id)));
  const failure = random.pick(
    jobs.flatMap(({ outbox }) => outbox.filter(({ lastError }) => lastError !== null)),
  );
  const failedJob = jobs.find(({ id }) => id === failure?.jobId);
  if (failure && failedJob && random.chance(0.3))
    return putRight({ world, handset, job: failedJob }, failure);

  if (jobs.some(({ canAdd }) => canAdd) && random.chance(0.1)) return addSomething(world, handset);

  // Mostly the first job under way, so that cards get finished and two phones meet on one.
  const open = jobs.filter(({ editable }) => editable);
  const job = random.chance(0.75)
    ? (open.find(({ card }) => card.status !== 'scheduled') ?? open[0])
    : random.pick(open);
  if (random.chance(job ? 0.03 : 0.3)) return openCallOut(world, handset);
  if (!job && !world.serverDown && random.chance(0.4)) await createJob(world, handset.user.id);
  if (!job || random.chance(0.04)) {
    world.journal.count('action', 'sync now');
    world.journal.note(`${handset.label} taps Sync now`, null);
    void handset.app.syncNow();
    return;
  }
  const visit = { world, handset, job };
  if (job.card.status === 'scheduled' && random.chance(0.85)) return start(visit);
  if (job.removed && random.chance(0.1))
    return void (await save(visit, 'leave a job', [], () => handset.app.capture.leaveJob(job.id)));
  if (job.card.timeEntries.some(({ end }) => end === null) && random.chance(0.25))
    return time.workAWhile(visit);
  await ACTS[random.weighted(ON_A_CARD)](visit);
}
