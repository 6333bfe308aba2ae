import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { pruneAccounts } from '../accounts/prune';
import type { Context } from '../http/context';
import { pruneFiles } from '../media/prune';
import { pruneReceipts } from '../sync/receipts';

const CHORES: ((context: Context) => Promise<unknown>)[] = [pruneAccounts, pruneReceipts, pruneFiles];

/** Deletes what nobody can need any more. One chore's failure, as on a full disk, stops none of the others. */
export async function prune(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const chore of CHORES) await chore(context).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Prunes every hour, starting once the phones that waited for the server have had their turn. Gives its stop. */
export function startHousekeeping({ context, log }: FastifyInstance): () => Promise<void> {
  const stopping = new AbortController();
  const hasSlept = (milliseconds: number): Promise<boolean> =>
    sleep(milliseconds, true, { signal: stopping.signal }).catch(() => false);
  async function run(): Promise<void> {
    for (let pause = 5 * MINUTE; await hasSlept(pause); pause = HOUR) {
      await prune(context).catch((error: unknown) => log.error({ err: error }, 'Housekeeping failed.'));
    }
  }
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
