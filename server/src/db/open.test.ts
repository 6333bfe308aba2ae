import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { isDiskFull } from './faults';
import { NewerDatabaseError } from './migrations';
import { openDatabase } from './open';

async function temporaryFile() {
  const folder = await mkdtemp(join(tmpdir(), 'jobcard-db-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'test.db');
}

test('a SQLite commit is flushed to disk, on a later opening too', async () => {
  const file = await temporaryFile();
  await (await openDatabase({ file })).destroy();
  const db = await openDatabase({ file });
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  await db.destroy();
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test('a migration that fails half-way leaves nothing behind, and can run again', async () => {
  const file = await temporaryFile();
  const run = (statement: string) => new Sqlite(file).exec(statement).close();
  run('create table jobs (id text)');
  await expect(openDatabase({ file })).rejects.toThrow('already exists');
  run('drop table jobs');
  await (await openDatabase({ file })).destroy();
});

test('a disk that fills inside a transaction is reported as full, and none of the transaction stays', async () => {
  const db = await openDatabase({ file: ':memory:' });
  await sql`pragma max_page_count = 1`.execute(db);
  const writing = db.transaction().execute(async (transaction) => {
    await transaction.insertInto('installation').values({ id: 1, epoch: 'small' }).execute();
    await sql`insert into attempts values (${'x'.repeat(100_000)}, 1, '')`.execute(transaction);
  });
  await expect(writing).rejects.toSatisfy(isDiskFull);
  expect(await db.selectFrom('installation').select('id').execute()).toEqual([]);
  await db.destroy();
});

test("a newer release's database is refused", async () => {
  const file = await temporaryFile();
  const db = await openDatabase({ file });
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  await expect(openDatabase({ file })).rejects.toThrow(NewerDatabaseError);
});
