import { lineAmountCents, vatOnCents } from '../money';
import { billableHours } from './hours';
import type { JobCard, JobProduct, Rates } from './types';

export interface BillLine {
  /** Null for labour. */
  product: JobProduct | null;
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

export interface Bill {
  rates: Rates;
  /** Labour, if there is any, then each product line. */
  lines: BillLine[];
  totals: Totals;
}

/** It has hours to bill, and would bill them at nothing. */
export const lacksHourlyRate = ({ rates, totals }: Bill): boolean =>
  rates.hourlyRateCents === 0 && totals.billableHours > 0;

/** The one calculation behind every screen, PDF and CSV. A completed card uses its own copy of the rates. */
export function billFor(card: Pick<JobCard, 'timeEntries' | 'jobProducts' | 'rates'>, current: Rates): Bill {
  const { hourlyRateCents, vatRate } = card.rates ?? current;
  const hours = billableHours(card.timeEntries);
  const lines: BillLine[] = [];
  let subtotalCents = 0;
  let vatCents = 0;

  const addLine = (product: JobProduct | null, quantity: number, unitPriceCents: number): void => {
    const amountCents = lineAmountCents(quantity, unitPriceCents);
    subtotalCents += amountCents;
    // Each line takes what it adds to the VAT on the running subtotal, so no cent is left over.
    const share = vatOnCents(subtotalCents, vatRate) - vatCents;
    vatCents += share;
    lines.push({ product, quantity, unitPriceCents, amountCents, vatCents: share });
  };
  if (hours > 0) addLine(null, hours, hourlyRateCents);
  for (const line of card.jobProducts) addLine(line, line.quantity, line.unitPriceCents);

  return {
    rates: { hourlyRateCents, vatRate },
    lines,
    totals: { billableHours: hours, subtotalCents, vatCents, totalCents: subtotalCents + vatCents },
  };
}
