import { completionGaps } from '../card/completion';
import { answersProblem, type FindTemplate } from '../card/forms';
import { spanProblem } from '../card/hours';
import { isOpenTo } from '../card/status';
import type { JobCard } from '../card/types';
import { LIMITS } from '../limits';
import { countOf } from '../text/words';
import { merge, mergeLocation, type JobState, type MergeContext, type Merged } from './merge';
import type { ApiError, Change, SignedFor } from './wire';

export type Verdict =
  | ({ status: 'applied' } & Merged)
  /** The card differs only by a GPS stamp that came with the op. */
  | { status: 'held'; card: JobCard }
  | { status: 'rejected'; error: ApiError };

export interface JudgeContext extends MergeContext {
  /** The job's ops that wait for a manager. */
  held: { userId: string; op: Change }[];
}

const signedForOf = (change: Change): SignedFor | undefined =>
  change.entity === 'job' && change.payload.status === 'completed' ? change.payload.signedFor : undefined;

const signedIds = ({ timeEntryIds, jobProductIds }: SignedFor): string[] => [
  ...timeEntryIds,
  ...jobProductIds,
];

const rowIds = (card: JobCard): string[] => [...card.timeEntries, ...card.jobProducts].map((row) => row.id);

/** Why this card cannot be completed as it was signed for. */
export function completionProblem(
  card: JobCard,
  signedFor: SignedFor,
  findTemplate: FindTemplate,
): string | undefined {
  const arrived = new Set([...rowIds(card), ...card.voidedIds]);
  const absent = signedIds(signedFor).filter((id) => !arrived.has(id)).length;
  if (absent > 0)
    return `${countOf(absent, 'line')} on the signed summary did not reach the office. Sign off again.`;
  const gaps = completionGaps(card, findTemplate).map((gap) => gap.message);
  return gaps.length > 0 ? `The card is not complete. ${gaps.join(' ')}` : undefined;
}

/** The lines that will be billed though the client did not see them when signing. */
export function unsignedRowIds(card: JobCard, signedFor: SignedFor): string[] {
  const signed = new Set(signedIds(signedFor));
  const billed = { ...card, timeEntries: card.timeEntries.filter((entry) => entry.end !== null) };
  return rowIds(billed).filter((id) => !signed.has(id));
}

const UNKNOWN_FORM = "This form is not one of your company's.";

/** Why a change cannot belong on this job, whoever sends it. */
export function changeProblem(
  { card }: JobState,
  change: Change,
  findTemplate: FindTemplate,
): string | undefined {
  if (change.entity === 'client')
    return change.entityId === card.clientId ? undefined : "This is not the job's client.";
  if (change.entity === 'job') {
    const pins = Object.entries(change.payload.templateVersions ?? {});
    return pins.every(([id, version]) => findTemplate(id, version)) ? undefined : UNKNOWN_FORM;
  }
  if (change.entity === 'formResponse') {
    const template = findTemplate(change.payload.templateId, change.payload.templateVersion);
    return template ? answersProblem(template, change.payload.answers) : UNKNOWN_FORM;
  }
  if (change.entity !== 'timeEntry' || change.op === 'delete') return undefined;
  const running = card.timeEntries.find((entry) => entry.id === change.entityId && entry.end === null);
  return running && spanProblem({ start: running.start, end: change.payload.end });
}

const rowCount = (card: JobCard): number =>
  card.timeEntries.length + card.jobProducts.length + card.photos.length + card.voidedIds.length;

export const outgrowsLimit = (before: JobCard, after: JobCard): boolean =>
  rowCount(after) > Math.max(LIMITS.rowsPerJob, rowCount(before));

export const TOO_MANY_ROWS = `A job can have at most ${LIMITS.rowsPerJob} lines. Ask the office for a new job.`;

/** Decides a valid op from a present or past assignee of its job. */
export function judge(state: JobState, change: Change, context: JudgeContext): Verdict {
  const { card } = state;
  const reject = (code: string, message: string): Verdict => ({
    status: 'rejected',
    error: { code, message },
  });
  const hold = (): Verdict => ({
    status: 'held',
    card: change.entity === 'job' ? mergeLocation(card, change.payload) : card,
  });

  const invalid = changeProblem(state, change, context.findTemplate);
  if (invalid) return reject('invalid_op', invalid);

  const signedFor = signedForOf(change);
  if (signedFor) {
    const heldIds = new Set(context.held.map(({ op }) => op.entityId));
    if (signedIds(signedFor).some((id) => heldIds.has(id))) return hold();
  }

  const merged = merge(state, change, context);
  if (outgrowsLimit(card, merged.card)) return reject('too_many_rows', TOO_MANY_ROWS);
  if (!isOpenTo(card, context.userId)) return merged.changed ? hold() : { status: 'applied', ...merged };

  if (signedFor) {
    const problem =
      card.status === 'scheduled'
        ? 'The job has not been started. Start it, then sign off again.'
        : completionProblem(card, signedFor, context.findTemplate);
    // What the card lacks may be among this person's held work, which only a manager can release.
    if (problem)
      return context.held.some(({ userId }) => userId === context.userId)
        ? hold()
        : reject('incomplete', problem);
  }
  return { status: 'applied', ...merged };
}
