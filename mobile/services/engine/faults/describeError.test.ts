import { expect, test } from 'vitest';
import { SyncFailure } from '../network/failure';
import { describeError } from './describeError';

const thrownBy = (work) => {
  try {
    work();
  } catch (error) {
    return error;
  }
};

test.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'disk I/O error (code 10 SQLITE_IOERR)',
  "The phone's storage isn't ready.",
])('keeps %j whole', (message) => {
  expect(describeError(new Error(message))).toBe(`Error: ${message}`);
});

test.each([
  [`Cannot create property 'x' on string 'Mrs O'Sample'`, 'Cannot create property …'],
  ['Unexpected text: "Sample Client, 1 Sample Street', 'Unexpected text: …'],
  [`Bad value "the Samples' geyser, 1 Sample Street`, 'Bad value …'],
  ['Bad value "Gate code\nis Sample" in notes', 'Bad value …'],
  ['Bad row {"name":"Sample Client"} in list', 'Bad row …'],
  ['No user client@example.com here', 'No user … here'],
  ['Cannot dial +27 82 123 4567 now', 'Cannot dial … now'],
  ['Could not open URL geo:0,0?q=1%20Sample%20Street', 'Could not open URL …'],
  ['Refused Bearer abc.def by https://jobs.example.com/sync?since=1', 'Refused … by …'],
  ['Token h1Zq-8sK_w0pLmN3vB7xYt expired', 'Token … expired'],
  [
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "No room." UserInfo={NSFilePath=/var/x}',
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 …',
  ],
  [
    "Call to function 'FileSystemFile.write' has been rejected.\n→ Caused by: java.io.IOException: ENOSPC",
    'Call to function … Caused by: java.io.IOException: ENOSPC',
  ],
])('takes the data out of %j', (message, kept) => {
  expect(describeError(new Error(message))).toBe(`Error: ${kept}`);
});

test('quotes nothing of text that failed to parse, or of a thrown value', () => {
  expect(describeError(thrownBy(() => JSON.parse('Sample Client')))).toBe('SyntaxError: Unexpected token …');
  expect(describeError('Sample Client')).toBe('A value of type string was thrown.');
});

test("keeps only the status and code of the server's refusal", () => {
  const error = { code: 'invalid', message: 'Sample Client has no address.' };
  expect(describeError(new SyncFailure('server', error.message, { status: 400, error }))).toBe(
    'SyncFailure 400: invalid',
  );
});

test('follows causes, though not round a loop, and says where a bug was', () => {
  const looped = new Error('Outer.');
  looped.cause = looped;
  expect(describeError(looped)).toBe('Error: Outer. Caused by Error: Outer. Caused by Error: Outer.');
  const drawRow = () => null.name;
  expect(describeError(thrownBy(drawRow))).toMatch(/^TypeError: Cannot read .* \(in drawRow, thrownBy/);
});
