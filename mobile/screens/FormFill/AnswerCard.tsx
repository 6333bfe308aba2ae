import { PALETTE, type FormField } from '@jobcard/domain';
import { memo, useEffect } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Revealed } from '../../components/Revealed';
import { SaveMark } from '../../components/SaveMark';
import { shared } from '../../constants/sharedStyles';
import { TONES } from '../../constants/theme';
import { useSelfSaving } from '../../hooks/useSelfSaving';
import { useAppDispatch } from '../../store/hooks';
import { capture } from '../../store/jobsSlice';
import { answerOfText } from '../../utils/answerText';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { AnswerInput } from './AnswerInput';

interface Props extends Pick<UseFormReturn, 'control' | 'setValue'> {
  jobId: string;
  templateId: string;
  field: FormField;
  name: string;
  stored: string;
  editable: boolean;
  showMissing: boolean;
  scrollTo: boolean;
}

export const AnswerCard = memo(function AnswerCard(props: Props) {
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

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4, gap: 2 },
  wrong: { borderColor: PALETTE.danger, backgroundColor: TONES.danger.wash },
});
