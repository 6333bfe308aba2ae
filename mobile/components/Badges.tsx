import { PALETTE, RADII, STATUS_COLOURS, STATUS_LABELS, type Decision } from '@jobcard/domain';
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

const SYNC_BADGES: Record<SyncBadge, BadgeLook> = {
  synced: { tone: 'success', icon: 'cloud-check-outline', label: 'Synced' },
  waiting: { tone: 'warning', icon: 'cloud-upload-outline', label: 'Waiting to sync' },
  failed: { tone: 'danger', icon: 'alert-circle-outline', label: 'Sync failed' },
  in_review: { tone: 'neutral', icon: 'account-eye-outline', label: 'Sent for review' },
};

export const DECISION_BADGES: Record<Decision, BadgeLook> = {
  accepted: { tone: 'success', icon: 'account-check-outline', label: 'Late work accepted' },
  dismissed: { tone: 'warning', icon: 'account-cancel-outline', label: 'Late work dismissed' },
  follow_up: { tone: 'success', icon: 'account-check-outline', label: 'Billed as a follow-up' },
};

/** Where a job's work stands. Once nothing waits, that is the office's last decision, if it made one. */
export function syncBadgeOf({ badge, decided }: JobView): BadgeLook {
  const decision = decided.at(-1)?.decision;
  return badge === 'synced' && decision ? DECISION_BADGES[decision] : SYNC_BADGES[badge];
}

export const ADDED_BADGE: BadgeLook = { tone: 'neutral', icon: 'plus', label: 'Added after signing' };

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
