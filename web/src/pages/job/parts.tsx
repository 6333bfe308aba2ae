import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Text as it was typed, line breaks and all. */
export function TypedText({ children }: { children: string }): ReactElement {
  return (
    <Typography variant="body2" sx={{ whiteSpace: 'pre-wrap' }}>
      {children}
    </Typography>
  );
}

export function Quiet({ children, padded }: { children: ReactNode; padded?: boolean }): ReactElement {
  return (
    <Typography variant="body2" color="textSecondary" sx={padded ? { px: 2, pb: 2 } : undefined}>
      {children}
    </Typography>
  );
}

export function Facts({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      component="dl"
      sx={{ display: 'grid', gap: 1.5, m: 0, gridTemplateColumns: 'repeat(auto-fill, minmax(250px, 1fr))' }}
    >
      {children}
    </Box>
  );
}

export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div>
      <Typography component="dt" variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography component="dd" variant="body2" sx={{ whiteSpace: 'pre-wrap' }}>
        {children}
      </Typography>
    </div>
  );
}
