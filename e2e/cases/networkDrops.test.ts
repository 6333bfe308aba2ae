import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE, SECOND } from '@jobcard/domain';
import { describe, expect, test } from 'vitest';
import { insertAll } from '../../server/src/db/chunks';
import { productRow } from '../../server/src/db/schema/catalogue';
import { writeCompany } from '../../server/src/db/write';
import { jsonReply, offline, online, when } from '../sim/ports';
import { setScene } from './support/scene';

/** 1 kB a second for 4 s, then nothing for 3 s. No first batch or page fits a spell. */
const flickering = (clock) => async (request, deliver) => {
  const spellEnd = clock.now() - (clock.now() % (7 * SECOND)) + 4 * SECOND;
  async function carries(bytes) {
    await clock.sleep(Math.min(100 + bytes, spellEnd - clock.now()));
    return clock.now() < spellEnd;
  }
  if (!(await carries(request.body?.length ?? 0))) return null;
  const reply = await deliver(request);
  return (await carries(gzipSync(reply.body).length)) ? reply : null;
};

const addProducts = ({ backend, office }, length) =>
  writeCompany(backend.app.context, office.company.id, (write) => {
    const product = (id) => ({ id, sku: id, name: 'Part', unit: 'each', unitPriceCents: 1, active: true });
    return insertAll(
      write.db,
      'products',
      Array.from({ length }, () => productRow(write, product(randomUUID()))),
    );
  });

describe('over a link that keeps dropping', () => {
  test('a backlog goes in batches that fit, and nothing is ever marked as stalled', async () => {
    const { handset, jobId, clock, office } = await setScene();
    await handset.capture.startJob(jobId);
    for (let line = 0; line < 250; line++) await handset.addProduct(jobId, 1);
    const failed = new Set();
    handset.phone.subscribe(() => failed.add(handset.sync.failed));
    handset.device.route = flickering(clock);
    await clock.advance(2 * MINUTE);
    expect(handset.sync.waiting).toBe(0);
    expect([...failed]).toEqual([0]);
    expect((await office.job(jobId)).jobProducts).toHaveLength(250);
  });

  test('a catalogue comes in pages that fit, across a restart, and each row is written about once', async () => {
    const scene = await setScene();
    const { handset, clock } = scene;
    const { values } = handset.device.storage;
    let written = 0;
    const set = values.set.bind(values);
    values.set = (key, value) => (
      (written += key.includes('/products/') ? value.length : 0),
      set(key, value)
    );
    const productCount = () => handset.phone.view().catalogue.products.size;
    await addProducts(scene, 2_000);

    handset.device.route = flickering(clock);
    void handset.phone.syncNow();
    await clock.advance(5 * MINUTE, () => productCount() > 300);
    handset.device.route = offline;
    await handset.launch();
    expect(productCount()).toBeGreaterThan(200);
    expect(productCount()).toBeLessThan(1_000);

    handset.device.route = online;
    await handset.syncNow();
    expect(productCount()).toBe(2_001);
    const stored = [...values].reduce(
      (sum, [key, value]) => sum + (key.includes('/products/') ? value.length : 0),
      0,
    );
    expect(written / stored).toBeGreaterThanOrEqual(1);
    expect(written / stored).toBeLessThan(2);
  });

  test('pages grow again once it holds', async () => {
    const scene = await setScene();
    const { handset, clock } = scene;
    await addProducts(scene, 6_000);
    handset.device.route = flickering(clock);
    void handset.phone.syncNow();
    await clock.advance(MINUTE);
    handset.device.route = online;
    await clock.advance(MINUTE);
    const sizes = handset
      .requestsTo('/sync')
      .flatMap(({ url }) => /pageKb=(\d+)/.exec(url)?.[1] ?? [])
      .map(Number);
    expect(Math.min(...sizes)).toBeLessThanOrEqual(16);
    expect(sizes.at(-1)).toBeGreaterThan(64);
    expect(handset.phone.view().catalogue.products.size).toBe(6_001);
  });
});

test('hours with no signal do not shrink the batch that follows a reconnect', async () => {
  const { handset, jobId, clock } = await setScene();
  handset.device.route = offline;
  await handset.capture.startJob(jobId);
  for (let line = 0; line < 100; line++) await handset.addProduct(jobId, 1);
  await clock.advance(2 * HOUR);
  handset.device.route = online;
  await handset.syncNow();
  expect(handset.requestsTo('/sync/outbox')).toHaveLength(1);
});

test('after progress, retries come every second for a minute, and then back off', async () => {
  const { handset, jobId, clock } = await setScene();
  const tries = [];
  const lost = async () => (tries.push(clock.now()), null);
  handset.device.route = when('/sync/outbox', online, { times: 1, otherwise: lost });
  await handset.doJob(jobId);
  await clock.advance(10 * MINUTE);
  const gapsFrom = (start, end) =>
    tries.flatMap((at, index) =>
      index > 0 && at >= tries[0] + start && at < tries[0] + end ? at - tries[index - 1] : [],
    );
  expect(gapsFrom(0, MINUTE).length).toBeGreaterThan(55);
  expect(Math.max(...gapsFrom(0, MINUTE))).toBeLessThanOrEqual(SECOND);
  expect(gapsFrom(2 * MINUTE, 10 * MINUTE).length).toBeLessThan(10);
});

describe('a busy server', () => {
  const busy = (headers) => async () => {
    const reply = jsonReply(429, { error: { code: 'busy', message: 'The server is busy.' } });
    return { ...reply, headers: { ...reply.headers, ...headers } };
  };

  test.each([
    ['seconds', { 'retry-after': '40' }],
    ['a date', { date: 'Tue, 05 Jan 2027 06:00:00 GMT', 'retry-after': 'Tue, 05 Jan 2027 06:00:40 GMT' }],
  ])('is left alone for its Retry-After in %s, whatever else asks for a sync', async (_form, headers) => {
    const { handset, jobId, clock } = await setScene();
    handset.device.route = when('/sync/outbox', busy(headers), { times: 1 });
    await handset.capture.startJob(jobId);
    const before = handset.delivered.length;
    await handset.syncNow();
    await handset.capture.saveNotes(jobId, 'Meanwhile');
    await handset.syncNow();
    await clock.advance(39 * SECOND);
    expect(handset.delivered).toHaveLength(before);
    expect(handset.sync).toMatchObject({
      running: false,
      failed: 0,
      problem: { message: 'The server is busy.' },
    });
    await clock.advance(22 * SECOND);
    expect(handset.sync).toMatchObject({ waiting: 0, problem: null });
  });

  test('that keeps asking for a short wait is still backed away from', async () => {
    const { handset, jobId, clock } = await setScene();
    let pushes = 0;
    handset.device.route = when('/sync/outbox', () => (pushes++, busy({ 'retry-after': '1' })()));
    await handset.capture.startJob(jobId);
    await clock.advance(20 * MINUTE);
    expect(pushes).toBeGreaterThan(8);
    expect(pushes).toBeLessThan(20);
  });

  test('cannot stop a phone for over 5 minutes', async () => {
    const { handset, jobId, clock } = await setScene();
    handset.device.route = when('/sync/outbox', busy({ 'retry-after': '86400' }), { times: 1 });
    await handset.capture.startJob(jobId);
    await clock.advance(5 * MINUTE + 3 * SECOND);
    expect(handset.sync.waiting).toBe(0);
  });
});
