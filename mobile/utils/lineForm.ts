import {
  formatCentsPlain,
  parseQuantity,
  parseRand,
  partDescription,
  understood,
  type JobProduct,
  type Parsed,
} from '@jobcard/domain';
import { boolean, object, string } from 'yup';
import { typedText } from './schemas';

export type LineFields = {
  id: string;
  /** A part that is not in the catalogue has a description and a price, in place of a product and a store. */
  typed: boolean;
  productId: string;
  storeId: string;
  description: string;
  price: string;
  quantity: string;
};

export const parseOptionalPrice = (typed: string): Parsed<number | null> =>
  typed.trim() === '' ? understood(null) : parseRand(typed);

export const lineFieldsOf = (line: JobProduct | undefined): Omit<LineFields, 'id' | 'storeId'> => ({
  typed: line?.productId === null,
  productId: line?.productId ?? '',
  description: line?.description ?? '',
  price:
    line?.productId === null && line.unitPriceCents !== null ? formatCentsPlain(line.unitPriceCents) : '',
  quantity: String(line?.quantity ?? 1),
});

export const lineSchema = object({
  typed: boolean(),
  quantity: typedText(parseQuantity),
  storeId: string().when('typed', {
    is: false,
    then: (id) => id.required('Choose the store that it came from.'),
  }),
  description: string().when('typed', {
    is: true,
    then: () => partDescription,
  }),
  price: string().when('typed', { is: true, then: () => typedText(parseOptionalPrice) }),
});
