import { createHash } from 'node:crypto';

// Plain blue squares. Decoders ignore what follows an image's end, so a tag there makes each file unique.
const JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIAQ/9k=',
  'base64',
);
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWMwqdqBFTEMLQkA18ZZgWWVyJAAAAAASUVORK5CYII=',
  'base64',
);

/** With `bytes`, that much is added ahead of the end marker, differing along its length and by tag. */
export function sampleJpeg(tag: string, bytes = 0): Buffer {
  const padding = createHash('shake128', { outputLength: Math.ceil(bytes / 2) })
    .update(tag)
    .digest('hex');
  return Buffer.concat([JPEG.subarray(0, -2), Buffer.from(padding), JPEG.subarray(-2), Buffer.from(tag)]);
}

export const samplePng = (tag: string): Buffer => Buffer.concat([PNG, Buffer.from(tag)]);
