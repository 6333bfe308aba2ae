import { object, string } from 'yup';
import { LIMITS } from '../limits';
import { moment, nothing, quoting } from './fields';
import { isJobOp, jobOpHas, type JobChange } from './jobOp';
import type { ChangeKind } from './kind';
import { editTime, lastWrite } from './lastWrite';
import { location } from './location';

export const notes: ChangeKind<JobChange> = {
  // A job op that says nothing else is an edit that leaves the notes alone.
  matches: (change) =>
    jobOpHas(change, 'notes') ||
    (isJobOp(change) && !jobOpHas(change, 'status') && !location.matches(change)),
  schema: object({
    updatedAt: moment,
    notes: string().strict().max(LIMITS.notesLength, 'Notes can have at most 20 000 characters.'),
  }),
  protocol: () => 1,
  references: () => ({}),
  office: true,
  problem: nothing,
  merge({ card }, { payload }, context, log) {
    if (payload.notes === undefined) return {};
    const incoming = { value: payload.notes, at: editTime(payload.updatedAt, context) };
    const { value, at } = lastWrite('Notes', { value: card.notes, at: card.notesEditedAt }, incoming, log);
    return { card: { ...card, notes: value, notesEditedAt: at } };
  },
  replaces: ({ payload }) => (payload.notes === undefined ? undefined : 'notes'),
  describe({ payload }) {
    if (payload.notes === undefined) return { summary: 'Job opened' };
    return payload.notes.trim() ? quoting('Notes', payload.notes) : { summary: 'Notes cleared' };
  },
};
