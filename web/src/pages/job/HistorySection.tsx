import { Box, Button, Stack, Typography } from '@mui/material';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { formatMoment, PALETTE, type HistoryKind, type JobDetail } from '@jobcard/domain';
import { Pill } from '../../components/Pill';
import { ProblemAlert } from '../../components/ProblemAlert';
import { Section } from '../../components/Section';
import { useEarlierHistoryInfiniteQuery } from '../../store/jobApi';
import { EventImage, EventText } from './eventParts';

/** The kinds of entry whose summary does not say what became of it. */
const OUTCOMES: Partial<Record<HistoryKind, ReactElement>> = {
  accepted: <Pill label="Accepted" colour={PALETTE.success} />,
  dismissed: <Pill label="Dismissed" colour={PALETTE.danger} />,
  corrected: <Pill label="Correction" />,
};

export function HistorySection({ job }: { job: JobDetail }): ReactElement {
  const { id, earlierHistory: after } = job;
  const [wanted, setWanted] = useState(false);
  const earlier = useEarlierHistoryInfiniteQuery(wanted && after ? { id, after } : skipToken);
  const pages = earlier.currentData?.pages ?? [];
  const entries = [...pages.toReversed().flatMap((page) => page.items), ...job.history];
  const showEarlier = (wanted ? earlier.hasNextPage || earlier.isFetching : after !== undefined) && (
    <Button
      loading={earlier.isFetching}
      onClick={() => (wanted ? void earlier.fetchNextPage() : setWanted(true))}
    >
      Show earlier
    </Button>
  );
  return (
    <Section title="History" action={showEarlier}>
      <ProblemAlert error={earlier.error} onRetry={earlier.refetch} />
      <Stack component="ol" spacing={1.5} sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {entries.map((entry, index) => (
          <Box
            component="li"
            key={entries.length - index}
            sx={{ display: 'grid', columnGap: 2, gridTemplateColumns: { sm: '136px minmax(0, 1fr)' } }}
          >
            <Typography variant="body2" color="textSecondary">
              {formatMoment(entry.at)}
            </Typography>
            <div>
              <EventText event={entry} outcome={OUTCOMES[entry.kind]} />
              {entry.imageKey && (
                <Box sx={{ width: 200, my: 0.5 }}>
                  <EventImage event={entry} />
                </Box>
              )}
              <Typography variant="caption" component="p" color="textSecondary">
                {entry.userName}
              </Typography>
            </div>
          </Box>
        ))}
      </Stack>
    </Section>
  );
}
