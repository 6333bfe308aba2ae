import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatMoment, PALETTE, type HistoryKind, type JobDetail } from '@jobcard/domain';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { EventImage, EventText } from './eventParts';

/** The kinds of entry whose summary does not say what became of it. */
const OUTCOMES: Partial<Record<HistoryKind, ReactElement>> = {
  accepted: <Pill label="Accepted" colour={PALETTE.success} />,
  dismissed: <Pill label="Dismissed" colour={PALETTE.danger} />,
  corrected: <Pill label="Correction" />,
};

export function HistorySection({ job }: { job: JobDetail }): ReactElement {
  return (
    <Section title="History">
      <Stack component="ol" spacing={1.5} sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {job.history.map((entry, index) => (
          <Box
            component="li"
            key={index}
            sx={{ display: 'grid', columnGap: 2, gridTemplateColumns: { sm: '136px minmax(0, 1fr)' } }}
          >
            <Typography variant="body2" color="textSecondary">
              {formatMoment(entry.at)}
            </Typography>
            <div>
              <EventText event={entry} outcome={OUTCOMES[entry.kind]} />
              {entry.imageKey && (
                <Box sx={{ width: 150, my: 0.5 }}>
                  <EventImage event={entry} op={entry.op} />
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
