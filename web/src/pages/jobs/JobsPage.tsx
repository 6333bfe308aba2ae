import { Alert, Autocomplete, Button, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Link as RouterLink, useSearchParams } from 'react-router';
import { countOf } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { FilterRow, LinkTabs, NoMatches } from '../../components/Filters';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useAddressParam } from '../../hooks/useAddressParam';
import { LIVE } from '../../store/api';
import { useJobsQuery, type JobFilter } from '../../store/jobsApi';
import { useAllUsersQuery } from '../../store/usersApi';
import { FirstSteps } from './FirstSteps';
import { JobBoard } from './JobBoard';
import { JobDialog } from './JobDialog';
import { JobTable } from './JobTable';

const LISTS: { view: string; label: string; filter: JobFilter; hint: string }[] = [
  {
    view: 'review',
    label: 'Needs review',
    filter: { needsReview: true },
    hint: 'Work that arrives after a job was cancelled, reassigned or completed waits here for you.',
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
  const [assigneeId, setAssigneeId] = useAddressParam('assignee');
  const users = useAllUsersQuery().data ?? [];
  return (
    <Autocomplete
      size="small"
      autoHighlight
      options={users}
      value={users.find((user) => user.id === assigneeId) ?? null}
      getOptionLabel={(user) => user.fullName}
      getOptionKey={(user) => user.id}
      onChange={(_event, user) => setAssigneeId(user?.id)}
      renderInput={(input) => <TextField {...input} label="Assigned to" />}
      sx={{ width: 260 }}
    />
  );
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
      </FilterRow>
      {/* A search from the board covers every status, since nobody remembers which one a job has. */}
      {list || q ? (
        <JobTable key={list?.view} filter={{ ...list?.filter, q, assigneeId }} empty={empty} />
      ) : (
        <JobBoard assigneeId={assigneeId} />
      )}
    </>
  );
}

export function JobsPage(): ReactElement {
  const anyJob = useJobsQuery({ limit: 1 });
  const [creating, setCreating] = useState(false);
  return (
    <Page title="Jobs" actions={<AddButton onClick={() => setCreating(true)}>New job</AddButton>}>
      {/* Once there are jobs, the board reports its own failures. */}
      <Loaded query={anyJob.data?.items.length ? { ...anyJob, error: undefined } : anyJob}>
        {({ items }) => (items.length > 0 ? <JobViews /> : <FirstSteps onNewJob={() => setCreating(true)} />)}
      </Loaded>
      {creating && <JobDialog onClose={() => setCreating(false)} />}
    </Page>
  );
}
