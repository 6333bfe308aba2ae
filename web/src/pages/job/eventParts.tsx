import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { excerpt, type JobEvent } from '@jobcard/domain';
import { MediaImage } from '../../components/MediaImage';
import { TypedText } from './parts';

/** An event in words. A text that the summary cuts short is quoted whole instead. */
export function EventText({
  event: { summary, detail },
  outcome,
}: {
  event: JobEvent;
  outcome?: ReactNode;
}): ReactElement {
  return (
    <>
      <Typography variant="body2">
        {detail ? summary.replace(`: ${excerpt(detail)}`, ':') : summary} {outcome}
      </Typography>
      {detail && (
        <Box component="blockquote" sx={{ mx: 0, my: 0.5, pl: 1.5, borderLeft: 3, borderColor: 'divider' }}>
          <TypedText>{detail}</TypedText>
        </Box>
      )}
    </>
  );
}

export function EventImage({ event }: { event: JobEvent }): ReactElement {
  return (
    <div>
      <MediaImage remoteKey={event.imageKey} alt={event.summary} whole />
    </div>
  );
}
