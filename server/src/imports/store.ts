import type { ImportList } from '@jobcard/domain';
import { sql, type CompiledQuery } from 'kysely';
import type { Database, Tables } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { pacer } from '../reports/pace';

/** Few enough that the statement is short, and so is prepared once for the whole import. */
const ROWS_PER_STATEMENT = 25;

/** Stands for the change clock's reading, which is not known until the lock is held. No other value is negative. */
export const READING_TO_COME = -1;

/**
 * Builds the statements that store these rows, and gives the function that runs them.
 * Building them takes longer than running them, so it is done before the company's lock is taken.
 */
export async function prepareUpserts<Saved>(
  db: Database,
  list: ImportList,
  records: Saved[],
  rowOf: (record: Saved) => Tables[ImportList],
): Promise<(write: CompanyWrite) => Promise<void>> {
  const pause = pacer();
  const statements: CompiledQuery[] = [];
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const rows = records.slice(start, start + ROWS_PER_STATEMENT).map(rowOf);
    const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'companyId' && column !== 'id');
    const newValues = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
    const upsert = db
      .insertInto(list)
      .values(rows)
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(newValues));
    statements.push(upsert.compile());
    await pause();
  }
  return async (write) => {
    for (const statement of statements) {
      const parameters = statement.parameters.map((value) =>
        value === READING_TO_COME ? write.changedAt : value,
      );
      await write.db.executeQuery({ ...statement, parameters });
    }
  };
}
