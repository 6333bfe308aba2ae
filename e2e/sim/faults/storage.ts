import { SECOND } from '@jobcard/domain';
import type { OutboxItem } from '../../../mobile/types/phone';
import { signOff } from '../actions/progress';
import { addPhoto } from '../actions/rows';
import type { Handset } from '../handset';
import type { World } from '../world';
import { aWhile, type Fault } from './fault';

function aWaitingFile({ random }: World, { app }: Handset): (OutboxItem & { kind: 'file' }) | undefined {
  return random.pick(app.view().jobs.flatMap(({ outbox }) => outbox.filter((item) => item.kind === 'file')));
}

/** The app is killed, and one copy of the outbox is harmed. Losing both at once is beyond the promise. */
const harming = (
  copy: Handset['harmed'],
  weight: number,
  harm: (world: World, handset: Handset) => void,
): Fault => ({
  weight,
  strike(world, handset) {
    if ((handset.harmed ?? copy) !== copy) return;
    handset.device.kill();
    handset.harmed = copy;
    if (copy === 'storage') world.record.lostCaches.add(handset.name);
    harm(world, handset);
  },
});

/** The images that were kept in the last half minute had not all reached the disk. */
function tearImages({ clock, record, random, journal }: World, { app, device, name }: Handset): void {
  for (const item of app.view().jobs.flatMap(({ outbox }) => outbox)) {
    const keptAt = record.entryOf('file', item.id)?.at ?? 0;
    const bytes =
      item.kind === 'file' && clock.now() - keptAt < 30 * SECOND && device.files.documents.get(item.path);
    if (!bytes) continue;
    device.files.documents.set(item.path, bytes.subarray(0, random.int(0, bytes.length - 1)));
    journal.fault('image half written', name);
    // A signature cannot be taken again, so it has to survive this.
    (record.entryOf('photo', item.id) ? record.lostFiles : record.tornSignatures).add(item.id);
  }
}

const FLAT_BATTERY = harming('documents', 1.5, (world, handset) => {
  handset.device.documents.cutPower();
  tearImages(world, handset);
});

export const STORAGE_FAULTS: Record<string, Fault> = {
  'storage full': {
    weight: 2,
    strike(world, { name, device: { storage } }) {
      storage.capacity = storage.usedBytes + world.random.int(-2_000, 1_500);
      world.liftAfter(aWhile(world), `${name} storage full`, () => (storage.capacity = Infinity));
    },
  },
  'no room for files': {
    weight: 0.5,
    strike(world, { name, device: { files, documents } }) {
      files.full = true;
      documents.full ||= world.random.chance(0.5);
      world.liftAfter(
        aWhile(world),
        `${name} no room for files`,
        () => (files.full = documents.full = false),
      );
    },
  },
  'writes fail, with room to spare': {
    weight: 1.5,
    strike(world, { name, device }) {
      const random = world.random.fork();
      const [part, rate] = [random.weighted({ storage: 1, documents: 1 }), random.pick([0.2, 0.6, 1])];
      device[part].failsWrite = () => random.chance(rate);
      world.liftAfter(
        aWhile(world),
        `${name} ${part} writes fail`,
        () => (device[part].failsWrite = () => false),
      );
    },
  },
  'database deleted or manifest lost': harming('storage', 1.5, (_world, { device }) => device.storage.wipe()),
  "a value's file lost": harming('storage', 1.5, ({ random }, { device: { storage } }) => {
    const keys = storage.keysWithFiles();
    storage.loseFile(
      random.pick(random.chance(0.6) ? keys.filter((key) => key.includes('/outbox/')) : keys) ?? '',
    );
  }),
  'second copy lost': harming('documents', 0.5, (_world, { device }) => device.documents.texts.clear()),
  'flat battery': FLAT_BATTERY,
  'flat battery just after an image': {
    weight: 1,
    async strike(world, handset) {
      const job = handset.signedIn && handset.app.view().jobs.find(({ group }) => group === 'in_progress');
      if (job) await world.random.pick([addPhoto, signOff])({ world, handset, job });
      await FLAT_BATTERY.strike(world, handset);
    },
  },
  'reads fail at start-up': {
    weight: 1,
    strike(world, { name, device }) {
      const random = world.random.fork();
      const rate = random.pick([0.05, 0.3]);
      device.kill();
      const { storage, documents } = device;
      storage.failsRead = documents.failsRead = () => random.chance(rate);
      world.liftAfter(
        aWhile(world),
        `${name} reads fail`,
        () => (storage.failsRead = documents.failsRead = () => false),
      );
    },
  },
  'cached value damaged': {
    weight: 1,
    strike({ random, record }, { device, name }) {
      device.kill();
      record.lostCaches.add(name);
      const keys = [...device.storage.values.keys()].filter((key) =>
        key.includes(random.pick(['/cache/', '/cache/jobs/', '/cache/cursor'])),
      );
      const key = random.pick(keys);
      if (key) device.storage.values.set(key, '{"format":1,"val');
    },
  },
  'waiting file lost': {
    weight: 1,
    strike(world, handset) {
      const file = aWaitingFile(world, handset);
      if (!file) return;
      handset.device.files.documents.delete(file.path);
      world.record.lostFiles.add(file.id);
    },
  },
};
