import { contrast, PALETTE } from '@jobcard/domain';
import { brandTheme, TONES } from './theme';

describe('the theme', () => {
  it.each(['#ffffff', '#ffe680', '#777777', '#0a7f3f', '#000000'])(
    'can be read in the brand colour %s',
    (colour) => {
      const { brand, onBrand, primary, secondary } = brandTheme(colour, colour).colors;
      const pairs = [
        [brand, onBrand],
        [primary, PALETTE.ground],
        [secondary, PALETTE.ground],
      ];
      expect(Math.min(...pairs.map(([a, b]) => contrast(a, b)))).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('has status inks that can be read on their washes', () => {
    expect(Object.entries(TONES).filter(([, { ink, wash }]) => contrast(ink, wash) < 4.5)).toEqual([]);
  });
});
