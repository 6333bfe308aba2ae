import { DAY, toTimestamp, type LoginReply } from '@jobcard/domain';
import { userOf } from '../db/schema/accounts';
import type { Database } from '../db/tables';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { hashPassword } from './passwords';
import { endAllSessions, startSession } from './sessions';
import { hashOf, newToken } from './tokens';

const LINK_LIFE = 7 * DAY;

/** The token of an invitation or a password reset. It replaces the user's earlier link. */
export async function issueLinkToken(
  { db, now, newId }: { db: Database; now: number; newId: () => string },
  userId: string,
): Promise<string> {
  const token = newToken(newId);
  await db.deleteFrom('linkTokens').where('userId', '=', userId).execute();
  await db
    .insertInto('linkTokens')
    .values({ tokenHash: hashOf(token), userId, expiresAt: toTimestamp(now + LINK_LIFE) })
    .execute();
  return token;
}

/** Spends a link on a new password, ends the user's other sessions and signs them in. */
export async function redeemLink(context: Context, token: string, password: string): Promise<LoginReply> {
  const passwordHash = await hashPassword(password, context.passwordCost);
  return context.db.transaction().execute(async (db) => {
    const link = await db
      .deleteFrom('linkTokens')
      .where('tokenHash', '=', hashOf(token))
      .where('expiresAt', '>', toTimestamp(context.now()))
      .returning('userId')
      .executeTakeFirst();
    if (!link) throw errors.badLink();
    const user = await db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', link.userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!user.active) throw errors.deactivated();
    await endAllSessions(db, user.id);
    return startSession({ ...context, db }, userOf(user));
  });
}
