import {
  CONTACT_LABELS,
  excerpt,
  localPhone,
  NEW_CLIENT,
  type Client,
  type ContactField,
  type ImportAnswers,
  type PartialMatch,
} from '@jobcard/domain';
import { pacer } from '../reports/pace';
import { clientReader } from './clientRows';
import { matchClients, type MatchedEntry } from './matchClients';
import {
  planRecord,
  readEntries,
  reportRow,
  startPlan,
  withoutDoubles,
  type Plan,
  type Wording,
} from './plan';
import type { Table } from './table';

/** A client as an import leaves it. `before` is the stored one that it updates. */
export type ListedClient = Pick<Client, 'name' | 'address' | 'accountCode' | ContactField> & {
  before?: Client;
};

/** More than anyone answers in one sitting. The rest are asked about on the next import. */
const MOST_QUESTIONS = 1_000;

const WORDING: Wording<ListedClient> = {
  Name: (client) => client.name,
  Address: (client) => client.address,
  'Account code': (client) => client.accountCode,
  [CONTACT_LABELS.contactName]: (client) => client.contactName,
  [CONTACT_LABELS.phone]: (client) => localPhone(client.phone),
  [CONTACT_LABELS.email]: (client) => client.email,
};

const BLANK = { address: '', accountCode: null, contactName: null, phone: null, email: null };

const partialMatch = ({ row, values, candidates }: MatchedEntry): PartialMatch => ({
  row,
  name: values.name,
  address: values.address ?? '',
  accountCode: values.accountCode ?? null,
  candidates: candidates.map(({ id, name, address, accountCode }) => ({ id, name, address, accountCode })),
});

/** A sure match differs only in spelling, or in zeros that a spreadsheet dropped, so the office's own stands. */
function clientAfter({ values, client }: MatchedEntry, before: Client | undefined): ListedClient {
  const after = { ...BLANK, ...before, ...values, before };
  if (!client) return after;
  return {
    ...after,
    name: client.name,
    address: client.address,
    accountCode: client.accountCode ?? after.accountCode,
  };
}

export async function planClients(
  table: Table,
  clients: Client[],
  { matches = {} }: ImportAnswers,
): Promise<Plan<ListedClient>> {
  const plan = startPlan<ListedClient>(table);
  const { report } = plan;
  const matched = await matchClients(await readEntries(plan, table, clientReader(table.headings)), clients);
  report.partialMatches = matched
    .filter(({ candidates }) => candidates.length > 0)
    .slice(0, MOST_QUESTIONS)
    .map(partialMatch);

  const clientOf = ({ row, client, candidates }: MatchedEntry): Client | undefined =>
    client ?? candidates.find(({ id }) => id === matches[row]);
  const pause = pacer();
  for (const entry of await withoutDoubles(
    plan,
    matched,
    (each) => clientOf(each)?.id ?? each.identity,
    'client',
  )) {
    await pause();
    const {
      row,
      values,
      candidates: [similar],
    } = entry;
    const before = clientOf(entry);
    const skip = (why: string): void => void report.skipped.push(reportRow(row, values.name, why));
    if (!before && similar && matches[row] !== NEW_CLIENT) {
      skip(
        `It partly matches ${excerpt(similar.name)}, at ${excerpt(similar.address)}. Say whether it is the same client.`,
      );
    } else if (!before && !values.address) skip('A new client needs an address.');
    else planRecord(plan, entry, before, clientAfter(entry, before), WORDING);
  }
  return plan;
}
