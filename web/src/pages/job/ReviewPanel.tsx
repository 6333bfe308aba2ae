import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatMoment, isCompletion, type HeldOp, type JobDetail, type ReviewInput } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../hooks/useToast';
import { useReviewJobMutation } from '../../store/jobsApi';
import { EventImage, EventText } from './eventParts';

type Decision = ReviewInput['decision'];

const hasImage = ({ entity, op, imageKey }: HeldOp): boolean =>
  imageKey !== null || (op === 'upsert' && (entity === 'photo' || entity === 'signature'));

function SentBy({ ops }: { ops: HeldOp[] }): ReactElement {
  const last = ops.at(-1);
  return (
    <div>
      <Typography variant="h3">{last && `${last.userName} sent this on ${formatMoment(last.at)}`}</Typography>
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          mt: 1,
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', sm: 'repeat(2, minmax(0, 1fr))' },
        }}
      >
        <Stack component="ul" spacing={0.75} sx={{ m: 0, pl: 2.5, typography: 'body2' }}>
          {ops.map((held) => (
            <li key={held.id}>
              <EventText event={held} />
            </li>
          ))}
        </Stack>
        <Box
          sx={{
            display: 'grid',
            gap: 1.5,
            alignContent: 'start',
            gridTemplateColumns: 'repeat(auto-fill, minmax(150px, 1fr))',
          }}
        >
          {ops.filter(hasImage).map((held) => (
            <EventImage key={held.id} event={held} op={held} />
          ))}
        </Box>
      </Box>
    </div>
  );
}

function consequence({ heldOps, status }: JobDetail, decision: Decision): string {
  if (heldOps.length === 0) return 'The card stays as it is, and can be exported.';
  if (decision === 'dismiss') return "It stays in the job's history, and is not billed or taken from stock.";
  if (status === 'completed') return 'It goes onto the card, and the totals and stock change to match.';
  return heldOps.some(isCompletion)
    ? 'It goes onto the card, the job is completed, and its products are taken from stock.'
    : 'It goes onto the card.';
}

function guidance({ heldOps, status }: JobDetail): string {
  if (heldOps.length === 0)
    return 'Check the card below and correct it if need be, then mark it as reviewed.';
  const late =
    'This work arrived after the job was cancelled, reassigned or completed. It is not on the card, and has not changed the stock or the totals.';
  return status === 'invoiced' ? `${late} The job is invoiced, so it can only be dismissed.` : late;
}

/** The page refreshes by itself, but a decision covers only what the manager was shown. */
export function ReviewPanel({ job }: { job: JobDetail }): ReactElement {
  const [review] = useReviewJobMutation();
  const [shown, setShown] = useState(job);
  const [deciding, setDeciding] = useState<Decision>();
  const toast = useToast();
  const moreArrived = job.reviewVersion !== shown.reviewVersion;
  if (!moreArrived && shown !== job) setShown(job);
  const { heldOps, flags, reviewVersion } = shown;
  const senders = [...new Set(heldOps.map((held) => held.userId))];
  const canAccept = heldOps.length > 0 && shown.status !== 'invoiced';
  const dismissLabel = heldOps.length > 0 ? 'Dismiss' : 'Mark as reviewed';

  async function decide(decision: Decision): Promise<void> {
    const { history } = await review({ id: job.id, decision, seen: heldOps.length, reviewVersion }).unwrap();
    const leftOut = history.slice(shown.history.length).some((entry) => entry.kind === 'dismissed');
    if (decision === 'dismiss') toast.show('Review closed');
    else if (leftOut)
      toast.show("Some of the work could not be applied. The job's history says why.", 'warning');
    else toast.show('Work accepted');
  }

  return (
    <Card
      component="section"
      aria-label="Needs review"
      sx={{ p: 2, borderColor: 'warning.main', borderLeftWidth: 4 }}
    >
      <Stack spacing={2}>
        <Box>
          <Typography variant="h2" color="warning">
            Needs review
          </Typography>
          <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
            {guidance(shown)}
          </Typography>
        </Box>
        {flags.map(({ message }, index) => (
          <Alert key={index} severity="warning" role="note">
            {message}
          </Alert>
        ))}
        {senders.map((userId) => (
          <SentBy key={userId} ops={heldOps.filter((held) => held.userId === userId)} />
        ))}
        {moreArrived ? (
          <Alert
            severity="info"
            sx={{ alignItems: 'center' }}
            action={
              <Button color="inherit" onClick={() => setShown(job)}>
                Show it
              </Button>
            }
          >
            More has arrived since this list was shown. See it before you decide.
          </Alert>
        ) : (
          <Stack direction="row" spacing={1}>
            {canAccept && (
              <Button variant="contained" onClick={() => setDeciding('accept')}>
                Accept
              </Button>
            )}
            <Button variant="outlined" onClick={() => setDeciding('dismiss')}>
              {dismissLabel}
            </Button>
          </Stack>
        )}
      </Stack>
      {deciding && (
        <ConfirmDialog
          danger={deciding === 'dismiss' && heldOps.length > 0}
          title={
            deciding === 'accept'
              ? 'Accept this work?'
              : heldOps.length > 0
                ? 'Dismiss this work?'
                : 'Mark as reviewed?'
          }
          confirmLabel={deciding === 'accept' ? 'Accept' : dismissLabel}
          onConfirm={() => decide(deciding)}
          onClose={() => setDeciding(undefined)}
        >
          {consequence(shown, deciding)}
        </ConfirmDialog>
      )}
    </Card>
  );
}
