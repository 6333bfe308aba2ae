import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { indexProducts, searchProducts } from './productSearch';

const products = new Map(
  [
    ['Valve, ball, 15 mm', 'V-150', true],
    ['Washer', 'V-15', true],
    ['Crème sealant', 'S-1', true],
    ['Valve, gate', 'V-9', false],
  ].map(([name, sku, active]) => [sku, { id: sku, name, sku, active, unit: 'each', unitPriceCents: 100 }]),
);
const names = (query: string) => searchProducts(indexProducts(products), query).map(({ name }) => name);

describe('the product search', () => {
  it('lists every active product by name when nothing is typed', () => {
    expect(names(' ')).toEqual(['Crème sealant', 'Valve, ball, 15 mm', 'Washer']);
  });

  it('takes words in any order, whatever their case or accents', () => {
    expect(names('BALL valve')).toEqual(['Valve, ball, 15 mm']);
    expect(names('creme')).toEqual(['Crème sealant']);
  });

  it('widens again when letters are taken back', () => {
    expect(['v', 'va', 'valve b', 'v', ''].map((query) => names(query).length)).toEqual([2, 1, 1, 2, 3]);
  });

  it('puts a whole SKU first', () => {
    expect(names('v-15')).toEqual(['Washer', 'Valve, ball, 15 mm']);
  });

  it('finds what reading every product would', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength: 6 });
    const property = fc.property(fc.array(text), text, (names, query) => {
      const all = names.sort().map((name, at) => ({ id: `${at}`, name, sku: `${100 + at}`, active: true }));
      const expected = all.filter(({ name }) => query.split(' ').every((word) => name.includes(word)));
      const found = searchProducts(
        indexProducts(new Map(all.map((product) => [product.id, product]))),
        query,
      );
      expect(found).toEqual(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
