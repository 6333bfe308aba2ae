import { isFinished, SECOND } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Heading } from '../../components/Heading';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { useNow } from '../../hooks/useNow';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/sessionSlice';
import type { JobView } from '../../types/phone';
import type { Navigation, ScreenProps } from '../../types/routes';
import { stoppedAt } from '../../utils/jobRows';
import { obstaclesTo } from './obstacles';
import { SignatureForm } from './SignatureForm';
import { Summary } from './Summary';

function SignOff({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const findTemplate = useAppSelector(selectFindTemplate);
  const userId = useAppSelector((state) => selectAccount(state)?.user.id);
  const drafts = useAppSelector((state) => state.drafts);
  const now = useNow(SECOND);

  const timers = job.card.timeEntries.filter((entry) => entry.end === null && entry.userId === userId);
  const timeEntries = job.card.timeEntries.map((entry) =>
    timers.includes(entry) ? stoppedAt(entry, now) : entry,
  );
  const card = { ...job.card, timeEntries };
  const obstacles = obstaclesTo(job, card, findTemplate, (key) => key in drafts);
  const heading = <Heading title="Sign-off" detail={`${card.number} · ${job.client.name}`} />;
  const summary = <Summary card={card} timing={timers.length > 0} />;

  if (!job.editable) {
    return (
      <Page footer={<ActionButton label="Back to my jobs" onPress={() => navigation.popToTop()} />}>
        {heading}
        <Notice
          tone="neutral"
          message={isFinished(card.status) ? 'This card is completed.' : 'This card is closed.'}
        />
        {summary}
      </Page>
    );
  }
  if (obstacles.length === 0) {
    return (
      <SignatureForm job={job}>
        {heading}
        {summary}
      </SignatureForm>
    );
  }
  return (
    <Page footer={<ActionButton label="Confirm" disabled onPress={() => undefined} />}>
      {heading}
      <Text role="alert" variant="titleMedium" style={shared.danger}>
        This job cannot be completed yet
      </Text>
      {obstacles.map(({ key, message, open }) => (
        <LinkRow
          key={key}
          icon="alert-circle-outline"
          tone="danger"
          title={message}
          onPress={() => open(navigation)}
        />
      ))}
      {summary}
    </Page>
  );
}

export function SignOffScreen({ route }: ScreenProps<'SignOff'>): ReactElement {
  return (
    <WithJob jobId={route.params.jobId} needsCatalogue>
      {(job) => <SignOff job={job} />}
    </WithJob>
  );
}
