import { HOUR, MINUTE, resultsOf, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import {
  blackHole,
  cutShort,
  delayed,
  duplicate,
  jsonReply,
  loseReply,
  neverAnswer,
  offline,
  online,
  refuse,
  replyJson,
  topUpPage,
  when,
} from '../sim/ports';
import { opsIn } from './support/handset';
import { setScene } from './support/scene';

test('a save syncs by itself though nothing ever reports a connection', async () => {
  const { handset, jobId, clock, office } = await setScene();
  await handset.capture.startJob(jobId);
  await clock.advance(3 * SECOND);
  expect((await office.job(jobId)).status).toBe('in_progress');
});

test('on mobile data, work on an open card goes with the next poll, and a signed card at once', async () => {
  const { handset, jobId, clock, office } = await setScene();
  handset.device.onMobileData = true;
  await handset.capture.startJob(jobId);
  await clock.advance(MINUTE);
  expect((await office.job(jobId)).status).toBe('scheduled');
  await clock.advance(MINUTE);
  expect((await office.job(jobId)).status).toBe('in_progress');
  await handset.doJob(jobId);
  await clock.advance(3 * SECOND);
  expect((await office.job(jobId)).status).toBe('completed');
});

test('a card is pending sync until its last file is confirmed, and progress counts what is true', async () => {
  const { handset, jobId, clock, drains } = await setScene();
  handset.device.route = when('/photos', delayed(clock, 10 * SECOND, 0));
  await handset.doJob(jobId);
  expect(handset.job(jobId).outbox.map(({ summary }) => summary)).toEqual([
    'Job started',
    expect.stringMatching(/^1 h 30 min/),
    '2 × Ball valve',
    'Photo',
    'Photo image',
    'Signature of Sample Signer',
    'Job completed',
    'Signature image',
  ]);
  await clock.advance(15 * SECOND);
  expect(handset.job(jobId)).toMatchObject({ group: 'pending_sync', outbox: [{ summary: 'Photo image' }] });
  expect(handset.sync.progress).toMatchObject({ done: 7, total: 8 });
  await drains();
  expect(handset.job(jobId)).toMatchObject({ group: 'done', badge: 'synced' });
});

describe('answers that are not the server’s', () => {
  const withoutIds = async (request, deliver) => {
    const reply = await deliver(request);
    const results = resultsOf(opsIn(request), replyJson(reply));
    return jsonReply(200, { results: results.map(({ status }) => ({ status })) });
  };
  const oneShort = async (request) => jsonReply(200, { applied: opsIn(request).length - 1 });

  test.each([
    ['a top-up page with 200', topUpPage(200)],
    ['a top-up page with 403', topUpPage(403)],
    ['a top-up page with 400', topUpPage(400)],
    ['JSON of another shape', async () => jsonReply(200, { ok: true })],
    ['a 401 in JSON of another shape', async () => jsonReply(401, { message: 'No data left' })],
    ['JSON cut short', cutShort],
    ['results with no ids', when('/sync/outbox', withoutIds, { otherwise: offline })],
    ['a count that is one short', when('/sync/outbox', oneShort, { otherwise: offline })],
    ['an empty 204', async () => ({ status: 204, headers: {}, body: Buffer.alloc(0) })],
  ])('%s confirms nothing and signs nobody out', async (_what, route) => {
    const { handset, jobId, clock, drains, stockUsed } = await setScene();
    const { lastSyncAt } = handset.sync;
    handset.device.route = route;
    await handset.doJob(jobId);
    await clock.advance(20 * MINUTE);
    expect(handset.sync).toMatchObject({ waiting: 8, failed: 0, lastSyncAt, problem: { kind: 'offline' } });
    await drains();
    expect(await stockUsed()).toBe(2);
  });

  test.each([200, 403])('a top-up page with %i on the refresh alone keeps the session', async (status) => {
    const { handset, jobId, clock, skip, drains } = await setScene();
    handset.device.route = when('/auth/refresh', topUpPage(status));
    await skip(2 * HOUR);
    await handset.doJob(jobId);
    await clock.advance(20 * MINUTE);
    expect(handset.sync).toMatchObject({ waiting: 8, failed: 0 });
    await drains();
  });

  test('a top-up page on uploads alone leaves the files waiting', async () => {
    const { handset, jobId, clock, drains } = await setScene();
    handset.device.route = when('/photos', topUpPage(200));
    await handset.doJob(jobId);
    await clock.advance(20 * MINUTE);
    expect(handset.job(jobId)).toMatchObject({
      group: 'pending_sync',
      outbox: [{ kind: 'file' }, { kind: 'file' }],
    });
    await drains();
  });
});

describe('deadlines', () => {
  test.each([
    ['never arrives', blackHole],
    ['is never answered', neverAnswer],
  ])('free the sync from a request that %s', async (_what, route) => {
    const { handset, jobId, clock, stockUsed } = await setScene();
    handset.device.route = when('/sync/outbox', route, { times: 1 });
    await handset.doJob(jobId);
    await clock.advance(MINUTE);
    expect(handset.sync.waiting).toBe(0);
    expect(await stockUsed()).toBe(2);
  });

  test('let a slow upload finish while it makes progress', async () => {
    const { handset, jobId, clock } = await setScene();
    handset.device.route = when('/photos', async (request, deliver) => {
      for (let step = 1; step <= 20; step++)
        await clock.sleep(20 * SECOND).then(() => request.progress(step / 20));
      return deliver(request);
    });
    await handset.capture.startJob(jobId);
    const id = await handset.addPhoto(jobId);
    await clock.advance(205 * SECOND);
    expect(handset.sync.progress.uploading).toEqual({ id, fraction: 0.5 });
    await clock.advance(205 * SECOND);
    expect(handset.job(jobId).files[id].uploadState).toBe('done');
    expect(handset.requestsTo('/photos')).toHaveLength(1);
  });
});

test.each([
  ['its reply is lost', loseReply],
  ['it arrives twice', duplicate],
])('a push makes one set of rows and one movement a line when %s', async (_what, route) => {
  const { handset, jobId, clock, drains, office, backend } = await setScene();
  handset.device.route = route;
  await handset.doJob(jobId);
  await clock.advance(5 * MINUTE);
  await drains();
  const { timeEntries, jobProducts, photos } = await office.job(jobId);
  expect(handset.requestsTo('/sync/outbox').length).toBeGreaterThan(1);
  expect([timeEntries, jobProducts, photos].map((rows) => rows.length)).toEqual([1, 1, 1]);
  expect(
    await backend.db.selectFrom('stockMovements').select('id').where('reason', '=', 'job_use').execute(),
  ).toHaveLength(1);
});

describe('back-off', () => {
  async function backedOff(route) {
    const scene = await setScene();
    const pushTimes = [];
    scene.handset.device.route = (request, deliver) => {
      if (request.path === '/sync/outbox') pushTimes.push(scene.clock.now());
      return route(request, deliver);
    };
    await scene.handset.doJob(scene.jobId);
    await scene.clock.advance(40 * MINUTE);
    return { ...scene, gaps: pushTimes.slice(1).map((time, at) => time - pushTimes[at]) };
  }

  test.each([503, 429, 408])(
    'grows to 5 minutes with jitter on %i, and marks nothing as failed',
    async (status) => {
      const { gaps, handset, drains } = await backedOff(refuse(status));
      expect(gaps[0]).toBeLessThanOrEqual(2 * SECOND);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(5 * MINUTE);
      expect(Math.min(...gaps.slice(-4))).toBeGreaterThanOrEqual(2.5 * MINUTE);
      expect(new Set(gaps.slice(-4)).size).toBe(4);
      expect(handset.sync).toMatchObject({ failed: 0, problem: { kind: 'server' } });
      await drains();
    },
  );

  test('blames no op when the whole server answers 500', async () => {
    const { handset, drains } = await backedOff(refuse(500));
    expect(handset.sync).toMatchObject({ waiting: 8, failed: 0 });
    await drains();
  });

  test('ends at once when the connection returns', async () => {
    const { handset, clock, stockUsed } = await backedOff(offline);
    handset.device.route = online;
    void handset.phone.syncNow();
    await clock.idle();
    expect(await stockUsed()).toBe(2);
  });

  test('ends within 2 minutes when nothing says that it has returned', async () => {
    const { handset, clock } = await backedOff(offline);
    handset.device.route = online;
    await clock.advance(2 * MINUTE);
    expect(handset.sync).toMatchObject({ waiting: 0, problem: null });
  });
});

describe('notes', () => {
  test('typed in many saves are one waiting change', async () => {
    const { handset, jobId } = await setScene();
    for (const text of ['Va', 'Valve', 'Valve fitted']) await handset.capture.saveNotes(jobId, text);
    expect(handset.job(jobId).outbox).toMatchObject([{ summary: 'Notes: Valve fitted' }]);
  });

  test('edited while an earlier edit is in flight stay on screen as the older pull lands', async () => {
    const { handset, jobId, clock, drains, office } = await setScene();
    handset.device.route = delayed(clock, 2 * SECOND, 2 * SECOND);
    await handset.capture.saveNotes(jobId, 'First');
    await clock.advance(3 * SECOND);
    await handset.capture.saveNotes(jobId, 'Second');
    const shown = new Set();
    handset.phone.subscribe(() => shown.add(handset.card(jobId).notes));
    await clock.advance(MINUTE);
    await drains();
    expect([...shown]).toEqual(['Second']);
    expect(handset.delivered.flatMap(opsIn).map(({ payload }) => payload.notes)).toEqual(['First', 'Second']);
    expect((await office.job(jobId)).notes).toBe('Second');
  });
});

test('a confirmed line stays on screen until a pull brings it, across a restart', async () => {
  const { handset, jobId, drains } = await setScene();
  handset.device.route = when('/sync', offline);
  await handset.capture.startJob(jobId);
  const id = await handset.addProduct(jobId);
  await handset.syncNow();
  await handset.launch();
  expect(handset.sync.waiting).toBe(0);
  expect(handset.card(jobId).jobProducts).toMatchObject([{ id }]);
  await drains();
});

test('a save made during a long upload does not wait for all the photos', async () => {
  const { handset, jobId, clock, office, drains } = await setScene();
  handset.device.route = when('/photos', delayed(clock, 20 * SECOND, 0));
  await handset.capture.startJob(jobId);
  for (let photo = 0; photo < 10; photo++) await handset.addPhoto(jobId);
  await clock.advance(10 * SECOND);
  await handset.capture.saveNotes(jobId, 'Urgent');
  await clock.advance(15 * SECOND);
  expect((await office.job(jobId)).notes).toBe('Urgent');
  expect(handset.sync.waiting).toBe(9);
  await drains();
});

test('a sync with nothing new is one request', async () => {
  const { handset } = await setScene();
  const before = handset.delivered.length;
  await handset.syncNow();
  expect(handset.delivered.slice(before).map(({ path }) => path)).toEqual(['/sync']);
});
