import { Alert, Button } from '@mui/material';
import { Fragment, type ReactElement } from 'react';
import {
  countOf,
  EXPORT_FORMAT_LABELS,
  LEFT_OUT_REASONS,
  localDate,
  type CalendarDate,
  type ExportFormat,
  type ExportPreview,
  type JobSample,
  type LeftOutReason,
} from '@jobcard/domain';
import { JobLink } from './JobLink';

function JobLinks({ jobs: { count, first } }: { jobs: JobSample }): ReactElement {
  return (
    <>
      {first.map((job, index) => (
        <Fragment key={job.id}>
          {index > 0 && ', '}
          <JobLink job={job} />
        </Fragment>
      ))}
      {count > first.length && ` and ${count - first.length} more`}
    </>
  );
}

interface Props {
  preview: ExportPreview;
  format: ExportFormat;
  onStartFrom: (day: CalendarDate) => void;
}

export function LeftOut({ preview: { leftOut, older, unrated }, format, onStartFrom }: Props): ReactElement {
  const why: Record<LeftOutReason, string> = {
    needs_review: 'until reviewed',
    too_long: `with more lines than ${EXPORT_FORMAT_LABELS[format]} takes in one file (use the Spreadsheet format)`,
    invoiced: 'as already invoiced',
  };
  const [oldest] = older.first;
  return (
    <>
      {oldest && (
        <Alert
          severity="warning"
          sx={{ alignItems: 'center' }}
          action={
            <Button
              color="inherit"
              sx={{ whiteSpace: 'nowrap' }}
              onClick={() => onStartFrom(localDate(oldest.completedAt))}
            >
              Widen the range
            </Button>
          }
        >
          {countOf(older.count, 'job')} completed before this range and not yet invoiced:{' '}
          <JobLinks jobs={older} />
        </Alert>
      )}
      {unrated.count > 0 && (
        <Alert severity="warning">
          {countOf(unrated.count, 'job')} would bill labour at R0.00. Set the rate on each one’s page first:{' '}
          <JobLinks jobs={unrated} />
        </Alert>
      )}
      {LEFT_OUT_REASONS.filter((reason) => leftOut[reason].count > 0).map((reason) => (
        <Alert key={reason} severity={reason === 'invoiced' ? 'info' : 'warning'}>
          {countOf(leftOut[reason].count, 'job')} left out {why[reason]}: <JobLinks jobs={leftOut[reason]} />
        </Alert>
      ))}
    </>
  );
}
