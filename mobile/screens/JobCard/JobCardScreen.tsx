import { countOf, formatMoment, isFinished } from '@jobcard/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Badge, StatusPill, SYNC_BADGES } from '../../components/Badges';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Revealed } from '../../components/Revealed';
import { SubscriptionNotice } from '../../components/SubscriptionNotice';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useSubscription } from '../../hooks/useSubscription';
import { useAppDispatch } from '../../store/hooks';
import { startJob } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { CardTab, Navigation, ScreenProps } from '../../types/routes';
import { isFailure } from '../../utils/jobRows';
import { CardTabs } from './CardTabs';
import { ClientCard } from './ClientCard';
import { FormsTab } from './FormsTab';
import { NotesTab } from './NotesTab';
import { PhotosTab } from './PhotosTab';
import { ProductsTab } from './ProductsTab';
import { TimeTab } from './TimeTab';

const PANELS: Record<CardTab, ComponentType<{ job: JobView; showMissing: boolean }>> = {
  time: TimeTab,
  products: ProductsTab,
  forms: FormsTab,
  photos: PhotosTab,
  notes: NotesTab,
};

function Troubles({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const failures = job.outbox.filter(isFailure);
  const [first] = failures;
  const held = job.outbox.some((item) => item.state === 'held');
  return (
    <>
      <UnreadableNotice job={job} />
      {first && (
        <Notice
          tone="danger"
          message={`${countOf(failures.length, 'change')} failed. ${first.summary}: ${first.lastError}`}
        >
          <ActionButton
            label="Put it right in the outbox"
            mode="outlined"
            onPress={() => navigation.navigate('Outbox', undefined, { pop: true })}
          />
        </Notice>
      )}
      {job.removed && !held && (
        <Notice
          tone="warning"
          message="The office has cancelled or reassigned this job. Your work on it is kept, and goes to a manager."
        />
      )}
      {held && (
        <Notice
          tone="neutral"
          message="This job was no longer open to you, so your work was sent for review. A manager decides on it."
        />
      )}
    </>
  );
}

function StartHint(): ReactElement | null {
  if (useSubscription() === 'expired') return null;
  return <Notice tone="neutral" message="Tap Start to begin. You can then fill in this card." />;
}

function StartButton({ job }: { job: JobView }): ReactElement {
  const dispatch = useAppDispatch();
  const subscription = useSubscription();
  const { busy, error, run } = useAttempt();
  const expired = subscription === 'expired';
  return (
    <>
      {expired ? <SubscriptionNotice status={subscription} /> : <Notice tone="danger" message={error} />}
      <ActionButton
        label="Start"
        icon="play"
        busy={busy}
        disabled={expired}
        onPress={() => void run(() => dispatch(startJob(job.id)))}
      />
    </>
  );
}

export function JobCardScreen({ navigation, route }: ScreenProps<'JobCard'>): ReactElement {
  const { jobId, tab, showMissing = false } = route.params;
  const shown = tab ?? 'time';
  const Panel = PANELS[shown];
  // Coming back from a save brings the tab, and so the new line, into view.
  const focused = useIsFocused();

  function mainAction(job: JobView): ReactElement | undefined {
    if (!job.editable) return undefined;
    if (job.card.status === 'scheduled') return <StartButton job={job} />;
    const label = isFinished(job.card.status) ? 'Sign off again' : 'Complete';
    return (
      <ActionButton label={label} icon="check" onPress={() => navigation.navigate('SignOff', { jobId })} />
    );
  }

  return (
    <WithJob jobId={jobId}>
      {(job) => (
        <Page footer={mainAction(job)}>
          <Heading title={job.card.number} detail={formatMoment(job.card.scheduledAt)}>
            <View style={[shared.tight, { alignItems: 'flex-end' }]}>
              <View>
                <StatusPill job={job} />
              </View>
              <View>
                <Badge {...SYNC_BADGES[job.badge]} />
              </View>
            </View>
          </Heading>
          <Troubles job={job} />
          <ClientCard job={job} />
          <Revealed when={focused && tab} style={shared.stack}>
            <CardTabs
              job={job}
              shown={shown}
              onShow={(next) => navigation.setParams({ tab: next, showMissing: false })}
            />
            {job.editable && job.card.status === 'scheduled' && <StartHint />}
            <Panel job={job} showMissing={showMissing} />
          </Revealed>
        </Page>
      )}
    </WithJob>
  );
}
