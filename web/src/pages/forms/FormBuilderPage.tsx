import Add from '@mui/icons-material/Add';
import { Alert, AlertTitle, Button, Card, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useNavigate, useParams } from 'react-router';
import { LIMITS, type FormTemplate } from '@jobcard/domain';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ProblemAlert } from '../../components/ProblemAlert';
import { TextInput } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { saveRecord } from '../../forms/saveRecord';
import { UnsavedGuard } from '../../forms/UnsavedGuard';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import {
  useCreateTemplateMutation,
  useSaveVersionMutation,
  useTemplateQuery,
} from '../../store/templatesApi';
import { FieldCard } from './FieldCard';
import { describeEdits, mergeTemplates } from './mergeTemplates';
import { blankField, TEMPLATE_RULES, typedTemplate } from './typedTemplate';

const BACK = { to: '/forms', label: 'Forms' };

interface NewerVersionProps {
  version: number;
  edits: string[];
  onChoose: (combine: boolean) => void;
}

function NewerVersion({ version, edits, onChoose }: NewerVersionProps): ReactElement {
  return (
    <Alert severity="warning">
      <AlertTitle>Version {version} was saved while you were editing</AlertTitle>
      {edits.length > 0 && `It ${edits.join(', ')}. `}What you typed is still here, and is not saved yet.
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', mt: 1 }}>
        <Button variant="outlined" onClick={() => onChoose(true)}>
          Combine both
        </Button>
        <Button color="inherit" onClick={() => onChoose(false)}>
          Keep only mine
        </Button>
      </Stack>
    </Alert>
  );
}

/** `template` is the newest version, and `base` the one that is being edited. */
function Builder({ template }: { template?: FormTemplate }): ReactElement {
  const [base, setBase] = useState(template);
  const [create] = useCreateTemplateMutation();
  const [saveVersion] = useSaveVersionMutation();
  const navigate = useNavigate();
  const toast = useToast();
  const form = useOfficeForm({
    ...TEMPLATE_RULES,
    initial: typedTemplate(template),
    // A version is whole, so any change sends all of it.
    save: (submission) =>
      saveRecord(base, create, ({ id }) =>
        saveVersion({ ...submission.input, id, baseVersion: base?.version }),
      )(submission),
    onSaved({ version }) {
      toast.show(`Saved as version ${version}`);
      return navigate(BACK.to);
    },
  });
  const { fields, append, move, remove } = useFieldArray({ control: form.methods.control, name: 'fields' });
  const addField = (): void => append(blankField(), { focusName: `fields.${fields.length}.label` });
  const newer = template?.version === base?.version ? undefined : template;

  function moveOntoNewer(combine: boolean): void {
    const [mine, theirs] = [form.methods.getValues(), typedTemplate(newer)];
    form.restart(theirs);
    form.methods.reset(combine ? mergeTemplates(typedTemplate(base), mine, theirs) : mine);
    setBase(newer);
  }

  return (
    <Form form={form} spacing={1.5} sx={{ maxWidth: 900 }}>
      <Card sx={{ p: 2 }}>
        <TextInput name="name" label="Form name" autoFocus={!template} />
      </Card>
      {fields.map(({ id }, index) => (
        <FieldCard
          key={id}
          index={index}
          last={index === fields.length - 1}
          onMove={move}
          onDelete={remove}
        />
      ))}
      {newer ? (
        <NewerVersion
          version={newer.version}
          edits={describeEdits(typedTemplate(base), typedTemplate(newer))}
          onChoose={moveOntoNewer}
        />
      ) : (
        <ProblemAlert error={form.error} />
      )}
      <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
        <Button
          variant="outlined"
          startIcon={<Add />}
          disabled={fields.length >= LIMITS.fieldsPerForm}
          onClick={addField}
        >
          Add field
        </Button>
        <Button type="submit" variant="contained" loading={form.saving}>
          {template ? 'Save as a new version' : 'Save form'}
        </Button>
      </Stack>
      <UnsavedGuard hasChanges={form.hasChanges} />
    </Form>
  );
}

export function NewFormPage(): ReactElement {
  return (
    <Page
      title="New form"
      back={BACK}
      lead="A job cannot be completed until its required fields are filled in."
    >
      <Builder />
    </Page>
  );
}

export function EditFormPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useTemplateQuery(id);
  const version = query.currentData?.version;
  return (
    <Page
      title="Edit form"
      back={BACK}
      lead={version && `This is version ${version}. Jobs that have started keep the version they began with.`}
    >
      <Loaded query={query}>{(template) => <Builder key={template.id} template={template} />}</Loaded>
    </Page>
  );
}
