import { MINUTE } from '@jobcard/domain';
import { sampleId } from '@jobcard/domain/samples';
import { beforeEach, expect, test } from 'vitest';
import { closeAlertsOfRetiredProducts } from '../db/schema/stock';
import { ok } from '../testing/caller';
import { addProduct, allItems } from '../testing/office';
import { startServer } from '../testing/server';

let server, admin, place;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
  place = { storeId: (await allItems(admin, '/stores'))[0].id, productId: (await addProduct(admin)).id };
});

const adjust = (delta, fields) => ok(admin.post('/stock/adjustments', { ...place, delta, ...fields }));
const setThreshold = (lowThreshold, fields) =>
  ok(admin.put('/stock/threshold', { ...place, lowThreshold, ...fields }));
const alerts = () => ok(admin.get('/alerts'));

test('adjustments made at once add up exactly, and the level equals its movements', async () => {
  await Promise.all([0.1, 0.2, 1.005, -2, 0.1].map((delta) => adjust(delta)));
  const movements = await server.db.selectFrom('stockMovements').selectAll().execute();
  expect(await allItems(admin, `/stock?productId=${place.productId}`)).toEqual([
    { ...place, quantity: -0.595, lowThreshold: null, alertOpen: false },
  ]);
  expect(movements.reduce((sum, movement) => sum + movement.deltaThousandths, 0)).toBe(-595);
  expect(movements[0]).toMatchObject({ reason: 'adjustment', userId: admin.user.id });
});

test('a repeated adjustment moves stock once', async () => {
  const levels = await Promise.all([1, 2, 3].map(() => adjust(6, { id: sampleId(1) })));
  expect(levels.map((level) => level.quantity)).toEqual([6, 6, 6]);
});

test.each([0, 1.2345, '2', 1e7, null])('an adjustment of %j is refused beside its field', async (delta) => {
  const { status, body } = await admin.post('/stock/adjustments', { ...place, delta });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['delta']]);
});

test('levels are paged, and narrowed by product or store', async () => {
  const van = await ok(admin.post('/stores', { name: 'Van' }));
  const tee = await addProduct(admin, { sku: 'T' });
  await adjust(1);
  await adjust(2, { storeId: van.id });
  await adjust(3, { storeId: van.id, productId: tee.id });
  const quantities = async (query) =>
    (await allItems(admin, `/stock?${query}`)).map((level) => level.quantity).sort();
  expect(await quantities('')).toEqual([1, 2, 3]);
  expect(await quantities(`productId=${place.productId}`)).toEqual([1, 2]);
  expect(await quantities(`storeId=${van.id}`)).toEqual([2, 3]);
});

test('an acknowledged alert stays open until stock rises, and a new fall opens a new one', async () => {
  await adjust(6);
  await setThreshold(5);
  expect(await alerts()).toEqual({ items: [], unacknowledged: 0 });

  await adjust(-1);
  const [first] = (await alerts()).items;
  expect(first).toMatchObject({
    ...place,
    productName: 'Ball valve',
    storeName: 'Main store',
    quantity: 5,
    lowThreshold: 5,
    acknowledgedAt: null,
  });
  const { acknowledgedAt } = await ok(admin.post(`/alerts/${first.id}/acknowledge`));
  await server.advance(MINUTE);
  await ok(admin.post(`/alerts/${first.id}/acknowledge`));
  await adjust(-1);
  expect(await alerts()).toEqual({ items: [{ ...first, quantity: 4, acknowledgedAt }], unacknowledged: 0 });

  await adjust(1.001);
  expect((await admin.post(`/alerts/${first.id}/acknowledge`)).status).toBe(409);
  await adjust(-1);
  expect(await alerts()).toMatchObject({
    items: [{ id: expect.not.stringMatching(first.id) }],
    unacknowledged: 1,
  });
});

test('changing a threshold re-checks the alert, counting a missing level as 0', async () => {
  expect(await setThreshold(0)).toMatchObject({ quantity: 0, alertOpen: true });
  expect(await setThreshold(null)).toMatchObject({ lowThreshold: null, alertOpen: false });
  expect((await alerts()).items).toEqual([]);
});

test('alerts are paged newest first, and the count covers every page', async () => {
  for (const sku of ['A', 'B', 'C']) {
    await setThreshold(1, { productId: (await addProduct(admin, { sku })).id });
    await server.advance(MINUTE);
  }
  expect((await allItems(admin, '/alerts')).map((alert) => alert.sku)).toEqual(['C', 'B', 'A']);
  expect((await ok(admin.get('/alerts?limit=1'))).unacknowledged).toBe(3);
});

const quantities = async () => (await allItems(admin, '/stock')).map((level) => level.quantity).sort();

test('an adjustment that is repeated with another quantity moves nothing, and says what was saved', async () => {
  await adjust(5, { id: sampleId(1) });
  const { status, body } = await admin.post('/stock/adjustments', { ...place, id: sampleId(1), delta: 50 });
  expect([status, body.error.message]).toEqual([409, expect.stringContaining('(5 added to Main store)')]);
  expect(await quantities()).toEqual([5]);
});

test('a transfer moves stock between two stores once, or not at all', async () => {
  const van = await ok(admin.post('/stores', { name: 'Van' }));
  const move = {
    id: sampleId(1),
    productId: place.productId,
    fromStoreId: place.storeId,
    toStoreId: van.id,
    quantity: 2.5,
  };
  const transfer = (fields) => admin.post('/stock/transfers', { ...move, ...fields });
  await adjust(6);
  await setThreshold(4);
  for (const wrong of [{ toStoreId: place.storeId }, { toStoreId: sampleId(2) }, { quantity: -1 }]) {
    expect((await transfer(wrong)).status).toBe(400);
  }
  const moved = { from: { quantity: 3.5, alertOpen: true }, to: { quantity: 2.5 } };
  expect(await Promise.all([ok(transfer()), ok(transfer())])).toMatchObject([moved, moved]);
  expect((await transfer({ quantity: 1 })).body.error.message).toContain(
    '2.5 taken from Main store, 2.5 added to Van',
  );
  expect(await quantities()).toEqual([2.5, 3.5]);
});

test('a product has no alert while it is retired', async () => {
  const setActive = (active) => ok(admin.patch(`/products/${place.productId}`, { active }));
  await setThreshold(5);
  await setActive(false);
  expect(await alerts()).toEqual({ items: [], unacknowledged: 0 });
  expect(await adjust(1)).toMatchObject({ alertOpen: false, lowThreshold: 5 });
  await setActive(true);
  expect(await alerts()).toMatchObject({ items: [{ quantity: 1 }], unacknowledged: 1 });
});

test('the upgrade closes the alerts of products that were already retired', async () => {
  const tee = await addProduct(admin, { sku: 'T' });
  await setThreshold(5);
  await setThreshold(5, { productId: tee.id });
  await server.db.updateTable('products').set({ active: 0 }).where('id', '=', place.productId).execute();
  await closeAlertsOfRetiredProducts(server);
  expect(await alerts()).toMatchObject({ items: [{ sku: 'T' }], unacknowledged: 1 });
});

test('products are narrowed to those that one store holds, or is low on', async () => {
  const van = await ok(admin.post('/stores', { name: 'Van' }));
  const tee = await addProduct(admin, { sku: 'T' });
  await adjust(-1);
  await adjust(1, { storeId: van.id, productId: tee.id });
  const skus = async (query) => (await allItems(admin, `/products?${query}`)).map(({ sku }) => sku);
  expect(await skus(`storeId=${van.id}&stocked=true`)).toEqual(['T']);
  expect(await skus(`storeId=${van.id}&low=true`)).toEqual([]);
  expect(await skus(`storeId=${place.storeId}&low=true`)).toEqual(['BV-15']);
});
