import type { OutboxItem } from '../../../mobile/types/phone';
import type { Handset } from '../handset';
import type { World } from '../world';
import * as capture from './capture';
import { createJob } from './manager';
import { enter, giveUp, itemCarries, save, withdrawCompletion, type Visit } from './save';

const ON_A_CARD = {
  writeNotes: 4,
  editContact: 2,
  answerForm: 2,
  addTime: 1,
  toggleTimer: 2,
  addProduct: 3,
  replaceProduct: 1,
  addPhoto: 1.5,
  captionPhoto: 1,
  removeRow: 1,
  signOff: 4,
};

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
  if (item.kind === 'op') withdrawCompletion(visit);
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
    return capture.addProduct(visit, row.entityId);
  if (way === 'correct' && job.editable && row?.entity === 'timeEntry')
    return capture.addTime(visit, row.entityId);
  await save(visit, 'retry', [], () => handset.app.capture.retry(job.id, item.id));
}

/** One thing that a technician does with the phone in their hand. */
export async function technicianActs(world: World, handset: Handset): Promise<void> {
  const { random } = world;
  if (!(await handset.pickUp())) return;
  const { jobs } = handset.app.view();
  const failure = random.pick(
    jobs.flatMap(({ outbox }) => outbox.filter(({ lastError }) => lastError !== null)),
  );
  const failedJob = jobs.find(({ id }) => id === failure?.jobId);
  if (failure && failedJob && random.chance(0.3))
    return putRight({ world, handset, job: failedJob }, failure);

  // Mostly the first job, so that cards get finished and two phones meet on one.
  const open = jobs.filter(({ editable }) => editable);
  const job = random.chance(0.7) ? open[0] : random.pick(open);
  if (!job && !world.serverDown && random.chance(0.4)) await createJob(world, handset.user.id);
  if (!job || random.chance(0.04)) {
    world.journal.count('action', 'sync now');
    world.journal.note(`${handset.label} taps Sync now`, null);
    void handset.app.syncNow();
    return;
  }
  const visit = { world, handset, job };
  if (job.card.status === 'scheduled' && random.chance(0.85)) return capture.start(visit);
  await capture[random.weighted(ON_A_CARD)](visit);
}
