import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrast, PALETTE, readableInk, STATUS_COLOURS, textOn } from './design';

test("contrast gives WCAG's known ratios", () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54, 2);
  expect(contrast('#FF0000', '#ffffff')).toBeCloseTo(4.0, 2);
});

test('any company colour can be read, as a fill and as text', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (number) => {
      const colour = `#${number.toString(16).padStart(6, '0')}`;
      expect(contrast(textOn(colour), colour)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(readableInk(colour), PALETTE.ground)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(readableInk(colour), PALETTE.surface)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a colour that is already readable is left as it is', () => {
  expect(readableInk('#0A7F3F')).toBe('#0A7F3F');
});

test.each([PALETTE.text, ...Object.values(STATUS_COLOURS)])(
  'the text colour %s reads on the ground',
  (colour) => {
    expect(contrast(colour, PALETTE.ground)).toBeGreaterThanOrEqual(4.5);
  },
);
