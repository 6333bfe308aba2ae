import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { imageFormatOf } from './imageFormat';

const pixels = Buffer.from(Array.from({ length: 24 * 24 * 3 }, (_, index) => (index * index) % 251));
const picture = () => sharp(pixels, { raw: { width: 24, height: 24, channels: 3 } });

async function withThumbnail() {
  const jpeg = await picture().jpeg().toBuffer();
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(2 + jpeg.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, jpeg, jpeg.subarray(2)]);
}

describe.each([
  ['a JPEG', () => picture().jpeg().toBuffer(), 'image/jpeg'],
  ['a progressive JPEG', () => picture().jpeg({ progressive: true }).toBuffer(), 'image/jpeg'],
  ['a JPEG with a thumbnail', withThumbnail, 'image/jpeg'],
  ['a PNG', () => picture().png().toBuffer(), 'image/png'],
])('%s', (_what, make, contentType) => {
  test('is whole, also with data after its end', async () => {
    const image = await make();
    for (const bytes of [image, Buffer.concat([image, Buffer.from('a trailer')])])
      expect(imageFormatOf(bytes)).toMatchObject({ contentType, isWhole: true });
  });

  test('is not whole when cut at any byte, nor with zeros in place of the rest', async () => {
    const image = await make();
    const cuts = [...image.keys()].map((length) => image.subarray(0, length));
    const zeroed = cuts.map((cut) => Buffer.concat([cut], image.length));
    expect([...cuts, ...zeroed].filter((bytes) => imageFormatOf(bytes)?.isWhole)).toEqual([]);
  });
});

test.each(['ff', 'ffe00002', 'ffda'])('the largest JPEG that repeats %s has no end', (unit) => {
  const bytes = Buffer.concat([Buffer.from('ffd8', 'hex'), Buffer.alloc(LIMITS.fileBytes - 2, unit, 'hex')]);
  expect(imageFormatOf(bytes)).toMatchObject({ isWhole: false });
});
