import { asTyped } from './cells';
import { linesOf, type Row } from './sheet';
import type { Heading } from './table';

/** A technician needs the site, so a delivery address comes first and a postal one last. `sa` and `po` are Xero's. */
const KINDS = [
  'site|physical|delivery|deliver|shipping|shipto|ship|sa',
  'main|client|customer|',
  'billing|billto|bill|postal|post|po',
];

/** The parts of an address, in the order in which it is written. The country is left out. */
const PARTS = [
  '(street)?(address|addr)?(street|line)?(?<line>\\d*)',
  'suburb',
  'city|town|citysuburb|citytown|towncity',
  'region|province|state|county|countystate|stateprovince',
  '(postal|post|zip)code|zip|postcodezip|zippostalcode',
];
const POSTAL_CODE = PARTS.length - 1;
const UNMARKED = 1;
const MOST_COLUMNS = 30;

const PATTERNS = KINDS.flatMap((prefix, kind) =>
  PARTS.map((name, part) => ({ kind, part, pattern: new RegExp(`^(${prefix})(address)?(${name})$`) })),
);
/** A street heading must say so, since `Site` or `PO` alone is something else. */
const STREET = /addr|street|line\d|^(ship|bill)to/;

interface AddressColumn {
  column: number;
  kind: number;
  part: number;
  line: number;
}

function addressColumn({ key, column }: Heading): AddressColumn[] {
  const found = PATTERNS.find(({ part, pattern }) => pattern.test(key) && (part > 0 || STREET.test(key)));
  return found
    ? [
        {
          column,
          kind: found.kind,
          part: found.part,
          line: Number(found.pattern.exec(key)?.groups?.line ?? 0),
        },
      ]
    : [];
}

/** Each address that the sheet has, the most useful first. */
export function addressColumns(headings: Heading[]): AddressColumn[][] {
  const all = headings.flatMap(addressColumn).slice(0, MOST_COLUMNS);
  const streets = all.filter(({ part }) => part === 0);
  /** A bare City or Postal code belongs to the nearest street before it that has none of its own. */
  function kindOf({ kind, part, column }: AddressColumn): number | undefined {
    if (kind !== UNMARKED || part === 0) return kind;
    const served = new Set(
      all.filter((other) => other.part === part && other.kind !== UNMARKED).map((other) => other.kind),
    );
    const lacking = streets.filter((street) => !served.has(street.kind));
    return (lacking.findLast((street) => street.column < column) ?? lacking[0])?.kind;
  }
  return KINDS.map((_prefix, kind) =>
    all.filter((column) => kindOf(column) === kind).sort((a, b) => a.part - b.part || a.line - b.line),
  ).filter((columns) => columns.length > 0);
}

/** Spreadsheets drop the zeros from a code such as 0181. */
const postalCode = (text: string): string =>
  asTyped(text).replace(/^\d{1,3}$/, (digits) => digits.padStart(4, '0'));

/** The first address that the row gives a street for, or failing that any part of. */
export function readAddress({ cells }: Row, addresses: AddressColumn[][]): string | undefined {
  const filled = addresses.map((columns) =>
    columns.flatMap(({ column, part }) => linesOf(cells[column]).map((text) => ({ part, text }))),
  );
  const parts = filled.find(([first]) => first?.part === 0) ?? filled.find(({ length }) => length > 0);
  return parts
    ?.map(({ part, text }) => (part === POSTAL_CODE ? postalCode(text) : text.replace(/,$/, '')))
    .join(', ');
}
