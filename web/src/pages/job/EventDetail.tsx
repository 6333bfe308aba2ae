import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import type { JobEvent, OutboxOp } from '@jobcard/domain';
import { MediaImage } from '../../components/MediaImage';
import { TypedText } from './parts';

interface Props {
  event: JobEvent;
  op: OutboxOp | null;
  /** Keeps a place for an image that has not arrived. */
  awaitsImage?: boolean;
}

/** The whole of a text or an image that an event's summary only names. */
export function EventDetail({ event: { summary, detail, imageKey }, op, awaitsImage }: Props): ReactElement {
  return (
    <>
      {detail && (
        <Box component="blockquote" sx={{ m: 0, mt: 0.5, pl: 1.5, borderLeft: 3, borderColor: 'divider' }}>
          <TypedText>{detail}</TypedText>
        </Box>
      )}
      {(imageKey !== null || awaitsImage) && (
        <Box sx={{ width: 180, maxWidth: '100%', mt: 0.5 }}>
          <MediaImage remoteKey={imageKey} alt={summary} whole={op?.entity === 'signature'} />
        </Box>
      )}
    </>
  );
}
