import { isDeepStrictEqual } from 'node:util';
import type { JobCard } from '@jobcard/domain';
import { inChunks, insertAll } from '../db/chunks';
import { clientRow } from '../db/schema/clients';
import { cardColumns, phoneWindowEnd, type JobRow } from '../db/schema/jobs';
import type { CompanyWrite } from '../db/write';
import { moveStock } from '../stock/ledger';
import { historyRows } from './history';
import { saveRowOwners } from './rowOwners';
import { saveSpans } from './spans';
import type { JobDraft, UnitOfWork } from './unitOfWork';

const awaitedImageIds = ({ photos, signature }: JobCard): string[] => [
  ...photos.filter((photo) => photo.remoteKey === null).map((photo) => photo.id),
  ...(signature?.imageKey === null ? [signature.id] : []),
];

/** Gives photos and signatures their keys, whether the op or the file came first. */
async function attachFiles({ write: { db, companyId }, jobs }: UnitOfWork): Promise<void> {
  const drafts = [...jobs.values()];
  const files = await inChunks(
    drafts.flatMap((job) => awaitedImageIds(job.card)),
    (ids) =>
      db.selectFrom('files').select('id').where('companyId', '=', companyId).where('id', 'in', ids).execute(),
  );
  if (files.length === 0) return;
  const arrived = new Set(files.map((file) => file.id));
  for (const job of drafts) {
    const { photos, signature } = job.card;
    job.card = {
      ...job.card,
      photos: photos.map((photo) => (arrived.has(photo.id) ? { ...photo, remoteKey: photo.id } : photo)),
      signature:
        signature && arrived.has(signature.id) ? { ...signature, imageKey: signature.id } : signature,
    };
  }
}

const newlyHeld = (job: JobDraft): JobDraft['held'] => job.held.slice(job.storedHeldCount);

function changedColumns({ changedAt, at, now }: CompanyWrite, job: JobDraft): Partial<JobRow> {
  const { row, card, storedCard, reviewed } = job;
  const wantsReview = newlyHeld(job).length > 0 || job.newFlags.length > 0;
  return {
    ...(!isDeepStrictEqual(card, storedCard) && { ...cardColumns({ ...card, updatedAt: at }), changedAt }),
    ...(card.status !== storedCard.status && { onPhoneUntil: phoneWindowEnd(card.status, now) }),
    ...((wantsReview || reviewed) && { needsReview: reviewed ? 0 : 1, reviewVersion: row.reviewVersion + 1 }),
  };
}

async function saveJob(write: CompanyWrite, job: JobDraft): Promise<void> {
  const { db, companyId, changedAt } = write;
  const { id: jobId, assigneeId: userId } = job.row;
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
  if (job.card.assigneeId !== userId) {
    await db
      .insertInto('pastAssignees')
      .values({ companyId, userId, jobId, changedAt })
      .onConflict((conflict) => conflict.columns(['companyId', 'userId', 'jobId']).doUpdateSet({ changedAt }))
      .execute();
  }
  if (!job.reviewed) return;
  for (const table of ['heldOps', 'reviewFlags'] as const) {
    await db.deleteFrom(table).where('companyId', '=', companyId).where('jobId', '=', jobId).execute();
  }
}

async function saveJobRecords({ write, jobs }: UnitOfWork): Promise<void> {
  const { db, companyId, changedAt } = write;
  const drafts = [...jobs.values()];
  const keyed = <T>(recordsOf: (job: JobDraft) => T[]) =>
    drafts.flatMap((job) =>
      recordsOf(job).map((record, position) => ({
        ...record,
        companyId,
        jobId: job.row.id,
        changedAt,
        position,
      })),
    );
  await insertAll(
    db,
    'heldOps',
    keyed((job) => newlyHeld(job).map((sent) => ({ ...sent, op: JSON.stringify(sent.op) }))),
  );
  await insertAll(
    db,
    'reviewFlags',
    keyed((job) => job.newFlags),
  );
  await insertAll(
    db,
    'history',
    drafts.flatMap((job) => historyRows(write, job.row.id, job.events)),
  );
}

async function saveClients({ write, editedClients }: UnitOfWork): Promise<void> {
  for (const client of editedClients.values()) {
    const { contact, searchText, updatedAt, changedAt } = clientRow(write, {
      ...client,
      updatedAt: write.at,
    });
    await write.db
      .updateTable('clients')
      .set({ contact, searchText, updatedAt, changedAt })
      .where('companyId', '=', write.companyId)
      .where('id', '=', client.id)
      .execute();
  }
}

/** Writes each changed job once, with everything that its changes caused. */
export async function saveUnitOfWork(unit: UnitOfWork): Promise<void> {
  await attachFiles(unit);
  for (const job of unit.jobs.values()) await saveJob(unit.write, job);
  await saveJobRecords(unit);
  await saveClients(unit);
  await saveRowOwners(unit.write.db, [...unit.newOwners.values()]);
  await saveSpans(unit);
  await moveStock(unit.write, unit.movements);
}
