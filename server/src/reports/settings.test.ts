import { DAY } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok } from '../testing/caller';
import { addClient } from '../testing/office';
import { startBilling } from './testing/billing';
import { csvRows } from './testing/readBack';

const JANUARY = { from: '2027-01-01', to: '2027-01-31', format: 'xero' };

let server, office, admin;
beforeEach(async () => {
  office = await startBilling();
  ({ server, admin } = office);
});

const preview = (range = {}) =>
  ok(admin.get(`/exports/preview?${new URLSearchParams({ ...JANUARY, ...range })}`));
const post = (fields = {}) => admin.post('/exports', { ...JANUARY, ...fields });
const rowsOf = async (saved) => csvRows((await admin.get(saved.files[0].url)).bytes);
const statusOf = async (job) => (await ok(admin.get(`/jobs/${job.id}`))).status;
const newClient = async (fields) => (await addClient(admin, fields)).id;

describe('settings', () => {
  it('are remembered for each package and each company, and fill the files', async () => {
    await office.complete({ completedAt: '2027-01-05T08:00:00.000Z' });
    await ok(admin.put('/exports/settings/xero', { salesAccount: '210', taxCode: 'Old', dueDays: 1 }));
    await ok(
      admin.put('/exports/settings/xero', { salesAccount: ' 260 ', taxCode: 'Output VAT (15%)', dueDays: 7 }),
    );
    await ok(
      admin.put('/exports/settings/pastel', {
        salesAccount: '1100/010',
        taxCode: '01',
        dueDays: 0,
        yearEndMonth: 12,
      }),
    );

    const [, line] = await rowsOf(await ok(post()));
    expect([line[13], line[20], line[21]]).toEqual(['12/01/2027', '260', 'Output VAT (15%)']);
    const [header, detail] = await rowsOf(await ok(post({ format: 'pastel' })));
    expect([header[5], header[20], detail[6], detail[9]]).toEqual(['1', '05/01/2027', '1', '1100010']);
    expect((await ok(admin.get('/exports/settings'))).quickbooks.dueDays).toBe(30);
    expect(await ok((await server.signUp()).get('/exports/settings'))).toMatchObject({
      xero: { salesAccount: '200', dueDays: 30 },
      pastel: { salesAccount: '1000000', yearEndMonth: 2 },
    });
  });

  it.each([
    ['xero', { salesAccount: '=200' }],
    ['xero', { taxCode: 'two\nlines' }],
    ['quickbooks', { dueDays: 1.5 }],
    ['pastel', { salesAccount: '1000' }],
    ['pastel', { taxCode: 'Standard' }],
    ['pastel', { yearEndMonth: 13 }],
  ])('for %s refuse %o', async (format, wrong) => {
    const standing = (await ok(admin.get('/exports/settings')))[format];
    const { status, body } = await admin.put(`/exports/settings/${format}`, { ...standing, ...wrong });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(wrong)]);
  });
});

it('asks for missing or overlong Pastel codes first, also once the subscription has expired', async () => {
  const none = await newClient({ name: 'No Code' });
  const long = await newClient({ name: 'Long Code', accountCode: 'SAMPLE01' });
  const jobs = [await office.complete({ clientId: long }), await office.complete({ clientId: none })];
  await ok(admin.delete(`/clients/${none}`));
  await server.advance(60 * DAY);
  expect((await admin.post('/clients', { name: 'New', address: 'Here' })).status).toBe(402);

  expect((await preview()).uncodedClients).toEqual([]);
  expect((await preview({ format: 'pastel' })).uncodedClients.map((client) => client.id)).toEqual([
    none,
    long,
  ]);
  const refusal = await post({ format: 'pastel', markInvoiced: true });
  expect([refusal.status, refusal.body.error.message]).toEqual([
    409,
    expect.stringContaining('No Code, Long Code'),
  ]);
  expect(await Promise.all(jobs.map(statusOf))).toEqual(['completed', 'completed']);

  await ok(admin.patch(`/clients/${none}`, { accountCode: 'NOC001' }));
  await ok(admin.patch(`/clients/${long}`, { accountCode: 'LON001' }));
  await ok(
    admin.put('/exports/settings/pastel', {
      salesAccount: '1000000',
      taxCode: '15',
      dueDays: 7,
      yearEndMonth: 2,
    }),
  );
  const rows = await rowsOf(await ok(post({ format: 'pastel', markInvoiced: true })));
  expect(rows.filter((row) => row[0] === 'Header').map((row) => row[4])).toEqual(['NOC001', 'LON001']);
  expect(await Promise.all(jobs.map(statusOf))).toEqual(['invoiced', 'invoiced']);
  expect((await admin.get(`/jobs/${jobs[0].id}/pdf`)).status).toBe(200);
});
