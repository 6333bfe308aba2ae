import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import {
  countOf,
  formatDuration,
  formatMoment,
  formatRand,
  formsOn,
  isBlankForm,
  templateFinder,
  workedMilliseconds,
  type JobDetail,
} from '@jobcard/domain';
import { useJobQuery, useLazyJobQuery } from '../../store/jobApi';

/** Empty when nothing has been captured. */
function capturedOn(job: JobDetail): string {
  const { startedAt, timeEntries, jobProducts, photos, notes, totals } = job;
  const worked = workedMilliseconds(timeEntries);
  const timer = timeEntries.find(({ end }) => end === null);
  const forms = formsOn(job, templateFinder(job.templates)).filter((form) => !isBlankForm(form));
  const things = [
    timer && `a timer running since ${formatMoment(timer.start)}`,
    worked > 0 && `${formatDuration(worked)} of time`,
    jobProducts.length > 0 && countOf(jobProducts.length, 'product line'),
    photos.length > 0 && countOf(photos.length, 'photo'),
    forms.length > 0 && `answers on ${countOf(forms.length, 'form')}`,
    startedAt && notes.trim() && 'notes',
  ].filter(Boolean);
  const sentences = [
    startedAt && `Work on this job started on ${formatMoment(startedAt)}.`,
    things.length > 0 && `Captured so far: ${things.join('; ')}.`,
    totals.totalCents > 0 && `That comes to ${formatRand(totals.totalCents)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

const OUTCOMES = {
  cancel: 'None of it is billed, unless a signed card still comes and you accept it.',
  reassign: 'It stays on the card, and is billed when the job is completed.',
};

/** What is on a job that is about to be cancelled or reassigned. Showing it fetches the job afresh. */
export function CapturedWork({
  jobId,
  before,
}: {
  jobId: string;
  before: keyof typeof OUTCOMES;
}): ReactElement | null {
  const { data: job } = useJobQuery(jobId);
  const captured = job && capturedOn(job);
  if (!captured) return null;
  return (
    <Alert severity="warning">
      {captured} {OUTCOMES[before]}
    </Alert>
  );
}

/** Gives a check to await before cancelling or reassigning. It rejects if more has been captured than `shown` had. */
export function useCapturedWorkCheck(): (shown: JobDetail) => Promise<void> {
  const [fetchJob] = useLazyJobQuery();
  return async (shown) => {
    if (capturedOn(await fetchJob(shown.id).unwrap()) !== capturedOn(shown))
      throw new Error(
        'More work has just arrived from the phone. Read what has been captured, then confirm again.',
      );
  };
}
