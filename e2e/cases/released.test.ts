import { expect, test } from 'vitest';
import { offline, online } from '../sim/ports';
import stored from './fixtures/phone-format-1.json';
import { setScene } from './support/scene';
import { putOnPhone } from './support/storedPhone';

// The fixture is a phone as version 0.1.0 left it: one card synced, one signed offline, one with its timer running.

test('an updated app opens what the released one stored, and sends it', async () => {
  const { handset, office, api, addJob, drains } = await setScene();
  const { ids } = stored;
  const { device } = handset;
  putOnPhone(device, stored);
  device.route = offline;
  await handset.launch();

  expect(handset.sync).toMatchObject({ waiting: 19, failed: 0, cacheDamaged: false });
  expect([ids.synced, ids.signed, ids.running].map((id) => handset.job(id).group)).toEqual([
    'done',
    'pending_sync',
    'in_progress',
  ]);
  expect(handset.phone.view().catalogue.products.get(ids.product).name).toBe('Ball valve');
  expect(handset.phone.drafts.get('sample')).toBe('12/0');

  const technician = await office.addUser({ id: ids.user });
  await api.post('/stores', { id: ids.store, name: 'Van' });
  await office.addClient({ id: ids.client });
  await office.addProduct({ id: ids.product });
  await office.addTemplate({ id: ids.template });
  for (const id of [ids.synced, ids.signed, ids.running]) {
    await addJob({
      id,
      clientId: ids.client,
      assigneeId: ids.user,
      templateIds: id === ids.signed ? [ids.template] : [],
    });
  }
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
});
