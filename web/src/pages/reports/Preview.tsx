import { Box, Divider, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  countOf,
  formatDay,
  formatRand,
  localDate,
  type CalendarDate,
  type ExportRange,
  type ExportReply,
  type IncludedJob,
} from '@jobcard/domain';
import { DataTable, type Column } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { usePaging } from '../../hooks/usePaging';
import { ExportActions } from './ExportActions';
import { useExportPreviewQuery } from './exportsApi';
import { JobLink } from './JobLink';
import { LeftOut } from './LeftOut';
import { PastelCodes } from './PastelCodes';

const JOBS_PER_PAGE = 10;

const COLUMNS: Column<IncludedJob>[] = [
  { heading: 'Job', tight: true, cell: (job) => <JobLink job={job} /> },
  { heading: 'Client', cell: (job) => job.clientName },
  { heading: 'Completed', tight: true, cell: (job) => formatDay(localDate(job.completedAt)) },
  { heading: 'Lines', align: 'right', cell: (job) => job.lineCount || 'Nothing to bill' },
  { heading: 'Total', align: 'right', cell: (job) => formatRand(job.totalCents) },
];

function IncludedJobs({ jobs }: { jobs: IncludedJob[] }): ReactElement {
  const paging = usePaging(jobs.length);
  const end = paging.pageNumber * JOBS_PER_PAGE;
  return (
    <>
      <DataTable label="Jobs in this export" columns={COLUMNS} rows={jobs.slice(end - JOBS_PER_PAGE, end)} />
      <Pager paging={paging} next={end < jobs.length ? String(end) : undefined} />
    </>
  );
}

interface Props {
  range: ExportRange;
  /** While a date is still being typed. */
  waiting: boolean;
  onStartFrom: (day: CalendarDate) => void;
  onExported: (reply: ExportReply) => void;
}

export function Preview({ range, waiting, onStartFrom, onExported }: Props): ReactElement {
  const query = useExportPreviewQuery(range, { skip: waiting });
  return (
    <Box>
      <Divider />
      <Loaded query={query}>
        {(preview) => (
          <>
            <Stack spacing={1.5} sx={{ p: 2 }}>
              <LeftOut preview={preview} format={range.format} onStartFrom={onStartFrom} />
              {preview.uncodedClients.length > 0 && <PastelCodes clients={preview.uncodedClients} />}
              <ExportActions range={range} preview={preview} onExported={onExported}>
                {preview.included.length > 0 ? (
                  <Typography sx={{ fontWeight: 600 }}>
                    {countOf(preview.included.length, 'job')}, {formatRand(preview.totalCents)} with VAT
                  </Typography>
                ) : (
                  <Typography variant="body2" color="textSecondary">
                    No job in this range is ready to export. Choose other dates, or come back once a job is
                    completed.
                  </Typography>
                )}
              </ExportActions>
            </Stack>
            {preview.included.length > 0 && <IncludedJobs jobs={preview.included} />}
          </>
        )}
      </Loaded>
    </Box>
  );
}
