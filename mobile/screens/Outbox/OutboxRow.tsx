import { formatAge, isFinished, PALETTE, RADII } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Glyph } from '../../components/Glyph';
import { StoredImage } from '../../components/StoredImage';
import { FieldMessage } from '../../components/TextField';
import { shared } from '../../constants/sharedStyles';
import { TONES, type Tone } from '../../constants/theme';
import { useAttempt } from '../../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import { syncNow } from '../../store/syncSlice';
import type { ItemState, JobView, OutboxItem } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { canChangeRow, hasRow, isFailure } from '../../utils/jobRows';
import { kindViewOf } from './changeKinds';

const STATES: Record<ItemState, { tone: Tone; label: string }> = {
  waiting: { tone: 'neutral', label: 'Waiting' },
  failed: { tone: 'danger', label: 'Failed' },
  stalled: { tone: 'danger', label: 'Failing, and being tried again' },
  held: { tone: 'success', label: 'Sent for review' },
};

interface Props {
  item: OutboxItem;
  job: JobView;
  /** Its job's last row, which closes the card. */
  last: boolean;
  now: number;
}

function FailureActions({ item, job }: Pick<Props, 'item' | 'job'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { busy, error, run } = useAttempt();
  const [discarding, setDiscarding] = useState(false);
  const canCorrectAddition = (id: string): boolean => hasRow(job, id) && canChangeRow(job, id);
  const correct =
    item.kind === 'op' &&
    (job.editable || canCorrectAddition(item.op.entityId)) &&
    kindViewOf(item.op, job).correct;
  const button = { mode: 'outlined', compact: true, style: shared.grow } as const;

  async function retry(): Promise<void> {
    await dispatch(capture('retry', item.jobId, item.id));
    void dispatch(syncNow());
  }

  const reopens =
    job.editable && isFinished(job.card.status) && item.kind === 'op'
      ? ' The job then has to be signed off again.'
      : '';
  return (
    <>
      <FieldMessage message={error ?? item.lastError} />
      <View style={shared.wrap}>
        <ActionButton
          label="Retry"
          spoken={`Retry ${item.summary}`}
          busy={busy}
          onPress={() => void run(retry)}
          {...button}
        />
        {correct && (
          <ActionButton
            label="Correct"
            spoken={`Correct ${item.summary}`}
            onPress={() => correct(navigation)}
            {...button}
          />
        )}
        <ActionButton
          label="Discard"
          spoken={`Discard ${item.summary}`}
          destructive
          onPress={() => setDiscarding(true)}
          {...button}
        />
      </View>
      {discarding && (
        <ConfirmDialog
          title="Discard this change?"
          message={`"${item.summary}" will never reach the office.${reopens}`}
          confirm="Discard"
          cancel="Keep it"
          destructive
          onConfirm={() => dispatch(capture('discard', item.jobId, item.id))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

export const OutboxRow = memo(function OutboxRow({ item, last, now, job }: Props) {
  const percent = useAppSelector(({ sync }) => {
    const uploading = sync.progress?.uploading;
    return uploading?.id === item.id ? Math.round(uploading.fraction * 100) : null;
  });
  const { tone, label } = STATES[item.state];
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.item, last && styles.last]}>
      <View style={shared.topRow}>
        {item.kind === 'file' ? (
          <StoredImage path={item.path} label={item.summary} style={styles.preview} />
        ) : (
          <View style={[styles.preview, { backgroundColor: wash }]}>
            <Glyph name={kindViewOf(item.op, job).icon} colour={ink} size={22} />
          </View>
        )}
        <View style={shared.fill}>
          <Text variant="titleSmall">{item.summary}</Text>
          <Text variant="bodyMedium" style={{ color: ink }}>
            {`${percent === null ? label : `Uploading ${percent}%`} · saved ${formatAge(item.savedAt, now)}`}
          </Text>
          {item.waitsFor && <Text variant="bodyMedium">{item.waitsFor}</Text>}
        </View>
      </View>
      {isFailure(item) && <FailureActions item={item} job={job} />}
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    gap: 10,
    padding: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.surface,
  },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  preview: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
