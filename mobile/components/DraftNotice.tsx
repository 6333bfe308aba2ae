import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** Keeps a form that reopens half filled in from passing for a saved one. */
export function DraftNotice({ onDiscard }: { onDiscard: (() => void) | undefined }): ReactElement | null {
  if (!onDiscard) return null;
  return (
    <Notice tone="warning" message="You began this earlier. It is not saved yet.">
      <ActionButton label="Start again" mode="outlined" onPress={onDiscard} />
    </Notice>
  );
}
