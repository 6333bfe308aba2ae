import type { FileEntry } from '../storage/entries';
import { checksumOf } from './checksum';
import type { FileStorage } from './fileStorage';

export type KeptContent = { content: Uint8Array; checksum: string } | { problem: string };

async function readChecked(files: FileStorage, file: FileEntry): Promise<KeptContent> {
  const content = await files.read(file.path);
  if (!content) return { problem: 'The file is no longer on this phone, so it cannot be sent.' };
  const checksum = checksumOf(content);
  // For a file from release 0.1.0, only the server can tell.
  const isIntact =
    file.checksum === undefined || (content.length === file.bytes && checksum === file.checksum);
  return isIntact
    ? { content, checksum }
    : { problem: 'The file was damaged on this phone, perhaps by a flat battery, so it cannot be sent.' };
}

/** A file's bytes as they were at capture. A damaged file is written again from its entry's copy, if it has one. */
export async function readKept(files: FileStorage, file: FileEntry): Promise<KeptContent> {
  const kept = await readChecked(files, file);
  if (!('problem' in kept) || file.copy === undefined) return kept;
  await files.keep(file.copy, file.path);
  return readChecked(files, file);
}
