import type { Client } from '../records';

export const IMPORT_LISTS = ['clients', 'products'] as const;
export type ImportList = (typeof IMPORT_LISTS)[number];

/** The answer to a partial match that adds its row as a client of its own. */
export const NEW_CLIENT = 'new';

/** The user's answers to what a preview asked. */
export interface ImportAnswers {
  priceColumn?: string;
  /** For each row with a partial match: the id of the client to update, or `NEW_CLIENT`. */
  matches?: Record<number, string>;
}

/** `row` is as a spreadsheet numbers it, counting titles and empty rows. */
export interface ImportRow {
  row: number;
  name: string;
  message: string;
}

export interface PartialMatch extends Pick<Client, 'name' | 'address' | 'accountCode'> {
  row: number;
  candidates: Pick<Client, 'id' | 'name' | 'address' | 'accountCode'>[];
}

/** What an import did, or with `dryRun` would do. */
export interface ImportReport {
  added: ImportRow[];
  changed: ImportRow[];
  unchanged: number;
  skipped: ImportRow[];
  /** About rows that are imported, but not quite as they stand. */
  notes: ImportRow[];
  /** Each is among the skipped until it is answered. */
  partialMatches: PartialMatch[];
  /** Which sheet and columns were read, in words. */
  source: string[];
  /** The columns that could be the selling price. */
  priceColumns: string[];
  /** Set while `priceColumn` must be answered. No row has been read then. */
  question?: string;
  /** Send it with the import, which is then refused if it would do anything else. */
  fingerprint: string;
}
