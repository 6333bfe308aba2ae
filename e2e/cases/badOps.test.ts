import { LIMITS, MINUTE } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import {
  jsonReply,
  loseReply,
  offline,
  online,
  refuse,
  requestJson,
  topUpPage,
  when,
  withJson,
} from '../sim/ports';
import { opsIn } from './support/handset';
import { setScene } from './support/scene';

/** The real server rejects the op, since it arrives with a payload that is not valid. */
const spoiling = (isBad) =>
  when('/sync/outbox', (request, deliver) => {
    const push = requestJson(request);
    const spoil = (op) =>
      isBad(op) ? { ...op, payload: { ...op.payload, quantity: -1, updatedAt: 'never' } } : op;
    return deliver(withJson(request, { ...push, ops: push.ops.map(spoil) }));
  });

const breaking = (isBad, route) => when((request) => opsIn(request).some(isBad), route);

/** Two cards done offline, with 50 ops between them. The third op is the first card's product line. */
async function twoCards() {
  const scene = await setScene();
  const { handset, jobId } = scene;
  const other = await scene.addJob();
  await handset.syncNow();
  handset.device.route = offline;
  const { lineId } = await handset.doJob(jobId);
  await handset.capture.startJob(other);
  await handset.addTime(other);
  for (let line = 0; line < 40; line++) await handset.addProduct(other, 1);
  await handset.signOff(other);
  return { ...scene, other, lineId, isBad: (op) => op.entityId === lineId && op.op === 'upsert' };
}

const FAULTS = [
  ['is invalid', 'failed', spoiling],
  ['fails its batch with 400', 'stalled', (isBad) => breaking(isBad, refuse(400))],
  ['fails its batch with 413', 'stalled', (isBad) => breaking(isBad, topUpPage(413))],
  ['fails its batch with 500', 'stalled', (isBad) => breaking(isBad, refuse(500))],
];

describe.each(FAULTS)('op 3 of 50 that %s', (_what, state, routeFor) => {
  async function isolated() {
    const scene = await twoCards();
    scene.handset.device.route = routeFor(scene.isBad);
    await scene.handset.syncNow();
    return scene;
  }

  test('is isolated and shown, holds back its own card, and delays nothing else', async () => {
    const { handset, jobId, other, office, addJob, clock, stockUsed } = await isolated();
    expect(handset.failures(jobId)).toMatchObject([{ state, summary: '2 × Ball valve' }]);
    expect(handset.job(jobId).badge).toBe('failed');
    expect(handset.job(other).badge).toBe('synced');
    expect((await office.job(jobId)).status).toBe('in_progress');
    expect(await stockUsed()).toBe(40);

    const third = await addJob();
    await clock.advance(3 * MINUTE);
    expect(handset.card(third).status).toBe('scheduled');
    await handset.launch();
    expect(handset.failures(jobId)).toHaveLength(1);
  });

  test('reopens sign-off when it is corrected, and the card completes on the new line', async () => {
    const { handset, jobId, lineId, clock, drains, stockUsed } = await isolated();
    await handset.addProduct(jobId, 3, lineId);
    expect(handset.card(jobId).status).toBe('in_progress');
    await handset.signOff(jobId);
    await clock.advance(MINUTE);
    expect(handset.sync.waiting).toBe(0);
    await drains();
    expect(await stockUsed()).toBe(43);
  });

  test('reopens sign-off when it is discarded', async () => {
    const { handset, jobId, drains, office, stockUsed } = await isolated();
    await handset.capture.discard(jobId, handset.failures(jobId)[0].id);
    await drains();
    expect(await office.job(jobId)).toMatchObject({ status: 'in_progress', jobProducts: [] });
    await handset.signOff(jobId);
    await drains();
    expect(await stockUsed()).toBe(40);
  });

  test(
    state === 'failed' ? 'completes its card on a retry' : 'goes by itself once the server takes it',
    async () => {
      const { handset, jobId, drains, stockUsed } = await isolated();
      if (state === 'failed') await handset.capture.retry(jobId, handset.failures(jobId)[0].id);
      await drains();
      expect(await stockUsed()).toBe(42);
    },
  );
});

test('a discarded op that the server had after all is not billed', async () => {
  const { handset, jobId, isBad, drains, office } = await twoCards();
  const commitsThenFails = async (request, deliver) => {
    const push = requestJson(request);
    await deliver(withJson(request, { ...push, ops: push.ops.slice(0, push.ops.findIndex(isBad) + 1) }));
    return refuse(500)(request, deliver);
  };
  handset.device.route = breaking(isBad, commitsThenFails);
  await handset.syncNow();
  expect((await office.job(jobId)).jobProducts).toHaveLength(1);
  await handset.capture.discard(jobId, handset.failures(jobId)[0].id);
  await drains();
  expect((await office.job(jobId)).jobProducts).toEqual([]);
});

test.each([
  ['heard', online],
  ['lost', loseReply],
])('a completion does not pass a rejected note in its own batch, with the reply %s', async (_what, then) => {
  const { handset, jobId, office, drains } = await setScene();
  const route = spoiling((op) => op.payload.notes === 'Bad');
  handset.device.route = (request, deliver) => then(request, (sent) => route(sent, deliver));
  await handset.capture.saveNotes(jobId, 'Bad');
  await handset.doJob(jobId);
  await handset.syncNow();
  handset.device.route = route;
  await handset.syncNow();
  expect((await office.job(jobId)).status).toBe('in_progress');
  expect(handset.sync.problem).toBeNull();

  await handset.capture.saveNotes(jobId, 'Good');
  await handset.signOff(jobId);
  await drains();
  expect(await office.job(jobId)).toMatchObject({ status: 'completed', notes: 'Good' });
});

test('a completion in the next batch waits for a void that got retry', async () => {
  const { handset, jobId, addJob, clock, office, drains, stockUsed } = await setScene();
  const fillers = await Promise.all(Array.from({ length: 20 }, () => addJob()));
  await handset.capture.startJob(jobId);
  await handset.addTime(jobId);
  const wrongLine = await handset.addProduct(jobId, 5);
  await handset.syncNow();
  handset.device.route = offline;
  await handset.addProduct(jobId, 2, wrongLine);
  for (let op = 0; op < LIMITS.opsPerBatch; op++) await handset.addProduct(fillers[op % fillers.length], 1);
  await handset.signOff(jobId);

  handset.device.route = breaking(
    (op) => op.op === 'delete',
    async (request, deliver) => {
      const push = requestJson(request);
      const isPutOff = (op) => op.payload.jobId === jobId || op.entityId === jobId;
      const reply = await deliver(
        withJson(request, { ...push, ops: push.ops.filter((op) => !isPutOff(op)) }),
      );
      const putOff = push.ops.filter(isPutOff).map(({ id }) => ({ id, status: 'retry' }));
      const { applied, results = [] } = JSON.parse(reply.body);
      return jsonReply(200, { applied, results: [...putOff, ...results] });
    },
  );
  await clock.advance(5 * MINUTE);
  expect(handset.job(fillers.at(-1)).badge).toBe('synced');
  expect(await office.job(jobId)).toMatchObject({ status: 'in_progress', signature: null });
  await drains();
  expect(await stockUsed()).toBe(2);
});

test('a rejected completion leaves the card in progress, to be signed off again', async () => {
  const { handset, jobId, drains, stockUsed } = await setScene();
  handset.device.route = spoiling((op) => op.payload.status === 'completed');
  await handset.doJob(jobId);
  await handset.syncNow();
  expect(handset.job(jobId)).toMatchObject({ group: 'in_progress', badge: 'failed', editable: true });
  await handset.signOff(jobId);
  await drains();
  expect(await stockUsed()).toBe(2);
});
