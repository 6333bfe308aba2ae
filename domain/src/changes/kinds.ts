import { answers } from './answers';
import { callOut } from './callOut';
import { completion } from './completion';
import { contact } from './contact';
import type { ChangeKind, Envelope } from './kind';
import { location } from './location';
import { notes } from './notes';
import { photo } from './photo';
import { productLine } from './productLine';
import { removal } from './removal';
import { signature } from './signature';
import { start } from './start';
import { timeEntry } from './timeEntry';
import { typedPart } from './typedPart';

/** Every kind of change. An op that is of several is applied in this order. */
const KINDS = {
  callOut,
  start,
  completion,
  notes,
  location,
  contact,
  timeEntry,
  productLine,
  typedPart,
  answers,
  photo,
  signature,
  removal,
} satisfies Record<string, ChangeKind<Envelope>>;

export type KindName = keyof typeof KINDS;
export type ChangeOf<Name extends KindName> = Parameters<(typeof KINDS)[Name]['references']>[0];

/** One edit to a job. */
export type Change = ChangeOf<KindName>;

export type OutboxOp = Change & {
  id: string;
  /** The server confirmed it once, and has since been restored from a backup. */
  recovered?: true;
};

export type Entity = Change['entity'];
export type Upsert<E extends Entity = Entity> = Extract<Change, { entity: E; op: 'upsert' }>;
export type Payloads = { [E in Entity]: Upsert<E>['payload'] };

const NAMES = Object.keys(KINDS) as KindName[];
const ALL: ChangeKind<Change>[] = Object.values(KINDS);

export const kindsOf = (change: Envelope): ChangeKind<Change>[] => ALL.filter((kind) => kind.matches(change));

/** For an interface's own table, such as each kind's screen. The compiler finds a kind that it leaves out. */
export type ByKind<Result> = { [Name in KindName]: (change: ChangeOf<Name>) => Result };

export function byKind<Result>(change: Change, table: ByKind<Result>): Result {
  const name = NAMES.find((candidate) => KINDS[candidate].matches(change));
  if (!name) throw new Error('This change is of no known kind.');
  return (table[name] as (change: Change) => Result)(change);
}
