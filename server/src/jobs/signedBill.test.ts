import { randomUUID } from 'node:crypto';
import { HOUR } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, opOf, pullPage, pushOps, startField, type Field } from '../testing/field';
import { loadSignedDetail } from './detail';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const path = (tail = '') => `/jobs/${field.job.id}${tail}`;
const review = (decision, fields = {}) => field.admin.post(path('/review'), { decision, ...fields });
const correct = (...changes) => field.admin.post(path('/corrections'), { changes });
const messages = ({ differences }) => differences.map(({ message }) => message);
const asSigned = () => loadSignedDetail(field.server.db, field.admin.company.id, field.job.id);
const exportable = async () =>
  (await ok(field.admin.get('/exports/preview?format=generic&from=2027-01-01&to=2027-01-31'))).included
    .length;

async function changeClient() {
  const other = await ok(field.admin.post('/clients', { name: 'Other Client', address: '2 Sample Street' }));
  await ok(field.admin.patch(path(), { clientId: other.id }));
  return other;
}

/** Two hours and two valves: R1,380 with VAT. */
function withSummary(forms = []) {
  const ops = field.job.wholeCard();
  const [, time, line] = ops;
  const summary = {
    client: { id: field.clientId, name: 'Sample Client', address: '1 Sample Street' },
    billableHours: 2,
    timeEntries: [{ id: time.entityId, start: hour(-4), end: hour(-2), billable: true }],
    lines: [
      { id: line.entityId, name: 'Ball valve', sku: 'BV', unit: 'each', quantity: 2, unitPriceCents: 15_000 },
    ],
    forms,
  };
  return [...ops.slice(0, -1), field.job.edit({ status: 'completed', completedAt: hour(-1), summary })];
}

describe.each([
  ['its summary', () => withSummary()],
  ['only row ids', () => field.job.wholeCard()],
])('a completion that carries %s', (_what, signedCard) => {
  test('needs no review when nothing is unusual, though the office moved the date', async () => {
    await pullPage(field.technician);
    await ok(field.admin.patch(path(), { scheduledAt: hour(24), description: 'Fix both leaks' }));
    await field.send(...signedCard());
    expect(await field.detail()).toMatchObject({
      needsReview: false,
      signed: { totals: { totalCents: 138_000 }, differences: [] },
    });
    expect(await exportable()).toBe(1);
  });

  test('needs review when the office changed the client, and can go back to the one who signed', async () => {
    await pullPage(field.technician);
    await changeClient();
    await field.send(...signedCard());
    const detail = await field.detail();
    expect(detail.flags).toMatchObject([{ kind: 'signed_difference' }]);
    expect(messages(detail.signed)).toEqual(['Client: signed for Sample Client, now Other Client']);
    expect(await exportable()).toBe(0);
    expect((await asSigned()).client.name).toBe('Sample Client');

    expect(await ok(review('accept', { clientId: field.clientId }))).toMatchObject({
      needsReview: false,
      client: { name: 'Sample Client' },
      signed: { differences: [] },
    });
  });

  test('needs review when another phone removed a signed line', async () => {
    const [start, time, line, ...signOff] = signedCard();
    await field.send(start, time, line);
    await field.send(field.job.remove(line));
    expect(await field.send(...signOff)).toEqual(['applied', 'applied']);
    const { needsReview, signed, totals } = await field.detail();
    expect([needsReview, signed.totals.totalCents, totals.totalCents]).toEqual([true, 138_000, 103_500]);
    expect(messages(signed)).toEqual(['Removed: 2 × Ball valve at R150.00']);
    expect((await asSigned()).totals.totalCents).toBe(138_000);
  });

  test('needs review when another phone stopped the timer first', async () => {
    const [start, time, ...rest] = signedCard();
    await field.send(start, field.job.time(-4, null, time.entityId), field.job.time(-4, -1, time.entityId));
    await field.send(time, ...rest);
    const { needsReview, signed } = await field.detail();
    expect(needsReview).toBe(true);
    expect(messages(signed)[0]).toBe('Billable hours: signed for 2 h, now 3 h');
  });

  test('needs review for a line that the office added unseen, until the office takes it off again', async () => {
    const issued = field.job.line(1);
    await ok(correct(issued));
    await field.send(...signedCard());
    expect((await field.detail()).flags).toMatchObject([{ kind: 'unsigned_lines' }]);
    expect(await ok(correct(field.job.remove(issued)))).toMatchObject({ needsReview: false, flags: [] });
    expect(await field.stock()).toBe(8);
  });

  test("needs no review for a manager's later correction, and keeps the signed copy", async () => {
    const ops = signedCard();
    await field.send(...ops);
    const detail = await ok(correct(field.job.remove(ops[2]), field.job.line(1)));
    expect(detail.needsReview).toBe(false);
    expect(messages(detail.signed)).toEqual([
      'Changed: 2 × Ball valve at R150.00 is now 1 × Ball valve at R150.00',
    ]);
    expect(await asSigned()).toMatchObject({
      jobProducts: [{ quantity: 2 }],
      totals: { totalCents: 138_000 },
    });
  });

  test('keeps its names when the client and the product are renamed', async () => {
    await field.send(...signedCard());
    await ok(
      field.admin.patch(`/products/${field.productId}`, { name: 'Gate valve', sku: 'GV', unit: 'box' }),
    );
    await ok(field.admin.patch(`/clients/${field.clientId}`, { name: 'Renamed', address: 'Moved' }));
    expect(await field.detail()).toMatchObject({
      needsReview: false,
      client: { name: 'Sample Client', address: '1 Sample Street' },
      jobProducts: [{ name: 'Ball valve', sku: 'BV', unit: 'each' }],
      signed: { differences: [] },
    });
  });

  describe('on a job that a second technician has added to', () => {
    let theirs;
    let second;
    beforeEach(async () => {
      second = await field.server.addUser(field.admin, 'employee', 'Second Technician');
      await ok(field.admin.patch(path(), { assigneeId: second.user.id }));
      theirs = field.job.line(3);
      await pushOps(second, [field.job.start(), theirs]);
      await field.send(...signedCard());
    });

    test('shows the resulting bill first, and a bare Accept leaves it under review', async () => {
      const { review: preview, heldOps } = await field.detail();
      expect(preview).toMatchObject({
        assigneeName: 'Sample Technician',
        totals: { totalCents: 189_750 },
        signed: { totals: { totalCents: 138_000 }, differences: [{ kind: 'added', rowId: theirs.entityId }] },
      });
      expect(await ok(review('accept', { seen: heldOps.length }))).toMatchObject({
        status: 'completed',
        assigneeName: 'Sample Technician',
        flags: [{ kind: 'unsigned_lines' }],
      });
      expect((await review('accept', { seen: heldOps.length })).status).toBe(409);
      expect(await exportable()).toBe(0);
    });

    test('bills and takes stock for just the lines that the manager keeps', async () => {
      const { review: preview, reviewVersion } = await field.detail();
      const keep = [...preview.timeEntries, ...preview.jobProducts]
        .map(({ id }) => id)
        .filter((id) => id !== theirs.entityId);
      expect(await ok(review('accept', { reviewVersion, keep }))).toMatchObject({
        needsReview: false,
        totals: { totalCents: 138_000 },
      });
      expect(await field.movements()).toEqual(['job_use -2']);
    });

    test('refuses a choice made before a further line arrived', async () => {
      const { reviewVersion } = await field.detail();
      await pushOps(second, [field.job.line(1)]);
      expect((await review('accept', { reviewVersion, keep: [] })).status).toBe(409);
      expect((await review('accept', { keep: [] })).status).toBe(400);
    });
  });
});

test('a card keeps the names that were shown, though they were changed while it waited', async () => {
  await ok(field.admin.patch(`/products/${field.productId}`, { name: 'Gate valve' }));
  await field.send(...withSummary());
  expect(await field.detail()).toMatchObject({ needsReview: false, jobProducts: [{ name: 'Ball valve' }] });
});

test('an answer that another phone changed needs review', async () => {
  const fields = [{ key: 'leaks', label: 'Any leaks', type: 'yesno', required: false }];
  const { id: templateId } = await ok(field.admin.post('/templates', { name: 'Check', fields }));
  const answer = (leaks, at) =>
    opOf('formResponse', randomUUID(), {
      jobId: field.job.id,
      templateId,
      templateVersion: 1,
      updatedAt: hour(at),
      answers: { leaks },
    });
  await field.send(answer(true, -0.5));
  await field.send(
    answer(false, -2),
    ...withSummary([{ templateId, version: 1, answers: { leaks: false } }]),
  );
  const { needsReview, signed } = await field.detail();
  expect([needsReview, messages(signed)]).toEqual([true, ['Check, Any leaks: "No" is now "Yes"']]);
});

test.each([
  ['had not pulled the change', false, true],
  ['had pulled it', true, false],
])('a client changed before a 0.1.0 phone signed, which %s', async (_what, pulls, needsReview) => {
  await pullPage(field.technician);
  await changeClient();
  if (pulls) await pullPage(field.technician);
  await field.server.advance(2 * HOUR);
  const ops = field.job.wholeCard();
  Object.assign(ops[4].payload, { updatedAt: hour(1), completedAt: hour(1) });
  await field.send(...ops);
  expect(await field.detail()).toMatchObject({ status: 'completed', needsReview });
});

test('a contact edit reaches the client that it was typed for, and holds no card back', async () => {
  const other = await changeClient();
  const edit = opOf('client', field.clientId, {
    jobId: field.job.id,
    updatedAt: hour(0),
    contactName: 'Sam',
  });
  const results = await pushOps(field.technician, [edit, ...withSummary()], { completionsWait: true });
  expect(results.map(({ status }) => status)).toEqual(Array(6).fill('applied'));
  const contactOf = async (id) => (await ok(field.admin.get(`/clients/${id}`))).contactName;
  expect([await contactOf(field.clientId), await contactOf(other.id)]).toEqual(['Sam', null]);
});

test('the second of two corrections of one line is refused', async () => {
  const ops = withSummary();
  await field.send(...ops);
  await ok(correct(field.job.remove(ops[2]), field.job.line(1)));
  expect((await correct(field.job.remove(ops[2]), field.job.line(3))).status).toBe(409);
  expect((await field.detail()).jobProducts).toMatchObject([{ quantity: 1 }]);
  expect(await field.stock()).toBe(9);
});

test('dismissed work leaves no GPS stamp to shut out the real one', async () => {
  await ok(field.admin.patch(path(), { assigneeId: field.admin.user.id }));
  const stamps = [
    field.job.edit({ startLat: 1, startLng: 1 }),
    field.job.edit({ completeLat: 1, completeLng: 1 }),
  ];
  await field.send(...withSummary(), ...stamps);
  expect(await ok(review('dismiss'))).toMatchObject({ startLat: null, completeLat: null });
  await pushOps(field.admin, [field.job.start({ startLat: -33.9, startLng: 18.4, startAccuracy: 12 })]);
  expect(await field.detail()).toMatchObject({ startLat: -33.9, startAccuracy: 12 });
});

test('the signed copy has the GPS stamp that followed its completion', async () => {
  await field.send(...withSummary(), field.job.edit({ completeLat: -33.9, completeLng: 18.4 }));
  expect((await asSigned()).completeLat).toBe(-33.9);
});

test('a bare Accept leaves under review a line that was held behind the completion', async () => {
  await ok(field.admin.post(path('/cancel')));
  await field.send(...withSummary(), field.job.line(1));
  expect((await ok(review('accept'))).flags).toMatchObject([{ kind: 'unsigned_lines' }]);
});

test("a card needs review when another sign-off's signature got in ahead of its completion", async () => {
  const ops = withSummary();
  const other = field.job.signature('Other Signer');
  Object.assign(other.payload, { signedAt: hour(-0.5) });
  await field.send(...ops.slice(0, -1), other, ops.at(-1));
  expect((await field.detail()).flags).toMatchObject([{ kind: 'other_signature' }]);
});

test('notes saved from a stale page do not replace what it never showed', async () => {
  await field.send(field.job.notes('From the site', -1));
  expect((await field.admin.patch(path(), { notes: 'From the office', seenNotes: '' })).status).toBe(409);
  const edit = { notes: 'Both', seenNotes: 'From the site' };
  await ok(field.admin.patch(path(), edit));
  expect((await ok(field.admin.patch(path(), edit))).notes).toBe('Both');
});

test('time and products that a manager adds to an open job reach the phone', async () => {
  const { since } = await pullPage(field.technician);
  const rows = [field.job.time(-4, -3), field.job.line(1)];
  await ok(correct(...rows));
  expect((await pullPage(field.technician, since)).jobs).toMatchObject([
    { timeEntries: [{ userId: field.technician.user.id }], jobProducts: [{ quantity: 1 }] },
  ]);
  expect(await field.stock()).toBe(10);
  await field.send(field.job.start(), field.job.signature(), field.job.complete(rows));
  expect(await field.detail()).toMatchObject({ needsReview: false, totals: { totalCents: 69_000 } });
  expect(await field.stock()).toBe(9);
});
