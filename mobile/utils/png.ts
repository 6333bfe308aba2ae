import { PNG_START } from '@jobcard/domain';
import CRC32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

const uint32 = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function chunk(name: string, data: Iterable<number>): number[] {
  const named = [...strToU8(name), ...data];
  return [...uint32(named.length - name.length), ...named, ...uint32(CRC32.buf(named))];
}

/** A white page that takes black dots. A canvas can only write PNGs of 32 bits a pixel, and this has one. */
export class MonochromePng {
  private readonly rowLength: number;
  /** As PNG stores them: each row is a filter byte of zero, then its pixels. */
  private readonly rows: Uint8Array;

  constructor(
    private readonly width: number,
    private readonly height: number,
  ) {
    this.rowLength = 1 + Math.ceil(width / 8);
    this.rows = new Uint8Array(this.rowLength * height).fill(0xff);
    for (let y = 0; y < height; y++) this.rows[y * this.rowLength] = 0;
  }

  blacken(x: number, y: number): void {
    if (x < 0 || y < 0 || x >= this.width || y >= this.height) return;
    const at = y * this.rowLength + 1 + (x >> 3);
    this.rows[at] = (this.rows[at] ?? 0) & ~(0x80 >> (x & 7));
  }

  encode(): Uint8Array {
    // One bit of grey, with the standard compression and filters, and no interlacing.
    const header = [...uint32(this.width), ...uint32(this.height), 1, 0, 0, 0, 0];
    const pixels = zlibSync(this.rows, { level: 9 });
    return Uint8Array.from([
      ...PNG_START,
      ...chunk('IHDR', header),
      ...chunk('IDAT', pixels),
      ...chunk('IEND', []),
    ]);
  }
}
