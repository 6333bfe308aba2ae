import type { Answers, Client, Timestamp } from '../records';
import { formsOn } from './forms';
import { billableHours } from './hours';
import { clientOn, lineName, type Naming } from './names';
import type { JobCard, JobProduct, ProductName } from './types';

export interface SummaryTime {
  id: string;
  start: Timestamp;
  end: Timestamp;
  billable: boolean;
}

export type SummaryLine = ProductName & Pick<JobProduct, 'id' | 'quantity' | 'unitPriceCents'>;

export interface SignedSummary {
  client: Pick<Client, 'id' | 'name' | 'address'>;
  billableHours: number;
  /** A running timer counts for nothing, and is left out. */
  timeEntries: SummaryTime[];
  lines: SummaryLine[];
  forms: { templateId: string; version: number; answers: Answers }[];
}

/** What a client signs for. Sign-off shows it, the completion carries it, and the bill is held to it. */
export function signedSummary(
  { card, client }: { card: JobCard; client: SignedSummary['client'] },
  naming: Naming,
): SignedSummary {
  const { name, address } = clientOn(card, client);
  return {
    client: { id: card.clientId, name, address },
    billableHours: billableHours(card.timeEntries),
    timeEntries: card.timeEntries.flatMap(({ id, start, end, billable }) =>
      end === null ? [] : { id, start, end, billable },
    ),
    lines: card.jobProducts.map((line) => {
      const { id, quantity, unitPriceCents } = line;
      return { id, ...lineName(line, naming), quantity, unitPriceCents };
    }),
    forms: formsOn(card, naming.findTemplate).map(({ template, answers }) => ({
      templateId: template.id,
      version: template.version,
      answers,
    })),
  };
}

/** A card keeps the names that its client was shown, whatever the office had renamed by then. */
export function withSignedNames(card: JobCard, { client, lines }: SignedSummary): JobCard {
  const shown = new Map(lines.map(({ id, name, sku, unit }) => [id, { name, sku, unit }]));
  return {
    ...card,
    ...(client.id === card.clientId &&
      client.address !== '' && { keptClient: { name: client.name, address: client.address } }),
    // A phone with a damaged cache shows a client with no address and a product with no SKU.
    jobProducts: card.jobProducts.map((line) => {
      const keptName = shown.get(line.id);
      return keptName?.sku ? { ...line, keptName } : line;
    }),
  };
}
