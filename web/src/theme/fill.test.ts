import { rgbToHex } from '@mui/material/styles';
import { contrast } from '@jobcard/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillOf } from './fill';

it("keeps text readable on any company's colour, pressed or not", () => {
  const colours = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, (brand) => {
      const { colour, pressed, text } = fillOf(brand);
      expect(Math.min(contrast(colour, text), contrast(rgbToHex(pressed), text))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
