import { DAY } from '@jobcard/domain';
import type { Database, Tables } from '../db/tables';

const JOB_NUMBERS_A_DAY = 1_000;
const FORM_VERSIONS_A_DAY = 100;

export interface Counters extends Pick<Tables['companies'], 'id' | 'changeClock' | 'lastJobNumber'> {
  /** The highest version number that any of its forms may have had. */
  lastVersion: number;
}

export async function countersIn(db: Database): Promise<Map<string, Counters>> {
  const rows = await db
    .selectFrom('companies')
    .select(['id', 'changeClock', 'lastJobNumber', 'versionFloor'])
    .select(({ selectFrom }) =>
      selectFrom('templates')
        .select(({ fn }) => fn.max('version').as('version'))
        .whereRef('companyId', '=', 'companies.id')
        .as('version'),
    )
    .execute();
  return new Map(
    rows.map(({ version, versionFloor, ...company }) => [
      company.id,
      { ...company, lastVersion: Math.max(version ?? 0, versionFloor) },
    ]),
  );
}

/** Skips the job numbers that may be on printed cards, and the form versions that phones may have answered. */
export async function skipCounters(
  db: Database,
  backedUp: Counters,
  replaced: Counters,
  lostMilliseconds: number,
): Promise<void> {
  const days = Math.max(1, Math.ceil(lostMilliseconds / DAY));
  await db
    .updateTable('companies')
    .set({
      changeClock: Math.max(backedUp.changeClock, replaced.changeClock),
      lastJobNumber: Math.max(backedUp.lastJobNumber + days * JOB_NUMBERS_A_DAY, replaced.lastJobNumber),
      versionFloor: Math.max(backedUp.lastVersion + days * FORM_VERSIONS_A_DAY, replaced.lastVersion),
    })
    .where('id', '=', backedUp.id)
    .execute();
}
