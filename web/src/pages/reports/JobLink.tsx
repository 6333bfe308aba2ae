import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';

export function JobLink({ job }: { job: { id: string; number: string } }): ReactElement {
  return (
    <Link component={RouterLink} to={`/jobs/${job.id}`} sx={{ whiteSpace: 'nowrap' }}>
      {job.number}
    </Link>
  );
}
