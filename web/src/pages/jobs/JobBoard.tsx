import { Box, Card, CardActionArea, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import {
  dateRange,
  formatMoment,
  localDate,
  localTime,
  STATUS_COLOURS,
  STATUS_LABELS,
  toTimestamp,
  type JobListItem,
  type Page,
  type Timestamp,
} from '@jobcard/domain';
import { Loaded, type QueryState } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { ReviewPill } from '../../components/Pill';
import { ProblemAlert } from '../../components/ProblemAlert';
import { useNow } from '../../hooks/useNow';
import { usePaging, type Paging } from '../../hooks/usePaging';
import { LIVE } from '../../store/api';
import { useJobsQuery, type JobFilter } from '../../store/jobsApi';

export const BOARD_SPANS = { all: 'All', today: 'Today', overdue: 'Overdue' };
export type BoardSpan = keyof typeof BOARD_SPANS;

const JOBS_PER_LANE = 60;

const WHEN_EMPTY = {
  scheduled: 'Nothing is scheduled. Choose New job to assign one.',
  in_progress: 'A job moves here when it is started on the phone.',
  completed: 'Signed cards wait here until they are invoiced.',
};
type BoardStatus = keyof typeof WHEN_EMPTY;

const todayAt = (now: Timestamp): ReturnType<typeof dateRange> => dateRange(localDate(now), localDate(now));

/** A job is overdue when its time has passed and it has not started, or its day has and it is not finished. */
const overdueBefore = (status: string, now: Timestamp): Timestamp | undefined =>
  ({ scheduled: now, in_progress: todayAt(now).start })[status];

function spanFilter(span: BoardSpan, status: BoardStatus, now: Timestamp): JobFilter {
  if (span === 'overdue') return { scheduledBefore: overdueBefore(status, now) };
  const { start, before } = todayAt(now);
  return span === 'today' ? { scheduledFrom: start, scheduledBefore: before } : {};
}

/** `14:30` today, and `6 Jan, 14:30` on another day of this year. */
function shortMoment(at: Timestamp, now: Timestamp): string {
  const today = localDate(now);
  return localDate(at) === today ? localTime(at) : formatMoment(at).replace(` ${today.slice(0, 4)}`, '');
}

function JobTile({ job, now }: { job: JobListItem; now: Timestamp }): ReactElement {
  const isOverdue = job.scheduledAt < (overdueBefore(job.status, now) ?? '');
  return (
    <Card>
      <CardActionArea
        component={RouterLink}
        to={`/jobs/${job.id}`}
        title={`${job.clientName}\n${job.assigneeName}\n${job.description}`}
        sx={{
          px: 1,
          py: 0.5,
          height: '100%',
          '& p, & span': { lineHeight: 1.35 },
          '&.Mui-focusVisible': { outlineOffset: -2 },
        }}
      >
        <Stack direction="row" sx={{ flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 0.5 }}>
          <Typography variant="caption" color="primary" sx={{ fontWeight: 600 }}>
            {job.number}
          </Typography>
          <Typography
            variant="caption"
            color={isOverdue ? 'error' : 'textSecondary'}
            sx={{ fontWeight: isOverdue ? 600 : 400 }}
          >
            {shortMoment(job.completedAt ?? job.scheduledAt, now)}
          </Typography>
        </Stack>
        <Typography variant="h3" component="p" noWrap>
          {job.clientName}
        </Typography>
        <Typography variant="caption" component="p" noWrap>
          {job.description}
        </Typography>
        <Typography variant="caption" component="p" color="textSecondary" noWrap>
          {job.assigneeName}
        </Typography>
        {job.needsReview && <ReviewPill />}
      </CardActionArea>
    </Card>
  );
}

interface Props {
  assigneeId?: string;
  span: BoardSpan;
}

interface Lane {
  status: BoardStatus;
  paging: Paging;
  query: QueryState<Page<JobListItem>>;
  whenEmpty: string;
}

function useLane(status: BoardStatus, { assigneeId, span }: Props, now: Timestamp): Lane[] {
  const paging = usePaging([assigneeId, span]);
  const skip = span === 'overdue' && !overdueBefore(status, now);
  const filter = { status, assigneeId, ...spanFilter(span, status, now) };
  const query = useJobsQuery({ ...filter, after: paging.after, limit: JOBS_PER_LANE }, { ...LIVE, skip });
  const whenEmpty = { all: WHEN_EMPTY[status], today: 'None for today.', overdue: 'None is overdue.' }[span];
  return skip ? [] : [{ status, paging, query, whenEmpty }];
}

function BoardLane({ status, paging, query, whenEmpty, now }: Lane & { now: Timestamp }): ReactElement {
  return (
    <Stack component="section" aria-label={STATUS_LABELS[status]} spacing={0.75}>
      <Typography variant="h2" sx={{ pb: 0.5, borderBottom: 3, borderColor: STATUS_COLOURS[status] }}>
        {STATUS_LABELS[status]}
      </Typography>
      <Loaded query={query} quiet>
        {({ items, next }) => (
          <>
            {items.length === 0 && paging.pageNumber === 1 ? (
              <Typography variant="body2" color="textSecondary">
                {whenEmpty}
              </Typography>
            ) : (
              <Box
                sx={{
                  display: 'grid',
                  gap: 0.75,
                  gridTemplateColumns: {
                    xs: 'repeat(2, minmax(0, 1fr))',
                    sm: 'repeat(auto-fill, minmax(190px, 1fr))',
                  },
                }}
              >
                {items.map((job) => (
                  <JobTile key={job.id} job={job} now={now} />
                ))}
              </Box>
            )}
            <Pager paging={paging} next={next} />
          </>
        )}
      </Loaded>
    </Stack>
  );
}

/** A lane for each status, as wide as the page: in the morning every job has the same one. */
export function JobBoard(props: Props): ReactElement {
  const now = toTimestamp(useNow());
  const lanes = [
    ...useLane('scheduled', props, now),
    ...useLane('in_progress', props, now),
    ...useLane('completed', props, now),
  ];
  const failed = lanes.map(({ query }) => query).filter((query) => query.error);
  return (
    <>
      <ProblemAlert error={failed[0]?.error} onRetry={() => failed.forEach((query) => query.refetch())} />
      {lanes.map((lane) => (
        <BoardLane key={lane.status} {...lane} now={now} />
      ))}
    </>
  );
}
