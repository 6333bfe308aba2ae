import { Alert, Button, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  formatDayNumeric,
  HOUR,
  jobSchema,
  localDate,
  localTime,
  parseDay,
  parseTimeOfDay,
  toTimestamp,
  type JobDetail,
} from '@jobcard/domain';
import { DayInput, TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { chosenId, Picker, type Option } from '../../forms/Picker';
import { momentOf } from '../../forms/readForm';
import { ClientPicker, namedOption } from '../../forms/recordPickers';
import { saveRecord } from '../../forms/saveRecord';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useCreateJobMutation, useUpdateJobMutation } from '../../store/jobsApi';
import { useAllTemplatesQuery } from '../../store/templatesApi';
import { useAllUsersQuery } from '../../store/usersApi';
import { ClientDialog } from '../clients/ClientDialog';
import { CapturedWork, useCapturedWorkCheck } from '../job/CapturedWork';

interface TypedJob {
  clientId: Option | null;
  assigneeId: Option | null;
  description: string;
  day: string;
  time: string;
  templateIds: Option[];
}

function typedJob(job: JobDetail | undefined, now: number): TypedJob {
  const at = job?.scheduledAt ?? toTimestamp(Math.ceil(now / HOUR) * HOUR);
  return {
    clientId: job ? namedOption(job.client) : null,
    assigneeId: job ? { id: job.assigneeId, label: job.assigneeName } : null,
    description: job?.description ?? '',
    day: formatDayNumeric(localDate(at)),
    time: localTime(at),
    templateIds: (job?.templateIds ?? []).map((id) => ({
      id,
      label: job?.templates.find((template) => template.id === id)?.name ?? 'Form',
    })),
  };
}

export function JobDialog({ job, onClose }: { job?: JobDetail; onClose: () => void }): ReactElement {
  const [create] = useCreateJobMutation();
  const [update] = useUpdateJobMutation();
  const users = useAllUsersQuery();
  const templates = useAllTemplatesQuery();
  const [addingClient, setAddingClient] = useState(false);
  const { hourlyRateCents } = useMe().company;
  const now = useNow();
  const toast = useToast();
  const checkCapturedWork = useCapturedWorkCheck();
  const form = useOfficeForm({
    initial: typedJob(job, now),
    schema: jobSchema,
    parsers: { day: parseDay, time: parseTimeOfDay },
    toInput: ({ clientId, assigneeId, description, day, time, templateIds }) => ({
      clientId: chosenId(clientId),
      assigneeId: chosenId(assigneeId),
      description,
      scheduledAt: momentOf(day, time),
      templateIds: (templateIds as Option[]).map(chosenId),
    }),
    async save(submission) {
      if (job && submission.changed.assigneeId) await checkCapturedWork(job);
      return saveRecord(job, create, update)(submission);
    },
    onSaved({ number, assigneeName }: JobDetail) {
      toast.show(job ? `${number} saved` : `${number} is assigned to ${assigneeName}`);
      onClose();
    },
  });
  const assigneeId = chosenId(useWatch({ control: form.methods.control, name: 'assigneeId' }));
  const assignees = users.data
    ?.filter((user) => user.active)
    .map(({ id, fullName, email }) => ({ id, label: fullName, detail: email }));

  return (
    <FormDialog
      title={job ? `Edit ${job.number}` : 'New job'}
      form={form}
      submitLabel={job ? 'Save' : 'Create job'}
      onClose={onClose}
    >
      <Stack direction="row" spacing={1} sx={{ alignItems: 'start' }}>
        <ClientPicker autoFocus={!job} />
        <Button sx={{ mt: 1 }} onClick={() => setAddingClient(true)}>
          New client
        </Button>
      </Stack>
      <TextInput name="description" label="Description" multiline minRows={2} maxRows={8} />
      <FieldRow>
        <DayInput name="day" label="Date" />
        <TextInput name="time" label="Time" helperText="South African time." />
      </FieldRow>
      <Picker
        name="assigneeId"
        label="Assign to"
        none="Nobody matches"
        options={assignees}
        error={users.error}
      />
      {job && assigneeId !== job.assigneeId && <CapturedWork jobId={job.id} before="reassign" />}
      <Picker
        multiple
        name="templateIds"
        label="Forms (optional)"
        none={templates.data?.length ? 'No form matches' : 'No forms yet. Build them under Forms.'}
        options={templates.data?.map(namedOption)}
        error={templates.error}
      />
      {!job && hourlyRateCents === 0 && (
        <Alert severity="warning" role="note">
          The hourly rate is R0.00. To bill for labour, an admin must set it under Company before this job is
          completed.
        </Alert>
      )}
      {addingClient && (
        <ClientDialog
          nested
          onSaved={(client) =>
            form.methods.setValue('clientId', namedOption(client), { shouldValidate: true })
          }
          onClose={() => setAddingClient(false)}
        />
      )}
    </FormDialog>
  );
}
