import { useState, type ReactElement } from 'react';
import { formatRand, type Product } from '@jobcard/domain';
import { useSettled } from '../hooks/useSettled';
import { useClientsQuery } from '../store/clientsApi';
import { useAllStoresQuery, useProductsQuery } from '../store/stockApi';
import { Picker, type Option, type PickerProps } from './Picker';

const SHOWN = 20;

type Props<Item extends Option = Option> = Pick<PickerProps<Item>, 'autoFocus' | 'helperText' | 'onPicked'>;

/** `current` is false while the options are an earlier search's, from which Enter must not pick. */
function useServerSearch(): {
  filter: { q?: string; limit: number };
  current: boolean;
  onSearch: (text: string) => void;
} {
  const [text, onSearch] = useState('');
  const settled = useSettled(text.trim());
  return { filter: { q: settled || undefined, limit: SHOWN }, current: settled === text.trim(), onSearch };
}

export function ClientPicker(props: Props): ReactElement {
  const { filter, current, onSearch } = useServerSearch();
  const { currentData, error } = useClientsQuery(filter);
  const options = currentData?.items.map(({ id, name, address }) => ({ id, label: name, detail: address }));
  return (
    <Picker
      name="clientId"
      label="Client"
      none={filter.q ? 'No client matches' : 'No clients yet'}
      options={current ? options : undefined}
      error={error}
      onSearch={onSearch}
      {...props}
    />
  );
}

export function ProductPicker(props: Props<Option & { product: Product }>): ReactElement {
  const { filter, current, onSearch } = useServerSearch();
  const { currentData, error } = useProductsQuery(filter);
  const options = currentData?.items.map((product) => ({
    id: product.id,
    label: product.name,
    detail: `${product.sku} · ${formatRand(product.unitPriceCents)}`,
    product,
  }));
  return (
    <Picker
      name="productId"
      label="Product"
      none="No product matches"
      options={current ? options : undefined}
      error={error}
      onSearch={onSearch}
      {...props}
    />
  );
}

export const namedOption = ({ id, name }: { id: string; name: string }): Option => ({ id, label: name });

export function StorePicker(props: Props & { name?: string; label?: string }): ReactElement {
  const { data, error } = useAllStoresQuery();
  return (
    <Picker
      name="storeId"
      label="Store"
      none="No store matches"
      options={data?.map(namedOption)}
      error={error}
      {...props}
    />
  );
}
