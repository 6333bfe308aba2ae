import { DialogContentText } from '@mui/material';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  adjustmentSchema,
  fromThousandths,
  parseQuantity,
  parseStockAmount,
  thresholdSchema,
  toThousandths,
  transferSchema,
  understood,
  type Parsed,
  type ProductListItem,
  type StockLevel,
  type Store,
} from '@jobcard/domain';
import { TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { chosenId, type Option } from '../../forms/Picker';
import type { Fields } from '../../forms/readForm';
import { namedOption, StorePicker } from '../../forms/recordPickers';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import {
  useAdjustStockMutation,
  useSetThresholdMutation,
  useTransferStockMutation,
} from '../../store/stockApi';

export interface StockDialogProps {
  product: ProductListItem;
  stores: Store[];
  onClose: () => void;
}

const levelIn = (product: ProductListItem, store: unknown): StockLevel | undefined =>
  product.levels.find((level) => level.storeId === chosenId(store));

/** With several stores the person chooses, so that stock never goes into one by oversight. */
export const onlyStore = ([store, ...others]: Store[]): Option | null =>
  store && others.length === 0 ? namedOption(store) : null;

const inStore =
  (product: ProductListItem) =>
  (fields: Fields): Fields => ({ ...fields, storeId: chosenId(fields.storeId), productId: product.id });

const parseThreshold = (typed: string): Parsed<number | null> =>
  typed.trim() ? parseStockAmount(typed) : understood(null);

/** `3 on hand, and 5 after this.` */
function onHandText(
  product: ProductListItem,
  store: Option | null,
  change: Parsed<number>,
  sign = 1,
): string | undefined {
  if (!store) return undefined;
  const level = levelIn(product, store);
  const now = level ? `${level.quantity} on hand` : 'Not stocked';
  if (!change.ok) return `${now}.`;
  return `${now}, and ${fromThousandths(toThousandths(level?.quantity ?? 0) + sign * toThousandths(change.value))} after this.`;
}

export function AdjustmentDialog({ product, stores, onClose }: StockDialogProps): ReactElement {
  const [adjust] = useAdjustStockMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { storeId: onlyStore(stores), delta: '' },
    schema: adjustmentSchema,
    parsers: { delta: parseStockAmount },
    toInput: inStore(product),
    save: ({ input, id }) => adjust({ ...input, id }).unwrap(),
    onSaved({ quantity }) {
      toast.show(`On hand is now ${quantity} ${product.unit}`);
      onClose();
    },
  });
  const [store, typed] = useWatch({ control: form.methods.control, name: ['storeId', 'delta'] });
  return (
    <FormDialog title="Adjust stock" form={form} onClose={onClose}>
      <DialogContentText>{product.name}</DialogContentText>
      <StorePicker
        autoFocus={stores.length > 1}
        helperText={onHandText(product, store, parseStockAmount(typed))}
      />
      <TextInput
        name="delta"
        label="Quantity to add"
        autoFocus={stores.length === 1}
        after={product.unit}
        helperText="To take stock out, type a minus: -2."
      />
    </FormDialog>
  );
}

export function TransferDialog({ product, onClose }: StockDialogProps): ReactElement {
  const [transfer] = useTransferStockMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { fromStoreId: null as Option | null, toStoreId: null as Option | null, quantity: '' },
    schema: transferSchema,
    parsers: { quantity: parseQuantity },
    toInput: ({ fromStoreId, toStoreId, quantity }) => ({
      productId: product.id,
      fromStoreId: chosenId(fromStoreId),
      toStoreId: chosenId(toStoreId),
      quantity,
    }),
    save: ({ input, id }) => transfer({ ...input, id }).unwrap(),
    onSaved() {
      toast.show('Stock moved');
      onClose();
    },
  });
  const [from, to, typed] = useWatch({
    control: form.methods.control,
    name: ['fromStoreId', 'toStoreId', 'quantity'],
  });
  const quantity = parseQuantity(typed);
  return (
    <FormDialog title="Move stock" form={form} submitLabel="Move" onClose={onClose}>
      <DialogContentText>{product.name}</DialogContentText>
      <StorePicker
        name="fromStoreId"
        label="From"
        autoFocus
        helperText={onHandText(product, from, quantity, -1)}
      />
      <StorePicker name="toStoreId" label="To" helperText={onHandText(product, to, quantity)} />
      <TextInput name="quantity" label="Quantity" inputMode="decimal" after={product.unit} />
    </FormDialog>
  );
}

export function ThresholdDialog({ product, stores, onClose }: StockDialogProps): ReactElement {
  const [setThreshold] = useSetThresholdMutation();
  const toast = useToast();
  const thresholdIn = (store: Option | null): string => String(levelIn(product, store)?.lowThreshold ?? '');
  const form = useOfficeForm({
    initial: { storeId: onlyStore(stores), lowThreshold: thresholdIn(onlyStore(stores)) },
    schema: thresholdSchema,
    parsers: { lowThreshold: parseThreshold },
    toInput: inStore(product),
    save: ({ input }) => setThreshold(input).unwrap(),
    onSaved({ lowThreshold }) {
      toast.show(lowThreshold === null ? 'Threshold removed' : 'Threshold saved');
      onClose();
    },
  });
  const { getFieldState, setValue } = form.methods;
  return (
    <FormDialog title="Low-stock threshold" form={form} onClose={onClose}>
      <DialogContentText>{product.name}</DialogContentText>
      <StorePicker
        autoFocus={stores.length > 1}
        onPicked={(store) =>
          getFieldState('lowThreshold').isDirty || setValue('lowThreshold', thresholdIn(store))
        }
      />
      <TextInput
        name="lowThreshold"
        label="Alert at or below"
        inputMode="decimal"
        autoFocus={stores.length === 1}
        after={product.unit}
        helperText="Leave it blank for no alert."
      />
    </FormDialog>
  );
}
