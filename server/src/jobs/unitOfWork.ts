import type {
  Change,
  Client,
  Decision,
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
import type { Database, Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { loadClientChanges, type ClientChange } from './clientChanges';
import { loadWith, NOTHING_HELD, type HeldLoad } from './heldLoad';
import type { NewEvent } from './history';
import { loadReferences, type References } from './references';
import { loadRowOwners, rowOf, type RowOwner } from './rowOwners';
import type { SignedCard } from './signedCards';

/** An op, who sent it, and when it reached the server. */
export interface SentOp {
  op: OutboxOp;
  userId: string;
  at: Timestamp;
}

/** A job as one write has changed it so far. */
export interface JobDraft {
  readonly row: JobRow;
  readonly stored: { card: JobCard; held: SentOp[]; flags: ReviewFlag[] };
  card: JobCard;
  /** Oldest first. */
  held: SentOp[];
  heldLoad: HeldLoad;
  flags: ReviewFlag[];
  events: NewEvent[];
  /** Whoever last changed the card. Its stock moves in their name. */
  changedBy?: string;
  /** The completion that this write applied, and the card just after it. */
  completion?: SentOp & JobState;
  signed?: SignedCard;
  decisions: Map<SentOp, Decision>;
}

export type CompanyRead = Pick<CompanyWrite, 'db' | 'companyId'>;

/**
 * Some jobs, and all that changing them needs, in memory. A write loads it in a few queries,
 * works on it, and saves it once, however many ops it has. A preview works on one and drops it.
 */
export interface UnitOfWork<Scope extends CompanyRead = CompanyRead> {
  scope: Scope;
  jobs: Map<string, JobDraft>;
  storedClients: Map<string, Client>;
  editedClients: Map<string, Client>;
  /** By job, oldest first. */
  clientChanges: Map<string, ClientChange[]>;
  references: References;
  rates: Rates;
  storedOwners: Map<string, RowOwner>;
  newOwners: Map<string, RowOwner>;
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

async function loadDrafts({ db, companyId }: CompanyRead, jobIds: string[]): Promise<Map<string, JobDraft>> {
  const rows = await loadJobRows(db, companyId, jobIds);
  const drafts = new Map(
    rows.map((row): [string, JobDraft] => {
      const card = cardOf(row);
      const stored = { card, held: [], flags: [] };
      return [
        row.id,
        { row, stored, card, held: [], heldLoad: NOTHING_HELD, flags: [], events: [], decisions: new Map() },
      ];
    }),
  );
  const underReview = rows.filter((row) => row.needsReview).map((row) => row.id);
  const load = <Table extends 'heldOps' | 'reviewFlags'>(table: Table): Promise<Tables[Table][]> =>
    inChunks(underReview, async (ids) => {
      const query = db.selectFrom(table as 'heldOps').selectAll();
      const ofJobs = query.where('companyId', '=', companyId).where('jobId', 'in', ids);
      return (await ofJobs.orderBy('changedAt').orderBy('position').execute()) as Tables[Table][];
    });
  for (const { jobId, op, userId, at } of await load('heldOps')) {
    const job = drafts.get(jobId) as JobDraft;
    const sent = { op: JSON.parse(op) as OutboxOp, userId, at };
    job.stored.held.push(sent);
    job.heldLoad = loadWith(job.heldLoad, sent.op);
  }
  for (const { jobId, kind, message, rowId } of await load('reviewFlags'))
    drafts.get(jobId)?.stored.flags.push({ kind, message, ...(rowId !== null && { rowId }) });
  for (const job of drafts.values()) [job.held, job.flags] = [[...job.stored.held], [...job.stored.flags]];
  return drafts;
}

/** `changes` are those that the write means to make. A job that the company lacks is left out. */
export async function openUnitOfWork<Scope extends CompanyRead>(
  scope: Scope,
  jobIds: string[],
  changes: Change[],
  mostFormBytes?: number,
): Promise<UnitOfWork<Scope>> {
  const { db, companyId } = scope;
  const jobs = await loadDrafts(scope, jobIds);
  const cards = [...jobs.values()].map((job) => job.card);
  const clientChanges = await loadClientChanges(scope, [...jobs.keys()]);
  const earlierIds = [...clientChanges.values()].flat().flatMap(({ previousId }) => previousId ?? []);
  const clientIds = [...cards.map((card) => card.clientId), ...earlierIds];
  const heldOps = [...jobs.values()].flatMap((job) => job.held.map(({ op }) => op));
  const rowIds = changes.flatMap((change) => rowOf(companyId, change)?.id ?? []);
  const { hourlyRateCents, vatRate } = await loadCompany(db, companyId, 0);
  return {
    scope,
    jobs,
    storedClients: new Map(
      (await loadClients(db, companyId, clientIds)).map((client) => [client.id, client]),
    ),
    editedClients: new Map(),
    clientChanges,
    references: await loadReferences(db, companyId, cards, [...heldOps, ...changes], mostFormBytes),
    rates: { hourlyRateCents, vatRate },
    storedOwners: await loadRowOwners(db, rowIds),
    newOwners: new Map(),
  };
}

export async function openJob<Scope extends CompanyRead>(
  scope: Scope,
  jobId: string,
  changes: Change[] = [],
): Promise<{ unit: UnitOfWork<Scope>; job: JobDraft }> {
  const unit = await openUnitOfWork(scope, [jobId], changes);
  const job = unit.jobs.get(jobId);
  if (!job) throw errors.notFound('job');
  return { unit, job };
}

export function stateOf(
  { editedClients, storedClients }: UnitOfWork,
  { card }: Pick<JobDraft, 'card'>,
  clientId = card.clientId,
): JobState {
  const client = editedClients.get(clientId) ?? storedClients.get(clientId);
  if (!client) throw new Error('A job names a client that does not exist.');
  return { card, client };
}
