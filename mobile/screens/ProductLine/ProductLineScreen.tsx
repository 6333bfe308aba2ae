import { fromThousandths, parseQuantity, toThousandths } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { object, string } from 'yup';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceItem } from '../../components/ChoiceItem';
import { DraftNotice } from '../../components/DraftNotice';
import { Heading } from '../../components/Heading';
import { IconAction } from '../../components/IconAction';
import { Page } from '../../components/Page';
import { SaveFooter } from '../../components/SaveFooter';
import { FieldLabel, FieldMessage, FormText } from '../../components/TextField';
import { WithJob } from '../../components/WithJob';
import { DIGITS } from '../../constants/keypads';
import { shared } from '../../constants/sharedStyles';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveSaved } from '../../hooks/useLeaveSaved';
import { stockKey } from '../../services/engine';
import { newId } from '../../services/platform/ids';
import { offerDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { Correction, ScreenProps } from '../../types/routes';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { hasRow } from '../../utils/jobRows';
import { typedText, valueOf } from '../../utils/schemas';
import { ProductPicker } from './ProductPicker';

type Values = { id: string; productId: string; storeId: string; quantity: string };

const schema = object({
  id: string().required(),
  productId: string().required(),
  storeId: string().required('Choose the store that it came from.'),
  quantity: typedText(parseQuantity),
});

function LineForm({ job, corrects }: { job: JobView; corrects?: Correction<'jobProduct'> }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const { products, stores, onHand } = useAppSelector((state) => state.catalogue);
  const lastStoreId = useAppSelector((state) => state.drafts[DRAFT_KEYS.lastStore]);
  const { form, busy, error, submit, discardDraft } = useDraftForm<Values>({
    draftKey: DRAFT_KEYS.product(job.id, corrects?.id),
    schema,
    isSaved: ({ id }) => hasRow(job.card, id ?? ''),
    initial() {
      const wanted = corrects?.storeId ?? lastStoreId;
      // Among several stores none is guessed, since the wrong one would lose the stock.
      const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === wanted);
      const quantity = String(corrects?.quantity ?? 1);
      return { id: newId(), productId: corrects?.productId ?? '', storeId: store?.id ?? '', quantity };
    },
  });
  const { control } = form;
  const [productId, storeId, quantity] = useWatch({ control, name: ['productId', 'storeId', 'quantity'] });
  const { errors, isSubmitted } = useFormState({ control });
  const set = (name: keyof Values, value: string): void =>
    form.setValue(name, value, { shouldValidate: isSubmitted });

  const product = products.get(productId);
  if (!product) return <ProductPicker storeId={storeId} onChoose={(id) => set('productId', id)} />;

  function step(by: number): void {
    const typed = parseQuantity(quantity);
    const next = typed.ok ? fromThousandths(toThousandths(typed.value + by)) : 1;
    if (next > 0) set('quantity', String(next));
  }

  async function save(line: Values): Promise<void> {
    const input = { ...line, quantity: valueOf(parseQuantity(line.quantity)), replaces: corrects?.id };
    await dispatch(capture('addProduct', job.id, input));
    void dispatch(offerDraft(DRAFT_KEYS.lastStore, line.storeId));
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
          <Text variant="titleMedium">{product.name}</Text>
          <Text variant="bodyMedium" style={shared.muted}>{`${product.sku} · ${product.unit}`}</Text>
        </View>
        <ActionButton
          label="Change"
          spoken="Change the product"
          mode="text"
          compact
          onPress={() => set('productId', '')}
        />
      </View>
      <View style={[shared.card, shared.padded, shared.stack]}>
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
        <View role="radiogroup" aria-label="Store">
          <FieldLabel label="Store" />
          <FieldMessage message={errors.storeId?.message} />
          {stores.map((store) => (
            <ChoiceItem
              key={store.id}
              role="radio"
              label={store.name}
              detail={`${onHand.get(stockKey(store.id, product.id)) ?? 0} on hand at the last sync`}
              checked={store.id === storeId}
              onPress={() => set('storeId', store.id)}
            />
          ))}
        </View>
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
