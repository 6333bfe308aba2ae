import { describe, expect, test } from 'vitest';
import { injectInto, offline, online } from '../sim/ports';
import released from './fixtures/phone-format-1.json';
import { opsIn, SERVER_URL } from './support/handset';
import { setScene } from './support/scene';
import { addRecordsOf, putOnPhone } from './support/storedPhone';

const NEW_URL = 'https://moved.example.com';

const sessionOf = (handset) => handset.phone.view().session;

/** A second installation, whose user has the same id and e-mail. Its route notes each op that reaches it. */
async function lookAlikeOf({ id, email }, clock) {
  const { backend, office } = await setScene();
  const received = [];
  const deliver = injectInto(() => backend.app, clock);
  const route = (request) => {
    received.push(...opsIn(request), ...(request.path.includes('/photos') ? [request] : []));
    return deliver(request);
  };
  return { user: await office.addUser({ id, email }), route, received };
}

async function signedOutWithWork() {
  const scene = await setScene();
  scene.handset.device.route = offline;
  await scene.handset.doJob(scene.jobId);
  await scene.handset.phone.signOut();
  scene.handset.device.route = online;
  return scene;
}

test('unsent work follows its installation to a new address', async () => {
  const { handset, jobId, office, drains, stockUsed } = await signedOutWithWork();
  expect(sessionOf(handset).unsent).toEqual([
    { fullName: 'Sample Technician', serverUrl: SERVER_URL, changes: 8 },
  ]);
  await handset.signIn(office.technician, NEW_URL);
  await handset.launch();
  await drains();

  expect(await stockUsed()).toBe(2);
  expect((await office.job(jobId)).photos[0].remoteKey).not.toBeNull();
  await handset.phone.signOut();
  expect(sessionOf(handset).unsent).toEqual([]);
});

test('it also follows when the move was made by restoring a backup', async () => {
  const { handset, backend, office, drains, stockUsed } = await signedOutWithWork();
  await backend.restore(backend.backup());
  await handset.signIn(office.technician, NEW_URL);
  await drains();
  expect(await stockUsed()).toBe(2);
});

test.each([NEW_URL, SERVER_URL])('none goes to a different installation at %s', async (address) => {
  const { handset, clock, office, drains, stockUsed } = await signedOutWithWork();
  const other = await lookAlikeOf(office.technician, clock);
  handset.device.route = other.route;
  await handset.signIn(other.user, address);
  await handset.syncNow();
  await handset.launch();
  await handset.syncNow();
  expect(handset.sync).toMatchObject({ waiting: 0, problem: null });
  expect(other.received).toEqual([]);

  await handset.phone.signOut();
  expect(sessionOf(handset).unsent).toMatchObject([{ serverUrl: SERVER_URL, changes: 8 }]);
  handset.device.route = online;
  await handset.signIn(office.technician, ' Jobs.Example.com:443/app/ ');
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('a user and a job that the backup lacks reach review once the user is invited again', async () => {
  const { backend, office, addJob, addHandset, drains, skip } = await setScene();
  const backup = backend.backup();
  const user = await office.addUser();
  const jobId = await addJob({ assigneeId: user.id });
  const handset = await addHandset(user);
  handset.device.route = offline;
  const { lineId } = await handset.doJob(jobId);
  await backend.restore(backup);
  await skip(0);

  handset.device.route = online;
  await handset.signIn(await office.addUser({ email: user.email }));
  await drains(handset);
  expect(await office.job(jobId)).toMatchObject({
    status: 'completed',
    needsReview: true,
    jobProducts: [{ id: lineId }],
    signature: { imageKey: expect.any(String) },
  });
});

describe('work that release 0.1.0 stored', () => {
  const { ids } = released;
  const account = JSON.parse(released.storage['jobcard/account']).value.account;

  /** The released phone, and a server that has its user and jobs. `edit` changes the phone's stored text. */
  async function releasedPhone(edit) {
    const scene = await setScene();
    const { api, handset } = scene;
    const user = await addRecordsOf(scene, ids);
    const { company } = await api.get('/me');
    putOnPhone(
      handset.device,
      edit(JSON.parse(JSON.stringify(released).replaceAll(account.company.id, company.id))),
    );
    handset.device.route = offline;
    await handset.launch();
    await handset.phone.signOut();
    handset.device.route = online;
    return { ...scene, user };
  }

  const expectArrived = async ({ office, handset }) => {
    expect(await office.job(ids.signed)).toMatchObject({
      status: 'completed',
      jobProducts: [{ quantity: 1.5 }],
      photos: [{ remoteKey: expect.any(String) }],
    });
    await handset.phone.signOut();
    expect(sessionOf(handset).unsent).toEqual([]);
  };

  test('follows its company to a new address', async () => {
    const scene = await releasedPhone((stored) => stored);
    await scene.handset.signIn(scene.user, NEW_URL);
    await scene.drains();
    await expectArrived(scene);
  });

  test('is found when the old app had already signed in at the new address, through a kill at any write', async () => {
    const signedInThere = (stored) => {
      stored.storage['jobcard/account'] = stored.storage['jobcard/account'].replace(SERVER_URL, NEW_URL);
      return stored;
    };
    const scene = await releasedPhone(signedInThere);
    const { handset, clock, drains, user } = scene;
    expect(sessionOf(handset).unsent).toEqual([{ fullName: null, serverUrl: SERVER_URL, changes: 19 }]);
    await handset.phone.signIn({ ...user, serverUrl: NEW_URL });
    for (let nth = 1; nth < 12; nth++) {
      handset.device.writes.killAt(nth, 'during');
      await clock.finish(handset.device.unlessKilled(handset.launch()));
    }
    handset.device.writes.spare();
    await handset.launch();
    await drains();
    await expectArrived(scene);
  });

  test('does not go to another company at a new address, though its user, store and jobs have the same ids', async () => {
    const { handset, user, drains } = await releasedPhone(() => released);
    await handset.signIn(user, NEW_URL);
    await drains();
    expect(handset.delivered.flatMap(opsIn)).toEqual([]);
    await handset.phone.signOut();
    expect(sessionOf(handset).unsent).toMatchObject([{ serverUrl: SERVER_URL, changes: 19 }]);
  });
});

test('a sign-in that does not know its installation learns it from the server', async () => {
  const { handset, api, drains } = await setScene();
  const { values } = handset.device.storage;
  const { installationId } = await api.get('/me');
  for (const [key, text] of values)
    values.set(key, text.replace(`"installationId":"${installationId}"`, '"installationId":null'));
  handset.device.route = offline;
  await handset.launch();
  expect(sessionOf(handset).account.installationId).toBeNull();
  await drains();
  await handset.launch();
  expect(sessionOf(handset).account.installationId).toBe(installationId);
  expect(handset.requestsTo('/me')).toHaveLength(1);
});
