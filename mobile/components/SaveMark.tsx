import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { SaveStatus } from '../hooks/useAutosave';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Notice } from './Notice';

/** Says whether an input that saves itself has done so. It keeps its height, so that nothing jumps. */
export function SaveMark({ status, onRetry }: { status: SaveStatus; onRetry(): void }): ReactElement {
  if (status.state === 'failed') {
    return (
      <Notice tone="danger" message={status.message}>
        <ActionButton label="Save again" mode="outlined" onPress={onRetry} />
      </Notice>
    );
  }
  const saved = status.state === 'saved';
  return (
    <View style={styles.mark}>
      {saved && <Glyph name="check" size={14} colour={PALETTE.success} />}
      {(saved || status.state === 'saving') && (
        <Text variant="bodySmall" style={{ color: saved ? PALETTE.success : PALETTE.mutedText }}>
          {saved ? 'Saved' : 'Saving…'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4, minHeight: 16 },
});
