import {
  billFor,
  durationOf,
  formatDuration,
  formatMoment,
  formatRand,
  formatSpan,
  type ReviewPreview,
  type SignedComparison,
  type SummaryLine,
  type TimeEntry,
  type Totals,
} from '@jobcard/domain';

/** A time entry or product line in words, as signed and as it would be billed. A side that lacks it is undefined. */
export interface ComparedRow {
  id: string;
  name: string;
  /** Whose time it is. */
  detail?: string;
  signed?: string;
  billed?: string;
}

type Worded = Omit<ComparedRow, 'signed' | 'billed'> & { value: string };

function timeInWords(entry: Omit<TimeEntry, 'jobId' | 'userId'> & { userName?: string }): Worded {
  const { id, start, end, billable, userName: detail } = entry;
  if (end === null) return { id, name: `From ${formatMoment(start)}`, detail, value: 'Not stopped' };
  const value = `${formatDuration(durationOf(entry))}${billable ? '' : ', not billable'}`;
  return { id, name: formatSpan(start, end), detail, value };
}

function lineInWords({ id, name, quantity, unitPriceCents: price }: SummaryLine): Worded {
  return { id, name, value: price === null ? `${quantity}, no price` : `${quantity} × ${formatRand(price)}` };
}

function sideBySide(signed: Worded[], billed: Worded[]): ComparedRow[] {
  const rows = new Map<string, ComparedRow>();
  for (const { value, ...row } of signed) rows.set(row.id, { ...row, signed: value });
  for (const { value, ...row } of billed) rows.set(row.id, { ...rows.get(row.id), ...row, billed: value });
  return [...rows.values()];
}

export function comparedRows({
  signed,
  timeEntries,
  jobProducts,
}: ReviewPreview): Record<'time' | 'lines', ComparedRow[]> {
  return {
    time: sideBySide(signed?.summary.timeEntries.map(timeInWords) ?? [], timeEntries.map(timeInWords)),
    lines: sideBySide(signed?.summary.lines.map(lineInWords) ?? [], jobProducts.map(lineInWords)),
  };
}

/** The rows that stand, and what they come to. */
export function keptOf(
  { timeEntries, jobProducts, rates }: ReviewPreview,
  droppedIds: ReadonlySet<string>,
): { ids: string[]; totals: Totals } {
  const isKept = ({ id }: { id: string }): boolean => !droppedIds.has(id);
  const kept = { timeEntries: timeEntries.filter(isKept), jobProducts: jobProducts.filter(isKept), rates };
  return {
    ids: [...kept.timeEntries, ...kept.jobProducts].map(({ id }) => id),
    totals: billFor(kept, rates).totals,
  };
}

/** `R345.00 more than was signed for` */
export function differenceInRand({ totalCents }: Totals, signed: SignedComparison): string {
  const cents = totalCents - signed.totals.totalCents;
  if (cents === 0) return 'the amount that was signed for';
  return `${formatRand(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'} than was signed for`;
}
