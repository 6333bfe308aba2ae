import { formatDay, isCalendarDate } from '../dates';
import { LIMITS } from '../limits';
import type { Answer, Answers, FormField, FormTemplate } from '../records';
import type { JobCard } from './types';

/** Finds one version of a template, or its newest when no version is named. */
export type FindTemplate = (id: string, version?: number) => FormTemplate | undefined;

/** A field's key is the manager's text, so it may be a word such as `constructor`. */
export const ownValue = <T>(record: Record<string, T>, key: string): T | undefined =>
  Object.prototype.hasOwnProperty.call(record, key) ? record[key] : undefined;

export const UNKNOWN_FORM = "This form is not one of your company's.";

const fieldsByKey = new WeakMap<FormTemplate, Map<string, FormField>>();

export function fieldOn(template: FormTemplate | undefined, key: string): FormField | undefined {
  if (!template) return undefined;
  if (!fieldsByKey.has(template))
    fieldsByKey.set(template, new Map(template.fields.map((field) => [field.key, field])));
  return fieldsByKey.get(template)?.get(key);
}

const ANSWER_RULES: Record<
  FormField['type'],
  [wanted: string, fits: (answer: Answer, field: FormField) => boolean]
> = {
  text: [
    `text of at most ${LIMITS.answerLength} characters`,
    (answer) => typeof answer === 'string' && answer.length <= LIMITS.answerLength,
  ],
  number: ['a number', (answer) => Number.isFinite(answer)],
  yesno: ['yes or no', (answer) => typeof answer === 'boolean'],
  check: ['a tick', (answer) => typeof answer === 'boolean'],
  choice: [
    'one of its options',
    (answer, field) => (field.options ?? []).some((option) => option === answer),
  ],
  date: ['a date', (answer) => typeof answer === 'string' && isCalendarDate(answer)],
};

/** Why an answer does not fit its field. Any field can be cleared. */
export function answerProblem(field: FormField, answer: Answer): string | undefined {
  const [wanted, fits] = ANSWER_RULES[field.type];
  return answer === null || answer === '' || fits(answer, field)
    ? undefined
    : `"${field.label}" takes ${wanted}.`;
}

export function answersProblem(template: FormTemplate, answers: Answers): string | undefined {
  for (const [key, answer] of Object.entries(answers)) {
    const field = fieldOn(template, key);
    const problem = field ? answerProblem(field, answer) : `${template.name} has no field "${key}".`;
    if (problem) return problem;
  }
  return undefined;
}

/** No and 0 are answers. An unticked checklist item and blank text are not. */
export function isAnswered(field: FormField, answer: Answer | undefined): boolean {
  if (answer === undefined || answer === null || answerProblem(field, answer)) return false;
  if (field.type === 'check') return answer === true;
  return typeof answer !== 'string' || answer.trim() !== '';
}

export const missingFields = (template: FormTemplate, answers: Answers): FormField[] =>
  template.fields.filter((field) => field.required && !isAnswered(field, ownValue(answers, field.key)));

export function formatAnswer(field: FormField | undefined, answer: Answer | undefined): string {
  if (field?.type === 'check') return answer === true ? 'Ticked' : 'Not ticked';
  if (answer === undefined || answer === null || answer === '') return 'Not answered';
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  const text = String(answer);
  return field?.type === 'date' && isCalendarDate(text) ? formatDay(text) : text;
}

export interface CardForm {
  template: FormTemplate;
  answers: Answers;
  /** The required fields that stand in the way of completion. */
  missing: FormField[];
}

/** A form that nobody has answered is shown as empty, never as done. */
export const isBlankForm = ({ template, answers }: Pick<CardForm, 'template' | 'answers'>): boolean =>
  !template.fields.some((field) => isAnswered(field, ownValue(answers, field.key)));

/**
 * A card's forms, each on its pinned version. A form that the office attached after Start, or took
 * away after it was answered, is listed but never blocks completion.
 */
export function formsOn(card: JobCard, findTemplate: FindTemplate): CardForm[] {
  const ids = new Set([...card.templateIds, ...card.formResponses.map((response) => response.templateId)]);
  return [...ids].flatMap((id) => {
    const response = card.formResponses.find((candidate) => candidate.templateId === id);
    const pinned = card.templateVersions[id];
    const template = findTemplate(id, pinned ?? response?.templateVersion);
    if (!template) return [];
    const answers = response?.answers ?? {};
    const binding = card.templateIds.includes(id) && (pinned !== undefined || card.startedAt === null);
    return [{ template, answers, missing: binding ? missingFields(template, answers) : [] }];
  });
}

/** The newest version of each of a job's forms, as Start pins them. */
export const currentVersions = (templateIds: string[], findTemplate: FindTemplate): Record<string, number> =>
  Object.fromEntries(
    templateIds.flatMap((id) => {
      const template = findTemplate(id);
      return template ? [[id, template.version]] : [];
    }),
  );

export function templateFinder(templates: Iterable<FormTemplate>): FindTemplate {
  const versions = new Map<string, Map<number, FormTemplate>>();
  const newest = new Map<string, FormTemplate>();
  for (const template of templates) {
    versions.set(
      template.id,
      (versions.get(template.id) ?? new Map<number, FormTemplate>()).set(template.version, template),
    );
    if (template.version > (newest.get(template.id)?.version ?? 0)) newest.set(template.id, template);
  }
  return (id, version) => (version === undefined ? newest.get(id) : versions.get(id)?.get(version));
}
