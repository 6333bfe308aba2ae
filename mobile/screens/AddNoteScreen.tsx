import { LIMITS, trimmedText } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { DraftNotice } from '../components/DraftNotice';
import { Heading } from '../components/Heading';
import { Page } from '../components/Page';
import { SaveFooter } from '../components/SaveFooter';
import { FormText } from '../components/TextField';
import { WithJob } from '../components/WithJob';
import { useDraftForm } from '../hooks/useDraftForm';
import { useLeaveSaved } from '../hooks/useLeaveSaved';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import type { JobView } from '../types/phone';
import type { ScreenProps } from '../types/routes';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { hasNote } from '../utils/jobRows';

const schema = object({ note: trimmedText(LIMITS.notesLength).required('Type the note.') });

function NoteForm({ job }: { job: JobView }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const { form, busy, error, submit, discardDraft } = useDraftForm({
    draftKey: DRAFT_KEYS.addedNote(job.id),
    schema,
    initial: () => ({ note: '' }),
    isObsolete: ({ note }) => hasNote(job, note),
  });
  const save = (): Promise<void> =>
    submit(
      ({ note }) => dispatch(capture('addNote', job.id, note)),
      () => leave('Note saved'),
    );
  return (
    <Page footer={<SaveFooter label="Save" busy={busy} error={error} onPress={save} />}>
      <Heading title="Add a note" detail={`${job.card.number} · ${job.client.name}`} />
      <DraftNotice onDiscard={discardDraft} />
      <FormText control={form.control} name="note" label="Note" multiline numberOfLines={6} autoFocus />
    </Page>
  );
}

/** For a finished card, whose notes can only be added to. */
export function AddNoteScreen({ route }: ScreenProps<'AddNote'>): ReactElement {
  return <WithJob jobId={route.params.jobId}>{(job) => <NoteForm job={job} />}</WithJob>;
}
