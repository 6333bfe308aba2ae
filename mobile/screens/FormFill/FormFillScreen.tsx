import { yupResolver } from '@hookform/resolvers/yup';
import { formsOn, ownValue, type CardForm } from '@jobcard/domain';
import { useEffect, useMemo, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import type { JobView } from '../../types/phone';
import type { ScreenProps } from '../../types/routes';
import { answersSchema, formProgress, inputName, textOfAnswer } from '../../utils/answerText';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { canCapture } from '../../utils/jobRows';
import { AnswerCard } from './AnswerCard';

interface Props {
  job: JobView;
  form: CardForm;
  missingKey?: string;
}

function Answers({ job, form, missingKey }: Props): ReactElement {
  const { template, answers } = form;
  const drafts = useAppSelector((state) => state.drafts);
  const inputs = template.fields.map((field, index) => ({
    field,
    name: inputName(index),
    stored: textOfAnswer(field, ownValue(answers, field.key)),
  }));
  // An empty answer is not an error until Complete has been tried.
  const completing = missingKey !== undefined;
  const methods = useForm({
    mode: 'onBlur',
    resolver: useMemo(() => yupResolver(answersSchema(template.fields, completing)), [template, completing]),
    defaultValues: Object.fromEntries(
      inputs.map(({ field, name, stored }) => [
        name,
        drafts[DRAFT_KEYS.answer(job.id, template.id, field.key)] ?? stored,
      ]),
    ),
  });
  const { trigger } = methods;
  useEffect(() => void trigger(), [trigger]);

  return (
    <FormProvider {...methods}>
      <Heading title={template.name} detail={`${job.card.number} · ${formProgress(form)}`} />
      {canCapture(job) && (
        <Text variant="bodyMedium" style={shared.muted}>
          Each answer saves itself. Those marked <Text style={shared.danger}>*</Text> are required.
        </Text>
      )}
      {inputs.map((input) => (
        <AnswerCard
          key={input.name}
          jobId={job.id}
          templateId={template.id}
          editable={canCapture(job)}
          scrollTo={missingKey === input.field.key}
          {...input}
        />
      ))}
    </FormProvider>
  );
}

export function FormFillScreen({ navigation, route }: ScreenProps<'FormFill'>): ReactElement {
  const { jobId, templateId, missingKey } = route.params;
  const findTemplate = useAppSelector(selectFindTemplate);
  const done = <ActionButton label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />;
  return (
    <WithJob jobId={jobId} needsCatalogue>
      {(job) => {
        const form = formsOn(job.card, findTemplate).find(({ template }) => template.id === templateId);
        return (
          <Page footer={done}>
            {form ? (
              <Answers key={form.template.version} job={job} form={form} missingKey={missingKey} />
            ) : (
              <EmptyState
                roomy
                icon="format-list-checks"
                title="This form is no longer needed"
                advice="The office has taken it off the job."
              />
            )}
          </Page>
        );
      }}
    </WithJob>
  );
}
