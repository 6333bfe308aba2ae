import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { startNewEpoch } from '../db/epoch';
import { ok } from '../testing/caller';
import { hour, pullPage, startField, type Field } from '../testing/field';
import { Replica } from '../testing/replica';

let field: Field;
let phone: Replica;
beforeEach(async () => {
  field = await startField();
  phone = new Replica(field.technician);
});

const NOTHING = {
  jobs: [],
  removedJobIds: [],
  clients: [],
  products: [],
  stores: [],
  stockLevels: [],
  templates: [],
};
const FIELDS = [{ key: 'a', label: 'A', type: 'text', required: false }];
const addClient = async (name: string) =>
  (await ok(field.admin.post('/clients', { name, address: 'Sample Road' }))).id;

describe('a full pull', () => {
  test("has the user's own jobs and clients, and the company's catalogue without Labour", async () => {
    await field.addJob({ assigneeId: field.admin.user.id, clientId: await addClient('Not theirs') });
    await ok(field.admin.post(`/jobs/${(await field.addJob()).id}/cancel`));
    await ok(field.admin.patch(`/products/${field.productId}`, { active: false }));
    await startField(field.server);

    const page = await pullPage(field.technician);
    expect(page).toMatchObject({
      more: false,
      serverTime: hour(0),
      company: { id: field.admin.company.id, hourlyRateCents: 45_000, subscriptionStatus: 'trial' },
      jobs: [
        {
          id: field.job.id,
          timeEntries: [],
          jobProducts: [],
          formResponses: [],
          photos: [],
          signature: null,
        },
      ],
      removedJobIds: [],
      clients: [{ id: field.clientId }],
      products: [{ id: field.productId, active: false }],
      stockLevels: [{ storeId: field.storeId, productId: field.productId, quantity: 10 }],
    });
    expect(page.stores.map((store) => store.name)).toEqual(['Main store', 'Van']);
  });

  test('puts stock inside its product when asked to', async () => {
    const page = await ok(field.technician.get('/sync?stock=inline'));
    expect(page).toMatchObject({ products: [{ onHand: { [field.storeId]: 10 } }], stockLevels: [] });
    await field.send(...field.job.wholeCard());
    const next = await ok(field.technician.get(`/sync?stock=inline&since=${page.since}`));
    expect(next).toMatchObject({ products: [], stockLevels: [{ quantity: 8 }] });
  });

  test('answers a cursor from before a restore', async () => {
    const before = await pullPage(field.technician);
    await startNewEpoch(field.server.db, randomUUID, 0);
    const after = await pullPage(field.technician, before.since);
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.jobs).toEqual(before.jobs);
    expect(after.products).toEqual(before.products);
  });

  test('is zipped for a phone that accepts it', async () => {
    const reply = await field.technician.get('/sync', undefined, { 'accept-encoding': 'gzip' });
    expect(JSON.parse(gunzipSync(reply.bytes).toString()).jobs).toHaveLength(1);
  });
});

test.each(['yesterday', '2027-01-06T06:00:00.000Z~', `x~${btoa('["a",1]')}`])(
  'a since of %s is refused',
  async (since) => {
    const reply = await field.technician.get(`/sync?since=${encodeURIComponent(since)}`);
    expect(reply).toMatchObject({ status: 400, body: { error: { fields: { since: expect.any(String) } } } });
  },
);

test("a finished pull's since is a timestamp that only rises, and any other timestamp asks for everything", async () => {
  const { since } = await pullPage(field.technician);
  await field.server.advance(HOUR + 7);
  await field.addJob();
  const later = await pullPage(field.technician, since);
  expect(Date.parse(later.since)).toBe(field.server.clock.now);
  expect(later.since > since).toBe(true);
  expect((await pullPage(field.technician, hour(1))).jobs).toHaveLength(2);
});

test('a pull records when the user last synced', async () => {
  await phone.pull();
  await field.server.advance(30 * MINUTE);
  await phone.pull();
  const { items } = await ok(field.admin.get('/users'));
  expect(items.map((user) => user.lastSyncAt)).toEqual([null, hour(0.5)]);
});

describe('a later pull', () => {
  beforeEach(async () => {
    await phone.pull();
  });

  test('with nothing new is one small reply, even when colleagues have been busy', async () => {
    await field.addJob({ assigneeId: field.admin.user.id, clientId: await addClient('Not theirs') });
    const [page] = await phone.pull();
    expect(page).toMatchObject({ ...NOTHING, more: false });
    const { bytes, headers } = await field.technician.get(`/sync?since=${page.since}`);
    expect(bytes.length + JSON.stringify(headers).length + page.since.length).toBeLessThan(1_100);
  });

  test('brings a newly assigned job with its old client and its pinned form', async () => {
    const { admin, technician } = field;
    const { id: templateId } = await ok(admin.post('/templates', { name: 'Old', fields: FIELDS }));
    const clientId = await addClient('Old client');
    const job = await field.addJob({ assigneeId: admin.user.id, clientId, templateIds: [templateId] });
    await ok(admin.post('/sync/outbox', { ops: [job.start()] }));
    await ok(admin.put(`/templates/${templateId}`, { name: 'New', fields: FIELDS }));
    await phone.pull();

    await ok(admin.patch(`/jobs/${job.id}`, { assigneeId: technician.user.id }));
    expect(await phone.pull()).toMatchObject([
      { jobs: [{ id: job.id }], clients: [{ id: clientId }], templates: [{ version: 1 }, { version: 2 }] },
    ]);
  });

  test("brings a client's change for as long as their job is the user's", async () => {
    const rename = (name: string) => ok(field.admin.patch(`/clients/${field.clientId}`, { name }));
    await rename('Renamed');
    expect(await phone.pull()).toMatchObject([{ jobs: [], clients: [{ name: 'Renamed' }] }]);

    await ok(field.admin.patch(`/jobs/${field.job.id}`, { assigneeId: field.admin.user.id }));
    await rename('No longer their business');
    expect(await phone.pull()).toMatchObject([{ ...NOTHING, removedJobIds: [field.job.id] }]);
    expect(await phone.pull()).toMatchObject([NOTHING]);
  });

  test('removes a cancelled job', async () => {
    await ok(field.admin.post(`/jobs/${field.job.id}/cancel`));
    expect(await phone.pull()).toMatchObject([{ ...NOTHING, removedJobIds: [field.job.id] }]);
  });

  test('keeps a job that was taken away and given back', async () => {
    for (const { user } of [field.admin, field.technician]) {
      await ok(field.admin.patch(`/jobs/${field.job.id}`, { assigneeId: user.id }));
    }
    expect(await phone.pull()).toMatchObject([{ jobs: [{ id: field.job.id }], removedJobIds: [] }]);
  });

  test('removes a finished job a week after its completion arrived, however long ago the work was', async () => {
    await field.server.advance(20 * DAY);
    await field.send(...field.job.wholeCard());
    await field.server.advance(7 * DAY - HOUR);
    expect(await phone.pull()).toMatchObject([{ jobs: [{ status: 'completed' }] }]);
    await field.server.advance(HOUR);
    expect(await phone.pull()).toMatchObject([{ ...NOTHING, removedJobIds: [field.job.id] }]);
    expect((await pullPage(field.technician)).jobs).toEqual([]);
  });

  test("misses nothing when the server's clock steps back", async () => {
    await field.server.advance(-DAY);
    await field.send(field.job.notes('Written yesterday', -30));
    expect(await phone.pull()).toMatchObject([{ jobs: [{ notes: 'Written yesterday' }] }]);
  });
});
