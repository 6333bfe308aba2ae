import { Alert, Button, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { useMemo, useState, type ReactElement } from 'react';
import { Link as RouterLink, useSearchParams } from 'react-router';
import { countOf } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { FilterPicker, FilterRow, LinkTabs, NoMatches } from '../../components/Filters';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useAddressParam } from '../../hooks/useAddressParam';
import { LIVE } from '../../store/api';
import { useJobsQuery, type JobFilter } from '../../store/jobsApi';
import { useAllUsersQuery } from '../../store/usersApi';
import { RecoveredJobs } from '../job/review/RecoveredJobs';
import { FirstSteps } from './FirstSteps';
import { BOARD_SPANS, JobBoard, type BoardSpan } from './JobBoard';
import { JobDialog } from './JobDialog';
import { JobTable } from './JobTable';

const LISTS: { view: string; label: string; filter: JobFilter; hint: string }[] = [
  {
    view: 'review',
    label: 'Needs review',
    filter: { needsReview: true },
    hint: 'Late work, call-outs and cards that differ from what was signed wait here for you.',
  },
  {
    view: 'invoiced',
    label: 'Invoiced',
    filter: { status: 'invoiced' },
    hint: 'Jobs move here when an export in Reports marks them as invoiced.',
  },
  {
    view: 'cancelled',
    label: 'Cancelled',
    filter: { status: 'cancelled' },
    hint: 'A job can be cancelled from its own page until it is completed.',
  },
];

function AssigneeFilter(): ReactElement {
  const { data: users } = useAllUsersQuery();
  const options = useMemo(() => (users ?? []).map(({ id, fullName }) => ({ id, label: fullName })), [users]);
  return <FilterPicker name="assignee" label="Assigned to" options={options} />;
}

function ReviewNotice(): ReactElement | null {
  const { data } = useJobsQuery({ needsReview: true }, LIVE);
  if (!data?.items.length) return null;
  const count = data.items.length;
  return (
    <Alert
      severity="warning"
      action={
        <Button color="inherit" component={RouterLink} to="?view=review">
          Review
        </Button>
      }
      sx={{ alignItems: 'center' }}
    >
      {data.next && 'More than '}
      {countOf(count, 'job')} {count === 1 ? 'needs' : 'need'} review, and cannot be exported until then.
    </Alert>
  );
}

function JobViews(): ReactElement {
  const [params] = useSearchParams();
  const [q, setQ] = useAddressParam('q');
  const [assigneeId] = useAddressParam('assignee');
  const [when, setWhen] = useAddressParam('when');
  const span = when === 'today' || when === 'overdue' ? when : 'all';
  const list = LISTS.find(({ view }) => view === params.get('view'));
  const tabs = [{ view: 'board', label: 'Board' }, ...LISTS].map(({ view, label }) => ({
    label,
    to: `?${new URLSearchParams({ ...Object.fromEntries(params), view }).toString()}`,
  }));
  const empty =
    list && !q && !assigneeId ? <EmptyState title="No jobs here">{list.hint}</EmptyState> : <NoMatches />;
  return (
    <>
      {list?.view !== 'review' && <ReviewNotice />}
      <LinkTabs current={list?.label ?? 'Board'} tabs={tabs} />
      <FilterRow>
        <SearchField label="Search by number, client or work" value={q} onSearch={setQ} />
        <AssigneeFilter />
        {!list && !q && (
          <ToggleButtonGroup
            exclusive
            size="small"
            color="primary"
            aria-label="Show"
            value={span}
            onChange={(_event, chosen: BoardSpan | null) => setWhen(chosen ?? undefined)}
            sx={{ bgcolor: 'background.paper' }}
          >
            {Object.entries(BOARD_SPANS).map(([value, label]) => (
              <ToggleButton key={value} value={value} sx={{ px: 1.5 }}>
                {label}
              </ToggleButton>
            ))}
          </ToggleButtonGroup>
        )}
      </FilterRow>
      {/* A search from the board covers every status, since nobody remembers which one a job has. */}
      {list || q ? (
        <JobTable key={list?.view} filter={{ ...list?.filter, q, assigneeId }} empty={empty} />
      ) : (
        <JobBoard assigneeId={assigneeId} span={span} />
      )}
    </>
  );
}

export function JobsPage(): ReactElement {
  const anyJob = useJobsQuery({ limit: 1 });
  const [creating, setCreating] = useState(false);
  return (
    <Page title="Jobs" actions={<AddButton onClick={() => setCreating(true)}>New job</AddButton>}>
      <RecoveredJobs />
      {/* Once there are jobs, the board reports its own failures. */}
      <Loaded query={anyJob.data?.items.length ? { ...anyJob, error: undefined } : anyJob}>
        {({ items }) => (items.length > 0 ? <JobViews /> : <FirstSteps onNewJob={() => setCreating(true)} />)}
      </Loaded>
      {creating && <JobDialog onClose={() => setCreating(false)} />}
    </Page>
  );
}
