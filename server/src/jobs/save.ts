import { isDeepStrictEqual } from 'node:util';
import { isFinished, stockChanges, withFileKeys, type JobCard } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import { clientRow } from '../db/schema/clients';
import { cardColumns, phoneWindowEnd, type JobRecordKey, type JobRow } from '../db/schema/jobs';
import { bit } from '../db/schema/parts';
import type { CompanyWrite } from '../db/write';
import { moveStock, type Movement } from '../stock/ledger';
import { addPastAssignee } from './assignees';
import { settle } from './consequences';
import { decisionRecords } from './decisions';
import { historyRows } from './history';
import { arrivedFileIds } from './historyPages';
import { saveRowOwners } from './rowOwners';
import { saveSpans } from './spans';
import type { JobDraft, UnitOfWork } from './unitOfWork';

type Unit = UnitOfWork<CompanyWrite>;

const awaitedImageIds = ({ photos, signature }: JobCard): string[] => [
  ...photos.filter((photo) => photo.remoteKey === null).map((photo) => photo.id),
  ...(signature?.imageKey === null ? [signature.id] : []),
];

/** Gives photos and signatures their keys, whether the op or the file came first. */
async function attachFiles({ scope, jobs }: Unit): Promise<void> {
  const drafts = [...jobs.values()];
  const arrived = await arrivedFileIds(
    scope,
    drafts.flatMap((job) => awaitedImageIds(job.card)),
  );
  if (arrived.size > 0) for (const job of drafts) job.card = withFileKeys(job.card, arrived);
}

const flagsChanged = (job: JobDraft): boolean => !isDeepStrictEqual(job.flags, job.stored.flags);
const newlyHeld = (job: JobDraft): JobDraft['held'] => job.held.slice(job.stored.held.length);
const billed = (card: JobCard): unknown[] => [
  card.clientId,
  card.timeEntries,
  card.jobProducts,
  card.formResponses,
];

function changedColumns({ changedAt, at, now }: CompanyWrite, job: JobDraft): Partial<JobRow> {
  const { row, card, stored } = job;
  const needsReview = job.held.length + job.flags.length > 0;
  const reviewChanged =
    job.held.length !== stored.held.length ||
    flagsChanged(job) ||
    (needsReview && !isDeepStrictEqual(billed(card), billed(stored.card)));
  return {
    ...(!isDeepStrictEqual(card, stored.card) && { ...cardColumns({ ...card, updatedAt: at }), changedAt }),
    ...(card.status !== stored.card.status &&
      !isFinished(stored.card.status) && { onPhoneUntil: phoneWindowEnd(card.status, now) }),
    ...(reviewChanged && { needsReview: bit(needsReview), reviewVersion: row.reviewVersion + 1 }),
  };
}

async function saveJob(write: CompanyWrite, job: JobDraft): Promise<void> {
  const { db, companyId } = write;
  const { id: jobId, assigneeId } = job.row;
  const { card, ...columns } = changedColumns(write, job);
  if (Object.keys(columns).length === 0) return;
  await db
    .updateTable('jobs')
    .set(columns)
    .where('companyId', '=', companyId)
    .where('id', '=', jobId)
    .execute();
  if (card !== undefined)
    await db
      .updateTable('jobCards')
      .set({ card })
      .where('companyId', '=', companyId)
      .where('jobId', '=', jobId)
      .execute();
  if (job.card.assigneeId !== assigneeId) await addPastAssignee(write, jobId, assigneeId);
}

async function saveJobRecords({ scope: write, jobs }: Unit): Promise<void> {
  const { db, companyId, changedAt } = write;
  const drafts = [...jobs.values()];
  const keyed = <T>(some: JobDraft[], recordsOf: (job: JobDraft) => T[]): (T & JobRecordKey)[] =>
    some.flatMap((job) =>
      recordsOf(job).map((record, position) => ({
        ...record,
        companyId,
        jobId: job.row.id,
        changedAt,
        position,
      })),
    );
  const clear = (table: 'heldOps' | 'reviewFlags' | 'signedCards', some: JobDraft[]): Promise<unknown> =>
    inChunks(
      some.map((job) => job.row.id),
      (ids) => db.deleteFrom(table).where('companyId', '=', companyId).where('jobId', 'in', ids).execute(),
    );

  const decided = drafts.filter((job) => job.decisions.size > 0);
  const held = keyed(drafts, (job) =>
    newlyHeld(job).map((sent) => ({ ...sent, op: JSON.stringify(sent.op) })),
  );
  await clear('heldOps', decided);
  await insertAll(db, 'heldOps', held);
  await insertAll(db, 'decisions', keyed(decided, decisionRecords));

  const flagged = drafts.filter(flagsChanged);
  // A message can quote an answer, and PostgreSQL takes no NUL.
  const flags = keyed(flagged, (job) =>
    job.flags.map((flag) => ({ ...flag, message: flag.message.replaceAll('\0', ' ') })),
  );
  await clear('reviewFlags', flagged);
  await insertAll(db, 'reviewFlags', flags);

  const signedCards = drafts.flatMap(({ row, signed }) =>
    signed
      ? {
          companyId,
          jobId: row.id,
          summary: JSON.stringify(signed.summary),
          card: JSON.stringify(signed.card),
        }
      : [],
  );
  // A call-out that was dismissed can be completed again, under a new signature.
  await clear(
    'signedCards',
    drafts.filter((job) => job.signed && job.stored.card.completedAt),
  );
  await insertAll(db, 'signedCards', signedCards);
  await insertAll(
    db,
    'history',
    drafts.flatMap((job) => historyRows(write, job.row.id, job.events)),
  );
}

async function saveClients({ scope: write, editedClients }: Unit): Promise<void> {
  for (const client of editedClients.values()) {
    const { companyId, id, ...columns } = clientRow(write, { ...client, updatedAt: write.at });
    await write.db
      .updateTable('clients')
      .set(columns)
      .where((row) => row.and({ companyId, id }))
      .execute();
  }
}

/** Stock moves when a card is completed, and whenever its lines change after that. */
function movementsOf({ card, stored, changedBy = card.assigneeId }: JobDraft): Movement[] {
  const used = ({ status, jobProducts }: JobCard): JobCard['jobProducts'] =>
    isFinished(status) ? jobProducts : [];
  const reason = isFinished(stored.card.status) ? 'job_edit' : 'job_use';
  return stockChanges(used(stored.card), used(card)).map((change) => {
    return { ...change, reason, jobId: card.id, userId: changedBy };
  });
}

/** Writes each changed job once, with everything that its changes caused. */
export async function saveUnitOfWork(unit: Unit): Promise<void> {
  await attachFiles(unit);
  for (const job of unit.jobs.values()) {
    await settle(unit, job);
    await saveJob(unit.scope, job);
  }
  await saveJobRecords(unit);
  await saveClients(unit);
  await saveRowOwners(unit.scope.db, [...unit.newOwners.values()]);
  await saveSpans(unit);
  await moveStock(unit.scope, [...unit.jobs.values()].flatMap(movementsOf));
}
