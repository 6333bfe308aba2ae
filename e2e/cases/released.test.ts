import { expect, test } from 'vitest';
import { offline, online } from '../sim/ports';
import format1 from './fixtures/phone-format-1.json';
import format2 from './fixtures/phone-format-2.json';
import { setScene } from './support/scene';
import { addRecordsOf, putOnPhone } from './support/storedPhone';

// Each fixture is a phone as a release left it: one card synced, one signed offline, one with its timer running.

async function opensAndSends(scene, stored, waiting) {
  const { handset, office, drains } = scene;
  const { ids } = stored;
  const { device } = handset;
  putOnPhone(device, stored);
  device.route = offline;
  await handset.launch();

  expect(handset.sync).toMatchObject({ waiting, failed: 0, cacheDamaged: false });
  expect([ids.synced, ids.signed, ids.running].map((id) => handset.job(id).group)).toEqual([
    'done',
    'pending_sync',
    'in_progress',
  ]);
  expect(handset.phone.view().catalogue.products.get(ids.product).name).toBe('Ball valve');
  expect(handset.phone.drafts.get('sample')).toBe('12/0');

  const technician = await addRecordsOf(scene, ids);
  device.route = online;
  await handset.signIn(technician);
  await drains();

  expect(await office.job(ids.signed)).toMatchObject({
    status: 'completed',
    notes: 'Vervang die klep, sê die kliënt',
    startLat: -33.92,
    client: { phone: '+27821234567' },
    jobProducts: [{ quantity: 1.5 }],
    formResponses: [{ answers: { isolated: true, leaks: false, pressure: 400, serial: 'GX-1' } }],
    photos: [{ caption: 'New valve', remoteKey: expect.any(String) }],
    signature: { signerName: 'Sample Signer', imageKey: expect.any(String) },
  });
  expect((await office.job(ids.running)).timeEntries).toMatchObject([{ end: null }]);
  expect((await office.job(ids.synced)).status).toBe('completed');
}

test('the app opens format 1, and sends its work', async () => {
  await opensAndSends(await setScene(), format1, 19);
});

const withoutAccountAndOutbox = (values) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !/\/(account|outbox)\b/.test(key)));

test.each([
  ['whole', format2],
  ['from its second copies', { ...format2, storage: withoutAccountAndOutbox(format2.storage) }],
])('the app opens format 2 %s, and sends its work', async (_how, stored) => {
  const scene = await setScene();
  const { installationId } = await scene.api.get('/me');
  const recordedAt = JSON.parse(format2.storage['jobcard/account']).value.account.installationId;
  await opensAndSends(scene, JSON.parse(JSON.stringify(stored).replaceAll(recordedAt, installationId)), 24);

  expect(await scene.office.job(stored.ids.callOut)).toMatchObject({
    status: 'completed',
    client: { name: 'Sample Neighbour' },
    jobProducts: [{ description: 'Coupling', quantity: 2, unitPriceCents: 4_500 }],
  });
  expect(scene.handset.phone.faults.report()).toContain('A sample fault.');
});
