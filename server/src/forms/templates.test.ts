import { sampleTemplate } from '@jobcard/domain/samples';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { allItems } from '../testing/office';
import { startServer } from '../testing/server';

const { id, name, fields } = sampleTemplate();
const url = `/templates/${id}`;

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
  await ok(admin.post('/templates', { id, name, fields }));
});

test('a form comes back as it was saved, as version 1', async () => {
  expect(await ok(admin.get(url))).toEqual(sampleTemplate());
});

test('each save is the next version, and earlier versions never change', async () => {
  const saves = await Promise.all(
    [1, 2].map((count) => ok(admin.put(url, { name: 'Shorter', fields: fields.slice(0, count) }))),
  );
  expect(saves.map((saved) => saved.version).sort()).toEqual([2, 3]);
  expect(await allItems(admin, '/templates')).toEqual(saves.filter((saved) => saved.version === 3));
  const first = await server.db
    .selectFrom('templates')
    .selectAll()
    .where('version', '=', 1)
    .executeTakeFirst();
  expect([first.name, JSON.parse(first.fields)]).toEqual([name, fields]);
});

test('an archived form is listed only when asked for, and can be brought back', async () => {
  await ok(admin.patch(url, { archived: true }));
  await ok(admin.put(url, { name, fields }));
  expect(await allItems(admin, '/templates')).toEqual([]);
  expect(await allItems(admin, '/templates?archived=true')).toMatchObject([
    { id, version: 2, archived: true },
  ]);
  await ok(admin.patch(url, { archived: false }));
  expect(await allItems(admin, '/templates')).toHaveLength(1);
});

test('forms are paged by name', async () => {
  for (const other of ['Site audit', 'alarm test'])
    await ok(admin.post('/templates', { name: other, fields }));
  expect((await allItems(admin, '/templates')).map((form) => form.name)).toEqual([
    'alarm test',
    name,
    'Site audit',
  ]);
});

test('a wrong field is named by its path, and makes no version', async () => {
  const { status, body } = await admin.put(url, { name, fields: [fields[0], { ...fields[4], options: [] }] });
  expect([status, body.error.fields]).toEqual([400, { 'fields[1].options': 'Add at least one option.' }]);
  expect((await ok(admin.get(url))).version).toBe(1);
});

test('a form past the size of a request is refused, naming the limit', async () => {
  const options = Array.from({ length: 50 }, (_, at) => `${at}`.padEnd(200, 'x'));
  const largest = Array.from({ length: 200 }, (_, at) => ({ ...fields[4], key: `k${at}`, options }));
  expect((await admin.put(url, { name, fields: largest })).body.error?.message).toMatch(/at most 1 MB/);
});

test('of two edits of one version the later is refused, and a repeat of the earlier does nothing', async () => {
  const edit = (count) => admin.put(url, { name, fields: fields.slice(count), baseVersion: 1 });
  const saved = await ok(edit(1));
  expect(await edit(2)).toMatchObject({
    status: 409,
    body: { error: { message: expect.stringContaining('Version 2') } },
  });
  expect([await ok(edit(1)), await ok(admin.get(url))]).toEqual([saved, saved]);
});

test('a form has a size limit, and a page of large ones ends early', async () => {
  const options = Array.from({ length: 50 }, (_, at) => `${at}`.padEnd(190, '.'));
  const choices = (length) =>
    Array.from({ length }, (_, at) => ({
      key: `k${at}`,
      label: 'Choose',
      type: 'choice',
      options,
      required: false,
    }));
  expect((await admin.post('/templates', { name, fields: choices(11) })).body.error.message).toContain(
    'at most 100000 characters',
  );
  for (let count = 0; count < 12; count++)
    await ok(admin.post('/templates', { name: 'A large one', fields: choices(10) }));
  const { items, next } = await ok(admin.get('/templates'));
  expect([items.length, (await ok(admin.get(`/templates?after=${next}`))).items.length]).toEqual([11, 2]);
});
