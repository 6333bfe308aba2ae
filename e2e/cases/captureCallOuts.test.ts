import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, UNNUMBERED } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { offline } from '../sim/ports';
import { setScene } from './support/scene';

const ANSWERS = { isolated: true, leaks: false, pressure: 400, serial: 'SN-1' };

async function openCallOut({ capture }, fields = {}) {
  const client = { id: randomUUID(), name: 'Sample Neighbour', address: '3 Sample Street' };
  const callOut = { id: randomUUID(), description: 'Burst pipe', client, templateIds: [], ...fields };
  await Promise.all([capture.openCallOut(callOut), capture.openCallOut(callOut)]);
  return callOut.id;
}

describe('a call-out', () => {
  test('is opened, filled in and signed with no signal, and gets its number once', async () => {
    const { handset, api, office, drains } = await setScene();
    const template = await office.addTemplate();
    await handset.syncNow();
    handset.device.route = offline;
    const jobId = await openCallOut(handset, { templateIds: [template.id] });
    expect(handset.sync.waiting).toBe(1);
    await handset.capture.saveContact(jobId, { phone: '082 123 4567' });
    await handset.launch();
    expect(handset.job(jobId)).toMatchObject({
      group: 'scheduled',
      card: { number: UNNUMBERED },
      client: { name: 'Sample Neighbour', phone: '+27821234567' },
    });
    await handset.capture.addPart(jobId, {
      id: randomUUID(),
      description: 'Brass elbow',
      quantity: 3,
      unitPriceCents: 2_500,
    });
    await expect(handset.doJob(jobId)).rejects.toThrow('Tick "Power isolated"');
    await handset.capture.saveAnswers(jobId, template.id, ANSWERS);
    await handset.signOff(jobId);
    await drains();

    expect(handset.card(jobId).number).toBe('JC-00002');
    expect(await office.job(jobId)).toMatchObject({
      status: 'completed',
      flags: [{ kind: 'call_out' }],
      client: { phone: '+27821234567' },
      totals: { totalCents: 120_750 },
    });
    expect((await api.get('/jobs')).items).toHaveLength(2);
  });

  test('for a client that the phone knows shows their contact, and adds no client', async () => {
    const { handset, jobId, api, drains } = await setScene();
    await handset.capture.saveContact(jobId, { contactName: 'Sample Contact' });
    await drains();
    const callOut = await openCallOut(handset, { client: handset.job(jobId).client });
    expect(handset.job(callOut).client.contactName).toBe('Sample Contact');
    await drains();
    await api.post(`/jobs/${callOut}/review`, { decision: 'accept' });
    expect((await api.get('/clients')).items).toHaveLength(1);
  });

  test('names the field that is missing', async () => {
    const { handset } = await setScene();
    const client = { id: randomUUID(), name: 'Sample Neighbour', address: ' ' };
    await expect(openCallOut(handset, { client })).rejects.toMatchObject({ field: 'address' });
    await expect(openCallOut(handset, { description: '' })).rejects.toMatchObject({ field: 'description' });
  });

  test('cannot be opened once the subscription has expired, while one that was still syncs', async () => {
    const { handset, skip, drains, office } = await setScene();
    handset.device.route = offline;
    const jobId = await openCallOut(handset);
    await handset.doJob(jobId);
    await skip(31 * DAY);
    await expect(openCallOut(handset)).rejects.toThrow(/expired/);
    await drains();
    expect((await office.job(jobId)).status).toBe('completed');
  });
});

describe('a card reaches a manager by itself when a restored backup lacks its client, product, form and', () => {
  test.each([
    ['job', ({ addJob }, templateIds) => addJob({ templateIds })],
    ['call-out', ({ handset }, templateIds) => openCallOut(handset, { templateIds })],
  ])('%s, also after a second restore', async (_what, open) => {
    const scene = await setScene();
    const { handset, backend, office, drains } = scene;
    const lastNight = backend.backup();
    const template = await office.addTemplate();
    const pipe = await office.addProduct({ name: 'Copper pipe', unitPriceCents: 8_000 });
    await handset.syncNow();
    const jobId = await open(scene, [template.id]);
    await handset.syncNow();
    await handset.capture.addProduct(jobId, {
      id: randomUUID(),
      productId: pipe.id,
      storeId: office.store.id,
      quantity: 1,
    });
    await handset.capture.startJob(jobId);
    await handset.capture.saveAnswers(jobId, template.id, ANSWERS);
    await handset.addTime(jobId);
    const signatureId = await handset.signOff(jobId);
    await drains();

    for (let restores = 0; restores < 2; restores++) {
      await backend.restore(lastNight);
      await drains();
      expect(await office.job(jobId)).toMatchObject({
        status: 'completed',
        flags: expect.arrayContaining([expect.objectContaining({ kind: 'recovered' })]),
        jobProducts: [{ name: 'Copper pipe' }],
        formResponses: [{ answers: ANSWERS }],
        signature: { imageKey: signatureId },
        totals: { totalCents: 86_825 },
      });
      expect(handset.job(jobId)).toMatchObject({ badge: 'synced', removed: false });
    }
  });
});

test('a line that the office added after the backup, and the client signed for, survives a restore', async () => {
  const { handset, jobId, backend, api, product, office, drains, stockUsed } = await setScene();
  const lastNight = backend.backup();
  const payload = {
    jobId,
    productId: product.id,
    storeId: office.store.id,
    quantity: 1,
    unitPriceCents: 15_000,
  };
  await api.post(`/jobs/${jobId}/corrections`, {
    changes: [{ entity: 'jobProduct', entityId: randomUUID(), op: 'upsert', payload }],
  });
  await handset.syncNow();
  await handset.doJob(jobId);
  await drains();
  await backend.restore(lastNight);
  await drains();
  expect(await office.job(jobId)).toMatchObject({ status: 'completed', signed: { differences: [] } });
  expect(await stockUsed()).toBe(3);
});

test('a card that the backup lacks reaches a manager even when the phone has lost its cache', async () => {
  const { handset, backend, addJob, office, drains } = await setScene();
  const lastNight = backend.backup();
  const pipe = await office.addProduct({ name: 'Copper pipe', unitPriceCents: 8_000 });
  const jobId = await addJob({ clientId: (await office.addClient({ name: 'Sample Bakery' })).id });
  await handset.syncNow();
  await handset.capture.addProduct(jobId, {
    id: randomUUID(),
    productId: pipe.id,
    storeId: office.store.id,
    quantity: 1,
  });
  await handset.doJob(jobId);
  await drains();
  await backend.restore(lastNight);
  const { values } = handset.device.storage;
  for (const key of values.keys()) if (key.includes('/cache/')) values.delete(key);
  await handset.launch();
  await drains();
  expect(await office.job(jobId)).toMatchObject({
    status: 'completed',
    needsReview: true,
    client: { name: 'Sample Bakery' },
    jobProducts: [{ name: 'Copper pipe' }, {}],
  });
});

test('a phone that is full when it learns of a restore still brings back a job that the backup lacks', async () => {
  const { handset, backend, addJob, office, clock, drains } = await setScene();
  const lastNight = backend.backup();
  const jobId = await addJob();
  await handset.syncNow();
  await handset.doJob(jobId);
  await backend.restore(lastNight);
  const { storage } = handset.device;
  storage.capacity = storage.usedBytes;
  await clock.advance(5 * MINUTE);
  storage.capacity = Infinity;
  await handset.launch();
  await drains();
  expect(await office.job(jobId)).toMatchObject({ status: 'completed', needsReview: true });
});
