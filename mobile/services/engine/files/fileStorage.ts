/** Images in the documents folder. A path is `folder/name`, relative, since an update can move that folder. */
export interface FileStorage {
  /**
   * Copies in a `file:`, `blob:` or `data:` URI, replacing what is there. A phone does not flush the file,
   * so a flat battery soon afterwards can cut it short.
   */
  keep(sourceUri: string, path: string): Promise<void>;
  /** Null if there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** Does nothing if the file has already gone. */
  remove(path: string): Promise<void>;
  /** A multipart body, `id` then `file`, in the form that this platform's HTTP stack can send. */
  uploadForm(id: string, path: string, mimeType: string): Promise<unknown>;
}
