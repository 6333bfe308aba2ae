import { countOf } from '@jobcard/domain';
import type { SyncView } from '../types/phone';

export interface SyncStatus {
  kind: 'offline' | 'syncing' | 'failed';
  text: string;
  detail?: string;
}

/** What the strip says. Null when all is well. */
export function syncStatus({ progress, problem, waiting, failed }: SyncView): SyncStatus | null {
  const waitingWords = `${countOf(waiting, 'change')} waiting`;
  const failedWords = failed > 0 ? `${countOf(failed, 'change')} failed` : undefined;
  // After a failed attempt, the next is not called syncing until something has got through.
  if (progress && (!problem || progress.done > 0 || progress.uploading)) {
    return { kind: 'syncing', text: `Syncing – ${progress.done} of ${progress.total} sent` };
  }
  if (problem?.kind === 'offline')
    return { kind: 'offline', text: `Offline – ${waitingWords}`, detail: failedWords };
  if (failedWords) return { kind: 'failed', text: `${failedWords} – tap to put right` };
  return problem && { kind: 'failed', text: `Sync failed – ${waitingWords}` };
}

/** `About 240 kB`, in the decimal units that data is sold in. */
export function formatData(bytes: number): string {
  if (bytes === 0) return 'None';
  const kilobytes = Math.ceil(bytes / 1000);
  return `About ${kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`}`;
}
