import { countOf, formatMoment, PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { TONES } from '../constants/theme';
import { useAppSelector } from '../store/hooks';
import { Fact } from './Fact';

/** What waits, when the last sync was, and how the present one is going. */
export function SyncSummary(): ReactElement {
  const { waiting, failed, lastSyncAt, progress, problem } = useAppSelector((state) => state.sync);
  return (
    <View style={styles.summary}>
      <Fact label="Waiting" value={waiting > 0 ? countOf(waiting, 'change') : 'Nothing'} />
      {failed > 0 && <Fact label="Failed" value={countOf(failed, 'change')} />}
      <Fact label="Last sync" value={lastSyncAt ? formatMoment(lastSyncAt) : 'Not yet'} />
      {progress && progress.total > 0 && (
        <>
          <Fact label="Sending" value={`${progress.done} of ${progress.total}`} />
          <View>
            <ProgressBar
              aria-label="Changes sent"
              progress={(progress.done + (progress.uploading?.fraction ?? 0)) / progress.total}
              style={styles.bar}
            />
          </View>
        </>
      )}
      {problem && (
        <Text
          variant="bodyMedium"
          style={problem.kind === 'offline' ? { color: PALETTE.warning } : shared.danger}
        >
          {`${problem.message} What is waiting stays on this phone, and it keeps trying.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  bar: { height: 8, borderRadius: 4, backgroundColor: TONES.neutral.wash },
});
