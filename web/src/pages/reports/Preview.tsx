import { Box, Checkbox, Divider, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  countOf,
  formatDay,
  formatRand,
  localDate,
  type CalendarDate,
  type ExportPreview,
  type ExportRange,
  type ExportReply,
  type IncludedJob,
} from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { LongTable } from '../../components/LongTable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { tickToggled } from '../../store/untickedJobsSlice';
import { QuietPhonesWarning } from '../users/phoneWarnings';
import { ExportActions } from './ExportActions';
import { useExportPreviewQuery } from './exportsApi';
import { JobLink } from './JobLink';
import { LeftOut } from './LeftOut';
import { PastelCodes } from './PastelCodes';

function TickedJob({ job }: { job: IncludedJob }): ReactElement {
  const ticked = useAppSelector((state) => !state.untickedJobs.includes(job.id));
  const dispatch = useAppDispatch();
  return (
    <>
      <Checkbox
        checked={ticked}
        onChange={() => dispatch(tickToggled(job.id))}
        slotProps={{ input: { 'aria-label': `Include ${job.number}` } }}
        sx={{ my: -1, ml: -1.5 }}
      />
      <JobLink job={job} />
    </>
  );
}

const COLUMNS: Column<IncludedJob>[] = [
  { heading: 'Job', tight: true, cell: (job) => <TickedJob job={job} /> },
  { heading: 'Client', selfEvident: true, cell: (job) => job.clientName },
  { heading: 'Completed', tight: true, cell: (job) => formatDay(localDate(job.completedAt)) },
  { heading: 'Lines', align: 'right', cell: (job) => job.lineCount || 'Nothing to bill' },
  { heading: 'Total', align: 'right', cell: (job) => formatRand(job.totalCents) },
];

function withoutJobs(preview: ExportPreview, ids: string[]): ExportPreview {
  const included = preview.included.filter(({ id }) => !ids.includes(id));
  const billed = new Set(included.filter(({ lineCount }) => lineCount > 0).map(({ clientId }) => clientId));
  return {
    ...preview,
    included,
    totalCents: included.reduce((sum, job) => sum + job.totalCents, 0),
    uncodedClients: preview.uncodedClients.filter(({ id }) => billed.has(id)),
  };
}

interface Props {
  range: ExportRange;
  onStartFrom: (day: CalendarDate) => void;
  onExported: (reply: ExportReply) => void;
}

function ReadyJobs({
  preview,
  range,
  onStartFrom,
  onExported,
}: Props & { preview: ExportPreview }): ReactElement {
  const unticked = useAppSelector((state) => state.untickedJobs);
  const exceptJobIds = preview.included.map(({ id }) => id).filter((id) => unticked.includes(id));
  const ticked = withoutJobs(preview, exceptJobIds);
  return (
    <>
      <Stack spacing={1.5} sx={{ p: 2 }}>
        <LeftOut preview={preview} format={range.format} onStartFrom={onStartFrom} />
        <QuietPhonesWarning />
        {ticked.uncodedClients.length > 0 && <PastelCodes clients={ticked.uncodedClients} />}
        <ExportActions range={range} preview={ticked} exceptJobIds={exceptJobIds} onExported={onExported}>
          {preview.included.length > 0 && (
            <Typography sx={{ fontWeight: 600 }}>
              {countOf(ticked.included.length, 'job')}, {formatRand(ticked.totalCents)} with VAT
            </Typography>
          )}
          <Typography variant="body2" color="textSecondary">
            {preview.included.length === 0 &&
              'No job in this range is ready to export. Choose other dates, or come back once a job is completed.'}
            {exceptJobIds.length > 0 &&
              `${countOf(exceptJobIds.length, 'unticked job')} will wait for a later export.`}
          </Typography>
        </ExportActions>
      </Stack>
      {preview.included.length > 0 && (
        <LongTable label="Jobs in this export" columns={COLUMNS} rows={preview.included} perPage={25} />
      )}
    </>
  );
}

/** `waiting` is while a date is still being typed. */
export function Preview({ waiting, ...props }: Props & { waiting: boolean }): ReactElement {
  const query = useExportPreviewQuery(props.range, { skip: waiting });
  return (
    <Box>
      <Divider />
      <Loaded query={query}>{(preview) => <ReadyJobs preview={preview} {...props} />}</Loaded>
    </Box>
  );
}
