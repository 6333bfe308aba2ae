import { DAY, toTimestamp } from '@jobcard/domain';
import { sql, type SqlBool } from 'kysely';
import type { Database, Tables } from '../db/tables';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { removeBytesIfUnused } from './files';
import { pruneUnfinished } from './unfinished';

export const UNNAMED_KEPT = 30 * DAY;
const FILES_PER_RUN = 1_000;

/** Every record through which someone can reach an image, and its column of JSON. */
const NAMED_IN = [
  ['jobCards', 'card'],
  ['signedCards', 'card'],
  ['heldOps', 'op'],
  ['history', 'event'],
] as const;

type StoredFile = Pick<Tables['files'], 'companyId' | 'jobId' | 'id' | 'mediaKey'>;

async function isNamed(db: Database, { companyId, jobId, id }: StoredFile): Promise<boolean> {
  for (const [table, column] of NAMED_IN) {
    const record = await db
      .selectFrom(table)
      .select('jobId')
      .where('companyId', '=', companyId)
      .where('jobId', '=', jobId)
      .where(sql<SqlBool>`${sql.ref(column)} like ${`%${id}%`}`)
      .limit(1)
      .executeTakeFirst();
    if (record) return true;
  }
  return false;
}

/** Under the company's lock, so that neither the op nor the same bytes can arrive halfway through. */
function pruneIfUnnamed(context: Context, file: StoredFile): Promise<void> {
  const { companyId, id } = file;
  return writeCompany(context, companyId, async ({ db }) => {
    if (await isNamed(db, file)) {
      await db
        .updateTable('files')
        .set({ sessionHash: null })
        .where((row) => row.and({ companyId, id }))
        .execute();
      return;
    }
    await db
      .deleteFrom('files')
      .where((row) => row.and({ companyId, id }))
      .execute();
    await removeBytesIfUnused({ db, media: context.media }, file);
  });
}

/**
 * Deletes expired unfinished uploads, and old files that no op names. Age alone proves nothing, since an op
 * can wait for any length of time: the phone that sent the file must since have said that it has none left.
 */
export async function pruneFiles(context: Context): Promise<void> {
  await pruneUnfinished(context);
  const files = await context.db
    .selectFrom('files')
    .innerJoin('sessions', 'sessions.tokenHash', 'files.sessionHash')
    .select(['companyId', 'jobId', 'id', 'mediaKey'])
    .where('files.sessionHash', 'is not', null)
    .where('files.at', '<', toTimestamp(context.now() - UNNAMED_KEPT))
    .whereRef('sessions.lastHeardAt', '>', 'files.at')
    .where('sessions.waiting', '=', 0)
    .limit(FILES_PER_RUN)
    .execute();
  for (const file of files) await pruneIfUnnamed(context, file);
}
