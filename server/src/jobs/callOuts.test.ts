import { randomUUID } from 'node:crypto';
import { DAY } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { writeCompany } from '../db/write';
import { ok } from '../testing/caller';
import { hour, opOf, opsFor, pullPage, pushOps, startField, type Field } from '../testing/field';
import { markInvoiced } from './history';
import { markRecovered } from './recovered';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const review = ({ id }, decision, fields = {}) =>
  field.admin.post(`/jobs/${id}/review`, { decision, ...fields });
const clientNames = async () => (await ok(field.admin.get('/clients'))).items.map(({ name }) => name);
const inWrite = (work) => writeCompany(field.server.app.context, field.admin.company.id, work);
const APPLIED = Array(6).fill('applied');

function callOut(client = {}, { id = randomUUID(), stock = field, ...more } = {}) {
  const typed = { id: randomUUID(), name: 'New Neighbour', address: '9 Other Road', ...client };
  const open = opOf('callOut', id, {
    jobId: id,
    description: 'Burst pipe',
    openedAt: hour(-4),
    client: typed,
    ...more,
  });
  return { ...opsFor(id, { productId: stock.productId, storeId: stock.storeId }), open, client: typed };
}

describe('a call-out', () => {
  test('gets one number however often it is sent, even once the subscription has expired', async () => {
    await field.server.advance(31 * DAY);
    const job = callOut();
    const ops = [job.open, ...job.wholeCard()];
    expect(await Promise.all([field.send(...ops), field.send(...ops)])).toEqual([APPLIED, APPLIED]);
    expect(await field.send({ ...job.open, id: 'again' })).toEqual(['applied']);
    expect(await field.detail(job)).toMatchObject({
      number: 'JC-00002',
      status: 'completed',
      assigneeId: field.technician.user.id,
      flags: [{ kind: 'call_out' }],
      totals: { totalCents: 138_000 },
    });
    expect((await pullPage(field.technician)).jobs).toHaveLength(2);
    expect(await field.stock()).toBe(8);
  });

  test('puts its client on the list when a manager accepts it', async () => {
    const job = callOut();
    await field.send(job.open);
    expect(await clientNames()).toEqual(['Sample Client']);
    expect(await ok(review(job, 'accept'))).toMatchObject({ needsReview: false, client: { deleted: false } });
    expect(await clientNames()).toEqual(['New Neighbour', 'Sample Client']);
  });

  test('is cancelled by Dismiss, with its stock put back, but only once its late work is decided', async () => {
    const job = callOut();
    await field.send(job.open, ...job.wholeCard(), job.line(1));
    expect(await ok(review(job, 'dismiss'))).toMatchObject({ status: 'completed', needsReview: true });
    expect(await ok(review(job, 'dismiss'))).toMatchObject({ status: 'cancelled', needsReview: false });
    expect([await clientNames(), await field.stock()]).toEqual([['Sample Client'], 10]);
  });

  test.each(['before', 'after'])('can be matched to a listed client %s its card arrives', async (when) => {
    const job = callOut({ name: 'sampel clients (Pty) Ltd' });
    await ok(field.admin.post('/clients', { name: 'Unrelated Bakery', address: '11 Other Road' }));
    await field.send(job.open, ...(when === 'after' ? job.wholeCard() : []));
    expect((await field.detail(job)).review.clientMatches).toMatchObject([{ id: field.clientId }]);
    await ok(review(job, 'accept', { clientId: field.clientId }));
    if (when === 'before') await field.send(...job.wholeCard());
    expect(await field.detail(job)).toMatchObject({
      status: 'completed',
      needsReview: false,
      clientId: field.clientId,
    });
    expect(await clientNames()).toEqual(['Sample Client', 'Unrelated Bakery']);
  });

  test('gives the contact details that were typed to the client that it is matched to', async () => {
    const job = callOut();
    await field.send(
      job.open,
      opOf('client', job.client.id, { jobId: job.id, updatedAt: hour(-1), contactName: 'Sam' }),
    );
    const { client } = await ok(review(job, 'accept', { clientId: field.clientId }));
    expect(client).toMatchObject({ name: 'Sample Client', contactName: 'Sam' });
  });

  test('uses a client that the phone knows, and changes nothing of theirs', async () => {
    const job = callOut({ id: field.clientId, name: 'Typed over' });
    await field.send(job.open);
    expect((await field.detail(job)).client).toMatchObject({ id: field.clientId, name: 'Sample Client' });
  });

  test('neither changes nor reveals a job or client that its sender cannot see', async () => {
    const hidden = await ok(
      field.admin.post('/clients', { name: 'Hidden', address: 'Secret', phone: '082 123 4567' }),
    );
    const theirs = await field.addJob({ clientId: hidden.id, assigneeId: field.admin.user.id });
    const before = await field.detail(theirs);
    const recovered = {
      number: 'JC-00002',
      products: [],
      stores: [{ id: randomUUID(), name: 'Mine' }],
      templates: [],
    };
    const [onJob, onClient] = [callOut({}, { id: theirs.id, recovered }), callOut({ id: hidden.id })];
    expect(await field.send(onJob.open, onJob.line(1), onClient.open)).toEqual([
      'rejected',
      'rejected',
      'applied',
    ]);
    const edit = opOf('client', hidden.id, { jobId: onClient.id, updatedAt: hour(0), contactName: 'Sam' });
    await field.send(edit, callOut({ id: hidden.id }).open);
    expect((await field.detail(onClient)).client).toMatchObject({
      name: 'New Neighbour',
      contactName: 'Sam',
    });
    expect(await field.detail(theirs)).toEqual(before);
    expect(JSON.stringify(await pullPage(field.technician))).not.toMatch(/Hidden|Secret|4567"|Mine/);
  });
});

describe('a typed part', () => {
  const signWith = (part) => {
    const rows = [field.job.time(-4, -3), part];
    return field.send(field.job.start(), ...rows, field.job.signature(), field.job.complete(rows));
  };

  test('is billed by its description, and moves no stock', async () => {
    await signWith(field.job.part('Brass elbow', 5_000));
    expect(await field.detail()).toMatchObject({
      needsReview: false,
      jobProducts: [{ name: 'Brass elbow' }],
      totals: { totalCents: 57_500 },
    });
    expect(await field.movements()).toEqual([]);
  });

  test('with no price needs review until one manager gives it one', async () => {
    const part = field.job.part('Brass elbow', null);
    await signWith(part);
    expect(await ok(review(field.job, 'accept'))).toMatchObject({
      status: 'completed',
      flags: [{ kind: 'unpriced' }],
    });
    const price = (cents) =>
      field.admin.post(`/jobs/${field.job.id}/corrections`, {
        changes: [field.job.part('Brass elbow', cents, part.entityId)],
      });
    expect(await ok(price(5_000))).toMatchObject({ needsReview: false, totals: { totalCents: 57_500 } });
    expect((await price(9_000)).status).toBe(409);
  });
});

test('late work on an invoiced job is billed once, as a follow-up', async () => {
  const { job } = field;
  await field.send(...job.wholeCard());
  await inWrite((write) => markInvoiced(write, field.admin.user.id, [job.id], 'Invoiced'));
  const late = [job.time(-2, -1), job.line(1)];
  await field.send(...late);
  expect((await field.detail()).review.totals.totalCents).toBe(69_000);
  await Promise.all([ok(review(job, 'follow_up')), ok(review(job, 'follow_up'))]);
  await field.send(...late);

  expect(await field.detail()).toMatchObject({ needsReview: false, totals: { totalCents: 138_000 } });
  const { jobs, decisions } = await pullPage(field.technician);
  expect(decisions).toEqual([{ jobId: job.id, decision: 'follow_up', opIds: late.map(({ id }) => id) }]);
  expect(jobs).toHaveLength(2);
  expect(await field.detail(jobs[1])).toMatchObject({
    number: 'JC-00002',
    status: 'completed',
    needsReview: false,
    clientId: field.clientId,
    jobProducts: [{ name: 'Ball valve' }],
    totals: { totalCents: 69_000 },
  });
  expect(await field.stock()).toBe(7);
});

describe('after a restore', () => {
  async function restore(...jobs) {
    await field.server.db
      .updateTable('installation')
      .set({ restoredAt: hour(0) })
      .execute();
    await inWrite((write) =>
      markRecovered(
        write,
        jobs.map(({ id }) => id),
      ),
    );
  }
  const kinds = async (job) => (await field.detail(job)).flags.map(({ kind }) => kind);

  test('work from before it is flagged, unless nothing can have been decided about its job', async () => {
    const [untouched, later] = [await field.addJob(), await field.addJob()];
    await restore(field.job, later);
    await field.send(...field.job.wholeCard(), ...untouched.wholeCard(-8), later.notes('New work', 0));
    expect([await kinds(field.job), await kinds(untouched), await kinds(later)]).toEqual([
      ['recovered'],
      [],
      [],
    ]);
    expect(await ok(review(field.job, 'already_invoiced'))).toMatchObject({
      status: 'invoiced',
      needsReview: false,
    });
  });

  test('a decision from a page that was shown before it is refused', async () => {
    await restore(field.job);
    const job = callOut();
    await field.send(...field.job.wholeCard(), job.open);
    for (const one of [field.job, job])
      expect((await review(one, 'accept', { reviewVersion: 1 })).status).toBe(409);
  });

  test('a signed card reaches a manager though its Start was lost', async () => {
    await restore(field.job);
    await field.send(
      ...field.job
        .wholeCard()
        .slice(1)
        .map((op) => ({ ...op, recovered: true })),
    );
    expect(await field.detail()).toMatchObject({ status: 'completed', flags: [{ kind: 'recovered' }] });
  });

  test('late work that the backup holds is flagged, since it may have been billed as a follow-up', async () => {
    await field.send(...field.job.wholeCard());
    await inWrite((write) => markInvoiced(write, field.admin.user.id, [field.job.id], 'Invoiced'));
    await field.send(field.job.line(1));
    await restore(field.job);
    expect(await kinds(field.job)).toEqual(['recovered']);
  });

  test('that one flag is lifted from many jobs at once', async () => {
    const other = await field.addJob();
    await field.send(...field.job.wholeCard(), other.line(1), ...other.wholeCard(-8));
    await restore(field.job, other);
    const { items } = await ok(field.admin.get('/jobs/recovered'));
    expect(items).toMatchObject([
      { number: 'JC-00001', clientName: 'Sample Client', totalCents: 138_000 },
      {},
    ]);
    await ok(field.admin.post('/jobs/recovered', { jobIds: items.map(({ id }) => id), invoiced: false }));
    expect([await kinds(field.job), await kinds(other)]).toEqual([[], ['unsigned_lines']]);
  });

  test('a card whose job, client, product, store and form the backup lacks reaches a manager', async () => {
    await restore();
    const [productId, storeId, templateId] = [randomUUID(), randomUUID(), randomUUID()];
    const recovered = {
      number: 'JC-00007',
      products: [{ id: productId, sku: 'BV', name: 'Big valve', unit: 'each', unitPriceCents: 15_000 }],
      stores: [{ id: storeId, name: 'Van' }],
      templates: [
        {
          id: templateId,
          version: 3,
          name: 'Check',
          fields: [{ key: 'a', label: 'A', type: 'text', required: false }],
        },
      ],
    };
    const job = callOut({}, { stock: { productId, storeId }, templateIds: [templateId], recovered });
    const ops = [job.open, job.start({ templateVersions: { [templateId]: 3 } }), ...job.wholeCard().slice(1)];
    expect(await field.send(...ops)).toEqual(APPLIED);
    expect(await field.detail(job)).toMatchObject({
      flags: [{ message: expect.stringContaining('JC-00007') }, { kind: 'recovered' }],
      jobProducts: [{ name: 'Big valve' }],
      templates: [{ version: 3, archived: true }],
      totals: { totalCents: 138_000 },
    });
  });

  test('a card signed for a client that the job was given after the backup reaches a manager', async () => {
    await restore(field.job);
    const recovered = { number: 'JC-00001', products: [], stores: [], templates: [] };
    const { open, client } = callOut({}, { id: field.job.id, recovered });
    const edit = opOf('client', client.id, { jobId: field.job.id, updatedAt: hour(-2), contactName: 'Sam' });
    expect(await field.send(open, edit, ...field.job.wholeCard())).toEqual([...APPLIED, 'applied']);
    expect(await field.detail()).toMatchObject({ needsReview: true, client: { contactName: null } });
  });

  test('an edit to a client that the backup never saw on the job goes to its history', async () => {
    await restore(field.job);
    const edit = opOf('client', randomUUID(), {
      jobId: field.job.id,
      updatedAt: hour(-2),
      contactName: 'Sam',
    });
    expect(await field.send(edit)).toEqual(['applied']);
    expect((await field.detail()).history.at(-1)).toMatchObject({ kind: 'lost', op: edit });
  });

  test('a call-out stays matched to the client that a manager has since picked', async () => {
    const job = callOut();
    await field.send(job.open);
    await restore(job);
    await ok(review(job, 'accept', { clientId: field.clientId }));
    const recovered = { number: 'JC-00002', products: [], stores: [], templates: [] };
    const edit = opOf('client', job.client.id, { jobId: job.id, updatedAt: hour(-2), contactName: 'Sam' });
    await field.send(callOut(job.client, { id: job.id, recovered }).open, edit);
    expect((await field.detail(job)).client).toMatchObject({ id: field.clientId, contactName: 'Sam' });
  });

  test("a second phone's description of a recovered job is kept in its history", async () => {
    await restore();
    const recovered = { number: 'JC-00007', products: [], stores: [], templates: [] };
    const first = callOut({}, { recovered, description: 'Unknown' });
    await field.send(first.open);
    await field.send(callOut(first.client, { id: first.id, recovered }).open);
    expect((await field.detail(first)).history.at(-1)).toMatchObject({ kind: 'lost', detail: 'Burst pipe' });
  });

  test('work on a job that its sender was given after the backup is held', async () => {
    const second = await field.server.addUser(field.admin);
    await restore(field.job);
    const recovered = { number: 'JC-00001', products: [], stores: [], templates: [] };
    await pushOps(second, [callOut({}, { id: field.job.id, recovered }).open, ...field.job.wholeCard()]);
    expect((await field.detail()).heldOps).toHaveLength(5);
  });
});
