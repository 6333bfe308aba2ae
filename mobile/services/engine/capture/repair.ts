import { referencesOf } from '@jobcard/domain';
import type { JobView, OutboxItem } from '../../../types/phone';
import { Refusal } from '../refusal';
import { entryId, keeping, withOutcomes, withoutCompletion } from '../storage/entries';
import { describeWriteFailure } from '../storage/writeFailure';
import type { Workspace } from '../workspace';
import type { Plan } from './recorder';
import { removal } from './rows';

const failedItem = (job: JobView, itemId: string): OutboxItem | undefined =>
  job.outbox.find(({ id, lastError }) => id === itemId && lastError !== null);

export function retry(_workspace: Workspace, job: JobView, itemId: string): Plan | undefined {
  // A stalled item is tried by every sync, and keeps its mark so that a discard still voids it.
  if (failedItem(job, itemId)?.state !== 'failed') return undefined;
  return {
    revise: (outbox) => withOutcomes(outbox, (entry) => (entryId(entry) === itemId ? {} : undefined)),
  };
}

export function discard({ cache }: Workspace, job: JobView, itemId: string): Plan | undefined {
  const item = failedItem(job, itemId);
  if (!item) return undefined;
  // The client signed for neither a file nor their contact details, so the completion stands.
  if (item.kind === 'file' || referencesOf(item.op).clientId)
    return { revise: (outbox) => keeping(outbox, (entry) => entryId(entry) !== itemId) };

  // The server gave no verdict on a stalled row and may have it, so it is voided, not just forgotten.
  const { op } = item;
  const voided = item.state === 'stalled' && op.op === 'upsert' ? removal(job, op.entityId) : undefined;
  // A photo or signature takes its file with it, unless only a new caption had failed.
  const onServer = cache.jobs.get(job.id)?.card.photos.some(({ id }) => id === op.entityId);
  const dropped = onServer || op.op === 'delete' ? [itemId] : [itemId, op.entityId];
  return {
    changes: voided?.changes,
    revise: (outbox) => {
      const rest = keeping(voided?.revise?.(outbox) ?? outbox, (entry) => !dropped.includes(entryId(entry)));
      return withoutCompletion(rest, cache.cursor.epoch);
    },
  };
}

export function setAsideDamaged(
  { outbox, quarantine, ports, faults }: Workspace,
  jobId: string,
): Promise<void> {
  return outbox.mutex.runExclusive(async () => {
    await outbox.reread();
    if (outbox.unreadable.get(jobId) !== 'damaged') return;
    await outbox.setAside(jobId, quarantine, `${jobId}/${ports.newId()}`).catch((error: unknown) => {
      faults.record('Set damaged changes aside', error);
      throw new Refusal(`The damaged changes could not be set aside. ${describeWriteFailure(error)}`);
    });
  });
}
