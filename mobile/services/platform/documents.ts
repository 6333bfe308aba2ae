import { Directory, File, Paths } from 'expo-file-system';
import type { DocumentStorage } from '../engine/ports';

// Resolved at each use, since an update can move the documents folder.
const folder = (): Directory => new Directory(Paths.document, 'copies');

export const documents: DocumentStorage = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),

  async read(name) {
    const file = new File(folder(), name);
    if (!file.exists) return null;
    // iOS rejects text that is cut inside a character. If its bytes can be read, the file is only damaged.
    return file.text().catch(() => file.bytes().then(() => ''));
  },

  async write(name, text) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(text);
  },

  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
