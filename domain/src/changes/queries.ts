import type { Naming } from '../card/names';
import type { JobCard } from '../card/types';
import type { SignOff } from './completion';
import type { ChangeReferences, Description, OpenedJob } from './kind';
import { kindsOf, type Change, type OutboxOp } from './kinds';

// What the rest of the product may ask of a change, whatever its kind.

export const jobIdOf = (change: Change): string =>
  change.entity === 'job' ? change.entityId : change.payload.jobId;

export const referencesOf = (change: Change): ChangeReferences =>
  kindsOf(change).reduce((all, kind) => ({ ...all, ...kind.references(change) }), {});

/** Rises when a change gains a kind or a field that an older server would drop. */
export const PROTOCOL = 2;

/** The oldest protocol whose servers keep all of an op. */
export const protocolOf = (op: Change & Pick<OutboxOp, 'recovered'>): number =>
  Math.max(op.recovered ? 2 : 1, ...kindsOf(op).map((kind) => kind.protocol(op)));

/** The last-write-wins field that a change writes. A newer edit of the same field takes its place. */
export const replacedField = (change: Change): string | undefined =>
  kindsOf(change)
    .map((kind) => kind.replaces(change))
    .find(Boolean);

/** The job that a change brings into being, as a call-out does. */
export const jobOpenedBy = (change: Change, userId: string): OpenedJob | undefined =>
  kindsOf(change)[0]?.opens?.(change, userId);

/** What a change says that the client signed for. */
export const signOffIn = (change: Change): SignOff | undefined =>
  kindsOf(change)
    .find((kind) => kind.signOff)
    ?.signOff?.(change);

/** A change that closes its card never overtakes an earlier one. */
export const isCompletion = (change: Change): boolean => signOffIn(change) !== undefined;

/** A completion, and whatever is taken back with it. */
export const isPartOfSignOff = (change: Change): boolean =>
  kindsOf(change).some((kind) => kind.isPartOfSignOff?.(change));

/** A change in plain words, with the whole of any text that they only quote. `card` is the card before it. */
export function describeFully(change: Change, card: JobCard | undefined, naming: Naming): Description {
  const parts = kindsOf(change).map((kind) => kind.describe(change, card, naming));
  return {
    summary: parts.map(({ summary }) => summary).join('; '),
    detail: parts.find(({ detail }) => detail)?.detail,
  };
}

/** Such as `2 × Ball valve`. */
export const describeChange = (change: Change, card: JobCard | undefined, naming: Naming): string =>
  describeFully(change, card, naming).summary;
