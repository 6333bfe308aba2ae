import ChevronLeft from '@mui/icons-material/ChevronLeft';
import ChevronRight from '@mui/icons-material/ChevronRight';
import { IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Paging } from '../hooks/usePaging';

interface Props {
  paging: Paging;
  next: string | undefined;
}

export function Pager({ paging, next }: Props): ReactElement | null {
  if (paging.pageNumber === 1 && !next) return null;
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', justifyContent: 'center', py: 0.5 }}>
      <IconButton aria-label="Previous page" disabled={paging.pageNumber === 1} onClick={paging.back}>
        <ChevronLeft />
      </IconButton>
      <Typography variant="body2" color="textSecondary">
        Page {paging.pageNumber}
      </Typography>
      {/* While a page loads, `next` is still the cursor that asked for it. */}
      <IconButton
        aria-label="Next page"
        disabled={!next}
        onClick={() => next && next !== paging.after && paging.forward(next)}
      >
        <ChevronRight />
      </IconButton>
    </Stack>
  );
}
