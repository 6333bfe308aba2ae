import { LIMITS, PALETTE } from '@jobcard/domain';
import { keptSize } from '../../utils/photoSize';

/** The manipulator's browser version resizes in JavaScript, which freezes the page on a camera's photo. */
export async function withShrunkPhoto(uri: string, keep: (jpegUri: string) => Promise<void>): Promise<void> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = keptSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = PALETTE.surface;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoJpegQuality });
  const jpegUri = URL.createObjectURL(jpeg);
  await keep(jpegUri).finally(() => URL.revokeObjectURL(jpegUri));
}
