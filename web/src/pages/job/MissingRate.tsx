import { Alert, Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { billFor, formatRand, lacksHourlyRate, type JobDetail } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useEditGate } from '../../hooks/useEditGate';
import { useMe } from '../../hooks/useMe';
import { useRateLabourMutation } from '../../store/jobApi';

export function MissingRate({ job }: { job: JobDetail }): ReactElement | null {
  const { company } = useMe();
  const [rateLabour] = useRateLabourMutation();
  const [asking, setAsking] = useState(false);
  const gate = useEditGate();
  if (!lacksHourlyRate(billFor(job, company))) return null;

  const { hourlyRateCents } = company;
  const offer = `Bill at ${formatRand(hourlyRateCents)} an hour`;
  const action = (
    <Button color="inherit" size="small" onClick={gate(() => setAsking(true))}>
      {offer}
    </Button>
  );
  return (
    <Alert severity="warning" action={hourlyRateCents > 0 && action}>
      This job was completed before an hourly rate was set, so its labour is billed at R0.00.
      {hourlyRateCents === 0 && ' To bill it, an admin must first set the rate under Company.'}
      {asking && (
        <ConfirmDialog
          title={`${offer}?`}
          confirmLabel="Set the rate"
          onConfirm={() => rateLabour(job.id).unwrap()}
          onClose={() => setAsking(false)}
        >
          {job.number} then keeps this rate.
        </ConfirmDialog>
      )}
    </Alert>
  );
}
