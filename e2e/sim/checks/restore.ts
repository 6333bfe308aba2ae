import { isDeepStrictEqual } from 'node:util';
import type { JobDetail, Page, SavedExport, User } from '@jobcard/domain';
import { rowsOf } from '../bill';
import { listJobIds } from '../office/desk';
import type { World } from '../world';

// Check 8: a restore undoes nothing that must stand.

interface Standing {
  /** Each invoiced job's number, client and rows, by its id. */
  invoiced: Record<string, string[]>;
  exports: string[];
  deactivated: string[];
}

export async function whatMustStand(world: World): Promise<Standing> {
  const { office } = world;
  const invoiced: Standing['invoiced'] = {};
  for (const id of await listJobIds(world, 'status=invoiced')) {
    const job = await office.must<JobDetail>('GET', `/jobs/${id}`);
    invoiced[id] = [job.number, job.clientId, ...rowsOf(job)];
  }
  const { items: exports } = await office.must<Page<SavedExport>>('GET', '/exports');
  const { items: users } = await office.must<Page<User>>('GET', '/users');
  return {
    invoiced,
    exports: exports.map(({ id }) => id),
    deactivated: users.filter(({ active }) => !active).map(({ id }) => id),
  };
}

export async function checkCarriedOver(world: World, before: Standing): Promise<void> {
  const after = await whatMustStand(world);
  const lost = {
    'an invoiced job': Object.entries(before.invoiced).some(
      ([id, bill]) => !isDeepStrictEqual(after.invoiced[id], bill),
    ),
    'a saved export': before.exports.some((id) => !after.exports.includes(id)),
    'a deactivation': before.deactivated.some((id) => !after.deactivated.includes(id)),
  };
  for (const [what, isLost] of Object.entries(lost))
    if (isLost)
      world.journal.breach('restores', `A restore undid ${what}, though the old database could be read.`);
}

/** Its user may have been deactivated since the backup. */
export async function checkOldSessionOnlySyncs({ stage, journal }: World): Promise<void> {
  const headers = { authorization: `Bearer ${stage.admin.accessToken}` };
  const { statusCode } = await stage.server.app.inject({ url: '/jobs', headers });
  if (statusCode !== 401) journal.breach('restores', 'A session from the backup can still use the office.');
}
