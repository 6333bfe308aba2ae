import { formatRand } from '../money';
import type { Answers } from '../records';
import { excerpt } from '../text/words';
import { fieldOn, formatAnswer, ownValue, type FindTemplate } from './forms';
import { describeTime } from './hours';
import type { SignedSummary, SummaryLine, SummaryTime } from './summary';

export interface Difference {
  kind: 'client' | 'hours' | 'added' | 'removed' | 'changed' | 'answer';
  message: string;
  /** The time entry or line: the billed one, unless it was removed. */
  rowId?: string;
}

/** A row is matched by its id, or else by its subject, so one that was entered again as it was is no difference. */
function rowDifferences<Row extends { id: string }>(
  signed: Row[],
  billed: Row[],
  { values, subject, words }: Record<'values' | 'subject' | 'words', (row: Row) => string>,
): Difference[] {
  const unmatched = new Set(signed);
  const matcher = (keyOf: (row: Row) => string): ((row: Row) => Row | undefined) => {
    const groups = new Map<string, Row[]>();
    for (const row of unmatched) {
      const key = keyOf(row);
      if (!groups.get(key)?.push(row)) groups.set(key, [row]);
    }
    return (row) => {
      const match = groups.get(keyOf(row))?.pop();
      if (match) unmatched.delete(match);
      return match;
    };
  };
  const without = (rows: Row[], match: (row: Row) => unknown): Row[] => rows.filter((row) => !match(row));
  const moved = without(
    billed,
    matcher((row) => row.id + values(row)),
  );
  const differing = without(
    moved,
    matcher((row) => `${values(row)} ${subject(row)}`),
  );

  const earlierFormOf = matcher(subject);
  const onBill = differing.map((row): Difference => {
    const was = earlierFormOf(row);
    return was
      ? { kind: 'changed', rowId: row.id, message: `Changed: ${words(was)} is now ${words(row)}` }
      : { kind: 'added', rowId: row.id, message: `Added: ${words(row)}` };
  });
  const gone = [...unmatched].map((row): Difference => ({
    kind: 'removed',
    rowId: row.id,
    message: `Removed: ${words(row)}`,
  }));
  return [...onBill, ...gone];
}

const TIME = {
  values: ({ start, end, billable }: SummaryTime) => `${Date.parse(start)} ${Date.parse(end)} ${billable}`,
  subject: ({ start }: SummaryTime) => String(Date.parse(start)),
  words: describeTime,
};

const LINES = {
  values: ({ quantity, unitPriceCents }: SummaryLine) => `${quantity} ${unitPriceCents}`,
  subject: ({ sku, name }: SummaryLine) => sku || name,
  words: ({ name, quantity, unitPriceCents: price }: SummaryLine) =>
    `${quantity} × ${name} ${price === null ? 'with no price' : `at ${formatRand(price)}`}`,
};

function answerDifferences(signed: SignedSummary, billed: SignedSummary, find: FindTemplate): Difference[] {
  const [before, after] = [signed, billed].map(
    ({ forms }) => new Map(forms.map((form) => [form.templateId, form.answers])),
  );
  const versions = new Map([...signed.forms, ...billed.forms].map((form) => [form.templateId, form.version]));
  return [...versions].flatMap(([templateId, version]) => {
    const template = find(templateId, version);
    const [was = {}, now = {}] = [before?.get(templateId), after?.get(templateId)];
    return Object.keys({ ...was, ...now }).flatMap((key): Difference[] => {
      const field = fieldOn(template, key);
      const shown = (answers: Answers): string => formatAnswer(field, ownValue(answers, key));
      if (shown(was) === shown(now)) return [];
      const change = `"${excerpt(shown(was))}" is now "${excerpt(shown(now))}"`;
      return [{ kind: 'answer', message: `${template?.name}, ${field?.label ?? key}: ${change}` }];
    });
  });
}

/** Every way in which a card differs from what was signed for, in words. */
export function differencesBetween(
  signed: SignedSummary,
  billed: SignedSummary,
  findTemplate: FindTemplate,
): Difference[] {
  const found: Difference[] = [];
  if (signed.client.id !== billed.client.id)
    found.push({
      kind: 'client',
      message: `Client: signed for ${signed.client.name}, now ${billed.client.name}`,
    });
  if (signed.billableHours !== billed.billableHours) {
    const message = `Billable hours: signed for ${signed.billableHours} h, now ${billed.billableHours} h`;
    found.push({ kind: 'hours', message });
  }
  return found.concat(
    rowDifferences(signed.timeEntries, billed.timeEntries, TIME),
    rowDifferences(signed.lines, billed.lines, LINES),
    answerDifferences(signed, billed, findTemplate),
  );
}
