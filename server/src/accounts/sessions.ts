import { DAY, HOUR, toTimestamp, type LoginReply, type Tokens, type User } from '@jobcard/domain';
import type { Selectable } from 'kysely';
import { userOf, type SessionRow } from '../db/schema/accounts';
import type { Database } from '../db/tables';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { loadMe } from './me';
import { hashOf, newToken } from './tokens';

const ACCESS_LIFE = HOUR;
const SESSION_LIFE = 90 * DAY;

type Sessions = Pick<Context, 'db' | 'now' | 'newId'>;

export type Session = Pick<Selectable<SessionRow>, 'tokenHash' | 'syncOnly' | 'phoneId' | 'lastHeardAt'>;

/** Whose token this is. Refuses one that is unknown or has expired, and a deactivated user's. */
export async function holderOf(
  { db, now }: Pick<Context, 'db' | 'now'>,
  table: 'accessTokens' | 'sessions',
  token: string,
): Promise<{ user: User; session: Session }> {
  const at = toTimestamp(now());
  const sessionHash =
    table === 'sessions'
      ? hashOf(token)
      : db
          .selectFrom('accessTokens')
          .select('sessionHash')
          .where('tokenHash', '=', hashOf(token))
          .where('expiresAt', '>', at);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'companyId', 'email', 'fullName', 'role', 'active'])
    .select(['tokenHash', 'syncOnly', 'phoneId', 'lastHeardAt'])
    .where('tokenHash', '=', sessionHash)
    .where('expiresAt', '>', at)
    .executeTakeFirst();
  if (!row) throw errors.signedOut();
  if (!row.active) throw errors.deactivated();
  const { tokenHash, syncOnly, phoneId, lastHeardAt } = row;
  return { user: userOf(row), session: { tokenHash, syncOnly, phoneId, lastHeardAt } };
}

async function grantAccess(
  { db, now, newId }: Sessions,
  userId: string,
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = newToken(newId);
  await db
    .insertInto('accessTokens')
    .values({
      tokenHash: hashOf(accessToken),
      userId,
      sessionHash: hashOf(refreshToken),
      expiresAt: toTimestamp(now() + ACCESS_LIFE),
    })
    .execute();
  return { accessToken, refreshToken };
}

/** Call it inside a transaction. */
export async function startSession(context: Sessions, user: User): Promise<LoginReply> {
  const { db, now, newId } = context;
  const refreshToken = newToken(newId);
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashOf(refreshToken),
      userId: user.id,
      expiresAt: toTimestamp(now() + SESSION_LIFE),
    })
    .execute();
  const tokens = await grantAccess(context, user.id, refreshToken);
  return { ...tokens, ...(await loadMe(db, user, now())) };
}

/** The refresh token stays the same, so neither a lost reply nor a restored backup signs a phone out. */
export async function refreshSession(context: Sessions, refreshToken: string): Promise<Tokens> {
  const { user } = await holderOf(context, 'sessions', refreshToken);
  return context.db.transaction().execute(async (db) => {
    const { numUpdatedRows } = await db
      .updateTable('sessions')
      .set({ expiresAt: toTimestamp(context.now() + SESSION_LIFE) })
      .where('tokenHash', '=', hashOf(refreshToken))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw errors.signedOut();
    return grantAccess({ ...context, db }, user.id, refreshToken);
  });
}

export const endSession = (db: Database, refreshToken: string): Promise<void> =>
  endSessionByHash(db, hashOf(refreshToken));

export async function endSessionByHash(database: Database, sessionHash: string): Promise<void> {
  await database.transaction().execute(async (db) => {
    const session = await db
      .deleteFrom('sessions')
      .where('tokenHash', '=', sessionHash)
      .returning('userId')
      .executeTakeFirst();
    if (!session) return;
    await db
      .deleteFrom('accessTokens')
      .where('userId', '=', session.userId)
      .where('sessionHash', '=', sessionHash)
      .execute();
  });
}

export async function endAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('accessTokens').where('userId', '=', userId).execute();
}
