import type { Client } from '../records';
import { lineName, type Naming } from './names';
import { isFinished } from './status';
import type { JobCard, Rates } from './types';

// What the server adds to a card as it stores it. A phone does the same to know its card without fetching it.

/** A finished card keeps the rates and names of its day, so that later edits in the office leave it alone. */
export function withKeptRecords(
  { card, client: { name, address } }: { card: JobCard; client: Pick<Client, 'name' | 'address'> },
  { hourlyRateCents, vatRate }: Rates,
  catalogue: Pick<Naming, 'findProduct'>,
): JobCard {
  if (!isFinished(card.status)) return card;
  return {
    ...card,
    rates: card.rates ?? { hourlyRateCents, vatRate },
    keptClient: card.keptClient ?? { name, address },
    jobProducts: card.jobProducts.map((line) =>
      line.keptName || line.productId === null ? line : { ...line, keptName: lineName(line, catalogue) },
    ),
  };
}

/** Gives photos and the signature their keys, once their files have arrived. */
export function withFileKeys(card: JobCard, arrivedIds: ReadonlySet<string>): JobCard {
  const { photos, signature } = card;
  return {
    ...card,
    photos: photos.map((photo) => (arrivedIds.has(photo.id) ? { ...photo, remoteKey: photo.id } : photo)),
    signature:
      signature && arrivedIds.has(signature.id) ? { ...signature, imageKey: signature.id } : signature,
  };
}
