import type { ReactElement } from 'react';
import { formatCentsPlain, parseRand, productSchema, type Product } from '@jobcard/domain';
import { CheckInput, MoneyInput, TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { saveRecord } from '../../forms/saveRecord';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import { useCreateProductMutation, useUpdateProductMutation } from '../../store/stockApi';

export function ProductDialog({
  product,
  onClose,
}: {
  product?: Product;
  onClose: () => void;
}): ReactElement {
  const [create] = useCreateProductMutation();
  const [update] = useUpdateProductMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      unit: product?.unit ?? 'each',
      unitPriceCents: product ? formatCentsPlain(product.unitPriceCents) : '',
      active: product?.active ?? true,
    },
    schema: productSchema,
    parsers: { unitPriceCents: parseRand },
    save: saveRecord(product, create, update),
    onSaved() {
      toast.show('Product saved');
      onClose();
    },
  });
  return (
    <FormDialog title={product ? 'Edit product' : 'New product'} form={form} onClose={onClose}>
      <TextInput name="name" label="Product name" autoFocus />
      <TextInput name="sku" label="SKU" helperText="Your own code for it, such as BV-15." />
      <FieldRow>
        <MoneyInput name="unitPriceCents" label="Price" helperText="For one unit, excluding VAT." />
        <TextInput name="unit" label="Unit" helperText="Such as each, m or kg." />
      </FieldRow>
      {product && <CheckInput name="active" label="In use. Untick to retire it; old jobs keep it." />}
    </FormDialog>
  );
}
