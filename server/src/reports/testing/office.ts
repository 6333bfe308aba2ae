import { randomUUID } from 'node:crypto';
import {
  MINUTE,
  toTimestamp,
  type Change,
  type ClientInput,
  type JobDetail,
  type OpResult,
  type ProductInput,
} from '@jobcard/domain';
import { ok } from '../../testing/caller';
import type { TestServer, TestUser } from '../../testing/server';

export interface Work {
  completedAt?: string;
  /** Billable, unless it is 0, which records a minute that is not. */
  minutes?: number;
  lines?: { quantity: number; unitPriceCents: number; productId?: string }[];
  clientId?: string;
}

/** A company at R450 an hour, with a technician, a client and a product. */
export interface Office {
  admin: TestUser;
  technician: TestUser;
  clientId: string;
  addClient: (fields?: Partial<ClientInput>) => Promise<string>;
  addProduct: (fields?: Partial<ProductInput>) => Promise<string>;
  /** A product line, for a push or a correction. */
  line: (jobId: string, fields?: Partial<NonNullable<Work['lines']>[number]>) => Change;
  push: (changes: Change[]) => Promise<OpResult['status'][]>;
  /** Creates a job, and completes it as a phone would: by default 2 h and 2 × R150. */
  complete: (work?: Work) => Promise<JobDetail>;
}

function workDone(
  jobId: string,
  lines: Change[],
  { completedAt: end, minutes }: Required<Pick<Work, 'completedAt' | 'minutes'>>,
): Change[] {
  const start = toTimestamp(Date.parse(end) - (minutes || 1) * MINUTE);
  const entryId = randomUUID();
  const signedFor = { timeEntryIds: [entryId], jobProductIds: lines.map((line) => line.entityId) };
  const job = { entity: 'job', entityId: jobId, op: 'upsert' } as const;
  return [
    { ...job, payload: { updatedAt: start, status: 'in_progress', startedAt: start } },
    {
      entity: 'timeEntry',
      entityId: entryId,
      op: 'upsert',
      payload: { jobId, start, end, billable: minutes > 0 },
    },
    ...lines,
    {
      entity: 'signature',
      entityId: randomUUID(),
      op: 'upsert',
      payload: { jobId, signerName: 'Sample Signer', signedAt: end },
    },
    { ...job, payload: { updatedAt: end, status: 'completed', completedAt: end, signedFor } },
  ];
}

export async function openOffice(server: TestServer): Promise<Office> {
  const admin = await server.signUp();
  const technician = await server.addUser(admin);
  await ok(admin.patch('/company', { hourlyRateCents: 45_000 }));
  const create = async (path: string, fields: object): Promise<string> =>
    (await ok(admin.post(path, fields))).id;
  const addClient: Office['addClient'] = (fields) =>
    create('/clients', { name: 'Sample Client', address: '1 Sample Street', ...fields });
  const addProduct: Office['addProduct'] = (fields) =>
    create('/products', {
      sku: randomUUID().slice(0, 6),
      name: 'Ball valve',
      unit: 'each',
      unitPriceCents: 15_000,
      ...fields,
    });
  const storeId = await create('/stores', { name: 'Sample van' });
  const clientId = await addClient({ accountCode: 'SAM001' });
  const productId = await addProduct();

  const line: Office['line'] = (jobId, fields) => ({
    entity: 'jobProduct',
    entityId: randomUUID(),
    op: 'upsert',
    payload: { jobId, storeId, productId, quantity: 2, unitPriceCents: 15_000, ...fields },
  });
  const pushAs = async (user: TestUser, changes: Change[]): Promise<OpResult['status'][]> => {
    const ops = changes.map((change) => ({ ...change, id: randomUUID() }));
    const { results } = await ok(user.post('/sync/outbox', { ops }));
    return results.map((result: OpResult) => result.status);
  };
  // One person's time may not overlap, so each job without a time of its own ends before the last began.
  let free = server.clock.now;

  async function complete(work: Work = {}): Promise<JobDetail> {
    const { minutes = 120, lines = [{}], completedAt = toTimestamp(free) } = work;
    free -= (minutes + 1) * MINUTE;
    const id = await create('/jobs', {
      clientId: work.clientId ?? clientId,
      assigneeId: technician.user.id,
      description: 'Replace the geyser valve',
      scheduledAt: completedAt,
    });
    await pushAs(
      technician,
      workDone(
        id,
        lines.map((fields) => line(id, fields)),
        { completedAt, minutes },
      ),
    );
    const job: JobDetail = await ok(admin.get(`/jobs/${id}`));
    if (job.status !== 'completed' || job.needsReview)
      throw new Error(`${job.number} was not completed cleanly.`);
    return job;
  }

  return {
    admin,
    technician,
    clientId,
    addClient,
    addProduct,
    line,
    complete,
    push: (changes) => pushAs(technician, changes),
  };
}
