import type { AxiosRequestConfig } from 'axios';

/** The part of AsyncStorage that the engine uses. Only a single key's write is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds the tokens. It may throw while the phone is locked, and is empty on a restored phone. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Images in the documents folder. A path is `folder/name`, relative, since an update can move that folder. */
export interface FileStorage {
  /** Copies in a `file:`, `blob:` or `data:` URI, replacing what is there. Resolves with its bytes once stored. */
  keep(sourceUri: string, path: string): Promise<number>;
  exists(path: string): Promise<boolean>;
  /** Does nothing if the file has already gone. */
  remove(path: string): Promise<void>;
  /** The paths of a folder's files; none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** A multipart body, `id` then `file`, in the form that this platform's HTTP stack can send. */
  uploadForm(id: string, path: string, mimeType: string): Promise<unknown>;
}

export interface Clock {
  /** The phone's own time, which may be wrong and may jump. */
  now(): number;
  /** Milliseconds that never go back within a launch, though they may pause while the phone sleeps. */
  elapsed(): number;
  /** Returns a function that cancels the timer. */
  after(milliseconds: number, run: () => void): () => void;
}

/** All that the engine takes from the platform. Tests, the simulation and the benchmark hand it their own. */
export interface Ports {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  clock: Clock;
  /** How requests travel. Without one, axios uses the platform's own. */
  transport?: AxiosRequestConfig['adapter'];
  /** The transport zips a text body that is marked `Content-Encoding: gzip`, so the engine must not. */
  transportZips?: boolean;
  newId(): string;
  /** From 0 to under 1, for jitter. */
  random(): number;
}
