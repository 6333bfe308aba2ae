import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  billFor,
  formatLocation,
  formatMoment,
  formatRand,
  formatVatRate,
  isOpen,
  type JobDetail,
  type Timestamp,
} from '@jobcard/domain';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { useMe } from '../../hooks/useMe';
import { ClientContact } from '../clients/ClientContact';
import { Fact, Facts, Quiet, TypedText } from './parts';
import { hasNewClient } from './review/decisions';

function Stamp({
  label,
  at,
  lat,
  lng,
  accuracy,
}: {
  label: string;
  at: Timestamp | null;
  lat: number | null;
  lng: number | null;
  accuracy?: number;
}): ReactElement | null {
  if (!at) return null;
  return (
    <Fact label={label}>
      {formatMoment(at)}
      <Quiet>
        {lat !== null && 'GPS '}
        {formatLocation(lat, lng, accuracy)}
      </Quiet>
    </Fact>
  );
}

export function WorkSection({ job }: { job: JobDetail }): ReactElement {
  return (
    <Section title="Work">
      <Stack spacing={2}>
        <TypedText>{job.description}</TypedText>
        <Facts>
          <Fact label="Assigned to">{job.assigneeName}</Fact>
          <Fact label="Scheduled">{formatMoment(job.scheduledAt)}</Fact>
        </Facts>
        {(job.startedAt ?? job.completedAt) && (
          <Facts>
            <Stamp
              label="Started"
              at={job.startedAt}
              lat={job.startLat}
              lng={job.startLng}
              accuracy={job.startAccuracy}
            />
            <Stamp
              label="Completed"
              at={job.completedAt}
              lat={job.completeLat}
              lng={job.completeLng}
              accuracy={job.completeAccuracy}
            />
          </Facts>
        )}
      </Stack>
    </Section>
  );
}

export function ClientSection({ job }: { job: JobDetail }): ReactElement {
  const { client } = job;
  return (
    <Section title="Client">
      <Typography variant="body2" sx={{ fontWeight: 600 }}>
        {client.name} {client.deleted && <Pill label={hasNewClient(job) ? 'New' : 'Deleted'} />}
      </Typography>
      <TypedText>{client.address}</TypedText>
      <Box sx={{ mt: 1 }}>
        <ClientContact client={client} />
      </Box>
    </Section>
  );
}

function Amount({ label, cents, strong }: { label: string; cents: number; strong?: boolean }): ReactElement {
  const emphasis = strong && { typography: 'h2', mt: 0.5, pt: 1, borderTop: 1, borderColor: 'divider' };
  return (
    <Stack
      direction="row"
      spacing={1}
      sx={{ justifyContent: 'space-between', typography: 'body2', ...emphasis }}
    >
      <dt>{label}</dt>
      <Box component="dd" sx={{ m: 0, fontVariantNumeric: 'tabular-nums' }}>
        {formatRand(cents)}
      </Box>
    </Stack>
  );
}

export function TotalsSection({ job }: { job: JobDetail }): ReactElement {
  const { rates, lines, totals } = billFor(job, useMe().company);
  const labourCents = lines.find((line) => line.product === null)?.amountCents ?? 0;
  return (
    <Section title={isOpen(job.status) ? 'Totals so far' : 'Totals'}>
      <Stack component="dl" spacing={0.75} sx={{ m: 0 }}>
        <Amount
          label={`Labour, ${totals.billableHours}\u00a0h\u00a0×\u00a0${formatRand(rates.hourlyRateCents)}`}
          cents={labourCents}
        />
        <Amount label="Products" cents={totals.subtotalCents - labourCents} />
        <Amount label="Subtotal" cents={totals.subtotalCents} />
        <Amount label={`VAT at ${formatVatRate(rates.vatRate)}`} cents={totals.vatCents} />
        <Amount label="Total" cents={totals.totalCents} strong />
      </Stack>
    </Section>
  );
}
