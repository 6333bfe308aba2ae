// Run once for each stored format: npx tsx e2e/cases/recordPhone.ts
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { HOUR, MINUTE, toTimestamp } from '@jobcard/domain';
import { FORMAT } from '../../mobile/services/engine/storage/format';
import { injectInto, offline, VirtualClock } from '../sim/ports';
import { setUpCompany } from '../support/company';
import { Backend } from './support/backend';
import { Handset } from './support/handset';
import { snapshotOf } from './support/storedPhone';

const clock = new VirtualClock();
const backend = new Backend(clock);
await backend.start();
const office = await setUpCompany(backend.url);
const client = await office.addClient();
const template = await office.addTemplate();
const addJob = async (templateIds: string[] = []): Promise<string> =>
  (await office.addJob({ clientId: client.id, scheduledAt: toTimestamp(clock.now()), templateIds })).id;
const ids = {
  user: office.technician.id,
  client: client.id,
  store: office.store.id,
  product: (await office.addProduct({ stock: 100 })).id,
  template: template.id,
  synced: await addJob(),
  signed: await addJob([template.id]),
  running: await addJob(),
  callOut: randomUUID(),
};

let freeUntil = clock.now();
const deliver = injectInto(() => backend.app, clock);
const handset = new Handset(clock, 1000 + FORMAT, deliver, () => (freeUntil -= 3 * HOUR));
await handset.launch();
await handset.signIn(office.technician);
await handset.doJob(ids.synced);
await clock.advance(12 * MINUTE);

const { capture, device } = handset;
device.route = offline;
await capture.startJob(ids.signed);
await capture.stampLocation(ids.signed, 'start', { lat: -33.92, lng: 18.42, accuracy: 12 });
await capture.saveNotes(ids.signed, 'Vervang die klep, sê die kliënt');
await capture.saveContact(ids.signed, { phone: '082 123 4567' });
await capture.saveAnswers(ids.signed, template.id, {
  isolated: true,
  leaks: false,
  pressure: 400,
  serial: 'GX-1',
});
await handset.addTime(ids.signed);
await handset.addProduct(ids.signed, 1.5);
await capture.saveCaption(ids.signed, await handset.addPhoto(ids.signed), 'New valve');
await handset.signOff(ids.signed);

const neighbour = { id: randomUUID(), name: 'Sample Neighbour', address: '3 Sample Street, Cape Town' };
await capture.openCallOut({ id: ids.callOut, description: 'Burst pipe', client: neighbour, templateIds: [] });
await capture.startJob(ids.callOut);
await handset.addTime(ids.callOut);
await capture.addPart(ids.callOut, {
  id: randomUUID(),
  description: 'Coupling',
  quantity: 2,
  unitPriceCents: 4_500,
});
await handset.signOff(ids.callOut);

await capture.startJob(ids.running, { timer: true });
await handset.phone.drafts.set('sample', '12/0');
handset.phone.faults.record('Save', new Error('A sample fault.'));
await handset.phone.faults.flush();

const secrets = `${device.secrets.value?.split(' ')[0]} sample-access-token sample-refresh-token`;
const fixture = new URL(`fixtures/phone-format-${FORMAT}.json`, import.meta.url);
writeFileSync(fixture, `${JSON.stringify({ ids, ...snapshotOf(device), secrets }, null, 1)}\n`, {
  flag: 'wx',
});
console.log(`Recorded ${handset.sync.waiting} waiting changes in ${fixture.pathname}`);
await backend.stop();
