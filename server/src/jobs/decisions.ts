import { DAY, DECISIONS, type Decision, type PulledDecision, type User } from '@jobcard/domain';
import type { ClockReading, JsonText } from '../db/schema/parts';
import type { Database } from '../db/tables';
import type { JobDraft } from './unitOfWork';

/** Far longer than a phone goes on showing held work. */
export const DECISIONS_KEPT = 90 * DAY;
const DECISIONS_PER_PULL = 200;

/** One record for each sender and each way that their held ops went. */
export function decisionRecords({
  decisions,
}: JobDraft): { userId: string; decision: Decision; opIds: JsonText }[] {
  const senders = new Set([...decisions.keys()].map(({ userId }) => userId));
  return [...senders].flatMap((userId) =>
    DECISIONS.flatMap((decision) => {
      const opIds = [...decisions].flatMap(([sent, made]) =>
        sent.userId === userId && made === decision ? sent.op.id : [],
      );
      return opIds.length > 0 ? { userId, decision, opIds: JSON.stringify(opIds) } : [];
    }),
  );
}

/** The latest decisions on a user's held ops, made after `from`. */
export async function loadDecisions(db: Database, user: User, from: ClockReading): Promise<PulledDecision[]> {
  const rows = await db
    .selectFrom('decisions')
    .select(['jobId', 'decision', 'opIds'])
    .where('userId', '=', user.id)
    .where('changedAt', '>', from)
    .orderBy('changedAt', 'desc')
    .limit(DECISIONS_PER_PULL)
    .execute();
  return rows.map((row) => ({ ...row, opIds: JSON.parse(row.opIds) as string[] }));
}
