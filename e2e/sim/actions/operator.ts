import { toTimestamp } from '@jobcard/domain';
import { prune } from '../../../server/src/serve/housekeeping';
import { checkCarriedOver, checkOldSessionOnlySyncs, whatMustStand } from '../checks/restore';
import { listJobIds } from '../office/desk';
import type { Snapshot } from '../server';
import type { World } from '../world';

export interface Backup {
  snapshot: Snapshot;
  at: number;
  order: number;
  listed: World['listed'];
  deactivated: string[];
}

export function backUp(world: World): void {
  world.backup = {
    snapshot: world.stage.server.snapshot(),
    at: world.clock.now(),
    order: world.record.next(),
    listed: world.listed,
    deactivated: [...world.reactivateAt.keys()],
  };
  world.journal.count('action', 'back up');
  world.journal.note('the server is backed up');
}

export async function restore(world: World, backup: Backup, diskLost: boolean): Promise<void> {
  const before = diskLost ? undefined : await whatMustStand(world);
  const jobIdsInReview = await listJobIds(world, 'needsReview=true');
  await world.stage.server.restore(backup.snapshot, toTimestamp(backup.at), diskLost);
  await (before ? checkCarriedOver(world, before) : checkOldSessionOnlySyncs(world));

  const keptJobIds = await listJobIds(world);
  world.record.restoreTo(backup.order, {
    diskLost,
    keptJobIds,
    jobIdsInReview,
    carriedJobIds: Object.keys(before?.invoiced ?? {}),
  });
  world.listed = { ...backup.listed, jobs: keptJobIds };
  for (const userId of backup.deactivated)
    if (!world.reactivateAt.has(userId)) world.reactivateAt.set(userId, world.clock.now());
}

export async function pruneServer({ stage, journal }: World): Promise<void> {
  await prune(stage.server.app.context);
  journal.count('action', 'prune');
  journal.note('the server prunes');
}
