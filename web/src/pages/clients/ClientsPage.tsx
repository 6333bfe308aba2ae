import DeleteOutlined from '@mui/icons-material/DeleteOutlined';
import EditOutlined from '@mui/icons-material/EditOutlined';
import { useState, type ReactElement } from 'react';
import type { Client } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterRow, NoMatches } from '../../components/Filters';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { RowButton } from '../../components/RowButton';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { useAddressParam } from '../../hooks/useAddressParam';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { useClientsQuery, useDeleteClientMutation } from '../../store/clientsApi';
import { ImportButton } from '../imports/ImportButton';
import { ClientContact } from './ClientContact';
import { ClientDialog } from './ClientDialog';

export function ClientsPage(): ReactElement {
  const [q, setQ] = useAddressParam('q');
  const paging = usePaging(q);
  const query = useClientsQuery({ q, after: paging.after });
  const [deleteClient] = useDeleteClientMutation();
  const [editing, setEditing] = useState<{ client?: Client }>();
  const [deleting, setDeleting] = useState<Client>();
  const gate = useEditGate();
  const toast = useToast();

  const columns: Column<Client>[] = [
    {
      heading: 'Client',
      cell: ({ name, accountCode }) => (
        <TwoLines first={name} second={accountCode && `Account ${accountCode}`} />
      ),
    },
    { heading: 'Address', selfEvident: true, cell: (client) => client.address },
    {
      heading: 'Contact',
      width: '30%',
      selfEvident: true,
      cell: (client) => <ClientContact client={client} />,
    },
    {
      heading: 'Actions',
      align: 'right',
      cell: (client) => (
        <>
          <RowButton
            action="Edit"
            subject={client.name}
            icon={<EditOutlined />}
            onClick={gate(() => setEditing({ client }))}
          />
          <RowButton
            action="Delete"
            subject={client.name}
            icon={<DeleteOutlined />}
            onClick={gate(() => setDeleting(client))}
          />
        </>
      ),
    },
  ];

  return (
    <Page
      title="Clients"
      actions={
        <>
          <ImportButton list="clients" />
          <AddButton onClick={() => setEditing({})}>New client</AddButton>
        </>
      }
    >
      <FilterRow>
        <SearchField label="Search clients" value={q} onSearch={setQ} />
      </FilterRow>
      <PagedTable
        label="Clients"
        query={query}
        paging={paging}
        columns={columns}
        empty={
          q ? (
            <NoMatches />
          ) : (
            <EmptyState title="No clients yet">
              Choose New client to add the first, or Import to bring in your list.
            </EmptyState>
          )
        }
      />
      {editing && <ClientDialog {...editing} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${deleting.name}?`}
          confirmLabel="Delete"
          onConfirm={() =>
            deleteClient(deleting.id)
              .unwrap()
              .then(() => toast.show('Client deleted'))
          }
          onClose={() => setDeleting(undefined)}
        >
          New jobs can no longer be made for this client. Their existing jobs stay as they are.
        </ConfirmDialog>
      )}
    </Page>
  );
}
