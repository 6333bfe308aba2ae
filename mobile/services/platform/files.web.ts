import type { ShownFile } from '../../types/platform';
import type { FileStorage } from '../engine/files/fileStorage';
import { browserDatabase, writeDurably } from './browserDatabase';

const read = async (path: string): Promise<Blob | undefined> => (await browserDatabase()).get('files', path);

export const files: FileStorage = {
  async keep(sourceUri, path) {
    const image = await (await fetch(sourceUri)).blob();
    await writeDurably('files', path, image);
  },

  async read(path) {
    const image = await read(path);
    return image ? new Uint8Array(await image.arrayBuffer()) : null;
  },

  remove: (path) => writeDurably('files', path, null),

  async uploadForm(id, path, mimeType) {
    const image = await read(path);
    if (!image) throw new Error(`${path} is no longer stored.`);
    const form = new FormData();
    form.append('id', id);
    // Read here, so that an unreadable file fails as itself and not as a network error.
    form.append('file', new Blob([await image.arrayBuffer()], { type: mimeType }), id);
    return form;
  },
};

/** Null when the file has gone. */
export async function showFile(path: string): Promise<ShownFile | null> {
  const image = await read(path);
  if (!image) return null;
  const uri = URL.createObjectURL(image);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
