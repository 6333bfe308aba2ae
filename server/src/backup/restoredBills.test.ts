import { sampleTemplate } from '@jobcard/domain/samples';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok } from '../testing/caller';
import { hour, opOf, sampleImage, uploadFile } from '../testing/field';
import { addClient, addProduct } from '../testing/office';
import { startRestorableField } from '../testing/restores';
import { TEST_PASSWORD } from '../testing/server';

let field, admin, job;
beforeEach(async () => {
  field = await startRestorableField();
  ({ admin, job } = field);
});

/** Two hours at R450 and two of a R150 product, with VAT. */
const CARD_CENTS = 138_000;

const invoice = () =>
  ok(admin.post('/exports', { from: '2026-12-01', to: '2027-01-31', format: 'generic', markInvoiced: true }));
const review = ({ id }, decision) => ok(admin.post(`/jobs/${id}/review`, { decision }));
const correct = ({ id }, ...changes) => ok(admin.post(`/jobs/${id}/corrections`, { changes }));
const resend = (...ops) => field.send(...ops.map((op) => ({ ...op, recovered: true })));
const flagsOn = async (one) => (await field.detail(one)).flags.map(({ kind }) => kind);

async function signInAgain() {
  const credentials = { email: admin.user.email, password: TEST_PASSWORD };
  Object.assign(admin, await ok(field.server.anonymous.post('/auth/login', credentials)));
}

describe('with the replaced database', () => {
  it.each(['open', 'completed'])(
    'keeps a job that was %s in the backup as it was invoiced',
    async (status) => {
      const photo = job.photo('New valve');
      const contact = opOf('client', field.clientId, {
        jobId: job.id,
        updatedAt: hour(0),
        contactName: 'Sample Contact',
      });
      const card = [photo, contact, ...job.wholeCard()];
      if (status === 'completed') await field.send(...card);
      const backup = field.copy();
      await field.send(...card);
      await ok(uploadFile(field.technician, job.id, photo.entityId));
      await correct(job, job.line(3));
      const { files } = await invoice();
      const [detail, csv] = [await field.detail(), (await admin.get(files[0].url)).bytes];

      expect(await field.restore(backup)).toEqual({ accountedFor: true, carriedJobs: 1 });
      expect(new Set(await resend(...card))).toEqual(new Set(['applied']));

      expect(await field.detail()).toEqual(detail);
      expect(detail.client.contactName).toBe('Sample Contact');
      expect([await field.stock(), await field.movements()]).toEqual([5, ['job_edit -3', 'job_use -2']]);
      expect((await admin.get(`/media/${photo.entityId}`)).bytes).toEqual(sampleImage());
      expect((await admin.get(`/jobs/${job.id}/pdf?as=signed`)).status).toBe(200);
      expect((await admin.get(files[0].url)).bytes).toEqual(csv);
      expect((await invoice()).jobCount).toBe(0);
    },
  );

  it('brings an invoiced job that the backup lacks, with just the records that it names', async () => {
    const backup = field.copy();
    await ok(admin.patch(`/products/${field.productId}`, { sku: 'BV-OLD' }));
    const product = await addProduct(admin, { sku: 'BV', name: 'Better valve' });
    const store = await ok(admin.post('/stores', { name: 'New van' }));
    const client = await addClient(admin, { name: 'Sample Newcomer' });
    await addClient(admin, { name: 'Sample Bystander' });
    const fields = sampleTemplate().fields.map((one) => ({ ...one, required: false }));
    const form = await ok(admin.post('/templates', { name: 'Sample form', fields }));
    const added = await field.addJob({ clientId: client.id, templateIds: [form.id] });
    const rows = [added.time(-4, -2), added.line(2, { productId: product.id, storeId: store.id })];
    await field.send(added.start(), ...rows, added.signature(), added.complete(rows));
    await invoice();
    const detail = await field.detail(added);

    await field.restore(backup);

    expect(await field.detail(added)).toEqual(detail);
    expect((await ok(admin.get('/jobs?q=newcomer'))).items).toMatchObject([
      { id: added.id, status: 'invoiced' },
    ]);
    const clients = (await ok(admin.get('/clients'))).items;
    expect(clients.map(({ name }) => name)).toEqual(['Sample Client', 'Sample Newcomer']);
  });

  it.each([
    ['this release', async () => {}],
    [
      'release 0.1.0, whose receipts name no job',
      (db) => db.updateTable('receivedOps').set({ jobId: null }).execute(),
    ],
  ])("does not offer an invoiced job's dismissed work again, after %s", async (_, age) => {
    const backup = field.copy();
    const ops = [...job.wholeCard(), job.line(1)];
    await field.send(...ops);
    await review(job, 'dismiss');
    await invoice();
    await age(field.server.db);

    await field.restore(backup);
    await resend(...ops);

    expect(await field.detail()).toMatchObject({ status: 'invoiced', needsReview: false, heldOps: [] });
    expect(await field.stock()).toBe(8);
  });

  it('bills a follow-up once', async () => {
    await field.send(...job.wholeCard());
    await invoice();
    const backup = field.copy();
    const late = job.line(1);
    await field.send(late);
    await review(job, 'follow_up');

    await field.restore(backup);
    await resend(late);

    expect((await field.detail()).needsReview).toBe(false);
    expect(await invoice()).toMatchObject({ jobCount: 1, totalCents: 17_250 });
    expect(await field.stock()).toBe(7);
  });

  it('exports cards about which nothing was decided, with no review', async () => {
    const second = await field.addJob();
    await field.send(...job.wholeCard());
    const backup = field.copy();
    const card = second.wholeCard(-8);
    await field.send(...card);

    await field.restore(backup);
    await resend(...card);

    expect(await invoice()).toMatchObject({ jobCount: 2, totalCents: 2 * CARD_CENTS });
  });

  const DECISIONS = {
    'a correction': (card) => correct(job, job.remove(card[2])),
    'late work that was accepted': async () => (await field.send(job.line(1)), review(job, 'accept')),
    'late work that was dismissed': async () => (await field.send(job.line(1)), review(job, 'dismiss')),
  };

  describe.each(['open', 'completed'])('a job that was %s in the backup', (status) => {
    it.each(Object.entries(DECISIONS))(
      'needs review after %s, through a second restore too',
      async (_, decide) => {
        const card = job.wholeCard();
        if (status === 'completed') await field.send(...card);
        const backup = field.copy();
        await field.send(...card);
        await decide(card);

        await field.restore(backup);
        await field.restore(backup);
        await resend(...card);

        expect(await flagsOn(job)).toEqual(['recovered']);
        expect((await invoice()).jobCount).toBe(0);
      },
    );
  });

  it('keeps a new hourly rate, and reviews a card that was completed at the old one', async () => {
    const second = await field.addJob();
    const backup = field.copy();
    const cards = [job.wholeCard(), second.wholeCard(-8)];
    await field.send(...cards[0]);
    await ok(admin.patch('/company', { hourlyRateCents: 50_000 }));
    await field.send(...cards[1]);

    await field.restore(backup);
    await resend(...cards.flat());

    expect(await flagsOn(job)).toEqual(['recovered']);
    expect(await invoice()).toMatchObject({ jobCount: 1, totalCents: 149_500 });
  });
});

describe('with the disk lost', () => {
  it('exports no completed or resent card until a manager has looked', async () => {
    const second = await field.addJob();
    await field.send(...job.wholeCard());
    const backup = field.copy();
    const card = second.wholeCard(-8);
    await field.send(...card);
    await invoice();

    await field.restore(backup, null);
    await resend(...card);
    await signInAgain();

    expect([await flagsOn(job), await flagsOn(second)]).toEqual([['recovered'], ['recovered']]);
    expect((await invoice()).jobCount).toBe(0);
  });

  it('keeps what was invoiced meanwhile when a newer backup turns up', async () => {
    const older = field.copy();
    await field.server.advance(1_000);
    const card = job.wholeCard();
    await field.send(...card);
    const newer = field.copy();
    await field.restore(older, null);
    await resend(...card);
    await signInAgain();
    await review(job, 'accept');
    expect((await invoice()).jobCount).toBe(1);

    expect(await field.restore(newer)).toEqual({ accountedFor: false, carriedJobs: 1 });
    await signInAgain();

    expect(await field.detail()).toMatchObject({ status: 'invoiced', needsReview: false });
    expect([await field.stock(), await field.movements()]).toEqual([8, ['job_use -2']]);
  });
});
