import { imageFormatOf, LIMITS } from '@jobcard/domain';
import { Refusal } from '../refusal';
import type { FileEntry } from '../storage/entries';
import type { Workspace } from '../workspace';
import { checksumOf } from './checksum';

/** A signature is far smaller than this. A larger one would slow each save to its job. */
const LONGEST_COPY = 16_000;

export type CapturedFile = Pick<FileEntry, 'id' | 'kind'> & { sourceUri: string };
export type KeptFile = Pick<FileEntry, 'id' | 'kind' | 'path' | 'bytes' | 'checksum' | 'copy'>;

/** Copies a captured image into the documents folder. The caller holds the outbox's mutex. */
export async function keepFile(
  workspace: Workspace,
  { id, kind, sourceUri }: CapturedFile,
): Promise<KeptFile> {
  const { files } = workspace.ports;
  const path = `${workspace.folder}/${id}.${kind === 'photo' ? 'jpg' : 'png'}`;
  try {
    await workspace.outbox.looseFiles.add([path]);
    const content = await workspace.store(() => files.keep(sourceUri, path).then(() => files.read(path)));
    if (!content?.length) throw new Refusal('The image is empty. Try again.');
    if (content.length > LIMITS.fileBytes) throw new Refusal('The image is over 10 MB.');
    // On a full Android phone, expo-image-manipulator leaves part of a JPEG and reports success.
    if (imageFormatOf(content)?.isWhole === false)
      throw new Refusal('Not saved: the image is cut short. Free some space, and try again.');
    // The client has gone by the time that damage shows, so a signature is also kept in its entry.
    const hasCopy = kind === 'signature' && sourceUri.startsWith('data:') && sourceUri.length <= LONGEST_COPY;
    return {
      id,
      kind,
      path,
      bytes: content.length,
      checksum: checksumOf(content),
      ...(hasCopy && { copy: sourceUri }),
    };
  } catch (error) {
    await workspace.faults.attempt('Delete a file that was not saved', files.remove(path));
    throw error;
  }
}
