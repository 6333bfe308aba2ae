import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@jobcard/domain';
import { expect, it } from 'vitest';
import { readEpoch } from '../db/epoch';
import { startServer } from '../testing/server';
import { afterRestore } from './afterRestore';

it.each([
  ['an hour old', HOUR, undefined, 1_040],
  ['from a clock that was ahead', -DAY, undefined, 1_040],
  ['two and a half days old', 2.5 * DAY, undefined, 3_040],
  ['followed by a few jobs', HOUR, 45, 1_040],
  ['followed by more jobs than the gap', HOUR, 7_000, 7_000],
])(
  'starts a new epoch, and skips the job numbers lost with a backup %s',
  async (_, milliseconds, lastGiven, last) => {
    const { db, signUp } = await startServer();
    const { company } = await signUp();
    await db.updateTable('companies').set({ lastJobNumber: 40 }).execute();
    const epoch = await readEpoch(db);

    const lastJobNumbers = lastGiven && [{ id: company.id, lastJobNumber: lastGiven }];
    await afterRestore(db, randomUUID, { milliseconds, lastJobNumbers });

    expect(await readEpoch(db)).not.toBe(epoch);
    expect(await db.selectFrom('companies').select('lastJobNumber').execute()).toEqual([
      { lastJobNumber: last },
    ]);
  },
);
