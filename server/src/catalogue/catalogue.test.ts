import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { addProduct, allItems } from '../testing/office';
import { startServer } from '../testing/server';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const skus = async (query = '') =>
  (await allItems(admin, `/products?${query}`)).map((product) => product.sku);
const product = (sku) => ({ sku, name: 'Other', unit: 'm', unitPriceCents: 1 });

test('a SKU is unique in its company, whatever its case or spaces', async () => {
  await addProduct(admin, { sku: 'BV-15' });
  const other = await addProduct(admin, { sku: 'GV-20' });
  const taken = { status: 409, body: { error: { fields: { sku: 'Ball valve already has this SKU.' } } } };
  expect(await admin.post('/products', product(' bv-15 '))).toMatchObject(taken);
  expect(await admin.patch(`/products/${other.id}`, { sku: 'bv-15' })).toMatchObject(taken);
  expect((await ok(admin.patch(`/products/${other.id}`, { sku: 'gv-20' }))).sku).toBe('gv-20');
  expect((await addProduct(await server.signUp(), { sku: 'BV-15' })).sku).toBe('BV-15');
});

test('of several creates of one SKU at once, one succeeds and the rest conflict', async () => {
  const replies = await Promise.all([1, 2, 3, 4].map(() => admin.post('/products', product('X'))));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('Labour cannot be listed, edited, stocked or replaced', async () => {
  const { labourProductId: id } = await server.db.selectFrom('companies').selectAll().executeTakeFirst();
  const [store] = await allItems(admin, '/stores');
  expect(await skus('inactive=true')).toEqual([]);
  expect((await admin.patch(`/products/${id}`, { active: false })).status).toBe(404);
  expect(
    (await admin.post('/stock/adjustments', { storeId: store.id, productId: id, delta: 1 })).status,
  ).toBe(400);
  expect((await admin.post('/products', product('labour'))).body.error.fields.sku).toMatch(/hourly rate/);
  expect((await admin.post('/products', { ...product('X'), id })).status).toBe(409);
});

test('a retired product is listed only when asked for, and keeps its other fields', async () => {
  const valve = await addProduct(admin);
  expect(await ok(admin.patch(`/products/${valve.id}`, { active: false }))).toEqual({
    ...valve,
    active: false,
  });
  expect([await skus(), await skus('inactive=true')]).toEqual([[], ['BV-15']]);
});

test('products are paged by name, and found by name or SKU', async () => {
  for (const [sku, name] of [
    ['C', 'tee'],
    ['A-9', 'Élbow'],
    ['B', 'Gate valve'],
  ])
    await addProduct(admin, { sku, name });
  expect([await skus(), await skus('q=ELB'), await skus('q=a-9')]).toEqual([
    ['A-9', 'B', 'C'],
    ['A-9'],
    ['A-9'],
  ]);
});

test('the low list has what is at its threshold or negative, with its levels', async () => {
  const [{ id: storeId }] = await allItems(admin, '/stores');
  for (const [sku, delta, lowThreshold] of [
    ['fine', 6, 5],
    ['low', 5, 5],
    ['negative', -1, null],
  ]) {
    const { id: productId } = await addProduct(admin, { sku, name: sku });
    await ok(admin.post('/stock/adjustments', { storeId, productId, delta }));
    await ok(admin.put('/stock/threshold', { storeId, productId, lowThreshold }));
  }
  expect(await allItems(admin, '/products?low=true')).toMatchObject([
    { sku: 'low', levels: [{ storeId, quantity: 5, alertOpen: true }] },
    { sku: 'negative', levels: [{ quantity: -1, alertOpen: false }] },
  ]);
});

test('stores are added, renamed and paged by name', async () => {
  const van = await ok(admin.post('/stores', { name: 'Van' }));
  await ok(admin.post('/stores', { name: 'Yard' }));
  expect(await ok(admin.patch(`/stores/${van.id}`, { name: 'bakkie' }))).toEqual({
    id: van.id,
    name: 'bakkie',
  });
  expect((await allItems(admin, '/stores')).map((store) => store.name)).toEqual([
    'bakkie',
    'Main store',
    'Yard',
  ]);
});

test("a store's name is unique in its company, whatever its case or spaces", async () => {
  const replies = await Promise.all(
    ['Bakkie 1', ' bakkie  1'].map((name) => admin.post('/stores', { name })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const url = `/stores/${replies.find(({ status }) => status === 200).body.id}`;
  expect((await admin.patch(url, { name: 'MAIN STORE' })).body.error.fields).toEqual({
    name: 'There is already a store called Main store.',
  });
  expect((await ok(admin.patch(url, { name: 'BAKKIE 1' }))).name).toBe('BAKKIE 1');
  await ok((await server.signUp()).post('/stores', { name: 'Bakkie 1' }));
});

test('at 500 stores no more can be added, and a page of products ends early', async () => {
  const store = (_, at) => ({ companyId: admin.company.id, id: `${at}`, name: `Van ${at}`, changedAt: 0 });
  await server.db
    .insertInto('stores')
    .values(Array.from({ length: 499 }, store))
    .execute();
  for (let at = 0; at < 21; at++) await addProduct(admin, { sku: `S${at}` });
  expect((await admin.post('/stores', { name: 'Yard' })).body.error.message).toContain('at most 500 stores');
  const { items, next } = await ok(admin.get('/products?limit=200'));
  expect([items.length, (await ok(admin.get(`/products?after=${next}`))).items.length]).toEqual([20, 1]);
});
