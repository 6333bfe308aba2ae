import { MINUTE, type Timestamp } from '@jobcard/domain';

// The simulation's own arithmetic of bills. It shares no code with the product's.

export interface Time {
  start: Timestamp;
  end: Timestamp | null;
  billable: boolean;
}

/** No two lines in a run have the same quantity, so a line is known even under another id. */
export interface Line {
  quantity: number;
  unitPriceCents: number | null;
}

export interface Bill {
  client: { id: string };
  timeEntries: Time[];
  jobProducts: Line[];
}

export const lengthOf = ({ start, end }: Time): number => (end ? Date.parse(end) - Date.parse(start) : 0);

/** Each person's billable time counts once, and the sum is rounded up to a quarter of an hour. */
export function hoursOf(entries: (Time & { userId: string })[]): number {
  const spans = entries
    .filter(({ billable }) => billable)
    .map((entry) => ({ ...entry, from: Date.parse(entry.start), to: Date.parse(entry.end ?? entry.start) }));
  const edges = [...new Set(spans.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  const total = edges.reduce((sum, edge, at) => {
    const working = spans.filter(({ from, to }) => from <= edge && edge < to);
    return sum + new Set(working.map(({ userId }) => userId)).size * ((edges[at + 1] ?? edge) - edge);
  }, 0);
  return Math.ceil(total / (15 * MINUTE)) / 4;
}

/** Its ended time entries and its lines, in words that leave out their ids. */
export const rowsOf = ({ timeEntries, jobProducts }: Omit<Bill, 'client'>): string[] =>
  [
    ...timeEntries
      .filter(({ end }) => end !== null)
      .map(({ start, end, billable }) => `${billable ? 'billable' : 'free'} time from ${start} to ${end}`),
    ...jobProducts.map(({ quantity, unitPriceCents }) => `a line of ${quantity} at ${unitPriceCents} c`),
  ].sort();

function without(rows: string[], others: string[]): string[] {
  const left = [...rows];
  for (const other of others) if (left.includes(other)) left.splice(left.indexOf(other), 1);
  return left;
}

export const clientChange = (from: string, to: string): string =>
  `goes to client ${to.slice(-6)} in place of ${from.slice(-6)}`;

/** Each way in which the second bill differs from the first. */
export const differences = (first: Bill, second: Bill): string[] => [
  ...(first.client.id === second.client.id ? [] : [clientChange(first.client.id, second.client.id)]),
  ...without(rowsOf(second), rowsOf(first)).map((row) => `adds ${row}`),
  ...without(rowsOf(first), rowsOf(second)).map((row) => `leaves out ${row}`),
];
