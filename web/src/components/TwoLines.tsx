import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** A name with a quieter detail under it. */
export function TwoLines({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <>
      <Typography variant="body2" component="div" sx={{ fontWeight: 600 }}>
        {first}
      </Typography>
      <Typography variant="body2" component="div" color="textSecondary">
        {second}
      </Typography>
    </>
  );
}
