import { Alert, Box } from '@mui/material';
import type { ReactElement } from 'react';
import { describeTime, formatRand } from '@jobcard/domain';
import { useJobQuery } from '../../store/jobApi';
import { problemOf } from '../../store/requestError';

/** The card as it now stands, for a dialog whose save was refused because someone else changed it first. */
export function PresentLines({ jobId, error }: { jobId: string; error: unknown }): ReactElement | null {
  const { currentData: job } = useJobQuery(jobId, { skip: problemOf(error).status !== 409 });
  if (!job) return null;
  return (
    <Alert severity="info">
      The card now has:
      <Box component="ul" sx={{ m: 0, pl: 2.5 }}>
        {job.timeEntries.map((entry) => (
          <li key={entry.id}>{describeTime(entry)}</li>
        ))}
        {job.jobProducts.map(({ id, quantity, name, unitPriceCents }) => (
          <li key={id}>
            {quantity} × {name} {unitPriceCents !== null && `at ${formatRand(unitPriceCents)}`}
          </li>
        ))}
      </Box>
    </Alert>
  );
}
