import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../server/src/app';
import { restore } from '../../server/src/backup/restore';
import { openDatabase } from '../../server/src/db/open';
import { diskMedia } from '../../server/src/media/store';
import { connect } from '../../server/src/serve/data';
import { readDataSettings } from '../../server/src/settings';
import { apiAt } from '../support/api';
import { signIn } from '../support/company';
import { DATABASES, newInstallation } from './support/jobcard';
import { FIXTURES, replyTo } from './support/recording';

// A released fixture never changes. If one of these fails, today's code needs a migration.
describe.each(readdirSync(FIXTURES).filter((name) => /^\d/.test(name)))(
  'the data of release %s',
  (release) => {
    const backup = join(FIXTURES, release, 'backup');
    const { now, admin, phone, replies } = JSON.parse(
      readFileSync(join(FIXTURES, release, 'recording.json'), 'utf8'),
    );

    /** On the day of the recording, so that its sessions and subscription have not run out. */
    async function open(settings) {
      const database = await connect(readDataSettings(settings));
      const app = await createApp({
        database,
        media: diskMedia(join(settings.DATA_DIR, 'media')),
        now: () => now,
      });
      onTestFinished(() => app.close().then(() => database.destroy()));
      return { database, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
    }

    async function openInPlace() {
      const settings = await newInstallation();
      cpSync(backup, settings.DATA_DIR, { recursive: true });
      return open(settings);
    }

    async function expectRecordedReplies(url, expected = replies) {
      const { api } = await signIn(url, admin.email, admin.password);
      for (const [path, reply] of Object.entries(expected))
        expect(await replyTo(api, path), path).toMatchObject(reply);
    }

    it('gives every record, image and export as it did, and still knows its phones and their ops', async () => {
      const { url } = await openInPlace();
      await expectRecordedReplies(url);

      const { accessToken } = await apiAt(url).post('/auth/refresh', { refreshToken: phone.refreshToken });
      const { results } = await apiAt(url, accessToken).post('/sync/outbox', { ops: phone.ops });
      expect(results).toEqual(phone.ops.map(({ id }) => ({ id, status: 'applied' })));
      const pull = await apiAt(url, accessToken).get(`/sync?since=${encodeURIComponent(phone.since)}`);
      expect(pull).toMatchObject({ jobs: [], stockLevels: [], more: false });
    });

    it('migrates to just the schema that a new database gets', async () => {
      const schemaOf = async (db) =>
        (await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;
      const fresh = await openDatabase({ file: ':memory:' });
      onTestFinished(() => fresh.destroy());
      expect(await schemaOf((await openInPlace()).database)).toEqual(await schemaOf(fresh));
    });

    it('restores whole over its own database', async () => {
      const settings = await newInstallation();
      cpSync(backup, settings.DATA_DIR, { recursive: true });
      await restore(readDataSettings(settings), backup);
      await expectRecordedReplies((await open(settings)).url);
    });

    it.each(DATABASES)('restores whole into %s, with each completed job to be checked', async (kind) => {
      const settings = await newInstallation(kind);
      await restore(readDataSettings(settings), backup);
      const { url } = await open(settings);
      const { api } = await signIn(url, admin.email, admin.password);
      const jobIds = replies['/jobs'].items
        .filter(({ status }) => status === 'completed')
        .map(({ id }) => id);
      expect(await api.post('/jobs/recovered', { jobIds, invoiced: false })).toEqual({
        lifted: jobIds.length,
      });
      const checked = structuredClone(replies);
      for (const { id } of replies['/jobs'].items) checked[`/jobs/${id}`].reviewVersion = expect.any(Number);
      for (const job of Object.values(checked).filter(
        ({ id, heldOps }) => heldOps?.length && !jobIds.includes(id),
      ))
        [job.flags, job.review?.flags].forEach((flags) => flags?.push({ kind: 'recovered' }));
      for (const id of jobIds)
        checked[`/jobs/${id}`].history.push({ summary: 'Checked after the restore: not yet invoiced' });
      await expectRecordedReplies(url, checked);
    });
  },
);
