import { expect, test } from 'vitest';
import { SAMPLE_IDS, sampleCard, sampleTemplate } from '../samples';
import { completionGaps } from './completion';
import { answersProblem, formatAnswer, formsOn, missingFields, templateFinder } from './forms';

const template = sampleTemplate();
const filled = { isolated: true, leaks: false, pressure: 0, serial: 'A1' };
const missing = (answers) => missingFields(template, answers).map((field) => field.key);

test('No answers a required yes/no, and 0 a required number', () => {
  expect(missing(filled)).toEqual([]);
});

test('an unticked item, blank text and a cleared answer are missing', () => {
  expect(missing({ ...filled, isolated: false, serial: '  ', leaks: null })).toEqual([
    'isolated',
    'leaks',
    'serial',
  ]);
});

test('a field keyed "constructor" is missing until it is answered', () => {
  const odd = sampleTemplate({
    fields: [{ key: 'constructor', label: 'Builder', type: 'text', required: true }],
  });
  expect(missingFields(odd, {})).toHaveLength(1);
  expect(missingFields(odd, { constructor: 'Sample Builders' })).toEqual([]);
});

test.each([
  [{ pressure: '400' }, /takes a number/],
  [{ leaks: 'no' }, /yes or no/],
  [{ condition: 'Broken' }, /one of its options/],
  [{ nextService: '2027-02-30' }, /a date/],
  [{ serial: 'x'.repeat(2_001) }, /at most 2000/],
  [{ colour: 'red' }, /no field "colour"/],
])('answer %# does not fit its field', (answers, message) => {
  expect(answersProblem(template, answers)).toMatch(message);
});

test('answers print in words', () => {
  const answers = { ...filled, isolated: undefined, nextService: '2028-01-06' };
  expect(template.fields.map((field) => formatAnswer(field, answers[field.key]))).toEqual([
    'Not ticked',
    'No',
    '0',
    'A1',
    'Not answered',
    '6 Jan 2028',
  ]);
});

const stricter = sampleTemplate({
  version: 2,
  fields: [{ key: 'extra', label: 'Extra', type: 'text', required: true }],
});
const findTemplate = templateFinder([stricter, template]);
const started = (fields) =>
  sampleCard({ templateIds: [SAMPLE_IDS.template], startedAt: '2027-01-05T06:00:00.000Z', ...fields });

test('a job shows the newest version until Start, and the pinned one after', () => {
  expect(formsOn(started({ startedAt: null }), findTemplate)[0].template.version).toBe(2);
  expect(formsOn(started({ templateVersions: { [template.id]: 1 } }), findTemplate)[0].template.version).toBe(
    1,
  );
});

test('a form attached after Start is listed but does not block completion', () => {
  expect(formsOn(started(), findTemplate)).toMatchObject([{ missing: [] }]);
});

test('completion names all that is missing: ended time, required fields and a signature', () => {
  const card = started({
    templateVersions: { [template.id]: 1 },
    timeEntries: [{ start: '2027-01-05T06:00:00.000Z', end: null }],
    formResponses: [{ templateId: template.id, templateVersion: 1, answers: { ...filled, isolated: false } }],
  });
  expect(completionGaps(card, findTemplate)).toMatchObject([
    { kind: 'time' },
    { kind: 'field', fieldKey: 'isolated', message: 'Tick "Power isolated" in Geyser check.' },
    { kind: 'signature' },
  ]);
});
