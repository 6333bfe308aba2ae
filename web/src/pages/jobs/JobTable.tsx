import { Link, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';
import { excerpt, formatDay, localDate, localTime, type JobListItem } from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { ReviewPill, StatusPill } from '../../components/Pill';
import { TwoLines } from '../../components/TwoLines';
import { usePaging } from '../../hooks/usePaging';
import { LIVE } from '../../store/api';
import { useJobsQuery, type JobFilter } from '../../store/jobsApi';

const COLUMNS: Column<JobListItem>[] = [
  {
    heading: 'Job',
    tight: true,
    cell: (job) => (
      <Link component={RouterLink} to={`/jobs/${job.id}`}>
        {job.number}
      </Link>
    ),
  },
  {
    heading: 'Client and work',
    selfEvident: true,
    cell: (job) => <TwoLines first={job.clientName} second={excerpt(job.description, 90)} />,
  },
  { heading: 'Assigned to', cell: (job) => job.assigneeName },
  {
    heading: 'Scheduled',
    tight: true,
    cell: ({ scheduledAt }) => (
      <>
        {formatDay(localDate(scheduledAt))}
        <br />
        {localTime(scheduledAt)}
      </>
    ),
  },
  {
    heading: 'Status',
    selfEvident: true,
    tight: true,
    cell: (job) => (
      <Stack spacing={0.5} sx={{ alignItems: 'start' }}>
        <StatusPill status={job.status} />
        {job.needsReview && <ReviewPill />}
      </Stack>
    ),
  },
];

export function JobTable({ filter, empty }: { filter: JobFilter; empty: ReactNode }): ReactElement {
  const paging = usePaging(filter);
  const query = useJobsQuery({ ...filter, after: paging.after }, LIVE);
  return <PagedTable label="Jobs" query={query} paging={paging} columns={COLUMNS} empty={empty} />;
}
