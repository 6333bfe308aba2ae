import CRC32 from 'crc-32';

/** CRC-32, as eight hex digits. It finds accidents, and unlike a secure hash it is quick on Hermes. */
export const checksumOf = (bytes: Uint8Array): string =>
  (CRC32.buf(bytes) >>> 0).toString(16).padStart(8, '0');
