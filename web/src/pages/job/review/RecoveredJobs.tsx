import {
  Alert,
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  FormControlLabel,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import { countOf, formatMoment, formatRand, type RecoveredJob } from '@jobcard/domain';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DataTable, type Column } from '../../../components/DataTable';
import { TwoLines } from '../../../components/TwoLines';
import { useToast } from '../../../hooks/useToast';
import { useLiftRecoveredMutation, useRecoveredJobsQuery } from '../../../store/jobApi';
import { useToggles } from '../useToggles';

const ANSWERS = [
  {
    label: 'Not yet invoiced',
    invoiced: false,
    consequence:
      'The next export can bill them. Any corrections made since the backup must be made again first.',
  },
  {
    label: 'Already invoiced',
    invoiced: true,
    consequence: 'No export will include them. This cannot be undone.',
  },
];

function RecoveredDialog({ jobs, onClose }: { jobs: RecoveredJob[]; onClose: () => void }): ReactElement {
  const [lift] = useLiftRecoveredMutation();
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number]>();
  const ticked = useToggles();
  const toast = useToast();
  const allIds = jobs.map(({ id }) => id);
  const jobIds = allIds.filter((id) => ticked.ids.has(id));

  async function send(invoiced: boolean): Promise<void> {
    const { lifted } = await lift({ jobIds, invoiced }).unwrap();
    toast.show(`${countOf(lifted, 'job')} marked as ${invoiced ? 'invoiced' : 'not yet invoiced'}`);
  }

  const columns: Column<RecoveredJob>[] = [
    {
      heading: 'Job',
      cell: ({ id, number, clientName }) => (
        <FormControlLabel
          disableTypography
          control={<Checkbox checked={ticked.ids.has(id)} onChange={() => ticked.toggle(id)} />}
          label={
            <div>
              <TwoLines first={number} second={clientName} />
            </div>
          }
        />
      ),
    },
    {
      heading: 'Completed',
      tight: true,
      cell: ({ completedAt }) => completedAt && formatMoment(completedAt),
    },
    { heading: 'Total', align: 'right', cell: ({ totalCents }) => formatRand(totalCents) },
  ];
  return (
    <Dialog open fullWidth maxWidth="sm" onClose={onClose}>
      <DialogTitle>Were these jobs invoiced?</DialogTitle>
      <DialogContent sx={{ px: 1 }}>
        <DialogContentText sx={{ px: 2 }}>
          Look for each number in your accounting package, and tick the jobs that share an answer.
        </DialogContentText>
        <FormControlLabel
          label={`All ${jobs.length}`}
          control={
            <Checkbox
              checked={jobIds.length === jobs.length}
              onChange={(_event, all) => ticked.set(all ? allIds : [])}
            />
          }
          sx={{ px: 2, pt: 1 }}
        />
        <DataTable label="Recovered jobs" rows={jobs} columns={columns} />
      </DialogContent>
      <DialogActions disableSpacing sx={{ flexWrap: 'wrap', gap: 1 }}>
        <Button onClick={onClose}>Close</Button>
        {ANSWERS.map((choice) => (
          <Button
            key={choice.label}
            variant="outlined"
            disabled={jobIds.length === 0}
            onClick={() => setAnswer(choice)}
          >
            {choice.label}
          </Button>
        ))}
      </DialogActions>
      {answer && (
        <ConfirmDialog
          title={`Mark ${countOf(jobIds.length, 'job')} as ${answer.label.toLowerCase()}?`}
          confirmLabel={answer.label}
          onConfirm={() => send(answer.invoiced)}
          onClose={() => setAnswer(undefined)}
        >
          {answer.consequence}
        </ConfirmDialog>
      )}
    </Dialog>
  );
}

/** After a restore: the completed jobs that may have been invoiced since the backup. Nothing while there are none. */
export function RecoveredJobs(): ReactElement | null {
  const { data } = useRecoveredJobsQuery();
  const [checking, setChecking] = useState(false);
  if (!data?.items.length) return null;
  const action = (
    <Button color="inherit" size="small" onClick={() => setChecking(true)}>
      Check them
    </Button>
  );
  return (
    <>
      <Alert severity="warning" action={action} sx={{ alignItems: 'center' }}>
        The server was restored from a backup. {data.next && 'Over '}
        {countOf(data.items.length, 'completed job')} may already have been invoiced, and cannot be exported
        yet.
      </Alert>
      {checking && <RecoveredDialog jobs={data.items} onClose={() => setChecking(false)} />}
    </>
  );
}
