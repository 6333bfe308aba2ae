import { addRecoveryOps } from '../capture/recovery';
import { isConfirmed, isRefused, type KnownServer } from '../storage/entries';
import type { Workspace } from '../workspace';

/** Release 0.1.0's server knows nothing of recovered work, and gets it again unmarked. */
export const takesRecoveredWork = (protocol: number): boolean => protocol > 1;

export function mayBeRestored(
  { cache: { cursor }, outbox }: Workspace,
  { epoch, protocol }: KnownServer,
): boolean {
  // A phone that has lost its cursor cannot tell, and its unsent work may be for a job that the backup lacks.
  if (cursor.epoch === null)
    return outbox.entries().some((entry) => !isConfirmed(entry, epoch) && !isRefused(entry));
  // No release opens a later one's data, so an older protocol means older data, even in a copy that kept its epoch.
  return epoch !== cursor.epoch || protocol < cursor.protocol;
}

/**
 * Runs before each push from the news of a restore until its full pull ends, and once more before that drops
 * the rows which the server has lost. Work that is captured meanwhile may name those too.
 */
export async function prepareRecovery(workspace: Workspace): Promise<void> {
  const { restored, protocol } = workspace.cache.cursor;
  if (restored && takesRecoveredWork(protocol)) await addRecoveryOps(workspace);
}
