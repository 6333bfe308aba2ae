// Run once for each release: npx tsx e2e/operations/recordRelease.ts
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Client, Company, SavedExport, JobDetail, JobListItem, Page, PullReply } from '@jobcard/domain';
import { version } from '../../package.json';
import { enterSampleCompany, SIGN_INS } from '../../scripts/demo/sampleCompany';
import { backUp } from '../../server/src/backup/backUp';
import { startServer } from '../../server/src/serve/server';
import { readDataSettings, readServerSettings } from '../../server/src/settings';
import type { Api } from '../support/api';
import { signIn } from '../support/company';
import { doJob } from '../support/fieldWork';
import { FIXTURES, replyTo, type Recording } from './support/recording';

const LISTS = [
  '/company',
  '/billing',
  '/users',
  '/phones',
  '/clients',
  '/products',
  '/stores',
  '/stock',
  '/alerts',
  '/templates',
  '/jobs',
  '/jobs?q=lodge',
  '/exports',
  '/exports/settings',
];

/** A call-out with a typed part, which a manager matches to a listed client and whose late note they dismiss. */
async function enterCallOut(office: Api, phone: Api): Promise<void> {
  const jobId = randomUUID();
  const send = (entity: string, entityId: string, payload: object): Promise<unknown> =>
    phone.post('/sync/outbox', { ops: [{ id: randomUUID(), entity, entityId, op: 'upsert', payload }] });
  const now = new Date().toISOString();
  const client = { id: randomUUID(), name: 'Sample Neighbour', address: '9 Sample Road' };
  await send('callOut', jobId, { jobId, description: 'Burst pipe', openedAt: now, client });
  await send('jobProduct', randomUUID(), {
    jobId,
    description: 'Brass elbow',
    quantity: 1,
    unitPriceCents: null,
  });
  await doJob(phone, jobId, {});
  const [listed] = (await office.get<Page<Client>>('/clients')).items;
  await office.post(`/jobs/${jobId}/review`, { decision: 'accept', clientId: listed?.id });
  await send('job', jobId, { updatedAt: now, notes: 'Forgot to say' });
  await office.post(`/jobs/${jobId}/review`, { decision: 'dismiss' });
}

/** Fills the tables that the sample company leaves empty. */
async function enterTheRest(url: string): Promise<Omit<Recording, 'now' | 'replies'>> {
  const [admin, technician] = [await signIn(url, SIGN_INS.admin), await signIn(url, SIGN_INS.technician)];
  const { api } = admin;
  await api.post('/billing/purchase', { plan: 'yearly' });
  await api.post('/users', { email: 'invited@example.com', fullName: 'Sample Invitee', role: 'employee' });
  await api.put('/exports/settings/quickbooks', { taxCode: 'Sample', dueDays: 7 });
  const [first, second] = (await api.get<Page<JobListItem>>('/jobs?status=scheduled')).items;
  if (!first || !second) throw new Error('The sample company needs two scheduled jobs.');
  // The same hours on both, which flags the overlap.
  const { ops } = await doJob(technician.api, first.id, { notes: 'Kraan herstel ✓ “ê”\nSecond line' });
  await doJob(technician.api, second.id, { complete: false });
  await api.patch(`/jobs/${second.id}`, { assigneeId: admin.id });
  await enterCallOut(api, technician.api);
  const { since } = await technician.api.get<PullReply>('/sync');
  return {
    admin: { email: admin.email, password: admin.password },
    phone: { refreshToken: technician.refreshToken, ops, since },
  };
}

async function everyPath(api: Api): Promise<string[]> {
  const jobPaths = (await api.get<Page<JobListItem>>('/jobs')).items.map(({ id }) => `/jobs/${id}`);
  const jobs = await Promise.all(jobPaths.map((path) => api.get<JobDetail>(path)));
  const imageKeys = jobs.flatMap(({ photos, signature, heldOps }) => [
    ...photos.map(({ remoteKey }) => remoteKey),
    ...[signature, ...heldOps].map((part) => part?.imageKey),
  ]);
  const exports = await api.get<Page<SavedExport>>('/exports');
  const { logoUrl } = await api.get<Company>('/company');
  return [
    ...LISTS,
    ...jobPaths,
    ...imageKeys.flatMap((key) => (key ? [`/media/${key}`] : [])),
    ...exports.items.flatMap(({ files }) => files.map(({ url }) => url)),
    ...(logoUrl ? [logoUrl] : []),
  ];
}

const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'jobcard-')), PORT: '0', LOG_LEVEL: 'error' };
const server = await startServer({ ...readDataSettings(env), ...readServerSettings(env) }, env.DATA_DIR);
try {
  await enterSampleCompany(server.url);
  const people = await enterTheRest(server.url);
  const { api } = await signIn(server.url, SIGN_INS.admin);
  const recording: Recording = { now: Date.now(), ...people, replies: {} };
  for (const path of await everyPath(api)) recording.replies[path] = await replyTo(api, path);
  await backUp(readDataSettings(env), join(FIXTURES, version, 'backup'));
  writeFileSync(join(FIXTURES, version, 'recording.json'), `${JSON.stringify(recording)}\n`);
} finally {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
}
