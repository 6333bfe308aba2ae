import { readFileSync } from 'node:fs';
import { HOUR } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, opOf, startField } from '../testing/field';
import { addClient, fileForm } from '../testing/office';
import { startServer } from '../testing/server';
import { xlsxOf } from './testing';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

function send(file, matches, caller = admin) {
  const form = fileForm(Buffer.from(file));
  if (matches) form.append('matches', JSON.stringify(matches));
  return ok(caller.post('/imports/clients', form));
}
const clients = async () => (await ok(admin.get('/clients'))).items;
const sites = async () => (await clients()).map(({ name, address }) => `${name}, ${address}`).sort();
const sample = (name) => readFileSync(new URL(`samples/${name}.csv`, import.meta.url));

const BAKERY = {
  name: 'Sample Bakery',
  address: '12 Sample Street, Pretoria, 0181',
  phone: '+27125550101',
  email: 'bakery@example.com',
};
const CAFE = {
  name: 'Sample Café',
  address: '3 Example Road, Paarl, 7646',
  phone: '+27825550102',
  email: null,
  contactName: null,
};

test.each([
  ['plain-clients', true, 'Sample Contact'],
  ['xero-contacts', true, 'Sample Contact'],
  ['quickbooks-customers', false, null],
  ['quickbooks-contact-list', false, 'Sample Contact'],
  ['sage-accounting-customers', true, 'Sample Contact'],
  ['sage-50-customers', true, 'Sample Contact'],
  ['pastel-customers', true, 'Sample Contact'],
])(
  '%s.csv gives each client at its site, and nothing more the second time',
  async (name, coded, contactName) => {
    expect(await send(sample(name))).toMatchObject({ skipped: [], notes: [] });
    expect(await send(sample(name))).toMatchObject({ added: [], changed: [], unchanged: 2 });
    expect(await clients()).toMatchObject([
      { ...BAKERY, contactName, accountCode: coded ? 'BAK001' : null },
      { ...CAFE, accountCode: coded ? '000417' : null },
    ]);
  },
);

test('what a spreadsheet does to codes and phone numbers changes nothing', async () => {
  await send(sample('plain-clients'));
  const file = await xlsxOf([
    ['CLIENT', 'Street', 'Town', 'Postal code', 'Cell', 'Acc no'],
    ['SAMPLE BAKERY', '12 sample street', 'Pretoria', 181, 125550101, 'bak001'],
    ['Sample Cafe', '3 Example Road', 'Paarl', 7646, 27825550102, 417],
  ]);
  expect(await send(file)).toMatchObject({ added: [], changed: [], skipped: [], notes: [], unchanged: 2 });
});

test('a contact detail that cannot be read is left out, and a new client needs an address', async () => {
  const report = await send('Name,Address,Phone,Email\nA,1 Road,2.78256E+10,none\nB,,,\n,2 Road,,');
  expect(report.notes).toMatchObject([
    { row: 2, message: expect.stringContaining('Phone “2.78256E+10” is left out') },
    { row: 2, message: expect.stringContaining('E-mail “none” is left out') },
  ]);
  expect(report.skipped).toMatchObject([
    { row: 3, message: 'A new client needs an address.' },
    { row: 4, message: 'It has no name.' },
  ]);
  expect(await clients()).toMatchObject([{ name: 'A', phone: null, email: null }]);
});

test('a blank cell erases nothing', async () => {
  await addClient(admin, { ...BAKERY, accountCode: 'BAK001' });
  await send('Name,Address,Phone,Email,Account code\nSample Bakery,,082 555 0199,,');
  expect(await clients()).toMatchObject([{ ...BAKERY, phone: '+27825550199', accountCode: 'BAK001' }]);
});

describe('sites that share a name or a code', () => {
  const HEAD = 'Name,Address,Account code,Phone\n';
  const TWO_SITES = `${HEAD}Shop,1 Road,S1,\nShop,2 Road,S1,`;

  test('are each added, and each found again', async () => {
    await send(TWO_SITES);
    expect(await send(`${TWO_SITES}082 555 0102\nShop,3 Road,S1,`)).toMatchObject({
      changed: [{ row: 3 }],
      added: [{ row: 4 }],
      unchanged: 1,
    });
    expect((await clients()).filter(({ phone }) => phone)).toMatchObject([{ address: '2 Road' }]);
  });

  test.each([
    'Shop,9 Road,S1,',
    'Shop,9 Road,,',
    'Store,1 Road,S1,',
    'Shop,1 Road,S2,',
    'Shop,,S1,082 555 0102',
  ])('make %s a partial match, which changes nothing', async (row) => {
    await send(TWO_SITES);
    const before = await clients();
    const report = await send(HEAD + row);
    expect(report.skipped).toMatchObject([
      { row: 2, message: expect.stringContaining('partly matches Shop') },
    ]);
    expect(report.partialMatches[0].candidates).toHaveLength(2);
    expect(await clients()).toEqual(before);
  });

  test('are updated or added as the user answers', async () => {
    const { id } = await addClient(admin, { name: 'Shop', address: '1 Road' });
    const file = `${HEAD}Shop,8 Road,,\nShop,9 Road,,`;
    expect((await send(file, { 2: id, 3: id })).skipped).toHaveLength(2);
    await send(file, { 2: id, 3: 'new' });
    expect(await send(file, { 2: id, 3: 'new' })).toMatchObject({ unchanged: 2 });
    expect(await sites()).toEqual(['Shop, 8 Road', 'Shop, 9 Road']);
    expect((await ok(admin.get(`/clients/${id}`))).address).toBe('8 Road');
  });
});

test("an import's contact details merge with a phone's earlier edit, field by field", async () => {
  const field = await startField(server);
  const { name, address } = await ok(field.admin.get(`/clients/${field.clientId}`));
  await server.advance(HOUR);
  await send(`Name,Address,Contact\n${name},"${address}",From the file`, undefined, field.admin);
  const edit = {
    jobId: field.job.id,
    updatedAt: hour(0.5),
    contactName: 'From the phone',
    phone: '0825550102',
  };
  await field.send(opOf('client', field.clientId, edit));
  expect(await ok(field.admin.get(`/clients/${field.clientId}`))).toMatchObject({
    contactName: 'From the file',
    phone: '+27825550102',
  });
});
