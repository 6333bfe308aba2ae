import EditOutlined from '@mui/icons-material/EditOutlined';
import NotificationAddOutlined from '@mui/icons-material/NotificationAddOutlined';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatRand, type ProductListItem } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterRow, FilterTick, NoMatches } from '../../components/Filters';
import { Loaded } from '../../components/Loaded';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { RowButton } from '../../components/RowButton';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { useAddressParam } from '../../hooks/useAddressParam';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { LIVE } from '../../store/api';
import { useAllStoresQuery, useProductsQuery, type ProductFilter } from '../../store/stockApi';
import { ProductDialog } from './ProductDialog';
import { AdjustmentDialog, ThresholdDialog } from './stockDialogs';
import { standsOut, StockLevels } from './StockLevels';
import { StockPage } from './StockPage';

type Task =
  { kind: 'edit'; product?: ProductListItem } | { kind: 'adjust' | 'threshold'; product: ProductListItem };

export function ProductsPage(): ReactElement {
  const [q, setQ] = useAddressParam('q');
  const [low] = useAddressParam('low');
  const [retired] = useAddressParam('retired');
  const filter: ProductFilter = { q, low: low ? true : undefined, inactive: retired ? true : undefined };
  const paging = usePaging(filter);
  const query = useProductsQuery({ ...filter, after: paging.after }, LIVE);
  const storesQuery = useAllStoresQuery();
  const stores = storesQuery.data ?? [];
  const [task, setTask] = useState<Task>();
  const gate = useEditGate();
  const close = (): void => setTask(undefined);

  const columns: Column<ProductListItem>[] = [
    {
      heading: 'Product',
      cell: ({ name, sku, active }) => (
        <TwoLines
          first={
            <>
              {name} {!active && <Pill label="Retired" />}
            </>
          }
          second={sku}
        />
      ),
    },
    { heading: 'Price excl. VAT', align: 'right', cell: (product) => formatRand(product.unitPriceCents) },
    { heading: 'In stock', cell: (product) => <StockLevels product={product} stores={stores} /> },
    {
      heading: 'Actions',
      align: 'right',
      cell: (product) => (
        <>
          <Button
            aria-label={`Adjust stock of ${product.name}`}
            sx={{ my: -1 }}
            onClick={gate(() => setTask({ kind: 'adjust', product }))}
          >
            Adjust stock
          </Button>
          <RowButton
            action="Set threshold for"
            hint="Set a low-stock threshold"
            subject={product.name}
            icon={<NotificationAddOutlined />}
            onClick={gate(() => setTask({ kind: 'threshold', product }))}
          />
          <RowButton
            action="Edit"
            subject={product.name}
            icon={<EditOutlined />}
            onClick={gate(() => setTask({ kind: 'edit', product }))}
          />
        </>
      ),
    },
  ];

  return (
    <StockPage
      tab="Products"
      action={<AddButton onClick={() => setTask({ kind: 'edit' })}>New product</AddButton>}
    >
      <FilterRow>
        <SearchField label="Search by name or SKU" value={q} onSearch={setQ} />
        <FilterTick name="low" label="Low stock only" />
        <FilterTick name="retired" label="Include retired" />
      </FilterRow>
      <Loaded query={storesQuery}>
        {() => (
          <PagedTable
            label="Products"
            query={query}
            paging={paging}
            columns={columns}
            highlighted={(product) => product.levels.some(standsOut)}
            empty={
              q || low ? (
                <NoMatches />
              ) : (
                <EmptyState title="No products yet">
                  Choose New product for each part that you bill, then Adjust stock to say how many you have.
                </EmptyState>
              )
            }
          />
        )}
      </Loaded>
      {task?.kind === 'edit' && <ProductDialog product={task.product} onClose={close} />}
      {task?.kind === 'adjust' && <AdjustmentDialog product={task.product} stores={stores} onClose={close} />}
      {task?.kind === 'threshold' && (
        <ThresholdDialog product={task.product} stores={stores} onClose={close} />
      )}
    </StockPage>
  );
}
