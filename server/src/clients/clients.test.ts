import { MINUTE } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { addClient, allItems } from '../testing/office';
import { startServer } from '../testing/server';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const names = async (q = '') =>
  (await allItems(admin, `/clients?q=${encodeURIComponent(q)}`)).map((client) => client.name);

test('a client is stored as cleaned, and edited a field at a time', async () => {
  const { id } = await addClient(admin, {
    name: ' Karoo ',
    phone: '082 123 4567',
    email: 'A@Example.com',
    accountCode: 'K1',
  });
  await ok(admin.patch(`/clients/${id}`, { address: '2 Sample Road', email: '', accountCode: null }));
  expect(await ok(admin.get(`/clients/${id}`))).toMatchObject({
    name: 'Karoo',
    address: '2 Sample Road',
    phone: '+27821234567',
    email: null,
    contactName: null,
    accountCode: null,
    deleted: false,
  });
});

test('a deleted client leaves the list, and can then only be given an account code', async () => {
  const { id } = await addClient(admin, { name: 'Karoo Plumbing Supplies' });
  expect((await admin.delete(`/clients/${id}`)).status).toBe(204);
  expect((await admin.delete(`/clients/${id}`)).status).toBe(204);
  expect(await ok(admin.get('/clients'))).toEqual({ items: [] });
  expect((await admin.patch(`/clients/${id}`, { name: 'Back' })).status).toBe(409);
  expect(await ok(admin.patch(`/clients/${id}`, { accountCode: 'K1' }))).toMatchObject({
    accountCode: 'K1',
    deleted: true,
  });
});

test('an edit stamps only the contact fields that it changes', async () => {
  const { id } = await addClient(admin, { contactName: 'Sam', phone: '0821234567' });
  const edited = await ok(admin.patch(`/clients/${id}`, { contactName: 'Thandi', phone: '082 123 4567' }));
  expect(edited.contactEditedAt).toEqual({ contactName: edited.updatedAt });
});

test("an edit stands even when the server's clock has stepped back", async () => {
  const { id } = await addClient(admin);
  await ok(admin.patch(`/clients/${id}`, { contactName: 'First' }));
  server.clock.now -= 5 * MINUTE;
  expect((await ok(admin.patch(`/clients/${id}`, { contactName: 'Second' }))).contactName).toBe('Second');
});

test('pages follow on by name, with no gap or repeat when a client is added between them', async () => {
  for (const name of ['delta', 'Écho', 'Bravo', 'Bravo', 'Bravo', 'Foxtrot'])
    await addClient(admin, { name });
  const first = await ok(admin.get('/clients?limit=2'));
  await addClient(admin, { name: 'Alpha' });
  const rest = await ok(admin.get(`/clients?after=${first.next}`));
  expect([...first.items, ...rest.items].map((client) => client.name)).toEqual([
    'Bravo',
    'Bravo',
    'Bravo',
    'delta',
    'Écho',
    'Foxtrot',
  ]);
  expect(rest).not.toHaveProperty('next');
});

test.each(['limit=0', 'limit=201', 'limit=many', 'after=nonsense', 'q=a&q=b', 'q=%00'])(
  'a list with ?%s is refused',
  async (query) => {
    expect((await admin.get(`/clients?${query}`)).status).toBe(400);
  },
);

describe('search', () => {
  beforeEach(async () => {
    await addClient(admin, { name: 'Môre Kafee', address: '5 Kerk Street, Paarl', phone: '082 123 4567' });
    await addClient(admin, { name: '100% Pools', contactName: "O'Neill" });
    await addClient(admin, { name: 'A_B Motors\\Spares!' });
  });

  test.each([
    ['MORE', ['Môre Kafee']],
    ['paarl kafée', ['Môre Kafee']],
    ['082 123 4567', ['Môre Kafee']],
    ['+27821234567', ['Môre Kafee']],
    ['%', ['100% Pools']],
    ["o'neill", ['100% Pools']],
    ['o’neill', ['100% Pools']],
    ['_', ['A_B Motors\\Spares!']],
    ['\\', ['A_B Motors\\Spares!']],
    ['!', ['A_B Motors\\Spares!']],
    ['kafee pools', []],
  ])('for %s finds %j', async (q, found) => {
    expect(await names(q)).toEqual(found);
  });
});
