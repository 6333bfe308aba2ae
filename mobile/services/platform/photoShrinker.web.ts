import { LIMITS, PALETTE } from '@jobcard/domain';
import { keptSize } from '../../utils/photoSize';
import { UnreadablePhoto } from './unreadablePhoto';

/** Names a format that only some browsers can read. A HEIC photo is often shared under a JPEG's name. */
async function unusualFormat(image: Blob): Promise<string | undefined> {
  if (/^ftyp(hei|hev|mif1)/.test(await image.slice(4, 12).text())) return 'HEIC';
  const format = /^image\/(?:x-)?([\w-]+)/.exec(image.type)?.[1]?.toUpperCase();
  return format === 'JPEG' || format === 'PNG' ? undefined : format;
}

async function decode(image: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(image);
  } catch (error) {
    const format = await unusualFormat(image);
    if (!format) throw error;
    throw new UnreadablePhoto(
      `This browser cannot read ${format} photos. Use the camera, or choose a JPEG or PNG.`,
    );
  }
}

/** The manipulator's browser version resizes in JavaScript, which freezes the page on a camera's photo. */
export async function withShrunkPhoto(uri: string, keep: (jpegUri: string) => Promise<void>): Promise<void> {
  const upright = await decode(await (await fetch(uri)).blob());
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
  URL.revokeObjectURL(uri);
}
