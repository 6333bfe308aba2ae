import { PALETTE } from '@jobcard/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { SIDE_MARGIN, TOUCH_TARGET } from '../constants/theme';
import { useAppSelector } from '../store/hooks';
import { syncStatus } from '../utils/syncWords';
import { Glyph } from './Glyph';

const LOOKS = {
  offline: { icon: 'cloud-off-outline', fill: PALETTE.warning },
  syncing: { icon: 'cloud-sync-outline', fill: PALETTE.text },
  failed: { icon: 'alert-circle-outline', fill: PALETTE.danger },
} as const;

/** A routine sync is over sooner than this, and so never moves the page under a finger. */
const QUIET_SYNC_MS = 2_000;
const SLIDE_MS = 200;

export function SyncStrip({ onPress }: { onPress(): void }): ReactElement | null {
  const status = syncStatus(useAppSelector((state) => state.sync));
  const kind = status?.kind;
  const [open, setOpen] = useState(false);
  const [height] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timer = setTimeout(() => setOpen(kind !== undefined), kind === 'syncing' ? QUIET_SYNC_MS : 0);
    return () => clearTimeout(timer);
  }, [kind]);

  useEffect(() => {
    const toValue = open ? TOUCH_TARGET : 0;
    const slide = Animated.timing(height, { toValue, duration: SLIDE_MS, useNativeDriver: false });
    slide.start();
    return () => slide.stop();
  }, [height, open]);

  const look = LOOKS[kind ?? 'syncing'];
  return (
    <Animated.View aria-live="polite" style={[styles.slot, { height, backgroundColor: look.fill }]}>
      {open && status && (
        <TouchableRipple
          role="button"
          aria-label={[status.text, status.detail, 'Open the outbox'].filter(Boolean).join('. ')}
          onPress={onPress}
        >
          <View style={[shared.row, styles.strip]}>
            <Glyph name={look.icon} colour={PALETTE.surface} />
            <View style={shared.fill}>
              <Text variant="titleSmall" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.words}>
                {status.text}
              </Text>
              {status.detail && (
                <Text variant="bodySmall" maxFontSizeMultiplier={1.2} style={styles.words}>
                  {status.detail}
                </Text>
              )}
            </View>
            <Glyph name="chevron-right" colour={PALETTE.surface} />
          </View>
        </TouchableRipple>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { overflow: 'hidden', justifyContent: 'flex-end' },
  strip: { height: TOUCH_TARGET, paddingLeft: SIDE_MARGIN, paddingRight: 16 },
  words: { color: PALETTE.surface },
});
