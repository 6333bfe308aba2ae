import { PALETTE, RADII } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ToastManager from 'toastify-react-native';
import { shared } from '../constants/sharedStyles';
import { SIDE_MARGIN } from '../constants/theme';
import { Glyph, type GlyphName } from './Glyph';

/** Clears the button at the foot of a screen. */
const BOTTOM_OFFSET = 92;

function toastOf(icon: GlyphName, backgroundColor: string) {
  return function Message({ text1 }: { text1?: string }): ReactElement {
    return (
      <View role="alert" aria-live="polite" style={[shared.row, styles.toast, { backgroundColor }]}>
        <Glyph name={icon} colour={PALETTE.surface} />
        <Text variant="titleSmall" style={styles.words}>
          {text1}
        </Text>
      </View>
    );
  };
}

const LOOKS = {
  success: toastOf('check-circle', PALETTE.text),
  error: toastOf('alert-circle', PALETTE.danger),
};

export function ToastHost(): ReactElement {
  return (
    <View style={styles.layer}>
      <ToastManager
        config={LOOKS}
        position="bottom"
        bottomOffset={BOTTOM_OFFSET}
        useModal={false}
        showProgressBar={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast must not swallow a tap or a signature's stroke.
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { alignSelf: 'stretch', marginHorizontal: SIDE_MARGIN, padding: 14, borderRadius: RADII.card },
  words: { flex: 1, color: PALETTE.surface },
});
