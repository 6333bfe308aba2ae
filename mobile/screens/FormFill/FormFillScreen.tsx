import { yupResolver } from '@hookform/resolvers/yup';
import { formsOn, ownValue, type CardForm } from '@jobcard/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { useFrontSelector } from '../../hooks/useFrontSelector';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { selectJob } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { Routes, ScreenProps } from '../../types/routes';
import { answersSchema, formProgress, inputName, textOfAnswer } from '../../utils/answerText';
import { canCapture } from '../../utils/jobRows';
import { AnswerCard } from './AnswerCard';

const HINT = (
  <Text variant="bodyMedium" style={shared.muted}>
    Each answer saves itself. Those marked <Text style={shared.danger}>*</Text> are required.
  </Text>
);

function Answers({
  job,
  form,
  missingKey,
}: {
  job: JobView;
  form: CardForm;
  missingKey?: string;
}): ReactElement {
  const { template, answers } = form;
  const [resolver] = useState(() => yupResolver(answersSchema(template.fields)));
  const { control, setValue } = useForm({ resolver });
  return (
    <>
      <Heading title={template.name} detail={`${job.card.number} · ${formProgress(form)}`} />
      {canCapture(job) && HINT}
      {template.fields.map((field, index) => (
        <AnswerCard
          key={field.key}
          control={control}
          setValue={setValue}
          jobId={job.id}
          templateId={template.id}
          field={field}
          name={inputName(index)}
          stored={textOfAnswer(field, ownValue(answers, field.key))}
          editable={canCapture(job)}
          showMissing={missingKey !== undefined}
          scrollTo={missingKey === field.key}
        />
      ))}
    </>
  );
}

function FormOnJob({ jobId, templateId, missingKey }: Routes['FormFill']): ReactElement {
  const job = useFrontSelector((state) => selectJob(state, jobId));
  const findTemplate = useAppSelector(selectFindTemplate);
  const form = job && formsOn(job.card, findTemplate).find(({ template }) => template.id === templateId);
  if (job && form)
    return <Answers key={form.template.version} job={job} form={form} missingKey={missingKey} />;
  return (
    <EmptyState
      roomy
      icon="format-list-checks"
      title="This form is no longer needed"
      advice="The office has taken it off the job."
    />
  );
}

export function FormFillScreen({ navigation, route: { params } }: ScreenProps<'FormFill'>): ReactElement {
  // The form follows its job by itself, so that a save does not draw the page around it again.
  const page = useMemo(
    () => (
      <Page
        footer={<ActionButton label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />}
      >
        <FormOnJob {...params} />
      </Page>
    ),
    [navigation, params],
  );
  return (
    <WithJob jobId={params.jobId} needsCatalogue>
      {() => page}
    </WithJob>
  );
}
