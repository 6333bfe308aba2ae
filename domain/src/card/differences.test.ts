import { expect, test } from 'vitest';
import { SAMPLE_IDS, sampleCard, sampleClient, sampleTemplate } from '../samples';
import { differencesBetween } from './differences';
import { templateFinder } from './forms';
import { signedSummary } from './summary';

const findTemplate = templateFinder([sampleTemplate()]);
const entry = { id: 't', start: '2027-01-05T06:00:00.000Z', end: '2027-01-05T08:00:00.000Z', billable: true };
const line = { id: 'a', productId: 'p', quantity: 2, unitPriceCents: 100 };
const summaryOf = (fields, name = 'Valve') =>
  signedSummary(
    { card: sampleCard({ timeEntries: [entry], jobProducts: [line], ...fields }), client: sampleClient() },
    { findTemplate, findProduct: () => ({ name, sku: name, unit: 'each' }) },
  );

test.each([
  ['a running timer', { timeEntries: [entry, { ...entry, id: 'u', end: null }] }, []],
  ['a line entered again as it was', { jobProducts: [{ ...line, id: 'b' }] }, []],
  ['a form attached and not answered', { templateIds: [SAMPLE_IDS.template] }, []],
  ['the same line twice', { jobProducts: [{ ...line, id: 'b' }, line] }, ['added b']],
  ['no line', { jobProducts: [] }, ['removed a']],
  ['another price', { jobProducts: [{ ...line, id: 'b', unitPriceCents: 101 }] }, ['changed b']],
  ['time made free', { timeEntries: [{ ...entry, id: 'u', billable: false }] }, ['hours', 'changed u']],
  [
    'an answer from another version of a form',
    { formResponses: [{ templateId: SAMPLE_IDS.template, templateVersion: 1, answers: { extra: 'x' } }] },
    ['answer'],
  ],
  ['another client', { clientId: 'other' }, ['client']],
])('the differences of a card with %s', (_what, fields, expected) => {
  const found = differencesBetween(summaryOf({}), summaryOf(fields), findTemplate);
  expect(found.map(({ kind, rowId }) => [kind, rowId].join(' ').trim())).toEqual(expected);
});

test('a renamed product is the same line', () => {
  expect(differencesBetween(summaryOf({}), summaryOf({}, 'Tap'), findTemplate)).toEqual([]);
});
