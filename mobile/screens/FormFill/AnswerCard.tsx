import { PALETTE, type FormField } from '@jobcard/domain';
import { memo, useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Revealed } from '../../components/Revealed';
import { SaveMark } from '../../components/SaveMark';
import { shared } from '../../constants/sharedStyles';
import { TONES } from '../../constants/theme';
import { useAutosave } from '../../hooks/useAutosave';
import { useAppDispatch } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import { answerOfText } from '../../utils/answerText';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { AnswerInput } from './AnswerInput';

interface Props {
  jobId: string;
  templateId: string;
  field: FormField;
  name: string;
  stored: string;
  editable: boolean;
  scrollTo: boolean;
}

export const AnswerCard = memo(function AnswerCard(props: Props) {
  const { jobId, templateId, field, name, stored, editable, scrollTo } = props;
  const dispatch = useAppDispatch();
  const { setValue, clearErrors } = useFormContext();
  const { field: input, fieldState } = useController<Record<string, string>>({ name });
  const autosave = useAutosave({
    draftKey: DRAFT_KEYS.answer(jobId, templateId, field.key),
    isFinished: (text) => answerOfText(field, text).ok,
    save(text) {
      const answer = answerOfText(field, text);
      return dispatch(
        capture('saveAnswers', jobId, templateId, { [field.key]: answer.ok ? answer.value : null }),
      );
    },
  });

  // A sync can bring an answer from another phone.
  const outdated = autosave.followsCard && input.value !== stored;
  useEffect(() => {
    if (outdated) setValue(name, stored, { shouldValidate: true });
  }, [name, outdated, setValue, stored]);

  function type(text: string): void {
    if (fieldState.invalid) clearErrors(name);
    input.onChange(text);
    autosave.type(text);
  }

  function blur(): void {
    input.onBlur();
    autosave.blur();
  }

  return (
    <Revealed when={scrollTo} style={[shared.card, styles.answer, fieldState.invalid && styles.wrong]}>
      <AnswerInput
        field={field}
        value={input.value}
        error={fieldState.error?.message}
        editable={editable}
        onChangeText={type}
        onBlur={blur}
      />
      <SaveMark status={autosave.status} onRetry={() => autosave.commit(input.value)} />
    </Revealed>
  );
});

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4, gap: 2 },
  wrong: { borderColor: PALETTE.danger, backgroundColor: TONES.danger.wash },
});
