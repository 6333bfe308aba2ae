import type { Client } from '@jobcard/domain';
import { pacedMap } from '../reports/pace';
import { withoutZeros } from './cells';
import type { ClientValues } from './clientRows';
import { groupBy, type Entry } from './plan';
import { keyOf } from './table';

const MOST_CANDIDATES = 5;

/** What identifies a client, whatever its case, accents, spacing or punctuation. A missing part is empty. */
interface Keys {
  name: string;
  address: string;
  code: string;
}

const keysOf = ({ name, address = '', accountCode }: ClientValues): Keys => ({
  name: keyOf(name) || name,
  // Unit 1, 23 Main Road is not Unit 12, 3 Main Road.
  address: address && `${keyOf(address)} ${address.match(/\d+/g)?.join() ?? ''}`,
  code: withoutZeros(accountCode ?? ''),
});

export interface MatchedEntry extends Entry<ClientValues> {
  /** The same for two rows with one name, address and code. */
  identity: string;
  /** The client that the row is sure to be. */
  client?: Client;
  /** Otherwise those that it may be, leaving out any that another row is sure to be. */
  candidates: Client[];
}

type Known = Keys & { client: Client };

const site = ({ name, address }: Keys): string => `${name}\n${address}`;
const account = ({ name, code }: Keys): string => `${name}\n${code}`;
const whole = (keys: Keys): string => `${site(keys)}\n${keys.code}`;

/** Finds the client that has a row's key, unless several have it. */
async function uniqueBy(
  known: Known[],
  key: (keys: Keys) => string,
): Promise<(row: Keys) => Known | undefined> {
  const groups = await groupBy(known, key);
  return (row) => {
    const group = groups.get(key(row));
    return group?.length === 1 ? group[0] : undefined;
  };
}

/** A row is a client when only that one has its name and address, or its name where the row has no address. */
async function sureMatches(rows: Keys[], known: Known[]): Promise<(Known | undefined)[]> {
  const byWhole = await uniqueBy(known, whole);
  const bySite = await uniqueBy(known, site);
  const byAccount = await uniqueBy(known, account);
  const byName = await uniqueBy(known, ({ name }) => name);
  const exact = new Set(await pacedMap(rows, byWhole));
  return pacedMap(rows, (row) => {
    const withCode = row.address ? byWhole(row) : row.code && byAccount(row);
    if (withCode) return withCode;
    const withoutCode = row.address ? bySite(row) : byName(row);
    const codesDiffer = row.code && withoutCode?.code;
    return codesDiffer || exact.has(withoutCode) ? undefined : withoutCode;
  });
}

export async function matchClients(
  entries: Entry<ClientValues>[],
  clients: Client[],
): Promise<MatchedEntry[]> {
  const known = await pacedMap(clients, (client) => ({ client, ...keysOf(client) }));
  const rows = await pacedMap(entries, (entry) => ({ entry, ...keysOf(entry.values) }));
  const sure = await sureMatches(rows, known);
  const taken = new Set(sure);
  const free = known.filter((each) => !taken.has(each));
  const named = await groupBy(free, ({ name }) => name);
  const coded = await groupBy(
    free.filter(({ code }) => code),
    ({ code }) => code,
  );
  return pacedMap(rows, (row, at) => {
    const client = sure[at]?.client;
    const similar = client ? [] : [named.get(row.name), coded.get(row.code)];
    const first = new Set(similar.flatMap((group = []) => group.slice(0, MOST_CANDIDATES)));
    const candidates = [...first].slice(0, MOST_CANDIDATES).map((each) => each.client);
    return { ...row.entry, identity: whole(row), client, candidates };
  });
}
