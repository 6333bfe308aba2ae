import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';

/** One line of a summary: what it is on the left, and its value on the right. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={shared.topRow}>
      <Text variant="bodyMedium" style={[styles.label, shared.muted]}>
        {label}
      </Text>
      <Text variant="titleSmall" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '68%', textAlign: 'right' },
});
