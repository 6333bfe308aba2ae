export const toThousandths = (quantity: number): number => Math.round(quantity * 1000);
export const fromThousandths = (thousandths: number): number => thousandths / 1000;
export const hasAtMostDecimals = (value: number, decimals: number): boolean =>
  Number(value.toFixed(decimals)) === value;

/** `a × b ÷ divisor`, rounded half up, for amounts that are not negative. */
function scale(a: number, b: number, divisor: bigint): number {
  return Number((BigInt(a) * BigInt(b) + divisor / 2n) / divisor);
}

export const lineAmountCents = (quantity: number, unitPriceCents: number): number =>
  scale(toThousandths(quantity), unitPriceCents, 1000n);

/** A VAT rate has at most 4 decimals: 0.155 is 15.5%. */
export const vatOnCents = (cents: number, vatRate: number): number =>
  scale(cents, Math.round(vatRate * 10_000), 10_000n);

/** `1200.00` */
export function formatCentsPlain(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `R1,200.00`. `Intl` prints en-ZA amounts another way. */
export function formatRand(cents: number): string {
  const grouped = formatCentsPlain(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}R${grouped}`;
}

/** `15%`, `15.5%` */
export const formatVatRate = (vatRate: number): string => `${Math.round(vatRate * 10_000) / 100}%`;
