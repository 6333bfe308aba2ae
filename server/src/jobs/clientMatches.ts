import { searchable, type Client } from '@jobcard/domain';
import { distance } from 'fastest-levenshtein';
import { clientOf } from '../db/schema/clients';
import { hasWords } from '../db/search';
import type { CompanyRead } from './unitOfWork';

const MOST_MATCHES = 5;
const MOST_COMPARED = 5_000;
const LIKELY = 0.5;
/** Words that many unrelated clients share. */
const FILLERS = new Set(
  'the and mr mrs ms dr mnr mev pty ltd cc inc van der de du street st road rd avenue ave straat weg'.split(
    ' ',
  ),
);

const wordsOf = (text: string): string[] =>
  searchable(text)
    .replaceAll("'", '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !FILLERS.has(word))
    .slice(0, 8);

const areAlike = (a: string, b: string): boolean =>
  distance(a, b) <= Math.max(a.length, b.length) / 4 ||
  (Math.min(a.length, b.length) >= 4 && (a.startsWith(b) || b.startsWith(a)));

/** From 0 to 1: the share of their words that two texts have in common, allowing for slips. */
function likeness(a: string[], b: string[]): number {
  if (a.length === 0 || b.length === 0) return 0;
  if (a.join('') === b.join('')) return 1;
  return (2 * a.filter((word) => b.some((other) => areAlike(word, other))).length) / (a.length + b.length);
}

/** The listed clients that may be the one that a technician typed, likeliest first. */
export async function likelyMatches({ db, companyId }: CompanyRead, typed: Client): Promise<Client[]> {
  const [name, address] = [wordsOf(typed.name), wordsOf(typed.address)];
  const stems = [...name, ...address]
    .filter((word) => word.length > 2 || name.length === 1)
    .map((word) => word.slice(0, 3));
  const rows = await db
    .selectFrom('clients')
    .selectAll()
    .where((client) => client.and({ companyId, deleted: 0 }))
    .where(({ or }) => or(stems.map((stem) => hasWords('searchText', stem))))
    .orderBy('sortName')
    .limit(MOST_COMPARED)
    .execute();
  return rows
    .map((row) => {
      // Squared, since neighbours share most of an address.
      const scores = [
        likeness(name, wordsOf(row.name)),
        likeness(address, wordsOf(row.address)) ** 2,
      ] as const;
      return { row, best: Math.max(...scores), sum: scores[0] + scores[1] };
    })
    .filter(({ best }) => best >= LIKELY)
    .sort((a, b) => b.sum - a.sum)
    .slice(0, MOST_MATCHES)
    .map(({ row }) => clientOf(row));
}
