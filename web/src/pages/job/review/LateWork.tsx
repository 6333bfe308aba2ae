import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatMoment, referencesOf, type HeldOp } from '@jobcard/domain';
import { EventImage, EventText } from '../eventParts';

const hasImage = (held: HeldOp): boolean =>
  held.imageKey !== null || (held.op === 'upsert' && referencesOf(held).row === 'photo');

function SentBy({ ops }: { ops: HeldOp[] }): ReactElement {
  const last = ops.at(-1);
  return (
    <Stack spacing={1}>
      <Typography variant="h3">{last && `${last.userName} sent this on ${formatMoment(last.at)}`}</Typography>
      <Stack component="ul" spacing={0.75} sx={{ m: 0, pl: 2.5, typography: 'body2' }}>
        {ops.map((held) => (
          <li key={held.id}>
            <EventText event={held} />
          </li>
        ))}
      </Stack>
      <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fill, minmax(150px, 1fr))' }}>
        {ops.filter(hasImage).map((held) => (
          <EventImage key={held.id} event={held} />
        ))}
      </Box>
    </Stack>
  );
}

/** The held ops, by sender. */
export function LateWork({ ops }: { ops: HeldOp[] }): ReactElement {
  const senders = [...new Set(ops.map((held) => held.userId))];
  return (
    <Stack spacing={2}>
      {senders.map((userId) => (
        <SentBy key={userId} ops={ops.filter((held) => held.userId === userId)} />
      ))}
    </Stack>
  );
}
