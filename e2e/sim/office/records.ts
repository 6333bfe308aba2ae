import type { Page } from '@jobcard/domain';
import { FIRST_FIELDS } from '../company';
import type { Listed, World } from '../world';
import { ask, enter } from './desk';

// What a manager does to clients, the catalogue and phones.

const patch = (world: World, name: string, url: string, body: object): Promise<unknown> =>
  ask(world, name, { method: 'PATCH', url, body });

/** A record that the last backup lacks. */
export async function addRecord(world: World): Promise<void> {
  const number = world.serial();
  const bodies = {
    clients: { name: `Sample Client ${number}`, address: `${number} Sample Street` },
    products: { sku: `N${number}`, name: `Valve ${number}`, unit: 'each', unitPriceCents: 700 },
    stores: { name: `Bakkie ${number}` },
    templates: { name: `Check ${number}`, fields: FIRST_FIELDS },
  } satisfies Partial<Record<Listed, object>>;
  const kind = world.random.weighted({ clients: 1, products: 1, stores: 1, templates: 1 });
  const added = await ask<{ id: string }>(world, `add to ${kind}`, {
    method: 'POST',
    url: `/${kind}`,
    body: bodies[kind],
  });
  if (!added) return;
  world.learnOf(kind, added.id);
  world.record.officeDid({ kind: 'record' });
}

export async function editContact(world: World, jobId: string): Promise<void> {
  const clientId = world.random.pick(world.stage.clientIds);
  const name = world.random.chance(0.5) ? 'contactName' : 'email';
  const value = `contact${world.serial()}@example.com`;
  if (await patch(world, 'edit a contact', `/clients/${clientId}`, { [name]: value }))
    enter(world, jobId, { kind: 'edit', field: { of: 'contact', clientId, name }, value });
}

export function renameClient(world: World): Promise<unknown> {
  const number = world.serial();
  const body = { name: `Renamed Client ${number}`, address: `${number} Other Street` };
  return patch(world, 'rename a client', `/clients/${world.some('clients')}`, body);
}

export const deleteClient = (world: World): Promise<unknown> =>
  ask(world, 'delete a client', { method: 'DELETE', url: `/clients/${world.stage.clientIds.at(-1)}` });

export function changeProduct(world: World): Promise<unknown> {
  const { random } = world;
  const body = random.chance(0.7)
    ? { unitPriceCents: random.int(100, 9_000) }
    : { active: random.chance(0.5) };
  return patch(world, 'change a product', `/products/${world.some('products')}`, body);
}

export function renameProduct(world: World): Promise<unknown> {
  const number = world.serial();
  const body = { name: `Valve ${number}, renamed`, sku: `R${number}`, unit: 'box' };
  return patch(world, 'rename a product', `/products/${world.some('products')}`, body);
}

export async function changeRate(world: World): Promise<void> {
  if (await patch(world, 'change the rate', '/company', { hourlyRateCents: world.random.int(1, 900) * 100 }))
    world.record.officeDid({ kind: 'record' });
}

export async function reviseForm(world: World): Promise<void> {
  const number = world.serial();
  const extra = { key: `extra${number}`, label: 'Extra check', type: 'text', required: true };
  const body = { name: `Check ${number}`, fields: [...FIRST_FIELDS, extra] };
  if (
    await ask(world, 'revise a form', { method: 'PUT', url: `/templates/${world.some('templates')}`, body })
  )
    world.record.officeDid({ kind: 'record' });
}

export async function adjustStock(world: World): Promise<void> {
  const { random } = world;
  const place = { storeId: world.some('stores'), productId: world.some('products') };
  const thousandths = random.int(1, 20_000) * random.pick([1, -1]);
  const body = { ...place, delta: thousandths / 1_000 };
  if (await ask(world, 'adjust stock', { method: 'POST', url: '/stock/adjustments', body }))
    world.record.officeDid({ kind: 'adjustment', ...place, thousandths });
}

export async function signOutPhone(world: World): Promise<void> {
  const { items } = await world.office.must<Page<{ id: string; userId: string }>>('GET', '/phones');
  const phone = world.random.pick(items);
  if (!phone) return;
  await ask(world, 'sign out a phone', { method: 'DELETE', url: `/phones/${phone.id}` });
  for (const handset of world.handsets) handset.mayBeSignedOut ||= handset.user.id === phone.userId;
}
