import { jobOpenedBy, type OutboxOp, type Parsed } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { CompanyRead } from '../jobs/unitOfWork';

/** Of stored cards and held work. A month of ordinary cards is about a fifth of this. */
export const BYTES_PER_PUSH = 8_000_000;

/** Of the forms that its jobs and ops name. A phone halves a batch that is refused for this. */
export const FORM_BYTES_PER_PUSH = 8_000_000;

/** In payload values. An ordinary full batch has about half as many. */
const VALUES_PER_WRITE = 35_000;
/** Storing a new job and its client costs about as much as this many. */
const VALUES_PER_NEW_JOB = 400;

const valuesIn = (value: unknown): number =>
  typeof value === 'object' && value !== null
    ? Object.values(value).reduce((sum: number, inner) => sum + valuesIn(inner), 0)
    : 1;

/** Cuts a heavy batch into parts, so that other companies get the database in between. */
export function inParts<Arrival extends { read: Parsed<OutboxOp> }>(arrivals: Arrival[]): Arrival[][] {
  const parts: Arrival[][] = [];
  let values = Infinity;
  for (const arrival of arrivals) {
    if (values >= VALUES_PER_WRITE) {
      parts.push([]);
      values = 0;
    }
    parts.at(-1)?.push(arrival);
    const { read } = arrival;
    if (read.ok)
      values += valuesIn(read.value.payload) + (jobOpenedBy(read.value, '') ? VALUES_PER_NEW_JOB : 0);
  }
  return parts;
}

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
