import {
  billableHours,
  durationOf,
  formatDuration,
  formatMoment,
  formatSpan,
  HOUR,
  SECOND,
  toTimestamp,
  workedMilliseconds,
  type TimeEntry,
} from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import { selectAccount } from '../../store/sessionSlice';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { canCapture, stoppedAt } from '../../utils/jobRows';
import { CardRows, type CardRow } from './CardRows';

/** Start and Stop share a place, so a double tap would otherwise do both. */
const DOUBLE_TAP_MS = 500;

/** `1:05:09` */
function stopwatch(milliseconds: number): string {
  const elapsed = Math.max(0, milliseconds);
  return `${Math.floor(elapsed / HOUR)}:${toTimestamp(elapsed).slice(14, 19)}`;
}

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

function Totals({ entries, timer }: { entries: TimeEntry[]; timer: TimeEntry | undefined }): ReactElement {
  const now = useNow(timer ? SECOND : HOUR);
  const counted = entries.map((entry) => (entry === timer ? stoppedAt(entry, now) : entry));
  return (
    <View style={styles.totals}>
      <Figure label="Total" value={formatDuration(workedMilliseconds(counted))} />
      <Figure label="Billable" value={`${billableHours(counted)} h`} />
      {timer && <Figure label="Timer" value={stopwatch(now - Date.parse(timer.start))} />}
    </View>
  );
}

export function TimeTab({ job, showMissing }: { job: JobView; showMissing: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const userId = useAppSelector((state) => selectAccount(state)?.user.id);
  const { busy, error, run } = useAttempt();
  const { id: jobId, card } = job;
  const open = canCapture(job);
  const timer = open
    ? card.timeEntries.find((entry) => entry.end === null && entry.userId === userId)
    : undefined;

  async function toggleTimer(): Promise<void> {
    await dispatch(timer ? capture('stopTimer', jobId) : capture('startTimer', jobId, true));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  function rowOf(entry: TimeEntry): CardRow {
    const { id, start, end, billable } = entry;
    if (end === null) {
      return {
        id,
        title: entry === timer ? 'Timer running' : 'Timer not stopped',
        detail: `Since ${formatMoment(start)}`,
      };
    }
    return {
      id,
      title: `${formatDuration(durationOf(entry))}${billable ? '' : ', not billable'}`,
      detail: formatSpan(start, end),
      correct:
        entry.userId === userId
          ? () => navigation.navigate('TimeEntry', { jobId, corrects: entry })
          : undefined,
    };
  }

  return (
    <>
      {showMissing && !timer && card.timeEntries.every((entry) => entry.end === null) && (
        <Notice tone="danger" message="Record the time worked to complete this job." />
      )}
      {card.status !== 'scheduled' && (
        <View style={[shared.card, shared.padded, shared.stack]}>
          <Totals key={timer?.id} entries={card.timeEntries} timer={timer} />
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
                style={styles.half}
              />
              <ActionButton
                label="Add time"
                icon="plus"
                mode="outlined"
                compact
                onPress={() => navigation.navigate('TimeEntry', { jobId })}
                style={styles.half}
              />
            </View>
          )}
          <Notice tone="danger" message={error} />
        </View>
      )}
      {card.timeEntries.length > 0 && (
        <CardRows
          job={job}
          rows={[...card.timeEntries].sort((a, b) => (a.start < b.start ? -1 : 1)).map(rowOf)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: 8 },
  digits: { fontVariant: ['tabular-nums'] },
  half: { flexGrow: 1 },
});
