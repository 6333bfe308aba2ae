// What a phone on prepaid data asks for: the same JSON, less whatever it has already.
import type { Timestamp } from '../records';
import { checksumOfJson } from './checksum';
import type { PackedOp } from './packedOps';
import type { OpResult, PullReply, PushRequest } from './wire';

export * from './packedOps';

/** A page's size, in kB of JSON. Unless it asks, a lean pull gets `first` and a plain one `largest`. */
export const PAGE_KB = { smallest: 8, first: 64, largest: 1_000 } as const;
/** This many fit in a query string that a proxy's default settings allow. */
export const CHECKSUMS_PER_PULL = 500;
/** Stands in for the body when a lean pull has nothing else to say. */
export const SERVER_TIME_HEADER = 'server-time';

export interface LeanQuery {
  since?: string;
  /** Checksums of the heading, and of cards and clients as the phone expects its own work to have left them. */
  has: string[];
  pageKb?: number;
}

/** The fields that every plain page repeats. */
export type PageHeading = Pick<PullReply, 'epoch' | 'protocol' | 'company'>;

export const headingChecksum = ({ epoch, protocol, company }: PageHeading): string =>
  checksumOfJson({ epoch, protocol, company });

/** Without `updatedAt`, which only the server can know. */
export const recordChecksum = (record: { updatedAt: Timestamp }): string =>
  checksumOfJson({ ...record, updatedAt: undefined });

/** A page without its empty lists, a false `more`, a `since` that need not move, or anything named in `has`. */
export interface LeanPage extends Partial<PullReply> {
  serverTime: Timestamp;
  /** The `updatedAt` of each record that was left out, by the place of its checksum in `has`. */
  same?: Record<string, Timestamp>;
}

export interface LeanPushRequest extends PushRequest {
  ops: PackedOp[];
  /** Asks for a lean reply. With `has`, the reply also carries a pull's first page. */
  lean?: Partial<LeanQuery>;
}

export interface LeanPushReply {
  /** How many ops were applied. Those are left out of `results`. */
  applied?: number;
  results?: OpResult[];
  pull?: LeanPage;
}

/** A result for each op, from a reply of either form. */
export function resultsOf(ops: readonly { id: string }[], { results = [] }: LeanPushReply): OpResult[] {
  const listed = new Map(results.map((result) => [result.id, result]));
  return ops.map(({ id }) => listed.get(id) ?? { id, status: 'applied' });
}

/**
 * Release 0.1.0's server ignores `protocol`, but refuses an epoch that it does not know. So a push in a later
 * protocol names that in its epoch too, and a server that was rolled back since the last pull takes none of it.
 */
export const epochForPush = (epoch: string, protocol: number): string =>
  protocol > 1 ? `${epoch}/${protocol}` : epoch;
