import {
  DAY,
  formsOn,
  isCompletion,
  MINUTE,
  templateFinder,
  toTimestamp,
  type FormField,
} from '@jobcard/domain';
import type { JobView } from '../../../mobile/types/phone';
import type { Answer } from '../handset';
import { sampleJpeg, samplePng } from '../ports';
import type { Edit, Work } from '../work';
import { edit, enter, giveUp, itemCarries, save, type Visit } from './save';

// What a technician does on a job card.

const SLOTS_FROM = Date.parse('2027-01-05T00:00:00.000Z') - 5 * DAY;

const runningTimers = ({ handset }: Visit, job: JobView | undefined): JobView['card']['timeEntries'] =>
  job?.card.timeEntries.filter(({ end, userId }) => end === null && userId === handset.user.id) ?? [];

const timerStops = (visit: Visit): Work[] =>
  runningTimers(visit, visit.job).map(({ id }) => ({ kind: 'stop', id }));

/** The row's image and its failed ops go with it. */
function letRowGo(visit: Visit, rowId: string | undefined, answer: Answer): void {
  if (answer === 'refused') return;
  const failed = visit.job.outbox.filter(
    (item) => item.lastError !== null && item.kind === 'op' && item.op.entityId === rowId,
  );
  giveUp(
    visit,
    (entry) =>
      (entry.work.kind === 'file' && entry.work.id === rowId) ||
      failed.some((item) => itemCarries(item, entry)),
  );
}

const voiding = (id: string | undefined): Work[] => (id === undefined ? [] : [{ kind: 'void', id }]);

async function stamp(visit: Visit, moment: 'start' | 'complete'): Promise<void> {
  const { world, handset, job } = visit;
  if (!handset.signedIn || world.random.chance(0.6)) return;
  const lat = -26 - world.serial() / 1_024;
  const answer = await save(visit, 'stamp the location', [], () =>
    handset.app.capture.stampLocation(job.id, moment, { lat, lng: 28 }),
  );
  // Nobody asks for a stamp, so it is promised only if the card then shows it.
  const shown = answer === 'done' && handset.job(job.id)?.card[`${moment}Lat`] === lat;
  if (answer !== 'refused') enter(visit, { kind: 'stamp', moment, lat }, shown ? 'shown' : 'unsure');
}

export async function start(visit: Visit): Promise<void> {
  const { handset, job } = visit;
  const answer = await edit(visit, 'start a job', [{ kind: 'start' }], () =>
    handset.app.capture.startJob(job.id),
  );
  if (answer === 'done') await stamp(visit, 'start');
}

export async function writeNotes(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const value = `Note ${world.serial()}.`;
  const work: Edit = { kind: 'edit', field: { of: 'notes', jobId: job.id }, value, over: job.card.notes };
  await edit(visit, 'write notes', [work], () => handset.app.capture.saveNotes(job.id, value));
}

export async function editContact(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const name = world.random.pick(['contactName', 'email']) as 'contactName' | 'email';
  const value = `contact${world.serial()}@example.com`;
  const field = { of: 'contact', clientId: job.card.clientId, name } as const;
  await edit(visit, 'edit a contact', [{ kind: 'edit', field, value, over: job.client[name] }], () =>
    handset.app.capture.saveContact(job.id, { [name]: value }),
  );
}

export async function answerForm(visit: Visit, onlyMissing = false): Promise<void> {
  const { world, handset, job } = visit;
  const [form] = formsOn(job.card, templateFinder(handset.app.view().catalogue.templates));
  const fields = onlyMissing ? form?.missing : form?.template.fields.filter(() => world.random.chance(0.6));
  if (!form || !fields?.length) return;
  const templateId = form.template.id;
  const valueFor = ({ type }: FormField): string | number =>
    type === 'number' ? world.serial() : `Answer ${world.serial()}.`;
  const answers = Object.fromEntries(fields.map((field) => [field.key, valueFor(field)]));
  const works = Object.entries(answers).map(([key, value]): Edit => {
    const field = { of: 'answer', jobId: job.id, templateId, key } as const;
    return { kind: 'edit', field, value, over: form.answers[key] };
  });
  await edit(visit, 'answer a form', works, () =>
    handset.app.capture.saveAnswers(job.id, templateId, answers),
  );
}

export async function addTime(visit: Visit, replaces?: string): Promise<void> {
  const { world, handset, job } = visit;
  // A slot of its own, save for a few that share one so that two phones can overlap.
  const from = SLOTS_FROM + (world.random.chance(0.1) ? 0 : world.serial()) * 10 * MINUTE;
  const values = {
    start: toTimestamp(from),
    end: toTimestamp(from + 9 * MINUTE),
    billable: world.random.chance(0.8),
  };
  const id = world.random.uuid();
  const answer = await edit(
    visit,
    'add time',
    [...voiding(replaces), { kind: 'timeEntry', id, values }],
    () => handset.app.capture.addTime(job.id, { id, replaces, ...values }),
  );
  letRowGo(visit, replaces, answer);
}

export async function toggleTimer(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const stops = timerStops(visit);
  if (stops.length > 0) {
    await edit(visit, 'stop a timer', stops, () => handset.app.capture.stopTimer(job.id));
    return;
  }
  const answer = await edit(visit, 'start a timer', [], () => handset.app.capture.startTimer(job.id, true));
  if (answer === 'refused') return;
  // The app chooses a timer's id and start, so they are read from the screen.
  const [timer] = runningTimers(visit, answer === 'done' ? handset.job(job.id) : undefined);
  const isNew = timer && !world.record.entries.some(({ work }) => 'id' in work && work.id === timer.id);
  if (isNew)
    enter(
      visit,
      { kind: 'timeEntry', id: timer.id, values: { start: timer.start, billable: true } },
      'shown',
    );
  else world.record.unseenTimers.push({ ...handset.author, jobId: job.id });
}

export async function addProduct(visit: Visit, replaces?: string): Promise<void> {
  const { world, handset, job } = visit;
  const id = world.random.uuid();
  const line = {
    productId: world.random.pick(world.stage.productIds),
    storeId: world.random.pick(world.stage.storeIds),
    quantity: world.random.int(1, 9_000) / 1_000,
  };
  const values: typeof line & { unitPriceCents?: number } = { ...line };
  const answer = await edit(
    visit,
    'add a product',
    [...voiding(replaces), { kind: 'jobProduct', id, values }],
    () => handset.app.capture.addProduct(job.id, { id, replaces, ...line }),
  );
  const shown = answer === 'done' && handset.job(job.id)?.card.jobProducts.find((row) => row.id === id);
  if (shown) values.unitPriceCents = shown.unitPriceCents;
  letRowGo(visit, replaces, answer);
}

export async function addPhoto(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const id = world.random.uuid();
  const bytes = sampleJpeg(id);
  const sourceUri = handset.device.files.capture(bytes);
  const works: Work[] = [
    { kind: 'photo', id, values: {} },
    { kind: 'file', id, bytes },
  ];
  await edit(visit, 'add a photo', works, () => handset.app.capture.addPhoto(job.id, { id, sourceUri }));
  handset.device.files.cache.clear();
}

export async function captionPhoto(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const photo = world.random.pick(job.card.photos);
  if (!photo) return addPhoto(visit);
  const value = `Caption ${world.serial()}.`;
  const field = { of: 'caption', jobId: job.id, photoId: photo.id } as const;
  await edit(visit, 'caption a photo', [{ kind: 'edit', field, value, over: photo.caption }], () =>
    handset.app.capture.saveCaption(job.id, photo.id, value),
  );
}

export async function removeRow(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const row = world.random.pick([...job.card.timeEntries, ...job.card.jobProducts, ...job.card.photos]);
  if (!row) return addProduct(visit);
  const answer = await edit(visit, 'remove a row', voiding(row.id), () =>
    handset.app.capture.removeRow(job.id, row.id),
  );
  letRowGo(visit, row.id, answer);
}

export const replaceProduct = (visit: Visit): Promise<void> =>
  addProduct(visit, visit.world.random.pick(visit.job.card.jobProducts)?.id);

async function confirm(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const [id, signerName] = [world.random.uuid(), `Signer ${world.serial()}.`];
  const bytes = samplePng(id);
  const sourceUri = handset.device.files.capture(bytes);
  const completion: Work = { kind: 'completion' };
  const works: Work[] = [
    ...timerStops(visit),
    { kind: 'signature', id, signerName },
    { kind: 'file', id, bytes },
    completion,
  ];
  const answer = await edit(visit, 'sign off', works, () =>
    handset.app.capture.completeJob(job.id, { signatureId: id, signerName, sourceUri }),
  );
  handset.device.files.cache.clear();
  if (answer !== 'done') return;
  completion.opId = handset
    .job(job.id)
    ?.outbox.findLast((item) => item.kind === 'op' && isCompletion(item.op))?.id;
  await stamp(visit, 'complete');
}

/** Fills in whatever the card still lacks, often changes a line at the last moment, and has it signed. */
export async function signOff({ world, handset, job: { id } }: Visit): Promise<void> {
  const steps: ((visit: Visit) => Promise<unknown> | false)[] = [
    (visit) => visit.job.card.timeEntries.length === 0 && addTime(visit),
    (visit) => answerForm(visit, true),
    (visit) => world.random.chance(0.5) && replaceProduct(visit),
    confirm,
  ];
  for (const step of steps) {
    const job = handset.signedIn ? handset.job(id) : undefined;
    if (job?.editable) await step({ world, handset, job });
  }
}
