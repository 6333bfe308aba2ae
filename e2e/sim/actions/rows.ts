import type { Answer } from '../handset';
import { sampleJpeg } from '../ports';
import type { Row, Work } from '../work';
import { edit, giveUp, itemCarries, type Visit } from './save';

/** The row's image and its failed ops go with it. */
function letRowGo(visit: Visit, rowId: string | undefined, answer: Answer): void {
  if (answer === 'refused') return;
  const failed = visit.job.outbox.filter(
    (item) => item.lastError !== null && item.kind === 'op' && item.op.entityId === rowId,
  );
  giveUp(
    visit,
    (entry) =>
      (entry.work.kind === 'file' && entry.work.id === rowId) ||
      failed.some((item) => itemCarries(item, entry)),
  );
}

/** Adds a row, after removing the one that it corrects. */
export async function addRow(
  visit: Visit,
  name: string,
  row: Row,
  replaces: string | undefined,
  call: () => Promise<void>,
): Promise<void> {
  const works: Work[] = replaces ? [{ kind: 'void', id: replaces }, row] : [row];
  letRowGo(visit, replaces, await edit(visit, name, works, call));
}

export async function addProduct(visit: Visit, replaces?: string): Promise<void> {
  const { world, handset, job } = visit;
  const { random, stage } = world;
  const { products, stores } = handset.app.view().catalogue;
  const id = random.uuid();
  const line = {
    productId:
      random.pick([...products.values()].filter(({ name }) => name.startsWith('Valve')))?.id ??
      stage.productIds[0],
    storeId: random.pick(stores)?.id ?? stage.storeIds[0],
    quantity: world.newQuantity(),
  };
  const values: typeof line & { unitPriceCents?: number | null } = { ...line };
  await addRow(visit, 'add a product', { kind: 'jobProduct', id, values }, replaces, () =>
    handset.app.capture.addProduct(job.id, { id, replaces, ...line }),
  );
  const shown = handset.job(job.id)?.cardWithAdditions.jobProducts.find((row) => row.id === id);
  if (shown) values.unitPriceCents = shown.unitPriceCents;
}

export async function typePart(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const id = world.random.uuid();
  const values = {
    description: `Part ${world.serial()}.`,
    quantity: world.newQuantity(),
    unitPriceCents: world.random.chance(0.5) ? null : world.random.int(0, 9_000),
  };
  await addRow(visit, 'type a part', { kind: 'jobProduct', id, values }, undefined, () =>
    handset.app.capture.addPart(job.id, { id, ...values }),
  );
}

export const replaceProduct = (visit: Visit): Promise<void> =>
  addProduct(visit, visit.world.random.pick(visit.job.card.jobProducts)?.id);

export async function addPhoto(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const id = world.random.uuid();
  const bytes = sampleJpeg(id, world.random.pick([0, 10_000, 70_000]));
  const source = world.random.chance(0.2) ? 'gallery' : 'camera';
  const sourceUri = handset.device.files.capture(bytes);
  const works: Work[] = [
    { kind: 'photo', id, values: {} },
    { kind: 'file', id, bytes },
  ];
  await edit(visit, 'add a photo', works, () =>
    handset.app.capture.addPhoto(job.id, { id, sourceUri, source }),
  );
  handset.device.files.cache.clear();
}

export async function removeRow(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const row = world.random.pick([...job.card.timeEntries, ...job.card.jobProducts, ...job.card.photos]);
  if (!row) return addProduct(visit);
  const answer = await edit(visit, 'remove a row', [{ kind: 'void', id: row.id }], () =>
    handset.app.capture.removeRow(job.id, row.id),
  );
  letRowGo(visit, row.id, answer);
}
