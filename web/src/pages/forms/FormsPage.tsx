import { Button, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router';
import type { FormTemplate } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterRow, FilterTick } from '../../components/Filters';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { useAddressParam } from '../../hooks/useAddressParam';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { useArchiveTemplateMutation, useTemplatesQuery } from '../../store/templatesApi';

function ArchiveButton({ template: { id, name, archived } }: { template: FormTemplate }): ReactElement {
  const [archive, { isLoading }] = useArchiveTemplateMutation();
  const gate = useEditGate();
  const toast = useToast();
  const [action, done] = archived
    ? ['Restore', 'Form restored']
    : ['Archive', 'Form archived. Jobs that have it keep it.'];
  return (
    <Button
      aria-label={`${action} ${name}`}
      loading={isLoading}
      sx={{ my: -0.5 }}
      onClick={gate(() => toast.report(archive({ id, archived: !archived }).unwrap(), done))}
    >
      {action}
    </Button>
  );
}

const COLUMNS: Column<FormTemplate>[] = [
  {
    heading: 'Form',
    cell: ({ id, name, archived }) => (
      <>
        <Link component={RouterLink} to={`/forms/${id}`}>
          {name}
        </Link>{' '}
        {archived && <Pill label="Archived" />}
      </>
    ),
  },
  { heading: 'Fields', align: 'right', cell: (template) => template.fields.length },
  { heading: 'Version', align: 'right', cell: (template) => template.version },
  { heading: 'Actions', align: 'right', cell: (template) => <ArchiveButton template={template} /> },
];

export function FormsPage(): ReactElement {
  const [archived] = useAddressParam('archived');
  const paging = usePaging(archived);
  const query = useTemplatesQuery({ archived: archived ? true : undefined, after: paging.after });
  const navigate = useNavigate();
  return (
    <Page title="Forms" actions={<AddButton onClick={() => navigate('/forms/new')}>New form</AddButton>}>
      <FilterRow>
        <FilterTick name="archived" label="Include archived" />
      </FilterRow>
      <PagedTable
        label="Forms"
        query={query}
        paging={paging}
        columns={COLUMNS}
        empty={
          <EmptyState title="No forms yet">
            Choose New form to build a checklist, then attach it to jobs for technicians to fill in.
          </EmptyState>
        }
      />
    </Page>
  );
}
