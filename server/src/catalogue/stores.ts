import type { Page, Store, StoreInput } from '@jobcard/domain';
import { caseless, pageByName } from '../db/pageByName';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { refuseChangedRepeat } from '../repeatedCreates';

export function listStores(db: Database, companyId: string, page: PageQuery): Promise<Page<Store>> {
  const stores = db.selectFrom('stores').select(['id', 'name']).where('companyId', '=', companyId);
  return pageByName(stores, caseless('name'), page, ({ id, name }) => ({ id, name }));
}

export const findStore = ({ db, companyId }: CompanyWrite, id: string): Promise<Store | undefined> =>
  db
    .selectFrom('stores')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();

export async function createStore(write: CompanyWrite, input: StoreInput): Promise<Store> {
  const { db, companyId, changedAt } = write;
  const { id = write.newId(), name } = input;
  const earlier = await findStore(write, id);
  await refuseChangedRepeat(write, 'store', input, () => earlier?.name);
  if (earlier) return earlier;
  await db.insertInto('stores').values({ companyId, id, name, changedAt }).execute();
  return { id, name };
}

export async function renameStore(
  { db, companyId, changedAt }: CompanyWrite,
  id: string,
  name: string,
): Promise<Store> {
  const store = await db
    .updateTable('stores')
    .set({ name, changedAt })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returning(['id', 'name'])
    .executeTakeFirst();
  if (!store) throw errors.notFound('store');
  return store;
}
