import { searchWords, type Page, type Store, type StoreInput } from '@jobcard/domain';
import { caseless, pageByName } from '../db/pageByName';
import type { Database } from '../db/tables';
import type { CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import type { PageQuery } from '../http/listQuery';
import { refuseChangedRepeat } from '../repeatedCreates';

/** A page of products carries each one's level in every store. */
const MAX_STORES = 500;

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

const allStores = ({ db, companyId }: CompanyWrite): Promise<Store[]> =>
  db.selectFrom('stores').select(['id', 'name']).where('companyId', '=', companyId).execute();

const nameKey = (name: string): string => searchWords(name).join(' ');

/** Technicians choose a store by its name alone. */
function refuseTakenName(others: Store[], name: string): void {
  const key = nameKey(name);
  const holder = others.find((store) => nameKey(store.name) === key);
  if (holder) throw errors.taken('name', `There is already a store called ${holder.name}.`);
}

export async function createStore(write: CompanyWrite, input: StoreInput): Promise<Store> {
  const { db, companyId, changedAt } = write;
  const { id = write.newId(), name } = input;
  const stores = await allStores(write);
  const earlier = stores.find((store) => store.id === id);
  await refuseChangedRepeat(write, 'store', input, () => earlier?.name);
  if (earlier) return earlier;
  if (stores.length >= MAX_STORES) throw errors.conflict(`A company can have at most ${MAX_STORES} stores.`);
  refuseTakenName(stores, name);
  await db.insertInto('stores').values({ companyId, id, name, changedAt }).execute();
  return { id, name };
}

export async function renameStore(write: CompanyWrite, id: string, name: string): Promise<Store> {
  const { db, companyId, changedAt } = write;
  const stores = await allStores(write);
  const before = stores.find((store) => store.id === id);
  if (!before) throw errors.notFound('store');
  if (before.name === name) return before;
  refuseTakenName(
    stores.filter((store) => store !== before),
    name,
  );
  await db
    .updateTable('stores')
    .set({ name, changedAt })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return { id, name };
}
