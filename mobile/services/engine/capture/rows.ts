import { LIMITS, quantityProblem, removalOf, type Change } from '@jobcard/domain';
import type { PartInput, PhotoInput, ProductInput } from '../../../types/capture';
import type { JobView } from '../../../types/phone';
import { Refusal } from '../refusal';
import { keeping } from '../storage/entries';
import type { Workspace } from '../workspace';
import type { Plan } from './recorder';

export const wasAdded = ({ cardWithAdditions: card }: JobView, rowId: string): boolean =>
  removalOf(card, rowId) !== undefined || card.voidedIds.includes(rowId);

/** Voids a row. Its own failed ops leave the outbox, and a photo that has not gone yet never goes. */
export function removal(job: JobView, rowId: string): Plan | undefined {
  const change = removalOf(job.cardWithAdditions, rowId);
  if (!change) return undefined;
  return {
    changes: [change],
    revise: (outbox) =>
      keeping(outbox, (entry) =>
        'op' in entry ? !(entry.failure && entry.op.entityId === rowId) : entry.id !== rowId,
      ),
  };
}

/** On a finished card, only what was added afterwards can still be changed. */
export function checkNotSigned(job: JobView, rowId: string): void {
  if (job.canAdd && removalOf(job.card, rowId))
    throw new Refusal('The client has signed for this. Only the office can change it.');
}

export function rowRemoval(_workspace: Workspace, job: JobView, rowId: string): Plan | undefined {
  checkNotSigned(job, rowId);
  return removal(job, rowId);
}

/** A new row, after the void of the one that it corrects. */
export function addition(job: JobView, change: Change, replaces: string | undefined): Plan {
  if (replaces === undefined) return { changes: [change] };
  checkNotSigned(job, replaces);
  const voided = removal(job, replaces);
  return { ...voided, changes: [...(voided?.changes ?? []), change] };
}

export function productLine({ cache }: Workspace, job: JobView, input: ProductInput): Plan | undefined {
  const { id, productId, storeId, quantity, replaces } = input;
  if (wasAdded(job, id)) return undefined;
  const problem = quantityProblem(quantity);
  if (problem) throw new Refusal(problem, 'quantity');
  if (!cache.stores.get(storeId)) throw new Refusal('Choose a store.', 'storeId');
  const corrected = job.cardWithAdditions.jobProducts.find(
    (line) => line.id === replaces && line.productId === productId,
  );
  const unitPriceCents = (corrected ?? cache.products.get(productId))?.unitPriceCents;
  if (typeof unitPriceCents !== 'number') throw new Refusal('Choose a product.', 'productId');
  const payload = { jobId: job.id, productId, storeId, quantity, unitPriceCents };
  return addition(job, { entity: 'jobProduct', entityId: id, op: 'upsert', payload }, replaces);
}

export function typedPart(_workspace: Workspace, job: JobView, input: PartInput): Plan | undefined {
  const { id, description, quantity, unitPriceCents, replaces } = input;
  if (wasAdded(job, id)) return undefined;
  if (description.trim() === '') throw new Refusal('Describe the part.', 'description');
  const problem = quantityProblem(quantity);
  if (problem) throw new Refusal(problem, 'quantity');
  const payload = { jobId: job.id, description, quantity, unitPriceCents };
  return addition(job, { entity: 'jobProduct', entityId: id, op: 'upsert', payload }, replaces);
}

export function photo(
  { clock }: Workspace,
  job: JobView,
  { id, sourceUri, caption, source }: PhotoInput,
): Plan | undefined {
  if (wasAdded(job, id)) return undefined;
  if (job.cardWithAdditions.photos.length >= LIMITS.photosPerJobOnPhone) {
    throw new Refusal(`A job can have at most ${LIMITS.photosPerJobOnPhone} photos. Remove one first.`);
  }
  const takenAt = clock.stamp();
  const payload = {
    jobId: job.id,
    takenAt,
    updatedAt: takenAt,
    caption: caption || undefined,
    ...(source === 'gallery' && { source }),
  };
  return {
    changes: [{ entity: 'photo', entityId: id, op: 'upsert', payload }],
    file: { id, kind: 'photo', sourceUri, summary: 'Photo image' },
  };
}
