import { sampleId, sampleTemplate } from '@jobcard/domain/samples';
import { describe, expect, test } from 'vitest';
import { ok } from './testing/caller';
import { allItems } from './testing/office';
import { startServer } from './testing/server';

const id = sampleId(1);
const { fields } = sampleTemplate();

describe.each([
  ['/clients', { address: '1 Sample Street' }],
  ['/products', { sku: 'A', unit: 'm', unitPriceCents: 1 }],
  ['/stores', {}],
  ['/templates', { fields }],
])('POST %s with an id', (url, rest) => {
  const withId = async (caller) => (await allItems(caller, url)).filter((item) => item.id === id);

  test('creates once, however often and however soon it is repeated', async () => {
    const admin = await (await startServer()).signUp();
    const replies = await Promise.all(
      [1, 2, 3].map(() => ok(admin.post(url, { id, name: 'First', ...rest }))),
    );
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect(await withId(admin)).toMatchObject([replies[0]]);
  });

  test('and other values is refused, and says what was saved', async () => {
    const admin = await (await startServer()).signUp();
    await ok(admin.post(url, { id, name: 'First', ...rest }));
    expect(await admin.post(url, { id, name: 'Second', ...rest })).toMatchObject({
      status: 409,
      body: { error: { code: 'taken', fields: { id: expect.stringContaining('(First)') } } },
    });
    expect(await withId(admin)).toMatchObject([{ name: 'First' }]);
  });

  test('is still a true repeat after an edit, and with its fields in another order', async () => {
    const admin = await (await startServer()).signUp();
    await ok(admin.post(url, { id, name: 'First', ...rest }));
    const edit = url === '/templates' ? admin.put : admin.patch;
    await ok(edit(`${url}/${id}`, { name: 'Edited', ...rest }));
    expect(await ok(admin.post(url, { ...rest, name: 'First', id }))).toMatchObject({ name: 'Edited' });
    expect(await withId(admin)).toMatchObject([{ name: 'Edited' }]);
  });

  test('that another company has used makes a separate record', async () => {
    const server = await startServer();
    const [ours, theirs] = [await server.signUp(), await server.signUp()];
    await ok(theirs.post(url, { id, name: 'Theirs', ...rest }));
    expect(await ok(ours.post(url, { id, name: 'Ours', ...rest }))).toMatchObject({ id, name: 'Ours' });
    expect([await withId(ours), await withId(theirs)]).toMatchObject([
      [{ name: 'Ours' }],
      [{ name: 'Theirs' }],
    ]);
  });
});
