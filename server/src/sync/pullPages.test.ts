import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@jobcard/domain';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { insertAll } from '../db/chunks';
import { productRow } from '../db/schema/catalogue';
import { writeCompany } from '../db/write';
import { moveStock } from '../stock/ledger';
import { ok } from '../testing/caller';
import { hour, opOf, startField, type Field } from '../testing/field';
import { Replica } from '../testing/replica';

let field: Field;
let phone: Replica;
beforeEach(async () => {
  field = await startField();
  phone = new Replica(field.technician);
});

const expectSameAsFullPull = async () =>
  expect(await phone.catchUp()).toEqual(await new Replica(field.technician).catchUp());

/** In one write, so that pages must end among rows with the same clock reading. */
function addStockedProducts(count: number) {
  const { server, admin, storeId } = field;
  const ids = Array.from({ length: count }, () => randomUUID()).sort();
  return writeCompany(server.app.context, admin.company.id, async (write) => {
    const product = (id: string) => ({
      id,
      sku: id,
      name: 'Part',
      unit: 'each',
      unitPriceCents: 1,
      active: true,
    });
    await insertAll(
      write.db,
      'products',
      ids.map((id) => productRow(write, product(id))),
    );
    const movement = {
      storeId,
      deltaThousandths: 1_000,
      reason: 'adjustment',
      userId: admin.user.id,
    } as const;
    await moveStock(
      write,
      ids.map((productId) => ({ ...movement, productId })),
    );
    return ids;
  });
}

test('a large catalogue follows the jobs, and what changes between its pages is not missed', async () => {
  const ids = await addStockedProducts(6_100);
  expect(await phone.pullOnePage()).toMatchObject({ more: true, jobs: [{}], clients: [{}], products: [] });
  expect((await phone.pullOnePage()).products.length).toBeGreaterThan(5_000);

  for (const productId of [ids[0], ids.at(-1)]) {
    await ok(field.admin.patch(`/products/${productId}`, { name: 'Renamed' }));
    await ok(field.admin.post('/stock/adjustments', { storeId: field.storeId, productId, delta: 4 }));
  }
  await field.send(...field.job.wholeCard());
  await field.addJob();

  expect((await phone.pullOnePage()).more).toBe(false);
  await expectSameAsFullPull();
  const { products, stockLevels } = await phone.catchUp();
  expect([products, stockLevels].map((rows) => Object.keys(rows).length)).toEqual([6_101, 6_101]);
});

test('a large change to the catalogue is paged too', async () => {
  await phone.pull();
  await addStockedProducts(6_100);
  const pages = await phone.pull();
  expect(pages).toHaveLength(2);
  expect(pages.flatMap((page) => page.stockLevels)).toHaveLength(6_100);
});

test('many large jobs are paged, and what changes between their pages is not missed', async () => {
  const jobs = [];
  for (let count = 0; count < 60; count++) jobs.push(await field.addJob());
  await field.send(...jobs.map((job) => job.notes('x'.repeat(20_000), -1)));
  const first = await phone.pullOnePage();
  expect(first.more).toBe(true);

  const sentIds = first.jobs.map((job) => job.id);
  const unsentIds = jobs.map((job) => job.id).filter((id) => !sentIds.includes(id));
  for (const [cancelled, reassigned, edited] of [sentIds, unsentIds]) {
    await ok(field.admin.post(`/jobs/${cancelled}/cancel`));
    await ok(field.admin.patch(`/jobs/${reassigned}`, { assigneeId: field.admin.user.id }));
    await ok(field.admin.patch(`/jobs/${edited}`, { description: 'Changed' }));
  }
  await phone.pull();
  await expectSameAsFullPull();
  expect(Object.keys((await phone.catchUp()).jobs)).toHaveLength(57);
});

test('a write that began earlier and commits later is not missed', async () => {
  const { server, admin } = field;
  await phone.pull();
  let commit = () => {};
  let slow: Promise<void> | undefined;
  await new Promise<void>((begun) => {
    slow = writeCompany(server.app.context, admin.company.id, async ({ db, companyId, changedAt }) => {
      await db
        .insertInto('stores')
        .values({ companyId, id: randomUUID(), name: 'Slow', changedAt })
        .execute();
      begun();
      await new Promise<void>((resolve) => (commit = resolve));
    });
  });
  server.clock.now += 1_000;
  // Without the lock, this write and the pull would both finish during the pause.
  const meanwhile = ok(admin.post('/stores', { name: 'Quick' })).then(() => phone.pull());
  await Promise.race([meanwhile, sleep(300)]);
  commit();
  await Promise.all([slow, meanwhile]);

  const names = Object.values((await phone.catchUp()).stores).map((store) => store.name);
  expect(names.sort()).toEqual(['Main store', 'Quick', 'Slow', 'Van']);
});

test('after any run of office work, field work and clock changes, later pulls add up to a full pull', async () => {
  const { server, admin, technician, storeId, productId } = field;
  const fields = [{ key: 'a', label: 'A', type: 'text', required: false }];
  const { id: templateId } = await ok(admin.post('/templates', { name: 'Form', fields }));
  const clientIds = [field.clientId];
  for (const name of ['B', 'C'])
    clientIds.push((await ok(admin.post('/clients', { name, address: name }))).id);
  const jobs = [field.job];
  const recent = (pick: number) => jobs[jobs.length - 1 - (pick % Math.min(jobs.length, 4))];
  const assignee = (pick: number) => (pick % 3 ? technician : admin).user.id;
  await ok(admin.post('/billing/purchase', { plan: 'yearly' }));

  const actions: ((pick: number) => Promise<unknown>)[] = [
    async (pick) => jobs.push(await field.addJob({ assigneeId: assignee(pick), templateIds: [templateId] })),
    (pick) => admin.patch(`/jobs/${recent(pick).id}`, { assigneeId: assignee(pick) }),
    (pick) => admin.patch(`/jobs/${recent(pick).id}`, { clientId: clientIds[pick % 3] }),
    (pick) => admin.post(`/jobs/${recent(pick).id}/cancel`),
    (pick) => admin.post(`/jobs/${recent(pick).id}/review`, { decision: 'accept' }),
    (pick) => admin.patch(`/clients/${clientIds[pick % 3]}`, { name: `Client ${pick}` }),
    (pick) => admin.put(`/templates/${templateId}`, { name: `Form ${pick}`, fields }),
    (pick) => admin.post('/stock/adjustments', { storeId, productId, delta: pick + 1 }),
    (pick) => field.send(...recent(pick).wholeCard(-4 - 2 * pick)),
    (pick) =>
      field.send(
        opOf('client', field.clientId, {
          jobId: recent(pick).id,
          updatedAt: hour(9_000),
          contactName: `${pick}`,
        }),
      ),
    (pick) => server.advance(((pick % 13) - 4) * DAY),
    expectSameAsFullPull,
    expectSameAsFullPull,
  ];
  const step = fc.noBias(fc.tuple(fc.constantFrom(...actions), fc.nat(999)));
  for (const [act, pick] of fc.sample(step, { seed: 25, numRuns: 300 })) await act(pick);
  await expectSameAsFullPull();
});
