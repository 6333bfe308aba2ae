import { isDeepStrictEqual } from 'node:util';
import { DAY, PROTOCOL, type JobDetail } from '@jobcard/domain';
import { pruneServer } from '../actions/operator';
import { Caller } from '../caller';
import type { World } from '../world';
import { checkFiles } from './drains';
import { gatherEvidence, type Outbox } from './evidence';
import { checkStock } from './stock';

/** Longer than anything that the server prunes is kept. */
const A_LONG_TIME = 400 * DAY;

/** Check 8: once all that can be pruned has gone, every op that the server took comes again, and changes nothing. */
export async function checkRepeatsAfterPruning(world: World, outboxes: Outbox[]): Promise<void> {
  const { clock, journal, record, stage } = world;
  const before = await gatherEvidence(world, outboxes);
  clock.skip(A_LONG_TIME);
  await pruneServer(world);

  const taken = record.arrivals.filter(
    ({ status, undone }) => !undone && (status === 'applied' || status === 'held'),
  );
  for (const { user } of stage.technicians) {
    const ops = new Map(taken.filter(({ userId }) => userId === user.id).map(({ op }) => [op.id, op]));
    const push = { protocol: PROTOCOL, ops: [...ops.values()] };
    if (ops.size > 0) await new Caller(stage.server, user.email).must('POST', '/sync/outbox', push);
  }

  const after = await gatherEvidence(world, outboxes);
  for (const [jobId, job] of after.jobs) {
    const parts = Object.keys(job) as (keyof JobDetail)[];
    const changed = parts.filter((part) => !isDeepStrictEqual(job[part], before.jobs.get(jobId)?.[part]));
    for (const { summary, at } of [...job.history, ...job.heldOps])
      if (Date.parse(at) >= clock.now()) journal.note(`  the job gains: ${summary}`, [jobId]);
    if (changed.length === 0)
      journal.count(
        'outcome',
        `repeats after pruning leave ${job.status === 'invoiced' ? 'an invoiced' : 'another'} job as it was`,
      );
    else
      journal.breach(
        'restores',
        `After pruning, a repeated op changed ${changed} of ${world.jobName(jobId)}.`,
        jobId,
      );
  }
  await checkFiles(after);
  await checkStock(after);
}
