import { randomUUID } from 'node:crypto';
import {
  HOUR,
  toTimestamp,
  type Change,
  type ChangeOf,
  type JobDetail,
  type JobPayload,
  type OpResult,
  type OutboxOp,
  type Payloads,
  type PullReply,
  type RowEntity,
} from '@jobcard/domain';
import { ok, type Caller, type Reply } from './caller';
import { startServer, TEST_START, type TestServer, type TestUser } from './server';

/** A moment, in hours from the time at which a test's clock starts. Work is done in the hours before 0. */
export const hour = (hours: number): string => toTimestamp(TEST_START + hours * HOUR);

export const opOf = <E extends keyof Payloads>(entity: E, entityId: string, payload: Payloads[E]): OutboxOp =>
  ({ id: randomUUID(), entity, entityId, op: 'upsert', payload }) as OutboxOp;

/** Makes the ops that a phone would, for one job. */
export interface JobOps {
  id: string;
  edit: (payload: Partial<JobPayload>) => OutboxOp;
  start: (payload?: Partial<JobPayload>) => OutboxOp;
  notes: (notes: string, at: number) => OutboxOp;
  time: (start: number, end: number | null, id?: string) => OutboxOp;
  line: (quantity: number, fields?: Partial<ChangeOf<'productLine'>['payload']>) => OutboxOp;
  part: (description: string, unitPriceCents: number | null, id?: string) => OutboxOp;
  photo: (caption?: string) => OutboxOp;
  signature: (signerName?: string) => OutboxOp;
  remove: (row: Change) => OutboxOp;
  /** Signed for the time entries and product lines among `rows`. */
  complete: (rows: Change[]) => OutboxOp;
  /** A start, two hours, two of the product, a signature and the completion. */
  wholeCard: (from?: number) => OutboxOp[];
}

export function opsFor(jobId: string, stock: { productId: string; storeId: string }): JobOps {
  const idsOf = (rows: Change[], entity: RowEntity): string[] =>
    rows.filter((row) => row.entity === entity).map((row) => row.entityId);
  const ops: JobOps = {
    id: jobId,
    edit: (payload) => opOf('job', jobId, { updatedAt: hour(-1), ...payload }),
    start: (payload) => ops.edit({ status: 'in_progress', startedAt: hour(-4), ...payload }),
    notes: (notes, at) => ops.edit({ notes, updatedAt: hour(at) }),
    time: (start, end, id = randomUUID()) =>
      opOf('timeEntry', id, {
        jobId,
        start: hour(start),
        end: end === null ? null : hour(end),
        billable: true,
      }),
    line: (quantity, fields) =>
      opOf('jobProduct', randomUUID(), { jobId, ...stock, quantity, unitPriceCents: 15_000, ...fields }),
    part: (description, unitPriceCents, id = randomUUID()) =>
      opOf('jobProduct', id, { jobId, description, quantity: 1, unitPriceCents }),
    photo: (caption) =>
      opOf('photo', randomUUID(), { jobId, takenAt: hour(-2), updatedAt: hour(-2), caption }),
    signature: (signerName = 'Sample Signer') =>
      opOf('signature', randomUUID(), { jobId, signerName, signedAt: hour(-1) }),
    remove: ({ entity, entityId }) =>
      ({ id: randomUUID(), entity, entityId, op: 'delete', payload: { jobId } }) as OutboxOp,
    complete: (rows) =>
      ops.edit({
        status: 'completed',
        completedAt: hour(-1),
        signedFor: { timeEntryIds: idsOf(rows, 'timeEntry'), jobProductIds: idsOf(rows, 'jobProduct') },
      }),
    wholeCard(from = -4) {
      const rows = [ops.time(from, from + 2), ops.line(2)];
      return [ops.start(), ...rows, ops.signature(), ops.complete(rows)];
    },
  };
  return ops;
}

export async function pushOps(user: Caller, ops: unknown[], fields: object = {}): Promise<OpResult[]> {
  return (await ok(user.post('/sync/outbox', { ops, ...fields }))).results;
}

export const statusesOf = (results: OpResult[]): string[] => results.map((result) => result.status);

export const pullPage = (user: Caller, since?: string): Promise<PullReply> =>
  ok(user.get(since === undefined ? '/sync' : `/sync?since=${encodeURIComponent(since)}`));

/** Bytes that start and end as a JPEG does. */
export const sampleImage = (tag = 'sample'): Buffer =>
  Buffer.concat([Buffer.from('ffd8ffda0002', 'hex'), Buffer.from(tag), Buffer.from('ffd9', 'hex')]);

export function uploadFile(user: Caller, jobId: string, id: string, bytes = sampleImage()): Promise<Reply> {
  const form = new FormData();
  form.set('id', id);
  form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return user.post(`/jobs/${jobId}/photos`, form);
}

/** A company at R450 an hour, with a technician, a client, 10 of a R150 product, and one scheduled job. */
export interface Field {
  server: TestServer;
  admin: TestUser;
  technician: TestUser;
  clientId: string;
  productId: string;
  storeId: string;
  job: JobOps;
  addJob: (fields?: object) => Promise<JobOps>;
  /** As the technician. Gives each op's status. */
  send: (...ops: unknown[]) => Promise<string[]>;
  detail: (job?: JobOps) => Promise<JobDetail>;
  stock: () => Promise<number>;
  /** Each of the jobs' movements as its reason and quantity, in sorted order. */
  movements: () => Promise<string[]>;
}

export async function startField(existing?: TestServer): Promise<Field> {
  const server = existing ?? (await startServer());
  const admin = await server.signUp();
  const technician = await server.addUser(admin);
  const [clientId, productId, storeId] = [randomUUID(), randomUUID(), randomUUID()];
  await ok(admin.patch('/company', { hourlyRateCents: 45_000 }));
  await ok(admin.post('/clients', { id: clientId, name: 'Sample Client', address: '1 Sample Street' }));
  await ok(admin.post('/stores', { id: storeId, name: 'Van' }));
  await ok(
    admin.post('/products', {
      id: productId,
      sku: 'BV',
      name: 'Ball valve',
      unit: 'each',
      unitPriceCents: 15_000,
    }),
  );
  await ok(admin.post('/stock/adjustments', { storeId, productId, delta: 10 }));

  const addJob: Field['addJob'] = async (fields) => {
    const plan = {
      clientId,
      assigneeId: technician.user.id,
      description: 'Fix the leak',
      scheduledAt: hour(-4),
    };
    const { id } = await ok(admin.post('/jobs', { ...plan, ...fields }));
    return opsFor(id, { productId, storeId });
  };
  const job = await addJob();
  return {
    server,
    admin,
    technician,
    clientId,
    productId,
    storeId,
    job,
    addJob,
    send: async (...ops) => statusesOf(await pushOps(technician, ops)),
    detail: ({ id } = job) => ok(admin.get(`/jobs/${id}`)),
    stock: async () => (await ok(admin.get(`/stock?productId=${productId}`))).items[0].quantity,
    async movements() {
      const rows = await server.db
        .selectFrom('stockMovements')
        .select(['reason', 'deltaThousandths'])
        .where('productId', '=', productId)
        .where('jobId', 'is not', null)
        .execute();
      return rows.map((row) => `${row.reason} ${row.deltaThousandths / 1000}`).sort();
    },
  };
}
