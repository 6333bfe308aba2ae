import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { connect } from '../../server/src/serve/data';
import { readDataSettings } from '../../server/src/settings';
import { DATABASES, HAS_POSTGRES, jobcard, newInstallation, serve } from './support/jobcard';

async function refusal(settings) {
  const { code, stdout, stderr } = await jobcard({ LOG_LEVEL: 'error', ...settings }, 'serve');
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr.trim();
}

it('names a bad setting, and makes no data folder', async () => {
  const settings = await newInstallation();
  expect(await refusal({ ...settings, PORT: 'eighty' })).toBe(
    'PORT is "eighty", but must be a number up to 65535.',
  );
  expect(existsSync(settings.DATA_DIR)).toBe(false);
});

it('says that its port is taken', async () => {
  const PORT = new URL((await serve(await newInstallation())).url).port;
  expect(await refusal({ ...(await newInstallation()), PORT })).toContain(`Port ${PORT} is taken`);
});

it('says that DATA_DIR cannot be a folder', async () => {
  const settings = await newInstallation();
  writeFileSync(settings.DATA_DIR, '');
  expect(await refusal(settings)).toContain(
    `Cannot use ${settings.DATA_DIR}: a file is in the place of a folder.`,
  );
});

it('says that its database is damaged', async () => {
  const settings = await newInstallation();
  mkdirSync(settings.DATA_DIR);
  writeFileSync(join(settings.DATA_DIR, 'jobcard.db'), 'not a database '.repeat(100));
  expect(await refusal(settings)).toContain('its database is damaged');
});

it.runIf(HAS_POSTGRES)('says why PostgreSQL refused, without the password', async () => {
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = '/no_such_database';
  url.password ||= 'private-password';
  const message = await refusal({ ...(await newInstallation()), DATABASE_URL: url.href });
  expect(message).toBe('Cannot use the database in DATABASE_URL: database "no_such_database" does not exist');
});

describe.each(DATABASES)('on %s', (kind) => {
  it('refuses a database that a newer release has used', async () => {
    const settings = await newInstallation(kind);
    await (await serve(settings)).stop();
    const db = await connect(readDataSettings(settings));
    await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(db);
    await db.destroy();
    expect(await refusal(settings)).toContain('last used by a newer release');
  });
});
