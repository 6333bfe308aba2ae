import { isRecord } from '@jobcard/domain';

const MAX_MESSAGE = 200;
const MAX_CAUSES = 3;
const MAX_FRAMES = 3;

/** The ways in which a message can carry data. Each match is left out. */
const DATA_PATTERNS = [
  // All that follows a quote or bracket, since there is no telling where quoted text ends.
  /(?:["“‘`{[<]|\B')[^]*/,
  // E-mail addresses, URLs, paths and storage keys.
  /\S*(?:[@%]|\w:\w|\w\w\/|\/\w\w)\S*/g,
  // Tokens and ids.
  /Bearer \S+|(?=[\w.+=-]*\d)[\w.+=-]{16,}|[\w+=-]{32,}/g,
  // Phone, account and identity numbers.
  /\+?\d[\d ()-]{5,}\d/g,
];

/** Expo's native modules put a cause in the message, after this. */
const NATIVE_CAUSE = '\n→ ';

const withoutData = (text: string): string =>
  DATA_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, '…'), text.slice(0, 10 * MAX_MESSAGE));

const redact = (message: string): string =>
  message.split(NATIVE_CAUSE, MAX_CAUSES).map(withoutData).join(' ').slice(0, MAX_MESSAGE);

function headline(error: Error): string {
  const details = 'details' in error && isRecord(error.details) ? error.details : {};
  // The server's messages are written about the user's records, so only its code is kept.
  const message = isRecord(details.error) ? String(details.error.code) : error.message;
  const code = details.status ?? ('code' in error ? error.code : undefined);
  const label = typeof code === 'string' || typeof code === 'number' ? `${error.name} ${code}` : error.name;
  return `${label}: ${redact(message)}`;
}

/** The innermost functions' names, for the kinds of error that mean a bug. */
function origin(error: Error): string {
  if (!['TypeError', 'RangeError', 'ReferenceError'].includes(error.name)) return '';
  const frames = [...(error.stack ?? '').replace(error.message, '').matchAll(/^\s+at ([\w.$]+) \(/gm)];
  const names = frames.slice(0, MAX_FRAMES).map(([, name]) => name);
  return names.length > 0 ? ` (in ${names.join(', ')})` : '';
}

/** An error and its causes in one line that is safe to share: no tokens, and none of the user's records. */
export function describeError(error: unknown, depth = 1): string {
  if (!(error instanceof Error)) return `A value of type ${typeof error} was thrown.`;
  const own = headline(error) + origin(error);
  if (error.cause === undefined || depth === MAX_CAUSES) return own;
  return `${own} Caused by ${describeError(error.cause, depth + 1)}`;
}
