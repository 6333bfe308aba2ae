import { Alert, Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { isOpen, jobPatchSchema, type JobDetail } from '@jobcard/domain';
import { Section } from '../../components/Section';
import { TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useEditGate } from '../../hooks/useEditGate';
import { useToast } from '../../hooks/useToast';
import { useUpdateJobMutation } from '../../store/jobsApi';
import { Quiet, TypedText } from './parts';

function NotesDialog({ job, onClose }: { job: JobDetail; onClose: () => void }): ReactElement {
  const [update] = useUpdateJobMutation();
  const [opened] = useState(job.notes);
  const toast = useToast();
  const form = useOfficeForm({
    initial: { notes: job.notes },
    schema: jobPatchSchema,
    save: ({ changed }) => update({ ...changed, id: job.id, seenNotes: job.notes }).unwrap(),
    onSaved() {
      toast.show('Notes saved');
      onClose();
    },
  });
  return (
    <FormDialog title="Edit notes" form={form} onClose={onClose}>
      <TextInput name="notes" label="Notes" autoFocus multiline minRows={5} maxRows={16} />
      {job.notes !== opened && (
        <Alert severity="warning">
          These notes arrived after you opened the page. Saving yours moves them to the history:
          <TypedText>{job.notes}</TypedText>
        </Alert>
      )}
    </FormDialog>
  );
}

export function NotesSection({ job }: { job: JobDetail }): ReactElement {
  const [editing, setEditing] = useState(false);
  const gate = useEditGate();
  const editable = isOpen(job.status) || job.status === 'completed';
  return (
    <Section
      title="Notes"
      action={editable && <Button onClick={gate(() => setEditing(true))}>Edit notes</Button>}
    >
      {job.notes.trim() ? <TypedText>{job.notes}</TypedText> : <Quiet>No notes.</Quiet>}
      {editing && <NotesDialog job={job} onClose={() => setEditing(false)} />}
    </Section>
  );
}
