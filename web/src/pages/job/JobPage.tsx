import { Box, Button, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import { isOpen, type JobDetail } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DownloadButton } from '../../components/DownloadButton';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { StatusPill } from '../../components/Pill';
import { useEditGate } from '../../hooks/useEditGate';
import { LIVE } from '../../store/api';
import { useCancelJobMutation, useJobQuery } from '../../store/jobApi';
import { JobDialog } from '../jobs/JobDialog';
import { CapturedWork, useCapturedWorkCheck } from './CapturedWork';
import { HistorySection } from './HistorySection';
import { MissingRate } from './MissingRate';
import { NotesSection } from './NotesSection';
import { ProductsSection } from './ProductsSection';
import { FormSections, PhotosSection, SignatureSection } from './proofSections';
import { isInReview } from './review/decisions';
import { ReviewPanel } from './review/ReviewPanel';
import { ClientSection, TotalsSection, WorkSection } from './summarySections';
import { TimeSection } from './TimeSection';

function JobActions({ job }: { job: JobDetail }): ReactElement {
  const [cancel] = useCancelJobMutation();
  const [task, setTask] = useState<'edit' | 'cancel'>();
  const checkCapturedWork = useCapturedWorkCheck();
  const gate = useEditGate();
  const close = (): void => setTask(undefined);
  return (
    <>
      {isOpen(job.status) && (
        <Button color="error" onClick={gate(() => setTask('cancel'))}>
          Cancel job
        </Button>
      )}
      <DownloadButton path={`/jobs/${job.id}/pdf`} fileName={`${job.number}.pdf`}>
        PDF
      </DownloadButton>
      {isOpen(job.status) && (
        <Button variant="contained" onClick={gate(() => setTask('edit'))}>
          Edit or reassign
        </Button>
      )}
      {task === 'edit' && <JobDialog job={job} onClose={close} />}
      {task === 'cancel' && (
        <ConfirmDialog
          danger
          title={`Cancel ${job.number}?`}
          confirmLabel="Cancel job"
          cancelLabel="Keep job"
          onConfirm={() => checkCapturedWork(job).then(() => cancel(job.id).unwrap())}
          warning={<CapturedWork jobId={job.id} before="cancel" />}
          onClose={close}
        >
          {job.assigneeName} is told at their phone's next sync. If they are busy with it, they can still have
          it signed, and whatever they send comes to you for review.
        </ConfirmDialog>
      )}
    </>
  );
}

function JobSections({ job }: { job: JobDetail }): ReactElement {
  return (
    <>
      {isInReview(job) && <ReviewPanel job={job} />}
      {job.status === 'completed' && <MissingRate job={job} />}
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          alignItems: 'start',
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: '310px minmax(0, 1fr)' },
        }}
      >
        <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))' }}>
          <ClientSection job={job} />
          <TotalsSection job={job} />
          <SignatureSection job={job} />
        </Box>
        <Stack spacing={2}>
          <WorkSection job={job} />
          <TimeSection job={job} />
          <ProductsSection job={job} />
          <PhotosSection job={job} />
          <NotesSection job={job} />
          <FormSections job={job} />
          <HistorySection job={job} />
        </Stack>
      </Box>
    </>
  );
}

export function JobPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useJobQuery(id, LIVE);
  const job = query.currentData;
  return (
    <Page
      key={id}
      title={job?.number ?? 'Job'}
      back={{ to: '/jobs', label: 'Jobs' }}
      lead={job?.status === 'invoiced' && 'An invoiced job can no longer be changed.'}
      badges={job && <StatusPill status={job.status} />}
      actions={job && <JobActions job={job} />}
    >
      <Loaded query={{ ...query, data: job }}>{(loaded) => <JobSections job={loaded} />}</Loaded>
    </Page>
  );
}
