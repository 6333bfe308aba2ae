import { PALETTE, RADII, STATUS_COLOURS, STATUS_LABELS } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TONES, type Tone } from '../constants/theme';
import type { JobView, SyncBadge } from '../types/phone';
import { Glyph, type GlyphName } from './Glyph';

export interface BadgeLook {
  tone: Tone;
  icon: GlyphName;
  label: string;
}

export function Badge({ tone, icon, label }: BadgeLook): ReactElement {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash }]}>
      <Glyph name={icon} colour={ink} size={14} />
      <Text variant="labelMedium" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

export const SYNC_BADGES: Record<SyncBadge, BadgeLook> = {
  synced: { tone: 'success', icon: 'cloud-check-outline', label: 'Synced' },
  waiting: { tone: 'warning', icon: 'cloud-upload-outline', label: 'Waiting to sync' },
  failed: { tone: 'danger', icon: 'alert-circle-outline', label: 'Sync failed' },
  in_review: { tone: 'neutral', icon: 'account-eye-outline', label: 'Sent for review' },
};

export const PENDING_SYNC = 'Completed-pending-sync';

/** A narrow pill says only "Completed", under a heading that says the rest. */
export function StatusPill({ job, narrow }: { job: JobView; narrow?: boolean }): ReactElement {
  const { status } = job.card;
  return (
    <View style={[styles.pill, { backgroundColor: STATUS_COLOURS[status] }]}>
      <Text variant="labelMedium" style={[styles.label, { color: PALETTE.surface }]}>
        {job.group === 'pending_sync' && !narrow ? PENDING_SYNC : STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
