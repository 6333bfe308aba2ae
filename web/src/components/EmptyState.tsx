import { Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  /** What to do next. */
  children: ReactNode;
}

export function EmptyState({ title, children }: Props): ReactElement {
  return (
    <Stack spacing={0.5} sx={{ alignItems: 'center', textAlign: 'center', px: 3, py: 7 }}>
      <Typography variant="h2" component="p" sx={{ maxWidth: '100%' }}>
        {title}
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{ maxWidth: 440 }}>
        {children}
      </Typography>
    </Stack>
  );
}
