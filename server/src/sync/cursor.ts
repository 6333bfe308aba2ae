import { createHash } from 'node:crypto';
import { isTimestamp, toTimestamp } from '@jobcard/domain';
import type { ClockReading } from '../db/schema/parts';
import { errors } from '../http/errors';
import { decodeKey, encodeKey } from '../http/paging';

/** Before every change, so that a pull from here is a full one. */
export const BEGINNING: ClockReading = 0;

/** The last row sent of a section: its clock reading, then its key. */
export type RowKey = [changedAt: ClockReading, id: string, within: string];

export interface Position {
  section: number;
  after: RowKey;
}

/**
 * A pull sends what changed after `from`. Whatever is written while it is being paged is past `to`,
 * where the next pull starts, so at worst it is sent twice.
 */
export interface Cursor {
  from: ClockReading;
  paging?: Position & { to: ClockReading };
}

/** The six digits after the milliseconds name the epoch. With more than six, `Date.parse` misreads the time. */
function timestampOf(reading: ClockReading, epoch: string): string {
  const tag = createHash('sha256').update(epoch).digest().readUInt32BE() % 1_000_000;
  return toTimestamp(reading).replace('Z', `${String(tag).padStart(6, '0')}Z`);
}

/** The change clock as a timestamp. In the middle of a pull, `~` and the position follow it. */
export function writeSince(epoch: string, { from, paging }: Cursor): string {
  const timestamp = timestampOf(from, epoch);
  return paging ? `${timestamp}~${encodeKey([paging.to, paging.section, ...paging.after])}` : timestamp;
}

export const isMidPull = (since: string): boolean => since.includes('~');

/** A timestamp that this database did not issue, such as one from before a restore, asks for everything. */
export function readSince(since: string | undefined, epoch: string, clock: ClockReading): Cursor {
  if (since === undefined) return { from: BEGINNING };
  const [timestamp = '', encoded] = since.split('~');
  const key = encoded === undefined ? null : decodeKey(encoded, [0, 0, 0, '', '']);
  if (key === undefined || !isTimestamp(timestamp)) {
    throw errors.invalidField('since', "since must be an earlier reply's since.");
  }
  const from = Date.parse(timestamp);
  const [to, ...position] = key ?? [from];
  if (timestamp !== timestampOf(from, epoch) || from > to || to > clock) return { from: BEGINNING };
  if (position.length === 0) return { from };
  const [section, ...after] = position;
  return { from, paging: { to, section, after } };
}
