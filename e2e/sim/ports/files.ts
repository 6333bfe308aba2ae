import type { FileStorage } from '../../../mobile/services/engine/files/fileStorage';
import type { Launch } from './launch';
import type { Writes } from './storage';

const BOUNDARY = 'jobcard-simulated-upload';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

/** A Buffer passes through axios untouched, so it is its first line that marks it as a form. */
export const isMultipart = (body: Buffer): boolean =>
  body.toString('latin1', 0, BOUNDARY.length + 2) === `--${BOUNDARY}`;

function multipart(id: string, path: string, mimeType: string, bytes: Buffer): Buffer {
  const part = (name: string): string => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fileName = path.split('/').at(-1);
  return Buffer.concat([
    Buffer.from(`${part('id')}\r\n\r\n${id}\r\n`),
    Buffer.from(`${part('file')}; filename="${fileName}"\r\nContent-Type: ${mimeType}\r\n\r\n`),
    bytes,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** A phone's files. They outlive each launch. */
export class MemoryFiles {
  /** By relative path. Delete one to lose it. */
  readonly documents = new Map<string, Buffer>();
  /** What the camera and the signature pad left, by `file:` URI. The system may empty it at any time. */
  readonly cache = new Map<string, Buffer>();
  full = false;
  #captured = 0;

  /** Puts an image in the cache folder, and gives its URI. */
  capture(bytes: Buffer): string {
    const uri = `file:///cache/${(this.#captured += 1)}`;
    this.cache.set(uri, bytes);
    return uri;
  }

  #keep(sourceUri: string, path: string, share = 1): void {
    const bytes = sourceUri.startsWith('data:')
      ? Buffer.from(sourceUri.slice(sourceUri.indexOf(',') + 1), 'base64')
      : this.cache.get(sourceUri);
    if (!bytes) throw new Error(`There is no file at ${sourceUri}.`);
    if (this.full) throw new Error('ENOSPC: no space left on device');
    this.documents.set(path, bytes.subarray(0, bytes.length * share));
  }

  port(launch: Launch, writes: Writes): FileStorage {
    return {
      keep: (sourceUri, path) =>
        writes.make(
          launch,
          () => this.#keep(sourceUri, path),
          () => this.#keep(sourceUri, path, 0.5),
        ),
      read: (path) => launch.call(() => this.documents.get(path) ?? null),
      remove: (path) => writes.make(launch, () => void this.documents.delete(path)),
      uploadForm: (id, path, mimeType) =>
        launch.call(() => {
          const bytes = this.documents.get(path);
          if (!bytes) throw new Error(`There is no file at ${path}.`);
          return multipart(id, path, mimeType, bytes);
        }),
    };
  }
}
