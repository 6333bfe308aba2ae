import { RADII } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shared } from '../constants/sharedStyles';
import { TONES } from '../constants/theme';

/** Stands in for cards that are loading. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={shared.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={[shared.card, shared.padded, shared.stack]}>
          <View style={[styles.bone, { width: '55%' }]} />
          <View style={[styles.bone, { width: '90%' }]} />
          <View style={[styles.bone, { width: '35%' }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { height: 14, borderRadius: RADII.control, backgroundColor: TONES.neutral.wash },
});
