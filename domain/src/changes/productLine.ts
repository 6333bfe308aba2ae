import { object } from 'yup';
import { describeLine } from '../card/names';
import { checkedNumber } from '../schemaParts';
import { priceProblem, quantityProblem } from '../text/typedNumbers';
import { id, isUpsertOf, nothing } from './fields';
import type { ChangeKind, UpsertOf } from './kind';
import { addLine } from './rows';
import { typedPart } from './typedPart';

interface Payload {
  jobId: string;
  productId: string;
  storeId: string;
  quantity: number;
  unitPriceCents: number;
}

/** A product from the catalogue, at the price that the phone had. */
export const productLine: ChangeKind<UpsertOf<'jobProduct', Payload>> = {
  matches: (change) => isUpsertOf('jobProduct')(change) && !typedPart.matches(change),
  schema: object({
    jobId: id,
    productId: id,
    storeId: id,
    quantity: checkedNumber(quantityProblem).required(),
    unitPriceCents: checkedNumber(priceProblem).required(),
  }),
  protocol: () => 1,
  references: ({ payload: { productId, storeId } }) => ({ row: 'jobProduct', productId, storeId }),
  office: true,
  problem: nothing,
  merge: ({ card }, { entityId, payload }, _context, log) => addLine(card, { id: entityId, ...payload }, log),
  replaces: nothing,
  describe: ({ payload }, _card, naming) => ({ summary: describeLine(payload, naming) }),
};
