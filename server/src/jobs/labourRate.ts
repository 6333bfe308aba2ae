import { billFor, formatRand, lacksHourlyRate } from '@jobcard/domain';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { saveUnitOfWork } from './save';
import { openJob } from './unitOfWork';

/** Gives the company's hourly rate to a card that was completed before there was one. A repeat changes nothing. */
export async function rateLabour(write: CompanyWrite, userId: string, jobId: string): Promise<void> {
  const { unit, job } = await openJob(write, jobId);
  const { card } = job;
  const { hourlyRateCents } = unit.rates;
  if (card.status !== 'completed' || !card.rates)
    throw errors.conflict('Only a completed job that is not yet invoiced can be given a rate.');
  if (hourlyRateCents === 0) throw errors.conflict('An admin must first set the hourly rate, under Company.');
  if (card.rates.hourlyRateCents === hourlyRateCents) return;
  if (!lacksHourlyRate(billFor(card, card.rates)))
    throw errors.conflict('This job keeps the rate that it was completed on.');

  job.card = { ...card, rates: { ...card.rates, hourlyRateCents } };
  job.events.push({
    kind: 'corrected',
    userId,
    summary: `Labour set to ${formatRand(hourlyRateCents)} an hour`,
  });
  await saveUnitOfWork(unit);
}
