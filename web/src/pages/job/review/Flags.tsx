import { Alert, Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useEditGate } from '../../../hooks/useEditGate';
import { PartDialog, type Line } from '../productDialogs';
import type { JobInReview } from './decisions';

/** Why the job needs review, and the changed answers, which the bill does not show. */
export function Flags({ job }: { job: JobInReview }): ReactElement {
  const [pricing, setPricing] = useState<Line>();
  const gate = useEditGate();
  const { flags, signed } = job.review;
  const answers = (signed?.differences ?? []).filter(
    ({ kind, message }) => kind === 'answer' && !flags.some((flag) => flag.message.includes(message)),
  );
  return (
    <>
      {flags.map(({ kind, message, rowId }, index) => {
        // A part that is still held can be priced once it has been accepted.
        const part = kind === 'unpriced' && job.jobProducts.find(({ id }) => id === rowId);
        const action = part && (
          <Button color="inherit" size="small" onClick={gate(() => setPricing(part))}>
            Give a price
          </Button>
        );
        return (
          <Alert key={index} severity="warning" role="note" action={action} sx={{ alignItems: 'center' }}>
            {message}
          </Alert>
        );
      })}
      {answers.length > 0 && (
        <Alert severity="warning" role="note" sx={{ whiteSpace: 'pre-line' }}>
          {answers.map(({ message }) => message).join('\n')}
        </Alert>
      )}
      {pricing && <PartDialog job={job} line={pricing} onClose={() => setPricing(undefined)} />}
    </>
  );
}
