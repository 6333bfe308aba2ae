import { toast } from './toast';

/** Many desktop browsers have no share sheet, so they copy the text. */
export async function shareText(text: string): Promise<void> {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    return toast('success', 'Copied. Paste it into a message.');
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}
