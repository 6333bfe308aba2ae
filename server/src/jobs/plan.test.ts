import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@jobcard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { hour, startField, type Field } from '../testing/field';

let field: Field;
beforeEach(async () => {
  field = await startField();
});

const plan = (fields = {}) => ({
  clientId: field.clientId,
  assigneeId: field.technician.user.id,
  description: 'Service the pump',
  scheduledAt: hour(24),
  ...fields,
});
const patch = (fields: object) => field.admin.patch(`/jobs/${field.job.id}`, fields);
const FORM = { name: 'Form', fields: [{ key: 'a', label: 'A', type: 'text', required: false }] };

describe('creating a job', () => {
  test('numbers jobs in sequence for each company, also when they come at once', async () => {
    const jobs = await Promise.all([1, 2, 3].map(() => ok(field.admin.post('/jobs', plan()))));
    expect(jobs.map((job) => job.number).sort()).toEqual(['JC-00002', 'JC-00003', 'JC-00004']);
    expect((await (await startField(field.server)).detail()).number).toBe('JC-00001');
  });

  test('twice with one id makes one job', async () => {
    const input = plan({ id: randomUUID() });
    const first = await ok(field.admin.post('/jobs', input));
    expect(await ok(field.admin.post('/jobs', input))).toEqual(first);
    expect((await ok(field.admin.post('/jobs', plan()))).number).toBe('JC-00003');
  });

  test("refuses another company's or a retired client, user or form, beside its field", async () => {
    const { admin } = field;
    const stranger = await startField(field.server);
    const refusedFields = async (fields: object) =>
      Object.keys((await admin.post('/jobs', plan(fields))).body.error.fields);
    const [own, theirs] = [
      await ok(admin.post('/templates', FORM)),
      await ok(stranger.admin.post('/templates', FORM)),
    ];
    const leaver = await field.server.addUser(admin);
    const { id: deletedId } = await ok(admin.post('/clients', { name: 'Gone', address: 'Gone' }));
    await ok(admin.patch(`/templates/${own.id}`, { archived: true }));
    await ok(admin.patch(`/users/${leaver.user.id}`, { active: false }));
    await ok(admin.delete(`/clients/${deletedId}`));

    for (const clientId of [stranger.clientId, deletedId])
      expect(await refusedFields({ clientId })).toEqual(['clientId']);
    for (const { user } of [stranger.technician, leaver])
      expect(await refusedFields({ assigneeId: user.id })).toEqual(['assigneeId']);
    for (const { id } of [own, theirs])
      expect(await refusedFields({ templateIds: [id] })).toEqual(['templateIds']);
  });

  test('is blocked once the trial has expired, while reading goes on', async () => {
    await field.server.advance(30 * DAY);
    expect((await field.admin.post('/jobs', plan())).status).toBe(402);
    expect((await field.detail()).status).toBe('scheduled');
  });
});

describe('editing a job', () => {
  test('records what changed, and keeps a client that has since been deleted', async () => {
    await ok(field.admin.delete(`/clients/${field.clientId}`));
    const { history } = await ok(patch(plan({ assigneeId: field.admin.user.id })));
    expect(history.map((entry) => entry.summary)).toEqual([
      'Job created for Sample Technician',
      'Reassigned to Sample Admin',
      'Moved from 6 Jan 2027, 04:00 to 7 Jan 2027, 08:00',
      'Description changed',
    ]);
  });

  test("keeps the note that the office replaces, even after the server's clock has stepped back", async () => {
    await field.send(field.job.notes('From the field', 0));
    await field.server.advance(-HOUR);
    const { notes, history } = await ok(patch({ notes: 'From the office' }));
    expect(notes).toBe('From the office');
    expect(history.at(-1)).toMatchObject({ kind: 'lost', summary: 'Notes, not kept: From the field' });
  });

  test('changes only the notes once it is completed, and cannot cancel it', async () => {
    await field.send(...field.job.wholeCard());
    expect((await patch({ scheduledAt: hour(9) })).status).toBe(409);
    expect((await field.admin.post(`/jobs/${field.job.id}/cancel`)).status).toBe(409);
    expect((await ok(patch({ notes: 'Checked' }))).history.at(-1).kind).toBe('corrected');
  });

  test('is refused once it is cancelled, and a second cancel changes nothing', async () => {
    const cancelled = await ok(field.admin.post(`/jobs/${field.job.id}/cancel`));
    expect(await ok(field.admin.post(`/jobs/${field.job.id}/cancel`))).toEqual(cancelled);
    expect((await patch({ description: 'Again' })).status).toBe(409);
  });
});

test("another company's job answers as one that does not exist, and employees are kept out", async () => {
  const stranger = await field.server.signUp();
  const path = `/jobs/${field.job.id}`;
  const calls = (user) => [
    user.get(path),
    user.patch(path, { description: 'Mine' }),
    user.post(`${path}/cancel`),
    user.post(`${path}/review`, { decision: 'accept' }),
    user.post(`${path}/corrections`, { changes: [field.job.line(1)] }),
  ];
  expect((await Promise.all(calls(stranger))).map((reply) => reply.status)).toEqual(Array(5).fill(404));
  expect((await Promise.all(calls(field.technician))).map((reply) => reply.status)).toEqual(
    Array(5).fill(403),
  );
});
