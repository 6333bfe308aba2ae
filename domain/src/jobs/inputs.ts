import { array, object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { allDiffer, checkedNumber, chosenId, timestampText, trimmedText, uuidText } from '../schemaParts';

export const jobSchema = object({
  id: uuidText(),
  clientId: chosenId('Choose a client.'),
  assigneeId: chosenId('Choose who does the job.'),
  description: trimmedText(LIMITS.descriptionLength).required('Describe the work.'),
  scheduledAt: timestampText().required('Choose a date and time.'),
  templateIds: array(uuidText().required())
    .max(LIMITS.formsPerJob, 'Attach at most ${max} forms.')
    .test('distinct', 'Attach each form once.', allDiffer),
});
export const jobPatchSchema = jobSchema
  .omit(['id'])
  .shape({ notes: string().strict().max(LIMITS.notesLength, 'Use at most ${max} characters.') })
  .partial();

export const reviewSchema = object({
  decision: string()
    .required()
    .oneOf(['accept', 'dismiss'] as const, 'The decision must be accept or dismiss.'),
  seen: checkedNumber((count) =>
    Number.isInteger(count) && count >= 0 ? undefined : 'seen must be a count.',
  ),
  /** The detail's `reviewVersion`, which also covers flags and work that another manager has decided. */
  reviewVersion: checkedNumber(() => undefined),
});

export type JobInput = InferType<typeof jobSchema>;
export type JobPatch = InferType<typeof jobPatchSchema>;
export type ReviewInput = InferType<typeof reviewSchema>;
