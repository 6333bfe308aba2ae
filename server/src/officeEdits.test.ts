import { HOUR } from '@jobcard/domain';
import { sampleTemplate } from '@jobcard/domain/samples';
import { beforeEach, expect, test } from 'vitest';
import { ok } from './testing/caller';
import { hour, opOf, pullPage, startField } from './testing/field';

const form = { name: 'Sample form', fields: sampleTemplate().fields };

let field, templateId;
beforeEach(async () => {
  field = await startField();
  templateId = (await ok(field.admin.post('/templates', form))).id;
  await field.addJob({ templateIds: [templateId] });
});

// prettier-ignore
test.each([
  ['an edited client', (f) => f.admin.patch(`/clients/${f.clientId}`, { address: 'Moved' }), { clients: [{ address: 'Moved' }] }],
  ['a deleted client', (f) => f.admin.delete(`/clients/${f.clientId}`), { clients: [{ deleted: true }] }],
  ['a new product', (f) => f.admin.post('/products', { sku: 'N', name: 'New', unit: 'm', unitPriceCents: 1 }), { products: [{ sku: 'N' }] }],
  ['a retired product', (f) => f.admin.patch(`/products/${f.productId}`, { active: false }), { products: [{ active: false }] }],
  ['a new store', (f) => f.admin.post('/stores', { name: 'Yard' }), { stores: [{ name: 'Yard' }] }],
  ['a renamed store', (f) => f.admin.patch(`/stores/${f.storeId}`, { name: 'Yard' }), { stores: [{ name: 'Yard' }] }],
  ['an adjustment', (f) => f.admin.post('/stock/adjustments', { storeId: f.storeId, productId: f.productId, delta: -3 }), { stockLevels: [{ quantity: 7 }] }],
  ['a new version of a form', (f) => f.admin.put(`/templates/${templateId}`, form), { templates: expect.arrayContaining([expect.objectContaining({ version: 2 })]) }],
  ['an archived form', (f) => f.admin.patch(`/templates/${templateId}`, { archived: true }), { templates: [{ archived: true }] }],
  ['a new hourly rate', (f) => f.admin.patch('/company', { hourlyRateCents: 1 }), { company: { hourlyRateCents: 1 }, products: [] }],
])("%s is in a phone's next pull", async (_name, edit, expected) => {
  const { since } = await pullPage(field.technician);
  await ok(edit(field));
  expect(await pullPage(field.technician, since)).toMatchObject(expected);
});

test("the office's edit of a client and a phone's earlier offline edit merge field by field", async () => {
  const { admin, clientId, job, server } = field;
  const offline = {
    jobId: job.id,
    updatedAt: hour(0.5),
    contactName: 'From the phone',
    phone: '082 123 4567',
  };
  await server.advance(HOUR);
  await ok(
    admin.patch(`/clients/${clientId}`, { name: 'Renamed', contactName: 'From the office', phone: null }),
  );
  expect(await field.send(opOf('client', clientId, offline))).toEqual(['applied']);
  expect(await ok(admin.get(`/clients/${clientId}`))).toMatchObject({
    name: 'Renamed',
    contactName: 'From the office',
    phone: '+27821234567',
  });
});
