import { DAY, MINUTE, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { loseReply, offline, online, requestJson, when } from '../sim/ports';
import { signIn } from '../support/company';
import { setScene } from './support/scene';

const FIELDS = ['first', 'second', 'third'].map((key) => ({
  key,
  label: key,
  type: 'text',
  required: false,
}));

/** Notes each request with its reply. */
function watch({ device }) {
  const calls = [];
  device.route = async (request, deliver) => {
    const reply = await deliver(request);
    calls.push({ url: request.url, path: request.path, status: reply.status, text: reply.body.toString() });
    return reply;
  };
  return calls;
}

async function expectSameAsFreshPull({ handset, backend, office }) {
  const { jobs, clients, company } = await (
    await signIn(backend.url, office.technician.email)
  ).api.get('/sync');
  expect(jobs.map(({ id }) => handset.card(id))).toEqual(jobs);
  for (const { id, clientId } of jobs)
    expect(handset.job(id).client).toEqual(clients.find((c) => c.id === clientId));
  expect(handset.phone.view().session.account.company).toEqual(company);
}

describe('a phone online', () => {
  test('makes one request for a save, is never sent its card, and ends with the server’s', async () => {
    const scene = await setScene();
    const { handset, jobId, clock } = scene;
    const calls = watch(handset);
    const saves = [
      () => handset.capture.startJob(jobId),
      () => handset.addTime(jobId),
      () => handset.addProduct(jobId),
      () => handset.capture.saveContact(jobId, { contactName: 'Another Contact' }),
    ];
    for (const save of saves) await save().then(() => clock.advance(20 * SECOND));
    expect(calls.map(({ url }) => url)).toEqual(saves.map(() => '/sync/outbox'));

    await handset.addPhoto(jobId);
    await clock.advance(20 * SECOND);
    const signatureId = await handset.signOff(jobId);
    await clock.advance(5 * MINUTE);
    expect(calls.filter(({ text }) => /"(jobs|clients|company)"/.test(text))).toEqual([]);
    expect(calls.at(-1)).toMatchObject({ path: '/sync', status: 204 });
    expect(handset.card(jobId)).toMatchObject({
      rates: expect.any(Object),
      signature: { imageKey: signatureId },
    });
    await expectSameAsFreshPull(scene);
  });

  test.each([
    ['notes from the office', ({ api, jobId }) => api.patch(`/jobs/${jobId}`, { notes: 'Bring a ladder' })],
    ['another hourly rate', ({ api }) => api.patch('/company', { hourlyRateCents: 99_900 })],
    ['a clock that has jumped ahead', ({ handset }) => (handset.device.skew = 10 * MINUTE)],
  ])('gets the server’s card when %s made its own guess wrong', async (_what, interfere) => {
    const scene = await setScene();
    await interfere(scene);
    await scene.handset.doJob(scene.jobId);
    await scene.handset.syncNow();
    await expectSameAsFreshPull(scene);
  });
});

test('a backlog is not sent back either', async () => {
  const scene = await setScene();
  const { handset } = scene;
  const jobIds = await Promise.all(Array.from({ length: 10 }, () => scene.addJob()));
  await handset.syncNow();
  for (const jobId of jobIds) await handset.doJob(jobId);
  const calls = watch(handset);
  await scene.clock.advance(MINUTE);
  expect(handset.sync.waiting).toBe(0);
  expect(calls.filter(({ text }) => text.includes('"jobs"'))).toEqual([]);
  await expectSameAsFreshPull(scene);
});

describe('a form’s waiting answers', () => {
  async function answering() {
    const scene = await setScene();
    const form = await scene.office.addTemplate({ fields: FIELDS });
    const jobId = await scene.addJob({ templateIds: [form.id] });
    await scene.handset.syncNow();
    await scene.handset.capture.startJob(jobId);
    await scene.handset.syncNow();
    const answer = async (answers, handset = scene.handset) => {
      await handset.capture.saveAnswers(jobId, form.id, answers);
      await scene.clock.advance(MINUTE);
    };
    return { ...scene, jobId, answer };
  }

  test('go together, and each wins or loses by its own time', async () => {
    const { handset, addHandset, jobId, answer, drains, office } = await answering();
    const other = await addHandset();
    handset.device.route = offline;
    await answer({ first: 'Early' });
    await answer({ first: 'Middle', second: 'Middle' }, other);
    await answer({ second: 'Late' });
    await drains(handset, other);
    expect(requestJson(handset.requestsTo('/sync/outbox').at(-1)).ops).toHaveLength(1);
    expect((await office.job(jobId)).formResponses[0].answers).toEqual({ first: 'Middle', second: 'Late' });
  });

  test('are held once, however they are grouped after lost replies', async () => {
    const { handset, api, jobId, answer, drains, office } = await answering();
    await api.post(`/jobs/${jobId}/cancel`, {});
    handset.device.route = loseReply;
    for (const { key } of FIELDS) await answer({ [key]: 'Answered' });
    await drains();
    expect((await office.job(jobId)).heldOps).toHaveLength(3);
  });
});

test('a decision reaches a phone that never heard that its work was held', async () => {
  const { handset, api, jobId } = await setScene();
  await api.post(`/jobs/${jobId}/cancel`, {});
  await handset.capture.saveNotes(jobId, 'Late');
  handset.device.route = loseReply;
  await handset.syncNow();
  await api.post(`/jobs/${jobId}/review`, { decision: 'dismiss' });
  handset.device.route = when('/sync/outbox', async () => ({
    status: 503,
    headers: {},
    body: Buffer.alloc(0),
  }));
  await handset.syncNow();
  expect(handset.sync.waiting).toBe(0);
  expect(handset.job(jobId).decided).toMatchObject([{ decision: 'dismissed' }]);
});

test('the office hears what waits, and then that nothing does', async () => {
  const { handset, api, jobId } = await setScene();
  const reported = async () => (await api.get('/phones')).items;
  handset.device.route = when((request) => request.path.includes('/photos'), offline);
  await handset.doJob(jobId);
  await handset.syncNow();
  expect(await reported()).toMatchObject([{ version: '0.2.0', waiting: 2, failed: 0 }]);
  handset.device.route = online;
  await handset.syncNow();
  expect(await reported()).toMatchObject([{ waiting: 0 }]);
});

test('the month’s data use outlasts a restart, counts nothing offline, and starts again each month', async () => {
  const { handset, clock, skip } = await setScene();
  const { dataUsed } = handset.sync;
  expect(dataUsed).toBeGreaterThan(500);
  handset.device.route = offline;
  await handset.launch();
  await clock.advance(10 * MINUTE);
  expect(handset.sync.dataUsed).toBe(dataUsed);
  handset.device.route = online;
  await handset.syncNow();
  expect(handset.sync.dataUsed - dataUsed).toBeGreaterThan(0);
  await skip(28 * DAY);
  expect(handset.sync.dataUsed).toBe(0);
});

test.each(['jobs', 'products', 'onHand'])(
  'cached %s whose key has been forgotten are pulled again',
  async (part) => {
    const { handset } = await setScene();
    const shown = ({ jobs, catalogue } = handset.phone.view()) => [
      jobs.length,
      [...catalogue.products],
      [...catalogue.onHand],
    ];
    const before = shown();
    const { values } = handset.device.storage;
    expect(values.delete([...values.keys()].find((key) => key.includes(`/cache/${part}/`)))).toBe(true);
    await handset.launch();
    expect(shown()).toEqual(before);
  },
);
