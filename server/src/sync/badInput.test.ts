import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@jobcard/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { startNewEpoch } from '../db/epoch';
import { ok } from '../testing/caller';
import { hour, opOf, pullPage, pushOps, startField, statusesOf, type Field } from '../testing/field';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const JSON_TYPE = { 'content-type': 'application/json' };
const ZIPPED = { ...JSON_TYPE, 'content-encoding': 'gzip' };

describe('one bad op', () => {
  test('never fails its batch, whatever JSON it is', async () => {
    const line = field.job.line(1);
    const spoil = (fields: string[], into: (change: object) => object) =>
      fc.tuple(fc.constantFrom(...fields), fc.jsonValue()).map(([name, value]) => into({ [name]: value }));
    const spoilt = fc.oneof(
      fc.jsonValue(),
      spoil(['id', 'entity', 'entityId', 'op', 'payload'], (change) => ({
        ...line,
        id: randomUUID(),
        ...change,
      })),
      spoil([...Object.keys(line.payload), 'constructor', '__proto__'], (change) => ({
        ...line,
        id: randomUUID(),
        payload: { ...line.payload, ...change },
      })),
    );
    const bad = fc.sample(spoilt, { seed: 7, numRuns: 600 });
    const results = await pushOps(field.technician, [...bad, field.job.notes('Still here', -1)]);
    expect(results).toHaveLength(601);
    expect(
      results.filter((result) => result.status === 'rejected' && result.error?.message).length,
    ).toBeGreaterThan(400);
    expect((await field.detail()).notes).toBe('Still here');
  });

  test.each([
    ['a __proto__ key', '{"__proto__":{"polluted":true}}'],
    ['a constructor key', '{"constructor":{"prototype":{"polluted":true}}}'],
    ['deep nesting', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
    ['a megabyte of text', `["${'x'.repeat(1_000_000)}"]`],
  ])('with %s is rejected alone, in a short message', async (_what, json) => {
    const ops = [
      field.job.edit({ templateVersions: 'HERE' as never }),
      field.job.line('HERE' as never),
      field.job.start(),
    ];
    const body = JSON.stringify({ ops }).replaceAll('"HERE"', json);
    const reply = await field.technician.post('/sync/outbox', body, JSON_TYPE);
    expect(statusesOf(reply.body.results)).toEqual(['rejected', 'rejected', 'applied']);
    expect(reply.bytes.length).toBeLessThan(2_000);
    expect({}).not.toHaveProperty('polluted');
  });

  test("on a colleague's or another company's job is rejected as one on no job is", async () => {
    const colleague = await field.server.addUser(field.admin);
    const jobIds = [
      (await field.addJob({ assigneeId: colleague.user.id })).id,
      (await startField(field.server)).job.id,
      randomUUID(),
    ];
    const results = await pushOps(
      field.technician,
      jobIds.map((id) => opOf('job', id, { updatedAt: hour(0), notes: 'x' })),
    );
    expect(statusesOf(results)).toEqual(['rejected', 'rejected', 'rejected']);
    expect(new Set(results.map((result) => JSON.stringify(result.error))).size).toBe(1);
  });

  test("is rejected when it names a row, client, product, store or form that is not its job's or company's", async () => {
    const { job, server } = field;
    const stranger = await startField(server);
    const sibling = await field.addJob();
    const [theirs, siblings, own] = [stranger.job.line(1), sibling.line(1), job.line(1)];
    await stranger.send(theirs);
    await field.send(siblings, own);
    const fields = [{ key: 'a', label: 'A', type: 'text', required: false }];
    const { id: templateId } = await ok(stranger.admin.post('/templates', { name: 'Theirs', fields }));
    const labour = await server.db.selectFrom('products').select('id').where('labour', '=', 1).execute();

    const ops = [
      ...[theirs, siblings].flatMap((row) => [{ ...job.line(9), entityId: row.entityId }, job.remove(row)]),
      job.time(-2, -1, own.entityId),
      opOf('client', stranger.clientId, { jobId: job.id, updatedAt: hour(0), contactName: 'x' }),
      job.line(1, { productId: stranger.productId }),
      job.line(1, { storeId: stranger.storeId }),
      ...labour.map(({ id }) => job.line(1, { productId: id })),
      job.start({ templateVersions: { [templateId]: 1 } }),
      opOf('formResponse', randomUUID(), {
        jobId: job.id,
        templateId,
        templateVersion: 1,
        updatedAt: hour(0),
        answers: {},
      }),
    ];
    expect(await field.send(...ops)).toEqual(ops.map(() => 'rejected'));
    for (const detail of [await field.detail(), await field.detail(sibling), await stranger.detail()]) {
      expect(detail).toMatchObject({ status: 'scheduled', jobProducts: [{ quantity: 1 }] });
    }
  });

  test("is rejected when it takes a row's id from another job of the same batch", async () => {
    const line = field.job.line(1);
    const copy = { ...(await field.addJob()).line(1), entityId: line.entityId };
    expect(await field.send(line, copy)).toEqual(['applied', 'rejected']);
  });
});

describe('op ids', () => {
  test('may be any text, and are told apart exactly', async () => {
    const ids = [
      '\0',
      'a\0b',
      'a\0c',
      '\ud800',
      '\ud801',
      'a',
      'A',
      'a ',
      "'; --",
      '__proto__',
      'x'.repeat(64),
    ];
    const send = () =>
      pushOps(
        field.technician,
        ids.map((id) => ({ ...field.job.line(1), id })),
      );
    const applied = ids.map((id) => ({ id, status: 'applied' }));
    expect(await send()).toEqual(applied);
    expect(await send()).toEqual(applied);
    expect((await field.detail()).jobProducts).toHaveLength(ids.length);
  });

  test('that repeat in one batch count once', async () => {
    expect(await field.send({ ...field.job.line(1), id: 'a' }, { ...field.job.line(2), id: 'a' })).toEqual([
      'applied',
      'applied',
    ]);
    expect((await field.detail()).jobProducts).toMatchObject([{ quantity: 1 }]);
  });

  test("are each user's own", async () => {
    const theirs = await field.addJob({ assigneeId: field.admin.user.id });
    await field.send({ ...field.job.start(), id: '1' });
    await pushOps(field.admin, [{ ...theirs.start(), id: '1' }]);
    expect((await field.detail(theirs)).status).toBe('in_progress');
  });
});

test('text that PostgreSQL cannot hold is kept as it was sent', async () => {
  const text = 'a\0b \ud800 ḓ 🔧';
  const { job } = field;
  expect(await field.send(job.notes(text, -1), job.notes(`${text}?`, -2), job.photo(text))).toEqual([
    'applied',
    'applied',
    'applied',
  ]);
  expect(await field.detail()).toMatchObject({ notes: text, photos: [{ caption: text }] });
});

describe('a batch', () => {
  test('may be empty, and may be zipped', async () => {
    expect(await field.send()).toEqual([]);
    const body = gzipSync(JSON.stringify({ ops: [field.job.start()] }));
    expect(statusesOf((await ok(field.technician.post('/sync/outbox', body, ZIPPED))).results)).toEqual([
      'applied',
    ]);
  });

  test('is taken at its limit of ops, and refused past it', async () => {
    const ops = Array.from({ length: LIMITS.opsPerBatch + 1 }, () => field.job.line(1));
    expect((await field.technician.post('/sync/outbox', { ops })).status).toBe(413);
    expect(new Set(await field.send(...ops.slice(1)))).toEqual(new Set(['applied']));
    expect((await field.detail()).jobProducts).toHaveLength(LIMITS.opsPerBatch);
  });

  test('is refused when it unzips to more than 5 MB', async () => {
    const body = gzipSync(
      JSON.stringify({ ops: [field.job.start()], padding: ' '.repeat(LIMITS.batchBytes) }),
    );
    const reply = await field.technician.post('/sync/outbox', body, ZIPPED);
    expect(reply).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining('5 MB') } },
    });
  });

  test.each([
    ['JSON that is cut short', '{"ops":[', JSON_TYPE],
    ['a zip that is cut short', gzipSync('{"ops":[]}').subarray(0, 15), ZIPPED],
    ['no list of ops', '{"ops":{}}', JSON_TYPE],
    ['no body', '', JSON_TYPE],
  ])('with %s is a 400 that says so', async (_what, body, headers) => {
    const reply = await field.technician.post('/sync/outbox', body, headers);
    expect(reply).toMatchObject({
      status: 400,
      body: { error: { code: expect.any(String), message: expect.any(String) } },
    });
  });

  test('that names an epoch from before a restore applies nothing', async () => {
    const { epoch } = await pullPage(field.technician);
    await startNewEpoch(field.server.db, randomUUID);
    const reply = await field.technician.post('/sync/outbox', { ops: [field.job.start()], epoch });
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'stale_epoch' } } });
    expect((await field.detail()).status).toBe('scheduled');
  });

  test('whose op ids cannot be stored leaves no effect behind', async () => {
    const { db } = field.server;
    const ops = field.job.wholeCard();
    await db.schema.createIndex('oneReceipt').unique().on('receivedOps').column('userId').execute();
    expect((await field.technician.post('/sync/outbox', { ops })).status).toBe(500);
    expect(await field.detail()).toMatchObject({ status: 'scheduled', jobProducts: [] });
    expect(await field.stock()).toBe(10);

    await db.schema.dropIndex('oneReceipt').execute();
    await field.send(...ops);
    expect(await field.movements()).toEqual(['job_use -2']);
  });

  test.runIf(process.env.TEST_DATABASE_URL)(
    'gets 503 when its connection to PostgreSQL is lost',
    async () => {
      const { db } = field.server;
      const ops = field.job.wholeCard();
      await sql`
      create function hang_up() returns trigger language plpgsql as
        'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(5); return null; end';
      create trigger hang_up after insert on "receivedOps" execute function hang_up()
    `.execute(db);
      expect((await field.technician.post('/sync/outbox', { ops })).status).toBe(503);

      await sql`drop function hang_up cascade`.execute(db);
      await field.send(...ops);
      expect(await field.movements()).toEqual(['job_use -2']);
    },
  );

  test.skipIf(process.env.TEST_DATABASE_URL)('gets 503 while the disk is full, and pulls go on', async () => {
    const { db } = field.server;
    const ops = [field.job.notes('x'.repeat(20_000), -1), ...field.job.wholeCard()];
    await sql`pragma max_page_count = 1`.execute(db);
    const reply = await field.technician.post('/sync/outbox', { ops });
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'disk_full' } } });
    expect((await pullPage(field.technician)).jobs).toMatchObject([{ status: 'scheduled' }]);

    await sql`pragma max_page_count = 1000000`.execute(db);
    expect(new Set(await field.send(...ops))).toEqual(new Set(['applied']));
    expect(await field.stock()).toBe(8);
  });
});
