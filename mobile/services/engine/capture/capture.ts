import type { SubscriptionStatus } from '@jobcard/domain';
import type { Capture } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import type { Workspace } from '../workspace';
import { callOut } from './callOut';
import { addedNote, answers, caption, contact, notes } from './fields';
import { leaveJob, location, start } from './progress';
import type { Plan, Recorder } from './recorder';
import { discard, retry, setAsideDamaged } from './repair';
import { photo, productLine, rowRemoval, typedPart } from './rows';
import { completion } from './signOff';
import { manualEntry, timerStart, timerStop } from './time';

type Action<Args extends unknown[]> = (workspace: Workspace, job: JobView, ...args: Args) => Plan | undefined;

/** `recorder` throws a `Refusal` while nobody is signed in. */
export function createCapture(recorder: () => Recorder, subscription: () => SubscriptionStatus): Capture {
  const through =
    <Args extends unknown[]>(method: 'edit' | 'add' | 'save', action: Action<Args>) =>
    async (jobId: string, ...args: Args): Promise<void> => {
      const current = recorder();
      await current[method](jobId, (job) => action(current.workspace, job, ...args));
    };
  const withCatalogue =
    <Args extends unknown[]>(call: (...args: Args) => Promise<void>) =>
    async (...args: Args): Promise<void> => {
      const { cache, catalogueReady } = recorder().workspace;
      if (!cache.catalogueLoaded) await catalogueReady;
      await call(...args);
    };

  return {
    openCallOut: async (input) => {
      const current = recorder();
      await current.open(callOut(current.workspace, input, subscription()));
    },
    startJob: through('edit', (workspace, job, options?: { timer?: boolean }) =>
      start(workspace, job, subscription(), options?.timer),
    ),
    stampLocation: through('save', location),
    saveNotes: through('edit', notes),
    addNote: through('add', addedNote),
    saveContact: through('edit', contact),
    startTimer: through('edit', timerStart),
    stopTimer: through('edit', timerStop),
    addTime: through('add', manualEntry),
    addProduct: withCatalogue(through('add', productLine)),
    addPart: through('add', typedPart),
    removeRow: through('add', rowRemoval),
    saveAnswers: through('edit', answers),
    addPhoto: through('add', photo),
    saveCaption: through('add', caption),
    completeJob: withCatalogue(through('edit', completion)),
    leaveJob: async (jobId) => leaveJob(recorder().workspace, jobId),
    retry: through('save', retry),
    discard: through('save', discard),
    setAsideDamaged: async (jobId) => setAsideDamaged(recorder().workspace, jobId),
  };
}
