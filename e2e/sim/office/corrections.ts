import type { Change, JobDetail } from '@jobcard/domain';
import { someSpan } from '../actions/time';
import { differences, type Bill, type Line, type Time } from '../bill';
import type { Work } from '../work';
import type { World } from '../world';
import { changeJob, enter, pageOf } from './desk';

interface Correction {
  name: string;
  changes: Change[];
  works: Work[];
  /** The row that the manager takes off the card, if any, and the one that they put on it. */
  old: Time | Line | undefined;
  row: Time | Line;
}

const billOf = (row: Time | Line | undefined): Bill => ({
  client: { id: '' },
  timeEntries: row && 'start' in row ? [row] : [],
  jobProducts: row && 'quantity' in row ? [row] : [],
});

function correct(
  world: World,
  jobId: string,
  { name, changes, works, old, row }: Correction,
): Promise<boolean> {
  const request = { url: `/jobs/${jobId}/corrections`, body: { changes }, jobId, mayBeInvalid: /overlaps/ };
  return changeJob(world, name, { method: 'POST', ...request }, ({ status }) => {
    for (const work of works) enter(world, jobId, work);
    // What is added to an open job is for the client to sign for.
    if (status !== 'completed') return world.journal.count('action', 'office: change an open job');
    world.ledger.saw(jobId, differences(billOf(old), billOf(row)));
    world.record.officeDid({ kind: 'decision', jobId });
  });
}

/** Adds time or a product to a card, often in place of a row that the page shows. */
export async function addOrReplace(world: World, jobId: string): Promise<void> {
  const { random, office } = world;
  const page = await pageOf(world, jobId);
  const id = random.uuid();
  const line = {
    productId: world.some('products'),
    storeId: world.some('stores'),
    quantity: world.newQuantity(),
    unitPriceCents: 500,
  };
  const work = random.chance(0.3)
    ? ({ kind: 'timeEntry', id, values: someSpan(world) } as const)
    : ({ kind: 'jobProduct', id, values: line } as const);
  const { kind: entity, values: row } = work;
  const rows: ((Time | Line) & { id: string })[] =
    entity === 'timeEntry' ? page.timeEntries : page.jobProducts;
  const old = random.chance(0.6) ? random.pick(rows) : undefined;
  const addition = { entity, entityId: id, op: 'upsert', payload: { jobId, ...row } } as Change;
  if (!old)
    return void (await correct(world, jobId, {
      name: 'add a row',
      changes: [addition],
      works: [work],
      old,
      row,
    }));

  const { voidedIds, timeEntries, jobProducts } = await office.must<JobDetail>('GET', `/jobs/${jobId}`);
  const changes: Change[] = [{ entity, entityId: old.id, op: 'delete', payload: { jobId } }, addition];
  const works: Work[] = [{ kind: 'void', id: old.id }, work];
  const present = [...timeEntries, ...jobProducts].find((one) => one.id === old.id);
  const done = await correct(world, jobId, { name: 'replace a row', changes, works, old: present, row });
  if (!voidedIds.includes(old.id)) return;
  if (done) world.journal.breach('billing', 'A row was replaced twice, and both replacements stand.', jobId);
  else world.journal.count('outcome', 'second replacement refused');
}

export async function priceParts(world: World, { id: jobId, jobProducts }: JobDetail): Promise<void> {
  for (const old of jobProducts.filter(({ unitPriceCents }) => unitPriceCents === null)) {
    const { id, description, quantity } = old;
    const row = { description, quantity, unitPriceCents: world.random.int(100, 9_000) };
    const changes = [
      { entity: 'jobProduct', entityId: id, op: 'upsert', payload: { jobId, ...row } } as Change,
    ];
    const works: Work[] = [{ kind: 'price', id, unitPriceCents: row.unitPriceCents }];
    await correct(world, jobId, { name: 'price a part', changes, works, old, row });
  }
}
