import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { shared } from '../constants/sharedStyles';
import { offerDraft } from '../store/draftThunks';
import { useAppDispatch } from '../store/hooks';
import type { Navigation } from '../types/routes';
import type { UnsavedEntry } from '../utils/unsavedEntries';

const BUTTON = { mode: 'outlined', compact: true, style: shared.grow } as const;

export function UnsavedEntryNotice({ draftKey, title, detail, open }: UnsavedEntry): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const name = title.toLowerCase();
  return (
    <Notice tone="warning" message={`${title} not saved yet\n${detail}`.trim()}>
      <View style={shared.wrap}>
        <ActionButton
          label="Finish and save"
          spoken={`Finish and save the ${name}`}
          onPress={() => open(navigation)}
          {...BUTTON}
        />
        <ActionButton
          label="Discard"
          spoken={`Discard the ${name}`}
          destructive
          onPress={() => void dispatch(offerDraft(draftKey, null))}
          {...BUTTON}
        />
      </View>
    </Notice>
  );
}
