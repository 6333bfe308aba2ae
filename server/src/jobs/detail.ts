import {
  billFor,
  billOf,
  clientOn,
  differencesBetween,
  formsOn,
  lineName,
  signedSummary,
  withFileKeys,
  type HeldOp,
  type JobCard,
  type JobDetail,
  type NamedBill,
  type ReviewPreview,
} from '@jobcard/domain';
import type { Database } from '../db/tables';
import { hasUnlistedClient } from './clientChanges';
import { likelyMatches } from './clientMatches';
import { settle } from './consequences';
import { lateWorkOn } from './followUp';
import { arrivedFileIds, eventShower, loadHistory, loadUserNames } from './historyPages';
import { reviewVersionOf } from './recovered';
import { loadReferences } from './references';
import { acceptHeld } from './review';
import { cardAsSigned, loadSignedCard, type SignedCard } from './signedCards';
import { openJob, stateOf, type JobDraft, type UnitOfWork } from './unitOfWork';

const HISTORY_SHOWN = 200;

async function namedBill(
  unit: UnitOfWork,
  card: JobCard,
  signed: SignedCard | undefined,
): Promise<NamedBill> {
  const { references, scope } = unit;
  const state = stateOf(unit, { card });
  const rates = card.rates ?? unit.rates;
  const nameOf = await loadUserNames(scope, [
    card.assigneeId,
    ...card.timeEntries.map(({ userId }) => userId),
  ]);
  return {
    status: card.status,
    client: clientOn(card, state.client),
    assigneeName: nameOf(card.assigneeId),
    timeEntries: card.timeEntries.map((entry) => ({ ...entry, userName: nameOf(entry.userId) })),
    jobProducts: card.jobProducts.map((line) => {
      return {
        ...line,
        ...lineName(line, references),
        storeName: references.storeNames.get(line.storeId ?? '') ?? '',
      };
    }),
    totals: billFor(card, rates).totals,
    signed: !signed
      ? null
      : {
          summary: signed.summary,
          totals: billOf(signed.summary, rates).totals,
          differences: differencesBetween(
            signed.summary,
            signedSummary(state, references),
            references.findTemplate,
          ),
        },
  };
}

const UNREVIEWED = { needsReview: false, heldOps: [], flags: [], review: null };

async function detailOf(
  unit: UnitOfWork,
  { row }: JobDraft,
  card: JobCard,
  signed?: SignedCard,
): Promise<JobDetail> {
  const templates = formsOn(card, unit.references.findTemplate).map((form) => form.template);
  const bill = await namedBill(unit, card, signed);
  return { ...card, ...bill, templates, ...UNREVIEWED, reviewVersion: reviewVersionOf(row), history: [] };
}

/** Runs Accept in memory, so that what the manager is shown is what Accept would do. */
async function previewReview(
  unit: UnitOfWork,
  job: JobDraft,
  signed: SignedCard | undefined,
): Promise<Pick<JobDetail, keyof typeof UNREVIEWED>> {
  const { held, flags } = job.stored;
  const events = (await acceptHeld(unit, job)).flatMap((event, at) =>
    held[at] ? { ...event, ...held[at] } : [],
  );
  await settle(unit, job);
  const show = await eventShower(unit.scope, events);
  const isFollowUp = job.card.status === 'invoiced' && held.length > 0;
  const card = isFollowUp ? lateWorkOn(job) : job.card;
  const review: ReviewPreview = {
    ...(await namedBill(unit, card, isFollowUp ? undefined : (signed ?? job.signed))),
    rates: card.rates ?? unit.rates,
    flags: job.flags,
    clientMatches: hasUnlistedClient(unit, job)
      ? await likelyMatches(unit.scope, stateOf(unit, job).client)
      : [],
  };
  return {
    needsReview: true,
    heldOps: events.map((event): HeldOp => ({ ...event.op, ...show(event) })),
    flags,
    review,
  };
}

/** Call it inside `readTogether` or a write, so that the card, its held ops and its `reviewVersion` agree. */
export async function loadJobDetail(db: Database, companyId: string, jobId: string): Promise<JobDetail> {
  const { unit, job } = await openJob({ db, companyId }, jobId);
  const signed = await loadSignedCard(unit.scope, jobId);
  const history = await loadHistory(unit.scope, jobId, HISTORY_SHOWN);
  return {
    ...(await detailOf(unit, job, job.card, signed)),
    ...(job.row.needsReview === 1 && (await previewReview(unit, job, signed))),
    history: history.items,
    earlierHistory: history.next,
  };
}

/** The job as its client signed it. Undefined where that is not known. */
export async function loadSignedDetail(
  db: Database,
  companyId: string,
  jobId: string,
): Promise<JobDetail | undefined> {
  const { unit, job } = await openJob({ db, companyId }, jobId);
  const signed = await loadSignedCard(unit.scope, jobId);
  if (!signed || signed.summary.client.id === '') return undefined;
  // A GPS fix arrives some seconds after the step that it marks.
  const { startLat, startLng, startAccuracy, completeLat, completeLng, completeAccuracy } = job.card;
  const stamps = { startLat, startLng, startAccuracy, completeLat, completeLng, completeAccuracy };
  const card = { ...cardAsSigned(signed), ...stamps };
  // Only the job's own client lends its contact details, since a summary can name any id.
  const { client } = stateOf(unit, job);
  const contact = card.clientId !== client.id && {
    contactName: null,
    phone: null,
    email: null,
    accountCode: null,
  };
  unit.storedClients.set(card.clientId, { ...client, ...contact, id: card.clientId });
  unit.references = await loadReferences(db, companyId, [card], []);
  const imageIds = [...card.photos, ...(card.signature ? [card.signature] : [])].map(({ id }) => id);
  return detailOf(unit, job, withFileKeys(card, await arrivedFileIds(unit.scope, imageIds)), signed);
}
