import {
  formsOn,
  jobOpenedBy,
  referencesOf,
  signOffIn,
  UNNUMBERED,
  type Change,
  type RecoveredRecords,
  type SignedSummary,
} from '@jobcard/domain';
import type { OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

// What a phone can tell a restored server of a job. It looks in its cache, then in the job's own ops.
// Where a lost cache leaves neither, a placeholder still gets the work to a manager.

export type JobOps = [OpEntry, ...OpEntry[]];

const distinct = <T>(rows: T[], keyOf: (row: T) => string): T[] => [
  ...new Map(rows.map((row) => [keyOf(row), row])).values(),
];

export const summaryIn = (ops: OpEntry[]): SignedSummary | undefined =>
  ops.flatMap(({ op }) => signOffIn(op)?.summary ?? []).at(-1);

function productsAndStores(
  { cache }: Workspace,
  ops: JobOps,
  toldEarlier: RecoveredRecords | undefined,
): Pick<RecoveredRecords, 'products' | 'stores'> {
  const signedLines = summaryIn(ops)?.lines ?? [];
  const products = new Map(toldEarlier?.products.map((product) => [product.id, product]));
  const stores = new Map(toldEarlier?.stores.map((store) => [store.id, store]));
  for (const { op } of ops) {
    const { productId, storeId } = referencesOf(op);
    if (storeId && !stores.has(storeId))
      stores.set(storeId, { id: storeId, name: cache.stores.get(storeId)?.name ?? 'Unknown store' });
    if (!productId || products.has(productId)) continue;
    const known = cache.products.get(productId) ?? signedLines.find(({ id }) => id === op.entityId);
    products.set(productId, {
      id: productId,
      sku: known?.sku || 'UNKNOWN',
      name: known?.name ?? 'Unknown product',
      unit: known?.unit || 'each',
      unitPriceCents: known?.unitPriceCents ?? 0,
    });
  }
  return { products: [...products.values()], stores: [...stores.values()] };
}

/** The change that makes a job again, with the products, stores and form versions that its ops name. */
export function recoveredJob(workspace: Workspace, jobId: string, ops: JobOps): Change {
  const { cache, views, userId } = workspace;
  const { findTemplate } = views;
  const opened = ops.map(({ op }) => jobOpenedBy(op, userId)).find(Boolean);
  const cached = cache.jobs.get(jobId)?.card;
  const card = cached ?? opened?.card;
  const { id, name, address } = (card && cache.clients.get(card.clientId)) ??
    opened?.client ??
    summaryIn(ops)?.client ?? { id: jobId, name: 'Unknown client', address: '' };
  const forms = [
    ...(opened?.recovered?.templates ?? []),
    ...(card ? formsOn(card, findTemplate).map(({ template }) => template) : []),
    ...ops
      .flatMap(({ op }) => referencesOf(op).forms ?? [])
      .flatMap((form) => findTemplate(form.id, form.version) ?? []),
  ].map((form) => ({ id: form.id, name: form.name, version: form.version, fields: form.fields }));
  const payload = {
    jobId,
    description: card?.description ?? 'Recovered from a phone',
    openedAt: card?.scheduledAt ?? ops[0].savedAt,
    client: { id, name, address: address || 'Unknown address' },
    templateIds: card?.templateIds.filter((templateId) => forms.some((form) => form.id === templateId)) ?? [],
    recovered: {
      number: opened?.recovered?.number ?? cached?.number ?? UNNUMBERED,
      ...productsAndStores(workspace, ops, opened?.recovered),
      templates: distinct(forms, (form) => `${form.id}/${form.version}`),
    },
  };
  return { entity: 'callOut', entityId: jobId, op: 'upsert', payload };
}
