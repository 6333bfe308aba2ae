import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  lead?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the pages that come before the office. */
export function AccountCard({ title, lead, footer, children }: Props): ReactElement {
  return (
    <Stack
      component="main"
      spacing={2.5}
      sx={{ minHeight: '100vh', justifyContent: 'center', maxWidth: 480, mx: 'auto', p: 2.5 }}
    >
      <title>{`${title} – Job Card`}</title>
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', justifyContent: 'center' }}>
        <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={40} height={40} />
        <Typography variant="h6" component="p">
          Job Card
        </Typography>
      </Stack>
      <Card sx={{ p: { xs: 2.5, sm: 4 } }}>
        <Box sx={{ mb: 3 }}>
          <Typography variant="h6" component="h1">
            {title}
          </Typography>
          {lead && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {lead}
            </Typography>
          )}
        </Box>
        {children}
      </Card>
      <Typography variant="body2" component="div" color="textSecondary" align="center">
        {footer}
      </Typography>
    </Stack>
  );
}
