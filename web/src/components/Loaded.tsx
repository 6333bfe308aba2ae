import { Box, Skeleton } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { ProblemAlert } from './ProblemAlert';

/** The part of an RTK Query result that a screen needs. */
export interface QueryState<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** For when the page reports the failures of several queries once. */
  quiet?: boolean;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data. A failed refresh keeps the last copy on show, under the reason. */
export function Loaded<Data>({ query, quiet, children }: Props<Data>): ReactElement {
  const { error, refetch } = query;
  // After a failure, the results of an earlier search would pass for this one's.
  const data = error ? query.currentData : query.data;
  return (
    <>
      {Boolean(error) && !quiet && (
        <Box sx={{ p: 1 }}>
          <ProblemAlert error={error} onRetry={refetch} />
        </Box>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Box role="progressbar" aria-label="Loading" sx={{ px: 2, py: 1 }}>
          {[0, 1, 2, 3].map((row) => (
            <Skeleton key={row} height={48} />
          ))}
        </Box>
      )}
    </>
  );
}
