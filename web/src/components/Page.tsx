import ArrowBack from '@mui/icons-material/ArrowBack';
import { Box, Link, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';

interface Props {
  title: string;
  /** One line under the title. */
  lead?: ReactNode;
  badges?: ReactNode;
  actions?: ReactNode;
  back?: { to: string; label: string };
  children: ReactNode;
}

export function Page({ title, lead, badges, actions, back, children }: Props): ReactElement {
  return (
    <Stack spacing={2}>
      <title>{`${title} – Job Card`}</title>
      {back && (
        <Link
          component={RouterLink}
          to={back.to}
          variant="body2"
          sx={{ display: 'flex', gap: 0.5, alignSelf: 'start', mb: -1 }}
        >
          <ArrowBack fontSize="small" />
          {back.label}
        </Link>
      )}
      <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap', alignItems: 'start' }}>
        <Box sx={{ flex: lead ? '1 1 240px' : '1 1 auto', minWidth: 0 }}>
          <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap', alignItems: 'center' }}>
            <Typography variant="h1" sx={{ minWidth: 0 }}>
              {title}
            </Typography>
            {badges}
          </Stack>
          {lead && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {lead}
            </Typography>
          )}
        </Box>
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}
