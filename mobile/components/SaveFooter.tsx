import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

interface Props {
  label: string;
  busy: boolean;
  error: string | null;
  onPress(): Promise<void>;
}

/** A form's button, under the reason why it last failed. */
export function SaveFooter({ label, busy, error, onPress }: Props): ReactElement {
  return (
    <>
      <Notice tone="danger" message={error} />
      <ActionButton label={label} busy={busy} onPress={() => void onPress()} />
    </>
  );
}
