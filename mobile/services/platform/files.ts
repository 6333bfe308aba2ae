import { File, Paths } from 'expo-file-system';
import type { ShownFile } from '../../types/platform';
import type { FileStorage } from '../engine/files/fileStorage';

// Resolved at each use, since an update can move the documents folder.
const fileAt = (path: string): File => new File(Paths.document, path);

export const files: FileStorage = {
  async keep(sourceUri, path) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    if (sourceUri.startsWith('data:')) {
      file.create({ overwrite: true });
      file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
    } else {
      await new File(sourceUri).copy(file, { overwrite: true });
    }
  },

  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  // React Native's XMLHttpRequest streams a `{ uri, name, type }` part from disk. Android needs all three.
  async uploadForm(id, path, mimeType) {
    const { uri, name } = fileAt(path);
    const form = new FormData();
    form.append('id', id);
    form.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return form;
  },
};

/** Null when the file has gone. */
export async function showFile(path: string): Promise<ShownFile | null> {
  const file = fileAt(path);
  return file.exists ? { uri: file.uri, release: () => undefined } : null;
}
