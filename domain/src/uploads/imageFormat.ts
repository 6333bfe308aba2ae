const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = [0xff, 0xd9];
export const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The name and checksum of the IEND chunk. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

export interface ImageFormat {
  contentType: 'image/jpeg' | 'image/png';
  extension: string;
  /** False for an image that is cut short. */
  isWhole: boolean;
}

const hasAt = (bytes: Uint8Array, marker: number[], at: number): boolean =>
  marker.every((byte, index) => bytes[at + index] === byte);

/** The end marker need not be last: some cameras append data of their own. */
function hasEnd(bytes: Uint8Array, marker: number[], from: number): boolean {
  for (let at = bytes.length - marker.length; at >= from; at--)
    if (bytes[at] === marker[0] && hasAt(bytes, marker, at)) return true;
  return false;
}

/** A thumbnail in the header has an end marker of its own. */
function jpegHeaderLength(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== JPEG_START_OF_SCAN) {
    const isPadding = bytes[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + view.getUint16(at + 2);
  }
  return at;
}

/** Judged by the bytes, without decoding them. Undefined for anything but a JPEG or PNG. */
export function imageFormatOf(bytes: Uint8Array): ImageFormat | undefined {
  if (hasAt(bytes, JPEG_START, 0))
    return {
      contentType: 'image/jpeg',
      extension: 'jpg',
      isWhole: hasEnd(bytes, JPEG_END, jpegHeaderLength(bytes)),
    };
  if (hasAt(bytes, PNG_START, 0))
    return { contentType: 'image/png', extension: 'png', isWhole: hasEnd(bytes, PNG_END, PNG_START.length) };
  return undefined;
}
