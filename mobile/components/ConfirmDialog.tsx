import { RADII } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { useAttempt } from '../hooks/useAttempt';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  /** If it rejects, the dialog stays and says why. */
  onConfirm(): Promise<void> | void;
  onClose(): void;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirm, cancel = 'Cancel', destructive, onConfirm, onClose } = props;
  const { busy, error, run } = useAttempt();
  async function accept(): Promise<void> {
    await onConfirm();
    onClose();
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView style={styles.scroller}>
          <View role="dialog" aria-label={title} style={[shared.stack, styles.content]}>
            <Text role="heading" variant="titleLarge">
              {title}
            </Text>
            <Text variant="bodyLarge">{message}</Text>
            <Notice tone="danger" message={error} />
            <ActionButton
              label={confirm}
              destructive={destructive}
              busy={busy}
              onPress={() => void run(accept)}
            />
            <ActionButton label={cancel} mode="text" onPress={onClose} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.dialog, maxHeight: '85%', width: '88%', maxWidth: 420, alignSelf: 'center' },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: 12 },
});
