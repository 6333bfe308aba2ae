import type { JobCard } from '../card/types';
import type { OutboxOp } from '../changes';
import type { Client, Company, FormTemplate, Product, StockOnHand, Store, Timestamp, User } from '../records';

export interface ApiError {
  code: string;
  message: string;
  /** For invalid input: a message for each field, by its path. */
  fields?: Record<string, string>;
}

export interface ErrorReply {
  error: ApiError;
}

/** The error codes that a phone acts on, beyond the HTTP status. */
export const SYNC_ERRORS = {
  deactivated: 'user_deactivated',
  staleEpoch: 'stale_epoch',
  newerProtocol: 'newer_protocol',
} as const;

export const OP_STATUSES = ['applied', 'held', 'rejected', 'retry'] as const;
export type OpStatus = (typeof OP_STATUSES)[number];

export interface OpResult {
  id: string;
  status: OpStatus;
  error?: ApiError;
}

export interface PushRequest {
  ops: OutboxOp[];
  /** 1 when absent. A server refuses one that is newer than its own. */
  protocol?: number;
  epoch?: string;
  /**
   * Asks for `retry` on a completion when an earlier op of its job in this batch was rejected.
   * A phone can then send a whole card in one round trip and still never complete past a failure.
   */
  completionsWait?: boolean;
}

export interface PushReply {
  results: OpResult[];
}

/** With `?stock=inline`, a product may carry its stock levels, by store id, in place of rows in `stockLevels`. */
export type PulledProduct = Product & { onHand?: Record<string, number> };

/** What a manager did with held ops. */
export const DECISIONS = ['accepted', 'dismissed', 'follow_up'] as const;
export type Decision = (typeof DECISIONS)[number];

export interface PulledDecision {
  jobId: string;
  decision: Decision;
  opIds: string[];
}

export interface PullReply {
  /** The server's own, 1 when absent. */
  protocol?: number;
  since: string;
  more: boolean;
  epoch: string;
  serverTime: Timestamp;
  company: Company;
  jobs: JobCard[];
  removedJobIds: string[];
  clients: Client[];
  products: PulledProduct[];
  stores: Store[];
  stockLevels: StockOnHand[];
  templates: FormTemplate[];
  /** On this user's held ops. */
  decisions?: PulledDecision[];
}

export interface UploadReply {
  remoteKey: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface LoginReply extends Tokens {
  user: User;
  company: Company;
  /** Names the server whatever its address, and outlasts a restore. Release 0.1.0 gives none. */
  installationId?: string;
}
