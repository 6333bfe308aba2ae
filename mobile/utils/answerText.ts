import {
  formatDayNumeric,
  isAnswered,
  isBlankForm,
  LIMITS,
  ownValue,
  parseDay,
  parseNumber,
  refused,
  understood,
  type Answer,
  type CardForm,
  type FormField,
  type Parsed,
} from '@jobcard/domain';
import { object, type AnyObjectSchema } from 'yup';
import { typedText } from './schemas';

/** On screen every answer is text: a tick and Yes are `true`, and no answer is empty. */
export function textOfAnswer(field: FormField, answer: Answer | undefined): string {
  if (answer === undefined || answer === null) return '';
  return field.type === 'date' ? formatDayNumeric(String(answer)) : String(answer);
}

export function answerOfText(field: FormField, text: string): Parsed<Answer> {
  if (text.trim() === '') return understood(null);
  if (field.type === 'number') return parseNumber(text);
  if (field.type === 'date') return parseDay(text);
  if (field.type === 'yesno' || field.type === 'check') return understood(text === 'true');
  return text.length > LIMITS.answerLength
    ? refused(`Use at most ${LIMITS.answerLength} characters.`)
    : understood(text);
}

/** A field's key is the manager's text, which the form library would read as a path. */
export const inputName = (index: number): string => `answer${index}`;

function completeAnswer(field: FormField, text: string): Parsed<Answer> {
  const parsed = answerOfText(field, text);
  if (!parsed.ok || !field.required || isAnswered(field, parsed.value)) return parsed;
  return refused(
    field.type === 'check' ? 'Tick this to complete the job.' : 'Answer this to complete the job.',
  );
}

/** With `completing`, required answers must also be there. */
export function answersSchema(fields: FormField[], completing: boolean): AnyObjectSchema {
  const parse = completing ? completeAnswer : answerOfText;
  const rules = fields.map((field, index) => [inputName(index), typedText((text) => parse(field, text))]);
  return object(Object.fromEntries(rules));
}

/** `4 of 6 answered` */
export function formProgress(form: Pick<CardForm, 'template' | 'answers'>): string {
  if (isBlankForm(form)) return 'Empty';
  const {
    template: { fields },
    answers,
  } = form;
  const answered = fields.filter((field) => isAnswered(field, ownValue(answers, field.key)));
  return `${answered.length} of ${fields.length} answered`;
}
