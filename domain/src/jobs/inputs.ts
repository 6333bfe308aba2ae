import { array, boolean, object, string, type InferType } from 'yup';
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
  .shape({
    notes: string().strict().max(LIMITS.notesLength, 'Use at most ${max} characters.'),
    /** The notes that the page showed. Notes that have changed since are not replaced. */
    seenNotes: string().strict(),
  })
  .partial();

const version = checkedNumber(() => undefined);

export const reviewSchema = object({
  decision: string()
    .required()
    .oneOf(
      ['accept', 'dismiss', 'follow_up', 'already_invoiced'] as const,
      'The decision must be accept or dismiss, or else follow_up or already_invoiced.',
    ),
  seen: checkedNumber((count) =>
    Number.isInteger(count) && count >= 0 ? undefined : 'seen must be a count.',
  ),
  /** The detail's `reviewVersion`, which also covers flags and work that another manager has decided. */
  reviewVersion: version.when('keep', {
    is: Array.isArray,
    then: (given) => given.required('Give the reviewVersion of the bill that was shown.'),
  }),
  /** With Accept: the manager has seen the resulting bill, and these of its time entries and lines stand. */
  keep: array(uuidText().required()).max(LIMITS.rowsPerJob, 'Keep at most ${max} lines.'),
  /** With Accept: the client to bill instead. */
  clientId: uuidText(),
});

export const liftRecoveredSchema = object({
  jobIds: array(uuidText().required()).required().max(200, 'Give at most ${max} jobs at a time.'),
  /** Whether these jobs were invoiced before the restore. */
  invoiced: boolean().strict().required(),
});

export type JobInput = InferType<typeof jobSchema>;
export type JobPatch = InferType<typeof jobPatchSchema>;
export type ReviewInput = InferType<typeof reviewSchema>;
export type LiftRecoveredInput = InferType<typeof liftRecoveredSchema>;
