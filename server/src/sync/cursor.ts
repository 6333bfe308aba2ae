import { isTimestamp, toTimestamp } from '@jobcard/domain';
import type { ClockReading } from '../db/schema/parts';
import { errors } from '../http/errors';
import { decodeKey, encodeKey } from '../http/paging';

/** A state of the company, as one pull began on it. */
export interface Mark {
  clock: ClockReading;
  /** The server's time, which decides when a finished job leaves the phone. */
  time: number;
}

/** Before everything, so that a pull from here is a full one. */
export const BEGINNING: Mark = { clock: 0, time: 0 };

/** The last row sent of a section: its clock reading, then its key. */
export type RowKey = [changedAt: number, id: string, within: string];

export interface Position {
  section: number;
  after: RowKey;
}

/**
 * A pull sends what changed after `from`. Whatever is written while it is being paged is past `to`,
 * where the next pull starts, so at worst it is sent twice.
 */
export interface Cursor {
  from: Mark;
  paging?: Position & { to: Mark };
}

/** A `since` is the timestamp of the company's change clock, then `~` and the rest of the cursor. */
export function writeSince(epoch: string, { from, paging }: Cursor): string {
  const rest = paging ? [paging.to.clock, paging.to.time, paging.section, ...paging.after] : [];
  return `${toTimestamp(from.clock)}~${encodeKey([epoch, from.time, ...rest])}`;
}

/** A `since` that says nothing about this database, such as one from before a restore, asks for everything. */
export function readSince(since: string | undefined, epoch: string, clock: ClockReading): Cursor {
  if (since === undefined || isTimestamp(since)) return { from: BEGINNING };
  const [timestamp = '', encoded = ''] = since.split('~');
  const paged = decodeKey(encoded, ['', 0, 0, 0, 0, 0, '', '']);
  const key = paged ?? decodeKey(encoded, ['', 0]);
  if (!key || !isTimestamp(timestamp))
    throw errors.invalidField('since', "since must be an earlier reply's since.");

  const from = { clock: Date.parse(timestamp), time: key[1] };
  if (key[0] !== epoch || from.clock > clock) return { from: BEGINNING };
  if (!paged) return { from };
  const [, , toClock, toTime, section, ...after] = paged;
  return toClock > clock || toClock < 0
    ? { from: BEGINNING }
    : { from, paging: { to: { clock: toClock, time: toTime }, section, after } };
}
