import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_IDS, sampleId } from '../samples';
import { claimedJobId, readOp } from './readOp';

const jobId = SAMPLE_IDS.job;
const at = '2027-01-05T06:00:00.000Z';
const payloads = {
  job: {
    updatedAt: at,
    status: 'completed',
    completedAt: at,
    signedFor: { timeEntryIds: [sampleId(9)], jobProductIds: [] },
  },
  client: { jobId, updatedAt: at },
  timeEntry: { jobId, start: at, end: null, billable: true },
  jobProduct: { jobId, productId: sampleId(5), storeId: sampleId(6), quantity: 1.5, unitPriceCents: 0 },
  formResponse: {
    jobId,
    templateId: SAMPLE_IDS.template,
    templateVersion: 1,
    updatedAt: at,
    answers: { constructor: 'x', b: null },
  },
  photo: { jobId, takenAt: at, updatedAt: at },
  signature: { jobId, signerName: 'Sample Signer', signedAt: at },
};
const op = (entity, payload = {}, fields = {}) => ({
  id: 'a1',
  entity,
  entityId: sampleId(7),
  op: 'upsert',
  payload: { ...payloads[entity], ...payload },
  ...fields,
});

test.each(Object.keys(payloads))('a %s op is read as sent, less unknown fields', (entity) => {
  expect(readOp(op(entity, { userId: 'someone', constructor: 1 }, { attempts: 3 }))).toEqual({
    ok: true,
    value: op(entity),
  });
});

const requiredFields = Object.entries(payloads).flatMap(([entity, payload]) =>
  Object.keys(payload)
    .filter((key) => key !== 'status')
    .map((key) => [entity, key]),
);
test.each(requiredFields)('a %s op without %s is refused', (entity, key) => {
  expect(readOp(op(entity, { [key]: undefined })).ok).toBe(false);
});

test('times, ids and phone numbers come out in their stored form', () => {
  const upper = 'ABCDEF00-0000-4000-8000-000000000001';
  const { value } = readOp(
    op(
      'client',
      { jobId: upper, updatedAt: '2027-01-05T08:00:00+02:00', phone: '082 123 4567' },
      { entityId: upper },
    ),
  );
  expect(value).toMatchObject({
    entityId: upper.toLowerCase(),
    payload: { jobId: upper.toLowerCase(), updatedAt: at, phone: '+27821234567' },
  });
});

test('notes keep their spaces, and may be emptied', () => {
  expect([' a \n', ''].map((notes) => readOp(op('job', { notes })).value.payload.notes)).toEqual([
    ' a \n',
    '',
  ]);
});

test.each([
  [/after the start/, op('timeEntry', { end: at })],
  [/more than 0/, op('jobProduct', { quantity: 0 })],
  [/3 decimals/, op('jobProduct', { quantity: 1.2345 })],
  [/must be a number/, op('jobProduct', { quantity: '2' })],
  [/whole cents/, op('jobProduct', { unitPriceCents: 1.5 })],
  [/20 000 characters/, op('job', { notes: 'x'.repeat(20_001) })],
  [/only start or complete/, op('job', { status: 'invoiced' })],
  [/needs startedAt/, op('job', { status: 'in_progress' })],
  [/both its latitude/, op('job', { startLat: -33.9 })],
  [/not on the globe/, op('job', { startLat: 91, startLng: 18 })],
  [/answers must map/, op('formResponse', { answers: { a: [1] } })],
  [/signer's name/, op('signature', { signerName: ' ' })],
  [/can be deleted/, op('signature', {}, { op: 'delete' })],
  [/entity must be/, op('photo', {}, { entity: 'constructor' })],
  [/1 to 64/, op('photo', {}, { id: 'x'.repeat(65) })],
  [/UUID/, op('photo', {}, { entityId: '7' })],
])('a wrong op is refused with %s', (message, raw) => {
  expect(readOp(raw)).toEqual({ ok: false, message: expect.stringMatching(message) });
});

test('any JSON in any field gives an op that reads the same again, or a message', () => {
  const keys = [
    ...new Set(Object.values(payloads).flatMap(Object.keys)),
    'notes',
    'phone',
    'caption',
    'templateVersions',
    'toString',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(payloads)),
      fc.constantFrom(...keys),
      fc.jsonValue({ maxDepth: 2 }),
      (entity, key, value) => {
        const read = readOp(op(entity, { [key]: value }));
        if (read.ok) expect(readOp(read.value)).toEqual(read);
        else expect(read.message).not.toMatch(/final value|^$/);
      },
    ),
    { seed: 9, numRuns: 1_500 },
  );
});

test('a broken op still names its job', () => {
  expect(
    [op('photo', { takenAt: 5 }), op('job', {}, { entityId: jobId }), null, { payload: 5 }].map(claimedJobId),
  ).toEqual([jobId, jobId, undefined, undefined]);
});
