import { toTimestamp } from '@jobcard/domain';
import type { Tables } from '../db/tables';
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

/** Refuses if the counted attempts, with `uncounted` more, are past a limit. */
function holdTo(limits: AttemptLimit[], counts: Tables['attempts'][], uncounted: number, now: number): void {
  const waits = counts
    .filter(({ subject, count }) =>
      limits.some((limit) => hashOf(limit.subject) === subject && count + uncounted > limit.most),
    )
    .map(({ resetsAt }) => Date.parse(resetsAt) - now);
  const wait = Math.max(...waits);
  if (wait > 0) throw errors.tooManyAttempts(wait);
}

/** Refuses when no attempt is left, and counts nothing. */
export async function checkAttempts({ db, now }: Attempts, limits: AttemptLimit[]): Promise<void> {
  const subjects = limits.map(({ subject }) => hashOf(subject));
  holdTo(
    limits,
    await db.selectFrom('attempts').selectAll().where('subject', 'in', subjects).execute(),
    1,
    now(),
  );
}

export async function forgetOldAttempts({ db, now }: Attempts): Promise<void> {
  await db.deleteFrom('attempts').where('resetsAt', '<=', toTimestamp(now())).execute();
}

/** Counts an attempt, and refuses it if it was one too many. */
export async function countAttempt({ db, now }: Attempts, limits: AttemptLimit[]): Promise<void> {
  await forgetOldAttempts({ db, now });
  const counts = await db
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
    .returningAll()
    .execute();
  holdTo(limits, counts, 0, now());
}
