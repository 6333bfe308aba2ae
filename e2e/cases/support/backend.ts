import { randomUUID } from 'node:crypto';
import { toTimestamp, type Timestamp } from '@jobcard/domain';
import Sqlite from 'better-sqlite3';
import type { FastifyInstance } from 'fastify';
import { CHEAPEST_PASSWORD_COST } from '../../../server/src/accounts/passwords';
import { createApp } from '../../../server/src/app';
import { afterRestore } from '../../../server/src/backup/afterRestore';
import { openDatabase } from '../../../server/src/db/open';
import type { Database } from '../../../server/src/db/tables';
import { memoryMedia } from '../../../server/src/media/store';
import type { VirtualClock } from '../../sim/ports';

export interface Backup {
  takenAt: Timestamp;
  database: Buffer;
  media: Map<string, Buffer>;
}

/** The real server in memory, on a virtual clock, with a backup to go back to. */
export class Backend {
  app!: FastifyInstance;
  db!: Database;
  url = '';
  private sqlite!: Sqlite.Database;
  private media = new Map<string, Buffer>();

  constructor(private readonly clock: VirtualClock) {}

  async start(backup?: Backup): Promise<void> {
    this.sqlite = new Sqlite(backup?.database ?? ':memory:');
    this.media = new Map(backup?.media);
    this.db = await openDatabase({ sqlite: this.sqlite });
    if (backup)
      await afterRestore(this.db, { newId: randomUUID, now: this.clock.now(), takenAt: backup.takenAt });
    this.app = await createApp({
      database: this.db,
      media: memoryMedia(this.media),
      now: this.clock.now,
      passwordCost: CHEAPEST_PASSWORD_COST,
    });
    // No connection outlives its request, so none is left pointing at a server that has been restored.
    this.app.addHook('onSend', async (_request, reply) => void reply.header('connection', 'close'));
    this.url = await this.app.listen({
      host: '127.0.0.1',
      port: this.url ? Number(new URL(this.url).port) : 0,
    });
  }

  backup(): Backup {
    return {
      takenAt: toTimestamp(this.clock.now()),
      database: this.sqlite.serialize(),
      media: new Map(this.media),
    };
  }

  async restore(backup: Backup): Promise<void> {
    await this.stop();
    await this.start(backup);
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.db.destroy();
  }
}
