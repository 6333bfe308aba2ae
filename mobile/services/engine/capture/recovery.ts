import {
  formsOn,
  jobOpenedBy,
  readOp,
  referencesOf,
  describeChange,
  type OutboxOp,
  type RecoveredRecords,
} from '@jobcard/domain';
import type { OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

const distinct = <T>(values: (T | undefined)[]): T[] =>
  [...new Set(values)].filter((value) => value !== undefined);

/** The products, stores and form versions that a job's work names, as this phone knows them. */
function recordsNamed(
  { cache, views }: Workspace,
  ops: OpEntry[],
  formsOnCard: RecoveredRecords['templates'],
): Omit<RecoveredRecords, 'number'> {
  const named = ops.map(({ op }) => referencesOf(op));
  const products = distinct(named.map(({ productId = '' }) => cache.products.get(productId)));
  const stores = distinct(named.map(({ storeId = '' }) => cache.stores.get(storeId)));
  const forms = named.flatMap(({ forms = [] }) =>
    forms.map(({ id, version }) => views.findTemplate(id, version)),
  );
  return {
    products: products.map(({ id, sku, name, unit, unitPriceCents }) => ({
      id,
      sku,
      name,
      unit,
      unitPriceCents,
    })),
    stores: stores.map(({ id, name }) => ({ id, name })),
    templates: distinct([...formsOnCard, ...forms]).map(({ id, name, version, fields }) => ({
      id,
      name,
      version,
      fields,
    })),
  };
}

/** Undefined when a damaged cache has left the phone too little to say what the job was. */
function recoveryOp(workspace: Workspace, jobId: string, work: OpEntry[]): OutboxOp | undefined {
  const { cache, views, userId, ports } = workspace;
  const opened = work[0] && jobOpenedBy(work[0].op, userId);
  const card = cache.jobs.get(jobId)?.card ?? opened?.card;
  const client = (card && cache.clients.get(card.clientId)) ?? opened?.client;
  if (!card || !client) return undefined;
  const forms = formsOn(card, views.findTemplate).map(({ template }) => template);
  const payload = {
    jobId,
    description: card.description,
    openedAt: card.scheduledAt,
    client: { id: client.id, name: client.name, address: client.address },
    templateIds: card.templateIds.filter((id) => forms.some((form) => form.id === id)),
    recovered: { number: card.number, ...recordsNamed(workspace, work, forms) },
  };
  const read = readOp({ id: ports.newId(), entity: 'callOut', entityId: jobId, op: 'upsert', payload });
  return read.ok ? read.value : undefined;
}

async function addRecoveryOp(workspace: Workspace, jobId: string): Promise<void> {
  const { outbox, views, userId } = workspace;
  const stored = outbox.of(jobId);
  const earlier = stored.ops.find(({ op }) => jobOpenedBy(op, userId)?.recovered);
  const work = stored.ops.filter((entry) => entry !== earlier);
  const [first] = work;
  const op = first && recoveryOp(workspace, jobId, work);
  if (!op || JSON.stringify(op.payload) === JSON.stringify(earlier?.op.payload)) return;
  const entry = {
    op,
    seq: first.seq,
    savedAt: first.savedAt,
    summary: describeChange(op, undefined, views.naming),
  };
  await outbox.commit(jobId, { ...stored, ops: [entry, ...work] });
}

/**
 * A restored server may lack a job, or something that its work names. This puts what the phone knows of
 * them ahead of each job's ops. Call it before a full pull drops that knowledge. Repeating it is harmless.
 */
export async function addRecoveryOps(workspace: Workspace): Promise<void> {
  const { outbox } = workspace;
  for (const jobId of [...outbox.jobs.keys()])
    await outbox.mutex.runExclusive(() => addRecoveryOp(workspace, jobId));
}
