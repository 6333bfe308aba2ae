import { LIMITS } from '../limits';
import { formatRand, hasAtMostDecimals } from '../money';
import { refused, understood, type Parsed } from './parsed';

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED = /^\d{1,3}( \d{3})+([.,]\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}((,\d{3})+\.\d*|(,\d{3}){2,})$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;
const COMMA_EITHER_WAY = /^[1-9]\d{0,2},\d{3}$/;

function plainDigits(text: string): string | undefined {
  if (PLAIN.test(text) || SPACE_GROUPED.test(text)) return text.replaceAll(' ', '').replace(',', '.');
  if (COMMA_GROUPED.test(text)) return text.replaceAll(',', '');
  if (DOT_GROUPED.test(text)) return text.replaceAll('.', '').replace(',', '.');
  return undefined;
}

/** Reads a number with either decimal mark, and thousands grouped in any usual way. */
export function parseNumber(typed: string): Parsed<number> {
  const signed = typed.trim().replace(/\s+/g, ' ');
  const text = signed.replace(/^[-−+] ?/, '');
  if (COMMA_EITHER_WAY.test(text)) {
    const [whole, decimal] = [text.replace(',', ''), Number(text.replace(',', '.'))];
    return refused(`${text} could mean ${whole} or ${decimal}. Type the one you mean.`);
  }
  const digits = plainDigits(text);
  if (digits === undefined) return refused('Enter a number, such as 2 or 1.5.');
  if (digits.replace('.', '').length > 15) return refused('Use at most 15 digits.');
  return understood(/^[-−]/.test(signed) ? 0 - Number(digits) : Number(digits));
}

/** Why a number cannot be an amount of stock, whatever its sign. */
export function stockAmountProblem(amount: number): string | undefined {
  if (!(Math.abs(amount) <= LIMITS.quantity)) return 'Use at most 1 000 000.';
  return hasAtMostDecimals(amount, 3) ? undefined : 'Use at most 3 decimals.';
}

export const quantityProblem = (quantity: number): string | undefined =>
  quantity > 0 ? stockAmountProblem(quantity) : 'The quantity must be more than 0.';

export function priceProblem(cents: number): string | undefined {
  if (cents < 0) return 'The price cannot be negative.';
  if (cents > LIMITS.priceCents) return `The price cannot be over ${formatRand(LIMITS.priceCents)}.`;
  return Number.isInteger(cents) ? undefined : 'The price must be in whole cents.';
}

function checked(parsed: Parsed<number>, problemOf: (value: number) => string | undefined): Parsed<number> {
  const problem = parsed.ok ? problemOf(parsed.value) : undefined;
  return problem ? refused(problem) : parsed;
}

export const parseQuantity = (typed: string): Parsed<number> => checked(parseNumber(typed), quantityProblem);

/** A stock adjustment or threshold, which may be 0 or negative. */
export const parseStockAmount = (typed: string): Parsed<number> =>
  checked(parseNumber(typed), stockAmountProblem);

/** Rand as typed (`450`, `450,50`, `R 1 200.00`), with any number of decimals. */
export function parseRandAmount(typed: string): Parsed<number> {
  const text = typed
    .trim()
    .replace(/^(R|ZAR)|(R|ZAR)$/i, '')
    .trim();
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return refused(`${text} could be read two ways. Type ${text.replace(/[.,]/, '')}, or use 2 decimals.`);
  }
  const rand = parseNumber(text);
  return rand.ok ? rand : refused('Enter an amount, such as 450 or 450.50.');
}

/** Rand as typed, to cents. */
export function parseRand(typed: string): Parsed<number> {
  const rand = parseRandAmount(typed);
  if (!rand.ok) return rand;
  if (!hasAtMostDecimals(rand.value, 2)) return refused('Use at most 2 decimals.');
  return checked(understood(Math.round(rand.value * 100)), priceProblem);
}

export function vatRateProblem(rate: number): string | undefined {
  if (!(rate >= 0 && rate < 1)) return 'The VAT rate must be from 0% to under 100% (0.15 is 15%).';
  return hasAtMostDecimals(rate, 4) ? undefined : 'Use at most 2 decimals of a percent.';
}

/** A percentage as typed (`15`, `15,5 %`) to a rate. */
export function parseVatPercent(typed: string): Parsed<number> {
  const percent = parseNumber(typed.replace(/%\s*$/, ''));
  if (!percent.ok) return percent;
  if (percent.value > 0 && percent.value < 1) return refused('Type the percentage, such as 15.');
  return checked(understood(Number((percent.value / 100).toFixed(10))), vatRateProblem);
}
