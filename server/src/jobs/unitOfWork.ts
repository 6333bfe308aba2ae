import type {
  Change,
  Client,
  JobCard,
  JobState,
  OutboxOp,
  Rates,
  ReviewFlag,
  Timestamp,
} from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { loadClients } from '../clients/clients';
import { inChunks } from '../db/chunks';
import { withCards } from '../db/schema/jobCards';
import { cardOf, type JobRow } from '../db/schema/jobs';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { Movement } from '../stock/ledger';
import type { NewEvent } from './history';
import { loadReferences, type References } from './references';
import { isOwnedElsewhere, loadRowOwners, rowOf, type RowOwner } from './rowOwners';

/** An op, who sent it, and when it reached the server. */
export interface SentOp {
  op: OutboxOp;
  userId: string;
  at: Timestamp;
}

/** A job as one write has changed it so far. */
export interface JobDraft {
  readonly row: JobRow;
  readonly storedCard: JobCard;
  readonly storedHeldCount: number;
  card: JobCard;
  /** Oldest first. */
  held: SentOp[];
  newFlags: ReviewFlag[];
  events: NewEvent[];
  /** Set by a manager's decision, which clears the held ops and the flags. */
  reviewed: boolean;
}

/**
 * Some jobs, and all that changing them needs, in memory. A write loads it in a few queries,
 * works on it, and saves it once, however many ops it has.
 */
export interface UnitOfWork {
  write: CompanyWrite;
  jobs: Map<string, JobDraft>;
  storedClients: Map<string, Client>;
  editedClients: Map<string, Client>;
  references: References;
  rates: Rates;
  storedOwners: Map<string, RowOwner>;
  newOwners: Map<string, RowOwner>;
  movements: Movement[];
}

export async function loadHeldOps(db: Database, companyId: string, jobId: string): Promise<SentOp[]> {
  const rows = await db
    .selectFrom('heldOps')
    .select(['op', 'userId', 'at'])
    .where('companyId', '=', companyId)
    .where('jobId', '=', jobId)
    .orderBy('changedAt')
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, op: JSON.parse(row.op) as OutboxOp }));
}

export const loadJobRows = (db: Database, companyId: string, ids: Iterable<string>): Promise<JobRow[]> =>
  inChunks(new Set(ids), (chunk) =>
    withCards(db.selectFrom('jobs'))
      .selectAll('jobs')
      .select('card')
      .where('jobs.companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute(),
  );

async function draftOf(db: Database, row: JobRow): Promise<JobDraft> {
  const card = cardOf(row);
  const held = row.needsReview ? await loadHeldOps(db, row.companyId, row.id) : [];
  return {
    row,
    storedCard: card,
    storedHeldCount: held.length,
    card,
    held,
    newFlags: [],
    events: [],
    reviewed: false,
  };
}

/** `changes` are those that the write means to make. A job that the company lacks is left out. */
export async function openUnitOfWork(
  write: CompanyWrite,
  jobIds: string[],
  changes: Change[],
): Promise<UnitOfWork> {
  const { db, companyId, now } = write;
  const drafts: JobDraft[] = [];
  for (const row of await loadJobRows(db, companyId, jobIds)) drafts.push(await draftOf(db, row));
  const cards = drafts.map((draft) => draft.card);
  const clients = await loadClients(
    db,
    companyId,
    cards.map((card) => card.clientId),
  );
  const heldOps = drafts.flatMap((draft) => draft.held.map(({ op }) => op));
  const { hourlyRateCents, vatRate } = await loadCompany(db, companyId, now);
  return {
    write,
    jobs: new Map(drafts.map((draft) => [draft.row.id, draft])),
    storedClients: new Map(clients.map((client) => [client.id, client])),
    editedClients: new Map(),
    references: await loadReferences(db, companyId, cards, [...heldOps, ...changes]),
    rates: { hourlyRateCents, vatRate },
    storedOwners: await loadRowOwners(
      db,
      changes.flatMap((change) => rowOf(companyId, change)?.id ?? []),
    ),
    newOwners: new Map(),
    movements: [],
  };
}

export async function openJob(
  write: CompanyWrite,
  jobId: string,
  changes: Change[] = [],
): Promise<{ unit: UnitOfWork; job: JobDraft }> {
  const unit = await openUnitOfWork(write, [jobId], changes);
  const job = unit.jobs.get(jobId);
  if (!job) throw errors.notFound('job');
  return { unit, job };
}

export function stateOf({ editedClients, storedClients }: UnitOfWork, { card }: JobDraft): JobState {
  const client = editedClients.get(card.clientId) ?? storedClients.get(card.clientId);
  if (!client) throw new Error('A job names a client that does not exist.');
  return { card, client };
}

/** Why a change names something that is not its job's or its company's. */
export function referenceProblem(unit: UnitOfWork, change: Change): string | undefined {
  const row = rowOf(unit.write.companyId, change);
  if (row && isOwnedElsewhere(row, unit.storedOwners.get(row.id) ?? unit.newOwners.get(row.id))) {
    return 'This entry has the id of another one. Add it to the job again.';
  }
  if (change.entity !== 'jobProduct' || change.op === 'delete') return undefined;
  const { products, storeNames } = unit.references;
  if (!products.has(change.payload.productId)) return "This product is not in your company's catalogue.";
  return storeNames.has(change.payload.storeId) ? undefined : "This store is not one of your company's.";
}

export function claimRow({ write, storedOwners, newOwners }: UnitOfWork, change: Change): void {
  const row = rowOf(write.companyId, change);
  if (row && !storedOwners.has(row.id)) newOwners.set(row.id, row);
}
