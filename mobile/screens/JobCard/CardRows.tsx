import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ADDED_BADGE, Badge } from '../../components/Badges';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconAction } from '../../components/IconAction';
import { FieldMessage } from '../../components/TextField';
import { shared } from '../../constants/sharedStyles';
import { useAppDispatch } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import { canChangeRow, failureOfRow, isAddition } from '../../utils/jobRows';

const ROWS_AT_ONCE = 25;

export interface CardRow {
  id: string;
  title: string;
  detail: string;
  correct?(): void;
}

/** A card's time entries or product lines, newest first. */
export function CardRows({ job, rows }: { job: JobView; rows: CardRow[] }): ReactElement {
  const dispatch = useAppDispatch();
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const [removing, setRemoving] = useState<CardRow>();
  return (
    <View role="list" style={shared.card}>
      {rows
        .slice(-limit)
        .reverse()
        .map((row, index) => (
          <View key={row.id} role="listitem" style={[styles.line, index > 0 && shared.ruled]}>
            <View style={styles.words}>
              <Text variant="titleMedium">{row.title}</Text>
              <Text variant="bodyMedium" style={shared.muted}>
                {row.detail}
              </Text>
              {isAddition(job, row.id) && <Badge {...ADDED_BADGE} />}
              <FieldMessage message={failureOfRow(job, row.id)} />
            </View>
            {canChangeRow(job, row.id) && row.correct && (
              <IconAction icon="pencil-outline" label={`Correct ${row.title}`} onPress={row.correct} />
            )}
            {canChangeRow(job, row.id) && (
              <IconAction
                icon="trash-can-outline"
                label={`Remove ${row.title}`}
                onPress={() => setRemoving(row)}
              />
            )}
          </View>
        ))}
      {rows.length > limit && (
        <ActionButton label="Show earlier ones" mode="text" onPress={() => setLimit(limit + ROWS_AT_ONCE)} />
      )}
      {removing && (
        <ConfirmDialog
          title="Remove this line?"
          message={`${removing.title}\n${removing.detail}`}
          confirm="Remove"
          destructive
          onConfirm={() => dispatch(capture('removeRow', job.id, removing.id))}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  words: { flex: 1, gap: 2, paddingVertical: 12, paddingRight: 8 },
});
