import { PALETTE } from '@jobcard/domain';
import sharp from 'sharp';

/** Ten times what a phone sends. A larger image is refused on its header alone. */
const MAX_PIXELS = 25_000_000;
/** About 230 dots an inch at the size that photos are printed. */
const LONG_EDGE = 800;

export type ReadImage = () => Promise<Buffer | undefined>;
export type Picture = Buffer | 'awaited' | 'unreadable';

// Node has four threads for file, gzip and image work. All PDFs together take two, leaving two for sync.
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = (lanes.shift() ?? Promise.resolve()).then(work);
  lanes.push(result.catch(() => undefined));
  return result;
}

/** Encodes an image afresh, small and opaque, so that pdfkit never has to decode what a user sent. */
export function preparePicture(read: ReadImage, format: 'jpeg' | 'png'): Promise<Picture> {
  return inTurn(async () => {
    const bytes = await read();
    if (!bytes) return 'unreadable';
    try {
      const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true })
        .timeout({ seconds: 3 })
        .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
        .flatten({ background: PALETTE.surface });
      // A JPEG's optimised coding takes a fifth more time, to save a twelfth of its size.
      return await (format === 'jpeg' ? image.jpeg({ optimiseCoding: false }) : image.png()).toBuffer();
    } catch {
      return 'unreadable';
    }
  });
}
