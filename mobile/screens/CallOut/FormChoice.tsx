import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceItem } from '../../components/ChoiceItem';
import { FieldLabel } from '../../components/TextField';
import { selectCurrentForms } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';

interface Props {
  chosen: string[];
  onChange(templateIds: string[]): void;
}

export function FormChoice({ chosen, onChange }: Props): ReactElement | null {
  const forms = useAppSelector(selectCurrentForms);
  if (forms.length === 0) return null;
  return (
    <View role="group" aria-label="Forms to fill in">
      <FieldLabel label="Forms to fill in" />
      {forms.map(({ id, name }) => (
        <ChoiceItem
          key={id}
          role="checkbox"
          label={name}
          checked={chosen.includes(id)}
          onPress={() =>
            onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
          }
        />
      ))}
    </View>
  );
}
