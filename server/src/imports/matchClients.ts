import type { Client } from '@jobcard/domain';
import { pacer } from '../reports/pace';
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
  /** The same for two rows that are about one client. */
  identity: string;
  /** The client that the row is sure to be. */
  client?: Client;
  /** Otherwise those that it may be, leaving out any that another row is sure to be. */
  candidates: Client[];
}

async function withKeys<Item>(
  items: Item[],
  valuesOf: (item: Item) => ClientValues,
): Promise<(Keys & { item: Item })[]> {
  const pause = pacer();
  const keyed = [];
  for (const item of items) {
    keyed.push({ item, ...keysOf(valuesOf(item)) });
    await pause();
  }
  return keyed;
}

const site = ({ name, address }: Keys): string => `${name}\n${address}`;
const account = ({ name, code }: Keys): string => `${name}\n${code}`;
const whole = (keys: Keys): string => `${site(keys)}\n${keys.code}`;

/** A row is a client when only that one has its name and address, or its name where the row has no address. */
export async function matchClients(
  entries: Entry<ClientValues>[],
  clients: Client[],
): Promise<MatchedEntry[]> {
  const known = await withKeys(clients, (client) => client);
  const rows = await withKeys(entries, ({ values }) => values);
  const onlyOneBy = (key: (keys: Keys) => string): ((row: Keys) => (typeof known)[number] | undefined) => {
    const groups = groupBy(known, key);
    return (row) => (groups.get(key(row))?.length === 1 ? groups.get(key(row))?.[0] : undefined);
  };
  const [byWhole, bySite, byAccount, byName] = [
    onlyOneBy(whole),
    onlyOneBy(site),
    onlyOneBy(account),
    onlyOneBy(({ name }) => name),
  ];
  const exact = new Set(rows.map(byWhole));
  function sureMatch(row: Keys): Client | undefined {
    const closest = row.address ? byWhole(row) : row.code ? byAccount(row) : undefined;
    if (closest) return closest.item;
    const near = row.address ? bySite(row) : byName(row);
    const otherAccount = row.code && near?.code;
    return otherAccount || exact.has(near) ? undefined : near?.item;
  }

  const sure = rows.map(sureMatch);
  const taken = new Set(sure);
  const free = known.filter(({ item }) => !taken.has(item));
  const [named, coded] = [groupBy(free, ({ name }) => name), groupBy(free, ({ code }) => code)];
  return rows.map((row, at) => {
    const client = sure[at];
    const similar = client ? [] : [named.get(row.name), row.code ? coded.get(row.code) : []];
    const candidates = new Set(
      similar.flatMap((group = []) => group.slice(0, MOST_CANDIDATES).map(({ item }) => item)),
    );
    return {
      ...row.item,
      identity: client?.id ?? whole(row),
      client,
      candidates: [...candidates].slice(0, MOST_CANDIDATES),
    };
  });
}
