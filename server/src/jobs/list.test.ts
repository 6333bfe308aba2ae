import { formatJobNumber } from '@jobcard/domain';
import { sampleCard, sampleId } from '@jobcard/domain/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertJobs } from '../db/schema/jobCards';
import { cardColumns } from '../db/schema/jobs';
import { ok } from '../testing/caller';
import { hour, startField } from '../testing/field';
import { addClient, allItems } from '../testing/office';

let field, admin;
beforeEach(async () => {
  field = await startField();
  admin = field.admin;
});

const numbers = async (query) =>
  (await allItems(admin, `/jobs?${query}`)).map((job) => Number(job.number.slice(3)));
const search = (q, rest = '') => numbers(`q=${encodeURIComponent(q)}${rest}`);

test('a listed job names its client and its assignee', async () => {
  expect(await allItems(admin, '/jobs')).toEqual([
    {
      id: field.job.id,
      number: 'JC-00001',
      status: 'scheduled',
      description: 'Fix the leak',
      scheduledAt: hour(-4),
      completedAt: null,
      clientId: field.clientId,
      clientName: 'Sample Client',
      assigneeId: field.technician.user.id,
      assigneeName: 'Sample Technician',
      needsReview: false,
    },
  ]);
});

test('open jobs come soonest first across their statuses, and all jobs highest number first', async () => {
  const jobs = [];
  for (const at of [5, 1, 1, -9, 1]) jobs.push(await field.addJob({ scheduledAt: hour(at) }));
  await field.send(jobs[0].start(), jobs[2].start());
  expect(await numbers('status=scheduled,in_progress')).toEqual([5, 1, 3, 4, 6, 2]);
  expect(await numbers('status=in_progress')).toEqual([4, 2]);
  expect(await numbers('')).toEqual([6, 5, 4, 3, 2, 1]);
});

test('finished jobs come last completed first', async () => {
  const jobs = [field.job, await field.addJob(), await field.addJob()];
  for (const [at, job] of jobs.entries()) {
    const ops = job.wholeCard(-10 * (at + 1));
    ops.at(-1).payload.completedAt = hour([-1, -3, -2][at]);
    await field.send(...ops);
  }
  expect(await numbers('status=completed,invoiced')).toEqual([1, 3, 2]);
});

test('jobs are narrowed by assignee and by need of review', async () => {
  await field.addJob({ assigneeId: admin.user.id });
  await ok(admin.post(`/jobs/${field.job.id}/cancel`));
  await field.send(field.job.line(1));
  expect(await numbers(`assigneeId=${admin.user.id}`)).toEqual([2]);
  expect([await numbers('needsReview=true'), await numbers('needsReview=true&status=scheduled')]).toEqual([
    [1],
    [],
  ]);
});

test.each(['status=open', 'status=scheduled,', 'assigneeId=7', 'needsReview=yes', 'after=e30'])(
  '?%s is refused',
  async (query) => {
    expect((await admin.get(`/jobs?${query}`)).status).toBe(400);
  },
);

/** Enough other jobs that a search goes through the text index. */
function addBacklog() {
  const rows = Array.from({ length: 1_100 }, (_, at) => {
    const plan = { id: sampleId(at), number: formatJobNumber(5_000 + at), description: 'Service' };
    const card = sampleCard({ ...plan, clientId: field.clientId, assigneeId: admin.user.id });
    const fixed = {
      companyId: admin.company.id,
      needsReview: 0,
      reviewVersion: 0,
      onPhoneUntil: 0,
      changedAt: 0,
    };
    return { id: card.id, sequence: 5_000 + at, ...fixed, ...cardColumns(card) };
  });
  return insertJobs(field.server.db, rows);
}

describe.each([
  ['a few jobs', async () => {}],
  ['many jobs', addBacklog],
])('a search among %s', (_name, fill) => {
  let client, geyser;
  beforeEach(async () => {
    client = await addClient(admin, { name: 'Môre Kafee' });
    geyser = await field.addJob({ clientId: client.id, description: 'Geyser leaks, 100% full' });
    await field.addJob({ description: 'Check DB_2 at C:\\pump "north" [a*b] 🔧 leak' });
    await field.addJob({ clientId: client.id, description: 'Reën drain, 1000 l full' });
    await fill();
    await (await startField(field.server)).addJob({ description: 'Geyser leaks next door' });
  });

  test('finds by number, client or description, taking every character as text', async () => {
    // prettier-ignore
    const expected = {
      'JC-00002': [2], jc3: [3], 'JC 4': [4], '00001': [1], MORE: [4, 2], 'kafée REEN': [4], leak: [3, 2, 1], 'more leak': [2],
      '100%': [2], '%': [2], _: [3], db_2: [3], 'd_ain': [], ':\\pump': [3], '"north"': [3], '[a*b]': [3], '🔧': [3], db: [3],
      'db leak': [3], 'leak OR drain': [], absent: [], door: [],
    };
    const found = {};
    for (const q of Object.keys(expected)) found[q] = await search(q);
    expect(found).toEqual(expected);
  });

  test('keeps to the other filters', async () => {
    await field.send(geyser.start());
    expect([
      await search('leak', '&status=scheduled'),
      await search('leak', '&status=in_progress,scheduled'),
    ]).toEqual([
      [3, 1],
      [3, 2, 1],
    ]);
  });

  test('follows an edited description, a change of client and a renamed client', async () => {
    await ok(admin.patch(`/jobs/${geyser.id}`, { description: 'Thermostat' }));
    await ok(admin.patch(`/jobs/${field.job.id}`, { clientId: client.id }));
    await ok(admin.patch(`/clients/${client.id}`, { name: 'Aand Bistro' }));
    expect([
      await search('geyser'),
      await search('thermo'),
      await search('kafee'),
      await search('bistro'),
    ]).toEqual([[], [2], [], [4, 2, 1]]);
  });
});
