import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { templateFinder } from '../card/forms';
import { SAMPLE_IDS, sampleCard, sampleClient, sampleId, sampleTemplate } from '../samples';
import { merge } from './apply';

const { job: jobId, template: templateId } = SAMPLE_IDS;
const at = (minute) => new Date(Date.UTC(2027, 0, 5, 6, minute)).toISOString();
const context = {
  userId: SAMPLE_IDS.user,
  findTemplate: templateFinder([sampleTemplate(), sampleTemplate({ version: 2 })]),
};
const blank = { card: sampleCard({ templateIds: [templateId] }), client: sampleClient() };
const replay = (changes, state = blank) =>
  changes.reduce((current, change) => merge(current, change, context), state);

const upsert = (entity, entityId, payload) => ({
  entity,
  entityId,
  op: 'upsert',
  payload: { jobId, ...payload },
});
const job = (payload) => upsert('job', jobId, { updatedAt: at(0), ...payload });
const note = (notes, minute) => job({ notes, updatedAt: at(minute) });
const start = (minute, fields) => job({ status: 'in_progress', startedAt: at(minute), ...fields });
const complete = (minute) => job({ status: 'completed', completedAt: at(minute) });
const contact = (fields, minute) => upsert('client', SAMPLE_IDS.client, { updatedAt: at(minute), ...fields });
const answer = (id, answers, minute) =>
  upsert('formResponse', sampleId(id), { templateId, templateVersion: 1, updatedAt: at(minute), answers });
const time = (from, to, billable = true) =>
  upsert('timeEntry', sampleId(10), { start: at(from), end: to && at(to), billable });
const line = (id, quantity) => upsert('jobProduct', sampleId(id), { quantity });
const voidLine = (id) => ({ ...line(id), op: 'delete' });
const photo = (caption, minute) =>
  upsert('photo', sampleId(30), { takenAt: at(0), updatedAt: at(minute), caption });
const signature = (id) => upsert('signature', sampleId(id), { signerName: `Signer ${id}`, signedAt: at(9) });

describe('last write wins', () => {
  test.each([
    ['in order', [note('early', 1), note('late', 2)]],
    ['out of order', [note('late', 2), note('early', 1)]],
    ['on a tie, by arrival', [note('early', 1), note('late', 1)]],
  ])('%s, and the losing note is kept', (_name, changes) => {
    expect(replay(changes)).toMatchObject({
      card: { notes: 'late' },
      lost: [{ field: 'Notes', value: 'early' }],
    });
  });

  test('a time in the future counts as the time of arrival', () => {
    const wild = merge(blank, note('wild', 9_000), { ...context, arrivedAt: at(5) });
    expect(replay([note('next', 6)], wild).card.notes).toBe('next');
  });

  test('each contact field merges by itself', () => {
    const { client } = replay([
      contact({ phone: '+27821234567' }, 5),
      contact({ phone: null, contactName: 'Sam' }, 1),
    ]);
    expect(client).toMatchObject({ phone: '+27821234567', contactName: 'Sam' });
  });

  test("two phones' answers merge into one response, whatever their ids", () => {
    const { card } = replay([
      answer(40, { isolated: true, pressure: 400 }, 5),
      answer(41, { pressure: 1, leaks: false, serial: 'A' }, 2),
    ]);
    expect(card.formResponses).toMatchObject([
      { answers: { isolated: true, pressure: 400, leaks: false, serial: 'A' }, complete: true },
    ]);
  });

  test('a photo op with no caption leaves the caption alone', () => {
    expect(replay([photo('Before', 1), photo(undefined, 2)]).card.photos).toMatchObject([
      { caption: 'Before' },
    ]);
  });
});

describe('status', () => {
  test('a second Start changes nothing, but brings a GPS stamp that was missing', () => {
    const merged = replay([
      start(1),
      start(2, { startLat: 0, startLng: 18 }),
      job({ startLat: 5, startLng: 5 }),
    ]);
    expect(merged).toMatchObject({
      changed: false,
      card: { status: 'in_progress', startedAt: at(1), startLat: 0, startLng: 18 },
    });
  });

  test('never moves back', () => {
    expect(replay([start(1), complete(2), start(3), complete(4)]).card).toMatchObject({
      status: 'completed',
      completedAt: at(2),
    });
  });

  test("Start pins the phone's form versions, or else the newest", () => {
    expect(replay([start(1, { templateVersions: { [templateId]: 1 } })]).card.templateVersions).toEqual({
      [templateId]: 1,
    });
    expect(replay([start(1)]).card.templateVersions).toEqual({ [templateId]: 2 });
  });

  test('the last signature before completion stands', () => {
    expect(
      replay([start(1), signature(50), signature(51), complete(2), signature(52)]).card.signature.id,
    ).toBe(sampleId(51));
  });
});

describe('rows', () => {
  test("a timer's end is set once, and its other first values stand", () => {
    const { card } = replay([time(0, null), time(5, 30, false), time(0, 60), time(0, null)]);
    expect(card.timeEntries).toMatchObject([
      { start: at(0), end: at(30), billable: true, userId: SAMPLE_IDS.user },
    ]);
  });

  test("a line's first values stand", () => {
    expect(replay([line(20, 2), line(20, 9)])).toMatchObject({
      changed: false,
      card: { jobProducts: [{ quantity: 2 }] },
    });
  });

  test('a void is for good, even before its row arrives', () => {
    expect(
      replay([voidLine(20), line(20, 2), line(21, 1), voidLine(21), line(21, 1)]).card.jobProducts,
    ).toEqual([]);
  });
});

describe('for any set of edits made at different times', () => {
  const text = fc.constantFrom('a', 'b', 'c');
  const edit = fc.oneof(
    text.map((value) => (minute) => note(value, minute)),
    text.map((value) => (minute) => photo(value, minute)),
    fc.option(text).map((value) => (minute) => contact({ contactName: value }, minute)),
    fc.option(text).map((value) => (minute) => answer(40, { serial: value }, minute)),
    fc.integer({ min: 20, max: 23 }).chain((id) =>
      fc.constantFrom(
        () => line(id, id),
        () => voidLine(id),
      ),
    ),
  );
  const edits = fc.array(edit, { maxLength: 12 }).map((makers) => makers.map((make, minute) => make(minute)));
  const shown = ({ card, client }) => ({
    notes: card.notes,
    captions: card.photos.map((each) => each.caption),
    serial: card.formResponses[0]?.answers.serial ?? null,
    lines: card.jobProducts.map((each) => each.id).sort(),
    contactName: client.contactName,
  });

  test('the order of arrival makes no difference', () => {
    const orders = edits.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(orders, ([list, shuffled]) => {
        expect(shown(replay(shuffled))).toEqual(shown(replay(list)));
      }),
      { seed: 10, numRuns: 500 },
    );
  });

  test('sending one again changes nothing, and what was merged into is untouched', () => {
    fc.assert(
      fc.property(edits, (list) => {
        const before = structuredClone(blank);
        const merged = replay(list);
        for (const change of list)
          expect(merge(merged, change, context)).toMatchObject({ changed: false, card: merged.card });
        expect(blank).toEqual(before);
      }),
      { seed: 11 },
    );
  });
});
