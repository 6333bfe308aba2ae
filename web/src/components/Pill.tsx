import { Chip } from '@mui/material';
import { lighten } from '@mui/material/styles';
import type { ReactElement } from 'react';
import { PALETTE, STATUS_COLOURS, STATUS_LABELS, type JobStatus } from '@jobcard/domain';

export function Pill({
  label,
  colour = PALETTE.mutedText,
}: {
  label: string;
  colour?: string;
}): ReactElement {
  return (
    <Chip component="span" label={label} sx={{ color: colour, backgroundColor: lighten(colour, 0.9) }} />
  );
}

export function StatusPill({ status }: { status: JobStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} colour={STATUS_COLOURS[status]} />;
}

export function ReviewPill(): ReactElement {
  return <Chip component="span" label="Needs review" color="warning" />;
}
