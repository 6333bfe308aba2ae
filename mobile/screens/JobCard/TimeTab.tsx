import {
  billableHours,
  durationOf,
  formatDuration,
  formatMoment,
  formatSpan,
  workedMilliseconds,
  type TimeEntry,
} from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { StopTimeDialog } from '../../components/StopTimeDialog';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useNow } from '../../hooks/useNow';
import { needsStopTime, runningTimer, withTimersStopped } from '../../services/engine';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture, selectTimesheet } from '../../store/jobsSlice';
import { readNow } from '../../store/syncSlice';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { byStart, canCapture, describeTime } from '../../utils/jobRows';
import { CardRows, type CardRow } from './CardRows';

/** Start and Stop share a place, so a double tap would otherwise do both. */
const DOUBLE_TAP_MS = 500;

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label} ${value}`}>
      <Text variant="bodySmall" style={shared.muted}>
        {label}
      </Text>
      <Text variant="titleMedium" style={styles.digits}>
        {value}
      </Text>
    </View>
  );
}

/** A running timer counts as it would be stored if it were stopped now. */
function Totals({ job, timer }: { job: JobView; timer: TimeEntry | undefined }): ReactElement {
  const timesheet = useAppSelector(selectTimesheet);
  const now = useNow();
  const counted = (timer ? withTimersStopped(timesheet, job, now) : job.card).timeEntries;
  const timed = counted.find(({ id }) => id === timer?.id);
  return (
    <View style={styles.totals}>
      <Figure
        label={job.cardWithAdditions.timeEntries.length > counted.length ? 'Signed for' : 'Total'}
        value={formatDuration(workedMilliseconds(counted))}
      />
      <Figure label="Billable" value={`${billableHours(counted)} h`} />
      {timed && <Figure label="Timer" value={formatDuration(durationOf(timed))} />}
    </View>
  );
}

export function TimeTab({ job, showMissing }: { job: JobView; showMissing: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { userId } = useAppSelector(selectTimesheet);
  const { busy, error, run } = useAttempt();
  const { id: jobId, cardWithAdditions: card } = job;
  const open = canCapture(job);
  const timer = open ? runningTimer(job, userId) : undefined;
  const [askingStop, setAskingStop] = useState(false);

  async function toggleTimer(): Promise<void> {
    if (timer && needsStopTime(timer, dispatch(readNow()))) return setAskingStop(true);
    await dispatch(timer ? capture('stopTimer', jobId) : capture('startTimer', jobId, true));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  function rowOf(entry: TimeEntry): CardRow {
    const { id, start, end } = entry;
    if (end === null) {
      return {
        id,
        title: id === timer?.id ? 'Timer running' : 'Timer not stopped',
        detail: `Since ${formatMoment(start)}`,
      };
    }
    return {
      id,
      title: describeTime(entry),
      detail: formatSpan(start, end),
      correct:
        entry.userId === userId ? () => navigation.navigate('TimeEntry', { jobId, corrects: id }) : undefined,
    };
  }

  return (
    <>
      {showMissing && !timer && card.timeEntries.every((entry) => entry.end === null) && (
        <Notice tone="danger" message="Record the time worked to complete this job." />
      )}
      {card.status !== 'scheduled' && (
        <View style={[shared.card, shared.padded, shared.stack]}>
          <Totals job={job} timer={timer} />
          {open && (
            <View style={shared.wrap}>
              <ActionButton
                label={timer ? 'Stop timer' : 'Start timer'}
                icon={timer ? 'stop' : 'timer-outline'}
                mode="outlined"
                compact
                destructive={Boolean(timer)}
                disabled={busy}
                onPress={() => void run(toggleTimer)}
                style={shared.grow}
              />
              <ActionButton
                label="Add time"
                icon="plus"
                mode="outlined"
                compact
                onPress={() => navigation.navigate('TimeEntry', { jobId })}
                style={shared.grow}
              />
            </View>
          )}
          <Notice tone="danger" message={error} />
        </View>
      )}
      {askingStop && timer && <StopTimeDialog timer={timer} onClose={() => setAskingStop(false)} />}
      {card.timeEntries.length > 0 && (
        <CardRows job={job} rows={[...card.timeEntries].sort(byStart).map(rowOf)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: 8 },
  digits: { fontVariant: ['tabular-nums'] },
});
