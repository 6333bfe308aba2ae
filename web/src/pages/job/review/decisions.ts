import {
  formatRand,
  type JobDetail,
  type ReviewFlag,
  type ReviewInput,
  type ReviewPreview,
} from '@jobcard/domain';
import { differenceInRand } from './bill';

export type JobInReview = JobDetail & { review: ReviewPreview };

export const isInReview = (job: JobDetail): job is JobInReview => job.review !== null;

/** A decision that the manager can make, with the words for its button, its dialog and its toast. */
export interface Offer {
  decision: ReviewInput['decision'];
  label: string;
  question: string;
  consequence: string;
  done: string;
}

/** The bill with the manager's choice of lines and client. */
type ChosenBill = Pick<ReviewPreview, 'status' | 'totals' | 'signed' | 'flags'> & {
  client: { name: string };
};

const hasFlag = ({ flags }: { flags: ReviewFlag[] }, kind: ReviewFlag['kind']): boolean =>
  flags.some((flag) => flag.kind === kind);

/** A client that was typed on a phone stays off the list until a manager keeps it. */
export const hasNewClient = (job: Pick<JobDetail, 'client' | 'flags'>): boolean =>
  job.client.deleted && hasFlag(job, 'call_out');

function billInWords({ status, client, totals, signed, flags }: ChosenBill): string {
  if (status === 'invoiced') return '';
  if (status === 'cancelled') return 'The job stays cancelled, so nothing is billed.';
  if (status !== 'completed') return 'Nothing is billed until the job is completed.';
  const comparison = signed ? `, which is ${differenceInRand(totals, signed)}` : '';
  const unpriced = hasFlag({ flags }, 'unpriced')
    ? ' A part with no price is not in that, and keeps the job under review.'
    : '';
  return `${client.name} is billed ${formatRand(totals.totalCents)}${comparison}.${unpriced}`;
}

function accept(job: JobInReview, bill: ChosenBill): Offer {
  const completes = job.status !== 'completed' && bill.status === 'completed';
  const effect = completes
    ? 'The job is completed, and its products are taken from stock.'
    : 'The ticked lines stand on the card.';
  const consequence = `${effect} ${billInWords(bill)}`;
  return job.heldOps.length > 0 || hasFlag(job, 'call_out')
    ? {
        decision: 'accept',
        label: 'Accept',
        question: 'Accept this work?',
        consequence,
        done: 'Work accepted',
      }
    : {
        decision: 'accept',
        label: 'Mark as reviewed',
        question: 'Mark as reviewed?',
        consequence,
        done: 'Review closed',
      };
}

const followUp = (job: JobInReview, bill: ChosenBill): Offer => ({
  decision: 'follow_up',
  label: 'Bill as a follow-up job',
  question: 'Bill this as a follow-up job?',
  consequence: `${job.number} stays as it is, and the ticked lines become a new, completed job. ${billInWords(bill)}`,
  done: 'Follow-up job created',
});

const alreadyInvoiced = (job: JobInReview): Offer => ({
  decision: 'already_invoiced',
  label: 'Already invoiced',
  question: 'Was this job already invoiced?',
  consequence: `${job.number} is marked as invoiced, and no export will include it. This cannot be undone.`,
  done: 'Marked as invoiced',
});

const dismiss = (job: JobInReview): Offer => ({
  decision: 'dismiss',
  label: 'Dismiss',
  question: 'Dismiss this work?',
  consequence: `It stays in the job's history, and is not billed or taken from stock. ${billInWords(job)}`,
  done: 'Review closed',
});

const dismissCallOut = (job: JobInReview): Offer => ({
  decision: 'dismiss',
  label: 'Dismiss',
  question: 'Dismiss this call-out?',
  consequence: `${job.number} is cancelled and never billed, and any stock that it took goes back. This cannot be undone.`,
  done: 'Call-out cancelled',
});

export function offersFor(job: JobInReview, bill: ChosenBill): Offer[] {
  const { status, heldOps, flags, review } = job;
  const isLate = heldOps.length > 0;
  const offers: Offer[] = [];
  if (isLate && status === 'invoiced') {
    if (review.timeEntries.length + review.jobProducts.length > 0) offers.push(followUp(job, bill));
  } else if (isLate || flags.some(({ kind }) => kind !== 'unpriced')) {
    offers.push(accept(job, bill));
  }
  if (hasFlag(job, 'recovered') && status !== 'invoiced' && review.status === 'completed')
    offers.push(alreadyInvoiced(job));
  if (isLate) offers.push(dismiss(job));
  else if (hasFlag(job, 'call_out') && status !== 'invoiced') offers.push(dismissCallOut(job));
  return offers;
}

export function guidance({ heldOps, flags, status }: JobDetail): string {
  if (heldOps.length === 0) {
    return flags.every(({ kind }) => kind === 'unpriced')
      ? 'The job can be exported once each part has a price.'
      : 'Check the bill, and correct the card below if need be. No export includes the job until you decide.';
  }
  const late =
    'This work arrived after the job was cancelled, reassigned or completed. It is not on the card, and has not changed the stock or the totals.';
  return status === 'invoiced'
    ? `${late} The job is invoiced, so it can only be billed as a job of its own.`
    : late;
}
