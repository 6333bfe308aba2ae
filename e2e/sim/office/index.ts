import type { World } from '../world';
import { addOrReplace } from './corrections';
import { listJobIds, openPage } from './desk';
import { invoice } from './invoicing';
import * as planning from './planning';
import * as records from './records';
import { liftRecovered, review } from './review';

const onAListedJob =
  (filter: string, act: (world: World, jobId: string) => Promise<unknown>) =>
  async (world: World): Promise<void> => {
    const jobId = world.random.pick(await listJobIds(world, filter));
    if (jobId) await act(world, jobId);
  };

const ACTS = {
  ...planning,
  ...records,
  createJob: (world) => planning.createJob(world),
  addOrReplace,
  correct: onAListedJob('status=completed', addOrReplace),
  lookAtJob: onAListedJob('needsReview=true', openPage),
  review,
  liftRecovered,
  invoice,
} satisfies Record<string, (world: World, jobId: string) => Promise<unknown>>;

export const MANAGER_WEIGHTS: Record<keyof typeof ACTS, number> = {
  createJob: 1,
  reschedule: 1,
  reassign: 2,
  changeForms: 0.5,
  changeClient: 1.5,
  cancel: 1,
  writeNotes: 1.5,
  addRecord: 2,
  editContact: 1,
  renameClient: 0.7,
  deleteClient: 0.3,
  changeProduct: 0.7,
  renameProduct: 1,
  changeRate: 0.3,
  reviseForm: 0.7,
  adjustStock: 0.7,
  signOutPhone: 0.5,
  addOrReplace: 2,
  correct: 2,
  lookAtJob: 1,
  review: 4,
  liftRecovered: 1,
  invoice: 2.5,
};

/** One thing that a manager does, most often to a job that some phone has open. */
export async function managerActs(world: World, act: keyof typeof ACTS): Promise<void> {
  const { random, listed } = world;
  if (world.serverDown) return;
  const inHand = world.handsets
    .flatMap(({ app }) => app.view().jobs)
    .filter(({ id, editable, outbox }) => (editable || outbox.length > 0) && listed.jobs.includes(id));
  const underWay = inHand.filter(({ card }) => card.status !== 'scheduled');
  await ACTS[act](world, random.pick(random.chance(0.7) ? underWay : inHand)?.id ?? world.some('jobs'));
}
