import { describe, expect, test } from 'vitest';
import { templateFinder } from '../card/forms';
import { LIMITS } from '../limits';
import { SAMPLE_IDS, sampleCard, sampleClient, sampleId, sampleTemplate } from '../samples';
import { applyChange } from './apply';

const { job: jobId, user: userId, template: templateId } = SAMPLE_IDS;
const [start, end] = ['2027-01-05T06:00:00.000Z', '2027-01-05T08:00:00.000Z'];
const entry = { id: sampleId(10), jobId, userId, start, end, billable: true };
const line = { id: sampleId(20), jobId, quantity: 2 };
const signedFor = { timeEntryIds: [entry.id], jobProductIds: [line.id] };
const ready = {
  status: 'in_progress',
  startedAt: start,
  timeEntries: [entry],
  jobProducts: [line],
  signature: { id: sampleId(50) },
};

const upsert = (entity, entityId, payload) => ({
  entity,
  entityId,
  op: 'upsert',
  payload: { jobId, updatedAt: end, ...payload },
});
const completion = upsert('job', jobId, { status: 'completed', completedAt: end, signedFor });
const newLine = upsert('jobProduct', sampleId(21), { quantity: 1 });
const findTemplate = templateFinder([sampleTemplate()]);
const verdict = (card, change, held = []) =>
  applyChange({ card: sampleCard({ ...ready, ...card }), client: sampleClient() }, change, {
    actor: 'push',
    userId,
    findTemplate,
    held,
  });
const rejected = (message) => ({
  status: 'rejected',
  error: { code: expect.any(String), message: expect.stringMatching(message) },
});

describe('a completion', () => {
  test('applies when the card is whole', () => {
    expect(verdict({}, completion)).toMatchObject({
      status: 'applied',
      card: { status: 'completed', completedAt: end },
    });
  });

  test.each([
    ['a signed line has not arrived', { jobProducts: [] }, /1 line on the signed summary/],
    ['the only timer is running', { timeEntries: [{ ...entry, end: null }] }, /time worked/],
    ['there is no signature', { signature: null }, /signature/],
    ['the job was never started', { status: 'scheduled', startedAt: null }, /not been started/],
    [
      'a pinned form is unanswered',
      { templateIds: [templateId], templateVersions: { [templateId]: 1 } },
      /Tick "Power isolated"/,
    ],
  ])('is rejected when %s', (_name, card, message) => {
    expect(verdict(card, completion)).toEqual(rejected(message));
  });

  test('is held when a signed row is held', () => {
    expect(
      verdict({ jobProducts: [] }, completion, [{ userId, op: upsert('jobProduct', line.id, {}) }]).status,
    ).toBe('held');
  });
});

describe.each([
  ['cancelled', { status: 'cancelled' }],
  ['reassigned', { assigneeId: sampleId(99) }],
  ['completed on another phone', { status: 'completed' }],
  ['invoiced', { status: 'invoiced' }],
])('late work on a job that was %s', (_name, card) => {
  test.each([
    ['a line', newLine],
    ['a void', { ...upsert('jobProduct', line.id), op: 'delete' }],
    ['a note', upsert('job', jobId, { notes: 'Late' })],
    ['a contact edit', upsert('client', SAMPLE_IDS.client, { contactName: 'Sam' })],
    ['a signature', upsert('signature', sampleId(51), { signerName: 'Sam', signedAt: end })],
  ])('%s is held, and leaves the card alone', (_what, change) => {
    expect(verdict(card, change)).toEqual({ status: 'held' });
  });

  test('an op that would change nothing is applied', () => {
    expect(verdict(card, upsert('jobProduct', line.id, { quantity: 5 }))).toMatchObject({
      status: 'applied',
      card: { jobProducts: [line] },
    });
  });

  test('a GPS stamp is held with late work, or when the job is now another person’s', () => {
    const stamp = { startLat: -33.9, startLng: 18.4 };
    expect(verdict(card, upsert('job', jobId, stamp))).toMatchObject(
      card.assigneeId ? { status: 'held' } : { status: 'applied', card: stamp },
    );
    expect(verdict(card, upsert('job', jobId, { ...stamp, notes: 'Late' }))).toEqual({ status: 'held' });
    const heldStart = { userId, op: upsert('job', jobId, { status: 'in_progress', startedAt: start }) };
    expect(verdict(card, upsert('job', jobId, stamp), [heldStart])).toEqual({ status: 'held' });
  });
});

test.each([
  [
    "another job's client",
    {},
    upsert('client', sampleId(98), { contactName: 'Sam' }),
    /not the job's client/,
  ],
  [
    'an unknown form version',
    {},
    upsert('formResponse', sampleId(40), { templateId, templateVersion: 9, answers: {} }),
    /not one of your/,
  ],
  [
    'an answer of the wrong kind',
    {},
    upsert('formResponse', sampleId(40), { templateId, templateVersion: 1, answers: { leaks: 1 } }),
    /yes or no/,
  ],
  [
    'a timer stopped before it began',
    { timeEntries: [{ ...entry, start: end, end: null }] },
    upsert('timeEntry', entry.id, { start, end }),
    /after the start/,
  ],
  ['one row too many', { voidedIds: Array(LIMITS.rowsPerJob - 2).fill('x') }, newLine, /at most/],
])('%s is rejected', (_name, card, change, message) => {
  expect(verdict(card, change)).toEqual(rejected(message));
});
