import { countOf, MINUTE, toTimestamp } from '@jobcard/domain';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { hashOf } from './tokens';

/** At most `most` attempts at `subject` in the `period` that starts with the first. */
export interface AttemptLimit {
  subject: string;
  most: number;
  period: number;
}

type Attempts = Pick<Context, 'db' | 'now'>;

export async function refusePastLimits({ db, now }: Attempts, limits: AttemptLimit[]): Promise<void> {
  const spent = await db
    .selectFrom('attempts')
    .select('resetsAt')
    .where('resetsAt', '>', toTimestamp(now()))
    .where((row) =>
      row.or(
        limits.map(({ subject, most }) => row('subject', '=', hashOf(subject)).and('count', '>=', most)),
      ),
    )
    .orderBy('resetsAt', 'desc')
    .executeTakeFirst();
  if (!spent) return;
  throw errors.tooManyAttempts(countOf(Math.ceil((Date.parse(spent.resetsAt) - now()) / MINUTE), 'minute'));
}

export async function countAttempt({ db, now }: Attempts, limits: AttemptLimit[]): Promise<void> {
  await db.deleteFrom('attempts').where('resetsAt', '<=', toTimestamp(now())).execute();
  await db
    .insertInto('attempts')
    .values(
      limits.map(({ subject, period }) => ({
        subject: hashOf(subject),
        count: 1,
        resetsAt: toTimestamp(now() + period),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .execute();
}
