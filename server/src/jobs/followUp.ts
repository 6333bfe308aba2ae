import { blankCard, excerpt, removalOf, type JobCard } from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { claimRow } from './applyToJob';
import { checkFieldWork } from './consequences';
import { addJobs } from './newJobs';
import { saveUnitOfWork } from './save';
import { newTimeOn } from './spans';
import { openJob, type JobDraft } from './unitOfWork';

/** A card of just what a finished job's late work adds to it. `accepted` has had that work applied in memory. */
export function lateWorkOn(accepted: JobDraft): JobCard {
  const { card, stored } = accepted;
  const oldIds = new Set([...stored.card.jobProducts, ...stored.card.photos].map(({ id }) => id));
  const isNew = ({ id }: { id: string }): boolean => !oldIds.has(id);
  const { id, number, clientId, scheduledAt } = card;
  const description = `Follow-up to ${number}: ${excerpt(card.description, 200)}`;
  const assigneeId = stored.held[0]?.userId ?? card.assigneeId;
  return {
    ...blankCard(
      { id, number, clientId, assigneeId, description, scheduledAt, templateIds: [] },
      card.updatedAt,
    ),
    status: 'completed',
    notes: card.notes === stored.card.notes ? '' : card.notes,
    timeEntries: newTimeOn(accepted),
    jobProducts: card.jobProducts.filter(isNew),
    photos: card.photos.filter(isNew),
  };
}

/** Makes a completed job of the late work, or of the rows of it in `keep`. Gives the new job's number. */
export async function billAsFollowUp(
  write: CompanyWrite,
  managerId: string,
  accepted: JobDraft,
  keep: string[] | undefined,
): Promise<string> {
  const late = lateWorkOn(accepted);
  const jobId = write.newId();
  const kept = keep && new Set(keep);
  // A row's id belongs to its first job for good. A photo keeps its own, which is also its file's.
  const moved = <Row extends { id: string }>(rows: Row[]): Row[] =>
    rows.filter(({ id }) => kept?.has(id) ?? true).map((row) => ({ ...row, id: write.newId(), jobId }));
  const [timeEntries, jobProducts] = [moved(late.timeEntries), moved(late.jobProducts)];
  if (timeEntries.length + jobProducts.length === 0)
    throw errors.conflict('This late work has no time or products to bill.');

  await addJobs(write, [{ ...late, id: jobId, scheduledAt: write.at }], late.id);
  const { unit, job } = await openJob(
    write,
    jobId,
    accepted.stored.held.map(({ op }) => op),
  );
  const photos = late.photos.map((photo) => ({ ...photo, jobId }));
  const done = { status: late.status, startedAt: write.at, completedAt: write.at };
  job.card = { ...job.card, ...done, notes: late.notes, timeEntries, jobProducts, photos };
  job.events.push({ kind: 'created', userId: managerId, summary: `Made from late work on ${late.number}` });
  for (const { id } of [...timeEntries, ...jobProducts]) {
    const row = removalOf(job.card, id);
    if (row) claimRow(unit, row);
  }
  if (!keep) await checkFieldWork(unit, write.at);
  await saveUnitOfWork(unit);
  return job.card.number;
}
