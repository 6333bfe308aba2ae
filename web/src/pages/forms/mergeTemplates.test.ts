import { expect, test } from 'vitest';
import { describeEdits, mergeTemplates } from './mergeTemplates';

/** A field's key is its label's first letter. */
const form = (name, labels) => ({
  name,
  fields: labels
    .split(' ')
    .map((label) => ({ key: label[0], label, type: 'text', options: '', required: false })),
});
const base = form('Old', 'a b c d e');
const theirs = form('New', 'a2 b2 d e y');

test("a merge keeps both people's edits, and mine where both changed a field", () => {
  expect(mergeTemplates(base, form('Old', 'x e a1 b c'), theirs)).toEqual(form('New', 'x e a1 b2 y'));
});

test('their edits are put in words', () => {
  expect(describeEdits(base, theirs)).toEqual([
    'renamed the form to “New”',
    'changed “a2”',
    'changed “b2”',
    'added “y”',
    'deleted “c”',
  ]);
});
