import EditOutlined from '@mui/icons-material/EditOutlined';
import NotificationAddOutlined from '@mui/icons-material/NotificationAddOutlined';
import SwapHoriz from '@mui/icons-material/SwapHoriz';
import { Button } from '@mui/material';
import { useMemo, useState, type ReactElement } from 'react';
import { formatRand, type ProductListItem } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterPicker, FilterRow, FilterTick, NoMatches } from '../../components/Filters';
import { Loaded } from '../../components/Loaded';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { RowButton } from '../../components/RowButton';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { namedOption } from '../../forms/recordPickers';
import { useAddressParam } from '../../hooks/useAddressParam';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { LIVE } from '../../store/api';
import { useAllStoresQuery, useProductsQuery, type ProductFilter } from '../../store/stockApi';
import { ImportButton } from '../imports/ImportButton';
import { ProductDialog } from './ProductDialog';
import { AdjustmentDialog, ThresholdDialog, TransferDialog } from './stockDialogs';
import { standsOut, StockLevels } from './StockLevels';
import { StockPage } from './StockPage';

const STOCK_DIALOGS = { adjust: AdjustmentDialog, move: TransferDialog, threshold: ThresholdDialog };

type Task =
  | { kind: 'edit'; product?: ProductListItem }
  | { kind: keyof typeof STOCK_DIALOGS; product: ProductListItem };

export function ProductsPage(): ReactElement {
  const [q, setQ] = useAddressParam('q');
  const [low] = useAddressParam('low');
  const [retired] = useAddressParam('retired');
  const [storeId] = useAddressParam('store');
  const [stocked] = useAddressParam('stocked');
  const filter: ProductFilter = {
    q,
    storeId,
    low: low ? true : undefined,
    inactive: retired ? true : undefined,
    stocked: stocked ? true : undefined,
  };
  const paging = usePaging(filter);
  const query = useProductsQuery({ ...filter, after: paging.after }, LIVE);
  const storesQuery = useAllStoresQuery();
  const stores = storesQuery.data ?? [];
  const storeOptions = useMemo(() => storesQuery.data?.map(namedOption) ?? [], [storesQuery.data]);
  const shownStores = stores.filter(({ id }) => !storeId || id === storeId);
  const [task, setTask] = useState<Task>();
  const gate = useEditGate();
  const close = (): void => setTask(undefined);

  function dialogFor({ kind, product }: Task): ReactElement {
    if (kind === 'edit') return <ProductDialog product={product} onClose={close} />;
    const StockDialog = STOCK_DIALOGS[kind];
    // The levels move on while the dialog is open, not least by a save whose reply was lost.
    const latest = query.data?.items.find(({ id }) => id === product.id) ?? product;
    return <StockDialog product={latest} stores={shownStores} onClose={close} />;
  }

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
    { heading: 'In stock', cell: (product) => <StockLevels product={product} stores={shownStores} /> },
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
          {stores.length > 1 && (
            <RowButton
              action="Move stock of"
              hint="Move stock between stores"
              subject={product.name}
              icon={<SwapHoriz />}
              onClick={gate(() => setTask({ kind: 'move', product }))}
            />
          )}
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
      action={
        <>
          <ImportButton list="products" />
          <AddButton onClick={() => setTask({ kind: 'edit' })}>New product</AddButton>
        </>
      }
    >
      <FilterRow>
        <SearchField label="Search by name or SKU" value={q} onSearch={setQ} />
        {stores.length > 1 && <FilterPicker name="store" label="Store" options={storeOptions} />}
        <FilterTick name="stocked" label="Stocked only" />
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
            highlighted={(product) =>
              product.levels.some((level) => standsOut(level) && (!storeId || level.storeId === storeId))
            }
            empty={
              q || low || stocked ? (
                <NoMatches />
              ) : (
                <EmptyState title="No products yet">
                  Choose New product, or Import a price list. Then Adjust stock to say how many you have.
                </EmptyState>
              )
            }
          />
        )}
      </Loaded>
      {task && dialogFor(task)}
    </StockPage>
  );
}
