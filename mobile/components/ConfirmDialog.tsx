import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useAttempt } from '../hooks/useAttempt';
import { ActionButton } from './ActionButton';
import { AppDialog, type DialogProps } from './AppDialog';
import { Notice } from './Notice';

interface Props extends Omit<DialogProps, 'children'> {
  message: string;
  confirm: string;
  destructive?: boolean;
  /** If it rejects, the dialog stays and says why. */
  onConfirm(): Promise<void> | void;
}

export function ConfirmDialog({ message, confirm, destructive, onConfirm, ...dialog }: Props): ReactElement {
  const { busy, error, run } = useAttempt();
  async function accept(): Promise<void> {
    await onConfirm();
    dialog.onClose();
  }
  return (
    <AppDialog {...dialog}>
      <Text variant="bodyLarge">{message}</Text>
      <Notice tone="danger" message={error} />
      <ActionButton label={confirm} destructive={destructive} busy={busy} onPress={() => void run(accept)} />
    </AppDialog>
  );
}
