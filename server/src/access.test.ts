import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sampleTemplate } from '@jobcard/domain/samples';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { issueLinkToken } from './accounts/links';
import { setSubscriptionStatus } from './billing/service';
import { writeCompany } from './db/write';
import { markRecovered } from './jobs/recovered';
import { ok } from './testing/caller';
import { hour, sampleImage, startField, uploadFile } from './testing/field';
import { addClient, addProduct, fileForm } from './testing/office';
import { startServer, TEST_PASSWORD } from './testing/server';

const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .png()
  .toBuffer();
const form = { name: 'Sample form', fields: sampleTemplate().fields };
const range = { from: '2027-01-01', to: '2027-01-31', format: 'generic' };
const email = () => `${randomUUID()}@example.com`;
const place = ({ storeId, productId }) => ({ storeId, productId });
const credentials = (field) => ({ email: field.admin.user.email, password: TEST_PASSWORD });

async function session({ server, ...field }) {
  return { refreshToken: (await ok(server.anonymous.post('/auth/login', credentials(field)))).refreshToken };
}

async function link({ server, admin }) {
  const { user } = await server.addUser(admin);
  return issueLinkToken({ ...server.app.context, now: server.clock.now }, user.id);
}

async function completedJob(field) {
  const job = await field.addJob();
  // Each on a day of its own, since time that overlaps would keep the job out of exports.
  await field.send(...job.wholeCard(-24 * ++field.jobsDone));
  return job;
}

async function jobToReview(field) {
  const job = await completedJob(field);
  await field.send(job.line(1));
  return job;
}

async function recoveredJob(field) {
  const { id } = await completedJob(field);
  await writeCompany(field.server.app.context, field.admin.company.id, (write) => markRecovered(write, [id]));
  return id;
}

async function uploadedImage({ technician, job }) {
  return (await ok(uploadFile(technician, job.id, randomUUID()))).remoteKey;
}

async function sparePhone({ server, admin }) {
  const { user, get } = await server.addUser(admin);
  await ok(get('/sync'));
  return (await ok(admin.get(`/phones?userId=${user.id}`))).items[0];
}

function photoForm() {
  const photo = fileForm(sampleImage());
  photo.set('id', randomUUID());
  return photo;
}

const BLOCKED = 402;
const WORKS = 'works';
/** The route names no record, so another company's admin gets their own. */
const OWN = 'own';

/**
 * What each route must do, written without looking at what it declares:
 * [the lowest role that may call it, once expired, for another company, a valid call].
 */
// prettier-ignore
const EXPECTED = {
  'GET /health': ['anyone', WORKS, OWN],
  'GET /logos/:id/:file': ['anyone', WORKS, OWN, async (f) => ({ url: (await ok(f.admin.put('/company/logo', fileForm(png)))).logoUrl })],
  'POST /auth/signup': ['anyone', WORKS, OWN, () => ({ body: { companyName: 'New', fullName: 'New', email: email(), password: TEST_PASSWORD } })],
  'POST /auth/login': ['anyone', WORKS, OWN, (f) => ({ body: credentials(f) })],
  'POST /auth/password': ['anyone', WORKS, OWN, async (f) => ({ body: { token: await link(f), password: TEST_PASSWORD } })],
  'POST /auth/refresh': ['anyone', WORKS, OWN, async (f) => ({ body: await session(f) })],
  'POST /auth/logout': ['anyone', WORKS, OWN, async (f) => ({ body: await session(f) })],

  'GET /me': ['employee', WORKS, OWN],
  'GET /sync': ['employee', WORKS, OWN],
  'POST /sync/outbox': ['employee', WORKS, 200, (f) => ({ body: { ops: [f.job.line(1)] } })],
  'POST /jobs/:id/photos': ['assignee', WORKS, 404, (f) => ({ id: f.job.id, body: photoForm() })],
  'GET /jobs/:id/photos/:file': ['assignee', WORKS, 404, async (f) => ({ url: `/jobs/${f.job.id}/photos/${await uploadedImage(f)}` })],
  'PATCH /jobs/:id/photos/:file': ['assignee', WORKS, 404, async (f) => ({ url: `/jobs/${f.job.id}/photos/${await uploadedImage(f)}`, headers: { 'upload-offset': '0' } })],
  'GET /media/:id': ['employee', WORKS, 404, async (f) => ({ id: await uploadedImage(f) })],

  'GET /company': ['manager', WORKS, OWN],
  'PATCH /company': ['admin', BLOCKED, OWN, () => ({ body: { hourlyRateCents: 50_000 } })],
  'PUT /company/logo': ['admin', BLOCKED, OWN, () => ({ body: fileForm(png) })],
  'DELETE /company/logo': ['admin', BLOCKED, OWN],
  'GET /users': ['manager', WORKS, OWN],
  'POST /users': ['admin', BLOCKED, OWN, () => ({ body: { email: email(), fullName: 'New', role: 'admin' } })],
  'PATCH /users/:id': ['admin', WORKS, 404, async (f) => ({ id: (await f.server.addUser(f.admin)).user.id, body: { active: false } })],
  'POST /users/:id/reset-link': ['admin', WORKS, 404, (f) => ({ id: f.technician.user.id })],
  'DELETE /users/:id': ['admin', WORKS, 404, async (f) => (await ok(f.admin.post('/users', { email: email(), fullName: 'New', role: 'employee' }))).user],
  'POST /users/checked': ['admin', WORKS, OWN],
  'GET /phones': ['manager', WORKS, OWN],
  'DELETE /phones/:id': ['admin', WORKS, 404, sparePhone],
  'GET /billing': ['manager', WORKS, OWN],
  'POST /billing/purchase': ['admin', WORKS, OWN, () => ({ body: { plan: 'monthly' } })],

  'GET /clients': ['manager', WORKS, OWN],
  'GET /clients/:id': ['manager', WORKS, 404, (f) => ({ id: f.clientId })],
  'POST /clients': ['manager', BLOCKED, OWN, () => ({ body: { name: 'New', address: 'New' } })],
  'PATCH /clients/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.clientId, body: { name: 'Renamed' } })],
  'DELETE /clients/:id': ['manager', BLOCKED, 404, (f) => addClient(f.admin)],
  'GET /products': ['manager', WORKS, OWN],
  'POST /products': ['manager', BLOCKED, OWN, () => ({ body: { sku: randomUUID(), name: 'New', unit: 'm', unitPriceCents: 1 } })],
  'PATCH /products/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.productId, body: { unitPriceCents: 1 } })],
  'GET /stores': ['manager', WORKS, OWN],
  'POST /stores': ['manager', BLOCKED, OWN, () => ({ body: { name: randomUUID() } })],
  'PATCH /stores/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.storeId, body: { name: 'Renamed' } })],
  'GET /stock': ['manager', WORKS, 200, (f) => ({ url: `/stock?productId=${f.productId}` })],
  'POST /stock/adjustments': ['manager', BLOCKED, 400, (f) => ({ body: { ...place(f), delta: 1 } })],
  'POST /stock/transfers': ['manager', BLOCKED, 400, async (f) => ({ body: { productId: f.productId, fromStoreId: f.storeId, toStoreId: (await ok(f.admin.post('/stores', { name: randomUUID() }))).id, quantity: 1 } })],
  'POST /imports/clients': ['manager', BLOCKED, OWN, () => ({ body: fileForm(Buffer.from('Name,Address\nSample Client,1 Sample Street')) })],
  'POST /imports/products': ['manager', BLOCKED, OWN, () => ({ body: fileForm(Buffer.from('SKU,Name,Price\nA,Valve,1')) })],
  'PUT /stock/threshold': ['manager', BLOCKED, 400, (f) => ({ body: { ...place(f), lowThreshold: 1 } })],
  'GET /alerts': ['manager', WORKS, OWN],
  'POST /alerts/:id/acknowledge': ['manager', BLOCKED, 404, (f) => ({ id: f.alertId })],
  'GET /templates': ['manager', WORKS, OWN],
  'GET /templates/:id': ['manager', WORKS, 404, (f) => ({ id: f.templateId })],
  'POST /templates': ['manager', BLOCKED, OWN, () => ({ body: form })],
  'PUT /templates/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.templateId, body: form })],
  'PATCH /templates/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.templateId, body: { archived: true } })],

  'GET /jobs': ['manager', WORKS, 200, (f) => ({ url: `/jobs?q=leak&assigneeId=${f.technician.user.id}` })],
  'GET /jobs/:id': ['manager', WORKS, 404, (f) => f.job],
  'POST /jobs': ['manager', BLOCKED, 400, (f) => ({ body: { clientId: f.clientId, assigneeId: f.technician.user.id, description: 'New', scheduledAt: hour(1) } })],
  'PATCH /jobs/:id': ['manager', BLOCKED, 404, (f) => ({ id: f.job.id, body: { scheduledAt: hour(9) } })],
  'GET /jobs/:id/history': ['manager', WORKS, 404, (f) => f.job],
  'GET /jobs/recovered': ['manager', WORKS, OWN],
  'POST /jobs/recovered': ['manager', WORKS, 200, async (f) => ({ body: { jobIds: [await recoveredJob(f)], invoiced: true } })],
  'POST /jobs/:id/cancel': ['manager', BLOCKED, 404, (f) => f.addJob()],
  'POST /jobs/:id/review': ['manager', WORKS, 404, async (f) => ({ id: (await jobToReview(f)).id, body: { decision: 'dismiss' } })],
  'POST /jobs/:id/labour-rate': ['manager', BLOCKED, 404, (f) => completedJob(f)],
  'POST /jobs/:id/corrections': ['manager', BLOCKED, 404, (f) => completedJob(f).then((job) => ({ id: job.id, body: { changes: [job.line(1)] } }))],

  'GET /jobs/:id/pdf': ['manager', WORKS, 404, (f) => f.job],
  'GET /exports': ['manager', WORKS, OWN],
  'GET /exports/preview': ['manager', WORKS, OWN, () => ({ url: `/exports/preview?${new URLSearchParams(range)}` })],
  'POST /exports': ['manager', WORKS, OWN, () => ({ body: { ...range, markInvoiced: true } })],
  'GET /exports/:id/files/:name': ['manager', WORKS, 404, (f) => ({ url: f.exportUrl })],
  'GET /exports/settings': ['manager', WORKS, OWN],
  'PUT /exports/settings/:format': ['manager', WORKS, OWN, () => ({ url: '/exports/settings/quickbooks', body: { taxCode: 'S', dueDays: 7 } })],
};

const ALLOWED = {
  anyone: ['nobody', 'deactivated', 'employee', 'manager', 'admin'],
  employee: ['employee', 'manager', 'admin'],
  assignee: ['employee'],
  manager: ['manager', 'admin'],
  admin: ['admin'],
};

/** A company with one of everything, so that no list is empty and a leak would show. */
async function busyCompany(server) {
  const field = { ...(await startField(server)), jobsDone: 0 };
  const { admin, storeId } = field;
  await ok(
    admin.put('/stock/threshold', { storeId, productId: (await addProduct(admin)).id, lowThreshold: 1 }),
  );
  await ok(admin.post('/billing/purchase', { plan: 'yearly' }));
  await completedJob(field);
  return Object.assign(field, {
    alertId: (await ok(admin.get('/alerts'))).items[0].id,
    templateId: (await ok(admin.post('/templates', form))).id,
    exportUrl: (await ok(admin.post('/exports', range))).files[0].url,
  });
}

// prettier-ignore
const COMPANY_TABLES = [
  'users', 'purchases', 'clients', 'products', 'stores', 'stockLevels', 'stockMovements', 'stockAlerts',
  'templates', 'jobs', 'jobCards', 'history', 'heldOps', 'files', 'exports', 'exportSettings',
];

async function storedFor(db, companyId) {
  const rows = COMPANY_TABLES.map((table) =>
    db.selectFrom(table).selectAll().where('companyId', '=', companyId).execute(),
  );
  const company = db.selectFrom('companies').selectAll().where('id', '=', companyId).execute();
  return (await Promise.all([company, ...rows]))
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

const idsIn = (text) => text.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

test(
  'every route admits whom it should, keeps companies apart and honours expiry',
  { timeout: 300_000 },
  async () => {
    const server = await startServer({ signUpsPerHour: 100 });
    const routes = server.app.apiRoutes.map(({ method, url }) => `${method} ${url}`);
    expect(routes.toSorted()).toEqual(Object.keys(EXPECTED).sort());

    const field = await busyCompany(server);
    const { admin } = field;
    const stranger = await server.signUp('Another Company');
    const manager = await server.addUser(admin, 'manager');
    const deactivated = await server.addUser(admin, 'admin');
    await ok(admin.patch(`/users/${deactivated.user.id}`, { active: false }));
    const callers = { nobody: server.anonymous, deactivated, employee: field.technician, manager, admin };
    const stored = () => storedFor(server.db, admin.company.id);
    const setStatus = (status) => setSubscriptionStatus(server.app.context, admin.company.id, status);

    for (const route of routes) {
      const [lowest, onceExpired, forStranger, validCall = () => ({})] = EXPECTED[route];
      const [method, pattern] = route.split(' ');
      async function attempt(caller, beforeCall = async () => {}) {
        const { id, url = pattern.replace(':id', id), body, headers } = await validCall(field);
        await beforeCall();
        const before = await stored();
        const reply = await caller[method.toLowerCase()](url, body, headers);
        const outcome = reply.status < 300 ? WORKS : reply.status;
        return { reply, outcome, before, sent: url + JSON.stringify(body) };
      }

      if (lowest !== 'anyone') {
        const { reply, outcome, before, sent } = await attempt(stranger);
        const theirs = new Set(idsIn(before.join()).filter((id) => !sent.includes(id)));
        const label = `${route} as another company`;
        expect
          .soft(forStranger === OWN ? outcome : reply.status, label)
          .toBe(forStranger === OWN ? WORKS : forStranger);
        expect
          .soft(
            idsIn(reply.bytes.toString()).filter((id) => theirs.has(id)),
            label,
          )
          .toEqual([]);
        expect.soft(await stored(), label).toEqual(before);
      }

      for (const [who, caller] of Object.entries(callers)) {
        const { outcome, before } = await attempt(caller);
        const inOffice = who === 'manager' || who === 'admin';
        const refusal = who === 'nobody' ? 401 : lowest === 'assignee' && inOffice ? 404 : 403;
        expect.soft(outcome, `${route} as ${who}`).toBe(ALLOWED[lowest].includes(who) ? WORKS : refusal);
        if (outcome !== WORKS) expect.soft(await stored(), `${route} as ${who}`).toEqual(before);
      }

      const { outcome, before } = await attempt(callers[ALLOWED[lowest].at(-1)], () => setStatus('expired'));
      expect.soft(outcome, `${route} once expired`).toBe(onceExpired);
      if (outcome !== WORKS) expect.soft(await stored(), `${route} once expired`).toEqual(before);
      await setStatus('active');
    }
  },
);

test('docs/api.md lists every route, with who may call it', async () => {
  const manual = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const rows = manual.replace(/\{(\w+)\}/g, ':$1').matchAll(/^\| `([A-Z]+ \S+)` +\| (\w+)/gm);
  const roles = Object.entries(EXPECTED).map(
    ([route, [who]]) => `${route} ${who === 'assignee' ? 'employee' : who}`,
  );
  expect([...rows].map(([, route, who]) => `${route} ${who}`).sort()).toEqual(roles.sort());
});
