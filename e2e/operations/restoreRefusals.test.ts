import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { connect, lockData } from '../../server/src/serve/data';
import { readDataSettings } from '../../server/src/settings';
import { doJob, sendWork } from '../support/fieldWork';
import { backedUpCompany, signInAgain } from './support/backups';
import { expectWholeCard } from './support/cards';
import {
  DATABASES,
  HAS_POSTGRES,
  jobcard,
  newInstallation,
  serve,
  serveAgain,
  temporaryFolder,
} from './support/jobcard';

const refused = (message) => ({ code: 1, stdout: '', stderr: expect.stringContaining(message) });

function flipByte(file) {
  const bytes = readFileSync(file);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(file, bytes);
}

/** Each spoils a backup. `at` gives a path inside it. */
const FAULTS = [
  ['jobcard.db has changed', ({ at }) => flipByte(at('jobcard.db'))],
  ['jobcard.db is missing', ({ at }) => rmSync(at('jobcard.db'))],
  ['has changed', ({ at, image }) => truncateSync(at(image), 10)],
  ['is missing', ({ at, image }) => rmSync(at(image))],
  ['not a finished backup', ({ at }) => rmSync(at('backup.json'))],
  ['backup.json cannot be read', ({ at }) => truncateSync(at('backup.json'), 50)],
  ['backup.json cannot be read', ({ edit }) => edit(({ files }) => (files['media/../../outside'] = ''))],
  ['A newer release made this backup', ({ edit }) => edit((manifest) => manifest.format++)],
  [
    'A newer release made this backup',
    ({ at, edit }) => {
      new Sqlite(at('jobcard.db'))
        .exec("insert into kysely_migration values ('999-later', '2999-01-01')")
        .close();
      const hash = createHash('sha256')
        .update(readFileSync(at('jobcard.db')))
        .digest('hex');
      edit(({ files }) => (files['jobcard.db'] = hash));
    },
  ],
];

function spoiltCopy(backup, spoil) {
  const folder = temporaryFolder();
  cpSync(backup, folder, { recursive: true });
  const at = (path) => join(folder, path);
  const manifest = JSON.parse(readFileSync(at('backup.json'), 'utf8'));
  const image = Object.keys(manifest.files).find((path) => path.startsWith('media/'));
  const edit = (change) => {
    change(manifest);
    writeFileSync(at('backup.json'), JSON.stringify(manifest));
  };
  spoil({ at, image, edit });
  return folder;
}

it('refuses a backup that is damaged, unfinished or from a newer release, and changes nothing', async () => {
  const { settings, server, company, card, backup } = await backedUpCompany('SQLite');
  await sendWork(company.technician.api, card.waiting);
  await server.stop();
  const contents = readdirSync(settings.DATA_DIR, { recursive: true });

  for (const [message, spoil] of FAULTS) {
    expect(await jobcard(settings, 'restore', spoiltCopy(backup, spoil))).toMatchObject(refused(message));
  }
  expect(await jobcard({ DATA_DIR: backup }, 'restore', backup)).toMatchObject(refused('the backup itself'));

  expect(readdirSync(settings.DATA_DIR, { recursive: true })).toEqual(contents);
  await serveAgain(settings, server);
  await expectWholeCard(company.admin.api, card.waiting);
});

it('refuses to merge two servers that gave one number to different invoiced jobs', async () => {
  const { server, company, backup } = await backedUpCompany('SQLite');
  await server.stop();
  const [here, there, theirBackup] = [await newInstallation(), await newInstallation(), temporaryFolder()];
  for (const settings of [here, there]) {
    await jobcard(settings, 'restore', backup);
    const copy = await serveAgain(settings, server);
    const { api } = (await signInAgain(company)).admin;
    const [{ id: clientId }] = (await api.get('/clients')).items;
    const plan = { clientId, assigneeId: company.admin.id, description: 'Leak', scheduledAt: new Date() };
    await doJob(api, (await api.post('/jobs', plan)).id);
    await api.post('/exports', {
      from: '2020-01-01',
      to: '2099-01-01',
      format: 'generic',
      markInvoiced: true,
    });
    await copy.stop();
  }
  await jobcard(there, 'backup', theirBackup);
  expect(await jobcard(here, 'restore', theirBackup)).toMatchObject(refused('one number to two jobs'));
});

describe.each(DATABASES)('on %s', (kind) => {
  it('refuses to restore until the last server has gone, even by a kill', async () => {
    const { settings, server, company, card, backup } = await backedUpCompany(kind);
    await sendWork(company.technician.api, card.waiting);
    await (await serve(settings)).stop();
    expect(await jobcard(settings, 'restore', backup)).toMatchObject(refused('Stop every server'));
    await expectWholeCard(company.admin.api, card.waiting);

    await server.stop('SIGKILL');
    expect((await jobcard(settings, 'restore', backup)).code).toBe(0);
  });

  it('starts no server during a restore', async () => {
    const settings = await newInstallation(kind);
    await (await serve(settings)).stop();
    const release = await lockData(readDataSettings(settings), 'alone');
    expect(await jobcard(settings, 'serve').finally(release)).toMatchObject(refused('A restore is running'));
  });
});

it.runIf(HAS_POSTGRES)(
  'keeps serving, and still keeps a restore out, after PostgreSQL drops its connections',
  async () => {
    const { settings, server, company, card, backup } = await backedUpCompany('PostgreSQL');
    await server.stop();
    const name = `server-${server.pid}`;
    await serveAgain({ ...settings, PGAPPNAME: name }, server);
    const db = await connect(readDataSettings(settings));
    const itsConnections = sql`select pid from pg_stat_activity where application_name = ${name}`;
    const lockHolders = async () =>
      (
        await sql`select pid from pg_locks where locktype = 'advisory' and pid in (${itsConnections})`.execute(
          db,
        )
      ).rows;

    const [holder] = await lockHolders();
    await sql`select pg_terminate_backend(pid, 5000) from (${itsConnections}) as connections`.execute(db);
    await expect
      .poll(async () => (await lockHolders()).filter(({ pid }) => pid !== holder.pid))
      .toHaveLength(1);
    await db.destroy();

    expect(await jobcard(settings, 'restore', backup)).toMatchObject(refused('Stop every server'));
    await expectWholeCard(company.admin.api, card.sent);
  },
);
