import {
  durationOf,
  formatDuration,
  formatSpan,
  isLongEntry,
  spanProblem,
  toTimestamp,
} from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { ChoiceItem } from '../components/ChoiceItem';
import { DayField } from '../components/DayField';
import { DraftNotice } from '../components/DraftNotice';
import { Heading } from '../components/Heading';
import { LongEntryDialog } from '../components/LongEntryDialog';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { SaveFooter } from '../components/SaveFooter';
import { FieldLabel, FormText } from '../components/TextField';
import { WithJob } from '../components/WithJob';
import { DIGITS } from '../constants/keypads';
import { shared } from '../constants/sharedStyles';
import { useDraftForm } from '../hooks/useDraftForm';
import { useLeaveSaved } from '../hooks/useLeaveSaved';
import { newId } from '../services/platform/ids';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import { readNow } from '../store/syncSlice';
import type { JobView } from '../types/phone';
import type { ScreenProps } from '../types/routes';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { hasRow } from '../utils/jobRows';
import { fieldsOf, lasting, spanOf, timeSchema, type TimeFields } from '../utils/timeForm';

type Values = TimeFields & { id: string; billable: boolean };

const LENGTHS = [
  { minutes: 30, label: '½ h' },
  { minutes: 60, label: '1 h' },
  { minutes: 90, label: '1½ h' },
  { minutes: 120, label: '2 h' },
];
const CLOCK = {
  keyboardType: DIGITS,
  selectTextOnFocus: true,
  autoComplete: 'off',
  style: shared.fill,
} as const;

function TimeForm({ job, corrects }: { job: JobView; corrects?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const now = (): number => dispatch(readNow());
  const [original] = useState(job.cardWithAdditions.timeEntries.find(({ id }) => id === corrects));
  const [asking, setAsking] = useState(false);
  const { form, busy, error, change, submit, discardDraft } = useDraftForm<Values>({
    draftKey: DRAFT_KEYS.time(job.id, corrects),
    schema: timeSchema,
    context: { original },
    isObsolete: ({ id }) => hasRow(job, id),
    initial: () => ({
      id: newId(),
      billable: original?.billable ?? true,
      ...(original
        ? fieldsOf(original)
        : { ...fieldsOf({ start: toTimestamp(now()), end: null }), start: '' }),
    }),
  });
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const { errors } = useFormState({ control });
  const span = spanOf(values, original);

  function last(minutes: number): void {
    const fields = lasting(minutes, values, now());
    if (fields) change(fields);
    else void form.trigger(['day', 'start']);
  }

  async function save({ id, billable, ...fields }: Values): Promise<void> {
    const typed = spanOf(fields, original);
    if (!typed) throw new Error('the times could not be read');
    await dispatch(capture('addTime', job.id, { id, billable, replaces: corrects, ...typed }));
  }

  const saveAndLeave = (): Promise<void> => submit(save, () => leave('Time saved'));

  return (
    <Page
      footer={
        <SaveFooter
          label="Save"
          busy={busy}
          error={error}
          onPress={async () => (span && isLongEntry(span) ? setAsking(true) : saveAndLeave())}
        />
      }
    >
      <Heading
        title={corrects ? 'Correct time' : 'Add time'}
        detail={`${job.card.number} · ${job.client.name}`}
      />
      <DraftNotice onDiscard={discardDraft} />
      <View style={[shared.card, shared.padded, shared.stack]}>
        <DayField
          label="Day"
          value={values.day}
          error={errors.day?.message}
          onChangeText={(day) => change({ day })}
          onPick={(day) => change({ day })}
        />
        <View style={shared.topRow}>
          <FormText
            control={control}
            name="start"
            label="Start"
            placeholder="e.g. 0830"
            rules={{ deps: ['end'] }}
            {...CLOCK}
          />
          <FormText
            control={control}
            name="end"
            label="End"
            placeholder="e.g. 1400"
            rules={{ deps: ['start'] }}
            {...CLOCK}
          />
        </View>
        <View style={shared.tight}>
          <FieldLabel label="Or tap how long it took" />
          <View style={shared.wrap}>
            {LENGTHS.map(({ minutes, label }) => (
              <ActionButton
                key={label}
                label={label}
                spoken={`Took ${minutes} minutes`}
                mode="outlined"
                compact
                style={shared.grow}
                onPress={() => last(minutes)}
              />
            ))}
          </View>
        </View>
        <View>
          <ChoiceItem
            role="checkbox"
            label="Ended after midnight"
            checked={values.endsNextDay}
            onPress={() => change({ endsNextDay: !values.endsNextDay })}
          />
          <ChoiceItem
            role="checkbox"
            label="Billable"
            checked={values.billable}
            onPress={() => change({ billable: !values.billable })}
          />
        </View>
      </View>
      {span && !spanProblem(span) && (
        <Notice
          tone="neutral"
          message={`${formatDuration(durationOf(span))}: ${formatSpan(span.start, span.end)}`}
        />
      )}
      {asking && span && (
        <LongEntryDialog span={span} onConfirm={saveAndLeave} onClose={() => setAsking(false)} />
      )}
    </Page>
  );
}

export function TimeEntryScreen({ route: { params } }: ScreenProps<'TimeEntry'>): ReactElement {
  return <WithJob jobId={params.jobId}>{(job) => <TimeForm job={job} corrects={params.corrects} />}</WithJob>;
}
