import type { ReactElement } from 'react';
import { AutosaveText } from '../../components/AutosaveText';
import { useAppDispatch } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { canCapture } from '../../utils/jobRows';

export function NotesTab({ job }: { job: JobView }): ReactElement | null {
  const dispatch = useAppDispatch();
  const open = canCapture(job);
  if (job.card.status === 'scheduled' && !job.card.notes) return null;
  return (
    <AutosaveText
      label="Work notes"
      placeholder={open ? 'What you found, and what you did' : 'No notes'}
      numberOfLines={6}
      editable={open}
      stored={job.card.notes}
      draftKey={DRAFT_KEYS.notes(job.id)}
      save={(notes) => dispatch(capture('saveNotes', job.id, notes))}
    />
  );
}
