import type { ReactElement } from 'react';
import { number, object } from 'yup';
import {
  adjustmentSchema,
  formatCentsPlain,
  isOpen,
  LIMITS,
  parseQuantity,
  parseRand,
  trimmedText,
  type JobDetail,
} from '@jobcard/domain';
import { MoneyInput, TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { chosenId } from '../../forms/Picker';
import { ProductPicker, StorePicker } from '../../forms/recordPickers';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import { useCorrectJobMutation } from '../../store/jobApi';
import { PresentLines } from './PresentLines';
import { useCorrection } from './useCorrection';

export type Line = JobDetail['jobProducts'][number];

const AMOUNTS = { quantity: number().required(), unitPriceCents: number().required() };
const PARSERS = { quantity: parseQuantity, unitPriceCents: parseRand };
const PRICE = { name: 'unitPriceCents', label: 'Price', helperText: 'For one unit, excluding VAT.' };

const lineSchema = adjustmentSchema.pick(['productId', 'storeId']).shape(AMOUNTS);
const partSchema = object({
  ...AMOUNTS,
  description: trimmedText(LIMITS.nameLength).required('Say what the part is.'),
});

const typedPrice = (line?: Line): string =>
  typeof line?.unitPriceCents === 'number' ? formatCentsPlain(line.unitPriceCents) : '';

export function LineDialog({
  job,
  line,
  onClose,
}: {
  job: JobDetail;
  line?: Line;
  onClose: () => void;
}): ReactElement {
  const correct = useCorrection('jobProduct', line?.id);
  const inStore = line ?? job.jobProducts.findLast(({ storeId }) => storeId);
  const form = useOfficeForm({
    initial: {
      productId: line?.productId ? { id: line.productId, label: line.name } : null,
      storeId: inStore?.storeId ? { id: inStore.storeId, label: inStore.storeName } : null,
      quantity: String(line?.quantity ?? 1),
      unitPriceCents: typedPrice(line),
    },
    schema: lineSchema,
    parsers: PARSERS,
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
      <StorePicker
        helperText={
          isOpen(job.status) ? 'Its stock drops when the job is completed.' : 'Its stock changes to match.'
        }
      />
      <FieldRow>
        <TextInput name="quantity" label="Quantity" inputMode="decimal" autoFocus={Boolean(line)} />
        <MoneyInput {...PRICE} />
      </FieldRow>
      <PresentLines jobId={job.id} error={form.error} />
    </FormDialog>
  );
}

/** For a part that a technician typed, which is not in the catalogue. */
export function PartDialog({
  job,
  line,
  onClose,
}: {
  job: JobDetail;
  line: Line;
  onClose: () => void;
}): ReactElement {
  const [send] = useCorrectJobMutation();
  const correct = useCorrection('jobProduct', line.id);
  const toast = useToast();
  const isUnpriced = line.unitPriceCents === null;
  const form = useOfficeForm({
    initial: { description: line.name, quantity: String(line.quantity), unitPriceCents: typedPrice(line) },
    schema: partSchema,
    parsers: PARSERS,
    async save({ input, changed }) {
      const payload = { jobId: job.id, ...input };
      const changes = Object.keys(changed).length;
      if (changes === 0) return;
      if (!isUnpriced || changes > 1) return correct(payload);
      // A first price goes onto the very line that the client signed for.
      await send({
        id: job.id,
        changes: [{ entity: 'jobProduct', entityId: line.id, op: 'upsert', payload }],
      }).unwrap();
      toast.show('Price saved');
    },
    onSaved: onClose,
  });
  return (
    <FormDialog title={isUnpriced ? 'Price a part' : 'Correct part'} form={form} onClose={onClose}>
      <TextInput
        name="description"
        label="Part"
        helperText="It is not in the catalogue, and moves no stock."
      />
      <FieldRow>
        <TextInput name="quantity" label="Quantity" inputMode="decimal" />
        <MoneyInput {...PRICE} autoFocus />
      </FieldRow>
      <PresentLines jobId={job.id} error={form.error} />
    </FormDialog>
  );
}
