import { sizeProblem } from '../card/size';
import type { FindTemplate } from '../card/forms';
import type { JobCard } from '../card/types';
import type { JobState } from './kind';
import { kindsOf, type Change } from './kinds';

// Capture's own steps, until it calls `applyChange`.
export const TOO_MANY_ROWS = 'This job card is full. Ask the office for a new job.';
export const outgrowsLimit = (before: JobCard, after: JobCard): boolean => !!sizeProblem(before, after);
export const changeProblem = (
  state: JobState,
  change: Change,
  findTemplate: FindTemplate,
): string | undefined =>
  kindsOf(change)[0]?.problem(state, change, { actor: 'capture', userId: '', findTemplate });
