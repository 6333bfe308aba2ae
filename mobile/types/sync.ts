import type { Timestamp } from '@jobcard/domain';

export interface SyncProgress {
  done: number;
  total: number;
  /** The file that is being sent. */
  uploading: { id: string; fraction: number } | null;
}

/** Why the last attempt did not finish. `offline` includes a network that answers in the server's place. */
export interface SyncProblem {
  kind: 'offline' | 'server' | 'phone';
  message: string;
}

export interface SyncView {
  running: boolean;
  /** Present while changes are being sent. */
  progress: SyncProgress | null;
  problem: SyncProblem | null;
  /** The banner's N: ops not yet confirmed, and files not yet uploaded. Failed ones are among them. */
  waiting: number;
  /** Failed and stalled items. */
  failed: number;
  /** Null until this user's first pull has finished. */
  lastSyncAt: Timestamp | null;
  /** Part of the cache could not be read, and comes back with the next sync. */
  cacheDamaged: boolean;
  /** About how many bytes sync has sent and received this calendar month. */
  dataUsed: number;
  photosOnWifiOnly: boolean;
  /** Photos that only the lack of Wi-Fi holds back. */
  photosAwaitingWifi: number;
}
