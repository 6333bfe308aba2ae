import { durationOf, formatDuration, formatSpan, LIMITS } from '@jobcard/domain';
import type { ReactElement } from 'react';
import type { ClosedSpan } from '../utils/timeForm';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  span: ClosedSpan;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function LongEntryDialog({ span, ...handlers }: Props): ReactElement {
  return (
    <ConfirmDialog
      title={`Did you work ${formatDuration(durationOf(span))}?`}
      message={`${formatSpan(span.start, span.end)}\nA manager checks any entry of over ${LIMITS.longEntryHours} hours.`}
      confirm="Yes, save it"
      cancel="Change the time"
      {...handlers}
    />
  );
}
