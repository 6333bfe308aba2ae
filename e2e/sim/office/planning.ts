import { HOUR, toTimestamp, type JobPatch } from '@jobcard/domain';
import type { World } from '../world';
import { changeJob, enter, pageOf } from './desk';

/** A manager's lists may be out of date. */
const RETIRED = /There is no such (client|active user)/;

/** Someone who is holding a phone. */
const someTechnician = ({ random, handsets, stage }: World): string =>
  (random.pick(handsets)?.user ?? stage.technicians[0].user).id;

const someTime = ({ random, clock }: World): string => toTimestamp(clock.now() + random.int(0, 48) * HOUR);

const someForms = (world: World): string[] => (world.random.chance(0.6) ? [world.some('templates')] : []);

export async function createJob(world: World, assigneeId = someTechnician(world)): Promise<void> {
  const jobId = world.random.uuid();
  const fields = {
    clientId: world.some('clients'),
    assigneeId,
    description: `Sample job ${world.serial()}`,
    scheduledAt: someTime(world),
    templateIds: someForms(world),
  };
  const body = { id: jobId, ...fields };
  await changeJob(
    world,
    'create a job',
    { method: 'POST', url: '/jobs', body, jobId, mayBeInvalid: RETIRED },
    () => {
      world.learnOf('jobs', jobId);
      world.record.given.add(`${assigneeId}/${jobId}`);
      world.record.officeDid({ kind: 'plan', jobId, fields });
    },
  );
}

async function replan(world: World, name: string, jobId: string, body: JobPatch): Promise<void> {
  await changeJob(
    world,
    name,
    { method: 'PATCH', url: `/jobs/${jobId}`, body, jobId, mayBeInvalid: RETIRED },
    () => {
      world.record.officeDid({ kind: 'plan', jobId, fields: body });
      if (body.assigneeId) world.record.given.add(`${body.assigneeId}/${jobId}`);
    },
  );
}

export const reschedule = (world: World, jobId: string): Promise<void> =>
  replan(world, 'reschedule', jobId, { scheduledAt: someTime(world) });

export const reassign = (world: World, jobId: string): Promise<void> =>
  replan(world, 'reassign', jobId, {
    assigneeId: world.random.chance(0.5)
      ? someTechnician(world)
      : world.random.pick(world.stage.technicians).user.id,
  });

export const changeForms = (world: World, jobId: string): Promise<void> =>
  replan(world, 'attach or detach a form', jobId, { templateIds: someForms(world) });

export const changeClient = (world: World, jobId: string): Promise<void> =>
  replan(world, "change a job's client", jobId, { clientId: world.some('clients') });

export async function cancel(world: World, jobId: string): Promise<void> {
  await changeJob(world, 'cancel', { method: 'POST', url: `/jobs/${jobId}/cancel`, jobId }, () =>
    world.record.officeDid({ kind: 'cancel', jobId }),
  );
}

export async function writeNotes(world: World, jobId: string): Promise<void> {
  const { notes: seenNotes } = await pageOf(world, jobId);
  const { notes: standing } = await world.office.must<{ notes: string }>('GET', `/jobs/${jobId}`);
  const body = { notes: `Note ${world.serial()}.`, seenNotes };
  await changeJob(world, 'write notes', { method: 'PATCH', url: `/jobs/${jobId}`, body, jobId }, () => {
    enter(world, jobId, { kind: 'edit', field: { of: 'notes', jobId }, value: body.notes });
    if (standing !== seenNotes)
      world.journal.breach('once', `A manager replaced "${standing}" unseen.`, jobId);
  });
}
