import { countOf, PALETTE } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Glyph } from '../../components/Glyph';
import { Heading } from '../../components/Heading';
import { Footer } from '../../components/Page';
import { SyncSummary } from '../../components/SyncSummary';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { WaitingPhotosNotice } from '../../components/WaitingPhotosNotice';
import { shared } from '../../constants/sharedStyles';
import { useBrand } from '../../hooks/useBrand';
import { useNow } from '../../hooks/useNow';
import { useSyncRequest } from '../../hooks/useSyncRequest';
import { useAppSelector } from '../../store/hooks';
import type { JobView, OutboxItem } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { isFailure } from '../../utils/jobRows';
import { OutboxRow } from './OutboxRow';

/** With no item, the job's title. */
interface Row {
  key: string;
  job: JobView;
  item?: OutboxItem;
  last?: boolean;
}

const urgentFirst = <T,>(all: T[], urgent: (one: T) => boolean): T[] => [
  ...all.filter(urgent),
  ...all.filter((one) => !urgent(one)),
];

/** By job, with whatever needs the technician at the top. */
function rowsOf(jobs: JobView[]): Row[] {
  const listed = jobs.filter((job) => job.outbox.length > 0 || job.unreadable);
  return urgentFirst(listed, (job) => job.badge === 'failed').flatMap((job) => [
    { key: job.id, job },
    ...urgentFirst(job.outbox, isFailure).map((item, index, items) => ({
      key: item.id,
      job,
      item,
      last: index === items.length - 1,
    })),
  ]);
}

function JobTitle({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { primary } = useBrand();
  const { card, client, outbox } = job;
  return (
    <View style={[shared.card, styles.title, outbox.length > 0 && styles.overRows]}>
      <TouchableRipple
        role="button"
        aria-label={`Open ${card.number}, ${client.name}`}
        onPress={() => navigation.navigate('JobCard', { jobId: job.id }, { pop: true })}
      >
        <View style={[shared.row, styles.inner]}>
          <View style={shared.fill}>
            <Text variant="titleMedium" style={{ color: primary }}>
              {job.unreadable ? card.number : `${card.number} · ${countOf(outbox.length, 'change')}`}
            </Text>
            <Text variant="bodyMedium" numberOfLines={1} style={shared.muted}>
              {client.name}
            </Text>
          </View>
          <Glyph name="chevron-right" size={24} />
        </View>
      </TouchableRipple>
      <UnreadableNotice job={job} />
    </View>
  );
}

function Top(): ReactElement {
  return (
    <View style={shared.stack}>
      <Heading title="Outbox" />
      <View style={[shared.card, shared.padded]}>
        <SyncSummary />
      </View>
      <WaitingPhotosNotice />
    </View>
  );
}

function EmptyOutbox(): ReactElement {
  return (
    <EmptyState
      roomy
      icon="cloud-check-outline"
      title="Nothing is waiting"
      advice="All your saved work has reached the office."
    />
  );
}

export function OutboxScreen(): ReactElement {
  const jobs = useAppSelector((state) => state.jobs);
  const rows = useMemo(() => rowsOf(jobs), [jobs]);
  const now = useNow();
  const { syncing, sync } = useSyncRequest();
  return (
    <View style={shared.fill}>
      <FlatList
        data={rows}
        extraData={now}
        renderItem={({ item: { job, item, last = false } }) =>
          item ? <OutboxRow item={item} job={job} last={last} now={now} /> : <JobTitle job={job} />
        }
        windowSize={7}
        refreshing={syncing}
        onRefresh={sync}
        contentContainerStyle={[shared.page, styles.joined]}
        ListHeaderComponent={Top}
        ListEmptyComponent={EmptyOutbox}
      />
      <Footer>
        <ActionButton label="Sync now" icon="sync" busy={syncing} onPress={sync} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
  title: { marginTop: 12, backgroundColor: PALETTE.surface },
  overRows: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  inner: { padding: 12 },
});
