import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import { syncNow } from '../store/syncSlice';
import type { JobView } from '../types/phone';
import { ActionButton } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

/** Says that a job's saved changes cannot be read, and offers the way on. */
export function UnreadableNotice({ job }: { job: JobView }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  if (job.unreadable === null) return null;
  if (job.unreadable === 'newer') {
    return (
      <Notice
        tone="danger"
        message="A newer version of the app saved this job's changes, so this version leaves them untouched. Update the app to see and send them. Do not uninstall it."
      />
    );
  }
  if (job.unreadable === 'for_now') {
    return (
      <Notice
        tone="danger"
        message="This phone could not read the changes saved on this job. They have not been touched."
      >
        <ActionButton label="Read them again" mode="outlined" onPress={() => void dispatch(syncNow())} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="danger"
      message="The unsent changes on this job are damaged and cannot be sent. Other jobs are not affected."
    >
      <ActionButton label="Set them aside" mode="outlined" destructive onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title="Set the damaged changes aside?"
          message="They stay on the phone but are not sent. The job goes back to what the office has, and you can enter the rest again."
          confirm="Set aside"
          destructive
          onConfirm={() => dispatch(capture('setAsideDamaged', job.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
