import { isRecord } from '../isRecord';
import { LIMITS } from '../limits';
import { isFinished } from './status';
import type { JobCard } from './types';

/** As stored: JSON in UTF-8, with each character past ASCII counted at its most. */
export function bytesOf(value: unknown): number {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value).length;
  const json = JSON.stringify(value) ?? '';
  return 3 * json.length - 2 * json.replace(/[^ -~]+/g, '').length;
}

/** The bytes that an edit adds, found by visiting only the parts that it replaced. */
function growth(before: unknown, after: unknown): number {
  if (before === after) return 0;
  if (Array.isArray(before) && Array.isArray(after)) {
    const shorter = Math.min(before.length, after.length);
    let [head, tail] = [0, 0];
    while (head < shorter && before[head] === after[head]) head++;
    while (head + tail < shorter && before[before.length - tail - 1] === after[after.length - tail - 1])
      tail++;
    const [gone, come] = [before.slice(head, before.length - tail), after.slice(head, after.length - tail)];
    return gone.length === come.length
      ? come.reduce((sum: number, row, at) => sum + growth(gone[at], row), 0)
      : bytesOf([0, ...come]) - bytesOf([0, ...gone]);
  }
  if (!isRecord(before) || !isRecord(after)) return bytesOf(after) - bytesOf(before);
  let sum = 0;
  for (const key in after)
    sum += key in before ? growth(before[key], after[key]) : bytesOf([key, after[key]]);
  return sum;
}

/** So that a batch of edits measures its card once. */
const sizes = new WeakMap<JobCard, number>();

const rowCount = (card: JobCard): number =>
  card.timeEntries.length + card.jobProducts.length + card.photos.length + card.voidedIds.length;

/** Why a card may not grow so. One that is already past a limit can still shrink. */
export function sizeProblem(before: JobCard, after: JobCard): string | undefined {
  if (rowCount(after) > Math.max(LIMITS.rowsPerJob, rowCount(before)))
    return `A job can have at most ${LIMITS.rowsPerJob} lines. Ask the office for a new job.`;
  const was = sizes.get(before) ?? bytesOf(before);
  const now = was + growth(before, after);
  sizes.set(before, was).set(after, now);
  // A full card must still take its signature, and the names that it keeps once it is finished.
  const isSigning = isFinished(after.status) || after.signature !== before.signature;
  return now > Math.max(was, isSigning ? LIMITS.finishedCardBytes : LIMITS.cardBytes)
    ? `A job card holds at most ${LIMITS.cardBytes / 1e6} MB of text. Shorten some, or ask the office for a new job.`
    : undefined;
}
