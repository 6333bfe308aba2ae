import {
  HOUR,
  isOpen,
  localDate,
  toTimestamp,
  type Change,
  type JobDetail,
  type JobListItem,
  type JobPatch,
  type Page,
} from '@jobcard/domain';
import { FIRST_FIELDS } from '../company';
import { OFFICE } from '../record';
import type { Work } from '../work';
import type { World } from '../world';

type Method = 'POST' | 'PATCH' | 'PUT' | 'DELETE';

/** True if the server did it. A manager who meets an expired subscription pays, and leaves it at that. */
async function ask(
  world: World,
  name: string,
  jobId: string | null,
  method: Method,
  url: string,
  body?: object,
): Promise<boolean> {
  const { statusCode } = await world.office.send(method, url, body);
  const done = statusCode < 300;
  if (done) world.journal.count('action', `office: ${name}`);
  const what = `${name}${jobId ? ` ${world.jobName(jobId)}` : ''} ${JSON.stringify(body ?? {}).slice(0, 90)}`;
  world.journal.note(`office: ${what}: ${statusCode}`, jobId ? [jobId] : null);
  if (statusCode === 402) await ask(world, 'renew', null, 'POST', '/billing/purchase', { plan: 'yearly' });
  else if (statusCode === 400 && world.reactivateAt.size === 0)
    throw new Error(`The office's "${name}" was invalid.`);
  return done;
}

function enter(world: World, jobId: string, work: Work): void {
  const author = { phone: OFFICE, userId: world.stage.admin.user.id };
  world.record.add({ ...author, at: world.clock.now(), jobId, work, state: 'shown', clockError: 0 });
}

/** Someone who is holding a phone. */
const someTechnician = ({ random, handsets, stage }: World): string =>
  (random.pick(handsets)?.user ?? stage.technicians[0].user).id;

const someTime = ({ random, clock }: World): string => toTimestamp(clock.now() + random.int(0, 48) * HOUR);

export async function createJob(world: World, assigneeId = someTechnician(world)): Promise<void> {
  const { random, stage, record } = world;
  const jobId = random.uuid();
  const fields = {
    clientId: random.pick(stage.clientIds),
    assigneeId,
    description: `Sample job ${world.serial()}`,
    scheduledAt: someTime(world),
    templateIds: random.chance(0.6) ? [stage.templateId] : [],
  };
  const { statusCode } = await world.office.send('POST', '/jobs', { id: jobId, ...fields });
  world.journal.note(`office: create ${world.jobName(jobId)}: ${statusCode}`, [jobId]);
  if (statusCode === 402) await ask(world, 'renew', null, 'POST', '/billing/purchase', { plan: 'yearly' });
  if (statusCode >= 300) return;
  world.journal.count('action', 'office: create a job');
  world.jobIds = [...world.jobIds, jobId];
  record.given.add(`${assigneeId}/${jobId}`);
  record.officeDid({ kind: 'plan', jobId, fields });
}

async function replan(world: World, name: string, jobId: string, fields: JobPatch): Promise<void> {
  if (!(await ask(world, name, jobId, 'PATCH', `/jobs/${jobId}`, fields))) return;
  world.record.officeDid({ kind: 'plan', jobId, fields });
  if (!fields.assigneeId) return;
  world.record.officeDid({ kind: 'reassign', jobId });
  world.record.given.add(`${fields.assigneeId}/${jobId}`);
}

async function review(world: World): Promise<void> {
  const { items } = await world.office.must<Page<JobListItem>>('GET', '/jobs?needsReview=true');
  const jobId = world.random.pick(items)?.id;
  const decision = world.random.weighted({ accept: 3, dismiss: 1 });
  if (jobId && (await ask(world, decision, jobId, 'POST', `/jobs/${jobId}/review`, { decision })))
    world.record.officeDid({ kind: decision, jobId });
}

async function correct(world: World): Promise<void> {
  const { random, stage, office } = world;
  const jobId = random.pick(
    (await office.must<Page<JobListItem>>('GET', '/jobs?status=completed')).items,
  )?.id;
  if (!jobId) return;
  const old = random.pick((await office.must<JobDetail>('GET', `/jobs/${jobId}`)).jobProducts);
  const id = random.uuid();
  const values = {
    productId: random.pick(stage.productIds),
    storeId: random.pick(stage.storeIds),
    quantity: random.int(1, 5),
    unitPriceCents: 500,
  };
  const changes: Change[] = [
    { entity: 'jobProduct', entityId: id, op: 'upsert', payload: { jobId, ...values } },
  ];
  if (old) changes.unshift({ entity: 'jobProduct', entityId: old.id, op: 'delete', payload: { jobId } });
  if (!(await ask(world, 'correct a card', jobId, 'POST', `/jobs/${jobId}/corrections`, { changes }))) return;
  if (old) enter(world, jobId, { kind: 'void', id: old.id });
  enter(world, jobId, { kind: 'jobProduct', id, values });
}

const ACTS = {
  createJob: (world) => createJob(world),
  review,
  correct,
  reschedule: (world, jobId) => replan(world, 'reschedule', jobId, { scheduledAt: someTime(world) }),
  reassign: (world, jobId) =>
    replan(world, 'reassign', jobId, { assigneeId: world.random.pick(world.stage.technicians).user.id }),
  changeForms: (world, jobId) =>
    replan(world, 'attach or detach a form', jobId, {
      templateIds: world.random.chance(0.5) ? [world.stage.templateId] : [],
    }),
  async cancel(world, jobId) {
    if (await ask(world, 'cancel', jobId, 'POST', `/jobs/${jobId}/cancel`))
      world.record.officeDid({ kind: 'cancel', jobId });
  },
  async writeNotes(world, jobId) {
    const value = `Note ${world.serial()}.`;
    if (await ask(world, 'write notes', jobId, 'PATCH', `/jobs/${jobId}`, { notes: value }))
      enter(world, jobId, { kind: 'edit', field: { of: 'notes', jobId }, value });
  },
  async editContact(world, jobId) {
    const clientId = world.random.pick(world.stage.clientIds);
    const name = world.random.chance(0.5) ? 'contactName' : 'email';
    const value = `contact${world.serial()}@example.com`;
    if (await ask(world, 'edit a contact', null, 'PATCH', `/clients/${clientId}`, { [name]: value }))
      enter(world, jobId, { kind: 'edit', field: { of: 'contact', clientId, name }, value });
  },
  async deleteClient(world) {
    await ask(world, 'delete a client', null, 'DELETE', `/clients/${world.stage.clientIds.at(-1)}`);
  },
  async changeProduct(world) {
    const { random, stage } = world;
    const change = random.chance(0.7)
      ? { unitPriceCents: random.int(100, 9_000) }
      : { active: random.chance(0.5) };
    await ask(world, 'change a product', null, 'PATCH', `/products/${random.pick(stage.productIds)}`, change);
  },
  async changeRate(world) {
    await ask(world, 'change the rate', null, 'PATCH', '/company', {
      hourlyRateCents: world.random.int(1, 900) * 100,
    });
  },
  async reviseForm(world) {
    const extra = { key: `extra${world.serial()}`, label: 'Extra check', type: 'text', required: true };
    const template = { name: 'Geyser check', fields: [...FIRST_FIELDS, extra] };
    await ask(world, 'revise a form', null, 'PUT', `/templates/${world.stage.templateId}`, template);
  },
  async adjustStock(world) {
    const { random, stage } = world;
    const place = { storeId: random.pick(stage.storeIds), productId: random.pick(stage.productIds) };
    const thousandths = random.int(1, 20_000) * random.pick([1, -1]);
    if (
      await ask(world, 'adjust stock', null, 'POST', '/stock/adjustments', {
        ...place,
        delta: thousandths / 1_000,
      })
    )
      world.record.officeDid({ kind: 'adjustment', ...place, thousandths });
  },
  async invoice(world) {
    const range = { from: '2027-01-01', to: localDate(toTimestamp(world.clock.now())) };
    await ask(world, 'invoice', null, 'POST', '/exports', {
      ...range,
      format: 'generic',
      markInvoiced: true,
    });
  },
} satisfies Record<string, (world: World, jobId: string) => Promise<void>>;

export const MANAGER_WEIGHTS: Record<keyof typeof ACTS, number> = {
  createJob: 1,
  review: 4,
  correct: 1,
  reschedule: 2,
  reassign: 2,
  changeForms: 0.5,
  cancel: 1,
  writeNotes: 2,
  editContact: 1.5,
  deleteClient: 0.3,
  changeProduct: 1,
  changeRate: 0.3,
  reviseForm: 0.7,
  adjustStock: 1,
  invoice: 0.5,
};

/** One thing that a manager does, most often to a job that some phone has open. */
export async function managerActs(world: World, act: keyof typeof ACTS): Promise<void> {
  if (world.serverDown) return;
  const inHand = world.handsets
    .flatMap(({ app }) => app.view().jobs)
    .filter(
      ({ id, card, outbox }) => (isOpen(card.status) || outbox.length > 0) && world.jobIds.includes(id),
    );
  const underWay = inHand.filter(({ card }) => card.status !== 'scheduled');
  const jobId =
    world.random.pick(world.random.chance(0.7) ? underWay : inHand)?.id ?? world.random.pick(world.jobIds);
  await (jobId ? ACTS[act](world, jobId) : createJob(world));
}
