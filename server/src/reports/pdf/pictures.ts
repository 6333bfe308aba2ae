import { PALETTE } from '@jobcard/domain';
import PQueue from 'p-queue';
import sharp from 'sharp';

/** Ten times what a phone sends. A larger image is refused on its header alone. */
const MAX_PIXELS = 25_000_000;
/** About 230 dots an inch at the size that photos are printed. */
const LONG_EDGE = 800;

export type ReadImage = () => Promise<Buffer | undefined>;
export type Picture = Buffer | 'awaited' | 'unreadable';

// Node has four threads for file, gzip and image work. All PDFs together take two, leaving two for sync.
const THREADS = 2;
const allPdfs = new PQueue({ concurrency: THREADS });

/** Encodes an image afresh, small and opaque, so that pdfkit never has to decode what a user sent. */
async function preparePicture(read: ReadImage, format: 'jpeg' | 'png'): Promise<Picture> {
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
}

/** One PDF's pictures. They join the shared queue a few at a time, so that no other PDF waits for them all. */
export class PictureQueue {
  private readonly waiting = new PQueue({ concurrency: THREADS });

  add(read: ReadImage, format: 'jpeg' | 'png'): Promise<Picture> {
    return this.waiting.add(() => allPdfs.add(() => preparePicture(read, format)));
  }

  /** Drops the pictures that have not been started. */
  clear(): void {
    this.waiting.clear();
  }
}
