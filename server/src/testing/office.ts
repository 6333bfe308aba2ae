import { ok, type Caller, type Reply } from './caller';

type Fields = Record<string, unknown>;
type Created = Promise<Reply['body']>;

export const addClient = (caller: Caller, fields: Fields = {}): Created =>
  ok(caller.post('/clients', { name: 'Sample Client', address: '1 Sample Street', ...fields }));

export const addProduct = (caller: Caller, fields: Fields = {}): Created =>
  ok(
    caller.post('/products', {
      sku: 'BV-15',
      name: 'Ball valve',
      unit: 'each',
      unitPriceCents: 15_000,
      ...fields,
    }),
  );

/** Every item of a list, fetched two at a time. */
export async function allItems(caller: Caller, url: string): Promise<Reply['body'][]> {
  const items: Reply['body'][] = [];
  let next = '';
  do {
    const page = await ok(caller.get(`${url}${url.includes('?') ? '&' : '?'}limit=2&after=${next}`));
    items.push(...page.items);
    next = page.next;
  } while (next);
  return items;
}

export function fileForm(bytes: Buffer, name = 'logo.png', type = 'image/png'): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}
