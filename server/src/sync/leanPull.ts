import {
  headingChecksum,
  PAGE_KB,
  recordChecksum,
  type LeanPage,
  type LeanQuery,
  type Timestamp,
  type User,
} from '@jobcard/domain';
import type { Database } from '../db/tables';
import { isMidPull } from './cursor';
import { pull } from './pull';

/** One page of a pull, less whatever the phone has already. */
export async function leanPull(db: Database, user: User, query: LeanQuery, now: number): Promise<LeanPage> {
  const places = new Map(query.has.map((checksum, place) => [checksum, place]));
  const same: Record<string, Timestamp> = {};
  const leaveOut = (record: { updatedAt: Timestamp }): boolean => {
    const place = places.get(recordChecksum(record));
    if (place !== undefined) same[place] = record.updatedAt;
    return place !== undefined;
  };
  const { pageKb = PAGE_KB.first } = query;
  // One checksum alone is the heading's.
  const asked = { since: query.since, pageKb, leaveOut: places.size > 1 ? leaveOut : undefined };
  const { epoch, protocol, company, serverTime, since, more, ...lists } = await pull(
    db,
    user,
    { ...asked, stock: 'inline' },
    now,
  );

  const heading = { epoch, protocol, company };
  const news = {
    ...(!places.has(headingChecksum(heading)) && heading),
    ...Object.fromEntries(Object.entries(lists).filter(([, rows]) => rows.length > 0)),
    ...(Object.keys(same).length > 0 && { same }),
    ...(more && { more }),
  };
  // Colleagues move the company's clock all day. With no news, the phone's cursor is as good as a new one.
  const cursorStands = Object.keys(news).length === 0 && query.since !== undefined && !isMidPull(query.since);
  return cursorStands ? { serverTime } : { serverTime, since, ...news };
}
