import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  editedAfterSigning,
  formatAnswer,
  formatMoment,
  formatPhotoDate,
  formsOn,
  isBlankForm,
  ownValue,
  PALETTE,
  templateFinder,
  type JobDetail,
} from '@jobcard/domain';
import { DownloadButton } from '../../components/DownloadButton';
import { MediaImage } from '../../components/MediaImage';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { TwoLines } from '../../components/TwoLines';
import { Fact, Facts, Quiet } from './parts';
import { differenceInRand } from './review/bill';

export function FormSections({ job }: { job: JobDetail }): ReactElement[] {
  return formsOn(job, templateFinder(job.templates)).map(({ template, answers, missing }) => (
    <Section
      key={template.id}
      title={template.name}
      action={
        <Box sx={{ mr: 1 }}>
          <Pill label={`Version ${template.version}`} />
        </Box>
      }
    >
      {isBlankForm({ template, answers }) ? (
        <Quiet>Empty: no answers were given.</Quiet>
      ) : (
        <Facts>
          {template.fields.map((field) => (
            <Fact key={field.key} label={field.label}>
              {formatAnswer(field, ownValue(answers, field.key))}{' '}
              {missing.includes(field) && <Pill label="Required" colour={PALETTE.warning} />}
            </Fact>
          ))}
        </Facts>
      )}
    </Section>
  ));
}

export function PhotosSection({ job: { photos } }: { job: JobDetail }): ReactElement {
  return (
    <Section title="Photos">
      {photos.length === 0 && <Quiet>No photos.</Quiet>}
      <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))' }}>
        {photos.map(({ id, remoteKey, caption, takenAt, source }, index) => (
          <Box component="figure" key={id} sx={{ m: 0 }}>
            <MediaImage remoteKey={remoteKey} alt={caption ?? `Photo ${index + 1}`} />
            <Box component="figcaption" sx={{ mt: 0.75 }}>
              <Typography variant="body2">{caption}</Typography>
              <Typography variant="caption" color="textSecondary">
                {formatPhotoDate({ takenAt, source })}
              </Typography>
            </Box>
          </Box>
        ))}
      </Box>
    </Section>
  );
}

function ChangesSinceSigning({ job }: { job: JobDetail }): ReactElement | null {
  const { id, number, signed, totals } = job;
  if (!signed || (signed.differences.length === 0 && !editedAfterSigning(job))) return null;
  return (
    <Stack spacing={1} sx={{ mt: 2, alignItems: 'start' }}>
      <Typography variant="h3">Changed since it was signed</Typography>
      <Stack
        component="ul"
        spacing={0.5}
        sx={{ m: 0, pl: 2.5, typography: 'body2', overflowWrap: 'anywhere' }}
      >
        {signed.differences.map(({ message }, index) => (
          <li key={index}>{message}</li>
        ))}
      </Stack>
      <Quiet>The total is {differenceInRand(totals, signed)}.</Quiet>
      <DownloadButton path={`/jobs/${id}/pdf?as=signed`} fileName={`${number}-as-signed.pdf`}>
        PDF as signed
      </DownloadButton>
    </Stack>
  );
}

export function SignatureSection({ job }: { job: JobDetail }): ReactElement {
  const { signature } = job;
  return (
    <Section title="Signature">
      {signature ? (
        <Stack sx={{ maxWidth: 360 }}>
          <Box sx={{ mb: 1 }}>
            <MediaImage whole remoteKey={signature.imageKey} alt={`Signature of ${signature.signerName}`} />
          </Box>
          <TwoLines first={signature.signerName} second={formatMoment(signature.signedAt)} />
          <ChangesSinceSigning job={job} />
        </Stack>
      ) : (
        <Quiet>Not signed.</Quiet>
      )}
    </Section>
  );
}
