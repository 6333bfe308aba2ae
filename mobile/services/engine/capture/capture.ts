import type { SubscriptionStatus } from '@jobcard/domain';
import type { Capture } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import type { Workspace } from '../workspace';
import { answerChanges, captionChanges, contactChanges, notesChanges } from './fields';
import { completion, location, start } from './progress';
import type { Plan, Recorder } from './recorder';
import { discard, retry, setAsideDamaged } from './repair';
import { photo, productLine, removal } from './rows';
import { manualEntry, timerStart, timerStops } from './time';

type Action = (workspace: Workspace, job: JobView) => Plan | undefined;

/** `recorder` throws a `Refusal` while nobody is signed in. */
export function createCapture(recorder: () => Recorder, subscription: () => SubscriptionStatus): Capture {
  const through =
    (method: 'edit' | 'save') =>
    async (jobId: string, action: Action): Promise<void> => {
      const current = recorder();
      await current[method](jobId, (job) => action(current.workspace, job));
    };
  const edit = through('edit');
  const save = through('save');

  return {
    startJob: (jobId) => edit(jobId, (workspace, job) => start(workspace, job, subscription())),
    stampLocation: (jobId, moment, position) =>
      save(jobId, (workspace, job) => location(workspace, job, moment, position)),
    saveNotes: (jobId, notes) =>
      edit(jobId, (workspace, job) => ({ changes: notesChanges(workspace, job, notes) })),
    saveContact: (jobId, typed) =>
      edit(jobId, (workspace, job) => ({ changes: contactChanges(workspace, job, typed) })),
    startTimer: (jobId, billable) => edit(jobId, (workspace, job) => timerStart(workspace, job, billable)),
    stopTimer: (jobId) => edit(jobId, (workspace, job) => ({ changes: timerStops(workspace, job) })),
    addTime: (jobId, input) => edit(jobId, (workspace, job) => manualEntry(workspace, job, input)),
    addProduct: async (jobId, input) => {
      const { cache, catalogueReady } = recorder().workspace;
      if (!cache.catalogueLoaded) await catalogueReady;
      await edit(jobId, (workspace, job) => productLine(workspace, job, input));
    },
    removeRow: (jobId, rowId) => edit(jobId, (_workspace, job) => removal(job, rowId)),
    saveAnswers: (jobId, templateId, answers) =>
      edit(jobId, (workspace, job) => ({ changes: answerChanges(workspace, job, templateId, answers) })),
    addPhoto: (jobId, input) => edit(jobId, (workspace, job) => photo(workspace, job, input)),
    saveCaption: (jobId, photoId, caption) =>
      edit(jobId, (workspace, job) => ({ changes: captionChanges(workspace, job, photoId, caption) })),
    completeJob: (jobId, input) => edit(jobId, (workspace, job) => completion(workspace, job, input)),
    retry: (jobId, itemId) => save(jobId, (_workspace, job) => retry(job, itemId)),
    discard: (jobId, itemId) => save(jobId, (workspace, job) => discard(workspace, job, itemId)),
    setAsideDamaged: async (jobId) => setAsideDamaged(recorder().workspace, jobId),
  };
}
