import { randomUUID } from 'node:crypto';
import { HOUR, toTimestamp, type Timestamp } from '@jobcard/domain';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { afterRestore, type RestoreOutcome } from '../backup/afterRestore';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { startField, type Field } from './field';
import { startServer } from './server';

export interface Copy {
  bytes: Buffer;
  takenAt: Timestamp;
}

export interface RestorableField extends Field {
  copy: () => Copy;
  /** Puts a copy in the database's place, with no restore. */
  serve: (copy: Copy) => Promise<void>;
  /** An hour later. `replaced` is the present database unless it is given, and null when the disk is lost. */
  restore: (backup: Copy, replaced?: Copy | null) => Promise<RestoreOutcome>;
}

async function open(sqlite: Sqlite.Database): Promise<Database> {
  const db = await openDatabase({ sqlite });
  onTestFinished(() => db.destroy());
  return db;
}

/** Always on SQLite, in which a restore readies its records whichever database they then go into. */
export async function startRestorableField(): Promise<RestorableField> {
  let live = new Sqlite(':memory:');
  const server = await startServer({ database: await open(live) });
  const { context } = server.app;
  const copy = (): Copy => ({ bytes: live.serialize(), takenAt: toTimestamp(context.now()) });
  async function serve({ bytes }: Copy): Promise<void> {
    live = new Sqlite(bytes);
    server.db = context.db = await open(live);
  }
  return {
    ...(await startField(server)),
    copy,
    serve,
    async restore({ bytes, takenAt }, old = copy()) {
      const replaced = old ? await open(new Sqlite(old.bytes)) : undefined;
      await serve({ bytes, takenAt });
      const now = context.now() + HOUR;
      const outcome = await afterRestore(context.db, { newId: randomUUID, now, takenAt, replaced });
      await server.advance(HOUR);
      return outcome;
    },
  };
}
