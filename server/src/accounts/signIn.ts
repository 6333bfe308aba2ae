import { MINUTE, type LoginInput, type LoginReply } from '@jobcard/domain';
import { userOf } from '../db/schema/accounts';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { checkAttempts, countAttempt, type AttemptLimit } from './attempts';
import { isRightPassword } from './passwords';
import { startSession } from './sessions';

const period = 15 * MINUTE;

/**
 * The tight limit is on the pair, so that one stranger cannot lock a user out, nor one user a carrier's address.
 * Failures count against the password that was being guessed, so setting a new one lifts a lock-out.
 */
const failureLimits = (email: string, passwordHash: string, address: string): AttemptLimit[] => [
  { subject: `sign-in to ${email} ${passwordHash} from ${address}`, most: 10, period },
  { subject: `sign-in to ${email} ${passwordHash}`, most: 50, period },
  { subject: `sign-in from ${address}`, most: 200, period },
];

export async function signIn(
  context: Context,
  { email, password }: LoginInput,
  address: string,
): Promise<LoginReply> {
  const known = await context.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const limits = failureLimits(email, known?.passwordHash ?? '', address);
  await checkAttempts(context, limits);
  const isRight = await isRightPassword(password, known?.passwordHash, context.passwordCost);
  // Guesses sent all at once pass the first check together.
  await checkAttempts(context, limits);
  if (!known || !isRight) {
    await countAttempt(context, limits);
    throw errors.wrongPassword();
  }
  return context.db.transaction().execute(async (db) => {
    // Locks the user, so that a reset during the check above cannot leave the old password a session.
    const user = await db
      .updateTable('users')
      .set({ passwordHash: known.passwordHash })
      .where('id', '=', known.id)
      .where('passwordHash', '=', known.passwordHash)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw errors.wrongPassword();
    if (!user.active) throw errors.deactivated();
    return startSession({ ...context, db }, userOf(user));
  });
}
