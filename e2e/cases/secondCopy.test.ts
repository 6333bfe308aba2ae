import { MINUTE } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { jsonReply, offline, online, sampleJpeg, when } from '../sim/ports';
import { opsIn, SERVER_URL } from './support/handset';
import { setScene } from './support/scene';
import { keyWith, putOnPhone, snapshotOf } from './support/storedPhone';

const cutShort = (texts) => texts.forEach((text, name) => texts.set(name, text.slice(0, 40)));

const STORAGE_FAULTS = {
  'storage is wiped': ({ storage }) => storage.wipe(),
  'iOS loses the file of each long value': ({ storage }) =>
    storage.keysWithFiles().forEach((key) => storage.loseFile(key)),
  'every stored value is corrupt': ({ storage }) => cutShort(storage.values),
};
const COPY_FAULTS = {
  'the copies are gone': ({ documents }) => documents.texts.clear(),
  'every copy is cut short': ({ documents }) => cutShort(documents.texts),
  'the battery goes flat': ({ documents }) => documents.cutPower(),
};
const FAULTS = Object.entries({ ...STORAGE_FAULTS, ...COPY_FAULTS });

// Long enough for iOS to give the value that holds it a file.
const REJECTION = { status: 'rejected', error: { code: 'invalid', message: 'Refused. '.repeat(120) } };
const rejectAll = async (request) =>
  jsonReply(200, { results: opsIn(request).map(({ id }) => ({ id, ...REJECTION })) });

async function withSignedCard() {
  const scene = await setScene();
  scene.handset.device.route = offline;
  return { ...scene, ...(await scene.handset.doJob(scene.jobId)), device: scene.handset.device };
}

test.each(FAULTS)('a signed card and its images arrive by themselves after %s', async (_name, fault) => {
  const { handset, device, jobId, photoId, drains, office, api, stockUsed } = await withSignedCard();
  fault(device);
  await handset.launch();
  expect(handset.sync).toMatchObject({ waiting: 8, failed: 0 });
  await drains();

  const job = await office.job(jobId);
  expect(job).toMatchObject({ status: 'completed', signature: { imageKey: expect.any(String) } });
  expect(await api.bytes(`/media/${job.photos[0].remoteKey}`)).toEqual(sampleJpeg(photoId));
  expect(await stockUsed()).toBe(2);
});

test('work is sent from its copies when a full disk has wiped storage, and nothing can be written', async () => {
  const { handset, device, jobId, clock, office, stockUsed } = await withSignedCard();
  device.storage.wipe();
  device.storage.capacity = 0;
  device.documents.full = true;
  device.route = online;
  await handset.launch();
  await clock.advance(5 * MINUTE);

  expect(handset.sync).toMatchObject({
    waiting: 0,
    problem: { message: expect.stringContaining('is full') },
  });
  expect((await office.job(jobId)).photos[0].remoteKey).not.toBeNull();
  expect(await stockUsed()).toBe(2);
});

test('each launch mends one side from the other, also for a user who is signed out', async () => {
  const { handset, device, office, drains, stockUsed } = await withSignedCard();
  await handset.phone.signOut();
  device.route = online;
  await handset.signIn(await office.addUser());
  for (const copyFault of Object.values(COPY_FAULTS)) {
    for (const fault of [copyFault, STORAGE_FAULTS['storage is wiped']]) {
      fault(device);
      await handset.launch();
    }
  }
  await handset.signIn(office.technician);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test.each(FAULTS)('a discarded change does not come back after %s', async (_name, fault) => {
  const { handset, jobId, clock } = await setScene();
  handset.device.route = when('/sync/outbox', rejectAll);
  await handset.capture.startJob(jobId);
  await handset.addProduct(jobId);
  await handset.syncNow();

  // The first discard shortens the job's value, and the second removes it.
  for (const left of [1, 0]) {
    await clock.advance(MINUTE);
    await handset.capture.discard(jobId, handset.failures(jobId).at(-1).id);
    fault(handset.device);
    await handset.launch();
    expect(handset.sync.waiting).toBe(left);
    expect(handset.job(jobId).unreadable).toBeNull();
  }
});

test.each(FAULTS)(
  'a kill inside any write, and then %s, loses nothing that was saved',
  async (_name, fault) => {
    const { handset, jobId, clock } = await setScene();
    const { device } = handset;
    device.storage.platform = 'ios';
    device.route = offline;
    const start = snapshotOf(device);
    let kills = 0;
    for (let nth = 1, killed = true; killed; nth++) {
      clock.skip(MINUTE);
      putOnPhone(device, start);
      await handset.launch();
      // The second note shrinks the value, which iOS does by deleting its file first.
      const notes = ['', 'A long note. '.repeat(100), 'Short', 'Short, and more'];
      let saved = -1;
      const work = async () => {
        await handset.capture.startJob(jobId);
        for (saved = 0; saved < notes.length - 1; saved++)
          await handset.capture.saveNotes(jobId, notes[saved + 1]);
      };
      device.writes.killAt(nth, 'during');
      killed = (await clock.finish(device.unlessKilled(work()))) === 'killed';
      kills += Number(killed);
      device.writes.spare();
      // iOS has by now lost its side of a value that was shrinking.
      if (keyWith(device, `outbox/${jobId}`) || saved < 0) fault(device);
      await handset.launch();

      const job = handset.phone.view().jobs.find(({ id }) => id === jobId);
      expect(job?.unreadable ?? null).toBeNull();
      if (saved < 0) continue;
      expect(job.card.status).toBe('in_progress');
      expect(notes.slice(saved, saved + 2).map((note) => note.trim())).toContain(job.card.notes.trim());
    }
    expect(kills).toBeGreaterThan(8);
  },
);

test("a kill inside the removal of a job's last change leaves it whole or gone, and never damaged", async () => {
  const { handset, jobId, clock } = await setScene();
  const { device } = handset;
  device.storage.platform = 'ios';
  device.route = when('/sync/outbox', rejectAll);
  await handset.capture.startJob(jobId);
  await handset.syncNow();
  let tries = 0;
  while (handset.sync.waiting > 0) {
    device.writes.killAt(++tries, 'during');
    await clock.finish(device.unlessKilled(handset.capture.discard(jobId, handset.failures(jobId)[0].id)));
    device.writes.spare();
    await handset.launch();
    expect(handset.job(jobId).unreadable).toBeNull();
  }
  expect(tries).toBeGreaterThan(1);
});

test('Sign-in tells of unsent work after storage and the tokens have both gone', async () => {
  const { handset, device, office, drains, stockUsed } = await withSignedCard();
  device.storage.wipe();
  device.secrets.value = null;
  await handset.launch();
  expect(handset.phone.view().session).toMatchObject({
    phase: 'signed_out',
    unsent: [{ fullName: 'Sample Technician', serverUrl: SERVER_URL, changes: 8 }],
  });
  device.route = online;
  await handset.signIn(office.technician);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('a wipe does not undo a sign-out', async () => {
  const { handset } = await setScene();
  handset.device.secrets.locked = true;
  await handset.phone.signOut();
  handset.device.secrets.locked = false;
  handset.device.storage.wipe();
  await handset.launch();
  expect(handset.phone.view().session.phase).toBe('signed_out');
});

describe('with both sides harmed at once', () => {
  test('the job says that its changes are damaged, and what is left of them is kept', async () => {
    const { handset, device, jobId } = await withSignedCard();
    device.storage.values.delete(keyWith(device, `outbox/${jobId}`));
    cutShort(device.documents.texts);
    await handset.launch();
    expect(handset.job(jobId).unreadable).toBe('damaged');
    await handset.capture.setAsideDamaged(jobId);
    await handset.launch();
    expect(handset.job(jobId).unreadable).toBeNull();
    expect(device.storage.values.get(keyWith(device, '/damaged/'))).toHaveLength(40);
  });

  test('no image is deleted, though no list names it', async () => {
    const { handset, device, office, drains } = await withSignedCard();
    device.storage.wipe();
    device.documents.texts.clear();
    device.route = online;
    await handset.launch();
    await handset.signIn(office.technician);
    await drains();
    await handset.launch();
    expect(device.files.documents.size).toBe(2);
  });

  test('a copy that cannot be read just now locks its job until it can', async () => {
    const { handset, device, jobId, drains, stockUsed } = await withSignedCard();
    device.storage.loseFile(keyWith(device, `outbox/${jobId}`));
    device.documents.failsRead = (name) => name?.includes(jobId);
    await handset.launch();
    expect(handset.job(jobId)).toMatchObject({ unreadable: 'for_now', editable: false });
    device.documents.failsRead = () => false;
    await drains();
    expect(await stockUsed()).toBe(2);
  });
});

describe('the cache is pulled again', () => {
  test.each(['launch', 'signIn'])('after a wipe while the app was running, at the next %s', async (next) => {
    const { handset, jobId, addJob, office, drains } = await setScene();
    handset.device.storage.wipe();
    await addJob();
    await handset.syncNow();
    await handset[next](office.technician);
    await drains();
    expect(handset.job(jobId).client.name).toBe('Sample Client');
    expect(handset.phone.view().catalogue.products.size).toBe(1);
  });

  test('after a wipe, and until then the phone says why its jobs are missing', async () => {
    const { handset, drains } = await setScene();
    handset.device.route = offline;
    handset.device.storage.wipe();
    await handset.launch();
    await handset.launch();
    expect(handset.sync.cacheDamaged).toBe(true);
    await drains();
    expect(handset.sync.cacheDamaged).toBe(false);
    expect(handset.phone.view().jobs).toHaveLength(1);
  });

  test('after iOS has lost a value, and then forgotten its key', async () => {
    const { handset, jobId, drains } = await setScene();
    handset.device.route = offline;
    handset.device.storage.loseFile(keyWith(handset.device, `cache/jobs/${jobId}`));
    await handset.launch();
    await handset.launch();
    expect(handset.sync.cacheDamaged).toBe(true);
    await drains();
    expect(handset.card(jobId).number).toBe('JC-00001');
  });
});
