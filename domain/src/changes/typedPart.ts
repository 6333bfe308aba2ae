import { object } from 'yup';
import { describeLine } from '../card/names';
import type { JobProduct } from '../card/types';
import { checkedNumber, nameText } from '../schemaParts';
import { priceProblem, quantityProblem } from '../text/typedNumbers';
import { fieldOf, id, isUpsertOf, nothing } from './fields';
import type { ChangeKind, UpsertOf } from './kind';
import { edited } from './lastWrite';
import { addLine, noteOverruled, replacing } from './rows';

interface Payload {
  jobId: string;
  description: string;
  quantity: number;
  /** Null leaves the price to a manager. */
  unitPriceCents: number | null;
}

export const partDescription = nameText('Say what the part is.');

const UNSTOCKED = { productId: null, storeId: null };

/** A part that is not in the catalogue. It moves no stock. */
export const typedPart: ChangeKind<UpsertOf<'jobProduct', Payload>> = {
  matches: (change) =>
    isUpsertOf('jobProduct')(change) &&
    fieldOf(change, 'description') !== undefined &&
    fieldOf(change, 'productId') == null,
  schema: object({
    jobId: id,
    description: partDescription,
    quantity: checkedNumber(quantityProblem).required(),
    unitPriceCents: checkedNumber(priceProblem).nullable().default(null),
  }),
  protocol: () => 2,
  references: () => ({ row: 'jobProduct' }),
  office: true,
  problem: nothing,
  // The first values stand, except that a part gets its price once.
  merge({ card }, { entityId, payload }, _context, log) {
    const { unitPriceCents } = payload;
    const unpriced = card.jobProducts.find((line) => line.unitPriceCents === null && line.id === entityId);
    if (!unpriced || unitPriceCents === null)
      return addLine(card, { id: entityId, ...payload, ...UNSTOCKED }, log);
    const priced = { ...unpriced, unitPriceCents };
    noteOverruled<JobProduct>(priced, payload, log);
    return edited(card, log, { jobProducts: replacing(card.jobProducts, unpriced, priced) });
  },
  replaces: nothing,
  describe: ({ payload }, _card, naming) => ({ summary: describeLine({ ...payload, ...UNSTOCKED }, naming) }),
};
