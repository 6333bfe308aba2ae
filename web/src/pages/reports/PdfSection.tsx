import { Box, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { excerpt, type JobListItem } from '@jobcard/domain';
import { DataTable, type Column } from '../../components/DataTable';
import { DownloadButton } from '../../components/DownloadButton';
import { Loaded } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { StatusPill } from '../../components/Pill';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { TwoLines } from '../../components/TwoLines';
import { usePaging } from '../../hooks/usePaging';
import { useJobsQuery } from '../../store/jobsApi';
import { JobLink } from './JobLink';

const COLUMNS: Column<JobListItem>[] = [
  { heading: 'Job', tight: true, cell: (job) => <JobLink job={job} /> },
  { heading: 'Client', cell: (job) => <TwoLines first={job.clientName} second={excerpt(job.description)} /> },
  { heading: 'Status', tight: true, cell: (job) => <StatusPill status={job.status} /> },
  {
    heading: 'Job card',
    align: 'right',
    cell: (job) => (
      <DownloadButton
        size="small"
        path={`/jobs/${job.id}/pdf`}
        fileName={`${job.number}.pdf`}
        aria-label={`PDF of ${job.number}`}
      >
        PDF
      </DownloadButton>
    ),
  },
];

function Matches({ q }: { q: string }): ReactElement {
  const paging = usePaging(q);
  const jobs = useJobsQuery({ q, after: paging.after, limit: 5 });
  return (
    <Loaded query={jobs}>
      {({ items, next }) => (
        <>
          {items.length > 0 ? (
            <DataTable label="Matching jobs" columns={COLUMNS} rows={items} />
          ) : (
            <Typography variant="body2" color="textSecondary" sx={{ px: 2, pb: 2 }}>
              No job matches. Try its number or the client's name.
            </Typography>
          )}
          <Pager paging={paging} next={next} />
        </>
      )}
    </Loaded>
  );
}

export function PdfSection(): ReactElement {
  const [q, setQ] = useState<string>();
  return (
    <Section title="PDF job card" flush>
      <Stack direction="row" sx={{ px: 2, pb: 2 }}>
        <SearchField label="Find a job by number or client" value={q} onSearch={setQ} />
      </Stack>
      <Box aria-live="polite">{q && <Matches q={q} />}</Box>
    </Section>
  );
}
