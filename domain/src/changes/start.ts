import { object, string } from 'yup';
import { currentVersions, UNKNOWN_FORM } from '../card/forms';
import { isFinished } from '../card/status';
import { LIMITS } from '../limits';
import type { Timestamp } from '../records';
import { isUuid, timestampText } from '../schemaParts';
import { fieldOf, guarded, isMap, isVersion, moment, nothing } from './fields';
import { jobOpHas, type JobChange } from './jobOp';
import type { ChangeKind } from './kind';
import { edited } from './lastWrite';

export interface StartPart {
  status: 'in_progress';
  startedAt: Timestamp;
  /** The form versions to pin. Left out, the newest are. */
  templateVersions?: Record<string, number>;
}

export const start: ChangeKind<JobChange<StartPart>> = {
  matches: (change) =>
    jobOpHas(change, 'status', 'templateVersions') && fieldOf(change, 'status') !== 'completed',
  schema: object({
    updatedAt: moment,
    status: string()
      .required('Only a start pins form versions.')
      .oneOf(['in_progress'], 'A phone can only start or complete a job.'),
    startedAt: timestampText().when('status', {
      is: 'in_progress',
      then: (startedAt) => startedAt.required('A start needs startedAt.'),
    }),
    templateVersions: guarded(
      'templateVersions must map template ids to versions.',
      isMap(LIMITS.formsPerJob, isUuid, isVersion),
    ),
  }),
  protocol: () => 1,
  references: ({ payload }) => ({
    forms: Object.entries(payload.templateVersions ?? {}).map(([id, version]) => ({ id, version })),
  }),
  office: false,
  problem: (_state, { payload }, { findTemplate }) =>
    Object.entries(payload.templateVersions ?? {}).every(([id, version]) => findTemplate(id, version))
      ? undefined
      : UNKNOWN_FORM,
  merge({ card }, { payload }, { findTemplate }, log) {
    if (isFinished(card.status) || card.startedAt !== null) return {};
    return edited(card, log, {
      status: card.status === 'scheduled' ? payload.status : card.status,
      startedAt: payload.startedAt,
      templateVersions: payload.templateVersions ?? currentVersions(card.templateIds, findTemplate),
    });
  },
  replaces: nothing,
  describe: () => ({ summary: 'Job started' }),
};
