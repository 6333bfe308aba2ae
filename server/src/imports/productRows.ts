import {
  formatRand,
  productPatchSchema,
  refused,
  understood,
  type Parsed,
  type Product,
} from '@jobcard/domain';
import { INACTIVE, inactiveTest, readCode } from './cells';
import { checkValues, type Entry, type RowReader } from './plan';
import { priceReader, sellingPriceColumns, type PriceColumn } from './prices';
import { firstText, type Row } from './sheet';
import { columnsNamed, type Heading, type HeadingRules } from './table';

export type ProductValues = Pick<Product, 'sku'> & Partial<Pick<Product, 'name' | 'unit' | 'unitPriceCents'>>;

export interface ProductEntry extends Entry<ProductValues> {
  /** Names a new product whose name is blank. */
  description?: string;
}

const SKU = `sku skucode productsku itemsku itemcode productcode stockcode partnumber partno partcode itemnumber itemno
  productnumber productno stocknumber stockno code itemid productid`;
/** QuickBooks' heading. Its names are unique, and its SKUs optional. */
const UNIQUE_NAME = 'productservicename productservice productservicefullname';
const NAME = `${UNIQUE_NAME} productname itemname partname name`;
const DESCRIPTION = 'description itemdescription productdescription salesdescription desc';
const UNIT = 'unit uom unitofmeasure unitofmeasurement unitofsale sellingunit salesunit um units';

function columnsOf(
  headings: Heading[],
): Record<'sku' | 'uniqueName' | 'name' | 'description' | 'unit', number[]> {
  const named = (keys: string): number[] => columnsNamed(headings, keys);
  const description = named(DESCRIPTION);
  // Item is the code where nothing else is, and otherwise the name.
  const item = named('item product part');
  const sku = [...named(SKU), ...(description.length + named(NAME).length > 0 ? item : [])].slice(0, 1);
  const name = [...named(NAME), ...description, ...item.filter((column) => column !== sku[0])].slice(0, 1);
  return { sku, uniqueName: named(UNIQUE_NAME), name, description, unit: named(UNIT).slice(0, 1) };
}

export const PRODUCT_HEADINGS: HeadingRules = {
  count(headings) {
    const { sku, uniqueName, name, unit } = columnsOf(headings);
    if (sku.length + uniqueName.length === 0) return 0;
    return [sku, name, unit, sellingPriceColumns(headings)].filter((columns) => columns.length > 0).length;
  },
  advice: 'Head its columns SKU, Name and Price, and Unit if it has one.',
};

const LABELS = { sku: 'SKU', name: 'Name', unit: 'Unit', unitPriceCents: 'Price' };

export function productReader(
  headings: Heading[],
  price: PriceColumn | undefined,
  vatRate: number,
): RowReader<ProductEntry> {
  const columns = columnsOf(headings);
  const readPrice = priceReader(headings, price, vatRate);
  const isInactive = inactiveTest(headings);

  function read(row: Row): Parsed<ProductEntry> {
    if (isInactive(row)) return refused(INACTIVE);
    const [code, amount] = [readCode(row, columns.sku), readPrice(row)];
    if (!code.ok) return code;
    const sku = code.value ?? firstText(row, columns.uniqueName);
    if (!sku) return refused('It has no SKU.');
    if (!amount.ok) return amount;
    const unit = firstText(row, columns.unit);
    if (unit && /^[\d.,]+$/.test(unit))
      return refused(`Unit: ${unit} is a number. Use a word, such as each or m.`);

    const given = { sku, name: firstText(row, columns.name), unit, unitPriceCents: amount.value?.cents };
    const checked = checkValues(productPatchSchema, given, LABELS);
    if (!checked.ok) return checked;
    const notes = [
      ...(code.value ? [] : ['It has no SKU, so its name is used as one.']),
      ...(amount.value?.rounded ? [`Its price is rounded to ${formatRand(amount.value.cents)}.`] : []),
    ];
    const description = firstText(row, columns.description);
    return understood({ row: row.number, values: { ...checked.value, sku }, description, notes });
  }
  return { read, nameOf: (row) => firstText(row, [...columns.name, ...columns.description, ...columns.sku]) };
}
