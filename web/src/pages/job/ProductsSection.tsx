import type { ReactElement } from 'react';
import { number } from 'yup';
import {
  adjustmentSchema,
  formatCentsPlain,
  formatRand,
  lineAmountCents,
  parseQuantity,
  parseRand,
  type JobDetail,
} from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { TwoLines } from '../../components/TwoLines';
import { MoneyInput, TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { chosenId } from '../../forms/Picker';
import { ProductPicker, StorePicker } from '../../forms/recordPickers';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { LinesSection } from './LinesSection';
import { useCorrection } from './useCorrection';

type Line = JobDetail['jobProducts'][number];

const lineSchema = adjustmentSchema
  .pick(['productId', 'storeId'])
  .shape({ quantity: number().required(), unitPriceCents: number().required() });

function LineDialog({
  job,
  line,
  onClose,
}: {
  job: JobDetail;
  line?: Line;
  onClose: () => void;
}): ReactElement {
  const correct = useCorrection('jobProduct', line?.id);
  const inStore = line ?? job.jobProducts.at(-1);
  const form = useOfficeForm({
    initial: {
      productId: line ? { id: line.productId, label: line.name } : null,
      storeId: inStore ? { id: inStore.storeId, label: inStore.storeName } : null,
      quantity: String(line?.quantity ?? 1),
      unitPriceCents: line ? formatCentsPlain(line.unitPriceCents) : '',
    },
    schema: lineSchema,
    parsers: { quantity: parseQuantity, unitPriceCents: parseRand },
    toInput: (typed) => ({
      ...typed,
      productId: chosenId(typed.productId),
      storeId: chosenId(typed.storeId),
    }),
    async save({ input, changed }) {
      if (!line || Object.keys(changed).length > 0) await correct({ jobId: job.id, ...input });
    },
    onSaved: onClose,
  });
  return (
    <FormDialog title={line ? 'Correct product' : 'Add product'} form={form} onClose={onClose}>
      <ProductPicker
        autoFocus={!line}
        onPicked={({ product }) =>
          form.methods.setValue('unitPriceCents', formatCentsPlain(product.unitPriceCents), {
            shouldValidate: true,
          })
        }
      />
      <StorePicker helperText="Its stock changes to match." />
      <FieldRow>
        <TextInput name="quantity" label="Quantity" inputMode="decimal" autoFocus={Boolean(line)} />
        <MoneyInput name="unitPriceCents" label="Price" helperText="For one unit, excluding VAT." />
      </FieldRow>
    </FormDialog>
  );
}

const COLUMNS: Column<Line>[] = [
  {
    heading: 'Product',
    cell: (line) => <TwoLines first={line.name} second={`${line.sku} · ${line.storeName}`} />,
  },
  {
    heading: 'Quantity',
    align: 'right',
    cell: (line) => (
      <>
        {line.quantity} <span style={{ whiteSpace: 'normal' }}>{line.unit}</span>
      </>
    ),
  },
  { heading: 'Price', align: 'right', cell: (line) => formatRand(line.unitPriceCents) },
  {
    heading: 'Amount',
    align: 'right',
    cell: (line) => formatRand(lineAmountCents(line.quantity, line.unitPriceCents)),
  },
];

export function ProductsSection({ job }: { job: JobDetail }): ReactElement {
  return (
    <LinesSection
      job={job}
      entity="jobProduct"
      rows={job.jobProducts}
      columns={COLUMNS}
      words={{
        title: 'Products',
        add: 'Add product',
        none: 'No products used.',
        removing: 'It will no longer be billed, and goes back into stock. The history keeps it.',
      }}
      describe={(line) => `${line.quantity} × ${line.name}`}
      dialog={(line, onClose) => <LineDialog job={job} line={line} onClose={onClose} />}
    />
  );
}
