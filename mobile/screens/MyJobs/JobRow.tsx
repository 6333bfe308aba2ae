import { clientOn, formatDay, localDate, localTime, PALETTE } from '@jobcard/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Badge, StatusPill, syncBadgeOf } from '../../components/Badges';
import { shared } from '../../constants/sharedStyles';
import { useBrand } from '../../hooks/useBrand';
import type { JobView } from '../../types/phone';

interface Props {
  job: JobView;
  today: string;
  onOpen(jobId: string): void;
}

/** A job keeps its identity until it changes, so a save draws one row again. */
export const JobRow = memo(function JobRow({ job, today, onOpen }: Props) {
  const { primary } = useBrand();
  const { card } = job;
  const client = clientOn(card, job.client);
  const date = localDate(card.scheduledAt);
  const day = date === today ? 'Today' : formatDay(date);
  const time = localTime(card.scheduledAt);
  const badge = syncBadgeOf(job);
  const timing = job.editable && card.timeEntries.some((entry) => entry.end === null);
  return (
    <TouchableRipple
      role="button"
      aria-label={`${card.number}, ${client.name}, ${client.address}, ${day} ${time}, ${badge.label}`}
      borderless
      onPress={() => onOpen(job.id)}
      style={shared.card}
    >
      <View style={styles.split}>
        <View style={styles.when}>
          <Text variant="titleSmall" style={{ color: primary }}>
            {card.number}
          </Text>
          <View style={styles.stretch}>
            <Text variant="bodySmall" style={shared.muted}>
              {day}
            </Text>
            <Text variant="titleMedium">{time}</Text>
          </View>
          <StatusPill job={job} narrow />
        </View>
        <View style={styles.work}>
          <Text variant="titleMedium" numberOfLines={2}>
            {client.name}
          </Text>
          <Text variant="bodyMedium" numberOfLines={2} style={[shared.muted, styles.stretch]}>
            {client.address}
          </Text>
          <View style={shared.wrap}>
            <Badge {...badge} />
            {timing && <Badge tone="neutral" icon="timer-outline" label="Timer running" />}
            {job.removed && <Badge tone="danger" icon="cancel" label="Cancelled or reassigned" />}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  split: { flexDirection: 'row', padding: 12 },
  when: { width: '32%', gap: 6, paddingRight: 8 },
  work: { flex: 1, gap: 6, paddingLeft: 12, borderLeftWidth: 1, borderLeftColor: PALETTE.hairline },
  stretch: { flexGrow: 1 },
});
