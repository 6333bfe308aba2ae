import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shared } from '../constants/sharedStyles';
import { useAutosave } from '../hooks/useAutosave';
import { useAppSelector } from '../store/hooks';
import { SaveMark } from './SaveMark';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & {
  stored: string;
  draftKey: string;
  save(text: string): Promise<void>;
};

/** Free text, such as notes or a caption, that is saved as it is typed. */
export function AutosaveText({ stored, draftKey, save, ...field }: Props): ReactElement {
  const autosave = useAutosave({ draftKey, save });
  const [typed, setTyped] = useState(useAppSelector((state) => state.drafts[draftKey] ?? ''));

  function change(text: string): void {
    setTyped(text);
    autosave.type(text);
  }

  const value = autosave.followsCard ? stored : typed;
  return (
    <View style={shared.tight}>
      <TextField multiline value={value} onChangeText={change} onBlur={autosave.blur} {...field} />
      <SaveMark status={autosave.status} onRetry={() => autosave.commit(typed)} />
    </View>
  );
}
