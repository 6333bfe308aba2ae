import EditOutlined from '@mui/icons-material/EditOutlined';
import { Card, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { storeSchema, type Store } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { LongTable } from '../../components/LongTable';
import { RowButton } from '../../components/RowButton';
import { TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { saveRecord } from '../../forms/saveRecord';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useEditGate } from '../../hooks/useEditGate';
import { useToast } from '../../hooks/useToast';
import { useAllStoresQuery, useCreateStoreMutation, useUpdateStoreMutation } from '../../store/stockApi';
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
  const query = useAllStoresQuery();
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
      <Card>
        <Loaded query={query}>
          {(stores) => <LongTable label="Stores" columns={columns} rows={stores} perPage={50} />}
        </Loaded>
      </Card>
      {editing && <StoreDialog {...editing} onClose={() => setEditing(undefined)} />}
    </StockPage>
  );
}
