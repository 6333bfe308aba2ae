import { Box, Card, Stack, Typography } from '@mui/material';
import { useId, type ReactElement, type ReactNode } from 'react';

interface Props {
  title: string;
  action?: ReactNode;
  /** For a table, which runs to the card's edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Section({ title, action, flush, children }: Props): ReactElement {
  const headingId = useId();
  return (
    <Card component="section" aria-labelledby={headingId}>
      <Stack
        direction="row"
        spacing={1}
        sx={{ alignItems: 'center', justifyContent: 'space-between', minHeight: 52, pl: 2, pr: 1, py: 0.75 }}
      >
        <Typography id={headingId} variant="h2" sx={{ minWidth: 0 }}>
          {title}
        </Typography>
        {action}
      </Stack>
      <Box sx={flush ? undefined : { px: 2, pb: 2 }}>{children}</Box>
    </Card>
  );
}
