import EditOutlined from '@mui/icons-material/EditOutlined';
import { Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { storeSchema, type Store } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { RowButton } from '../../components/RowButton';
import { TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { saveRecord } from '../../forms/saveRecord';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { useCreateStoreMutation, useStoresQuery, useUpdateStoreMutation } from '../../store/stockApi';
import { StockPage } from './StockPage';

function StoreDialog({ store, onClose }: { store?: Store; onClose: () => void }): ReactElement {
  const [create] = useCreateStoreMutation();
  const [update] = useUpdateStoreMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { name: store?.name ?? '' },
    schema: storeSchema,
    save: saveRecord(store, create, update),
    onSaved() {
      toast.show('Store saved');
      onClose();
    },
  });
  return (
    <FormDialog title={store ? 'Rename store' : 'New store'} form={form} onClose={onClose}>
      <TextInput name="name" label="Store name" autoFocus />
    </FormDialog>
  );
}

export function StoresPage(): ReactElement {
  const paging = usePaging();
  const query = useStoresQuery({ after: paging.after });
  const [editing, setEditing] = useState<{ store?: Store }>();
  const gate = useEditGate();
  const columns: Column<Store>[] = [
    { heading: 'Store', cell: (store) => <strong>{store.name}</strong> },
    {
      heading: 'Actions',
      align: 'right',
      cell: (store) => (
        <RowButton
          action="Rename"
          subject={store.name}
          icon={<EditOutlined />}
          onClick={gate(() => setEditing({ store }))}
        />
      ),
    },
  ];
  return (
    <StockPage tab="Stores" action={<AddButton onClick={() => setEditing({})}>New store</AddButton>}>
      <Typography variant="body2" color="textSecondary">
        A store is any place that holds stock, such as the workshop or a bakkie.
      </Typography>
      <PagedTable
        label="Stores"
        query={query}
        paging={paging}
        columns={columns}
        empty={<EmptyState title="No stores yet">Choose New store to add one.</EmptyState>}
      />
      {editing && <StoreDialog {...editing} onClose={() => setEditing(undefined)} />}
    </StockPage>
  );
}
