import { errors } from '../http/errors';

export interface ImageType {
  contentType: string;
  extension: string;
}

const hex = (digits: string): Buffer => Buffer.from(digits, 'hex');

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = hex('ffd9');
const PNG_END = hex('0000000049454e44ae426082');

/** Steps over the header's segments first, since a thumbnail among them has an end marker of its own. */
function jpegHasEnd(bytes: Buffer): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== JPEG_START_OF_SCAN) {
    const isPadding = bytes[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return bytes.includes(JPEG_END, at);
}

// The end marker need not be last: some cameras append data of their own.
const FORMATS = [
  { contentType: 'image/jpeg', extension: 'jpg', start: hex('ffd8ff'), hasEnd: jpegHasEnd },
  {
    contentType: 'image/png',
    extension: 'png',
    start: hex('89504e470d0a1a0a'),
    hasEnd: (bytes: Buffer): boolean => bytes.includes(PNG_END),
  },
];

/** Judged by the bytes, never by a name. Refuses whatever is not a whole JPEG or PNG, without decoding it. */
export function readImageType(bytes: Buffer): ImageType {
  const format = FORMATS.find(({ start }) => start.equals(bytes.subarray(0, start.length)));
  if (!format) throw errors.invalidField('file', 'The file must be a JPEG or PNG image.');
  if (!format.hasEnd(bytes))
    throw errors.invalidField('file', 'The image is cut short, so it was not stored.');
  return format;
}
