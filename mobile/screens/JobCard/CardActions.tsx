import { isFinished } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { AppDialog } from '../../components/AppDialog';
import { Notice } from '../../components/Notice';
import { SubscriptionNotice } from '../../components/SubscriptionNotice';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useSubscription } from '../../hooks/useSubscription';
import { useAppDispatch } from '../../store/hooks';
import { startJob } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';

/** A photo is added on its tab. */
const ADDITIONS = [
  { label: 'Time', icon: 'clock-outline', tab: 'time', screen: 'TimeEntry' },
  { label: 'A product', icon: 'package-variant-closed', tab: 'products', screen: 'ProductLine' },
  { label: 'A photo', icon: 'camera-outline', tab: 'photos', screen: null },
  { label: 'A note', icon: 'note-text-outline', tab: 'notes', screen: 'AddNote' },
] as const;

function StartButtons({ jobId }: { jobId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const subscription = useSubscription();
  const { busy, error, run } = useAttempt();
  const expired = subscription === 'expired';
  const start = (timer: boolean): void => void run(() => dispatch(startJob(jobId, { timer })));
  const button = { compact: true, disabled: expired || busy, style: shared.grow };
  return (
    <>
      {expired ? <SubscriptionNotice status={subscription} /> : <Notice tone="danger" message={error} />}
      <View style={shared.wrap}>
        <ActionButton label="Start" icon="play" mode="outlined" onPress={() => start(false)} {...button} />
        <ActionButton label="Start with timer" icon="timer-outline" onPress={() => start(true)} {...button} />
      </View>
    </>
  );
}

function AddSomething({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ActionButton label="Add something" icon="plus" mode="outlined" onPress={() => setChoosing(true)} />
      {choosing && (
        <AppDialog title="Add something" onClose={() => setChoosing(false)}>
          <Text variant="bodyLarge">It goes to a manager for review. The signed card stays as it is.</Text>
          {ADDITIONS.map(({ label, icon, tab, screen }) => (
            <ActionButton
              key={tab}
              label={label}
              icon={icon}
              mode="outlined"
              onPress={() => {
                setChoosing(false);
                navigation.setParams({ tab, adding: true });
                if (screen) navigation.navigate(screen, { jobId });
              }}
            />
          ))}
        </AppDialog>
      )}
    </>
  );
}

/** The buttons at the foot of a card that is open, or that takes additions. */
export function CardActions({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  if (!job.editable) return <AddSomething jobId={job.id} />;
  if (job.card.status === 'scheduled') return <StartButtons jobId={job.id} />;
  return (
    <ActionButton
      label={isFinished(job.card.status) ? 'Sign off again' : 'Complete'}
      icon="check"
      onPress={() => navigation.navigate('SignOff', { jobId: job.id })}
    />
  );
}
