import { sizeProblem } from '../card/size';
import { isOpenTo } from '../card/status';
import type { ApiError } from '../sync/wire';
import type { ApplyContext, JobState, MergeContext } from './kind';
import { kindsOf, type Change } from './kinds';
import type { MergeLog } from './lastWrite';

export type Merged = JobState & MergeLog;

export type Verdict =
  ({ status: 'applied' } & Merged) | { status: 'held' } | { status: 'rejected'; error: ApiError };

/** What a change does, without asking whether it may. A phone shows its unsent work with this. */
export function merge({ card, client }: JobState, change: Change, context: MergeContext): Merged {
  const log: MergeLog = { changed: false, lost: [] };
  const merged = kindsOf(change).reduce(
    (state, kind) => ({ ...state, ...kind.merge(state, change, context, log) }),
    { card, client },
  );
  return { ...merged, ...log };
}

export const rejected = (code: string, message: string): Verdict => ({
  status: 'rejected',
  error: { code, message },
});
const HELD: Verdict = { status: 'held' };

/** The one way onto a card. Only a push is ever held. */
export function applyChange(state: JobState, change: Change, context: ApplyContext): Verdict {
  const { actor, userId, held = [] } = context;
  const kinds = kindsOf(change);
  const isPush = actor === 'push';
  if (actor === 'office' && !kinds.every((kind) => kind.office))
    return rejected('invalid_op', 'The office changes time entries, product lines and notes only.');
  const problem = kinds.map((kind) => kind.problem(state, change, context)).find(Boolean);
  if (problem) return rejected('invalid_op', problem);
  if (isPush && kinds.some((kind) => kind.mustBeHeld?.(state, change, context))) return HELD;

  const merged = merge(state, change, context);
  const tooBig = sizeProblem(state.card, merged.card);
  if (tooBig) return rejected('too_many_rows', tooBig);
  if (isPush && !isOpenTo(state.card, userId))
    return merged.changed ? HELD : { status: 'applied', ...merged };

  const lacking = kinds.map((kind) => kind.lacks?.(state, change, context)).find(Boolean);
  if (!lacking) return { status: 'applied', ...merged };
  // What the card lacks may be among this person's held work, which only a manager can release.
  return isPush && held.some((sent) => sent.userId === userId) ? HELD : rejected('incomplete', lacking);
}
