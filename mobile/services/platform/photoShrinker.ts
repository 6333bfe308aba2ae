import { LIMITS } from '@jobcard/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { keptSize } from '../../utils/photoSize';

/** Neither the picker nor the manipulator deletes its output, and a camera's photo is several MB. */
function deleteFromCache(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system empties that folder when it is short of space.
  }
}

/** Hands `keep` an upright JPEG of the size that is kept. The original goes once that succeeds. */
export async function withShrunkPhoto(uri: string, keep: (jpegUri: string) => Promise<void>): Promise<void> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // Measured once loaded, when it is upright: a picker may report a turned photo's sides swapped.
    const upright = await context.renderAsync();
    held.push(upright);
    const shrunk = await context.resize(keptSize(upright)).renderAsync();
    held.push(shrunk);
    const jpeg = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoJpegQuality });
    await keep(jpeg.uri).finally(() => deleteFromCache(jpeg.uri));
    deleteFromCache(uri);
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}
