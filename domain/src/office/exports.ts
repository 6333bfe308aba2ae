import { array, boolean, object, string, type InferType, type NumberSchema, type Schema } from 'yup';
import { isCalendarDate } from '../dates';
import type { CalendarDate, Timestamp } from '../records';
import { calendarDateText, checkedNumber, parsedText, trimmedText, uuidText } from '../schemaParts';
import { refused, understood, type Parsed } from '../text/parsed';

export const EXPORT_FORMATS = ['xero', 'quickbooks', 'pastel', 'generic'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const JOBS_PER_EXPORT = 20_000;

export const EXPORT_FORMAT_LABELS: Record<ExportFormat, string> = {
  xero: 'Xero',
  quickbooks: 'QuickBooks Online',
  pastel: 'Sage Pastel',
  generic: 'Spreadsheet',
};

export interface PackageSettings {
  salesAccount: string;
  /** For jobs with VAT. A job at 0% gets the package's code for none. */
  taxCode: string;
  dueDays: number;
  /** The last month of the financial year: 2 is February. */
  yearEndMonth: number;
}
export type ExportSettings = Record<ExportFormat, PackageSettings>;

const usual = { salesAccount: '', taxCode: '', dueDays: 30, yearEndMonth: 2 };
export const DEFAULT_EXPORT_SETTINGS: ExportSettings = {
  xero: { ...usual, salesAccount: '200', taxCode: 'Standard Rate Sales' },
  quickbooks: { ...usual, taxCode: 'Standard' },
  pastel: { ...usual, salesAccount: '1000000', taxCode: '15' },
  generic: usual,
};

const wholeNumber = (least: number, most: number, message: string): NumberSchema<number> =>
  checkedNumber((value) =>
    Number.isInteger(value) && value >= least && value <= most ? undefined : message,
  ).required(message);

// A code is matched letter for letter on import, so one that a file would have to alter is refused.
const code = (maxLength: number, missing: string): ReturnType<typeof trimmedText> =>
  trimmedText(maxLength)
    .required(missing)
    .matches(/^[\p{L}\d(].*$/u, {
      message: 'Use one line that starts with a letter or digit.',
      excludeEmptyString: true,
    });

function parseLedgerAccount(typed: string): Parsed<string> {
  const account = typed.replace(/[\s/]/g, '').toUpperCase();
  return /^[A-Z\d]{7}$/.test(account)
    ? understood(account)
    : refused('Enter a Pastel ledger account, such as 1000/000.');
}

const dueDays = wholeNumber(0, 365, 'Enter a number of days from 0 to 365.');
const taxCode = code(50, 'Enter the tax code.');

/** The settings that each package's layout has a place for. */
export const PACKAGE_SETTINGS_SCHEMAS: Record<ExportFormat, Schema<Partial<PackageSettings>>> = {
  xero: object({ salesAccount: code(10, 'Enter the sales account.'), taxCode, dueDays }),
  quickbooks: object({ taxCode, dueDays }),
  pastel: object({
    salesAccount: parsedText(parseLedgerAccount).required('Enter the sales account.'),
    taxCode: trimmedText(50)
      .required('Enter the tax type.')
      .matches(/^\d{1,2}$/, "Enter the tax type's number, such as 15."),
    dueDays,
    yearEndMonth: wholeNumber(1, 12, 'Choose a month from 1 to 12.'),
  }),
  generic: object({}),
};

/** Why Pastel cannot take a client's account code. One that was cut short could bill another customer. */
export function pastelCodeProblem(accountCode: string | null): string | undefined {
  if (!accountCode) return "Enter the client's Pastel code.";
  if (accountCode.length > 6) return 'A Pastel code has at most 6 characters.';
  return /^[a-z\d][\w ./&#-]*$/i.test(accountCode)
    ? undefined
    : 'Use plain letters and digits, as the code has in Pastel.';
}

export const pastelCodeSchema = object({
  accountCode: trimmedText(Infinity).test((typed, { createError }) => {
    const message = pastelCodeProblem(typed ?? null);
    return !message || createError({ message });
  }),
});

export const exportFormatText = string()
  .required('Choose a format.')
  .oneOf(EXPORT_FORMATS, 'Choose xero, quickbooks, pastel or generic.');

export const exportRangeSchema = object({
  from: calendarDateText().required('Choose the first day.'),
  to: calendarDateText()
    .required('Choose the last day.')
    .test('order', 'The range ends before it starts.', (to, { parent }) => {
      const { from } = parent as { from?: CalendarDate };
      return !to || !from || !isCalendarDate(from) || from <= to;
    }),
  format: exportFormatText,
});

export const exportSchema = exportRangeSchema.shape({
  id: uuidText(),
  markInvoiced: boolean().strict().typeError('markInvoiced must be true or false.'),
  /** The preview's `fingerprint`. The export is refused if it would now hold anything else. */
  fingerprint: trimmedText(64),
  /** Jobs of the preview that are to wait for a later export. */
  exceptJobIds: array(uuidText().required()).max(
    1_000,
    'Leave out at most ${max} jobs, or choose fewer days.',
  ),
});

export type ExportRange = InferType<typeof exportRangeSchema>;
export type ExportInput = InferType<typeof exportSchema>;

export interface ExportJob {
  id: string;
  number: string;
  clientName: string;
  completedAt: Timestamp;
}

/** `too_long` is a job with more lines than the package takes in one file. */
export const LEFT_OUT_REASONS = ['needs_review', 'too_long', 'invoiced'] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** A count, and as many of the jobs as a page has use for. */
export interface JobSample {
  count: number;
  first: ExportJob[];
}

export interface IncludedJob extends ExportJob {
  clientId: string;
  lineCount: number;
  totalCents: number;
}

export interface UncodedClient {
  id: string;
  name: string;
  accountCode: string | null;
}

export interface ExportPreview {
  included: IncludedJob[];
  totalCents: number;
  leftOut: Record<LeftOutReason, JobSample>;
  /** Completed before the range and not yet invoiced, oldest first. */
  older: JobSample;
  /** Those in this export that were completed before there was an hourly rate. */
  unrated: JobSample;
  /** For Pastel: the clients in this export that lack a code it can take. */
  uncodedClients: UncodedClient[];
  fingerprint: string;
}

export interface ExportFile {
  name: string;
  /** A path that needs the token. */
  url: string;
}

export interface SavedExport extends ExportRange {
  id: string;
  markInvoiced: boolean;
  jobCount: number;
  totalCents: number;
  createdAt: Timestamp;
  createdByName: string;
  /** Empty when none of its jobs had anything to bill. */
  files: ExportFile[];
}

/** When no job qualifies, nothing is saved. */
export type ExportReply = SavedExport | { id: null; jobCount: 0; files: []; message: string };
