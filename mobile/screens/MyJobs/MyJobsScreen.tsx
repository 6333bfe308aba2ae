import { localDate, STATUS_LABELS, toTimestamp } from '@jobcard/domain';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { PENDING_SYNC } from '../../components/Badges';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { SubscriptionNotice } from '../../components/SubscriptionNotice';
import { shared } from '../../constants/sharedStyles';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { useSyncRequest } from '../../hooks/useSyncRequest';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/sessionSlice';
import type { JobGroup, JobView } from '../../types/phone';
import type { ScreenProps } from '../../types/routes';
import { GroupTitle } from './GroupTitle';
import { JobRow } from './JobRow';

/** The job in hand comes first. */
const GROUPS: [JobGroup, string][] = [
  ['in_progress', STATUS_LABELS.in_progress],
  ['scheduled', STATUS_LABELS.scheduled],
  ['pending_sync', PENDING_SYNC],
  ['done', 'Done'],
];

type Row = JobView | { id: JobGroup; title: string; count: number };

const rowsOf = (jobs: JobView[], doneShown: boolean): Row[] =>
  GROUPS.flatMap(([id, title]): Row[] => {
    const members = jobs.filter((job) => job.group === id);
    if (members.length === 0) return [];
    const heading = { id, title, count: members.length };
    if (id !== 'done') return [heading, ...members];
    // Work that went for review stays in view, as does the decision on it.
    return [
      heading,
      ...members.filter((job) => doneShown || job.badge !== 'synced' || job.decided.length > 0).reverse(),
    ];
  });

function Top(): ReactElement {
  const name = useAppSelector((state) => selectAccount(state)?.user.fullName);
  const damaged = useAppSelector((state) => state.sync.cacheDamaged);
  return (
    <>
      <Heading title="My jobs" detail={name} />
      <SubscriptionNotice status={useSubscription()} />
      <Notice
        tone="warning"
        message={
          damaged
            ? 'Some jobs or products on this phone could not be read. They come back with the next sync.'
            : null
        }
      />
    </>
  );
}

function NoJobs(): ReactElement {
  const neverSynced = useAppSelector((state) => state.sync.lastSyncAt === null);
  const problem = useAppSelector((state) => state.sync.problem?.message);
  const { syncing, sync } = useSyncRequest();
  if (neverSynced && !problem) return <Skeleton />;
  return (
    <EmptyState
      roomy
      icon={neverSynced ? 'cloud-off-outline' : 'clipboard-text-outline'}
      title={neverSynced ? 'Your jobs have not arrived' : 'No jobs assigned yet'}
      advice={
        neverSynced
          ? `${problem} They come by themselves once there is a connection.`
          : 'Jobs appear here when the office assigns them to you.'
      }
    >
      <ActionButton label="Check now" mode="outlined" icon="sync" busy={syncing} onPress={sync} />
    </EmptyState>
  );
}

export function MyJobsScreen({ navigation }: ScreenProps<'MyJobs'>): ReactElement {
  const jobs = useAppSelector((state) => state.jobs);
  const today = localDate(toTimestamp(useNow()));
  const { syncing, sync } = useSyncRequest();
  const expired = useSubscription() === 'expired';
  const [doneShown, setDoneShown] = useState(false);
  const rows = useMemo(() => rowsOf(jobs, doneShown), [jobs, doneShown]);
  const open = useCallback((jobId: string) => navigation.navigate('JobCard', { jobId }), [navigation]);

  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if ('card' in item) return <JobRow job={item} today={today} onOpen={open} />;
      const fold =
        item.id === 'done' ? { open: doneShown, toggle: () => setDoneShown(!doneShown) } : undefined;
      return <GroupTitle title={item.title} count={item.count} fold={fold} />;
    },
    [doneShown, open, today],
  );

  return (
    <View style={shared.fill}>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={6}
        windowSize={7}
        refreshing={syncing}
        onRefresh={sync}
        contentContainerStyle={shared.page}
        ListHeaderComponent={Top}
        ListHeaderComponentStyle={shared.stack}
        ListEmptyComponent={NoJobs}
      />
      <Footer>
        <ActionButton
          label="New call-out"
          icon="plus"
          disabled={expired}
          onPress={() => navigation.navigate('CallOut')}
        />
      </Footer>
    </View>
  );
}
