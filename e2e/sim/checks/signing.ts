import { isDeepStrictEqual } from 'node:util';
import type { SignedSummary } from '@jobcard/domain';
import type { Visit } from '../actions/save';
import { hoursOf, type Bill } from '../bill';

export const billShown = ({ client, timeEntries, lines }: SignedSummary): Bill => ({
  client,
  timeEntries,
  jobProducts: lines,
});

/** The summary that a client signs holds the card's own client and rows, and its hours are those rows' sum. */
export function checkSummary({ world, handset, job }: Visit, summary: SignedSummary): void {
  const { clientId, timeEntries, jobProducts } = job.card;
  const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id).sort();
  const counted = timeEntries.filter(({ end, userId }) => end !== null || userId === handset.user.id);
  const ended = counted.map((entry) => ({
    ...entry,
    end: entry.end ?? summary.timeEntries.find(({ id }) => id === entry.id)?.end ?? null,
  }));
  const shown = [summary.client.id, summary.billableHours, idsOf([...summary.timeEntries, ...summary.lines])];
  const expected = [clientId, hoursOf(ended), idsOf([...counted, ...jobProducts])];
  if (!isDeepStrictEqual(shown, expected))
    world.journal.breach('billing', `A client signed for ${shown}, and the card had ${expected}.`, job.id);
}
