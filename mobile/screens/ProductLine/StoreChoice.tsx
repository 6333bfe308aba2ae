import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceItem } from '../../components/ChoiceItem';
import { FieldLabel, FieldMessage } from '../../components/TextField';
import { stockKey } from '../../services/engine';
import { useAppSelector } from '../../store/hooks';
import type { LineFields } from '../../utils/lineForm';

interface Props {
  control: Control<LineFields>;
  productId: string;
}

export function StoreChoice({ control, productId }: Props): ReactElement {
  const { stores, onHand } = useAppSelector((state) => state.catalogue);
  const { field, fieldState } = useController({ control, name: 'storeId' });
  return (
    <View role="radiogroup" aria-label="Store">
      <FieldLabel label="Store" />
      <FieldMessage message={fieldState.error?.message} />
      {stores.map(({ id, name }) => (
        <ChoiceItem
          key={id}
          role="radio"
          label={name}
          detail={`${onHand.get(stockKey(id, productId)) ?? 0} on hand at the last sync`}
          checked={id === field.value}
          onPress={() => field.onChange(id)}
        />
      ))}
    </View>
  );
}
