import { inChunks } from '../db/chunks';
import type { CompanyRead } from '../jobs/unitOfWork';

/** Of stored cards and held work. A month of ordinary cards is about a fifth of this. */
export const BYTES_PER_PUSH = 8_000_000;

/** The first of these jobs that one push can load together. There is always at least one. */
export async function jobsWithinBudget(
  { db, companyId }: CompanyRead,
  jobIds: string[],
): Promise<Set<string>> {
  const bytes = new Map(jobIds.map((id) => [id, 0]));
  const sizes = await inChunks(bytes.keys(), (ids) =>
    db
      .selectFrom('jobCards')
      .select(({ fn }) => ['jobId', fn<number>('octet_length', ['card']).as('size')])
      .where('companyId', '=', companyId)
      .where('jobId', 'in', ids)
      .unionAll(
        db
          .selectFrom('heldOps')
          .select(({ fn }) => ['jobId', fn.sum<number>(fn('octet_length', ['op'])).as('size')])
          .where('companyId', '=', companyId)
          .where('jobId', 'in', ids)
          .groupBy('jobId'),
      )
      .execute(),
  );
  for (const { jobId, size } of sizes) bytes.set(jobId, (bytes.get(jobId) ?? 0) + size);
  let total = 0;
  return new Set([...bytes].filter(([, size]) => (total += size) - size < BYTES_PER_PUSH).map(([id]) => id));
}
