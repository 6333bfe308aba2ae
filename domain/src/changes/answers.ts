import { object } from 'yup';
import { answersProblem, fieldOn, formatAnswer, missingFields, ownValue, UNKNOWN_FORM } from '../card/forms';
import { isOpenTo } from '../card/status';
import { LIMITS } from '../limits';
import type { Answers, Timestamp } from '../records';
import { checkedNumber } from '../schemaParts';
import * as field from './fields';
import type { ChangeKind, UpsertOf } from './kind';
import { editTime, lastWrite } from './lastWrite';
import { replacing } from './rows';

interface Payload {
  jobId: string;
  templateId: string;
  templateVersion: number;
  updatedAt: Timestamp;
  /** Those that changed. */
  answers: Answers;
}

export const answers: ChangeKind<UpsertOf<'formResponse', Payload>> = {
  matches: field.isUpsertOf('formResponse'),
  schema: object({
    jobId: field.id,
    templateId: field.id,
    templateVersion: checkedNumber((value) =>
      field.isVersion(value) ? undefined : 'There is no such form version.',
    ).required(),
    updatedAt: field.moment,
    answers: field
      .guarded('answers must map field keys to text, numbers, true, false or null.', field.isAnswers)
      .required(),
  }),
  protocol: () => 1,
  references: ({ payload }) => ({
    row: 'formResponse',
    forms: [{ id: payload.templateId, version: payload.templateVersion }],
  }),
  office: false,
  problem({ card }, { payload }, { findTemplate }) {
    const others = card.formResponses.filter(({ templateId }) => templateId !== payload.templateId);
    if (others.length >= LIMITS.answeredFormsPerJob)
      return `A job can have answers on at most ${LIMITS.answeredFormsPerJob} forms.`;
    const template = findTemplate(payload.templateId, payload.templateVersion);
    return template ? answersProblem(template, payload.answers) : UNKNOWN_FORM;
  },
  merge({ card }, { entityId, payload }, context, log) {
    const { jobId, templateId } = payload;
    const response = card.formResponses.find((candidate) => candidate.templateId === templateId);
    const answeredOn = context.findTemplate(templateId, payload.templateVersion);
    const at = editTime(payload.updatedAt, context);
    const merged = { answers: { ...response?.answers }, answeredAt: { ...response?.answeredAt } };
    for (const [key, value] of Object.entries(payload.answers)) {
      const winner = lastWrite(
        fieldOn(answeredOn, key)?.label ?? key,
        { value: ownValue(merged.answers, key) ?? null, at: ownValue(merged.answeredAt, key) ?? null },
        { value, at },
        log,
      );
      merged.answers[key] = winner.value;
      merged.answeredAt[key] = winner.at;
    }
    // A cleared answer keeps its time even as the first of a response, or an older answer would undo it.
    if (!response && !log.changed && !isOpenTo(card, context.userId)) return {};
    const templateVersion =
      card.templateVersions[templateId] ?? response?.templateVersion ?? payload.templateVersion;
    const template = context.findTemplate(templateId, templateVersion);
    const complete = template !== undefined && missingFields(template, merged.answers).length === 0;
    const row = { id: response?.id ?? entityId, jobId, templateId, templateVersion, ...merged, complete };
    return { card: { ...card, formResponses: replacing(card.formResponses, response, row) } };
  },
  replaces: ({ payload }) => `answer/${payload.templateId}/${Object.keys(payload.answers).join()}`,
  describe({ payload }, _card, { findTemplate }) {
    const template = findTemplate(payload.templateId, payload.templateVersion);
    const parts = Object.entries(payload.answers).map(([key, answer]) => {
      const asked = fieldOn(template, key);
      const label = asked?.label ?? key;
      return { label, ...field.quoting(label, formatAnswer(asked, answer)) };
    });
    return {
      summary: `${template?.name ?? 'Form'} – ${parts.map(({ summary }) => summary).join('; ')}`,
      detail:
        parts.flatMap(({ label, detail }) => (detail ? `${label}: ${detail}` : [])).join('\n') || undefined,
    };
  },
};
