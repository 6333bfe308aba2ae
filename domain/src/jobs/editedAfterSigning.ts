import type { Timestamp } from '../records';
import type { HistoryEntry, JobDetail } from './replies';

/** When the office last changed a card after its completion. */
export function editedAfterSigning({
  history,
  earlierHistory,
  completedAt,
}: JobDetail): Timestamp | undefined {
  const position = history.findIndex(({ kind }) => kind === 'completed');
  // The completion may be on an earlier page of the history.
  if (position === -1 && !(completedAt && earlierHistory)) return undefined;
  // What was accepted along with the completion, such as its GPS stamp, is no edit.
  const isEdit = ({ kind, at, op }: HistoryEntry): boolean =>
    kind === 'corrected' ||
    kind === 'edited' ||
    (kind === 'accepted' && op !== null && at !== history[position]?.at);
  return history
    .slice(position + 1)
    .filter(isEdit)
    .at(-1)?.at;
}
