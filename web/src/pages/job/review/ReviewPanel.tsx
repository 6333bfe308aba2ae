import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import type { JobDetail, ReviewInput } from '@jobcard/domain';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useMe } from '../../../hooks/useMe';
import { useToast } from '../../../hooks/useToast';
import { useReviewJobMutation } from '../../../store/jobApi';
import { useToggles } from '../useToggles';
import { keptOf } from './bill';
import { BillComparison } from './BillComparison';
import { ClientChoice, clientOptions, type ClientOption } from './ClientChoice';
import { guidance, hasNewClient, offersFor, type JobInReview, type Offer } from './decisions';
import { Flags } from './Flags';
import { LateWork } from './LateWork';

/** The page refreshes by itself, but the panel takes in only this manager's own edits and decisions unasked. */
function useShownJob(
  job: JobInReview,
  decidedVersion?: number,
): { shown: JobInReview; showLatest: () => void } {
  const { user } = useMe();
  const [shown, setShown] = useState(job);
  const last = job.history.at(-1);
  const isOwnEdit =
    last?.userId === user.id && last.at === job.updatedAt && job.updatedAt !== shown.updatedAt;
  const isExpected =
    job.reviewVersion - shown.reviewVersion <= Number(isOwnEdit) || job.reviewVersion === decidedVersion;
  if (shown !== job && isExpected) setShown(job);
  return { shown, showLatest: () => setShown(job) };
}

const leftSomeOut = ({ heldOps }: JobDetail, { history }: JobDetail): boolean =>
  history.some(({ kind, op }) => kind === 'dismissed' && heldOps.some(({ id }) => id === op?.id));

export function ReviewPanel({ job }: { job: JobInReview }): ReactElement {
  const [review, { data: afterDecision }] = useReviewJobMutation();
  const { shown, showLatest } = useShownJob(job, afterDecision?.reviewVersion);
  const dropped = useToggles();
  const [chosen, setChosen] = useState<ClientOption>();
  const [deciding, setDeciding] = useState<Offer & { input: ReviewInput }>();
  const toast = useToast();

  const { heldOps, reviewVersion, review: preview } = shown;
  const clients = clientOptions(preview, chosen);
  const client = clients.find(({ id }) => id === chosen?.id) ?? clients[0];
  const { ids: keep, totals } = keptOf(preview, dropped.ids);
  const offers = offersFor(shown, { ...preview, client, totals });
  const isFollowUp = shown.status === 'invoiced' && heldOps.length > 0;

  function ask(offer: Offer): void {
    const input = {
      decision: offer.decision,
      seen: heldOps.length,
      reviewVersion,
      keep,
      clientId: client.id,
    };
    setDeciding({ ...offer, input });
  }

  async function decide({ input, done }: NonNullable<typeof deciding>): Promise<void> {
    const decided = await review({ id: job.id, ...input }).unwrap();
    if (input.decision === 'accept' && leftSomeOut(shown, decided))
      toast.show("Some of the work could not be applied. The job's history says why.", 'warning');
    else toast.show(done);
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
        <Box
          sx={{
            display: 'grid',
            gap: '16px 32px',
            gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 2fr) minmax(0, 3fr)' },
          }}
        >
          <Stack spacing={2}>
            <Flags job={shown} />
            {(clients.length > 1 || hasNewClient(preview)) && (
              <ClientChoice
                options={clients}
                chosenId={client.id}
                onChoose={setChosen}
                searchable={hasNewClient(preview)}
              />
            )}
            {heldOps.length > 0 && <LateWork ops={heldOps} />}
          </Stack>
          <BillComparison
            preview={preview}
            heading={isFollowUp ? 'Follow-up' : preview.signed ? 'Billed' : 'On the card'}
            client={client}
            totals={totals}
            droppedIds={dropped.ids}
            onToggle={offers.length > 0 ? dropped.toggle : undefined}
          />
        </Box>
        {shown.reviewVersion === job.reviewVersion ? (
          <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
            {offers.map((offer, index) => (
              <Button
                key={offer.decision}
                variant={index === 0 && offer.decision !== 'dismiss' ? 'contained' : 'outlined'}
                onClick={() => ask(offer)}
              >
                {offer.label}
              </Button>
            ))}
          </Stack>
        ) : (
          <Alert
            severity="info"
            sx={{ alignItems: 'center' }}
            action={
              <Button color="inherit" onClick={showLatest}>
                Show it
              </Button>
            }
          >
            More has arrived since this list was shown. See it before you decide.
          </Alert>
        )}
      </Stack>
      {deciding && (
        <ConfirmDialog
          danger={deciding.decision === 'dismiss'}
          title={deciding.question}
          confirmLabel={deciding.label}
          onConfirm={() => decide(deciding)}
          onClose={() => setDeciding(undefined)}
        >
          {deciding.consequence}
        </ConfirmDialog>
      )}
    </Card>
  );
}
