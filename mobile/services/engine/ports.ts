import type { AxiosRequestConfig } from 'axios';
import type { FileStorage } from './files/fileStorage';

export type { FileStorage };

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

/** Text files in one folder of the documents folder. A write is neither atomic nor flushed. */
export interface DocumentStorage {
  list(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  /** Does nothing if the file has already gone. */
  remove(name: string): Promise<void>;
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
  documents: DocumentStorage;
  clock: Clock;
  appVersion?: string;
  /** Without it, every connection counts as Wi-Fi. */
  isOnWifi?(): Promise<boolean>;
  /** Neither this nor `isOnWifi` is true of a connection whose type is unknown. It never rejects. */
  isOnMobileData?(): Promise<boolean>;
  /** How requests travel. Without one, axios uses the platform's own. */
  transport?: AxiosRequestConfig['adapter'];
  /** The transport zips a text body that is marked `Content-Encoding: gzip`, so the engine must not. */
  transportZips?: boolean;
  /** A random UUID. Op ids are cut from one, so it must not be counted up. */
  newId(): string;
  /** From 0 to under 1, for jitter. */
  random(): number;
}
