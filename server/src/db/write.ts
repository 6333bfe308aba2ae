import { toTimestamp, type Timestamp } from '@jobcard/domain';
import { sql } from 'kysely';
import type { Context } from '../http/context';
import { KeyedQueue } from '../http/keyedQueue';
import type { ClockReading } from './schema/parts';
import type { Database } from './tables';

/** A transaction that holds one company's lock. */
export interface CompanyWrite {
  db: Database;
  companyId: string;
  /** Goes on every changed row that phones pull. */
  changedAt: ClockReading;
  now: number;
  at: Timestamp;
  newId: () => string;
}

/** Writes wait here for their company's lock, so that only one of them holds a connection of the pool. */
const writers = new KeyedQueue(1);

/**
 * Runs a company's writes one at a time, across processes too. The first statement advances the
 * change clock and so locks the company's row until commit: readings are committed in their order,
 * and a pull that has seen one can miss nothing below it.
 *
 * Inside, query only through `write.db`. SQLite has one connection, so any other query would wait for ever.
 */
export function writeCompany<T>(
  context: Pick<Context, 'db' | 'now' | 'newId'>,
  companyId: string,
  work: (write: CompanyWrite) => Promise<T>,
): Promise<T> {
  async function locked(db: Database): Promise<T> {
    const asked = Math.floor(context.now());
    const { changeClock } = await db
      .updateTable('companies')
      .set({ changeClock: sql`case when "changeClock" < ${asked} then ${asked} else "changeClock" + 1 end` })
      .where('id', '=', companyId)
      .returning('changeClock')
      .executeTakeFirstOrThrow();
    // Read again, since the lock may have been a while coming.
    const now = Math.floor(context.now());
    return work({ db, companyId, changedAt: changeClock, now, at: toTimestamp(now), newId: context.newId });
  }
  return writers.add(companyId, () => context.db.transaction().execute(locked));
}

/** Several reads that all see the same moment. As above, query only through the `db` given. */
export const readTogether = <T>(database: Database, read: (db: Database) => Promise<T>): Promise<T> =>
  database.transaction().setIsolationLevel('repeatable read').execute(read);
