import type { Timestamp } from '@jobcard/domain';
import Sqlite from 'better-sqlite3';
import type { FastifyInstance } from 'fastify';
import { CHEAPEST_PASSWORD_COST } from '../../server/src/accounts/passwords';
import { createApp } from '../../server/src/app';
import { afterRestore } from '../../server/src/backup/afterRestore';
import { openDatabase } from '../../server/src/db/open';
import type { Database } from '../../server/src/db/tables';
import { memoryMedia } from '../../server/src/media/store';

export interface Snapshot {
  database: Buffer;
  media: Map<string, Buffer>;
}

/** The server's time and ids, which each run replaces with its own. */
interface Sources {
  now(): number;
  newId(): string;
}

/** The real server on an in-memory database. One serves many runs, since starting it costs as much as a run. */
export class SimServer {
  app!: FastifyInstance;
  /** What the server last logged as an error. */
  lastError = '';
  #sqlite = new Sqlite(':memory:');
  readonly #media = new Map<string, Buffer>();

  private constructor(public sources: Sources) {}

  static async start(sources: Sources): Promise<SimServer> {
    const server = new SimServer(sources);
    await server.#boot(await openDatabase({ sqlite: server.#sqlite }));
    return server;
  }

  /** Only the database and the media folder carry over. */
  async restart(): Promise<void> {
    await this.app.close();
    await this.#boot(this.app.context.db);
  }

  snapshot(): Snapshot {
    return { database: this.#sqlite.serialize(), media: new Map(this.#media) };
  }

  async load({ database, media }: Snapshot): Promise<void> {
    await this.app.context.db.destroy();
    this.#sqlite = new Sqlite(database);
    this.app.context.db = await openDatabase({ sqlite: this.#sqlite });
    this.#media.clear();
    media.forEach((bytes, key) => this.#media.set(key, bytes));
  }

  /** What `jobcard restore` does, in memory. Unless the disk is lost, the old database and images are still there. */
  async restore(backup: Snapshot, takenAt: Timestamp, diskLost: boolean): Promise<void> {
    const old = diskLost ? undefined : this.snapshot();
    await this.load({ ...backup, media: new Map([...(old?.media ?? []), ...backup.media]) });
    const replaced = old && (await openDatabase({ sqlite: new Sqlite(old.database) }));
    const { db, newId, now } = this.app.context;
    await afterRestore(db, { newId, now: now(), takenAt, replaced });
    await replaced?.destroy();
  }

  async #boot(database: Database): Promise<void> {
    this.app = await createApp({
      database,
      media: memoryMedia(this.#media),
      now: () => this.sources.now(),
      newId: () => this.sources.newId(),
      passwordCost: CHEAPEST_PASSWORD_COST,
      logger: { level: 'error', stream: { write: (line) => void (this.lastError = line) } },
    });
    await this.app.ready();
  }
}
