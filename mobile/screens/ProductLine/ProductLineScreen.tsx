import { fromThousandths, parseQuantity, toThousandths } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { DraftNotice } from '../../components/DraftNotice';
import { Heading } from '../../components/Heading';
import { IconAction } from '../../components/IconAction';
import { Page } from '../../components/Page';
import { SaveFooter } from '../../components/SaveFooter';
import { FormText } from '../../components/TextField';
import { WithJob } from '../../components/WithJob';
import { DIGITS } from '../../constants/keypads';
import { shared } from '../../constants/sharedStyles';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveSaved } from '../../hooks/useLeaveSaved';
import { newId } from '../../services/platform/ids';
import { offerDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { ScreenProps } from '../../types/routes';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { hasRow } from '../../utils/jobRows';
import { lineFieldsOf, lineSchema, parseOptionalPrice, type LineFields } from '../../utils/lineForm';
import { valueOf } from '../../utils/schemas';
import { ProductPicker } from './ProductPicker';
import { StoreChoice } from './StoreChoice';

function LineForm({ job, corrects }: { job: JobView; corrects?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const { products, stores } = useAppSelector((state) => state.catalogue);
  const lastStoreId = useAppSelector((state) => state.drafts[DRAFT_KEYS.lastStore]);
  const { form, busy, error, change, submit, discardDraft } = useDraftForm<LineFields>({
    draftKey: DRAFT_KEYS.product(job.id, corrects),
    schema: lineSchema,
    isObsolete: ({ id }) => hasRow(job, id),
    initial() {
      const line = job.cardWithAdditions.jobProducts.find(({ id }) => id === corrects);
      const wanted = line?.storeId ?? lastStoreId;
      // Among several stores none is guessed, since the wrong one would lose the stock.
      const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === wanted);
      return { id: newId(), storeId: store?.id ?? '', ...lineFieldsOf(line) };
    },
  });
  const { control } = form;
  const [typed, productId, quantity] = useWatch({ control, name: ['typed', 'productId', 'quantity'] });

  const product = products.get(productId);
  if (!product && !typed) {
    return (
      <ProductPicker
        storeId={form.getValues('storeId')}
        onChoose={(id) => change({ productId: id })}
        onTypePart={(description) => change({ typed: true, productId: '', description })}
      />
    );
  }

  function step(by: number): void {
    const parsed = parseQuantity(quantity);
    const next = parsed.ok ? fromThousandths(toThousandths(parsed.value + by)) : 1;
    if (next > 0) change({ quantity: String(next) });
  }

  async function save({ id, storeId, description, price }: LineFields): Promise<void> {
    const line = { id, quantity: valueOf(parseQuantity(quantity)), replaces: corrects };
    if (typed) {
      const unitPriceCents = valueOf(parseOptionalPrice(price));
      return dispatch(capture('addPart', job.id, { ...line, description, unitPriceCents }));
    }
    await dispatch(capture('addProduct', job.id, { ...line, productId, storeId }));
    void dispatch(offerDraft(DRAFT_KEYS.lastStore, storeId));
  }

  return (
    <Page
      footer={
        <SaveFooter
          label={corrects ? 'Save' : 'Add'}
          busy={busy}
          error={error}
          onPress={() => submit(save, () => leave('Product saved'))}
        />
      }
    >
      <Heading
        title={corrects ? 'Correct product' : 'Add product'}
        detail={`${job.card.number} · ${job.client.name}`}
      />
      <DraftNotice onDiscard={discardDraft} />
      <View style={[shared.card, shared.padded, shared.row]}>
        <View style={shared.fill}>
          <Text variant="titleMedium">{product?.name ?? 'Not in the catalogue'}</Text>
          <Text variant="bodyMedium" style={shared.muted}>
            {product ? `${product.sku} · ${product.unit}` : 'It takes no stock'}
          </Text>
        </View>
        <ActionButton
          label="Change"
          spoken="Change the product"
          mode="text"
          compact
          onPress={() => change({ productId: '', typed: false, description: '', price: '' })}
        />
      </View>
      <View style={[shared.card, shared.padded, shared.stack]}>
        {typed && <FormText control={control} name="description" label="Description" autoComplete="off" />}
        <FormText
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType={DIGITS}
          selectTextOnFocus
          autoComplete="off"
          beside={
            <>
              <IconAction icon="minus" label="One fewer" onPress={() => step(-1)} />
              <IconAction icon="plus" label="One more" onPress={() => step(1)} />
            </>
          }
        />
        {typed ? (
          <FormText
            control={control}
            name="price"
            label="Price each"
            hint="In rand, without VAT. Leave it empty for the office to price."
            keyboardType={DIGITS}
            autoComplete="off"
          />
        ) : (
          <StoreChoice control={control} productId={productId} />
        )}
      </View>
    </Page>
  );
}

export function ProductLineScreen({ route: { params } }: ScreenProps<'ProductLine'>): ReactElement {
  return (
    <WithJob jobId={params.jobId} needsCatalogue>
      {(job) => <LineForm job={job} corrects={params.corrects} />}
    </WithJob>
  );
}
