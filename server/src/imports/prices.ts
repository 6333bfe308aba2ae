import { parseRandAmount, refused, understood, type Parsed } from '@jobcard/domain';
import { errors } from '../http/errors';
import { saysYes } from './cells';
import { badFile, firstText, textOf, type Row } from './sheet';
import { columnsNamed, type Heading } from './table';

const COST = /cost|purchas|buy|supplier|vendor/;
const PRICE =
  /price|^(unit|sales?)?rate|sell|retail|rrp|^(sales?|list|nett?|trade|wholesale|amount|(in|ex)(c|cl|clusive)?(vat)?)$/;
const NOT_AN_AMOUNT =
  /(tax|vat)rate|date|code|account|description|category|seller|pricelist$|level$|sellingunit$|markup|margin/;
/** QuickBooks says of each price, in a column beside it, whether it includes VAT. */
const INCLUDES_VAT_FLAG = /^(sales|selling)?price(rate)?includes(tax|vat)$/;

const VAT_WORDS = new RegExp(
  [
    '(not)?(in|ex)(clusive|cluding|cludes|cl|c)?(of)?\\d*(vat|tax)',
    '(vat|tax)?(not)?(in|ex)(clusive|cluded|cl)',
    '(inc|exc?)$',
    '(with|without|before|after|plus)(vat|tax)',
  ].join('|'),
);
const includesVat = (key: string): boolean =>
  /^((vat|tax)?in|with(?!out)|after)/.test(VAT_WORDS.exec(key)?.[0] ?? '');

export interface PriceColumn {
  column: number;
  /** Its heading, with its place if another column has the same one. */
  label: string;
  includesVat: boolean;
}

/** The columns that could be the selling price. Of one price with and without VAT, only the one without. */
export function sellingPriceColumns(headings: Heading[]): PriceColumn[] {
  const prices = headings.filter(
    ({ key }) =>
      PRICE.test(key) && ![COST, NOT_AN_AMOUNT, INCLUDES_VAT_FLAG].some((other) => other.test(key)),
  );
  const exclusive = new Set(
    prices.filter(({ key }) => !includesVat(key)).map(({ key }) => key.replace(VAT_WORDS, '')),
  );
  return prices
    .filter(({ key }) => !includesVat(key) || !exclusive.has(key.replace(VAT_WORDS, '')))
    .map(({ column, text, key }, _index, all) => ({
      column,
      label: all.filter((other) => other.text === text).length > 1 ? `${text} (column ${column + 1})` : text,
      includesVat: includesVat(key),
    }));
}

/** The column to read, or undefined if there is none or the user has yet to choose. */
export function choosePriceColumn(headings: Heading[], answer: string | undefined): PriceColumn | undefined {
  const columns = sellingPriceColumns(headings);
  const cost = headings.find(({ key }) => COST.test(key) && /cost|price/.test(key));
  if (columns.length === 0 && cost) {
    throw badFile(
      `This file has no selling price: “${cost.text}” is what you pay. Add a column headed Price.`,
    );
  }
  if (answer === undefined) return columns.length === 1 ? columns[0] : undefined;
  const chosen = columns.find(({ label }) => label === answer);
  if (!chosen) throw errors.invalidField('priceColumn', 'No column of selling prices has this heading.');
  return chosen;
}

export interface Price {
  /** Excluding VAT. */
  cents: number;
  /** The file gave a fraction of a cent. */
  rounded: boolean;
}

/** Reads a row's price, which is undefined where the cell is blank. */
export function priceReader(
  headings: Heading[],
  price: PriceColumn | undefined,
  vatRate: number,
): (row: Row) => Parsed<Price | undefined> {
  const flags = [
    ...headings.filter(({ key }) => INCLUDES_VAT_FLAG.test(key)).map(({ column }) => column),
    ...columnsNamed(headings, 'inclusiveoftax salestaxincluded'),
  ];
  return (row) => {
    const cell = price && row.cells[price.column];
    const text = textOf(cell);
    if (!price || !text) return understood(undefined);
    const rand = typeof cell === 'number' ? understood(cell) : parseRandAmount(text.replace(/^'/, ''));
    if (!rand.ok) return refused(`Price “${text.slice(0, 40)}”: ${rand.message}`);
    const withVat = price.includesVat || saysYes(firstText(row, flags));
    const exact = Number(((rand.value * 100) / (withVat ? 1 + vatRate : 1)).toFixed(6));
    const cents = Math.round(exact);
    return understood({ cents, rounded: !withVat && cents !== exact });
  };
}
