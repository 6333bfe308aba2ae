import { yupResolver } from '@hookform/resolvers/yup';
import { formatMoment, isLongEntry, toTimestamp, type TimeEntry } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { DIGITS } from '../constants/keypads';
import { useAttempt } from '../hooks/useAttempt';
import { floorToMinute } from '../services/engine';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import { readNow } from '../store/syncSlice';
import { fieldsOf, momentOf, stopSchema } from '../utils/timeForm';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { DayField } from './DayField';
import { LongEntryDialog } from './LongEntryDialog';
import { SaveFooter } from './SaveFooter';
import { FormText } from './TextField';

/** Stops a timer that has run for so long that it was probably forgotten. */
export function StopTimeDialog({ timer, onClose }: { timer: TimeEntry; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, error, run } = useAttempt();
  const [longEnd, setLongEnd] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(stopSchema),
    defaultValues: { day: fieldsOf(timer).day, end: '' },
  });

  async function stop(end: string): Promise<void> {
    await dispatch(capture('stopTimer', timer.jobId, end));
    onClose();
  }

  const askOrStop = async (end: string): Promise<void> =>
    isLongEntry({ ...timer, end }) ? setLongEnd(end) : stop(end);

  const submit = handleSubmit(async (typed) => {
    const end = momentOf(typed.day, typed.end);
    if (end) await askOrStop(end);
  });

  if (longEnd) {
    return (
      <LongEntryDialog
        span={{ ...timer, end: longEnd }}
        onConfirm={() => stop(longEnd)}
        onClose={() => setLongEnd(undefined)}
      />
    );
  }
  return (
    <AppDialog title="When did you stop?" onClose={onClose}>
      <Text variant="bodyLarge">{`The timer has been running since ${formatMoment(timer.start)}.`}</Text>
      <Controller
        control={control}
        name="day"
        render={({ field: { value, onChange }, fieldState }) => (
          <DayField
            label="Day"
            value={value}
            error={fieldState.error?.message}
            onChangeText={onChange}
            onPick={onChange}
          />
        )}
      />
      <FormText
        control={control}
        name="end"
        label="End"
        placeholder="e.g. 1630"
        keyboardType={DIGITS}
        autoComplete="off"
      />
      <SaveFooter label="Save" busy={busy} error={error} onPress={() => run(submit)} />
      <ActionButton
        label="I stopped just now"
        mode="outlined"
        onPress={() => void run(() => askOrStop(toTimestamp(floorToMinute(dispatch(readNow())))))}
      />
    </AppDialog>
  );
}
