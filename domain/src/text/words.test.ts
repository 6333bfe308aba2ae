import { expect, test } from 'vitest';
import { excerpt, searchable, searchWords } from './words';

test('search ignores case and accents, in every South African language', () => {
  expect(searchable('Môre Reën Tšhaba ḒṰṄ')).toBe('more reen tshaba dtn');
  expect(searchWords('  Café \t VALVE ')).toEqual(['cafe', 'valve']);
});

test('an excerpt is one line, and never cuts a character in half', () => {
  expect(excerpt(' one\n\ntwo ')).toBe('one two');
  expect(excerpt('🔧'.repeat(10), 4)).toBe('🔧🔧🔧…');
});
