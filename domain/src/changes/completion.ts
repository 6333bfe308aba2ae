import { object } from 'yup';
import { completionGaps } from '../card/completion';
import { isFinished } from '../card/status';
import { withSignedNames, type SignedSummary } from '../card/summary';
import { LIMITS } from '../limits';
import type { Timestamp } from '../records';
import { isUuid } from '../schemaParts';
import { priceProblem, quantityProblem } from '../text/typedNumbers';
import { countOf } from '../text/words';
import * as field from './fields';
import { isJobOp, type JobChange } from './jobOp';
import type { ChangeKind } from './kind';
import { edited, editTime } from './lastWrite';

export interface SignedFor {
  timeEntryIds: string[];
  jobProductIds: string[];
}

export interface CompletionPart {
  status: 'completed';
  completedAt: Timestamp;
  /** What the client was shown. */
  summary?: SignedSummary;
  /** Protocol 1 names only the rows. */
  signedFor?: SignedFor;
}

export type SignOff = CompletionPart & { updatedAt: Timestamp };

export function signedRowIds({ summary, signedFor }: CompletionPart): Set<string> {
  const rows = [...(summary?.timeEntries ?? []), ...(summary?.lines ?? [])];
  return new Set([...rows.map(({ id }) => id), ...Object.values(signedFor ?? {}).flat()] as string[]);
}

const { guarded, isList, isNumber, isShape, isStoredId, isText } = field;
const isRows = (shape: Record<string, field.Guard>): field.Guard =>
  isList(LIMITS.rowsPerJob, isShape({ id: isStoredId, ...shape }));

const isSummary = isShape({
  client: isShape({ id: isStoredId, name: isText(LIMITS.nameLength), address: isText(LIMITS.addressLength) }),
  billableHours: (hours) => typeof hours === 'number' && hours >= 0 && hours < 1e8,
  timeEntries: isRows({
    start: field.isMoment,
    end: field.isMoment,
    billable: (billable) => typeof billable === 'boolean',
  }),
  lines: isRows({
    ...field.PRODUCT_NAME,
    quantity: isNumber(quantityProblem),
    unitPriceCents: (price) => price === null || isNumber(priceProblem)(price),
  }),
  forms: isList(
    LIMITS.formsPerJob + LIMITS.answeredFormsPerJob,
    isShape({ templateId: isStoredId, version: field.isVersion, answers: field.isAnswers }),
  ),
});

const ids = guarded(
  `\${path} must list at most ${LIMITS.rowsPerJob} UUIDs.`,
  isList(LIMITS.rowsPerJob, isUuid),
)
  .transform((list: unknown) =>
    Array.isArray(list) ? list.map((id: unknown) => (isUuid(id) ? id.toLowerCase() : id)) : list,
  )
  .required();

export const completion: ChangeKind<JobChange<CompletionPart>> = {
  matches: (change) => isJobOp(change) && field.fieldOf(change, 'status') === 'completed',
  schema: object({
    updatedAt: field.moment,
    status: guarded('status must be completed.', (status) => status === 'completed'),
    completedAt: field.moment,
    summary: guarded('summary must give the client, hours, lines and forms that were signed for.', isSummary),
    signedFor: object({ timeEntryIds: ids, jobProductIds: ids }).default(undefined),
  }).test(
    'signed',
    'A completion needs a summary or signedFor.',
    ({ summary, signedFor }) => (summary ?? signedFor) !== undefined,
  ),
  protocol: ({ payload }) => (payload.summary ? 2 : 1),
  references: () => ({}),
  office: false,
  problem: field.nothing,
  merge({ card }, { payload: { status, completedAt, summary } }, context, log) {
    if (isFinished(card.status)) return {};
    return edited(summary ? withSignedNames(card, summary) : card, log, {
      status,
      completedAt: editTime(completedAt, context),
      // After a reassignment, the card names whoever did the work.
      assigneeId: context.userId,
    });
  },
  mustBeHeld(_state, { payload }, { held = [] }) {
    const signed = signedRowIds(payload);
    return held.some(({ op }) => signed.has(op.entityId));
  },
  lacks({ card }, { payload }, { actor, findTemplate, recovered }) {
    if (isFinished(card.status)) return undefined;
    if (card.status === 'scheduled' && actor !== 'accept' && !recovered)
      return 'The job has not been started. Start it, then sign off again.';
    const absent = signedRowIds(payload);
    for (const rows of [card.timeEntries, card.jobProducts]) rows.forEach(({ id }) => absent.delete(id));
    card.voidedIds.forEach((id) => absent.delete(id));
    if (absent.size > 0)
      return `${countOf(absent.size, 'line')} on the signed summary did not reach the office. Sign off again.`;
    const gaps = completionGaps(card, findTemplate)
      .filter(({ kind }) => !(recovered && kind === 'field'))
      .map((gap) => gap.message);
    return gaps.length > 0 ? `The card is not complete. ${gaps.slice(0, 5).join(' ')}` : undefined;
  },
  replaces: field.nothing,
  describe: () => ({ summary: 'Job completed' }),
  signOff: ({ payload }) => payload,
  isPartOfSignOff: () => true,
};
