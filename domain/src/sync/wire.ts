import type { JobCard } from '../card/types';
import type {
  Answers,
  Client,
  Company,
  ContactField,
  FormTemplate,
  Product,
  StockOnHand,
  Store,
  Timestamp,
  User,
} from '../records';

export interface SignedFor {
  timeEntryIds: string[];
  jobProductIds: string[];
}

export interface JobPayload {
  updatedAt: Timestamp;
  notes?: string;
  status?: 'in_progress' | 'completed';
  startedAt?: Timestamp;
  templateVersions?: Record<string, number>;
  completedAt?: Timestamp;
  signedFor?: SignedFor;
  startLat?: number;
  startLng?: number;
  completeLat?: number;
  completeLng?: number;
}

export interface Payloads {
  job: JobPayload;
  client: { jobId: string; updatedAt: Timestamp } & Partial<Record<ContactField, string | null>>;
  timeEntry: { jobId: string; start: Timestamp; end: Timestamp | null; billable: boolean };
  jobProduct: { jobId: string; productId: string; storeId: string; quantity: number; unitPriceCents: number };
  formResponse: {
    jobId: string;
    templateId: string;
    templateVersion: number;
    updatedAt: Timestamp;
    answers: Answers;
  };
  photo: { jobId: string; takenAt: Timestamp; updatedAt: Timestamp; caption?: string | null };
  signature: { jobId: string; signerName: string; signedAt: Timestamp };
}
export type Entity = keyof Payloads;

export const ROW_ENTITIES = ['timeEntry', 'jobProduct', 'photo'] as const;
export type RowEntity = (typeof ROW_ENTITIES)[number];

export type Upsert<E extends Entity = Entity> = {
  [K in E]: { entity: K; entityId: string; op: 'upsert'; payload: Payloads[K] };
}[E];

export interface Void {
  entity: RowEntity;
  entityId: string;
  op: 'delete';
  payload: { jobId: string };
}

/** One edit to a job. With an id, it is an op. */
export type Change = Upsert | Void;
export type OutboxOp = Change & { id: string };

export const jobIdOf = (change: Change): string =>
  change.entity === 'job' ? change.entityId : change.payload.jobId;

export const isCompletion = (change: Change): boolean =>
  change.entity === 'job' && change.payload.status === 'completed';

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
