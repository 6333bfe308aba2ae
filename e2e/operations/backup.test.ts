import { cpSync, existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { apiAt } from '../support/api';
import { setUpCompany } from '../support/company';
import { sendWork } from '../support/fieldWork';
import { expectWholeCard, waitingCard } from './support/cards';
import { backedUpCompany, rowsOf, signInAgain } from './support/backups';
import {
  DATABASES,
  HAS_POSTGRES,
  jobcard,
  newInstallation,
  serve,
  serveAgain,
  temporaryFolder,
} from './support/jobcard';
import { FIXTURES } from './support/recording';

const digitsOf = ({ number }) => Number(number.slice('JC-'.length));

describe.each(DATABASES)('on %s', (kind) => {
  it("restores last night's backup, and takes today's work again without doubling it", async () => {
    const { settings, server, company, product, card, backup } = await backedUpCompany(kind);
    const { api } = company.technician;
    const before = await api.get('/sync');
    await sendWork(api, card.waiting);
    const lostJob = await company.addJob();
    await server.stop();

    expect((await jobcard(settings, 'restore', backup)).code).toBe(0);
    await serveAgain(settings, server);
    await expectWholeCard(company.admin.api, card.sent);
    expect((await company.job(card.waiting.jobId)).status).toBe('scheduled');
    expect(await company.stockOf(product.id)).toBe(8);

    expect((await company.admin.api.get('/jobs?q=geyser')).items).toHaveLength(2);

    const stale = await api.send('POST', '/sync/outbox', { ops: card.waiting.ops, epoch: before.epoch });
    expect([stale.status, await stale.json()]).toMatchObject([409, { error: { code: 'stale_epoch' } }]);
    const after = await api.get(`/sync?since=${encodeURIComponent(before.since)}`);
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.jobs).toHaveLength(2);

    for (const again of [card.sent, card.waiting]) {
      await sendWork(api, again);
      await expectWholeCard(company.admin.api, again);
    }
    expect(await company.stockOf(product.id)).toBe(6);
    expect(digitsOf(await company.addJob())).toBeGreaterThan(digitsOf(lostJob));
  });

  it('keeps what it replaces as a data folder that can be served, and uses no job number twice', async () => {
    const { settings, server, company, card, backup } = await backedUpCompany(kind);
    await server.stop();
    await jobcard(settings, 'restore', backup);
    const restored = await serveAgain(settings, server);
    await sendWork(company.technician.api, card.waiting);
    const lostJob = await company.addJob();
    // A kill leaves SQLite's newest rows in its journal alone.
    await restored.stop('SIGKILL');

    const { stdout } = await jobcard(settings, 'restore', backup);
    const kept = await serve({ DATA_DIR: /is kept in (.+)/.exec(stdout)[1] });
    await expectWholeCard(apiAt(kept.url, company.admin.accessToken), card.waiting);

    await serveAgain(settings, server);
    expect((await company.job(card.waiting.jobId)).status).toBe('scheduled');
    expect(digitsOf(await company.addJob())).toBeGreaterThan(digitsOf(lostJob));
  });

  it('backs up whole cards with their images while phones are syncing', async () => {
    const settings = await newInstallation(kind);
    const server = await serve(settings);
    const company = await setUpCompany(server.url);
    const product = await company.addProduct({ stock: 1_000 });
    const backup = temporaryFolder();
    const cards = [];
    const sendOne = async () => {
      cards.push(await waitingCard(company, product));
      await sendWork(company.technician.api, cards.at(-1));
    };
    await sendOne();
    let backedUp;
    void jobcard(settings, 'backup', backup).then((ended) => (backedUp = ended));
    while (!backedUp) await sendOne();
    expect(backedUp).toMatchObject({ code: 0, stderr: '' });
    await server.stop();

    const newMachine = await newInstallation(kind);
    expect((await jobcard(newMachine, 'restore', backup)).code).toBe(0);
    await serveAgain(newMachine, server);
    const { admin, stockOf } = await signInAgain(company);
    const replies = await Promise.all(cards.map(({ jobId }) => admin.api.send('GET', `/jobs/${jobId}`)));
    const jobs = await Promise.all(replies.filter(({ ok }) => ok).map((reply) => reply.json()));
    const completed = jobs.filter(({ status }) => status === 'completed');
    expect(completed.length).toBeGreaterThan(0);
    expect(await stockOf(product.id)).toBe(1_000 - 2 * completed.length);
    for (const { id } of completed.filter(({ photos }) => photos[0].remoteKey)) {
      const card = cards.find(({ jobId }) => jobId === id);
      await expectWholeCard(admin.api, card, ['recovered']);
    }
  });

  it('fails a backup that could not find the images', async () => {
    const { settings } = await backedUpCompany(kind);
    renameSync(join(settings.DATA_DIR, 'media'), join(settings.DATA_DIR, 'elsewhere'));
    const { code, stderr } = await jobcard(settings, 'backup', temporaryFolder());
    expect([code, stderr]).toEqual([1, expect.stringContaining('lacks 2 of the images')]);
  });
});

it.runIf(HAS_POSTGRES)('moves every row from SQLite to PostgreSQL and back', async () => {
  const { settings, server, company, card, backup } = await backedUpCompany('SQLite');
  await server.stop();
  const original = rowsOf(settings.DATA_DIR);
  const second = temporaryFolder();
  const postgres = { ...(await newInstallation('PostgreSQL')), ...settings };
  expect((await jobcard(postgres, 'restore', backup)).code).toBe(0);
  expect((await jobcard(postgres, 'backup', second)).code).toBe(0);

  const companies = original.companies.map((row) => ({
    ...row,
    lastJobNumber: row.lastJobNumber + 1_000,
    versionFloor: 100,
    changeClock: expect.any(Number),
  }));
  expect(rowsOf(second)).toEqual({ ...original, companies, installation: expect.any(Array) });
  const sqlite = await newInstallation();
  cpSync(second, sqlite.DATA_DIR, { recursive: true });
  expect((await jobcard(sqlite, 'restore', second)).code).toBe(0);
  await expectWholeCard(apiAt((await serve(sqlite)).url, company.admin.accessToken), card.sent);
  await serveAgain(postgres, server);
  await expectWholeCard(company.admin.api, card.sent);
});

it.runIf(HAS_POSTGRES)(
  'puts the SQLite database aside on a move to PostgreSQL, so that it is not backed up by mistake',
  async () => {
    const { settings, server, company, card, backup } = await backedUpCompany('SQLite');
    const moved = { ...(await newInstallation('PostgreSQL')), ...settings };
    expect((await jobcard(moved, 'restore', backup)).stderr).toContain('Stop every server');
    await sendWork(company.technician.api, card.waiting);
    await server.stop('SIGKILL');

    const { stdout } = await jobcard(moved, 'restore', backup);
    expect((await jobcard(settings, 'backup', temporaryFolder())).stderr).toContain('There is no data');
    await serveAgain({ DATA_DIR: /is kept in (.+)/.exec(stdout)[1] }, server);
    await expectWholeCard(company.admin.api, card.waiting);
  },
);

it('restores over a damaged database and a damaged image, and keeps both', async () => {
  const { settings, server, company, card, backup } = await backedUpCompany('SQLite');
  await server.stop();
  const image = join('media', rowsOf(settings.DATA_DIR).files[0].mediaKey);
  for (const path of ['jobcard.db', image])
    writeFileSync(join(settings.DATA_DIR, path), 'damaged '.repeat(100));

  const { stdout } = await jobcard(settings, 'restore', backup);
  const kept = /is kept in (.+)/.exec(stdout)[1];
  expect(['jobcard.db', join('overwritten', image)].map((path) => existsSync(join(kept, path)))).toEqual([
    true,
    true,
  ]);
  await serveAgain(settings, server);
  await expectWholeCard((await signInAgain(company)).admin.api, card.sent, ['recovered']);
});

it('trusts nothing in a replaced database that opens but has a damaged page', async () => {
  const { settings, server, company, card, backup } = await backedUpCompany('SQLite');
  await server.stop();
  const file = join(settings.DATA_DIR, 'jobcard.db');
  const database = new Sqlite(file);
  const page = database.prepare("select rootpage from sqlite_master where name = 'history'").pluck().get();
  const size = database.pragma('page_size', { simple: true });
  database.close();
  writeFileSync(file, readFileSync(file).fill(0, (page - 1) * size, page * size));

  expect((await jobcard(settings, 'restore', backup)).stdout).toContain('No readable database');
  await serveAgain(settings, server);
  await expectWholeCard((await signInAgain(company)).admin.api, card.sent, ['recovered']);
});

it("carries invoicing and deactivations over from release 0.1.0's database, and keeps that as it was", async () => {
  const backup = join(FIXTURES, '0.1.0', 'backup');
  const settings = await newInstallation();
  cpSync(backup, settings.DATA_DIR, { recursive: true });
  new Sqlite(join(settings.DATA_DIR, 'jobcard.db'))
    .exec("update jobs set status = 'invoiced' where status = 'completed'")
    .exec("update users set active = 0 where role = 'employee'")
    .close();
  const before = rowsOf(settings.DATA_DIR);

  const { stdout } = await jobcard(settings, 'restore', backup);

  expect(stdout).toMatch(/invoiced jobs \([1-9]\d*\) were carried over/);
  const after = rowsOf(settings.DATA_DIR);
  expect(after.jobs).toMatchObject(before.jobs.map(({ id, status }) => ({ id, status })));
  for (const table of ['users', 'history', 'heldOps', 'stockMovements', 'receivedOps', 'files'])
    expect(after[table], table).toMatchObject(before[table]);
  expect(rowsOf(/is kept in (.+)/.exec(stdout)[1])).toEqual(before);
});

it('writes no backup over other files, or inside the media folder', async () => {
  const { settings, backup } = await backedUpCompany('SQLite');
  const contents = readdirSync(backup, { recursive: true });
  expect(await jobcard(settings, 'backup', backup)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is not empty'),
  });
  expect(readdirSync(backup, { recursive: true })).toEqual(contents);
  expect(await jobcard(settings, 'backup', join(settings.DATA_DIR, 'media', 'copy'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('inside the media folder'),
  });
});
