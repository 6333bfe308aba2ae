import { randomUUID } from 'node:crypto';
import {
  HOUR,
  toTimestamp,
  type Answers,
  type Change,
  type FormTemplate,
  type OutboxOp,
  type Product,
  type PushReply,
  type UploadReply,
} from '@jobcard/domain';
import type { Api } from './api';
import { imageForm, samplePhoto, sampleSignature } from './images';

export interface Work {
  /** 2 by default, ending at `endedAt`. */
  hours?: number;
  /** Now by default. */
  endedAt?: number;
  lines?: { product: Product; storeId: string; quantity: number }[];
  forms?: { template: FormTemplate; answers: Answers }[];
  notes?: string;
  /** One photo for each. */
  captions?: string[];
  /** False leaves the job in progress and unsigned. */
  complete?: boolean;
}

/** What a phone would have waiting after doing a job. */
export interface Captured {
  jobId: string;
  ops: OutboxOp[];
  files: { id: string; image: Buffer }[];
}

const withId = (change: Change): OutboxOp => ({ ...change, id: randomUUID() });
const idsOf = (changes: Change[], entity: Change['entity']): string[] =>
  changes.filter((change) => change.entity === entity).map((change) => change.entityId);

export async function captureWork(jobId: string, work: Work = {}): Promise<Captured> {
  const { hours = 2, endedAt = Date.now(), lines = [], forms = [], captions = [], complete = true } = work;
  const [start, end] = [toTimestamp(endedAt - hours * HOUR), toTimestamp(endedAt)];
  const job = { entity: 'job', entityId: jobId, op: 'upsert' } as const;
  const row = () => ({ entityId: randomUUID(), op: 'upsert' }) as const;
  const templateVersions = Object.fromEntries(forms.map(({ template }) => [template.id, template.version]));

  const changes: Change[] = [
    { ...job, payload: { updatedAt: start, status: 'in_progress', startedAt: start, templateVersions } },
    { ...row(), entity: 'timeEntry', payload: { jobId, start, end, billable: true } },
  ];
  for (const { product, storeId, quantity } of lines) {
    const payload = {
      jobId,
      productId: product.id,
      storeId,
      quantity,
      unitPriceCents: product.unitPriceCents,
    };
    changes.push({ ...row(), entity: 'jobProduct', payload });
  }
  for (const { template, answers } of forms) {
    const payload = {
      jobId,
      templateId: template.id,
      templateVersion: template.version,
      updatedAt: end,
      answers,
    };
    changes.push({ ...row(), entity: 'formResponse', payload });
  }
  for (const caption of captions) {
    changes.push({ ...row(), entity: 'photo', payload: { jobId, takenAt: end, updatedAt: end, caption } });
  }
  if (work.notes !== undefined) changes.push({ ...job, payload: { updatedAt: end, notes: work.notes } });
  if (complete) {
    const signedFor = {
      timeEntryIds: idsOf(changes, 'timeEntry'),
      jobProductIds: idsOf(changes, 'jobProduct'),
    };
    changes.push(
      { ...row(), entity: 'signature', payload: { jobId, signerName: 'Sample Signer', signedAt: end } },
      { ...job, payload: { updatedAt: end, status: 'completed', completedAt: end, signedFor } },
    );
  }

  const files = await Promise.all([
    ...idsOf(changes, 'signature').map(async (id) => ({ id, image: await sampleSignature() })),
    ...idsOf(changes, 'photo').map(async (id, index) => ({ id, image: await samplePhoto(index) })),
  ]);
  return { jobId, ops: changes.map(withId), files };
}

/** Pushes the ops and uploads the files. Throws unless each op is applied or held. */
export async function sendWork(api: Api, { jobId, ops, files }: Captured): Promise<void> {
  const { results } = await api.post<PushReply>('/sync/outbox', { ops });
  const refused = results.find(({ status }) => status !== 'applied' && status !== 'held');
  if (refused) throw new Error(`The server did not take an op: ${JSON.stringify(refused)}`);
  for (const { id, image } of files) {
    await api.post<UploadReply>(`/jobs/${jobId}/photos`, imageForm(image, { id }));
  }
}

/** Does a job over the wire, as its assignee's phone would. */
export async function doJob(api: Api, jobId: string, work?: Work): Promise<Captured> {
  const captured = await captureWork(jobId, work);
  await sendWork(api, captured);
  return captured;
}
