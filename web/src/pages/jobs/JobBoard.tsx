import { Box, Card, CardActionArea, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import {
  excerpt,
  formatMoment,
  STATUS_COLOURS,
  STATUS_LABELS,
  type JobListItem,
  type Page,
} from '@jobcard/domain';
import { Loaded, type QueryState } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { ReviewPill } from '../../components/Pill';
import { ProblemAlert } from '../../components/ProblemAlert';
import { usePaging, type Paging } from '../../hooks/usePaging';
import { LIVE } from '../../store/api';
import { useJobsQuery } from '../../store/jobsApi';

const WHEN_EMPTY = {
  scheduled: 'Nothing is scheduled. Choose New job to assign one.',
  in_progress: 'A job moves here when it is started on the phone.',
  completed: 'Signed cards wait here until they are invoiced.',
};
type BoardStatus = keyof typeof WHEN_EMPTY;

function JobTile({ job }: { job: JobListItem }): ReactElement {
  return (
    <Card>
      <CardActionArea
        component={RouterLink}
        to={`/jobs/${job.id}`}
        sx={{ p: 1.5, '&.Mui-focusVisible': { outlineOffset: -2 } }}
      >
        <Stack
          direction="row"
          sx={{ flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 1, mb: 0.5 }}
        >
          <Typography variant="caption" color="primary" sx={{ fontWeight: 600 }}>
            {job.number}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatMoment(job.completedAt ?? job.scheduledAt)}
          </Typography>
        </Stack>
        <Typography variant="h3" component="p">
          {job.clientName}
        </Typography>
        <Typography variant="body2" sx={{ mt: 0.25 }}>
          {excerpt(job.description, 80)}
        </Typography>
        <Stack
          direction="row"
          spacing={1}
          sx={{ alignItems: 'center', justifyContent: 'space-between', mt: 1 }}
        >
          <Typography variant="caption" color="textSecondary" noWrap>
            {job.assigneeName}
          </Typography>
          {job.needsReview && (
            <Box sx={{ flexShrink: 0 }}>
              <ReviewPill />
            </Box>
          )}
        </Stack>
      </CardActionArea>
    </Card>
  );
}

interface Column {
  status: BoardStatus;
  paging: Paging;
  query: QueryState<Page<JobListItem>>;
}

function useColumn(status: BoardStatus, assigneeId: string | undefined): Column {
  const paging = usePaging(assigneeId);
  return {
    status,
    paging,
    query: useJobsQuery({ status, assigneeId, after: paging.after, limit: 20 }, LIVE),
  };
}

function BoardColumn({ status, paging, query }: Column): ReactElement {
  return (
    <Stack component="section" aria-label={STATUS_LABELS[status]} spacing={1}>
      <Typography variant="h2" sx={{ pb: 1, borderBottom: 3, borderColor: STATUS_COLOURS[status] }}>
        {STATUS_LABELS[status]}
      </Typography>
      <Loaded query={query} quiet>
        {({ items, next }) => (
          <>
            {items.map((job) => (
              <JobTile key={job.id} job={job} />
            ))}
            {items.length === 0 && paging.pageNumber === 1 && (
              <Typography
                variant="body2"
                color="textSecondary"
                sx={{ p: 2, border: '1px dashed', borderColor: 'divider', borderRadius: 1 }}
              >
                {WHEN_EMPTY[status]}
              </Typography>
            )}
            <Pager paging={paging} next={next} />
          </>
        )}
      </Loaded>
    </Stack>
  );
}

export function JobBoard({ assigneeId }: { assigneeId?: string }): ReactElement {
  const columns = [
    useColumn('scheduled', assigneeId),
    useColumn('in_progress', assigneeId),
    useColumn('completed', assigneeId),
  ];
  const failed = columns.map(({ query }) => query).filter((query) => query.error);
  return (
    <>
      <ProblemAlert error={failed[0]?.error} onRetry={() => failed.forEach((query) => query.refetch())} />
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          mt: 0.5,
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', sm: 'repeat(3, minmax(0, 1fr))' },
        }}
      >
        {columns.map((column) => (
          <BoardColumn key={column.status} {...column} />
        ))}
      </Box>
    </>
  );
}
