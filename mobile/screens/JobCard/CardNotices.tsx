import { countOf, type Decision } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { DECISION_BADGES } from '../../components/Badges';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { UnsavedEntryNotice } from '../../components/UnsavedEntryNotice';
import { selectNaming } from '../../store/catalogueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { isFailure } from '../../utils/jobRows';
import { unsavedEntries } from '../../utils/unsavedEntries';

const DECISIONS: Record<Decision, string> = {
  accepted: 'The office accepted',
  dismissed: 'The office dismissed, and will not bill',
  follow_up: 'The office put on a follow-up job',
};
const MOST_NAMED = 6;

function describeDecided({ decided }: JobView, decision: Decision): string | undefined {
  const summaries = decided.filter((item) => item.decision === decision).map(({ summary }) => summary);
  if (summaries.length === 0) return undefined;
  const rest = summaries.length - MOST_NAMED;
  return [
    `${DECISIONS[decision]}:`,
    ...summaries.slice(0, MOST_NAMED),
    ...(rest > 0 ? [`and ${rest} more`] : []),
  ].join('\n• ');
}

function RemovedNotice({ jobId }: { jobId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const [leaving, setLeaving] = useState(false);
  async function leave(): Promise<void> {
    await dispatch(capture('leaveJob', jobId));
    navigation.popToTop();
  }
  return (
    <Notice
      tone="warning"
      message="The office has cancelled or reassigned this job. You can still stop the timer, get a signature and send the card. A manager then decides on it."
    >
      <ActionButton label="Leave it unsigned" mode="outlined" onPress={() => setLeaving(true)} />
      {leaving && (
        <ConfirmDialog
          title="Leave this job unsigned?"
          message="What you have saved on it still goes to the office, but you cannot add to it or have it signed."
          confirm="Leave the job"
          destructive
          onConfirm={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </Notice>
  );
}

/** No sign-off follows an addition, so the card itself says when one was left half typed. */
function UnsavedAdditions({ job }: { job: JobView }): ReactElement[] {
  const drafts = useAppSelector((state) => state.drafts);
  const entries = unsavedEntries(job, drafts, useAppSelector(selectNaming));
  return entries.map((entry) => <UnsavedEntryNotice key={entry.draftKey} {...entry} />);
}

/** Whatever is unusual about where a card's work stands. */
export function CardNotices({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const failures = job.outbox.filter(isFailure);
  const [first] = failures;
  const held = job.outbox.filter((item) => item.state === 'held').length;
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
      <Notice
        tone="warning"
        message={job.outbox.find((item) => item.kind === 'op' && item.waitsFor)?.waitsFor}
      />
      {job.canAdd && <UnsavedAdditions job={job} />}
      {job.removed && job.editable && <RemovedNotice jobId={job.id} />}
      {job.removed && !job.editable && job.outbox.length > 0 && (
        <Notice
          tone="warning"
          message="The office has cancelled or reassigned this job. Your work on it is kept, and goes to a manager."
        />
      )}
      {held > 0 && !job.removed && (
        <Notice
          tone="neutral"
          message={`A manager has still to decide on ${countOf(held, 'change')} that you sent.`}
        />
      )}
      {(Object.keys(DECISIONS) as Decision[]).map((decision) => (
        <Notice
          key={decision}
          tone={DECISION_BADGES[decision].tone}
          message={describeDecided(job, decision)}
        />
      ))}
    </>
  );
}
