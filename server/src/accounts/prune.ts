import { toTimestamp } from '@jobcard/domain';
import type { Context } from '../http/context';
import { forgetOldAttempts } from './attempts';

/** Deletes what has expired. A phone goes with its session. */
export async function pruneAccounts(context: Pick<Context, 'db' | 'now'>): Promise<void> {
  for (const table of ['accessTokens', 'sessions', 'linkTokens'] as const) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', toTimestamp(context.now())).execute();
  }
  await forgetOldAttempts(context);
}
