import type { ReactElement } from 'react';
import { boolean, object, string } from 'yup';
import {
  durationOf,
  formatDayNumeric,
  formatDuration,
  formatMoment,
  formatSpan,
  isOpen,
  localDate,
  localTime,
  parseDay,
  parseTimeOfDay,
  spanProblem,
  type JobDetail,
} from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { TwoLines } from '../../components/TwoLines';
import { CheckInput, DayInput, TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { momentOf } from '../../forms/readForm';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { LinesSection } from './LinesSection';
import { PresentLines } from './PresentLines';
import { useCorrection } from './useCorrection';

type Entry = JobDetail['timeEntries'][number];

const entrySchema = object({
  start: string().required(),
  end: string().required(),
  billable: boolean().required(),
}).test(({ start, end }, { createError }) => {
  const message = start && end && spanProblem({ start, end });
  return !message || createError({ path: 'end', message });
});

function TimeDialog({
  job,
  entry,
  onClose,
}: {
  job: JobDetail;
  entry?: Entry;
  onClose: () => void;
}): ReactElement {
  const correct = useCorrection('timeEntry', entry?.id);
  const start = entry?.start ?? job.completedAt ?? job.startedAt ?? job.scheduledAt;
  const form = useOfficeForm({
    initial: {
      startDay: formatDayNumeric(localDate(start)),
      start: entry ? localTime(start) : '',
      endDay: formatDayNumeric(localDate(entry?.end ?? start)),
      end: entry?.end ? localTime(entry.end) : '',
      billable: entry?.billable ?? true,
    },
    schema: entrySchema,
    parsers: { startDay: parseDay, start: parseTimeOfDay, endDay: parseDay, end: parseTimeOfDay },
    toInput: (typed) => ({
      start: momentOf(typed.startDay, typed.start),
      end: momentOf(typed.endDay, typed.end),
      billable: typed.billable,
    }),
    async save({ input, changed }) {
      if (entry && Object.keys(changed).length === 0) return;
      // A time that was left alone keeps the seconds that the form does not show.
      const { start, end, billable } = { ...(entry ?? input), ...changed };
      await correct({ jobId: job.id, start, end, billable });
    },
    onSaved: onClose,
  });
  return (
    <FormDialog title={entry ? 'Correct time' : 'Add time'} form={form} onClose={onClose}>
      <FieldRow>
        <DayInput name="startDay" label="Start date" />
        <TextInput name="start" label="Start time" autoFocus />
      </FieldRow>
      <FieldRow>
        <DayInput name="endDay" label="End date" />
        <TextInput name="end" label="End time" />
      </FieldRow>
      <CheckInput name="billable" label="Billable" />
      <PresentLines jobId={job.id} error={form.error} />
    </FormDialog>
  );
}

const spanOf = ({ start, end }: Entry): string => (end ? formatSpan(start, end) : formatMoment(start));

export function TimeSection({ job }: { job: JobDetail }): ReactElement {
  const unended = isOpen(job.status) ? 'Timer running' : 'Never stopped';
  const columns: Column<Entry>[] = [
    { heading: 'When', cell: (entry) => <TwoLines first={spanOf(entry)} second={entry.userName} /> },
    { heading: 'Billable', tight: true, cell: (entry) => (entry.billable ? 'Yes' : 'No') },
    {
      heading: 'Duration',
      align: 'right',
      cell: (entry) => (entry.end ? formatDuration(durationOf(entry)) : unended),
    },
  ];
  return (
    <LinesSection
      job={job}
      rows={job.timeEntries.toSorted((a, b) => a.start.localeCompare(b.start))}
      columns={columns}
      words={{
        title: 'Time',
        add: 'Add time',
        none: 'No time recorded.',
        removing: 'It will no longer be billed. The history keeps it.',
      }}
      describe={spanOf}
      dialog={(entry, onClose) => <TimeDialog job={job} entry={entry} onClose={onClose} />}
    />
  );
}
