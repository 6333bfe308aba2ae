import { MINUTE, toTimestamp } from '@jobcard/domain';
import type { Database } from '../db/tables';

/** Kept to the minute, so that a burst of syncs costs one write. */
export async function noteSync(db: Database, userId: string, now: number): Promise<void> {
  await db
    .updateTable('users')
    .set({ lastSyncAt: toTimestamp(now) })
    .where('id', '=', userId)
    .where((user) =>
      user.or([
        user('lastSyncAt', 'is', null),
        user('lastSyncAt', '<=', toTimestamp(now - MINUTE)),
        user('lastSyncAt', '>', toTimestamp(now)),
      ]),
    )
    .execute();
}
