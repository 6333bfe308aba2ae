import { imageFormatOf } from '@jobcard/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { signatureImage } from './signatureImage';

const pngOf = (...strokes) =>
  Buffer.from(signatureImage(strokes.map((points) => ({ points }))).split(',')[1], 'base64');

/** Joined-up loops across a phone's pad. */
const loops = (top, count) =>
  Array.from({ length: 10 * count }, (_, step) => ({
    x: 20 + (28 * step) / count + 14 * Math.cos(step * 0.63),
    y: top + (22 + 14 * Math.sin(step * 0.17)) * Math.sin(step * 0.63),
  }));

test('two lines of handwriting make a whole PNG of under 5 kB', () => {
  const png = pngOf(loops(50, 9), loops(130, 12));
  expect(imageFormatOf(png)).toMatchObject({ contentType: 'image/png', isWhole: true });
  expect(png.length).toBeLessThan(5_000);
});

test('a line and a dot are drawn where they were made, and nothing joins them', async () => {
  const png = pngOf(
    [
      { x: 100, y: 50 },
      { x: 200, y: 50 },
    ],
    [{ x: 100, y: 90 }],
  );
  const { data, info } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
  const shade = (x, y) => data[y * info.width + x];
  expect(info).toMatchObject({ width: 450, height: 180 });
  expect([...data.subarray(60 * 450 + 150, 60 * 450 + 301)]).toEqual(Array(151).fill(0));
  expect([shade(150, 120), shade(225, 90), shade(225, 63), shade(304, 60)]).toEqual([0, 255, 255, 255]);
});

test('a stroke that runs far off the pad is scaled to fit', async () => {
  const png = pngOf([
    { x: -3_000, y: -2_000 },
    { x: 5_000, y: 2_000 },
  ]);
  expect(await sharp(png).metadata()).toMatchObject({ width: 640, height: 340 });
});
