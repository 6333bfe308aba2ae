import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shared } from '../constants/sharedStyles';
import { useSelfSaving } from '../hooks/useSelfSaving';
import { SaveMark } from './SaveMark';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & {
  stored: string;
  draftKey: string;
  save(text: string): Promise<void>;
};

/** Free text, such as notes or a caption, that is saved as it is typed. */
export function SelfSavingText({ stored, draftKey, save, ...field }: Props): ReactElement {
  const input = useSelfSaving({ stored, draftKey, save });
  return (
    <View style={shared.tight}>
      <TextField multiline value={input.text} onChangeText={input.type} onBlur={input.blur} {...field} />
      <SaveMark input={input} />
    </View>
  );
}
