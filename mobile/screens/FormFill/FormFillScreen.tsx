import { yupResolver } from '@hookform/resolvers/yup';
import { formsOn, ownValue, PALETTE, type CardForm, type FormField } from '@jobcard/domain';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Revealed } from '../../components/Revealed';
import { SaveMark } from '../../components/SaveMark';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { TONES } from '../../constants/theme';
import { useSelfSaving } from '../../hooks/useSelfSaving';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import type { JobView } from '../../types/phone';
import type { ScreenProps } from '../../types/routes';
import { answerOfText, answersSchema, formProgress, inputName, textOfAnswer } from '../../utils/answerText';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { canCapture } from '../../utils/jobRows';
import { AnswerInput } from './AnswerInput';

interface AnswerProps extends Pick<UseFormReturn, 'control' | 'setValue'> {
  jobId: string;
  templateId: string;
  field: FormField;
  name: string;
  stored: string;
  editable: boolean;
  showMissing: boolean;
  scrollTo: boolean;
}

const AnswerCard = memo(function AnswerCard(props: AnswerProps) {
  const { jobId, templateId, field, name, stored, editable, showMissing, scrollTo } = props;
  const dispatch = useAppDispatch();
  const input = useSelfSaving({
    stored,
    draftKey: DRAFT_KEYS.answer(jobId, templateId, field.key),
    isFinished: (text) => answerOfText(field, text).ok,
    save(text) {
      const answer = answerOfText(field, text);
      return dispatch(
        capture('saveAnswers', jobId, templateId, { [field.key]: answer.ok ? answer.value : null }),
      );
    },
  });

  const { control, setValue } = props;
  const { fieldState } = useController({ control, name, defaultValue: input.text });
  // Half-typed text is not yet wrong, and an empty answer is not missing until Complete has been tried.
  const judged = showMissing || (!input.typing && input.status.state === 'unfinished');
  useEffect(() => {
    if (judged) setValue(name, input.text, { shouldValidate: true });
  }, [input.text, judged, name, setValue]);
  const error = judged ? fieldState.error?.message : undefined;

  return (
    <Revealed when={scrollTo} style={[shared.card, styles.answer, error !== undefined && styles.wrong]}>
      <AnswerInput field={field} input={input} error={error} editable={editable} />
      <SaveMark input={input} />
    </Revealed>
  );
});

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
      {canCapture(job) && (
        <Text variant="bodyMedium" style={shared.muted}>
          Each answer saves itself. Those marked <Text style={shared.danger}>*</Text> are required.
        </Text>
      )}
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

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4, gap: 2 },
  wrong: { borderColor: PALETTE.danger, backgroundColor: TONES.danger.wash },
});
