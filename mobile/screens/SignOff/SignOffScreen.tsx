import { isFinished } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Heading } from '../../components/Heading';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StopTimeDialog } from '../../components/StopTimeDialog';
import { UnsavedEntryNotice } from '../../components/UnsavedEntryNotice';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { useNow } from '../../hooks/useNow';
import { needsStopTime, previewSignOff, runningTimer } from '../../services/engine';
import { selectNaming } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { selectTimesheet } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { Navigation, ScreenProps } from '../../types/routes';
import { unsavedEntries } from '../../utils/unsavedEntries';
import { obstaclesTo } from './obstacles';
import { SignatureForm } from './SignatureForm';
import { Summary } from './Summary';

function SignOff({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const timesheet = useAppSelector(selectTimesheet);
  const catalogue = useAppSelector((state) => state.catalogue);
  const naming = useAppSelector(selectNaming);
  const drafts = useAppSelector((state) => state.drafts);
  const [askingStop, setAskingStop] = useState(true);
  // The clock stands still from the first stroke, so that a running timer is stored as it was shown.
  const [signing, setSigning] = useState(false);
  const now = useNow({ paused: signing });
  const preview = useMemo(
    () => previewSignOff({ ...timesheet, catalogue }, job, now),
    [timesheet, catalogue, job, now],
  );

  const timer = job.editable ? runningTimer(job, timesheet.userId) : undefined;
  const longTimer = timer && needsStopTime(timer, now) ? timer : undefined;
  const obstacles = obstaclesTo(job, preview.card, naming.findTemplate, drafts);
  const unsaved = unsavedEntries(job, drafts, naming);
  const heading = (
    <Heading title="Sign-off">
      <Text variant="bodyMedium" style={shared.muted}>
        {job.card.number}
      </Text>
    </Heading>
  );
  const summary = <Summary preview={preview} timing={timer !== undefined} />;

  if (!job.editable) {
    return (
      <Page footer={<ActionButton label="Back to my jobs" onPress={() => navigation.popToTop()} />}>
        {heading}
        <Notice
          tone="neutral"
          message={isFinished(job.card.status) ? 'This card is completed.' : 'This card is closed.'}
        />
        {summary}
      </Page>
    );
  }
  if (!longTimer && obstacles.length === 0 && unsaved.length === 0) {
    return (
      <SignatureForm job={job} shown={preview} onSigning={setSigning}>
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
      {longTimer && (
        <LinkRow
          icon="timer-alert-outline"
          tone="danger"
          title="Say when you stopped the timer."
          onPress={() => setAskingStop(true)}
        />
      )}
      {longTimer && askingStop && <StopTimeDialog timer={longTimer} onClose={() => setAskingStop(false)} />}
      {unsaved.map((entry) => (
        <UnsavedEntryNotice key={entry.draftKey} {...entry} />
      ))}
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
