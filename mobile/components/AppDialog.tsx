import { RADII } from '@jobcard/domain';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { ActionButton } from './ActionButton';

export interface DialogProps {
  title: string;
  cancel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function AppDialog({ title, cancel = 'Cancel', onClose, children }: DialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
        >
          <Dialog.Title style={styles.title}>{title}</Dialog.Title>
          <Dialog.Content style={[shared.stack, styles.content]}>
            {children}
            <ActionButton label={cancel} mode="text" onPress={onClose} />
          </Dialog.Content>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.dialog, maxHeight: '85%', width: '88%', maxWidth: 420, alignSelf: 'center' },
  scroller: { flexGrow: 0 },
  title: { marginTop: 0, marginBottom: 12, marginHorizontal: 20 },
  content: { paddingHorizontal: 20, paddingBottom: 12 },
});
