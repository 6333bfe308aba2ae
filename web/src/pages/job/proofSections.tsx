import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  formatAnswer,
  formatMoment,
  formsOn,
  ownValue,
  PALETTE,
  templateFinder,
  type JobDetail,
} from '@jobcard/domain';
import { MediaImage } from '../../components/MediaImage';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { TwoLines } from '../../components/TwoLines';
import { Fact, Facts, Quiet } from './parts';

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
      <Facts>
        {template.fields.map((field) => (
          <Fact key={field.key} label={field.label}>
            {formatAnswer(field, ownValue(answers, field.key))}{' '}
            {missing.includes(field) && <Pill label="Required" colour={PALETTE.warning} />}
          </Fact>
        ))}
      </Facts>
    </Section>
  ));
}

export function PhotosSection({ job: { photos } }: { job: JobDetail }): ReactElement {
  return (
    <Section title="Photos">
      {photos.length === 0 && <Quiet>No photos.</Quiet>}
      <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))' }}>
        {photos.map(({ id, remoteKey, caption, takenAt }, index) => (
          <Box component="figure" key={id} sx={{ m: 0 }}>
            <MediaImage remoteKey={remoteKey} alt={caption ?? `Photo ${index + 1}`} />
            <Box component="figcaption" sx={{ mt: 0.75 }}>
              <Typography variant="body2">{caption}</Typography>
              <Typography variant="caption" color="textSecondary">
                {formatMoment(takenAt)}
              </Typography>
            </Box>
          </Box>
        ))}
      </Box>
    </Section>
  );
}

export function SignatureSection({ job: { signature } }: { job: JobDetail }): ReactElement {
  return (
    <Section title="Signature">
      {signature ? (
        <Stack sx={{ maxWidth: 360 }}>
          <Box sx={{ mb: 1 }}>
            <MediaImage whole remoteKey={signature.imageKey} alt={`Signature of ${signature.signerName}`} />
          </Box>
          <TwoLines first={signature.signerName} second={formatMoment(signature.signedAt)} />
        </Stack>
      ) : (
        <Quiet>Not signed.</Quiet>
      )}
    </Section>
  );
}
