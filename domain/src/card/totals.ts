import { lineAmountCents, vatOnCents } from '../money';
import { billableHours } from './hours';
import type { JobCard, JobProduct, Rates } from './types';

type Priced = Pick<JobProduct, 'quantity' | 'unitPriceCents'>;

export interface BillLine<Line = JobProduct> {
  /** Null for labour. */
  product: Line | null;
  quantity: number;
  unitPriceCents: number;
  amountCents: number;
  /** This line's share of the job's VAT. The shares add up to it exactly. */
  vatCents: number;
}

export interface Totals {
  billableHours: number;
  subtotalCents: number;
  vatCents: number;
  totalCents: number;
}

export interface Bill<Line = JobProduct> {
  rates: Rates;
  /** Labour, if there is any, then each product line. */
  lines: BillLine<Line>[];
  totals: Totals;
}

/** It has hours to bill, and would bill them at nothing. */
export const lacksHourlyRate = ({ rates, totals }: Bill): boolean =>
  rates.hourlyRateCents === 0 && totals.billableHours > 0;

/** A completed card uses its own copy of the rates. */
export const billFor = (card: Pick<JobCard, 'timeEntries' | 'jobProducts' | 'rates'>, current: Rates): Bill =>
  billOf({ billableHours: billableHours(card.timeEntries), lines: card.jobProducts }, card.rates ?? current);

/** The one calculation behind every screen, PDF and CSV. A part with no price yet counts as nothing. */
export function billOf<Line extends Priced>(
  { billableHours: hours, lines: products }: { billableHours: number; lines: Line[] },
  { hourlyRateCents, vatRate }: Rates,
): Bill<Line> {
  const lines: BillLine<Line>[] = [];
  let subtotalCents = 0;
  let vatCents = 0;

  const addLine = (product: Line | null, quantity: number, unitPriceCents: number): void => {
    const amountCents = lineAmountCents(quantity, unitPriceCents);
    subtotalCents += amountCents;
    // Each line takes what it adds to the VAT on the running subtotal, so no cent is left over.
    const share = vatOnCents(subtotalCents, vatRate) - vatCents;
    vatCents += share;
    lines.push({ product, quantity, unitPriceCents, amountCents, vatCents: share });
  };
  if (hours > 0) addLine(null, hours, hourlyRateCents);
  for (const line of products) addLine(line, line.quantity, line.unitPriceCents ?? 0);

  return {
    rates: { hourlyRateCents, vatRate },
    lines,
    totals: { billableHours: hours, subtotalCents, vatCents, totalCents: subtotalCents + vatCents },
  };
}
