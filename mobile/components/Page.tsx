import { PALETTE } from '@jobcard/domain';
import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View, type HostInstance } from 'react-native';
import { shared } from '../constants/sharedStyles';
import { SIDE_MARGIN } from '../constants/theme';

/** Scrolls a part of the page into view. */
export const RevealContext = createContext<(part: HostInstance | null) => void>(() => undefined);

/** Room for a field's label above it, and its message below. */
const REVEAL_MARGIN = 40;

interface Props {
  children: ReactNode;
  /** The main action, kept under the thumb. */
  footer?: ReactNode;
  scrollEnabled?: boolean;
}

export function Page({ children, footer, scrollEnabled = true }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  const reveal = useCallback((part: HostInstance | null) => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_left, top, _width, height) => {
      const showsBottom = top + height + REVEAL_MARGIN - visible.current.height;
      const y = Math.min(Math.max(visible.current.top, showsBottom), top - REVEAL_MARGIN);
      scroller.current?.scrollTo({ y: Math.max(0, y) });
    });
  }, []);

  function resized(height: number): void {
    const shrank = height < visible.current.height;
    visible.current.height = height;
    // The keyboard has opened. A browser keeps the field in view by itself.
    if (shrank && scrollEnabled && Platform.OS !== 'web') reveal(TextInput.State.currentlyFocusedInput());
  }

  return (
    <View style={styles.ground}>
      <ScrollView
        ref={scroller}
        testID="page"
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => void (visible.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => resized(nativeEvent.layout.height)}
      >
        <View ref={content} collapsable={false} style={shared.page}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={[shared.ruled, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: PALETTE.ground },
  footer: { paddingHorizontal: SIDE_MARGIN, paddingVertical: 12, gap: 8, backgroundColor: PALETTE.surface },
});
