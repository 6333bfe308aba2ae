import { MINUTE, toTimestamp, type PhoneReport } from '@jobcard/domain';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/tables';

const matching = (pattern: RegExp, value: unknown): string | undefined =>
  typeof value === 'string' && pattern.test(value) ? value : undefined;

function countIn(value: unknown): number | undefined {
  const digits = matching(/^\d{1,9}$/, value);
  return digits === undefined ? undefined : Number(digits);
}

/** A value that cannot be read is left out, since a report must never stop a sync. */
const reportIn = ({ version, waiting, failed }: Record<string, unknown>): Partial<PhoneReport> => ({
  version: matching(/^[\w.+() -]{1,40}$/, version),
  waiting: countIn(waiting),
  failed: countIn(failed),
});

/**
 * Records that the caller's session has synced, with what its query string reports.
 * Times are kept to the minute, so that a burst of syncs costs one write.
 */
export async function notePhone(
  { server: { context }, user, session, query }: FastifyRequest,
  database: Database = context.db,
): Promise<void> {
  const now = context.now();
  const report = reportIn(query as Record<string, unknown>);
  const silence = session.lastHeardAt === null ? Infinity : Math.abs(now - Date.parse(session.lastHeardAt));
  if (silence < MINUTE && Object.values(report).every((value) => value === undefined)) return;

  const at = toTimestamp(now);
  const phoneId = session.phoneId ?? context.newId();
  async function write(db: Database): Promise<void> {
    await db.updateTable('users').set({ lastSyncAt: at }).where('id', '=', user.id).execute();
    await db
      .updateTable('sessions')
      .set(({ fn, val }) => ({ ...report, lastHeardAt: at, phoneId: fn.coalesce('phoneId', val(phoneId)) }))
      .where('tokenHash', '=', session.tokenHash)
      .execute();
  }
  await (database.isTransaction ? write(database) : database.transaction().execute(write));
}
