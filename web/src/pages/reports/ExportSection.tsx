import { Alert, Stack } from '@mui/material';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import {
  countOf,
  EXPORT_FORMAT_LABELS,
  EXPORT_FORMATS,
  exportRangeSchema,
  formatDayNumeric,
  localDate,
  parseDay,
  toTimestamp,
  type ExportFormat,
  type ExportReply,
} from '@jobcard/domain';
import { Section } from '../../components/Section';
import { DayInput, SelectInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { readForm } from '../../forms/readForm';
import { useAddressParam } from '../../hooks/useAddressParam';
import { useSettled } from '../../hooks/useSettled';
import { ExportFiles } from './ExportFiles';
import { PackageSettingsRow } from './PackageSettingsRow';
import { Preview } from './Preview';

const RULES = { schema: exportRangeSchema, parsers: { from: parseDay, to: parseDay } };
const LAST_FORMAT = 'jobcard.exportFormat';

interface Typed {
  from: string;
  to: string;
  format: ExportFormat;
}

/** This month so far, in the format last chosen here. The address keeps the days over a visit to a job. */
function useTypedRange(): [ReturnType<typeof useForm<Typed>>, Typed] {
  const [days, setDays] = useAddressParam('days');
  const [defaultValues] = useState((): Typed => {
    const today = localDate(toTimestamp(Date.now()));
    const [from = `${today.slice(0, 8)}01`, to = today] = days?.split('_') ?? [];
    const format = EXPORT_FORMATS.find((known) => known === localStorage.getItem(LAST_FORMAT)) ?? 'xero';
    return { from: formatDayNumeric(from), to: formatDayNumeric(to), format };
  });
  const methods = useForm<Typed>({ defaultValues });
  const [from, to, format] = useWatch({ control: methods.control, name: ['from', 'to', 'format'] });

  const remember = useEffectEvent(() => {
    localStorage.setItem(LAST_FORMAT, format);
    const read = readForm(RULES, { from, to, format });
    const changed = days !== undefined || from !== defaultValues.from || to !== defaultValues.to;
    if (read.ok && changed) setDays(`${read.value.from}_${read.value.to}`);
  });
  useEffect(() => remember(), [from, to, format]);
  return [methods, { from, to, format }];
}

const bringIntoView = (element: HTMLElement | null): void =>
  void element?.scrollIntoView({ block: 'center' });

function Outcome({ reply, onClose }: { reply: ExportReply; onClose: () => void }): ReactElement {
  if (reply.id === null) {
    return (
      <Alert severity="info" onClose={onClose}>
        {reply.message}
      </Alert>
    );
  }
  return (
    <Alert ref={bringIntoView} severity="success" onClose={onClose} sx={{ '.MuiAlert-message': { flex: 1 } }}>
      <Stack spacing={1} sx={{ alignItems: 'start' }}>
        <span>
          {countOf(reply.jobCount, 'job')} exported for {EXPORT_FORMAT_LABELS[reply.format]}
          {reply.markInvoiced ? ' and marked as invoiced.' : ', and not marked as invoiced.'}
          {reply.files.length > 1 && ` Import each of the ${reply.files.length} files.`}
        </span>
        <ExportFiles files={reply.files} variant="contained" />
      </Stack>
    </Alert>
  );
}

export function ExportSection(): ReactElement {
  const [methods, typed] = useTypedRange();
  // Shown only beside the choices it was made with, so that its file is never taken for another.
  const [outcome, setOutcome] = useState<{ reply: ExportReply; chosen: string }>();
  const chosen = JSON.stringify(typed);
  const read = readForm(RULES, { ...typed });
  const typing = useSettled(typed.from + typed.to) !== typed.from + typed.to;

  const showProblems = useEffectEvent(() => {
    methods.clearErrors();
    if (read.ok || typing) return;
    for (const name of ['from', 'to'] as const) {
      const message = read.fields[name];
      if (message) methods.setError(name, { message });
    }
  });
  useEffect(() => showProblems(), [typed.from, typed.to, typing]);

  return (
    <Section title="CSV export" flush>
      <Stack spacing={1.5} sx={{ px: 2, pt: 0.5, pb: 2 }}>
        <FormProvider {...methods}>
          <FieldRow>
            <DayInput name="from" label="Completed from" />
            <DayInput name="to" label="To" />
            <SelectInput name="format" label="Format" options={EXPORT_FORMAT_LABELS} />
          </FieldRow>
        </FormProvider>
        <PackageSettingsRow format={typed.format} />
        {outcome?.chosen === chosen && (
          <Outcome key={outcome.reply.id} reply={outcome.reply} onClose={() => setOutcome(undefined)} />
        )}
      </Stack>
      {read.ok && (
        // A new range starts a new preview, so the last one's jobs are never on show under its name.
        <Preview
          key={JSON.stringify(read.value)}
          range={read.value}
          waiting={typing}
          onStartFrom={(day) => methods.setValue('from', formatDayNumeric(day))}
          onExported={(reply) => setOutcome({ reply, chosen })}
        />
      )}
    </Section>
  );
}
